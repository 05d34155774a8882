import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { mergeFields } from './Records';

export function createPrivateSession(dataStoreId) {
  return { dataStoreId, tabs: [], activeTabId: null, siteSettings: [] };
}

/** Runs a record rule on `session` as if it were the only space, and maps the changes back. */
export function applyPrivateRule(session, rule) {
  const { tabs, activeTabId, siteSettings } = session;
  const records = {
    spaces: [{ id: PRIVATE_SPACE_ID, activeTabId }],
    tabs,
    folders: [],
    siteSettings
  };
  const { changes, ...result } = rule(records);
  if (!changes) return result;
  const updated = { ...records, ...changes };
  const privateSession = mergeFields(session, {
    tabs: updated.tabs,
    activeTabId: updated.spaces[0].activeTabId,
    siteSettings: updated.siteSettings
  });
  return { ...result, changes: { privateSession } };
}
