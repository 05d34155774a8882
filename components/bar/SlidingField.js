import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADII } from '../../constants/Tokens';
import useBrowserLayout from '../../hooks/browser/useBrowserLayout';
import { SwipePositionContext } from '../../hooks/browser/useSpaceSwipe';
import useBrowserStore from '../../hooks/useBrowserStore';
import useTheme from '../../hooks/useTheme';
import { selectSpaceIndex } from '../../libs/browser/PageSelectors';

const NEIGHBOR_VISIBLE_WIDTH = 12;
const FIELD_GAP = 10;
const FIELD_MARGIN = NEIGHBOR_VISIBLE_WIDTH + FIELD_GAP;

/** Moves an address field with the swipe. At the screen's edge it takes the color of its space. */
export default function SlidingField({ spaceId, children }) {
  const theme = useTheme();
  const position = useContext(SwipePositionContext);
  const index = useBrowserStore((state) => selectSpaceIndex(state, spaceId));
  const stride = useBrowserLayout().frameWidth - 2 * FIELD_MARGIN + FIELD_GAP;

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }]
  }));
  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(index - position.get()) ** 4)
  }));

  return (
    <Animated.View style={[styles.field, slideStyle]}>
      {children}
      <Animated.View style={[styles.tint, { backgroundColor: theme.color }, tintStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', top: 10, left: FIELD_MARGIN, right: FIELD_MARGIN },
  tint: { ...StyleSheet.absoluteFill, borderRadius: RADII.capsule, pointerEvents: 'none' }
});
