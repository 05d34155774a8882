import { findOpenTab } from './ActiveTab';
import { normalizeTitle } from './PageTitle';
import { NOT_FOUND, mapRecords, mergeFields, updateRecord } from './Records';
import { getDisplayHost, getOrigin, removeFragment, toStoredUrl } from './WebUrl';

/** The URL to store in a tab: the origin if `url` is too long, null if it is not a web URL. */
export function toTabUrl(url) {
  return toStoredUrl(url) ?? toStoredUrl(getOrigin(url));
}

export function isSameDocumentUrl(firstUrl, secondUrl) {
  return removeFragment(firstUrl) === removeFragment(secondUrl);
}

/**
 * Applies what a page reported; `url` and `title` are optional. `isNewDocument` is true if the URL
 * changed by more than its fragment, which resets `scrollY`.
 */
export function updateTabPage({ tabs }, tabId, { url, title }) {
  const tab = findOpenTab(tabs, tabId);
  if (!tab) return NOT_FOUND;
  const fields = { url: toTabUrl(url) ?? tab.url, title: normalizeTitle(title ?? tab.title) };
  const isNewDocument = !isSameDocumentUrl(fields.url, tab.url);
  if (isNewDocument) fields.scrollY = 0;
  if (getDisplayHost(fields.url) !== getDisplayHost(tab.url)) fields.faviconUri = null;
  return {
    changes: { tabs: updateRecord(tabs, tabId, fields) },
    tab: { ...tab, ...fields },
    isNewDocument
  };
}

export function applyScrollOffsets({ tabs }, scrollOffsets) {
  if (scrollOffsets.size === 0) return {};
  const updateTab = (tab) =>
    scrollOffsets.has(tab.id) ? mergeFields(tab, { scrollY: scrollOffsets.get(tab.id) }) : tab;
  return { changes: { tabs: mapRecords(tabs, updateTab) } };
}
