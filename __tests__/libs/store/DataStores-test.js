import { buildTab } from '../../../dev/SampleRecords';
import { REMOVAL_DELAYS } from '../../../libs/store/DataStoreRemover';
import {
  HOUR,
  buildTwoSpaces,
  installFakeClock,
  openStore,
  relaunchStore,
  settlePromises
} from './StoreFixture';

installFakeClock();

function openWorkStore(collections) {
  const spaces = buildTwoSpaces({ work: { dataStoreId: 'work-store' } });
  return openStore({ spaces, ...collections });
}

test('the data store of a deleted space is removed after its views had time to unmount', async () => {
  const { actions, webEngine, storage } = await openWorkStore();
  actions.deleteSpace('work');
  await settlePromises();
  expect(webEngine.removeDataStore).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(REMOVAL_DELAYS[0]);
  expect(webEngine.removeDataStore.mock.calls).toEqual([['work-store']]);
  expect(storage.readCollection('pendingDataStoreIds')).toEqual([]);
});

test('a data store is not removed while the deletion is still being written', async () => {
  const { actions, webEngine, storage } = await openWorkStore();
  storage.setItem = () => new Promise(() => {});
  actions.deleteSpace('work');
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(webEngine.removeDataStore).not.toHaveBeenCalled();
});

test('a deletion that is rolled back keeps the logins and the favicons', async () => {
  const url = 'https://mail.example/';
  const fixture = await openWorkStore({ tabs: [buildTab({ id: 'tab', spaceId: 'work', url })] });
  await fixture.actions.saveFavicon('tab', url, 'AAAA');
  fixture.storage.getWriteOutcome = (key) => (key === 'facet:tabs' ? 'reject' : 'resolve');
  fixture.actions.deleteSpace('work');
  await jest.advanceTimersByTimeAsync(HOUR);
  const relaunched = await relaunchStore(fixture);
  expect(relaunched.getState().spaces[1].dataStoreId).toBe('work-store');
  expect(fixture.webEngine.removeDataStore).not.toHaveBeenCalled();
  expect(relaunched.webEngine.removeDataStore).not.toHaveBeenCalled();
  expect(fixture.faviconFiles.size).toBe(1);
});

test('a failed removal is retried', async () => {
  const { actions, webEngine, getState } = await openWorkStore();
  webEngine.removeDataStore.mockRejectedValueOnce(new Error('Data store is in use'));
  actions.deleteSpace('work');
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(webEngine.removeDataStore).toHaveBeenCalledTimes(2);
  expect(getState().pendingDataStoreIds).toEqual([]);
});

test('a removal that keeps failing finishes at the next launch', async () => {
  const fixture = await openWorkStore();
  fixture.webEngine.removeDataStore.mockRejectedValue(new Error('Data store is in use'));
  fixture.actions.deleteSpace('work');
  await jest.advanceTimersByTimeAsync(HOUR);
  const { webEngine } = await relaunchStore(fixture);
  expect(webEngine.removeDataStore.mock.calls).toEqual([['work-store']]);
});

test('a pending data store that a space references is not removed', async () => {
  const { webEngine, storage } = await openWorkStore({ pendingDataStoreIds: ['work-store'] });
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(webEngine.removeDataStore).not.toHaveBeenCalled();
  expect(storage.readCollection('pendingDataStoreIds')).toEqual([]);
});

test('signing out replaces the data store and keeps the tabs', async () => {
  const fixture = await openWorkStore({ tabs: [buildTab({ spaceId: 'work' })] });
  fixture.actions.signOutOfSpace('work');
  await jest.advanceTimersByTimeAsync(REMOVAL_DELAYS[0]);
  expect(fixture.webEngine.removeDataStore.mock.calls).toEqual([['work-store']]);
  expect([...fixture.storage.values.values()].join()).not.toContain('work-store');
  expect(fixture.getState().tabs).toHaveLength(1);
});
