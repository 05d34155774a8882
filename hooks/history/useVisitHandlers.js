import { useTranslation } from 'react-i18next';
import usePageOpener from '../browser/usePageOpener';
import usePageActionSheet from '../lists/usePageActionSheet';
import usePageRowHandlers from '../lists/usePageRowHandlers';
import { useActions } from '../useBrowserStore';
import useUndoToast from '../useUndoToast';

/** Returns the `PageRow` handlers for visits. `onPageOpened` runs after a page starts to load. */
export default function useVisitHandlers(onPageOpened) {
  const { t } = useTranslation();
  const { deleteVisit } = useActions();
  const { openInCurrentTab, openInNewTab } = usePageOpener();
  const showPageSheet = usePageActionSheet();
  const showUndoToast = useUndoToast();

  async function openPage(visit, openUrl = openInCurrentTab) {
    if (await openUrl(visit.url)) onPageOpened();
  }

  function removePage(visit) {
    showUndoToast(t('history.deleted'), deleteVisit(visit.id));
  }

  function showPageActions(visit) {
    showPageSheet(
      visit,
      [
        {
          label: t('history.openInNewTab'),
          iconName: 'add-circle-outline',
          onPress: () => openPage(visit, openInNewTab)
        }
      ],
      { label: t('common.delete'), iconName: 'trash-outline', onPress: () => removePage(visit) }
    );
  }

  return usePageRowHandlers({ openPage, removePage, showPageActions });
}
