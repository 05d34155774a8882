import {
  SCHEMA_VERSION,
  STORED_NAMES,
  getSpacesBackup,
  getStorageKey,
  serializeValue
} from './StorageSchema';

const TAB_WRITE_DELAY = 5000;
const HISTORY_WRITE_DELAY = 30000;

const REVERSED_NAMES = STORED_NAMES.slice().reverse();

/**
 * Writes snapshots of the store's collections, one key at a time. A collection has changed if its
 * identity has. `onWriteFailed(persistedCollections)` must restore those collections in the store;
 * `history` is undefined in them until it has loaded.
 */
export function createPersistence({ storage, getState, onWriteFailed }) {
  // The snapshot that a rejected write returns to.
  let persisted = {};
  // The newest snapshot that is persisted, being written or queued.
  let latest = persisted;
  // Names whose stored value may differ from `persisted`, after a repair or a rejected write.
  const staleNames = new Set();
  const queue = [];
  const timers = new Map();
  let activeRun = null;

  function takeSnapshot(includesHistory) {
    const state = getState();
    return {
      ...Object.fromEntries(STORED_NAMES.map((name) => [name, state[name]])),
      schemaVersion: state.spaces.length > 0 ? SCHEMA_VERSION : latest.schemaVersion,
      spacesBackup: getSpacesBackup(state.spaces, latest.spacesBackup),
      history: includesHistory && latest.history ? state.history : latest.history
    };
  }

  function writeValue(name, snapshot) {
    return storage.setItem(getStorageKey(name), serializeValue(snapshot[name]));
  }

  /** Best effort: a name that fails stays stale and is tried again after the next snapshot. */
  async function rewriteStaleValues() {
    for (const name of REVERSED_NAMES) {
      if (!staleNames.has(name)) continue;
      staleNames.delete(name);
      await writeValue(name, persisted).catch(() => staleNames.add(name));
    }
  }

  async function writeSnapshot(snapshot) {
    const isChanged = (name) => snapshot[name] !== persisted[name];
    if (!STORED_NAMES.some(isChanged)) return;
    // Records stored without their space would be dropped at the next launch.
    const names = STORED_NAMES.filter(
      (name) => isChanged(name) || (name === 'spaces' && staleNames.has(name))
    );
    try {
      for (const name of names) {
        // Also on rejection: AsyncStorage caches a rejected value and may persist it later.
        staleNames.add(name);
        await writeValue(name, snapshot);
      }
    } catch {
      queue.length = 0;
      latest = persisted;
      const { schemaVersion, spacesBackup, ...collections } = persisted;
      onWriteFailed(collections);
      return;
    }
    persisted = snapshot;
    names.forEach((name) => staleNames.delete(name));
  }

  async function processQueue() {
    // Lets the action return first, and merges the actions of one event handler.
    await Promise.resolve();
    try {
      do {
        if (queue.length > 0) await writeSnapshot(queue.shift().snapshot);
        await rewriteStaleValues();
      } while (queue.length > 0);
    } finally {
      activeRun = null;
    }
  }

  /** Queues the current state. Coalesced visits are written only if `includesHistory` is true. */
  function save(includesHistory) {
    const snapshot = takeSnapshot(includesHistory);
    // Creating or deleting a space is never merged with another action: no order of keys could
    // then keep a tab that was moved into the new space, or out of the deleted one.
    const isIsolated = snapshot.spaces.length !== latest.spaces.length;
    const lastEntry = queue[queue.length - 1];
    if (lastEntry && !lastEntry.isIsolated && !isIsolated) lastEntry.snapshot = snapshot;
    else queue.push({ snapshot, isIsolated });
    latest = snapshot;
    activeRun ??= processQueue();
  }

  function scheduleSave(name, delay) {
    if (timers.has(name)) return;
    const handleTimeout = () => {
      timers.delete(name);
      save(name === 'history');
    };
    timers.set(name, setTimeout(handleTimeout, delay));
  }

  /** Calls `callback` at a moment when every user action is either persisted or rolled back. */
  async function runWhenIdle(callback) {
    while (activeRun) await activeRun;
    return callback();
  }

  return {
    save,
    runWhenIdle,

    /** Registers loaded `values` as persisted and rewrites `repairedNames`. Call when idle. */
    setPersistedValues(values, repairedNames) {
      persisted = { ...persisted, ...values };
      latest = persisted;
      repairedNames.forEach((name) => staleNames.add(name));
      if (repairedNames.length > 0) activeRun ??= processQueue();
    },

    /** Coalesces the page-driven changes to the collections in `changedNames`. */
    saveLater(changedNames) {
      if (changedNames.includes('tabs')) scheduleSave('tabs', TAB_WRITE_DELAY);
      if (changedNames.includes('history')) scheduleSave('history', HISTORY_WRITE_DELAY);
    },

    async flush() {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
      save(true);
      await activeRun;
    }
  };
}
