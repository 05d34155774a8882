import { v4 as createUuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { MAX_LIVE_WEB_VIEW_COUNT, MAX_PREVIEW_DEPTH } from '../../constants/Limits';
import { selectRetainedIds } from '../domain/WebViewRetention';
import { selectCurrentSpace, selectSpace, selectTab } from '../store/Selectors';
import { createPageSession } from './PageSession';
import { selectNeighborTabIds, selectVisibleTabId } from './PageSelectors';

/**
 * Decides which web views are alive. It follows `browserStore`, so a web view exists only for an
 * open tab, with the data store that the tab's space has now.
 *
 * State: `tabSessions` (most recently used first), `previewSessions` (topmost last) and
 * `isReaderOpen`.
 */
export function createPagePool({ browserStore, hasRunningDownload, onSessionDisposed }) {
  const { actions } = browserStore.getState();
  const pool = createStore(() => ({ tabSessions: [], previewSessions: [], isReaderOpen: false }));
  const initialLoads = new Map();
  let visibleTabId = null;

  const getSessions = () => [...pool.getState().tabSessions, ...pool.getState().previewSessions];
  const findSession = (id) => getSessions().find((session) => session.id === id);

  function isSessionValid(session) {
    const state = browserStore.getState();
    const tab = selectTab(state, session.id);
    return (
      tab?.state === 'open' && selectSpace(state, tab.spaceId)?.dataStoreId === session.dataStoreId
    );
  }

  function getOrCreateTabSession(tabId) {
    const existingSession = findSession(tabId);
    if (existingSession && isSessionValid(existingSession)) return existingSession;
    const state = browserStore.getState();
    const { spaceId, url, title } = selectTab(state, tabId);
    const initialLoad = initialLoads.get(tabId) ?? { url, title, isRestored: true };
    return createPageSession({
      id: tabId,
      space: selectSpace(state, spaceId),
      initialLoad,
      actions
    });
  }

  /** Applies the limit to `candidates`, publishes the result and disposes of every other session. */
  function setSessions(candidates, previewSessions = pool.getState().previewSessions) {
    const candidateIds = candidates.map((session) => session.id);
    const priorityIds = [
      visibleTabId,
      ...candidateIds.filter(hasRunningDownload),
      ...selectNeighborTabIds(browserStore.getState())
    ];
    const readerCount = pool.getState().isReaderOpen ? 1 : 0;
    const capacity = MAX_LIVE_WEB_VIEW_COUNT - previewSessions.length - readerCount;
    const retainedIds = selectRetainedIds(candidateIds, priorityIds, capacity);
    const tabSessions = candidates.filter((session) => retainedIds.includes(session.id));

    const previous = pool.getState();
    const previousSessions = getSessions();
    if (
      shallow(previous.tabSessions, tabSessions) &&
      shallow(previous.previewSessions, previewSessions)
    ) {
      return;
    }
    pool.setState({ tabSessions, previewSessions });
    previousSessions
      .filter((session) => !getSessions().includes(session))
      .forEach((session) => {
        session.dispose();
        onSessionDisposed(session);
      });
  }

  /** Makes the sessions of `tabIds` the most recently used, and drops those without a tab. */
  function activateSessions(tabIds, previewSessions) {
    const otherSessions = pool
      .getState()
      .tabSessions.filter((session) => !tabIds.includes(session.id) && isSessionValid(session));
    setSessions([...tabIds.map(getOrCreateTabSession), ...otherSessions], previewSessions);
  }

  function synchronizeWithStore() {
    const previousVisibleSession = findSession(visibleTabId);
    visibleTabId = selectVisibleTabId(browserStore.getState());
    const isSamePageVisible =
      previousVisibleSession?.id === visibleTabId && isSessionValid(previousVisibleSession);
    if (!isSamePageVisible) previousVisibleSession?.expandBar();
    // Previews close with the tab that opened them.
    activateSessions(
      visibleTabId === null ? [] : [visibleTabId],
      isSamePageVisible ? pool.getState().previewSessions : []
    );
  }

  function discardSessions(shouldDiscard) {
    const { tabSessions, previewSessions } = pool.getState();
    setSessions(
      tabSessions.filter((session) => session.id === visibleTabId || !shouldDiscard(session)),
      previewSessions.filter((session) => !shouldDiscard(session))
    );
  }

  browserStore.subscribe(synchronizeWithStore);

  return Object.assign(pool, {
    getSessions,
    getVisibleSession: () => findSession(visibleTabId),

    /** Returns the page that the user can touch: the topmost preview, or else the visible tab. */
    getFrontSession: () => pool.getState().previewSessions.at(-1) ?? findSession(visibleTabId),

    /** Opens `initialLoad` in a new tab of the current space. Returns the result of `createTab`. */
    openTab(initialLoad) {
      const id = createUuid();
      initialLoads.set(id, initialLoad);
      const spaceId = selectCurrentSpace(browserStore.getState()).id;
      const result = actions.createTab(spaceId, { id, url: initialLoad.url });
      initialLoads.delete(id);
      return result;
    },

    openPreview(initialLoad) {
      const { tabSessions, previewSessions } = pool.getState();
      if (previewSessions.length >= MAX_PREVIEW_DEPTH) return;
      const space = selectCurrentSpace(browserStore.getState());
      const preview = createPageSession({ id: createUuid(), space, initialLoad, actions });
      setSessions(tabSessions, [...previewSessions, preview]);
    },

    /** Turns `preview` into a tab and keeps its live page. Returns the result of `createTab`. */
    promotePreview(preview, url) {
      if (!pool.getState().previewSessions.includes(preview)) return { error: 'notFound' };
      const { title, commitCount } = preview.status.getState();
      const result = actions.createTab(preview.spaceId, { id: preview.id, url, title });
      if (!result.error && commitCount > 0) preview.recordAsTab();
      return result;
    },

    /** Starts the neighboring spaces' pages, so that a swipe has something to show. */
    prepareNeighbors() {
      const tabIds = [visibleTabId, ...selectNeighborTabIds(browserStore.getState())];
      activateSessions(tabIds.filter((tabId) => tabId !== null));
    },

    /** Reader has a web view of its own, which counts toward the limit. */
    setReaderOpen(isReaderOpen) {
      pool.setState({ isReaderOpen });
      setSessions(pool.getState().tabSessions);
    },

    /** Starts over from the tab records, after the web views were unmounted by a crash. */
    replaceSessions() {
      setSessions([], []);
      synchronizeWithStore();
    },

    discardSession: (discarded) => discardSessions((session) => session === discarded),
    discardHiddenTabs: () =>
      discardSessions((session) => pool.getState().tabSessions.includes(session))
  });
}
