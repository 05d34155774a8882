/** Builds the rows of the tab switcher. Every row has a `type` and a unique `key`. */
import { getTimeUntilArchive } from './Archive';
import { filterPages } from './TextSearch';

const HOUR = 60 * 60 * 1000;
const WARNING_INTERVAL_FRACTION = 1 / 6;
const MAX_WARNING_HOURS = 24;

function buildPageRow(page) {
  return { type: 'page', key: page.id, page };
}

/** A label and `rows`, which are marked as the slices of one card. Empty without `rows`. */
function buildSection(sectionName, rows) {
  if (rows.length === 0) return [];
  return [
    { type: 'label', key: `label:${sectionName}`, sectionName },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1
    }))
  ];
}

function buildFolderRows(folder, folderTabs, isExpanded) {
  const folderRow = {
    type: 'folder',
    key: folder.id,
    folder,
    tabCount: folderTabs.length,
    isExpanded
  };
  if (!isExpanded) return [folderRow];
  const hintRow = { type: 'hint', key: `hint:${folder.id}` };
  const contentRows = folderTabs.length > 0 ? folderTabs.map(buildPageRow) : [hintRow];
  return [folderRow, ...contentRows.map((row) => ({ ...row, isNested: true }))];
}

/**
 * The pinned row, the folders and the other open tabs of one space. A folder that holds favorites
 * and no tabs is left out.
 */
export function buildTabRows({ tabs, folders, favorites, expandedFolderIds }) {
  const tabsByFolderId = new Map(folders.map((folder) => [folder.id, []]));
  const pinnedTabs = [];
  const unpinnedTabs = [];
  for (const tab of tabs) {
    (tabsByFolderId.get(tab.folderId) ?? (tab.pinned ? pinnedTabs : unpinnedTabs)).push(tab);
  }

  const favoriteFolderIds = new Set(favorites.map((favorite) => favorite.folderId));
  const folderRows = folders.flatMap((folder) => {
    const folderTabs = tabsByFolderId.get(folder.id);
    if (folderTabs.length === 0 && favoriteFolderIds.has(folder.id)) return [];
    return buildFolderRows(folder, folderTabs, expandedFolderIds.includes(folder.id));
  });
  const pinnedRows = pinnedTabs.length > 0 ? [{ type: 'pinned', key: 'pinned', pinnedTabs }] : [];

  return [
    ...buildSection('pinned', pinnedRows),
    ...buildSection('folders', folderRows),
    ...buildSection('openTabs', unpinnedTabs.map(buildPageRow))
  ];
}

/** The open tabs and then the archived tabs that match `query`. */
export function buildTabSearchRows({ tabs, archivedTabs, query }) {
  return [
    ...buildSection('openTabs', filterPages(tabs, query).map(buildPageRow)),
    ...buildSection('archive', filterPages(archivedTabs, query).map(buildPageRow))
  ];
}

/**
 * Milliseconds until the inactive `tab` is archived, or null if it is exempt or that is not near.
 * Near is the last sixth of the interval, and at most a day.
 */
export function getArchiveCountdown(tab, archiveIntervalHours, now) {
  if (tab.pinned || tab.state !== 'open') return null;
  const remainingTime = getTimeUntilArchive(tab, archiveIntervalHours, now);
  const warningHours = Math.min(
    archiveIntervalHours * WARNING_INTERVAL_FRACTION,
    MAX_WARNING_HOURS
  );
  return remainingTime <= warningHours * HOUR ? remainingTime : null;
}
