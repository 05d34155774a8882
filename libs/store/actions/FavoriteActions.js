import * as Favorites from '../../domain/Favorites';
import * as Folders from '../../domain/Folders';
import { reorderRecords } from '../../domain/Records';
import { attachUndo } from '../RuleRunner';

export function createFavoriteActions({ applyRule, createId }) {
  return {
    createFolder: (spaceId, name) =>
      applyRule((records) => Folders.createFolder(records, spaceId, createId(), name)),

    renameFolder: (folderId, name) =>
      applyRule((records) => Folders.renameFolder(records, folderId, name)),

    deleteFolder: (folderId) => applyRule((records) => Folders.deleteFolder(records, folderId)),

    addFavorite: (spaceId, { url, title, folderId = null }) =>
      applyRule((records) =>
        Favorites.addFavorite(records, spaceId, { id: createId(), url, title, folderId })
      ),

    renameFavorite: (favoriteId, title) =>
      applyRule((records) => Favorites.renameFavorite(records, favoriteId, title)),

    deleteFavorite: (favoriteId) =>
      attachUndo(
        applyRule((records) => Favorites.deleteFavorite(records, favoriteId)),
        (favorite) => applyRule((records) => Favorites.reinsertFavorite(records, favorite))
      ),

    moveFavoriteToFolder: (favoriteId, folderId) =>
      applyRule((records) => Favorites.moveFavoriteToFolder(records, favoriteId, folderId)),

    reorderFavorites: (favoriteIds) =>
      applyRule(({ favorites }) => ({
        changes: { favorites: reorderRecords(favorites, favoriteIds) }
      })),

    importFavorites: (spaceId, links) =>
      applyRule((records) => Favorites.importFavorites(records, spaceId, links, createId))
  };
}
