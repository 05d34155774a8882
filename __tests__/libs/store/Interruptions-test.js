import { buildFavorite, buildFolder, buildTab, buildVisit } from '../../../dev/SampleRecords';
import { findViolations } from './StateInvariants';
import {
  HOUR,
  START_TIME,
  buildTwoSpaces,
  createStorage,
  getIds,
  installFakeClock,
  launchStore,
  pickCollections,
  relaunchStore,
  seedStorage
} from './StoreFixture';

installFakeClock();

const LINKS = ['a', 'b'].map((name) => ({
  url: `https://${name}.example/`,
  title: name,
  folderName: name
}));

const SCENARIOS = {
  'delete a space': (actions) => actions.deleteSpace('work'),
  'move a tab': (actions) => actions.moveTabToSpace('home-tab', 'work'),
  'archive tabs': (actions) => {
    jest.setSystemTime(START_TIME + 13 * HOUR);
    actions.archiveStaleTabs();
  },
  'import favorites': (actions) => actions.importFavorites('home', LINKS),
  'delete a folder': (actions) => actions.deleteFolder('work-folder'),
  'move a tab out of a space and delete the space': (actions) => {
    actions.moveTabToSpace('moved-tab', 'home');
    actions.deleteSpace('work');
  },
  'create a space and move a tab into it': (actions) =>
    actions.moveTabToSpace('home-tab', actions.createSpace({ name: 'New' }).spaceId)
};

function seedScenario() {
  jest.setSystemTime(START_TIME);
  const buildForBoth = (build, kind, getFields) =>
    ['home', 'work'].map((spaceId) =>
      build({ id: `${spaceId}-${kind}`, spaceId, ...getFields?.(spaceId) })
    );
  return seedStorage({
    spaces: buildTwoSpaces({
      home: { activeTabId: 'home-tab' },
      work: { activeTabId: 'work-tab', dataStoreId: 'work-store' }
    }),
    folders: buildForBoth(buildFolder, 'folder'),
    tabs: [
      ...buildForBoth(buildTab, 'tab', (spaceId) => ({ folderId: `${spaceId}-folder` })),
      buildTab({ id: 'moved-tab', spaceId: 'work' })
    ],
    favorites: buildForBoth(buildFavorite, 'favorite', (id) => ({ folderId: `${id}-folder` })),
    history: buildForBoth(buildVisit, 'visit')
  });
}

function getRecordIds({ spaces, tabs, folders, favorites, history }) {
  return getIds([...spaces, ...tabs, ...folders, ...favorites, ...history]);
}

async function runScenario(name, getWriteOutcome = () => 'resolve') {
  const fixture = await launchStore(seedScenario());
  const initialEntries = [...fixture.storage.values];
  const initialState = fixture.getState();
  // Removal is left to the relaunch, so that only the writes of the scenario are counted.
  fixture.webEngine.removeDataStore.mockRejectedValue(new Error('Data store is in use'));
  fixture.storage.getWriteOutcome = getWriteOutcome;
  SCENARIOS[name](fixture.actions);
  await jest.advanceTimersByTimeAsync(HOUR);
  return { ...fixture, initialEntries, initialState };
}

describe.each(Object.keys(SCENARIOS))('%s', (name) => {
  let completed;
  let retainedIds;

  beforeEach(async () => {
    completed = await runScenario(name);
    const initialIds = getRecordIds(completed.initialState);
    retainedIds = getRecordIds(completed.getState()).filter((id) => initialIds.includes(id));
  });

  function expectNoLoss({ getState, notices, webEngine }) {
    const state = getState();
    expect(findViolations(state)).toEqual([]);
    expect(getRecordIds(state)).toEqual(expect.arrayContaining(retainedIds));
    expect(notices.filter(({ type }) => type !== 'tabsArchived')).toEqual([]);
    const hasWork = getIds(state.spaces).includes('work');
    expect(webEngine.removeDataStore.mock.calls).toEqual(hasWork ? [] : [['work-store']]);
  }

  test('a force quit after any write loses nothing, and a deletion finishes', async () => {
    const { writes } = completed.storage;
    expect(writes.length).toBeGreaterThan(0);
    for (let writeCount = 0; writeCount <= writes.length; writeCount++) {
      const entries = [...completed.initialEntries, ...writes.slice(0, writeCount)];
      expectNoLoss(await launchStore(createStorage(entries)));
    }
  });

  test.each(['reject', 'rejectAfterWrite'])(
    'after one write ends in %s, memory and storage agree and nothing is lost',
    async (outcome) => {
      for (const failedIndex of completed.storage.writes.keys()) {
        const failed = await runScenario(name, (_, index) =>
          index === failedIndex ? outcome : 'resolve'
        );
        jest.setSystemTime(START_TIME);
        const relaunched = await relaunchStore(failed);
        expect(failed.notices.filter(({ type }) => type === 'saveFailed')).toHaveLength(1);
        expect(pickCollections(relaunched.getState())).toEqual(pickCollections(failed.getState()));
        expectNoLoss(relaunched);
      }
    }
  );

  test.each(['reject', 'rejectAfterWrite'])(
    'when every write from some point ends in %s, nothing is lost',
    async (outcome) => {
      for (const failedIndex of completed.storage.writes.keys()) {
        const failed = await runScenario(name, (_, index) =>
          index >= failedIndex ? outcome : 'resolve'
        );
        expectNoLoss(await relaunchStore(failed));
      }
    }
  );
});
