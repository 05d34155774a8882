import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSpringConfig } from '../../hooks/useDeviceSettings';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.32;

/** A button that shrinks and dims while pressed. `label` is its accessibility label. */
export default function PressableScale({ label, disabled = false, style, ...pressableProps }) {
  const springConfig = useSpringConfig();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.04 * pressProgress.get() }]
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, springConfig))}
      onPressOut={() => pressProgress.set(withSpring(0, springConfig))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
