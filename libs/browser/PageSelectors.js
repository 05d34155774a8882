import {
  selectCurrentSpaceId,
  selectIsSpaceLocked,
  selectSpace,
  selectSpaceSequence
} from '../store/Selectors';

/** Returns the id of the tab whose page `spaceId` shows: null for its start panel or its lock. */
export function selectShownTabId(state, spaceId) {
  if (selectIsSpaceLocked(state, spaceId)) return null;
  return selectSpace(state, spaceId)?.activeTabId ?? null;
}

export function selectVisibleTabId(state) {
  return selectShownTabId(state, selectCurrentSpaceId(state));
}

export function selectSpaceIndex(state, spaceId) {
  return selectSpaceSequence(state).findIndex((space) => space.id === spaceId);
}

/** Returns the ids of the tabs that one swipe would show. */
export function selectNeighborTabIds(state) {
  const sequence = selectSpaceSequence(state);
  const currentIndex = selectSpaceIndex(state, selectCurrentSpaceId(state));
  return [sequence[currentIndex - 1], sequence[currentIndex + 1]]
    .map((space) => space && selectShownTabId(state, space.id))
    .filter(Boolean);
}
