import * as Archive from '../../domain/Archive';
import { selectCurrentSpaceId } from '../Selectors';

export function createArchiveActions({ getState, applyRule, onNotice, faviconCache }) {
  return {
    archiveStaleTabs() {
      const { count = 0, spaceIds } = applyRule((records, { now }) =>
        Archive.archiveStaleTabs(records, now)
      );
      if (count > 0) {
        const currentSpaceId = selectCurrentSpaceId(getState());
        const spaceId = spaceIds.includes(currentSpaceId) ? currentSpaceId : spaceIds[0];
        onNotice({ type: 'tabsArchived', count, spaceId });
      }
      return { count };
    },

    archiveOldestTabs: (spaceId) =>
      applyRule((records, { now }) => Archive.archiveOldestTabs(records, spaceId, now)),

    restoreTab: (tabId) =>
      applyRule((records, context) => Archive.restoreTab(records, tabId, context)),

    clearArchive(spaceId) {
      const result = applyRule((records) => Archive.clearArchive(records, spaceId));
      faviconCache.deleteUnusedFiles(spaceId);
      return result;
    }
  };
}
