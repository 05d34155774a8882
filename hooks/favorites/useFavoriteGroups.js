import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { selectFavorites, selectFolders, selectOpenTabs } from '../../libs/store/Selectors';
import useBrowserStore from '../useBrowserStore';

const NO_FAVORITES = [];

function groupByFolderId(favorites) {
  const groups = new Map();
  favorites.forEach((favorite) => {
    if (!groups.has(favorite.folderId)) groups.set(favorite.folderId, []);
    groups.get(favorite.folderId).push(favorite);
  });
  return groups;
}

function selectTabFolderIds(state, spaceId) {
  return selectOpenTabs(state, spaceId)
    .map((tab) => tab.folderId)
    .filter(Boolean);
}

/**
 * Returns all `favorites` of a space, `getFolderFavorites(folderId)` (null is the top level), and
 * the `folders` that hold favorites or hold no tabs.
 */
export default function useFavoriteGroups(spaceId) {
  const favorites = useBrowserStore((state) => selectFavorites(state, spaceId));
  const allFolders = useBrowserStore((state) => selectFolders(state, spaceId));
  const tabFolderIds = useBrowserStore(useShallow((state) => selectTabFolderIds(state, spaceId)));

  return useMemo(() => {
    const groups = groupByFolderId(favorites);
    const tabFolderIdSet = new Set(tabFolderIds);
    return {
      favorites,
      folders: allFolders.filter(({ id }) => groups.has(id) || !tabFolderIdSet.has(id)),
      getFolderFavorites: (folderId) => groups.get(folderId) ?? NO_FAVORITES
    };
  }, [allFolders, favorites, tabFolderIds]);
}
