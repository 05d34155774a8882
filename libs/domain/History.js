import { MAX_VISIT_COUNT } from '../../constants/Limits';
import { findOpenTab } from './ActiveTab';
import { normalizeTitle } from './PageTitle';
import {
  NOT_FOUND,
  compareTimestamps,
  filterRecords,
  findRecord,
  toTimestamp,
  updateRecord
} from './Records';
import { toStoredUrl } from './WebUrl';

/** Inserts by `visitedAt`, so that history stays newest first after the clock is set back. */
function insertVisit(history, visit) {
  const index = history.findIndex((record) => record.visitedAt <= visit.visitedAt);
  const result = history.slice();
  result.splice(index === -1 ? history.length : index, 0, visit);
  result.length = Math.min(result.length, MAX_VISIT_COUNT);
  return result;
}

/** Sorts newest first and applies MAX_VISIT_COUNT. Returns `history` itself if it conforms. */
export function normalizeHistory(history) {
  const isSorted = history.every(
    (visit, index) => index === 0 || history[index - 1].visitedAt >= visit.visitedAt
  );
  const sortedHistory = isSorted
    ? history
    : history.slice().sort((a, b) => compareTimestamps(b.visitedAt, a.visitedAt));
  return history.length > MAX_VISIT_COUNT ? sortedHistory.slice(0, MAX_VISIT_COUNT) : sortedHistory;
}

export function recordVisit({ tabs, history }, tabId, fields, now) {
  const tab = findOpenTab(tabs, tabId);
  if (!tab) return NOT_FOUND;
  const url = toStoredUrl(fields.url);
  if (!url) return { error: 'invalidUrl' };
  const visit = {
    id: fields.id,
    spaceId: tab.spaceId,
    url,
    title: normalizeTitle(fields.title),
    visitedAt: toTimestamp(now)
  };
  return { changes: { history: insertVisit(history, visit) }, visit };
}

/** An empty `text` keeps the visit's title. */
export function updateVisitTitle(history, visitId, text) {
  const title = normalizeTitle(text);
  return title === '' ? history : updateRecord(history, visitId, { title });
}

/** `deletion` is the argument of reinsertVisit(). */
export function deleteVisit({ history }, visitId) {
  const deletion = findRecord(history, visitId);
  if (!deletion) return NOT_FOUND;
  return { changes: { history: history.filter((visit) => visit !== deletion) }, deletion };
}

export function reinsertVisit({ spaces, history }, visit) {
  if (!findRecord(spaces, visit.spaceId) || findRecord(history, visit.id)) return {};
  return { changes: { history: insertVisit(history, visit) } };
}

/** While stored history has not loaded, the request is also recorded for mergeStoredHistory(). */
export function clearHistory(records, spaceId, isHistoryLoaded) {
  if (!findRecord(records.spaces, spaceId)) return NOT_FOUND;
  const changes = { history: filterRecords(records.history, (visit) => visit.spaceId !== spaceId) };
  const otherSpaceIds = filterRecords(records.pendingHistorySpaceIds, (id) => id !== spaceId);
  changes.pendingHistorySpaceIds = isHistoryLoaded ? otherSpaceIds : [...otherSpaceIds, spaceId];
  return { changes };
}

/** Combines `storedHistory` with the visits and the clear requests made before it loaded. */
export function mergeStoredHistory({ history, pendingHistorySpaceIds }, storedHistory) {
  const isRetained = (visit) => !pendingHistorySpaceIds.includes(visit.spaceId);
  const retainedHistory = filterRecords(storedHistory, isRetained);
  return {
    history:
      history.length > 0 ? normalizeHistory(history.concat(retainedHistory)) : retainedHistory,
    pendingHistorySpaceIds: pendingHistorySpaceIds.length > 0 ? [] : pendingHistorySpaceIds
  };
}
