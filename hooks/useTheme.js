import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { getTheme } from '../libs/format/Theme';

export const ThemeContext = createContext(null);

/** Returns the tokens for a space's `colorHex` in the current appearance. */
export function useThemeForColor(colorHex) {
  return getTheme(colorHex, useColorScheme() === 'dark');
}

/** Returns the tokens of the nearest `ThemeProvider`: by default, the current space's. */
export default function useTheme() {
  return useContext(ThemeContext);
}
