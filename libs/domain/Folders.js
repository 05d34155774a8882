import { validateName } from './Names';
import { NOT_FOUND, findRecord, getNextOrder, mapRecords, updateRecord } from './Records';

/** Whether `folderId` is a folder of the space, or null for the top level. */
export function isFolderOfSpace(folders, folderId, spaceId) {
  return folderId === null || findRecord(folders, folderId)?.spaceId === spaceId;
}

export function createFolder({ spaces, folders }, spaceId, id, text) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  const { name, error } = validateName(text);
  if (error) return { error };
  const folder = { id, spaceId, name, order: getNextOrder(folders, spaceId) };
  return { changes: { folders: folders.concat(folder) }, folderId: id };
}

export function renameFolder({ folders }, folderId, text) {
  if (!findRecord(folders, folderId)) return NOT_FOUND;
  const { name, error } = validateName(text);
  return error ? { error } : { changes: { folders: updateRecord(folders, folderId, { name }) } };
}

/** The folder's tabs stay pinned and its favorites move to the top level. */
export function deleteFolder({ folders, tabs, favorites }, folderId) {
  if (!findRecord(folders, folderId)) return NOT_FOUND;
  const detachRecord = (record) =>
    record.folderId === folderId ? { ...record, folderId: null } : record;
  return {
    changes: {
      folders: folders.filter((folder) => folder.id !== folderId),
      tabs: mapRecords(tabs, detachRecord),
      favorites: mapRecords(favorites, detachRecord)
    }
  };
}
