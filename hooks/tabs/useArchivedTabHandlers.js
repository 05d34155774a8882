import { useTranslation } from 'react-i18next';
import usePageActionSheet from '../lists/usePageActionSheet';
import usePageRowHandlers from '../lists/usePageRowHandlers';
import { useActions } from '../useBrowserStore';
import useUndoToast from '../useUndoToast';
import useTabLimit from './useTabLimit';

/** Returns the `PageRow` handlers for archived tabs. `onTabOpened` runs after a tab is restored. */
export default function useArchivedTabHandlers(onTabOpened) {
  const { t } = useTranslation();
  const { deleteArchivedTab, restoreTab } = useActions();
  const runWithinTabLimit = useTabLimit();
  const showPageSheet = usePageActionSheet();
  const showUndoToast = useUndoToast();

  async function openPage(tab) {
    const { error } = await runWithinTabLimit(tab.spaceId, () => restoreTab(tab.id));
    if (!error) onTabOpened();
  }

  function removePage(tab) {
    showUndoToast(t('archive.deleted'), deleteArchivedTab(tab.id));
  }

  function showPageActions(tab) {
    showPageSheet(
      tab,
      [
        {
          label: t('archive.restore'),
          iconName: 'arrow-undo-outline',
          onPress: () => openPage(tab)
        }
      ],
      { label: t('common.delete'), iconName: 'trash-outline', onPress: () => removePage(tab) }
    );
  }

  return usePageRowHandlers({ openPage, removePage, showPageActions });
}
