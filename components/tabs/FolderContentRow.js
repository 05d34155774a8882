import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useSpringValue from '../../hooks/useSpringValue';

/** Fades a row of an expanding folder in, while the rows below it move out of the way. */
export default function FolderContentRow({ children }) {
  const opacity = useSpringValue(1, 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={fadeStyle}>{children}</Animated.View>;
}
