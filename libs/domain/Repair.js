import { findMostRecentTabId } from './ActiveTab';
import { normalizeHistory } from './History';
import { truncateName } from './Names';
import { compareByOrder, filterRecords, mapRecords, mergeFields } from './Records';
import { DEFAULT_SETTINGS, mergeSettings } from './Settings';
import { SPACE_COLLECTION_NAMES, buildSpaceRecord, isSpaceLocked } from './Spaces';

/**
 * Rebuilds the spaces that a damaged `spaces` collection lost: from the backup, else from the
 * `spaceId` of the remaining records. A space rebuilt from records has a new data store, and is
 * locked because its lock setting is unknown.
 */
export function recoverSpaces(records, now, createId) {
  const spaces = records.spaces.slice();
  const spaceIds = new Set(spaces.map((space) => space.id));
  for (const space of records.spacesBackup) {
    if (!spaceIds.has(space.id)) spaces.push(space);
    spaceIds.add(space.id);
  }
  for (const { spaceId } of SPACE_COLLECTION_NAMES.flatMap((name) => records[name])) {
    if (spaceIds.has(spaceId)) continue;
    spaceIds.add(spaceId);
    const fields = { id: spaceId, dataStoreId: createId(), name: String(spaces.length + 1) };
    spaces.push({
      ...buildSpaceRecord(spaces, fields, now),
      activeTabId: findMostRecentTabId(records.tabs, spaceId),
      requiresAuthentication: true
    });
  }
  return spaces.length > records.spaces.length ? spaces : records.spaces;
}

function repairSpaceFields(spaces, now) {
  const repairedSpaces = mapRecords(spaces, (space, index) => {
    const name = truncateName(typeof space.name === 'string' ? space.name : '') || `${index + 1}`;
    const defaults = buildSpaceRecord([], { ...space, name }, now);
    return mergeFields(space, {
      ...defaults,
      order: Number.isFinite(space.order) ? space.order : index,
      activeTabId: space.activeTabId ?? null,
      createdAt: space.createdAt ?? defaults.createdAt,
      requiresAuthentication: Boolean(space.requiresAuthentication)
    });
  });
  const isSorted = repairedSpaces.every(
    (space, index) => index === 0 || repairedSpaces[index - 1].order <= space.order
  );
  return isSorted ? repairedSpaces : repairedSpaces.slice().sort(compareByOrder);
}

/** Drops the records of missing spaces and detaches records from missing folders. */
function repairFolderMembers(collection, spaceIds, spaceIdsByFolderId) {
  const repairRecord = (record) =>
    record.folderId === null || spaceIdsByFolderId.get(record.folderId) === record.spaceId
      ? record
      : { ...record, folderId: null };
  return mapRecords(
    filterRecords(collection, (record) => spaceIds.has(record.spaceId)),
    repairRecord
  );
}

/** Returns `{ spaces, tabs }`. One pass over `tabs` finds out whether anything needs repair. */
function repairTabs(spaces, storedTabs, spaceIds, spaceIdsByFolderId) {
  const activeTabIdsBySpaceId = new Map(spaces.map((space) => [space.id, space.activeTabId]));
  const openActiveTabIds = new Set([null]);
  let hasDanglingReference = false;
  let previousSpaceId;
  let activeTabId;
  for (let index = 0, tabCount = storedTabs.length; index < tabCount; index++) {
    const { id, spaceId, folderId, archivedAt } = storedTabs[index];
    if (spaceId !== previousSpaceId) activeTabId = activeTabIdsBySpaceId.get(spaceId);
    previousSpaceId = spaceId;
    if (activeTabId === id && archivedAt === null) openActiveTabIds.add(id);
    if (
      activeTabId === undefined ||
      (folderId !== null && spaceIdsByFolderId.get(folderId) !== spaceId)
    ) {
      hasDanglingReference = true;
    }
  }
  const tabs = hasDanglingReference
    ? repairFolderMembers(storedTabs, spaceIds, spaceIdsByFolderId)
    : storedTabs;
  const repairSpace = (space) =>
    openActiveTabIds.has(space.activeTabId)
      ? space
      : { ...space, activeTabId: findMostRecentTabId(tabs, space.id) };
  return { spaces: mapRecords(spaces, repairSpace), tabs };
}

function repairSettings(settings, spaces, spaceIds) {
  const lastSpaceId = spaceIds.has(settings.lastSpaceId)
    ? settings.lastSpaceId
    : (spaces[0]?.id ?? null);
  return mergeFields(settings, { ...mergeSettings(DEFAULT_SETTINGS, settings), lastSpaceId });
}

/**
 * Removes the dangling references that an interrupted write leaves, in every collection but
 * history. A collection that needs no repair keeps its identity.
 */
export function repairRecords(records, now) {
  const spaces = repairSpaceFields(records.spaces, now);
  const spaceIds = new Set(spaces.map((space) => space.id));
  const hasSpace = (record) => spaceIds.has(record.spaceId);
  const folders = filterRecords(records.folders, hasSpace);
  const spaceIdsByFolderId = new Map(folders.map((folder) => [folder.id, folder.spaceId]));
  return {
    ...repairTabs(spaces, records.tabs, spaceIds, spaceIdsByFolderId),
    folders,
    favorites: repairFolderMembers(records.favorites, spaceIds, spaceIdsByFolderId),
    siteSettings: filterRecords(records.siteSettings, hasSpace),
    siteRules: filterRecords(records.siteRules, hasSpace),
    settings: repairSettings(records.settings, spaces, spaceIds),
    // A data store that a space still references belongs to a deletion that never committed.
    pendingDataStoreIds: filterRecords(records.pendingDataStoreIds, (dataStoreId) =>
      spaces.every((space) => space.dataStoreId !== dataStoreId)
    ),
    pendingHistorySpaceIds: records.pendingHistorySpaceIds
  };
}

export function repairHistory(history, spaces) {
  const spaceIds = new Set(spaces.map((space) => space.id));
  return normalizeHistory(filterRecords(history, (visit) => spaceIds.has(visit.spaceId)));
}

/**
 * The changes that return `state` to the `persisted` collections after a rejected write.
 * A space that is locked stays locked, and visits that wait for history to load are kept.
 */
export function getRollbackChanges(state, persisted) {
  const lockedSpaceIds = state.spaces
    .filter((space) => isSpaceLocked(space, state.unlockedSpaceIds))
    .map((space) => space.id);
  const spaces = mapRecords(persisted.spaces, (space) =>
    lockedSpaceIds.includes(space.id) ? mergeFields(space, { requiresAuthentication: true }) : space
  );
  return {
    ...persisted,
    spaces,
    history: persisted.history ?? repairHistory(state.history, spaces)
  };
}
