import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';

/** One slice of a rounded card: its surface, its outer corners and the separator above it. */
export default function GroupedItem({ isFirst, isLast, separatorInset = 60, children }) {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: theme.surface },
        isFirst && styles.first,
        isLast && styles.last
      ]}
    >
      {children}
      {!isFirst && (
        <View
          style={[styles.separator, { left: separatorInset, backgroundColor: theme.separator }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  separator: { position: 'absolute', top: 0, right: 0, height: 1, pointerEvents: 'none' }
});
