import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import useTheme from '../../hooks/useTheme';

const FADE_HEIGHT = 16;

/** Fills its parent with the background, which fades in over the scrolling content above. */
export default function FooterBackground() {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <LinearGradient
        colors={[theme.transparentBackground, theme.background]}
        style={styles.fade}
      />
      <View style={[styles.fill, { backgroundColor: theme.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, top: -FADE_HEIGHT, pointerEvents: 'none' },
  fade: { height: FADE_HEIGHT },
  fill: { flex: 1 }
});
