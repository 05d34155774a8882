import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import FolderListSheet from '../../components/common/FolderListSheet';
import IconBadge from '../../components/common/IconBadge';
import SheetHeader from '../../components/common/SheetHeader';
import { selectFolders } from '../../libs/store/Selectors';
import { useBrowserStoreApi } from '../useBrowserStore';
import useSheets from '../useSheets';

/**
 * Returns the folder sheets that tabs and favorites share.
 *
 * - `promptNewFolder(spaceId)` resolves with the new folder's id, or undefined on dismissal.
 * - `showFolderActions(folder)` offers to rename or delete `folder`.
 * - `chooseFolder({ spaceId, selectedFolderId })` resolves with a folder's id, null for no folder,
 *   or undefined on dismissal.
 */
export default function useFolderActions() {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { confirmAction, promptText, showActions, showSheet } = useSheets();

  return useMemo(() => {
    const { createFolder, renameFolder, deleteFolder } = store.getState().actions;

    async function promptNewFolder(spaceId) {
      const result = await promptText({
        title: t('folderActions.newFolder'),
        label: t('folderActions.name'),
        submitLabel: t('folderActions.create'),
        onSubmit: (name) => createFolder(spaceId, name)
      });
      return result?.folderId;
    }

    function promptRename(folder) {
      promptText({
        title: t('folderActions.rename'),
        label: t('folderActions.name'),
        initialText: folder.name,
        onSubmit: (name) => renameFolder(folder.id, name)
      });
    }

    async function confirmDelete(folder) {
      const isConfirmed = await confirmAction({
        iconName: 'folder',
        title: t('folderActions.deleteTitle', { name: folder.name }),
        message: t('folderActions.deleteMessage'),
        confirmLabel: t('folderActions.delete'),
        isDestructive: true
      });
      if (isConfirmed) deleteFolder(folder.id);
    }

    function showFolderActions(folder) {
      showActions({
        header: <SheetHeader title={folder.name} leading={<IconBadge iconName="folder" />} />,
        actions: [
          {
            label: t('common.rename'),
            iconName: 'pencil-outline',
            onPress: () => promptRename(folder)
          },
          {
            label: t('folderActions.delete'),
            iconName: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmDelete(folder)
          }
        ]
      });
    }

    async function chooseFolder({ spaceId, selectedFolderId }) {
      let choice;
      await showSheet(FolderListSheet, {
        folders: selectFolders(store.getState(), spaceId),
        selectedFolderId,
        onChoose: (folderId) => (choice = folderId),
        onNewFolder: () => (choice = promptNewFolder(spaceId))
      });
      return choice;
    }

    return { promptNewFolder, showFolderActions, chooseFolder };
  }, [confirmAction, promptText, showActions, showSheet, store, t]);
}
