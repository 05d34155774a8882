import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import useAddFavorite from '../../hooks/favorites/useAddFavorite';
import useBookmarkTransfer from '../../hooks/favorites/useBookmarkTransfer';
import useFavoriteActions from '../../hooks/favorites/useFavoriteActions';
import useFavoriteGroups from '../../hooks/favorites/useFavoriteGroups';
import useFolderActions from '../../hooks/lists/useFolderActions';
import useSheets from '../../hooks/useSheets';
import { filterPages } from '../../libs/domain/TextSearch';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';
import NoResultsPanel from '../pageList/NoResultsPanel';
import EmptyFavoritesPanel from './EmptyFavoritesPanel';
import FavoritesEditor from './FavoritesEditor';
import FavoritesFooter from './FavoritesFooter';
import FavoritesList from './FavoritesList';
import FavoriteTile from './FavoriteTile';
import FolderTile from './FolderTile';

const NO_FOLDERS = [];

/** The favorites of `folder`, or the top level of `space` when `folder` is undefined. */
export default function FavoritesContent({ space, folder, onBack, onOpenFolder, onPageOpened }) {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const { promptNewFolder, showFolderActions } = useFolderActions();
  const { importBookmarks, exportFavorites } = useBookmarkTransfer(space.id);
  const groups = useFavoriteGroups(space.id);
  const getFavoriteHandlers = useFavoriteActions(onPageOpened);
  const promptNewFavorite = useAddFavorite(space.id, folder?.id);
  const [query, setQuery] = useState('');
  // The index of the tile at which editing starts, or null while not editing.
  const [editedTileIndex, setEditedTileIndex] = useState(null);
  const firstTileIndexRef = useRef(0);
  const rememberFirstTile = useCallback((tileIndex) => {
    firstTileIndexRef.current = tileIndex;
  }, []);

  const folders = folder ? NO_FOLDERS : groups.folders;
  const favorites = groups.getFolderFavorites(folder?.id ?? null);
  const nestedFavorites = folder ? favorites : groups.favorites;
  const isEmpty = folders.length === 0 && favorites.length === 0;
  const isEditing = editedTileIndex !== null && !isEmpty;
  if (isEmpty && (editedTileIndex !== null || query !== '')) {
    setEditedTileIndex(null);
    setQuery('');
  }

  const searchText = useDeferredValue(query.trim());
  const matches = useMemo(
    () => (searchText === '' ? null : filterPages(nestedFavorites, searchText)),
    [nestedFavorites, searchText]
  );

  function showSpaceMenu() {
    showActions({
      title: t('favorites.title'),
      message: space.name,
      actions: [
        {
          label: t('folderActions.newFolder'),
          iconName: 'folder-outline',
          onPress: () => promptNewFolder(space.id)
        },
        { label: t('bookmarks.import'), iconName: 'download-outline', onPress: importBookmarks },
        groups.favorites.length > 0 && {
          label: t('bookmarks.export'),
          iconName: 'share-outline',
          onPress: () => exportFavorites(groups.favorites, groups.folders)
        }
      ]
    });
  }

  const gridProps = {
    folders: matches ? NO_FOLDERS : folders,
    favorites: matches ?? favorites,
    renderFolder: (record) => (
      <FolderTile
        key={record.id}
        folder={record}
        favorites={groups.getFolderFavorites(record.id)}
        isEditing={isEditing}
        onOpen={onOpenFolder}
      />
    ),
    renderFavorite: (record) => (
      <FavoriteTile
        key={record.id}
        favorite={record}
        handlers={getFavoriteHandlers(record, matches ? undefined : favorites)}
        isEditing={isEditing}
      />
    )
  };

  function renderBody() {
    if (isEmpty) {
      return (
        <EmptyFavoritesPanel
          isFolder={Boolean(folder)}
          onAdd={promptNewFavorite}
          onImport={importBookmarks}
        />
      );
    }
    return (
      <View style={styles.body}>
        {/* Stays mounted while editing, so that it keeps its scroll offset. */}
        <View aria-hidden={isEditing} style={[styles.body, isEditing && styles.hidden]}>
          {matches?.length === 0 ? (
            <NoResultsPanel />
          ) : (
            <FavoritesList key={searchText} {...gridProps} onScrollToTile={rememberFirstTile} />
          )}
          <FavoritesFooter query={query} onChangeQuery={setQuery} onAdd={promptNewFavorite} />
        </View>
        {isEditing && (
          <View style={StyleSheet.absoluteFill}>
            <FavoritesEditor {...gridProps} initialTileIndex={editedTileIndex} />
          </View>
        )}
      </View>
    );
  }

  function toggleEditing() {
    Keyboard.dismiss();
    setEditedTileIndex(isEditing ? null : firstTileIndexRef.current);
  }

  const summary = `${space.name} · ${t('favorites.count', { count: nestedFavorites.length })}`;
  return (
    <>
      <ScreenHeader
        title={folder?.name ?? t('favorites.title')}
        subtitle={isEditing ? t('favorites.editHint') : summary}
        onBack={onBack}
      >
        {!isEmpty && !matches && (
          <Button
            label={isEditing ? t('common.done') : t('favorites.edit')}
            variant="header"
            onPress={toggleEditing}
          />
        )}
        <IconButton
          iconName="ellipsis-horizontal"
          label={t('favorites.more')}
          background="surface"
          onPress={folder ? () => showFolderActions(folder) : showSpaceMenu}
        />
      </ScreenHeader>
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' }
});
