import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import useServices from '../../hooks/useServices';
import { SheetOpenContext } from '../../hooks/useSheets';
import { useThemeForColor } from '../../hooks/useTheme';
import Backdrop from '../common/Backdrop';
import ThemeProvider from '../common/ThemeProvider';
import ToastClearance from '../common/ToastClearance';

/**
 * The root of a screen: theme, backdrop and status bar for the color and texture of `space`.
 * `hasScrim` is true while `children` draw a scrim of their own under the status bar.
 */
export default function SpaceScreen({ space, gradientHeight, hasScrim = false, children }) {
  const { StatusBar } = useServices();
  const theme = useThemeForColor(space.colorHex);
  const isSheetOpen = useContext(SheetOpenContext);
  const isTopDark = theme.isDark || isSheetOpen || hasScrim;
  return (
    <ThemeProvider colorHex={space.colorHex}>
      <View style={styles.screen}>
        <StatusBar barStyle={isTopDark ? 'light-content' : 'dark-content'} />
        <ToastClearance height={0} />
        <Backdrop texture={space.texture} gradientHeight={gradientHeight} />
        {children}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
