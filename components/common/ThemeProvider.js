import { ThemeContext, useThemeForColor } from '../../hooks/useTheme';

/** Tints `children` with a space's `colorHex`, or with Private's colors when it is null. */
export default function ThemeProvider({ colorHex, children }) {
  return <ThemeContext value={useThemeForColor(colorHex)}>{children}</ThemeContext>;
}
