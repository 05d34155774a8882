import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { getRollbackChanges } from '../domain/Repair';
import { DEFAULT_SETTINGS } from '../domain/Settings';
import { createDataStoreRemover } from './DataStoreRemover';
import { createFaviconCache } from './FaviconCache';
import { createPersistence } from './Persistence';
import { createRuleRunner } from './RuleRunner';
import { createArchiveActions } from './actions/ArchiveActions';
import { createFavoriteActions } from './actions/FavoriteActions';
import { createHistoryActions } from './actions/HistoryActions';
import { createPageActions } from './actions/PageActions';
import { createSettingsActions } from './actions/SettingsActions';
import { createSpaceActions } from './actions/SpaceActions';
import { createStorageActions } from './actions/StorageActions';
import { createTabActions } from './actions/TabActions';

const INITIAL_STATE = {
  status: 'loading',
  historyStatus: 'loading',
  // Persisted; see StorageSchema.js.
  spaces: [],
  tabs: [],
  folders: [],
  favorites: [],
  history: [],
  settings: DEFAULT_SETTINGS,
  siteSettings: [],
  siteRules: [],
  pendingDataStoreIds: [],
  pendingHistorySpaceIds: [],
  // Memory only.
  privateSession: null,
  isPrivateActive: false,
  unlockedSpaceIds: [],
  faviconNames: new Set()
};

/**
 * The store of all records. Its state has a stable `actions` object; an action that is refused
 * returns `{ error }` and changes nothing. `onNotice` receives `{ type: 'saveFailed' }`,
 * `{ type: 'dataUnreadable', collectionNames }` and `{ type: 'tabsArchived', count, spaceId }`.
 */
export function createBrowserStore({
  storage,
  webEngine,
  favicons,
  onNotice,
  getNow = Date.now,
  createId = createUuid
}) {
  return createStore((setState, getState) => {
    function rollBackState(persistedCollections) {
      setState(getRollbackChanges(getState(), persistedCollections));
      onNotice({ type: 'saveFailed' });
    }

    const persistence = createPersistence({ storage, getState, onWriteFailed: rollBackState });
    const core = { getState, setState, persistence, webEngine, onNotice, getNow, createId };
    const ruleRunner = createRuleRunner(core);
    const dependencies = {
      ...core,
      ...ruleRunner,
      storage,
      faviconCache: createFaviconCache({ ...core, favicons }),
      dataStoreRemover: createDataStoreRemover({ ...core, ...ruleRunner })
    };
    return {
      ...INITIAL_STATE,
      actions: {
        ...createStorageActions(dependencies),
        ...createSpaceActions(dependencies),
        ...createTabActions(dependencies),
        ...createPageActions(dependencies),
        ...createArchiveActions(dependencies),
        ...createFavoriteActions(dependencies),
        ...createHistoryActions(dependencies),
        ...createSettingsActions(dependencies)
      }
    };
  });
}
