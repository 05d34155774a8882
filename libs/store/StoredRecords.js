import { recoverSpaces, repairRecords } from '../domain/Repair';
import { SCHEMA_VERSION, STORED_NAMES, getSpacesBackup } from './StorageSchema';

const LAUNCH_NAMES = STORED_NAMES.filter((name) => name !== 'history');

/** Visits may be the only trace of a lost space, so recovery also reads history. */
async function recoverStoredSpaces(reader, values, now, createId) {
  const { history } = (await reader.readCollections(['history'])).values;
  return recoverSpaces({ ...values, history }, now, createId);
}

/**
 * Reads and repairs everything but history. Resolves to null if the schema version is newer than
 * SCHEMA_VERSION. Rejects if storage cannot be read or a damaged value cannot be preserved.
 *
 * `repairedNames` differ from what is stored; `unreadableNames` lost data that the user should
 * be told about.
 */
export async function readStoredRecords(reader, now, createId) {
  const { values, damagedNames, preserveDamagedValues } =
    await reader.readCollections(LAUNCH_NAMES);
  if (values.schemaVersion > SCHEMA_VERSION) return null;
  const needsRecovery = damagedNames.includes('spaces') || values.spaces.length === 0;
  const spaces = needsRecovery
    ? await recoverStoredSpaces(reader, values, now, createId)
    : values.spaces;
  await preserveDamagedValues();

  const collections = repairRecords({ ...values, spaces }, now);
  const metadata = {
    schemaVersion: spaces.length > 0 ? SCHEMA_VERSION : values.schemaVersion,
    spacesBackup: getSpacesBackup(collections.spaces, values.spacesBackup)
  };
  const repairedValues = { ...collections, ...metadata };
  const isDamaged = (name) => damagedNames.includes(name);
  return {
    collections,
    metadata,
    repairedNames: LAUNCH_NAMES.filter(
      (name) => isDamaged(name) || repairedValues[name] !== values[name]
    ),
    unreadableNames: LAUNCH_NAMES.filter(
      (name) => isDamaged(name) || (name === 'spaces' && spaces !== values.spaces)
    )
  };
}
