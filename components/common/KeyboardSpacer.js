import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useContentInsets from '../../hooks/useContentInsets';
import useDeviceSettings from '../../hooks/useDeviceSettings';

const KEYBOARD_GAP = 8;

/** The last child of a column: keeps its siblings above the keyboard and the home indicator. */
export default function KeyboardSpacer() {
  const { keyboardHeight } = useDeviceSettings();
  const { bottom } = useContentInsets();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(bottom, keyboardHeight.get() + KEYBOARD_GAP)
  }));
  return <Animated.View style={heightStyle} />;
}
