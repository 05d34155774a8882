import { RECORD_VALIDATORS } from '../domain/RecordValidation';
import { filterRecords } from '../domain/Records';
import { DEFAULT_SETTINGS } from '../domain/Settings';

export const SCHEMA_VERSION = 1;

/**
 * The allowlist of what is persisted, in write order. An interrupted sequence of writes must be
 * repairable, so a record is written before the records that refer to it, and a data store is
 * marked for removal before its space is deleted. See docs/storage-format.md.
 */
export const STORED_NAMES = [
  'schemaVersion',
  'pendingDataStoreIds',
  'spaces',
  'spacesBackup',
  'folders',
  'tabs',
  'favorites',
  'siteSettings',
  'siteRules',
  'settings',
  'history',
  'pendingHistorySpaceIds'
];

// AsyncStorage keeps values of up to 1,024 characters in a shared manifest and longer ones in
// atomically replaced files. When a value shrinks below that, it deletes the file before writing
// the manifest, and an interruption in between loses the key. Padding keeps each value in a file.
const MIN_VALUE_LENGTH = 1025;

export function getStorageKey(collectionName) {
  return `facet:${collectionName}`;
}

/** The key of the unreadable copy number `index` of a collection. */
export function getUnreadableCopyKey(collectionName, index) {
  return getStorageKey(`unreadable:${collectionName}:${index}`);
}

export function serializeValue(value) {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}

function getEmptyValue(name) {
  if (name === 'schemaVersion') return null;
  return name === 'settings' ? DEFAULT_SETTINGS : [];
}

function hasExpectedType(name, value) {
  if (name === 'schemaVersion') return value === null || Number.isInteger(value);
  if (name === 'settings') return value?.constructor === Object;
  return Array.isArray(value);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the readable part of `text` as `value`; `isDamaged` is true if anything was dropped. */
export function parseValue(name, text) {
  if (text === null) return { value: getEmptyValue(name), isDamaged: false };
  const parsed = parseJson(text);
  if (!hasExpectedType(name, parsed)) return { value: getEmptyValue(name), isDamaged: true };
  const value = Array.isArray(parsed) ? filterRecords(parsed, RECORD_VALIDATORS[name]) : parsed;
  return { value, isDamaged: value !== parsed };
}

/** The backup for `spaces`: `previousBackup` itself if only an `activeTabId` differs from it. */
export function getSpacesBackup(spaces, previousBackup) {
  const serializeSpaces = (records) =>
    JSON.stringify(records.map(({ activeTabId, ...fields }) => fields));
  return serializeSpaces(spaces) === serializeSpaces(previousBackup) ? previousBackup : spaces;
}
