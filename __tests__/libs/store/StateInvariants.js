import { MAX_OPEN_TAB_COUNT, MAX_SPACE_COUNT } from '../../../constants/Limits';
import { SPACE_COLLECTION_NAMES } from '../../../libs/domain/Spaces';

const hasDuplicates = (values) => new Set(values).size !== values.length;

/** Descriptions of the invariants that `state` violates. */
export function findViolations(state) {
  const { spaces, tabs, folders, favorites, history, settings } = state;
  const hasSpace = (spaceId) => spaces.some((space) => space.id === spaceId);
  const getOpenTabs = (space) =>
    tabs.filter((tab) => tab.spaceId === space.id && tab.state === 'open');
  const violations = {
    'record without a space': SPACE_COLLECTION_NAMES.some((name) =>
      state[name].some((record) => !hasSpace(record.spaceId))
    ),
    'dangling folderId': [...tabs, ...favorites].some(
      ({ folderId, spaceId }) =>
        folderId !== null &&
        !folders.some((folder) => folder.id === folderId && folder.spaceId === spaceId)
    ),
    'dangling activeTabId': spaces.some(
      (space) =>
        space.activeTabId !== null &&
        !getOpenTabs(space).some((tab) => tab.id === space.activeTabId)
    ),
    'dangling lastSpaceId': spaces.length > 0 && !hasSpace(settings.lastSpaceId),
    'unpinned tab in a folder': tabs.some((tab) => tab.folderId !== null && !tab.pinned),
    'state contradicts archivedAt': tabs.some(
      (tab) => (tab.state === 'open') !== (tab.archivedAt === null)
    ),
    'duplicate id': [spaces, tabs, folders, favorites, history].some((collection) =>
      hasDuplicates(collection.map((record) => record.id))
    ),
    'duplicate tab order': spaces.some((space) =>
      hasDuplicates(getOpenTabs(space).map((tab) => tab.order))
    ),
    'duplicate favorite': hasDuplicates(favorites.map(({ spaceId, url }) => `${spaceId} ${url}`)),
    'shared data store': hasDuplicates(spaces.map((space) => space.dataStoreId)),
    'unsorted spaces': spaces.some((space, index) => space.order <= spaces[index - 1]?.order),
    'unsorted history': history.some(
      (visit, index) => visit.visitedAt > history[index - 1]?.visitedAt
    ),
    'too many spaces': spaces.length > MAX_SPACE_COUNT,
    'too many tabs': spaces.some((space) => getOpenTabs(space).length > MAX_OPEN_TAB_COUNT)
  };
  return Object.keys(violations).filter((description) => violations[description]);
}
