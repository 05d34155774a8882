import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useReorderActions from '../../hooks/lists/useReorderActions';
import { useActions } from '../../hooks/useBrowserStore';
import useServices from '../../hooks/useServices';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ReorderableGrid from '../common/ReorderableGrid';
import ScreenFooter from '../common/ScreenFooter';
import GridSectionLabel from './GridSectionLabel';
import TileGrid, { TILE_COLUMN_COUNT, TILE_ROW_GAP } from './TileGrid';

/** The sortable grid is not virtualized, so it shows one range of tiles at a time. */
const RANGE_LENGTH = 12 * TILE_COLUMN_COUNT;

/** The grid of `folders` and draggable `favorites`, in the range that holds `initialTileIndex`. */
export default function FavoritesEditor({
  folders,
  favorites,
  renderFolder,
  renderFavorite,
  initialTileIndex
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { moveRecord } = useReorderActions(useActions().reorderFavorites);
  const [tileIndex, setTileIndex] = useState(initialTileIndex);

  const tileCount = folders.length + favorites.length;
  const startIndex = Math.floor(Math.min(tileIndex, tileCount - 1) / RANGE_LENGTH) * RANGE_LENGTH;
  const endIndex = Math.min(startIndex + RANGE_LENGTH, tileCount);
  const favoriteOffset = Math.max(0, startIndex - folders.length);
  const visibleFolders = folders.slice(startIndex, endIndex);
  const visibleFavorites = favorites.slice(favoriteOffset, Math.max(0, endIndex - folders.length));

  const header = (
    <>
      {visibleFolders.length > 0 && <GridSectionLabel title={t('favorites.folders')} isVisible />}
      <TileGrid>{visibleFolders.map(renderFolder)}</TileGrid>
      {visibleFavorites.length > 0 && (
        <GridSectionLabel title={t('favorites.sites')} isVisible={folders.length > 0} />
      )}
    </>
  );

  return (
    <>
      <ReorderableGrid
        key={startIndex}
        header={header}
        data={visibleFavorites}
        renderItem={({ item }) => renderFavorite(item)}
        columns={TILE_COLUMN_COUNT}
        rowGap={TILE_ROW_GAP}
        onDragStart={() => haptics.playLightImpact()}
        onDragEnd={({ fromIndex, toIndex }) =>
          moveRecord(favorites, favoriteOffset + fromIndex, favoriteOffset + toIndex)
        }
      />
      <ScreenFooter>
        {tileCount > RANGE_LENGTH && (
          <>
            <IconButton
              iconName="chevron-back"
              label={t('favorites.previousRange')}
              background="surface"
              disabled={startIndex === 0}
              onPress={() => setTileIndex(startIndex - RANGE_LENGTH)}
            />
            <AppText weight="semibold" isControlLabel style={styles.range}>
              {t('favorites.range', { first: startIndex + 1, last: endIndex, total: tileCount })}
            </AppText>
            <IconButton
              iconName="chevron-forward"
              label={t('favorites.nextRange')}
              background="surface"
              disabled={endIndex === tileCount}
              onPress={() => setTileIndex(endIndex)}
            />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ range: { flex: 1, textAlign: 'center' } });
