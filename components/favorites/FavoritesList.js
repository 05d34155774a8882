import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import useContentInsets from '../../hooks/useContentInsets';
import GridSectionLabel from './GridSectionLabel';
import TileGrid, { TILE_COLUMN_COUNT } from './TileGrid';

function splitIntoRows(records, firstTileIndex) {
  return Array.from({ length: Math.ceil(records.length / TILE_COLUMN_COUNT) }, (_, rowIndex) => {
    const offset = rowIndex * TILE_COLUMN_COUNT;
    return {
      key: String(rowIndex),
      tileIndex: firstTileIndex + offset,
      records: records.slice(offset, offset + TILE_COLUMN_COUNT)
    };
  });
}

/**
 * The virtualized grid of `folders`, then `favorites`. `onScrollToTile` receives the index of the
 * first visible tile.
 */
export default function FavoritesList({
  folders,
  favorites,
  renderFolder,
  renderFavorite,
  onScrollToTile
}) {
  const { t } = useTranslation();
  const { horizontal } = useContentInsets();

  const sections = useMemo(
    () =>
      [
        { key: 'folders', title: t('favorites.folders'), data: splitIntoRows(folders, 0) },
        {
          key: 'sites',
          title: t('favorites.sites'),
          data: splitIntoRows(favorites, folders.length)
        }
      ].filter((section) => section.data.length > 0),
    [favorites, folders, t]
  );

  const reportFirstTile = useCallback(
    ({ viewableItems }) => {
      const firstRow = viewableItems.find(({ item }) => item.records);
      if (firstRow) onScrollToTile(firstRow.item.tileIndex);
    },
    [onScrollToTile]
  );

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <GridSectionLabel title={section.title} isVisible={folders.length > 0} />
      )}
      renderItem={({ item, section }) => (
        <TileGrid>
          {item.records.map(section.key === 'folders' ? renderFolder : renderFavorite)}
        </TileGrid>
      )}
      onViewableItemsChanged={reportFirstTile}
      stickySectionHeadersEnabled={false}
      initialNumToRender={9}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: horizontal, paddingTop: 8 }}
    />
  );
}
