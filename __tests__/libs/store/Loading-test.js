import { buildFavorite, buildTab, buildVisit } from '../../../dev/SampleRecords';
import { SCHEMA_VERSION, STORED_NAMES, getStorageKey } from '../../../libs/store/StorageSchema';
import { findViolations } from './StateInvariants';
import FORMAT_V1 from './StorageFormatV1.json';
import {
  HOUR,
  buildTwoSpaces,
  createFixture,
  createStorage,
  getIds,
  installFakeClock,
  launchStore,
  openStore,
  pickCollections,
  relaunchStore,
  seedStorage
} from './StoreFixture';

installFakeClock();

const getSample = (name) => FORMAT_V1[getStorageKey(name)];

function createSampleStorage(textsByName = {}) {
  return createStorage(
    STORED_NAMES.map((name) => [
      getStorageKey(name),
      name in textsByName ? textsByName[name] : JSON.stringify(getSample(name))
    ]).filter(([, text]) => text !== null)
  );
}

describe('storage format version 1', () => {
  test('the sample has every key', () => {
    expect(Object.keys(FORMAT_V1)).toEqual(STORED_NAMES.map(getStorageKey));
  });

  test('the sample opens unchanged, and its pending removal finishes', async () => {
    const { getState, notices, storage, webEngine } = await launchStore(createSampleStorage());
    for (const [name, collection] of Object.entries(pickCollections(getState()))) {
      expect(collection).toEqual(getSample(name));
    }
    expect(notices).toEqual([]);
    expect(storage.getWrittenNames()).toEqual(['pendingDataStoreIds']);
    expect(webEngine.removeDataStore.mock.calls).toEqual([getSample('pendingDataStoreIds')]);
  });

  test('an empty storage opens without a space and without a write', async () => {
    const { actions, getState, storage, notices } = await launchStore(createStorage());
    await actions.flush();
    expect(getState()).toMatchObject({ status: 'ready', spaces: [] });
    expect([storage.writes, notices]).toEqual([[], []]);
  });

  test('the schema version is written before the first space', async () => {
    const { actions, storage } = await launchStore(createStorage());
    actions.createSpace({ name: 'Personal' });
    await actions.flush();
    expect(storage.getWrittenNames()[0]).toBe('schemaVersion');
    expect(storage.readCollection('schemaVersion')).toBe(SCHEMA_VERSION);
  });
});

describe('storage that cannot be opened', () => {
  async function expectNoWrites({ actions, storage }) {
    actions.createSpace({ name: 'Personal' });
    await actions.flush();
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(storage.writes).toEqual([]);
  }

  test('a newer schema version is left untouched', async () => {
    const fixture = await launchStore(createSampleStorage({ schemaVersion: '2', tabs: '{}' }));
    expect(fixture.getState().status).toBe('newerVersion');
    await expectNoWrites(fixture);
  });

  test('a failed read writes nothing, and Retry opens the data', async () => {
    const fixture = createFixture(seedStorage());
    jest.spyOn(fixture.storage, 'multiGet').mockRejectedValueOnce(new Error('Failed to read'));
    await fixture.actions.load();
    expect(fixture.getState().status).toBe('readFailed');
    await expectNoWrites(fixture);
    await fixture.actions.load();
    expect(getIds(fixture.getState().spaces)).toEqual(['home', 'work']);
  });

  test('Retry does not take a key that a failed read has hidden for an empty one', async () => {
    const { actions, getState, storage } = createFixture(createSampleStorage());
    jest.spyOn(storage, 'multiGet').mockImplementationOnce(async () => {
      storage.values.delete(getStorageKey('tabs'));
      throw new Error('Failed to read storage file.');
    });
    await actions.load();
    await actions.load();
    expect(getState().status).toBe('readFailed');
  });

  test('a damaged value that cannot be preserved is not overwritten', async () => {
    const storage = createSampleStorage({ tabs: '[{"id' });
    storage.getWriteOutcome = (key) => (key.includes('unreadable') ? 'reject' : 'resolve');
    expect((await launchStore(storage)).getState().status).toBe('readFailed');
    expect(storage.values.get(getStorageKey('tabs'))).toBe('[{"id');
  });
});

describe('damaged values', () => {
  const cases = STORED_NAMES.flatMap((name) => ['[{"id":"a', '"text"'].map((text) => [name, text]));

  test.each(cases)('with %s set to %s, the rest opens and the text is kept', async (name, text) => {
    const fixture = await launchStore(createSampleStorage({ [name]: text }));
    const state = fixture.getState();
    expect(fixture.notices).toEqual([{ type: 'dataUnreadable', collectionNames: [name] }]);
    expect(fixture.storage.values.get(`facet:unreadable:${name}:1`)).toBe(text);
    expect(findViolations(state)).toEqual([]);
    for (const otherName of ['tabs', 'folders', 'favorites', 'history', 'siteRules']) {
      if (otherName !== name) expect(state[otherName]).toHaveLength(getSample(otherName).length);
    }
    const getDataStoreIds = (spaces) => spaces.map((space) => space.dataStoreId);
    expect(getDataStoreIds(state.spaces)).toEqual(getDataStoreIds(getSample('spaces')));
    expect((await relaunchStore(fixture)).notices).toEqual([]);
  });

  test('a second unreadable value does not overwrite the first copy', async () => {
    const { storage } = await launchStore(createSampleStorage({ tabs: 'first' }));
    storage.values.set(getStorageKey('tabs'), 'second');
    await launchStore(storage);
    const copies = [1, 2].map((index) => storage.values.get(`facet:unreadable:tabs:${index}`));
    expect(copies).toEqual(['first', 'second']);
  });

  test('invalid records are preserved, and the valid ones open', async () => {
    const [tab] = getSample('tabs');
    const text = JSON.stringify([null, 7, { ...tab, url: 'file:///a' }, { ...tab, title: 1 }, tab]);
    const { getState, storage } = await launchStore(createSampleStorage({ tabs: text }));
    expect(getState().tabs).toEqual([tab]);
    expect(storage.values.get('facet:unreadable:tabs:1')).toBe(text);
  });

  test.each([
    ['is missing', null],
    ['has lost a record', JSON.stringify([getSample('spaces')[0], { name: 'Damaged' }])]
  ])('when spaces %s, the backup restores the data stores and locks', async (_, spaces) => {
    const { getState, notices } = await launchStore(createSampleStorage({ spaces }));
    expect(getState().spaces[1]).toEqual(getSample('spaces')[1]);
    expect(notices).toEqual([{ type: 'dataUnreadable', collectionNames: ['spaces'] }]);
  });

  test('without a backup, locked spaces are rebuilt for the remaining records', async () => {
    const storage = seedStorage({
      tabs: [buildTab({ id: 'tab', spaceId: 'home' })],
      history: [buildVisit({ id: 'visit', spaceId: 'work' })]
    });
    ['spaces', 'spacesBackup'].forEach((name) => storage.values.set(getStorageKey(name), '{'));
    const state = (await relaunchStore(await launchStore(storage))).getState();
    expect(state.spaces).toMatchObject([
      { id: 'home', activeTabId: 'tab', requiresAuthentication: true },
      { id: 'work', requiresAuthentication: true }
    ]);
    expect(getIds([...state.tabs, ...state.history])).toEqual(['tab', 'visit']);
  });

  test('a space with invalid fields keeps its data store', async () => {
    const home = { dataStoreId: 'home-store', name: null, colorHex: 5, texture: 'unknown' };
    const { getState } = await openStore({ spaces: buildTwoSpaces({ home }) });
    expect(getState().spaces[0]).toMatchObject({
      dataStoreId: 'home-store',
      name: '1',
      colorHex: '#F2545B',
      texture: 'none'
    });
  });

  test('an invalid setting returns to its default, and the others are kept', async () => {
    const { getState } = await openStore({
      settings: { archiveIntervalHours: -1, searchEngine: 'kagi' }
    });
    expect(getState().settings).toMatchObject({ archiveIntervalHours: 12, searchEngine: 'kagi' });
  });

  test('dangling references are repaired without a notice', async () => {
    const { getState, notices } = await openStore({
      spaces: buildTwoSpaces({ home: { activeTabId: 'missing' }, work: { activeTabId: 'tab' } }),
      tabs: [buildTab({ id: 'tab', spaceId: 'home', folderId: 'missing' }), buildTab()],
      favorites: [buildFavorite({ spaceId: 'home', folderId: 'missing' })],
      settings: { lastSpaceId: 'missing' }
    });
    expect([findViolations(getState()), notices]).toEqual([[], []]);
    expect(getState().spaces.map((space) => space.activeTabId)).toEqual(['tab', null]);
    expect(getState().favorites).toHaveLength(1);
  });
});
