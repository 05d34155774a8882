import { StyleSheet, View } from 'react-native';
import useServices from '../../hooks/useServices';
import { useThemeForColor } from '../../hooks/useTheme';
import Backdrop from '../common/Backdrop';
import ThemeProvider from '../common/ThemeProvider';

/** The root of a screen: theme, backdrop and status bar for the color and texture of `space`. */
export default function SpaceScreen({ space, gradientHeight, children }) {
  const { StatusBar } = useServices();
  const theme = useThemeForColor(space.colorHex);
  return (
    <ThemeProvider colorHex={space.colorHex}>
      <View style={styles.screen}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <Backdrop texture={space.texture} gradientHeight={gradientHeight} />
        {children}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
