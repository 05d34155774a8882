import { buildTab } from '../../../dev/SampleRecords';
import {
  installFakeClock,
  openStore,
  pickCollections,
  relaunchStore,
  settlePromises
} from './StoreFixture';

installFakeClock();

const PAGE = { url: 'https://example.com/', title: 'Example' };

test('an action writes only the collections that it changed, at once', async () => {
  const { actions, storage } = await openStore();
  actions.addFavorite('home', PAGE);
  await settlePromises();
  expect(storage.getWrittenNames()).toEqual(['favorites']);
});

test('a change of the active tab does not rewrite the backup', async () => {
  const { actions, storage } = await openStore();
  actions.createTab('home', PAGE);
  await settlePromises();
  expect(storage.getWrittenNames()).toEqual(['spaces', 'tabs']);
});

test('one write is in flight at a time, and actions during it share the next write', async () => {
  const { actions, storage } = await openStore();
  const resolvers = [];
  storage.setItem = jest.fn(() => new Promise((resolve) => resolvers.push(resolve)));
  for (const name of ['First', 'Second', 'Third']) {
    actions.createFolder('home', name);
    await settlePromises();
  }
  expect(storage.setItem).toHaveBeenCalledTimes(1);
  resolvers[0]();
  await settlePromises();
  expect(JSON.parse(storage.setItem.mock.calls[1][1])).toHaveLength(3);
});

test('every value is longer than the inline threshold of AsyncStorage', async () => {
  const { actions, storage } = await openStore();
  actions.updateSettings({ searchEngine: 'bing' });
  await settlePromises();
  expect(storage.writes[0][1].length).toBeGreaterThan(1024);
});

test('a rejected write restores the previous state and is reported once', async () => {
  const { actions, getState, storage, notices } = await openStore();
  const collections = pickCollections(getState());
  storage.getWriteOutcome = () => 'reject';
  actions.createTab('home', PAGE);
  actions.createSpace({ name: 'New' });
  actions.addFavorite('home', PAGE);
  await settlePromises();
  await actions.flush();
  expect(pickCollections(getState())).toEqual(collections);
  expect(notices).toEqual([{ type: 'saveFailed' }]);
});

test('a rejected value that storage kept is overwritten with the previous value', async () => {
  const { actions, storage } = await openStore();
  storage.getWriteOutcome = (_, writeIndex) => (writeIndex === 0 ? 'rejectAfterWrite' : 'resolve');
  actions.addFavorite('home', PAGE);
  await settlePromises();
  expect(storage.readCollection('favorites')).toEqual([]);
});

test('a previous value that could not be written back is written on the next flush', async () => {
  const { actions, storage } = await openStore();
  storage.getWriteOutcome = () => 'rejectAfterWrite';
  actions.addFavorite('home', PAGE);
  await settlePromises();
  storage.getWriteOutcome = () => 'resolve';
  storage.writes.length = 0;
  await actions.flush();
  expect(storage.getWrittenNames()).toEqual(['favorites']);
});

test('a collection that cannot be written does not block the others', async () => {
  const { actions, storage } = await openStore();
  storage.getWriteOutcome = (key) => (key === 'facet:favorites' ? 'reject' : 'resolve');
  actions.addFavorite('home', PAGE);
  await settlePromises();
  actions.createFolder('home', 'Folder');
  await settlePromises();
  expect(storage.readCollection('folders')).toHaveLength(1);
});

test('a tab is not stored in a space whose deletion could not be reverted in storage', async () => {
  const fixture = await openStore({
    tabs: [buildTab({ id: 'tab', spaceId: 'home' }), buildTab({ spaceId: 'work' })]
  });
  const { actions, storage } = fixture;
  storage.getWriteOutcome = (_, writeIndex) => (writeIndex < 2 ? 'resolve' : 'reject');
  actions.deleteSpace('work');
  await settlePromises();
  storage.getWriteOutcome = (key) => (key === 'facet:spaces' ? 'reject' : 'resolve');
  actions.createTab('work', { id: 'new', ...PAGE, isActive: false });
  await settlePromises();
  expect(fixture.notices).toHaveLength(2);
  expect((await relaunchStore(fixture)).getState().tabs).toMatchObject([{ id: 'tab' }]);
});
