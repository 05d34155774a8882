import { StyleSheet, View } from 'react-native';
import useTheme from '../../hooks/useTheme';

const RING_WIDTH = 2;
const RING_GAP = 2;

/** Outlines `children`, whose corner radius is `radius`, while `isSelected`. Its size is constant. */
export default function SelectionRing({ isSelected, radius, colorHex, style, children }) {
  const theme = useTheme();
  const outline = {
    borderRadius: radius + RING_WIDTH + RING_GAP,
    borderColor: isSelected ? (colorHex ?? theme.accent) : 'transparent'
  };
  return <View style={[styles.ring, outline, style]}>{children}</View>;
}

const styles = StyleSheet.create({ ring: { borderWidth: RING_WIDTH, padding: RING_GAP } });
