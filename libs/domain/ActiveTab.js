/**
 * Rules for a space's active tab. `context` is `{ now, scrollOffsets }`, where `scrollOffsets`
 * maps a tab id to the offset that its page last reported.
 */
import { NOT_FOUND, findRecord, toTimestamp, updateRecord } from './Records';

export function findOpenTab(tabs, tabId) {
  const tab = findRecord(tabs, tabId);
  return tab?.state === 'open' ? tab : undefined;
}

export function filterOpenTabs(tabs, spaceId) {
  return tabs.filter((tab) => tab.spaceId === spaceId && tab.state === 'open');
}

export function findMostRecentTabId(tabs, spaceId) {
  const mostRecentTab = filterOpenTabs(tabs, spaceId).reduce(
    (result, tab) => (result && result.lastOpenedAt > tab.lastOpenedAt ? result : tab),
    null
  );
  return mostRecentTab?.id ?? null;
}

/** The fields that a tab gets when the user opens or leaves it. */
export function getTouchedFields(tabId, { now, scrollOffsets }) {
  const lastOpenedAt = toTimestamp(now);
  return scrollOffsets.has(tabId)
    ? { lastOpenedAt, scrollY: scrollOffsets.get(tabId) }
    : { lastOpenedAt };
}

export function touchActiveTab(tabs, { activeTabId }, context) {
  if (activeTabId === null) return tabs;
  return updateRecord(tabs, activeTabId, getTouchedFields(activeTabId, context));
}

/** Returns `{ spaces, tabs }`, with `lastOpenedAt` set on the previous and the new active tab. */
export function setActiveTab({ spaces, tabs }, spaceId, activeTabId, context) {
  const touchedTabs = touchActiveTab(tabs, findRecord(spaces, spaceId), context);
  return {
    spaces: updateRecord(spaces, spaceId, { activeTabId }),
    tabs: touchActiveTab(touchedTabs, { activeTabId }, context)
  };
}

/** Returns `{ spaces, tabs }`. An active tab that is gone is replaced by the most recent one. */
export function replaceMissingActiveTab({ spaces, tabs }, spaceId, context) {
  const { activeTabId } = findRecord(spaces, spaceId);
  if (activeTabId === null || findOpenTab(tabs, activeTabId)?.spaceId === spaceId) {
    return { spaces, tabs };
  }
  return setActiveTab({ spaces, tabs }, spaceId, findMostRecentTabId(tabs, spaceId), context);
}

export function activateTab(records, tabId, context) {
  const tab = findOpenTab(records.tabs, tabId);
  return tab ? { changes: setActiveTab(records, tab.spaceId, tabId, context) } : NOT_FOUND;
}

export function showStartPanel(records, spaceId, context) {
  if (!findRecord(records.spaces, spaceId)) return NOT_FOUND;
  return { changes: setActiveTab(records, spaceId, null, context) };
}
