import { MAX_OPEN_TAB_COUNT } from '../../constants/Limits';
import {
  filterOpenTabs,
  findOpenTab,
  getTouchedFields,
  replaceMissingActiveTab,
  setActiveTab
} from './ActiveTab';
import { isFolderOfSpace } from './Folders';
import { normalizeTitle } from './PageTitle';
import {
  NOT_FOUND,
  findRecord,
  getNextOrder,
  reinsertRecords,
  toTimestamp,
  updateRecord
} from './Records';
import { toTabUrl } from './TabPage';

export const TAB_LIMIT = { error: 'tabLimit' };

export function exceedsTabLimit(tabs, spaceId, addedTabCount) {
  return filterOpenTabs(tabs, spaceId).length + addedTabCount > MAX_OPEN_TAB_COUNT;
}

export function createTab({ spaces, tabs }, spaceId, { id, url, title, isActive }, context) {
  if (!findRecord(spaces, spaceId)) return NOT_FOUND;
  const tabUrl = toTabUrl(url);
  if (!tabUrl) return { error: 'invalidUrl' };
  if (findRecord(tabs, id)) return { error: 'duplicate' };
  if (exceedsTabLimit(tabs, spaceId, 1)) return TAB_LIMIT;
  const tab = {
    id,
    spaceId,
    url: tabUrl,
    title: normalizeTitle(title),
    faviconUri: null,
    state: 'open',
    pinned: false,
    folderId: null,
    scrollY: 0,
    lastOpenedAt: toTimestamp(context.now),
    archivedAt: null,
    order: getNextOrder(tabs, spaceId)
  };
  const changes = { spaces, tabs: tabs.concat(tab) };
  return { changes: isActive ? setActiveTab(changes, spaceId, id, context) : changes, tabId: id };
}

/** `deletion` is the argument of reinsertTabs(). */
function removeTabs({ spaces, tabs }, space, removedTabs, context) {
  const removedIds = new Set(removedTabs.map((tab) => tab.id));
  const remainingTabs = removedIds.size > 0 ? tabs.filter((tab) => !removedIds.has(tab.id)) : tabs;
  const activeTabId = removedIds.has(space.activeTabId) ? space.activeTabId : null;
  const deletedTabs = removedTabs.map((tab) => ({
    ...tab,
    scrollY: context.scrollOffsets.get(tab.id) ?? tab.scrollY
  }));
  return {
    changes: replaceMissingActiveTab({ spaces, tabs: remainingTabs }, space.id, context),
    deletion: { spaceId: space.id, deletedTabs, activeTabId }
  };
}

/** Closes an open tab or deletes an archived one, if the tab is in `expectedState`. */
export function deleteTab(records, tabId, expectedState, context) {
  const tab = findRecord(records.tabs, tabId);
  if (tab?.state !== expectedState) return NOT_FOUND;
  return removeTabs(records, findRecord(records.spaces, tab.spaceId), [tab], context);
}

export function closeUnpinnedTabs(records, spaceId, context) {
  const space = findRecord(records.spaces, spaceId);
  if (!space) return NOT_FOUND;
  const unpinnedTabs = filterOpenTabs(records.tabs, spaceId).filter((tab) => !tab.pinned);
  return { ...removeTabs(records, space, unpinnedTabs, context), count: unpinnedTabs.length };
}

/** Reverses deleteTab() or closeUnpinnedTabs(), skipping tabs that a rollback already restored. */
export function reinsertTabs(records, { spaceId, deletedTabs, activeTabId }, context) {
  const { spaces, tabs, folders } = records;
  const existingIds = new Set(tabs.map((tab) => tab.id));
  const missingTabs = deletedTabs.filter((tab) => !existingIds.has(tab.id));
  if (missingTabs.length === 0 || !findRecord(spaces, spaceId)) return {};
  const openTabCount = filterOpenTabs(missingTabs, spaceId).length;
  if (openTabCount > 0 && exceedsTabLimit(tabs, spaceId, openTabCount)) return TAB_LIMIT;
  const changes = { spaces, tabs: reinsertRecords(tabs, missingTabs, folders) };
  const wasActive = findRecord(missingTabs, activeTabId) !== undefined;
  return { changes: wasActive ? setActiveTab(changes, spaceId, activeTabId, context) : changes };
}

export function setTabPinned({ tabs }, tabId, pinned) {
  if (!findOpenTab(tabs, tabId)) return NOT_FOUND;
  const fields = pinned ? { pinned } : { pinned, folderId: null };
  return { changes: { tabs: updateRecord(tabs, tabId, fields) } };
}

/** Moving a tab into a folder pins it, and moving it out unpins it. */
export function moveTabToFolder({ tabs, folders }, tabId, folderId) {
  const tab = findOpenTab(tabs, tabId);
  if (!tab || !isFolderOfSpace(folders, folderId, tab.spaceId)) return NOT_FOUND;
  if (tab.folderId === folderId) return {};
  return { changes: { tabs: updateRecord(tabs, tabId, { folderId, pinned: folderId !== null }) } };
}

export function moveTabToSpace({ spaces, tabs }, tabId, spaceId, context) {
  const tab = findOpenTab(tabs, tabId);
  const destination = findRecord(spaces, spaceId);
  if (!tab || !destination) return NOT_FOUND;
  if (tab.spaceId === spaceId) return {};
  if (exceedsTabLimit(tabs, spaceId, 1)) return TAB_LIMIT;
  const movedTabs = updateRecord(tabs, tabId, {
    ...getTouchedFields(tabId, context),
    spaceId,
    folderId: null,
    // The favicon file belongs to the source space.
    faviconUri: null,
    order: getNextOrder(tabs, spaceId)
  });
  const changes = replaceMissingActiveTab({ spaces, tabs: movedTabs }, tab.spaceId, context);
  if (destination.activeTabId !== null) return { changes };
  return { changes: setActiveTab(changes, spaceId, tabId, context) };
}
