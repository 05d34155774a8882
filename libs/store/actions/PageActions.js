import { findOpenTab } from '../../domain/ActiveTab';
import { getFaviconName } from '../../domain/FaviconNames';
import { recordVisit, updateVisitTitle } from '../../domain/History';
import { findRecord, updateRecord } from '../../domain/Records';
import { isSameDocumentUrl, updateTabPage } from '../../domain/TabPage';
import { selectTab } from '../Selectors';

const COALESCED = { isCoalesced: true };

/** The actions that web pages drive. Their writes are coalesced. */
export function createPageActions(dependencies) {
  const { getState, applyRule, applyTabRule, commitChanges, scrollOffsets } = dependencies;
  const { faviconCache, createId } = dependencies;
  const lastVisitsByTabId = new Map();

  return {
    updateTabPage(tabId, page) {
      const { error } = applyTabRule(
        tabId,
        (records) => {
          const result = updateTabPage(records, tabId, page);
          if (result.error) return result;
          if (result.isNewDocument) scrollOffsets.delete(tabId);
          const visit = lastVisitsByTabId.get(tabId);
          const { spaceId, url } = result.tab;
          if (visit?.spaceId !== spaceId || !isSameDocumentUrl(visit.url, url)) return result;
          const history = updateVisitTitle(records.history, visit.id, page.title);
          return { changes: { ...result.changes, history } };
        },
        COALESCED
      );
      return error ? { error } : {};
    },

    recordVisit(tabId, { url, title }) {
      const { visit, ...result } = applyRule(
        (records, { now }) => recordVisit(records, tabId, { id: createId(), url, title }, now),
        COALESCED
      );
      if (visit) lastVisitsByTabId.set(tabId, visit);
      else lastVisitsByTabId.delete(tabId);
      return result;
    },

    reportScrollOffset(tabId, offsetY) {
      if (Number.isFinite(offsetY)) scrollOffsets.set(tabId, Math.max(0, offsetY));
    },

    getScrollOffset: (tabId) =>
      scrollOffsets.get(tabId) ?? selectTab(getState(), tabId)?.scrollY ?? 0,

    async saveFavicon(tabId, pageUrl, base64Png) {
      const spaceId = findOpenTab(getState().tabs, tabId)?.spaceId;
      const name = spaceId && getFaviconName(spaceId, pageUrl);
      if (!name || !(await faviconCache.saveFile(name, base64Png))) return;
      // While the file was written, the tab may have navigated or moved, or lost its space.
      const { spaces, tabs } = getState();
      const tab = findRecord(tabs, tabId);
      if (tab && getFaviconName(tab.spaceId, tab.url) === name) {
        commitChanges({ tabs: updateRecord(tabs, tabId, { faviconUri: name }) }, COALESCED);
      } else if (!findRecord(spaces, spaceId)) {
        await faviconCache.deleteUnusedFiles(spaceId);
      }
    }
  };
}
