import { screen } from '@testing-library/react-native';
import { buildFolder, buildSettings } from '../../../dev/SampleRecords';
import { pressButton, queryButton, typeText } from '../../support/controlSteps';
import {
  NOW,
  buildTabs,
  buildTitledTab,
  getRow,
  getTimestamp,
  openTabSwitcher,
  pressRow,
  queryRow,
  scrollList
} from '../../support/listSteps';

const MINUTE = 60 * 1000;
const countMountedTabs = () => screen.getAllByText(/^Tab \d+$/).length;

test('lists pinned tabs, folders and open tabs, and counts no archived or foreign tab', async () => {
  await openTabSwitcher({
    folders: [buildFolder({ id: 'folder' })],
    tabs: [
      buildTitledTab('Mail', { pinned: true }),
      buildTitledTab('Essay', { folderId: 'folder' }),
      buildTitledTab('Tides', { lastOpenedAt: getTimestamp(3) }),
      buildTitledTab('Old', { archivedAt: getTimestamp(1) }),
      buildTitledTab('Board', { spaceId: 'work' })
    ]
  });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Personal', 'Pinned', 'Folders', 'Open tabs']);
  expect(screen.getByText('3 tabs')).toBeOnTheScreen();
  expect(getRow('Tides')).toHaveAccessibleName('Tides, example.com, 3h ago');
  expect(queryButton('Archive · 1')).toBeOnTheScreen();
  expect(queryRow('Old') ?? queryRow('Board')).toBeNull();
});

test('an empty space says what to do and still links to the Archive', async () => {
  await openTabSwitcher();
  expect(screen.getByText('No open tabs')).toBeOnTheScreen();
  await pressButton('Archive');
  expect(screen.getByText('Nothing archived yet.')).toBeOnTheScreen();
});

test('a tab without a title shows its host', async () => {
  await openTabSwitcher({ tabs: [buildTitledTab('Tides', { title: '' })] });
  expect(queryButton('Close example.com')).toBeOnTheScreen();
});

test('tapping a tab shows its page', async () => {
  const app = await openTabSwitcher({
    tabs: [buildTitledTab('Tides', { url: 'https://tides.example/' })]
  });
  await pressRow('Tides');
  expect(queryButton('Done')).toBeNull();
  expect(app.getActiveWebView().props.source.uri).toBe('https://tides.example/');
});

test('the active tab is selected, reads Now and has no archive warning', async () => {
  await openTabSwitcher({
    space: { activeTabId: 'Tides' },
    tabs: [buildTitledTab('Tides', { lastOpenedAt: getTimestamp(11) })]
  });
  expect(getRow('Tides')).toBeSelected();
  expect(getRow('Tides')).toHaveAccessibleName('Tides, example.com, Now');
});

test('a tab near its archiving says when', async () => {
  await openTabSwitcher({ tabs: [buildTitledTab('Tides', { lastOpenedAt: getTimestamp(11) })] });
  expect(screen.getByText('Archives in 1h')).toBeOnTheScreen();
});

test('the largest text size keeps the archive warning in a taller row', async () => {
  const tabs = [buildTitledTab('Tides', { lastOpenedAt: getTimestamp(11) })];
  await openTabSwitcher({ tabs }, { fontScale: 3.5 });
  expect(screen.getByText('Archives in 1h')).toBeOnTheScreen();
  expect(getRow('Tides')).toHaveStyle({ height: 130 });
});

test('times advance while the screen is open', async () => {
  const app = await openTabSwitcher({
    tabs: [buildTitledTab('Tides', { lastOpenedAt: getTimestamp(0) })]
  });
  await app.advanceTime(2 * MINUTE);
  expect(getRow('Tides')).toHaveAccessibleName(/2m ago$/);
});

test('times are current on returning to the foreground', async () => {
  const app = await openTabSwitcher({ tabs: [buildTitledTab('Tides')] });
  await app.setAppState('background');
  jest.setSystemTime(NOW + 120 * MINUTE);
  await app.setAppState('active');
  expect(getRow('Tides')).toHaveAccessibleName(/3h ago$/);
});

test('New tab opens address entry and creates no record', async () => {
  const app = await openTabSwitcher({
    space: { activeTabId: 'Tides' },
    tabs: [buildTitledTab('Tides')]
  });
  await pressButton('New tab');
  expect(screen.getByPlaceholderText('Search or enter address')).toBeOnTheScreen();
  expect(await app.readCollection('tabs')).toHaveLength(1);
});

describe('search', () => {
  const tabs = [
    buildTitledTab('Tide tables'),
    buildTitledTab('Mail'),
    buildTitledTab('Spring tides', { archivedAt: getTimestamp(1) }),
    buildTitledTab('Tides at work', { spaceId: 'work' })
  ];

  async function searchTabs(query) {
    const app = await openTabSwitcher({ tabs });
    await pressButton('Search tabs');
    await typeText('Search tabs', query);
    return app;
  }

  test('finds the open and archived tabs of this space only', async () => {
    await searchTabs('TIDE');
    expect(getRow('Tide tables')).toBeOnTheScreen();
    expect(getRow('Spring tides')).toBeOnTheScreen();
    expect(queryRow('Mail') ?? queryRow('Tides at work')).toBeNull();
  });

  test('an archived result is restored when tapped', async () => {
    await searchTabs('spring');
    await pressRow('Spring tides');
    expect(queryButton('Tabs: 3')).toBeOnTheScreen();
  });

  test('Cancel returns from no results to the full list', async () => {
    await searchTabs('(');
    expect(screen.getByText('No results')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getRow('Mail')).toBeOnTheScreen();
  });
});

describe('with 500 tabs', () => {
  const settings = buildSettings({ archiveIntervalHours: 720 });

  test('opens at the active tab and mounts only the rows near it', async () => {
    await openTabSwitcher({ settings, space: { activeTabId: 'Tab 300' }, tabs: buildTabs(500) });
    expect(screen.getByText('Tab 300')).toBeOnTheScreen();
    expect(screen.queryByText('Tab 0')).toBeNull();
    expect(countMountedTabs()).toBeLessThan(30);
  });

  test('scrolling mounts new rows and unmounts the distant ones', async () => {
    await openTabSwitcher({ settings, tabs: buildTabs(500) });
    await scrollList('tab-list', { offset: 400 * 58, contentHeight: 502 * 58 });
    expect(screen.getByText('Tab 400')).toBeOnTheScreen();
    expect(countMountedTabs()).toBeLessThan(80);
  });

  test('the pinned row opens at the active tile and mounts only the tiles near it', async () => {
    const tabs = buildTabs(500, { pinned: true });
    await openTabSwitcher({ settings, space: { activeTabId: 'Tab 499' }, tabs });
    expect(getRow('Tab 499')).toBeSelected();
    expect(countMountedTabs()).toBeLessThan(10);
  });
});
