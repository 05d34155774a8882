import { screen } from '@testing-library/react-native';
import { buildSettings } from '../../../dev/SampleRecords';
import { pressButton, queryButton, typeText } from '../../support/controlSteps';
import {
  buildTabs,
  buildTitledTab,
  getRow,
  getTimestamp,
  longPressRow,
  openTabSwitcher,
  performRowAction,
  pressRow,
  queryRow,
  readTab,
  scrollList,
  swipeRow
} from '../../support/listSteps';

const tabs = [
  buildTitledTab('Trains', { archivedAt: getTimestamp(22) }),
  buildTitledTab('Plan', { archivedAt: getTimestamp(2), url: 'https://docs.example/' }),
  buildTitledTab('Weather', { archivedAt: getTimestamp(48) }),
  buildTitledTab('Board', { archivedAt: getTimestamp(2), spaceId: 'work' })
];

async function openArchive(records = { tabs }) {
  const app = await openTabSwitcher(records);
  await pressButton(/^Archive( · \d+)?$/);
  return app;
}

test("groups this space's tabs by day, newest first, and states the retention", async () => {
  await openArchive();
  const texts = screen.getAllByText(/^(Today|Yesterday|Friday.*|Trains|Plan|Weather|Board)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    ...['Today', 'Plan'],
    ...['Yesterday', 'Trains'],
    ...['Friday, 8 January', 'Weather']
  ]);
  expect(screen.getByText('Personal · tabs are kept here for 90 days')).toBeOnTheScreen();
});

test.each([
  [12, '12 hours'],
  [24, '1 day'],
  [168, '7 days']
])('the empty state names an interval of %d hours', async (archiveIntervalHours, interval) => {
  await openArchive({ settings: buildSettings({ archiveIntervalHours }) });
  expect(screen.getByText('Nothing archived yet.')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`opened for ${interval} move`))).toBeOnTheScreen();
  expect(queryButton('Clear all')).toBeNull();
});

test('tapping a tab restores it and shows its page', async () => {
  const app = await openArchive();
  await pressRow('Plan');
  expect(await readTab(app, 'Plan')).toMatchObject({ state: 'open', archivedAt: null });
  expect(queryButton('Tabs: 1')).toBeOnTheScreen();
  expect(app.getActiveWebView().props.source.uri).toBe('https://docs.example/');
});

test('the long-press menu restores a tab', async () => {
  const app = await openArchive();
  await longPressRow('Plan');
  await pressButton('Restore');
  expect(await readTab(app, 'Plan')).toMatchObject({ state: 'open' });
});

test.each([
  ['Archive oldest tabs', 'open'],
  ['Cancel', 'archived']
])('restoring into a full space and choosing %s leaves the tab %s', async (choice, state) => {
  const app = await openTabSwitcher({ tabs: [...tabs, ...buildTabs(500)] });
  await pressButton('Tab options');
  await pressButton('Archive');
  await pressRow('Plan');
  await pressButton(choice);
  expect(await readTab(app, 'Plan')).toMatchObject({ state });
});

test('a swiped tab is deleted, and Undo brings it back', async () => {
  const app = await openArchive();
  await swipeRow('Plan', 80);
  await pressButton('Delete');
  expect(await readTab(app, 'Plan')).toBeUndefined();
  await pressButton('Undo');
  expect(getRow('Plan')).toBeOnTheScreen();
});

test('VoiceOver deletes a tab without a gesture', async () => {
  await openArchive();
  await performRowAction('Plan', 'Delete');
  expect(queryRow('Plan')).toBeNull();
});

test("Clear all asks first and keeps other spaces' archives", async () => {
  const app = await openArchive();
  await pressButton('Clear all');
  await pressButton('Cancel');
  expect(await app.readCollection('tabs')).toHaveLength(4);
  await pressButton('Clear all');
  await pressButton('Clear Archive');
  expect(await app.readCollection('tabs')).toMatchObject([{ id: 'Board' }]);
  expect(screen.getByText('Nothing archived yet.')).toBeOnTheScreen();
});

test('search matches the address', async () => {
  await openArchive();
  await typeText('Search the Archive', 'docs.');
  expect(getRow('Plan')).toBeOnTheScreen();
  expect(queryRow('Trains')).toBeNull();
});

test('5,000 tabs mount only the rows near the viewport', async () => {
  await openArchive({ tabs: buildTabs(5000, { archivedAt: getTimestamp(1) }) });
  await scrollList('archive-list', { offset: 4000 * 58, contentHeight: 5001 * 58 });
  expect(screen.getByText('Tab 4000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Tab \d+$/).length).toBeLessThan(80);
});
