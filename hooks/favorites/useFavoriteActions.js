import { useTranslation } from 'react-i18next';
import PageHeader from '../../components/browser/PageHeader';
import { findRecord } from '../../libs/domain/Records';
import { getAccessibilityActionProps } from '../../libs/format/AccessibilityActions';
import usePageOpener from '../browser/usePageOpener';
import useFolderActions from '../lists/useFolderActions';
import useReorderActions from '../lists/useReorderActions';
import { useBrowserStoreApi } from '../useBrowserStore';
import useExclusiveTask from '../useExclusiveTask';
import useSheets from '../useSheets';
import useToast from '../useToast';
import useUndoToast from '../useUndoToast';

/**
 * Returns `getFavoriteHandlers(favorite, siblings)`: `openFavorite`, `showMenu` and the
 * `accessibilityProps` of its tile. With `siblings`, the favorites of its folder, it can be
 * reordered. `onPageOpened` is called after a favorite has opened.
 */
export default function useFavoriteActions(onPageOpened) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { actions } = store.getState();
  const { promptText, showActions } = useSheets();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const { chooseFolder } = useFolderActions();
  const { openInCurrentTab, openInNewTab } = usePageOpener();
  const { getReorderActions } = useReorderActions(actions.reorderFavorites);
  const runExclusively = useExclusiveTask();

  function openPage(openUrl, { url }) {
    return runExclusively(async () => {
      if (await openUrl(url)) onPageOpened?.();
    });
  }

  function promptRename({ id, title }) {
    promptText({
      title: t('favorites.renameTitle'),
      label: t('favorites.name'),
      initialText: title,
      onSubmit: (text) => actions.renameFavorite(id, text)
    });
  }

  async function moveToFolder({ id, spaceId, folderId: selectedFolderId }) {
    const folderId = await chooseFolder({ spaceId, selectedFolderId });
    if (folderId === undefined || folderId === selectedFolderId) return;
    const { error } = actions.moveFavoriteToFolder(id, folderId);
    const name = findRecord(store.getState().folders, folderId)?.name ?? t('favorites.title');
    showToast({ message: error ? t(`refusal.${error}`) : t('favorites.movedToFolder', { name }) });
  }

  return function getFavoriteHandlers(favorite, siblings = [favorite]) {
    const { id, spaceId, url, title } = favorite;
    const header = <PageHeader spaceId={spaceId} url={url} title={title} />;
    const openFavorite = () => openPage(openInCurrentTab, favorite);
    const reorderActions = getReorderActions(siblings, siblings.indexOf(favorite));
    const mainActions = [
      { label: t('favorites.open'), iconName: 'globe-outline', onPress: openFavorite },
      {
        label: t('favorites.openInNewTab'),
        iconName: 'add-circle-outline',
        onPress: () => openPage(openInNewTab, favorite)
      },
      {
        label: t('common.rename'),
        iconName: 'pencil-outline',
        onPress: () => promptRename(favorite)
      },
      {
        label: t('folderActions.move'),
        iconName: 'folder-outline',
        hasDisclosure: true,
        onPress: () => moveToFolder(favorite)
      }
    ];
    const reorderMenuAction = reorderActions.length > 0 && {
      label: t('reorder.title'),
      iconName: 'swap-horizontal',
      hasDisclosure: true,
      onPress: () => showActions({ header, actions: reorderActions })
    };
    const deleteAction = {
      label: t('common.delete'),
      iconName: 'trash-outline',
      isDestructive: true,
      onPress: () => showUndoToast(t('favorites.deleted'), actions.deleteFavorite(id))
    };

    return {
      openFavorite,
      showMenu: () =>
        showActions({ header, actions: [...mainActions, reorderMenuAction, deleteAction] }),
      accessibilityProps: getAccessibilityActionProps([
        ...mainActions,
        ...reorderActions,
        deleteAction
      ])
    };
  };
}
