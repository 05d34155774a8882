/**
 * Every selector returns a primitive or a value whose identity is stable while its inputs are
 * unchanged, so it can be passed to zustand without useShallow.
 */
import { PRIVATE_ICON_NAME, PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { getFaviconName } from '../domain/FaviconNames';
import { compareByOrder, compareTimestamps, findRecord, mergeFields } from '../domain/Records';
import { DEFAULT_SITE_SETTINGS } from '../domain/SiteSettings';
import { isSpaceLocked } from '../domain/Spaces';
import { getDisplayHost, toStoredUrl } from '../domain/WebUrl';
import {
  EMPTY_LIST,
  createIndexGetter,
  createRecordFinder,
  createSpaceListGetter,
  memoizeByIdentity
} from './Memoization';

const PRIVATE_SPACE = {
  id: PRIVATE_SPACE_ID,
  isPrivate: true,
  name: '',
  iconName: PRIVATE_ICON_NAME,
  colorHex: null,
  texture: 'none',
  dataStoreId: null,
  activeTabId: null,
  requiresAuthentication: false
};

const findPersistedTab = createRecordFinder();
const getIndexByUrl = createIndexGetter('url');
const getIndexByHost = createIndexGetter('host');
const getUnsortedList = createSpaceListGetter();
const getOrderedList = createSpaceListGetter({ compare: compareByOrder });
const getOpenTabs = createSpaceListGetter({
  predicate: (tab) => tab.state === 'open',
  compare: compareByOrder
});
const getArchivedTabs = createSpaceListGetter({
  predicate: (tab) => tab.state === 'archived',
  compare: (a, b) =>
    compareTimestamps(b.archivedAt, a.archivedAt) ||
    compareTimestamps(b.lastOpenedAt, a.lastOpenedAt)
});
const getDesktopSites = createSpaceListGetter({ predicate: (site) => site.isDesktop });
const getHosts = memoizeByIdentity((sites) => sites.map((site) => site.host));
const getSiteValues = memoizeByIdentity(({ spaceId, host, ...values }) => values);
const getSequenceGetter = memoizeByIdentity((spaces) =>
  memoizeByIdentity((privateSpace) => [...spaces, privateSpace])
);

// Reused while a session changes in other fields, such as the title of a tab.
let lastPrivateSpace = PRIVATE_SPACE;
const getSessionSpace = memoizeByIdentity(({ dataStoreId, activeTabId }) => {
  lastPrivateSpace = mergeFields(lastPrivateSpace, { dataStoreId, activeTabId });
  return lastPrivateSpace;
});

/** The `tabs` or `siteSettings` collection that holds the records of `spaceId`. */
function selectCollection(state, spaceId, collectionName) {
  if (spaceId !== PRIVATE_SPACE_ID) return state[collectionName];
  return state.privateSession?.[collectionName] ?? EMPTY_LIST;
}

/** Null before the first space exists. */
export function selectCurrentSpaceId(state) {
  return state.isPrivateActive ? PRIVATE_SPACE_ID : state.settings.lastSpaceId;
}

export function selectSpace(state, spaceId) {
  if (spaceId !== PRIVATE_SPACE_ID) return findRecord(state.spaces, spaceId);
  return state.privateSession ? getSessionSpace(state.privateSession) : PRIVATE_SPACE;
}

export function selectCurrentSpace(state) {
  return selectSpace(state, selectCurrentSpaceId(state));
}

/** The swipe sequence: the spaces, then Private. */
export function selectSpaceSequence(state) {
  return getSequenceGetter(state.spaces)(selectSpace(state, PRIVATE_SPACE_ID));
}

export function selectIsSpaceLocked(state, spaceId) {
  const space = selectSpace(state, spaceId);
  return space !== undefined && isSpaceLocked(space, state.unlockedSpaceIds);
}

export function selectTab(state, tabId) {
  return (
    findRecord(selectCollection(state, PRIVATE_SPACE_ID, 'tabs'), tabId) ??
    findPersistedTab(state.tabs, tabId)
  );
}

export function selectActiveTab(state, spaceId) {
  const activeTabId = selectSpace(state, spaceId)?.activeTabId;
  return activeTabId ? selectTab(state, activeTabId) : null;
}

export function selectOpenTabs(state, spaceId) {
  return getOpenTabs(selectCollection(state, spaceId, 'tabs'), spaceId);
}

export function selectArchivedTabs(state, spaceId) {
  return getArchivedTabs(state.tabs, spaceId);
}

export function selectFolders(state, spaceId) {
  return getOrderedList(state.folders, spaceId);
}

export function selectFavorites(state, spaceId) {
  return getOrderedList(state.favorites, spaceId);
}

export function selectFavoriteByUrl(state, spaceId, url) {
  return getIndexByUrl(selectFavorites(state, spaceId)).get(toStoredUrl(url));
}

export function selectHistory(state, spaceId) {
  return getUnsortedList(state.history, spaceId);
}

export function selectFaviconName(state, spaceId, url) {
  const name = getFaviconName(spaceId, url);
  return state.faviconNames.has(name) ? name : null;
}

export function selectSiteSettings(state, spaceId, host) {
  const sites = getUnsortedList(selectCollection(state, spaceId, 'siteSettings'), spaceId);
  const site = getIndexByHost(sites).get(host);
  return site ? getSiteValues(site) : DEFAULT_SITE_SETTINGS;
}

export function selectDesktopHosts(state, spaceId) {
  return getHosts(getDesktopSites(selectCollection(state, spaceId, 'siteSettings'), spaceId));
}

/** The space that a site rule assigns to the host of `url`, or null. */
export function selectRuleSpaceId(state, url) {
  return getIndexByHost(state.siteRules).get(getDisplayHost(url))?.spaceId ?? null;
}
