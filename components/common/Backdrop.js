import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import GradientFill from './GradientFill';

/** Fills its parent with the tinted background, under a gradient that fades out at `gradientHeight`. */
export default function Backdrop({ texture, gradientHeight = 250 }) {
  const theme = useTheme();
  return (
    <View style={[styles.backdrop, { backgroundColor: theme.background }]}>
      <View style={{ height: gradientHeight }}>
        <GradientFill texture={texture} />
        <LinearGradient
          colors={[theme.transparentBackground, theme.background]}
          locations={[0.12, 0.98]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' }
});
