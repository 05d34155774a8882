import { useTranslation } from 'react-i18next';
import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { findRecord } from '../../libs/domain/Records';
import useFolderActions from '../lists/useFolderActions';
import usePageActionSheet from '../lists/usePageActionSheet';
import usePageRowHandlers from '../lists/usePageRowHandlers';
import { useBrowserStoreApi } from '../useBrowserStore';
import useToast from '../useToast';
import useUndoToast from '../useUndoToast';
import useTabMove from './useTabMove';

/** Returns the `PageRow` handlers for open tabs. `onTabOpened` runs after a tab is activated. */
export default function useOpenTabHandlers(onTabOpened) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { actions } = store.getState();
  const { chooseFolder } = useFolderActions();
  const { showToast } = useToast();
  const moveTabToOtherSpace = useTabMove();
  const showPageSheet = usePageActionSheet();
  const showUndoToast = useUndoToast();

  function openPage(tab) {
    if (!actions.activateTab(tab.id).error) onTabOpened();
  }

  function removePage(tab) {
    showUndoToast(t('tabActions.closed'), actions.closeTab(tab.id), tab.spaceId);
  }

  async function moveTabToFolder(tab) {
    const folderId = await chooseFolder({ spaceId: tab.spaceId, selectedFolderId: tab.folderId });
    if (folderId === undefined || folderId === tab.folderId) return;
    if (actions.moveTabToFolder(tab.id, folderId).error || folderId === null) return;
    const { name } = findRecord(store.getState().folders, folderId);
    showToast({ message: t('tabActions.movedToFolder', { name }) });
  }

  function getOrganizeActions(tab) {
    if (tab.spaceId === PRIVATE_SPACE_ID) return [];
    return [
      {
        label: tab.pinned ? t('tabActions.unpin') : t('tabActions.pin'),
        iconName: tab.pinned ? 'pin' : 'pin-outline',
        onPress: () => actions.setTabPinned(tab.id, !tab.pinned)
      },
      {
        label: t('folderActions.move'),
        iconName: 'folder-outline',
        hasDisclosure: true,
        onPress: () => moveTabToFolder(tab)
      },
      store.getState().spaces.length > 1 && {
        label: t('spacePicker.moveTitle'),
        iconName: 'swap-horizontal-outline',
        hasDisclosure: true,
        onPress: () => moveTabToOtherSpace(tab)
      }
    ];
  }

  function showPageActions(tab) {
    showPageSheet(tab, getOrganizeActions(tab), {
      label: t('tabActions.close'),
      iconName: 'close-circle-outline',
      onPress: () => removePage(tab)
    });
  }

  return usePageRowHandlers({ openPage, removePage, showPageActions });
}
