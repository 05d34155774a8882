import { buildSettings, buildTab } from '../../../dev/SampleRecords';
import { getTimeUntilArchive } from '../../../libs/domain/Archive';
import { selectArchivedTabs, selectOpenTabs, selectTab } from '../../../libs/store/Selectors';
import {
  DAY,
  HOUR,
  MINUTE,
  START_TIME,
  buildTabs,
  buildTwoSpaces,
  getIds,
  getPastTimestamp,
  installFakeClock,
  openStore
} from './StoreFixture';

installFakeClock();

const buildOpenTab = (id, age, fields) =>
  buildTab({ id, spaceId: 'home', lastOpenedAt: getPastTimestamp(age), ...fields });
const buildArchivedTab = (id, age, fields) =>
  buildOpenTab(id, age + DAY, { archivedAt: getPastTimestamp(age), ...fields });
const getArchivedIds = (getState) => getIds(selectArchivedTabs(getState(), 'home'));

function checkArchiveAt(actions, time) {
  jest.setSystemTime(time);
  actions.archiveStaleTabs();
}

describe('the archive check', () => {
  test.each([12, 24, 168, 720])(
    'archives a tab at exactly %i hours and keeps one a minute short',
    async (archiveIntervalHours) => {
      const interval = archiveIntervalHours * HOUR;
      const { getState } = await openStore({
        settings: buildSettings({ archiveIntervalHours }),
        tabs: [buildOpenTab('due', interval), buildOpenTab('short', interval - MINUTE)]
      });
      expect(getArchivedIds(getState)).toEqual(['due']);
      expect(getIds(selectOpenTabs(getState(), 'home'))).toEqual(['short']);
    }
  );

  test('changes only state and archivedAt of a tab that it archives', async () => {
    const tab = buildOpenTab('tab', DAY, { scrollY: 40, faviconUri: 'home_example.com.png' });
    const { getState } = await openStore({ tabs: [tab] });
    expect(getState().tabs).toEqual([
      { ...tab, state: 'archived', archivedAt: getPastTimestamp(0) }
    ]);
  });

  test('exempts pinned tabs and the active tab of every space', async () => {
    const { getState } = await openStore({
      spaces: buildTwoSpaces({ home: { activeTabId: 'a' }, work: { activeTabId: 'b' } }),
      tabs: [
        buildOpenTab('a', DAY),
        buildOpenTab('b', DAY, { spaceId: 'work' }),
        buildOpenTab('pinned', DAY, { pinned: true })
      ]
    });
    expect(getState().tabs.map((tab) => tab.state)).toEqual(['open', 'open', 'open']);
  });

  test('keeps a tab that was left after 13 hours of reading', async () => {
    const { actions, getState } = await openStore();
    actions.createTab('home', { url: 'https://example.com/' });
    jest.setSystemTime(START_TIME + 13 * HOUR);
    actions.showStartPanel('home');
    checkArchiveAt(actions, Date.now() + 10 * MINUTE);
    expect(getArchivedIds(getState)).toEqual([]);
  });

  test.each([
    [['work', 'home'], 'home'],
    [['work', 'work'], 'work']
  ])('reports tabs archived in %j with the space %s', async (spaceIds, spaceId) => {
    const tabs = spaceIds.map((id, index) => buildOpenTab(`${index}`, DAY, { spaceId: id }));
    const { notices } = await openStore({ tabs });
    expect(notices).toEqual([{ type: 'tabsArchived', count: 2, spaceId }]);
  });

  test('purges tabs archived more than 90 days ago', async () => {
    const { getState } = await openStore({
      tabs: [buildArchivedTab('kept', 90 * DAY), buildArchivedTab('expired', 90 * DAY + MINUTE)]
    });
    expect(getArchivedIds(getState)).toEqual(['kept']);
  });
});

describe('clock changes', () => {
  test('a lastOpenedAt in the future delays archiving by one interval at most', async () => {
    const { actions, getState } = await openStore({ tabs: [buildOpenTab('tab', -400 * DAY)] });
    checkArchiveAt(actions, START_TIME + 12 * HOUR);
    expect(getArchivedIds(getState)).toEqual(['tab']);
  });

  test.each([
    [30, 48],
    [-365, 11],
    [-9000, 48]
  ])('a clock that is wrong by %i days for %i hours loses no tab', async (dayCount, hourCount) => {
    const { actions, getState } = await openStore({
      tabs: [buildOpenTab('open', HOUR), buildArchivedTab('archived', 20 * DAY)]
    });
    checkArchiveAt(actions, START_TIME + dayCount * DAY);
    checkArchiveAt(actions, START_TIME + dayCount * DAY + hourCount * HOUR);
    checkArchiveAt(actions, START_TIME + hourCount * HOUR);
    expect(getIds(getState().tabs)).toEqual(['open', 'archived']);
  });

  test('a jump of years purges the Archive, but only archives the open tabs', async () => {
    const { actions, getState } = await openStore({
      tabs: [buildOpenTab('open', HOUR), buildArchivedTab('archived', 20 * DAY)]
    });
    checkArchiveAt(actions, START_TIME + 3650 * DAY);
    checkArchiveAt(actions, START_TIME + HOUR);
    expect(getIds(getState().tabs)).toEqual(['open']);
  });

  test('the time until archiving is the remainder of the interval, and never more', () => {
    expect(getTimeUntilArchive(buildOpenTab('a', 11 * HOUR), 12, START_TIME)).toBe(HOUR);
    expect(getTimeUntilArchive(buildOpenTab('b', -DAY), 12, START_TIME)).toBe(12 * HOUR);
  });
});

describe('the Archive', () => {
  test('lists the most recently archived tab first', async () => {
    const { getState } = await openStore({
      tabs: [buildArchivedTab('older', 2 * DAY), buildArchivedTab('newer', DAY)]
    });
    expect(getArchivedIds(getState)).toEqual(['newer', 'older']);
  });

  test('a restored tab is open and active, with archivedAt cleared', async () => {
    const { actions, getState } = await openStore({ tabs: [buildArchivedTab('tab', DAY)] });
    actions.restoreTab('tab');
    expect(selectTab(getState(), 'tab')).toMatchObject({ state: 'open', archivedAt: null });
    expect(getState().spaces[0].activeTabId).toBe('tab');
  });

  test('a restored tab survives the next check', async () => {
    const { actions, getState } = await openStore({ tabs: [buildArchivedTab('tab', DAY)] });
    actions.restoreTab('tab');
    actions.showStartPanel('home');
    checkArchiveAt(actions, START_TIME + 10 * MINUTE);
    expect(getArchivedIds(getState)).toEqual([]);
  });

  test('clearing keeps open tabs and the Archives of other spaces', async () => {
    const { actions, getState } = await openStore({
      tabs: [
        buildOpenTab('open', 0),
        buildArchivedTab('cleared', DAY),
        buildArchivedTab('other', DAY, { spaceId: 'work' })
      ]
    });
    actions.clearArchive('home');
    expect(getIds(getState().tabs)).toEqual(['open', 'other']);
  });

  test('archiving the oldest takes 50 tabs, skipping pinned and active ones', async () => {
    const tabs = buildTabs('home', 60).map((tab, index) => ({
      ...tab,
      pinned: index === 58,
      lastOpenedAt: getPastTimestamp(index * MINUTE)
    }));
    const spaces = buildTwoSpaces({ home: { activeTabId: 'home-59' } });
    const { actions, getState } = await openStore({ spaces, tabs });
    expect(actions.archiveOldestTabs('home')).toEqual({ count: 50 });
    expect(getArchivedIds(getState)).toEqual(getIds(tabs.slice(8, 58)));
  });
});
