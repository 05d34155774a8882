import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';
import useTheme from '../../hooks/useTheme';

const TEXTURE_IMAGES = {
  grain: require('../../assets/textures/grain.png'),
  paper: require('../../assets/textures/paper.png'),
  dots: require('../../assets/textures/dots.png')
};

/** Fills its parent with the theme's still gradient and a tiled `texture`. */
export default function GradientFill({ texture }) {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={[theme.gradientStart, theme.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={styles.fill}
    >
      {texture in TEXTURE_IMAGES && (
        <Image
          aria-hidden
          source={TEXTURE_IMAGES[texture]}
          resizeMode="repeat"
          style={[styles.texture, theme.isDark && styles.darkTexture]}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  texture: { width: '100%', height: '100%' },
  darkTexture: { opacity: 0.4 }
});
