import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildVisit } from '../../../dev/SampleRecords';
import { getStorageKey } from '../../../libs/store/StorageSchema';
import { pressButton, queryButton, typeText } from '../../support/controlSteps';
import {
  NOW,
  buildTabs,
  buildTitledTab,
  getRow,
  getTimestamp,
  launchWithRecords,
  longPressRow,
  pressRow,
  queryRow,
  scrollList,
  swipeRow
} from '../../support/listSteps';

const SOUP_URL = 'https://recipes.example/soup';
const history = [
  buildVisit({ id: 'soup', title: 'Barley soup', url: SOUP_URL, visitedAt: getTimestamp(0.5) }),
  buildVisit({ title: 'Board', spaceId: 'work', visitedAt: getTimestamp(1) }),
  buildVisit({ title: 'Weather', visitedAt: getTimestamp(20) })
];
const recordsWithActiveTab = {
  history,
  space: { activeTabId: 'Tides' },
  tabs: [buildTitledTab('Tides')]
};

async function showHistory() {
  await pressButton('Menu');
  await pressButton('History');
}

async function openHistory(records = { history }, options) {
  const app = await launchWithRecords(records, options);
  await showHistory();
  return app;
}

/** Launches with `readHistory` in place of the first storage read of the history collection. */
async function openHistoryWithRead(readHistory) {
  const readEntries = storage.multiGet.getMockImplementation();
  storage.multiGet.mockImplementation((keys) => {
    if (!keys.includes(getStorageKey('history'))) return readEntries(keys);
    storage.multiGet.mockImplementation(readEntries);
    return readHistory();
  });
  return openHistory();
}

test("groups this space's visits by day and states the limit", async () => {
  await openHistory();
  const texts = screen.getAllByText(/^(Today|Yesterday|Barley soup|Board|Weather)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Today',
    'Barley soup',
    'Yesterday',
    'Weather'
  ]);
  expect(screen.getByText(/newest 20,000 visits are kept/)).toBeOnTheScreen();
});

test.each([
  [true, '18:30'],
  [false, '6:30 PM']
])('with uses24HourClock %s a visit reads %s', async (uses24HourClock, time) => {
  await openHistory({ history }, { uses24HourClock });
  expect(getRow('Barley soup')).toHaveAccessibleName(`Barley soup, recipes.example, ${time}`);
});

test('Today becomes Yesterday at midnight', async () => {
  const app = await openHistory();
  jest.setSystemTime(new Date(NOW).setHours(23, 59, 50));
  await app.advanceTime(60 * 1000);
  expect(screen.queryByText('Today')).toBeNull();
  expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
});

test('the empty state has no search or Clear all', async () => {
  await openHistory({});
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  expect(queryButton('Clear all') ?? screen.queryByPlaceholderText('Search history')).toBeNull();
});

test('history that is still loading is not shown as empty', async () => {
  await openHistoryWithRead(() => new Promise(() => {}));
  expect(screen.getByLabelText('Loading history')).toBeOnTheScreen();
  expect(screen.queryByText('No history yet')).toBeNull();
});

test('a failed read offers Retry', async () => {
  await openHistoryWithRead(() => Promise.reject(new Error('multiGet failed')));
  expect(screen.getByText("Couldn't load your history")).toBeOnTheScreen();
  await pressButton('Retry');
  expect(getRow('Barley soup')).toBeOnTheScreen();
});

test('search keeps the visits that match every word, with their days', async () => {
  await openHistory();
  await typeText('Search history', 'RECIPES barley');
  expect(getRow('Barley soup')).toBeOnTheScreen();
  expect(queryRow('Weather') ?? screen.queryByText('Yesterday')).toBeNull();
});

test("search does not find another space's visits", async () => {
  await openHistory();
  await typeText('Search history', 'Board');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('tapping a visit loads it in the current tab', async () => {
  const app = await openHistory(recordsWithActiveTab);
  await pressRow('Barley soup');
  expect(queryButton('Tabs: 1')).toBeOnTheScreen();
  expect(app.getActiveWebView().pendingUrl).toBe(SOUP_URL);
});

test('the long-press menu opens a visit in a new tab', async () => {
  await openHistory(recordsWithActiveTab);
  await longPressRow('Barley soup');
  await pressButton('Open in new tab');
  expect(queryButton('Tabs: 2')).toBeOnTheScreen();
});

test('declining to make room in a full space stays in History', async () => {
  await openHistory({ history, tabs: buildTabs(500) });
  await longPressRow('Barley soup');
  await pressButton('Open in new tab');
  await pressButton('Cancel');
  expect(getRow('Barley soup')).toBeOnTheScreen();
});

test('a swiped visit is deleted, and Undo brings it back', async () => {
  const app = await openHistory();
  await swipeRow('soup', 260);
  expect(await app.readCollection('history')).toHaveLength(2);
  await pressButton('Undo');
  expect(await app.readCollection('history')).toEqual(history);
});

test("Clear all asks first and keeps other spaces' visits", async () => {
  const app = await openHistory();
  await pressButton('Clear all');
  await pressButton('Cancel');
  expect(await app.readCollection('history')).toHaveLength(3);
  await pressButton('Clear all');
  await pressButton('Clear history');
  expect(await app.readCollection('history')).toMatchObject([{ title: 'Board' }]);
});

test('20,000 visits mount only the rows near the viewport', async () => {
  const buildNumberedVisit = (_, index) =>
    buildVisit({ title: `Visit ${index}`, visitedAt: getTimestamp(index / 20000) });
  await openHistory({ history: Array.from({ length: 20000 }, buildNumberedVisit) });
  await scrollList('history-list', { offset: 15000 * 58, contentHeight: 20001 * 58 });
  expect(screen.getByText('Visit 15000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Visit \d+$/).length).toBeLessThan(80);
});

test('in landscape the header makes room for results while the search field has focus', async () => {
  await openHistory({ history }, { isLandscape: true });
  fireEvent(screen.getByPlaceholderText('Search history'), 'focus');
  expect(queryButton('Back')).toBeNull();
  fireEvent(screen.getByPlaceholderText('Search history'), 'blur');
  expect(queryButton('Back')).toBeOnTheScreen();
});
