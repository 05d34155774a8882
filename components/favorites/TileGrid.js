import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

export const TILE_COLUMN_COUNT = 4;
export const TILE_ROW_GAP = 16;

/** Lays out a bounded number of tiles in rows, each followed by TILE_ROW_GAP. */
export default function TileGrid({ children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((tile) => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / TILE_COLUMN_COUNT}%`, paddingBottom: TILE_ROW_GAP }
});
