import { StyleSheet, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import Icon from './Icon';

/** A glyph on a rounded square, or on a circle when `isRound`. Colors name theme tokens. */
export default function IconBadge({
  iconName,
  size = 32,
  color = 'accent',
  background = 'fill',
  isRound = false
}) {
  const theme = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.badge, shape, { backgroundColor: theme[background] }]}>
      <Icon name={iconName} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' }
});
