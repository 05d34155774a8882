/**
 * Type checks for stored records. They run at launch on every record, so they use no regular
 * expression and parse no date. References between records are checked in Repair.js.
 */
import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';

const isString = (value) => typeof value === 'string';
const isStoredUrl = (value) => isString(value) && value.startsWith('http');

/** Other fields get default values in Repair.js: dropping a space would lose its logins. */
function isValidSpace(space) {
  return isString(space?.id) && space.id !== PRIVATE_SPACE_ID && isString(space.dataStoreId);
}

function isValidTab(tab) {
  return (
    tab !== null &&
    typeof tab.id === 'string' &&
    typeof tab.spaceId === 'string' &&
    typeof tab.url === 'string' &&
    tab.url.startsWith('http') &&
    typeof tab.title === 'string' &&
    typeof tab.pinned === 'boolean' &&
    typeof tab.scrollY === 'number' &&
    typeof tab.lastOpenedAt === 'string' &&
    typeof tab.order === 'number' &&
    (tab.archivedAt === null
      ? tab.state === 'open'
      : tab.state === 'archived' && typeof tab.archivedAt === 'string')
  );
}

function isSpaceRecord(record) {
  return isString(record?.id) && isString(record.spaceId);
}

function isPageRecord(record) {
  return isSpaceRecord(record) && isStoredUrl(record.url) && isString(record.title);
}

function isSiteRecord(record) {
  return isString(record?.host) && isString(record.spaceId);
}

/** The predicate for an element of each stored array, by collection name. */
export const RECORD_VALIDATORS = {
  spaces: isValidSpace,
  spacesBackup: isValidSpace,
  tabs: isValidTab,
  folders: (folder) =>
    isSpaceRecord(folder) && isString(folder.name) && typeof folder.order === 'number',
  favorites: (favorite) => isPageRecord(favorite) && typeof favorite.order === 'number',
  history: (visit) => isPageRecord(visit) && isString(visit.visitedAt),
  siteSettings: (site) =>
    isSiteRecord(site) &&
    typeof site.textSizePercentage === 'number' &&
    typeof site.isDesktop === 'boolean',
  siteRules: isSiteRecord,
  pendingDataStoreIds: isString,
  pendingHistorySpaceIds: isString
};
