import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import useContentInsets from '../../hooks/useContentInsets';
import useDeviceSettings from '../../hooks/useDeviceSettings';

const ANIMATION_DURATION_MS = 180;

/**
 * A scrolling `Sortable.Grid` between `header` and `footer`. It mounts every item, so `data` must be
 * bounded.
 */
export default function ReorderableGrid({ header, footer, ...gridProps }) {
  const { horizontal } = useContentInsets();
  const { isReduceMotionEnabled } = useDeviceSettings();
  const scrollViewRef = useAnimatedRef();
  const animationDuration = isReduceMotionEnabled ? 0 : ANIMATION_DURATION_MS;
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingHorizontal: horizontal }]}
    >
      {header}
      <Sortable.Grid
        scrollableRef={scrollViewRef}
        activationAnimationDuration={animationDuration}
        dropAnimationDuration={animationDuration}
        enableActiveItemSnap={false}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        {...gridProps}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8, paddingBottom: 16 } });
