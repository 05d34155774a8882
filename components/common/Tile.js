import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, TILE_SIZE } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import PressableScale from './PressableScale';

/** A square with `children` in its center and `title` beneath. `background` names a theme token. */
export default function Tile({
  title,
  background = 'surface',
  isSelected = false,
  style,
  children,
  ...pressableProps
}) {
  const theme = useTheme();
  return (
    <PressableScale label={title} style={[styles.tile, style]} {...pressableProps}>
      <View
        style={[
          styles.square,
          { backgroundColor: theme[background] },
          background === 'surface' && styles.raised,
          isSelected && { borderWidth: 2, borderColor: theme.accent }
        ]}
      >
        {children}
      </View>
      <AppText variant="caption" numberOfLines={1} isControlLabel style={styles.title}>
        {title}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 3 },
  square: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.group,
    borderCurve: 'continuous',
    alignItems: 'center',
    justifyContent: 'center'
  },
  raised: { boxShadow: SHADOWS.card },
  title: { maxWidth: '100%', fontWeight: '500' }
});
