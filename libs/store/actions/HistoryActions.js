import * as History from '../../domain/History';
import { attachUndo } from '../RuleRunner';

export function createHistoryActions({ applyRule, faviconCache }) {
  // How often each space's history was cleared. An Undo from before a clear restores nothing.
  const clearCountsBySpaceId = new Map();

  return {
    deleteVisit(visitId) {
      const result = applyRule((records) => History.deleteVisit(records, visitId));
      const clearCount = clearCountsBySpaceId.get(result.deletion?.spaceId);
      return attachUndo(result, (visit) => {
        if (clearCountsBySpaceId.get(visit.spaceId) !== clearCount) return {};
        return applyRule((records) => History.reinsertVisit(records, visit));
      });
    },

    clearHistory(spaceId) {
      const result = applyRule((state) =>
        History.clearHistory(state, spaceId, state.historyStatus === 'ready')
      );
      if (result.error) return result;
      clearCountsBySpaceId.set(spaceId, (clearCountsBySpaceId.get(spaceId) ?? 0) + 1);
      faviconCache.deleteUnusedFiles(spaceId);
      return result;
    }
  };
}
