import { MAX_SPACE_COUNT } from '../../constants/Limits';
import { SPACE_COLORS, SPACE_ICON_NAMES, SPACE_TEXTURES } from '../../constants/SpacePresets';
import { touchActiveTab } from './ActiveTab';
import { validateName } from './Names';
import {
  NOT_FOUND,
  compareByOrder,
  filterRecords,
  findRecord,
  mergeFields,
  reorderRecords,
  toTimestamp,
  updateRecord
} from './Records';
import { getDistinctColor } from './SpaceColor';
import { pickValidOptions } from './Settings';

/** The collections whose records have a `spaceId` and are deleted with their space. */
export const SPACE_COLLECTION_NAMES = [
  'tabs',
  'folders',
  'favorites',
  'history',
  'siteSettings',
  'siteRules'
];

const COLOR_HEXES = SPACE_COLORS.map((color) => color.hex);
const APPEARANCE_OPTIONS = {
  iconName: SPACE_ICON_NAMES,
  colorHex: COLOR_HEXES,
  texture: SPACE_TEXTURES
};

/** A space record that sorts after `spaces`. Invalid appearance fields get defaults. */
export function buildSpaceRecord(spaces, { id, dataStoreId, name, ...appearance }, now) {
  return {
    id,
    name,
    iconName: SPACE_ICON_NAMES[0],
    colorHex: getDistinctColor(spaces),
    texture: SPACE_TEXTURES[0],
    ...pickValidOptions(appearance, APPEARANCE_OPTIONS),
    order: Math.max(-1, ...spaces.map((space) => space.order)) + 1,
    dataStoreId,
    activeTabId: null,
    createdAt: toTimestamp(now),
    requiresAuthentication: false
  };
}

export function isSpaceLocked(space, unlockedSpaceIds) {
  return space.requiresAuthentication && !unlockedSpaceIds.includes(space.id);
}

/** Makes `spaceId` the space to launch into. `previousSpaceId` is the one being left. */
export function enterSpace(records, spaceId, previousSpaceId, context) {
  const space = findRecord(records.spaces, spaceId);
  if (!space) return NOT_FOUND;
  const previousSpace = findRecord(records.spaces, previousSpaceId);
  const tabs = previousSpace ? touchActiveTab(records.tabs, previousSpace, context) : records.tabs;
  return {
    changes: {
      tabs: touchActiveTab(tabs, space, context),
      settings: mergeFields(records.settings, { lastSpaceId: spaceId })
    }
  };
}

export function createSpace(records, fields, previousSpaceId, context) {
  if (records.spaces.length >= MAX_SPACE_COUNT) return { error: 'spaceLimit' };
  const { name, error } = validateName(fields.name);
  if (error) return { error };
  const space = buildSpaceRecord(records.spaces, { ...fields, name }, context.now);
  const spaces = [...records.spaces, space];
  const { changes } = enterSpace({ ...records, spaces }, space.id, previousSpaceId, context);
  return { changes: { ...changes, spaces }, spaceId: space.id };
}

export function updateSpace({ spaces }, spaceId, fields) {
  const space = findRecord(spaces, spaceId);
  if (!space) return NOT_FOUND;
  const { name, error } = validateName(fields.name ?? space.name);
  if (error) return { error };
  const appearance = pickValidOptions(fields, APPEARANCE_OPTIONS);
  return { changes: { spaces: updateRecord(spaces, spaceId, { ...appearance, name }) } };
}

export function reorderSpaces(records, spaceIds) {
  const spaces = reorderRecords(records.spaces, spaceIds);
  return { changes: spaces === records.spaces ? {} : { spaces: spaces.sort(compareByOrder) } };
}

export function deleteSpace(records, spaceId) {
  const index = records.spaces.findIndex((space) => space.id === spaceId);
  if (index === -1) return NOT_FOUND;
  if (records.spaces.length === 1) return { error: 'lastSpace' };
  const { dataStoreId } = records.spaces[index];
  const spaces = records.spaces.filter((space) => space.id !== spaceId);
  const changes = { spaces, pendingDataStoreIds: [...records.pendingDataStoreIds, dataStoreId] };
  for (const name of SPACE_COLLECTION_NAMES) {
    changes[name] = filterRecords(records[name], (record) => record.spaceId !== spaceId);
  }
  if (records.settings.lastSpaceId === spaceId) {
    changes.settings = { ...records.settings, lastSpaceId: spaces[Math.max(0, index - 1)].id };
  }
  return { changes, dataStoreId };
}

/** Gives the space an empty data store and marks the previous one for removal. */
export function replaceDataStore(records, spaceId, newDataStoreId) {
  const space = findRecord(records.spaces, spaceId);
  if (!space) return NOT_FOUND;
  return {
    changes: {
      spaces: updateRecord(records.spaces, spaceId, { dataStoreId: newDataStoreId }),
      pendingDataStoreIds: [...records.pendingDataStoreIds, space.dataStoreId]
    },
    dataStoreId: space.dataStoreId
  };
}

export function unlockSpace({ spaces, unlockedSpaceIds }, spaceId) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  const isUnlocked = unlockedSpaceIds.includes(spaceId);
  return { changes: isUnlocked ? {} : { unlockedSpaceIds: [...unlockedSpaceIds, spaceId] } };
}

/** The space stays unlocked until all spaces are next locked. */
export function setSpaceLock(records, spaceId, requiresAuthentication) {
  const { changes, error } = unlockSpace(records, spaceId);
  if (error) return { error };
  const spaces = updateRecord(records.spaces, spaceId, { requiresAuthentication });
  return { changes: { ...changes, spaces } };
}
