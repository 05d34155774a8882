import { buildTab, buildVisit } from '../../../dev/SampleRecords';
import { selectHistory } from '../../../libs/store/Selectors';
import {
  DAY,
  HOUR,
  START_TIME,
  createFixture,
  getIds,
  getPastTimestamp,
  installFakeClock,
  launchStore,
  relaunchStore,
  seedStorage,
  settlePromises
} from './StoreFixture';

installFakeClock();

const PAGE = { url: 'https://example.com/new', title: 'New' };
const getTitles = (visits) => visits.map((visit) => visit.title);

function seedHistory(history) {
  const buildPastVisit = (id, spaceId, age) =>
    buildVisit({ id, title: id, spaceId, visitedAt: getPastTimestamp(age) });
  return seedStorage({
    tabs: [buildTab({ id: 'tab', spaceId: 'home' })],
    history: history ?? [
      buildPastVisit('recent', 'home', HOUR),
      buildPastVisit('work', 'work', 2 * HOUR),
      buildPastVisit('old', 'home', 2 * DAY)
    ]
  });
}

describe('with history loaded', () => {
  test('a visit is added first, in the space of its tab, without user info', async () => {
    const { actions, getState } = await launchStore(seedHistory());
    actions.recordVisit('tab', { url: 'https://user:secret@example.com/', title: 'New' });
    expect(selectHistory(getState(), 'home')[0].url).toBe('https://example.com/');
    expect(getIds(selectHistory(getState(), 'work'))).toEqual(['work']);
  });

  test('a URL over 8 KB is not recorded', async () => {
    const { actions, getState } = await launchStore(seedHistory([]));
    actions.recordVisit('tab', { url: `https://example.com/${'a'.repeat(8200)}`, title: '' });
    expect(getState().history).toEqual([]);
  });

  test('the newest 20,000 visits are kept', async () => {
    const visits = Array.from({ length: 20000 }, () => buildVisit({ spaceId: 'home' }));
    const { actions, getState } = await launchStore(seedHistory(visits));
    actions.recordVisit('tab', PAGE);
    const { history } = getState();
    expect([history.length, history[0].title]).toEqual([20000, 'New']);
    expect(history.at(-1).id).toBe(visits.at(-2).id);
  });

  test('history stays newest first after the clock is set back', async () => {
    const { actions, getState } = await launchStore(seedHistory());
    jest.setSystemTime(START_TIME - DAY);
    actions.recordVisit('tab', PAGE);
    expect(getTitles(getState().history)).toEqual(['recent', 'work', 'New', 'old']);
  });

  test('Undo restores a deleted visit once, at its position', async () => {
    const { actions, getState } = await launchStore(seedHistory());
    const { undo } = actions.deleteVisit('work');
    expect(getIds(getState().history)).toEqual(['recent', 'old']);
    undo();
    undo();
    expect(getIds(getState().history)).toEqual(['recent', 'work', 'old']);
  });

  test('Undo restores nothing after the history was cleared', async () => {
    const { actions, getState } = await launchStore(seedHistory());
    const { undo } = actions.deleteVisit('old');
    actions.clearHistory('home');
    undo();
    expect(getIds(getState().history)).toEqual(['work']);
  });

  test('clearing is written at once and spares other spaces', async () => {
    const { actions, storage } = await launchStore(seedHistory());
    actions.clearHistory('home');
    await settlePromises();
    expect(getIds(storage.readCollection('history'))).toEqual(['work']);
  });
});

describe('before history has loaded', () => {
  async function loadFirstScreen(faviconFiles) {
    const fixture = createFixture(seedHistory(), faviconFiles);
    await fixture.actions.load();
    return fixture;
  }

  test('history is neither in the state nor written', async () => {
    const { actions, getState, storage } = await loadFirstScreen();
    expect(getState()).toMatchObject({ history: [], historyStatus: 'loading' });
    actions.recordVisit('tab', PAGE);
    await jest.advanceTimersByTimeAsync(HOUR);
    await actions.flush();
    expect(storage.writes).toEqual([]);
  });

  test('visits are merged with the stored ones', async () => {
    const { actions, storage } = await loadFirstScreen();
    actions.recordVisit('tab', PAGE);
    await actions.loadDeferred();
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(getTitles(storage.readCollection('history'))).toEqual(['New', 'recent', 'work', 'old']);
  });

  test('clearing applies to stored visits and their favicons, but not to later visits', async () => {
    const fixture = await loadFirstScreen(new Set(['home_cleared.example.png']));
    fixture.actions.clearHistory('home');
    fixture.actions.recordVisit('tab', PAGE);
    await fixture.actions.loadDeferred();
    expect(getTitles((await relaunchStore(fixture)).getState().history)).toEqual(['New', 'work']);
    expect(fixture.faviconFiles.size).toBe(0);
  });

  test('clearing survives a force quit', async () => {
    const fixture = await loadFirstScreen();
    fixture.actions.clearHistory('home');
    await settlePromises();
    const { storage } = await relaunchStore(fixture);
    expect(getIds(storage.readCollection('history'))).toEqual(['work']);
  });

  test('the visits of a deleted space leave storage once history loads', async () => {
    const { actions, storage } = await loadFirstScreen();
    actions.deleteSpace('home');
    await actions.loadDeferred();
    expect(getIds(storage.readCollection('history'))).toEqual(['work']);
  });

  test('a deletion that is rolled back while history loads keeps the visits', async () => {
    const { actions, storage, getState } = await loadFirstScreen();
    storage.setItem = () => new Promise((_, reject) => setTimeout(reject, 100));
    actions.deleteSpace('home');
    actions.loadDeferred();
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(getIds(getState().history)).toEqual(['recent', 'work', 'old']);
  });

  test('a failed read leaves history unwritten until Retry succeeds', async () => {
    const { actions, storage, getState } = await loadFirstScreen();
    jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Failed to read'));
    await actions.loadDeferred();
    actions.recordVisit('tab', PAGE);
    await actions.flush();
    expect([getState().historyStatus, storage.writes]).toEqual(['readFailed', []]);
    await actions.loadDeferred();
    expect(getState().history).toHaveLength(4);
  });
});
