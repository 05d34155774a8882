import * as fc from 'fast-check';

import { HOUR } from './StoreFixture';

export const PRIVATE_HOST = 'secret.example';

/**
 * The arguments that a user could give to an action in one space, chosen by the integers of `step`.
 * An id is undefined if the space has no such record.
 */
function chooseArguments(state, step) {
  const pick = (values, index = step.recordIndex) => values[index % values.length];
  const spaceIds = [...state.spaces.map((space) => space.id), 'private'];
  const spaceId = pick(spaceIds, step.spaceIndex);
  const pickId = (records) => pick(records.filter((record) => record.spaceId === spaceId))?.id;
  const host = spaceId === 'private' ? PRIVATE_HOST : `site${step.value % 4}.example`;
  return {
    spaceId,
    spaceIds,
    host,
    otherSpaceId: pick(spaceIds, step.value),
    tabId: pickId([...state.tabs, ...(state.privateSession?.tabs ?? [])]),
    folderId: pickId(state.folders) ?? null,
    favoriteId: pickId(state.favorites),
    visitId: pickId(state.history),
    page: { url: `https://${host}/${step.value % 3}`, title: `${host} ${step.value}` },
    flag: step.value % 2 === 0,
    value: step.value
  };
}

/** Actions that change the records of `spaceId` only. */
const SPACE_ACTIONS = {
  createTab: (a) => [a.spaceId, { ...a.page, isActive: a.flag }],
  activateTab: (a) => [a.tabId],
  showStartPanel: (a) => [a.spaceId],
  closeTab: (a) => [a.tabId],
  closeUnpinnedTabs: (a) => [a.spaceId],
  setTabPinned: (a) => [a.tabId, a.flag],
  moveTabToFolder: (a) => [a.tabId, a.folderId],
  updateTabPage: (a) => [a.tabId, a.page],
  reportScrollOffset: (a) => [a.tabId, a.value],
  recordVisit: (a) => [a.tabId, a.page],
  saveFavicon: (a) => [a.tabId, a.page.url, 'AAAA'],
  archiveOldestTabs: (a) => [a.spaceId],
  restoreTab: (a) => [a.tabId],
  deleteArchivedTab: (a) => [a.tabId],
  clearArchive: (a) => [a.spaceId],
  createFolder: (a) => [a.spaceId, a.host],
  renameFolder: (a) => [a.folderId, a.host],
  deleteFolder: (a) => [a.folderId],
  addFavorite: (a) => [a.spaceId, { ...a.page, folderId: a.folderId }],
  renameFavorite: (a) => [a.favoriteId, a.page.title],
  deleteFavorite: (a) => [a.favoriteId],
  moveFavoriteToFolder: (a) => [a.favoriteId, a.flag ? a.folderId : null],
  importFavorites: (a) => [a.spaceId, [{ ...a.page, folderName: a.host }]],
  deleteVisit: (a) => [a.visitId],
  clearHistory: (a) => [a.spaceId],
  updateSiteSettings: (a) => [a.spaceId, a.host, { isDesktop: a.flag }],
  updateSpace: (a) => [a.spaceId, { name: a.host }],
  setSpaceLock: (a) => [a.spaceId, a.flag],
  signOutOfSpace: (a) => [a.spaceId],
  deleteSpace: (a) => [a.spaceId]
};

const GLOBAL_ACTIONS = {
  createSpace: (a) => [{ name: `Space ${a.value}` }],
  reorderSpaces: (a) => [a.spaceIds.reverse()],
  switchSpace: (a) => [a.spaceId],
  moveTabToSpace: (a) => [a.tabId, a.otherSpaceId],
  setSiteRule: (a) => [a.host, a.spaceId],
  updateSettings: (a) => [{ archiveIntervalHours: a.flag ? 12 : 24 }],
  erasePrivateSession: () => [],
  lockSpaces: () => [],
  archiveStaleTabs: () => [],
  flush: () => []
};

const ARGUMENT_GETTERS = { ...SPACE_ACTIONS, ...GLOBAL_ACTIONS };
const FREQUENT_NAMES = ['createTab', 'createTab', 'createTab', 'recordVisit', 'undo', 'undo'];

export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.noBias(fc.constantFrom(...FREQUENT_NAMES, ...Object.keys(ARGUMENT_GETTERS))),
    spaceIndex: fc.nat(20),
    recordIndex: fc.nat(20),
    value: fc.nat(1000),
    clockChangeHours: fc.constantFrom(0, 0, 0, 0, 1, 13, -13),
    isDoubleTap: fc.boolean(),
    waitsForWrites: fc.boolean()
  }),
  { minLength: 30, maxLength: 60 }
);

/** Returns a function that runs one step and returns the only space that it may change, if any. */
export function createStepRunner({ actions, getState }) {
  const undoFunctions = [];
  return (step) => {
    jest.setSystemTime(Date.now() + step.clockChangeHours * HOUR);
    const chosen = chooseArguments(getState(), step);
    const runAction =
      step.name === 'undo'
        ? () => undoFunctions[step.recordIndex % undoFunctions.length]?.()
        : () => actions[step.name](...ARGUMENT_GETTERS[step.name](chosen));
    const undo = runAction()?.undo;
    if (step.isDoubleTap) runAction();
    if (undo) undoFunctions.push(undo);
    return step.name in SPACE_ACTIONS ? chosen.spaceId : undefined;
  };
}
