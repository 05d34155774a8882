import { removeFragment } from '../domain/WebUrl';

/** A history change counts once its URL has been stable this long, so a loop records nothing. */
const HISTORY_CHANGE_DELAY_MS = 800;

/** Keeps one document from pushing the user's other visits out of the history. */
const MAX_HISTORY_CHANGE_VISIT_COUNT = 200;

/** Decides which navigations of one web view are visits, and calls `recordVisit()` for those. */
export function createVisitRecorder(recordVisit) {
  let visitedUrl = null;
  let historyChangeVisitCount = 0;
  let historyChangeTimer;

  const cancelPendingVisit = () => clearTimeout(historyChangeTimer);

  return {
    cancelPendingVisit,

    /** `isExcluded` marks a reload, the first load of a restored tab or a server error. */
    handleCommit(url, { isExcluded }) {
      cancelPendingVisit();
      historyChangeVisitCount = 0;
      const isNewUrl = removeFragment(url) !== visitedUrl;
      visitedUrl = removeFragment(url);
      if (isNewUrl && !isExcluded) recordVisit();
    },

    handleHistoryChange(url) {
      cancelPendingVisit();
      if (removeFragment(url) === visitedUrl) return;
      if (historyChangeVisitCount >= MAX_HISTORY_CHANGE_VISIT_COUNT) return;
      historyChangeTimer = setTimeout(() => {
        visitedUrl = removeFragment(url);
        historyChangeVisitCount += 1;
        recordVisit();
      }, HISTORY_CHANGE_DELAY_MS);
    }
  };
}
