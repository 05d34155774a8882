import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BROWSER_LAYERS, MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import { useIsBarCollapsed, useShownSession } from '../../hooks/browser/usePageStatus';
import useSpringValue from '../../hooks/useSpringValue';
import ThemeProvider from '../common/ThemeProvider';
import ToastClearance from '../common/ToastClearance';
import Pill from './Pill';
import SpaceControls from './SpaceControls';

/**
 * The controls of the current space and of its neighbors, which cross-fade during a swipe, and the
 * pill that replaces them while reading. The gesture area ends above the home indicator.
 */
export default function BottomBar({ currentSpace, nearbySpaces, gesture, ...callbacks }) {
  const { barHeight, controlsHeight } = useBrowserLayout();
  const session = useShownSession(currentSpace.id);
  const isCollapsed = useIsBarCollapsed(session);
  const collapseProgress = useSpringValue(isCollapsed ? 1 : 0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - collapseProgress.get(),
    transform: [{ translateY: collapseProgress.get() * barHeight }]
  }));

  return (
    <>
      <ToastClearance height={isCollapsed ? MIN_TOUCH_SIZE : controlsHeight} />
      <Animated.View
        aria-hidden={isCollapsed}
        pointerEvents={isCollapsed ? 'none' : 'auto'}
        style={[styles.bar, { height: barHeight }, slideStyle]}
      >
        <GestureDetector gesture={gesture}>
          <View testID="bottom-bar" collapsable={false} style={{ height: controlsHeight }}>
            {nearbySpaces.map((space) => (
              <ThemeProvider key={space.id} colorHex={space.colorHex}>
                <SpaceControls
                  space={space}
                  isCurrent={space.id === currentSpace.id}
                  {...callbacks}
                />
              </ThemeProvider>
            ))}
          </View>
        </GestureDetector>
      </Animated.View>
      <Pill
        space={currentSpace}
        session={session}
        isVisible={isCollapsed}
        visibility={collapseProgress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, zIndex: BROWSER_LAYERS.bar }
});
