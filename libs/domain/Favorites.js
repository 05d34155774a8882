import { MAX_TITLE_LENGTH } from '../../constants/Limits';
import { isFolderOfSpace } from './Folders';
import { truncateName } from './Names';
import { normalizeTitle } from './PageTitle';
import { NOT_FOUND, findRecord, getNextOrder, reinsertRecords, updateRecord } from './Records';
import { getDisplayHost, toStoredUrl } from './WebUrl';

function hasFavorite(favorites, spaceId, url) {
  return favorites.some((favorite) => favorite.url === url && favorite.spaceId === spaceId);
}

function buildFavoriteRecord({ id, spaceId, url, title, folderId, order }) {
  return { id, spaceId, url, title: normalizeTitle(title) || getDisplayHost(url), folderId, order };
}

export function addFavorite({ spaces, folders, favorites }, spaceId, fields) {
  if (!findRecord(spaces, spaceId) || !isFolderOfSpace(folders, fields.folderId, spaceId)) {
    return NOT_FOUND;
  }
  const url = toStoredUrl(fields.url);
  if (!url) return { error: 'invalidUrl' };
  if (hasFavorite(favorites, spaceId, url)) return { error: 'duplicate' };
  const order = getNextOrder(favorites, spaceId);
  const favorite = buildFavoriteRecord({ ...fields, spaceId, url, order });
  return { changes: { favorites: favorites.concat(favorite) }, favoriteId: favorite.id };
}

export function renameFavorite({ favorites }, favoriteId, text) {
  if (!findRecord(favorites, favoriteId)) return NOT_FOUND;
  if (text.trim().length > MAX_TITLE_LENGTH) return { error: 'titleTooLong' };
  const title = normalizeTitle(text);
  if (title === '') return { error: 'nameEmpty' };
  return { changes: { favorites: updateRecord(favorites, favoriteId, { title }) } };
}

/** `deletion` is the argument of reinsertFavorite(). */
export function deleteFavorite({ favorites }, favoriteId) {
  const deletion = findRecord(favorites, favoriteId);
  if (!deletion) return NOT_FOUND;
  return { changes: { favorites: favorites.filter((record) => record !== deletion) }, deletion };
}

/** Reverses deleteFavorite(), unless the space is gone or has that URL as a favorite again. */
export function reinsertFavorite({ spaces, folders, favorites }, favorite) {
  const { spaceId, url } = favorite;
  if (!findRecord(spaces, spaceId) || hasFavorite(favorites, spaceId, url)) return {};
  return { changes: { favorites: reinsertRecords(favorites, [favorite], folders) } };
}

export function moveFavoriteToFolder({ folders, favorites }, favoriteId, folderId) {
  const favorite = findRecord(favorites, favoriteId);
  if (!favorite || !isFolderOfSpace(folders, folderId, favorite.spaceId)) return NOT_FOUND;
  if (favorite.folderId === folderId) return {};
  const order = getNextOrder(favorites, favorite.spaceId);
  return { changes: { favorites: updateRecord(favorites, favoriteId, { folderId, order }) } };
}

/** Adds `links` ([{ url, title, folderName }]), reusing the space's folders by name. */
export function importFavorites({ spaces, folders, favorites }, spaceId, links, createId) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  const isInSpace = (record) => record.spaceId === spaceId;
  const urls = new Set(favorites.filter(isInSpace).map((favorite) => favorite.url));
  const folderIdsByName = new Map(folders.filter(isInSpace).map(({ name, id }) => [name, id]));
  const firstFolderOrder = getNextOrder(folders, spaceId);
  const firstOrder = getNextOrder(favorites, spaceId);
  const addedFolders = [];
  const addedFavorites = [];
  let skippedCount = 0;

  function resolveFolderId(folderName) {
    if (folderIdsByName.has(folderName)) return folderIdsByName.get(folderName);
    const name = truncateName(folderName ?? '');
    if (name !== '' && !folderIdsByName.has(name)) {
      const id = createId();
      addedFolders.push({ id, spaceId, name, order: firstFolderOrder + addedFolders.length });
      folderIdsByName.set(name, id);
    }
    folderIdsByName.set(folderName, folderIdsByName.get(name) ?? null);
    return folderIdsByName.get(folderName);
  }

  for (const link of links) {
    const url = toStoredUrl(link.url);
    if (!url) skippedCount++;
    if (!url || urls.has(url)) continue;
    urls.add(url);
    const folderId = resolveFolderId(link.folderName);
    const order = firstOrder + addedFavorites.length;
    addedFavorites.push(
      buildFavoriteRecord({ id: createId(), spaceId, url, title: link.title, folderId, order })
    );
  }

  const addedCount = addedFavorites.length;
  return {
    changes: {
      folders: addedFolders.length > 0 ? folders.concat(addedFolders) : folders,
      favorites: addedCount > 0 ? favorites.concat(addedFavorites) : favorites
    },
    addedCount,
    duplicateCount: links.length - addedCount - skippedCount,
    skippedCount
  };
}
