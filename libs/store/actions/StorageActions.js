import { PRIVATE_SPACE_ID } from '../../../constants/SpacePresets';
import { mergeStoredHistory } from '../../domain/History';
import { repairHistory } from '../../domain/Repair';
import { applyScrollOffsets } from '../../domain/TabPage';
import { createStorageReader } from '../StorageReader';
import { readStoredRecords } from '../StoredRecords';

/** Calls that overlap share one run of `task`. */
function deduplicateCalls(task) {
  let activeRun = null;
  return () => {
    activeRun ??= task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  };
}

export function createStorageActions(dependencies) {
  const { getState, setState, persistence, onNotice, getNow, createId } = dependencies;
  const { commitChanges, applyRule, applySpaceRule, scrollOffsets } = dependencies;
  const { storage, faviconCache, dataStoreRemover } = dependencies;
  const reader = createStorageReader(storage);
  let leftoverDataStoreIds = [];

  function reportUnreadableData(collectionNames) {
    if (collectionNames.length > 0) onNotice({ type: 'dataUnreadable', collectionNames });
  }

  async function load() {
    if (getState().status === 'ready') return;
    setState({ status: 'loading' });
    let stored;
    try {
      stored = await readStoredRecords(reader, getNow(), createId);
    } catch {
      setState({ status: 'readFailed' });
      return;
    }
    if (stored === null) {
      setState({ status: 'newerVersion' });
      return;
    }
    const { collections, metadata, repairedNames, unreadableNames } = stored;
    leftoverDataStoreIds = collections.pendingDataStoreIds;
    persistence.setPersistedValues({ ...collections, ...metadata }, repairedNames);
    setState({ ...collections, status: 'ready' });
    getState().actions.archiveStaleTabs();
    reportUnreadableData(unreadableNames);
  }

  function applyStoredHistory({ values, damagedNames }) {
    const state = getState();
    const history = repairHistory(values.history, state.spaces);
    const isRepaired = history !== values.history || damagedNames.length > 0;
    persistence.setPersistedValues({ history }, isRepaired ? ['history'] : []);
    const changes = mergeStoredHistory(state, history);
    setState({ ...changes, historyStatus: 'ready' });
    if (state.pendingHistorySpaceIds.length > 0) persistence.save(true);
    else if (changes.history !== history) persistence.saveLater(['history']);
    reportUnreadableData(damagedNames);
  }

  async function loadHistory() {
    if (getState().historyStatus === 'ready') return;
    commitChanges({ historyStatus: 'loading' });
    let stored;
    try {
      stored = await reader.readCollections(['history']);
      await stored.preserveDamagedValues();
    } catch {
      setState({ historyStatus: 'readFailed' });
      return;
    }
    // When idle, no space deletion can still be rolled back and need its visits again.
    await persistence.runWhenIdle(() => applyStoredHistory(stored));
  }

  async function loadDeferred() {
    if (getState().status !== 'ready') return;
    await Promise.all([loadHistory(), faviconCache.loadNames()]);
    await Promise.all([
      faviconCache.deleteUnusedFiles(),
      dataStoreRemover.removeDataStores(leftoverDataStoreIds)
    ]);
  }

  async function flush() {
    if (getState().status !== 'ready') return;
    const applyOffsets = (records) => applyScrollOffsets(records, scrollOffsets);
    applyRule(applyOffsets);
    if (getState().privateSession) applySpaceRule(PRIVATE_SPACE_ID, applyOffsets);
    scrollOffsets.clear();
    await persistence.flush();
  }

  return { load: deduplicateCalls(load), loadDeferred: deduplicateCalls(loadDeferred), flush };
}
