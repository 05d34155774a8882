import { useTranslation } from 'react-i18next';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectOpenTabs } from '../../libs/store/Selectors';
import useFolderActions from '../lists/useFolderActions';
import { useBrowserStoreApi } from '../useBrowserStore';
import useSheets from '../useSheets';
import useUndoToast from '../useUndoToast';

/** Returns `showMenu()`: the actions that apply to all the tabs of `space`. */
export default function useTabSwitcherMenu({ space, onShowArchive }) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { actions } = store.getState();
  const { confirmAction, showActions } = useSheets();
  const { promptNewFolder } = useFolderActions();
  const showUndoToast = useUndoToast();

  async function confirmCloseUnpinned(count) {
    const isConfirmed = await confirmAction({
      iconName: 'close-circle',
      title: t('tabSwitcher.closeUnpinnedTitle', { count }),
      message: t('tabSwitcher.closeUnpinnedMessage'),
      confirmLabel: t('tabSwitcher.closeUnpinnedConfirm'),
      isDestructive: true
    });
    if (!isConfirmed) return;
    const result = actions.closeUnpinnedTabs(space.id);
    showUndoToast(t('tabSwitcher.closedCount', { count: result.count }), result, space.id);
  }

  async function confirmErasePrivate() {
    const isConfirmed = await confirmAction({
      iconName: 'flame',
      title: t('leavePrivate.title'),
      message: t('leavePrivate.message'),
      confirmLabel: t('leavePrivate.erase'),
      isDestructive: true
    });
    if (isConfirmed) actions.erasePrivateSession();
  }

  function getSpaceActions() {
    const tabs = selectOpenTabs(store.getState(), space.id);
    const unpinnedCount = tabs.filter((tab) => !tab.pinned).length;
    return [
      {
        label: t('folderActions.newFolder'),
        iconName: 'folder-outline',
        onPress: () => promptNewFolder(space.id)
      },
      {
        label: t('archive.title'),
        iconName: 'archive-outline',
        hasDisclosure: true,
        onPress: onShowArchive
      },
      unpinnedCount > 0 && {
        label: t('tabSwitcher.closeUnpinned'),
        iconName: 'close-circle-outline',
        isDestructive: true,
        onPress: () => confirmCloseUnpinned(unpinnedCount)
      }
    ];
  }

  const eraseAction = {
    label: t('tabSwitcher.closePrivate'),
    iconName: 'flame-outline',
    isDestructive: true,
    onPress: confirmErasePrivate
  };

  return function showMenu() {
    showActions({
      title: getSpaceName(space, t),
      actions: space.isPrivate ? [eraseAction] : getSpaceActions()
    });
  };
}
