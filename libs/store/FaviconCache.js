import { findUnusedFavicons, isFaviconOfSpace } from '../domain/FaviconNames';
import { findRecord } from '../domain/Records';

/**
 * Keeps `faviconNames` in step with the favicon files. File errors are not reported: a missing
 * favicon is drawn as a letter, and an unused file is deleted at the next launch.
 */
export function createFaviconCache({ getState, setState, persistence, favicons }) {
  function addNames(names) {
    const { faviconNames } = getState();
    if (names.every((name) => faviconNames.has(name))) return;
    setState({ faviconNames: new Set([...faviconNames, ...names]) });
  }

  /** Removes the unused names from the state and returns them. */
  function takeUnusedNames(spaceId) {
    const state = getState();
    const isSpaceDeleted = spaceId !== undefined && !findRecord(state.spaces, spaceId);
    if (state.historyStatus !== 'ready' && !isSpaceDeleted) return [];
    const candidates = [...state.faviconNames].filter(
      (name) => spaceId === undefined || isFaviconOfSpace(name, spaceId)
    );
    const unusedNames = isSpaceDeleted ? candidates : findUnusedFavicons(state, candidates);
    if (unusedNames.length > 0) {
      const faviconNames = new Set(state.faviconNames);
      unusedNames.forEach((name) => faviconNames.delete(name));
      setState({ faviconNames });
    }
    return unusedNames;
  }

  return {
    async loadNames() {
      addNames(await favicons.listFavicons().catch(() => []));
    },

    /** Resolves to whether the file was written. */
    async saveFile(name, base64Png) {
      try {
        await favicons.saveFavicon(name, base64Png);
      } catch {
        return false;
      }
      addNames([name]);
      return true;
    },

    /**
     * Deletes the files that no record refers to, in one space or, without `spaceId`, in all.
     * It waits for pending writes, so that a deletion that is rolled back keeps its favicons.
     */
    async deleteUnusedFiles(spaceId) {
      const unusedNames = await persistence.runWhenIdle(() => takeUnusedNames(spaceId));
      if (unusedNames.length > 0) await favicons.deleteFavicons(unusedNames).catch(() => {});
    }
  };
}
