import { PRIVATE_SPACE_ID } from '../../../constants/SpacePresets';
import { activateTab, showStartPanel } from '../../domain/ActiveTab';
import * as Tabs from '../../domain/Tabs';
import { attachUndo } from '../RuleRunner';

export function createTabActions({ getState, applyRule, applySpaceRule, applyTabRule, createId }) {
  function attachTabUndo(result) {
    const getSessionId = () => getState().privateSession?.dataStoreId;
    const sessionId = getSessionId();
    return attachUndo(result, (deletion) => {
      // Private tabs never outlive their session.
      if (deletion.spaceId === PRIVATE_SPACE_ID && getSessionId() !== sessionId) return {};
      return applySpaceRule(deletion.spaceId, (records, context) =>
        Tabs.reinsertTabs(records, deletion, context)
      );
    });
  }

  function deleteTab(tabId, expectedState) {
    return attachTabUndo(
      applyTabRule(tabId, (records, context) =>
        Tabs.deleteTab(records, tabId, expectedState, context)
      )
    );
  }

  return {
    createTab: (spaceId, { url, title = '', id = createId(), isActive = true }) =>
      applySpaceRule(spaceId, (records, context) =>
        Tabs.createTab(records, spaceId, { id, url, title, isActive }, context)
      ),

    activateTab: (tabId) =>
      applyTabRule(tabId, (records, context) => activateTab(records, tabId, context)),

    showStartPanel: (spaceId) =>
      applySpaceRule(spaceId, (records, context) => showStartPanel(records, spaceId, context)),

    closeTab: (tabId) => deleteTab(tabId, 'open'),

    deleteArchivedTab: (tabId) => deleteTab(tabId, 'archived'),

    closeUnpinnedTabs: (spaceId) =>
      attachTabUndo(
        applySpaceRule(spaceId, (records, context) =>
          Tabs.closeUnpinnedTabs(records, spaceId, context)
        )
      ),

    setTabPinned: (tabId, pinned) =>
      applyRule((records) => Tabs.setTabPinned(records, tabId, pinned)),

    moveTabToFolder: (tabId, folderId) =>
      applyRule((records) => Tabs.moveTabToFolder(records, tabId, folderId)),

    moveTabToSpace: (tabId, spaceId) =>
      applyRule((records, context) => Tabs.moveTabToSpace(records, tabId, spaceId, context))
  };
}
