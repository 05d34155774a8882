import { ARCHIVE_RETENTION_DAYS, OVERFLOW_ARCHIVE_TAB_COUNT } from '../../constants/Limits';
import { filterOpenTabs, setActiveTab } from './ActiveTab';
import {
  NOT_FOUND,
  compareByOrder,
  compareTimestamps,
  filterRecords,
  findRecord,
  getNextOrder,
  mapRecords,
  toTimestamp,
  updateRecord
} from './Records';
import { TAB_LIMIT, exceedsTabLimit } from './Tabs';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
// An earlier time means a reset clock. Tabs archived then would be purged once it is corrected.
const MIN_PLAUSIBLE_TIME = Date.UTC(2020, 0, 1);

/** Milliseconds until `tab` is due for archiving; zero or negative if it is due. */
export function getTimeUntilArchive(tab, archiveIntervalHours, now) {
  return Math.min(Date.parse(tab.lastOpenedAt) - now, 0) + archiveIntervalHours * HOUR;
}

// Lists every field of a tab: object spread is too slow on Hermes for 10,000 tabs at launch.
function toArchivedTab(tab, archivedAt) {
  return {
    id: tab.id,
    spaceId: tab.spaceId,
    url: tab.url,
    title: tab.title,
    faviconUri: tab.faviconUri,
    state: 'archived',
    pinned: tab.pinned,
    folderId: tab.folderId,
    scrollY: tab.scrollY,
    lastOpenedAt: tab.lastOpenedAt,
    archivedAt,
    order: tab.order
  };
}

/**
 * The archive check for all spaces. Returns the `count` of archived tabs and their `spaceIds`.
 * A `lastOpenedAt` in the future, left by a clock change, is reset to `now`.
 */
export function archiveStaleTabs(records, now) {
  if (now < MIN_PLAUSIBLE_TIME) return { count: 0, spaceIds: [] };
  const timestamp = toTimestamp(now);
  const staleCutoff = toTimestamp(now - records.settings.archiveIntervalHours * HOUR);
  const purgeCutoff = toTimestamp(now - ARCHIVE_RETENTION_DAYS * DAY);
  const summaries = records.spaces.map(({ id, activeTabId }) => ({ id, activeTabId, count: 0 }));
  const summariesBySpaceId = new Map(summaries.map((summary) => [summary.id, summary]));
  let summary = summaries[0];
  let hasExpiredTabs = false;
  let hasFutureTabs = false;

  // Runs at launch on every tab, so it compares ISO strings instead of parsing dates, and
  // consecutive tabs of a space share one lookup.
  const checkedTabs = records.tabs.slice();
  for (let index = 0, tabCount = checkedTabs.length; index < tabCount; index++) {
    const tab = checkedTabs[index];
    if (tab.archivedAt !== null) {
      if (tab.archivedAt < purgeCutoff) hasExpiredTabs = true;
    } else if (tab.pinned) {
      continue;
    } else if (tab.lastOpenedAt <= staleCutoff) {
      if (tab.spaceId !== summary.id) summary = summariesBySpaceId.get(tab.spaceId);
      if (tab.id === summary.activeTabId) continue;
      checkedTabs[index] = toArchivedTab(tab, timestamp);
      summary.count++;
    } else if (tab.lastOpenedAt > timestamp) {
      checkedTabs[index] = { ...tab, lastOpenedAt: timestamp };
      hasFutureTabs = true;
    }
  }
  const count = summaries.reduce((total, entry) => total + entry.count, 0);
  const spaceIds = summaries.filter((entry) => entry.count > 0).map((entry) => entry.id);
  let tabs = count > 0 || hasFutureTabs ? checkedTabs : records.tabs;
  if (hasExpiredTabs) {
    tabs = filterRecords(tabs, (tab) => tab.state === 'open' || tab.archivedAt >= purgeCutoff);
  }
  return { changes: { tabs }, count, spaceIds };
}

/** Archives the least recently opened unpinned tabs of a space, other than its active tab. */
export function archiveOldestTabs({ spaces, tabs }, spaceId, now) {
  const space = findRecord(spaces, spaceId);
  if (!space) return { count: 0 };
  const oldestTabs = new Set(
    filterOpenTabs(tabs, spaceId)
      .filter((tab) => !tab.pinned && tab.id !== space.activeTabId)
      .sort((a, b) => compareTimestamps(a.lastOpenedAt, b.lastOpenedAt) || compareByOrder(a, b))
      .slice(0, OVERFLOW_ARCHIVE_TAB_COUNT)
  );
  const timestamp = toTimestamp(now);
  const updateTab = (tab) => (oldestTabs.has(tab) ? toArchivedTab(tab, timestamp) : tab);
  return { changes: { tabs: mapRecords(tabs, updateTab) }, count: oldestTabs.size };
}

export function restoreTab({ spaces, tabs }, tabId, context) {
  const tab = findRecord(tabs, tabId);
  if (tab?.state !== 'archived') return NOT_FOUND;
  if (exceedsTabLimit(tabs, tab.spaceId, 1)) return TAB_LIMIT;
  const restoredTabs = updateRecord(tabs, tabId, {
    state: 'open',
    archivedAt: null,
    order: getNextOrder(tabs, tab.spaceId)
  });
  return { changes: setActiveTab({ spaces, tabs: restoredTabs }, tab.spaceId, tabId, context) };
}

export function clearArchive({ tabs }, spaceId) {
  const isRetained = (tab) => tab.state === 'open' || tab.spaceId !== spaceId;
  return { changes: { tabs: filterRecords(tabs, isRetained) } };
}
