import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import useAddFavorite from '../../hooks/favorites/useAddFavorite';
import useFavoriteActions from '../../hooks/favorites/useFavoriteActions';
import useFavoriteGroups from '../../hooks/favorites/useFavoriteGroups';
import Button from '../common/Button';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SectionLabel from '../common/SectionLabel';
import Tile from '../common/Tile';
import FavoriteTile from './FavoriteTile';
import FolderTile from './FolderTile';
import TileGrid, { TILE_COLUMN_COUNT } from './TileGrid';

const MAX_TILE_COUNT = 3 * TILE_COLUMN_COUNT;

/** The first favorites and folders of a space. `onEdit(folderId?)` opens the Favorites screen. */
export default function FavoritesSection({ spaceId, hasHints, onEdit }) {
  const { t } = useTranslation();
  const { folders, getFolderFavorites } = useFavoriteGroups(spaceId);
  const getFavoriteHandlers = useFavoriteActions();
  const promptNewFavorite = useAddFavorite(spaceId);

  const favorites = getFolderFavorites(null);
  const recordCount = favorites.length + folders.length;
  if (recordCount === 0 && !hasHints) return null;

  // "Add" always takes one tile, and "Show all" another when the records do not fit.
  const isTruncated = recordCount > MAX_TILE_COUNT - 1;
  const visibleCount = isTruncated ? MAX_TILE_COUNT - 2 : recordCount;
  const visibleFavorites = favorites.slice(0, visibleCount);
  const visibleFolders = folders.slice(0, visibleCount - visibleFavorites.length);

  return (
    <View>
      <View style={styles.header}>
        <SectionLabel style={styles.label}>{t('favorites.title')}</SectionLabel>
        <Button
          label={t('favorites.edit')}
          aria-label={t('favorites.editLabel')}
          variant="onGradient"
          onPress={() => onEdit()}
          style={styles.editButton}
        />
      </View>
      {recordCount === 0 ? (
        <ListGroup>
          <ListRow
            title={t('favorites.addLabel')}
            subtitle={t('favorites.startHint')}
            label={t('favorites.addLabel')}
            isMultiline
            leading={<IconBadge iconName="add" size={44} />}
            onPress={promptNewFavorite}
            style={styles.emptyRow}
          />
        </ListGroup>
      ) : (
        <TileGrid>
          {visibleFavorites.map((favorite) => (
            <FavoriteTile
              key={favorite.id}
              favorite={favorite}
              handlers={getFavoriteHandlers(favorite, favorites)}
            />
          ))}
          {visibleFolders.map((folder) => (
            <FolderTile
              key={folder.id}
              folder={folder}
              favorites={getFolderFavorites(folder.id)}
              onOpen={onEdit}
            />
          ))}
          {isTruncated && (
            <Tile title={t('favorites.showAll')} background="fill" onPress={() => onEdit()}>
              <Icon name="grid-outline" />
            </Tile>
          )}
          <Tile
            title={t('favorites.add')}
            label={t('favorites.addLabel')}
            // The first row lies on the gradient, where the fill color does not stand out.
            background={recordCount < TILE_COLUMN_COUNT ? 'surface' : 'fill'}
            onPress={promptNewFavorite}
          >
            <Icon name="add" size={26} />
          </Tile>
        </TileGrid>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingTop: 0, paddingBottom: 0 },
  editButton: { paddingHorizontal: 4 },
  emptyRow: { paddingVertical: 14 }
});
