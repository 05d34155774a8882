import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useSpringValue from '../../hooks/useSpringValue';
import useTheme from '../../hooks/useTheme';

/** Covers a web view with the tinted background, since the engine is white until it has painted. */
export default function PageCover({ isOpaque, children }) {
  const theme = useTheme();
  const opacity = useSpringValue(isOpaque ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: theme.background, pointerEvents: isOpaque ? 'auto' : 'none' },
        fadeStyle
      ]}
    >
      {children}
    </Animated.View>
  );
}
