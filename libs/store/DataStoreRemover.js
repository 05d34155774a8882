import { filterRecords } from '../domain/Records';

// The first delay lets React unmount the web views. The next launch retries after the last one.
export const REMOVAL_DELAYS = [500, 5000, 30000];

/** Removes the web engine's data stores that are listed in `pendingDataStoreIds`. */
export function createDataStoreRemover({ getState, persistence, commitChanges, webEngine }) {
  function isRemovable(dataStoreId) {
    const { pendingDataStoreIds, spaces } = getState();
    return (
      pendingDataStoreIds.includes(dataStoreId) &&
      spaces.every((space) => space.dataStoreId !== dataStoreId)
    );
  }

  async function removeDataStore(dataStoreId, attemptIndex) {
    // When idle, the deletion is either persisted or rolled back.
    if (!(await persistence.runWhenIdle(() => isRemovable(dataStoreId)))) return;
    try {
      await webEngine.removeDataStore(dataStoreId);
    } catch {
      scheduleRemoval(dataStoreId, attemptIndex + 1);
      return;
    }
    const isPending = (id) => id !== dataStoreId;
    commitChanges({
      pendingDataStoreIds: filterRecords(getState().pendingDataStoreIds, isPending)
    });
  }

  function scheduleRemoval(dataStoreId, attemptIndex = 0) {
    if (attemptIndex >= REMOVAL_DELAYS.length) return;
    setTimeout(() => removeDataStore(dataStoreId, attemptIndex), REMOVAL_DELAYS[attemptIndex]);
  }

  /** For stores left by an earlier launch, which no web view uses. */
  function removeDataStores(dataStoreIds) {
    return Promise.all(dataStoreIds.map((dataStoreId) => removeDataStore(dataStoreId, 0)));
  }

  return { scheduleRemoval, removeDataStores };
}
