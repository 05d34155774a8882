import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import IconBadge from '../components/common/IconBadge';
import SheetHeader from '../components/common/SheetHeader';
import { selectFolders } from '../libs/store/Selectors';
import { useBrowserStoreApi } from './useBrowserStore';
import useSheets from './useSheets';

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
  const { confirmAction, promptText, showActions } = useSheets();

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
      await showActions({
        title: t('folderActions.move'),
        actions: [
          {
            label: t('folderActions.newFolder'),
            iconName: 'add-circle-outline',
            onPress: () => (choice = promptNewFolder(spaceId))
          },
          selectedFolderId && {
            label: t('folderActions.remove'),
            iconName: 'remove-circle-outline',
            onPress: () => (choice = null)
          },
          ...selectFolders(store.getState(), spaceId).map((folder) => ({
            key: folder.id,
            label: folder.name,
            iconName: 'folder-outline',
            isSelected: folder.id === selectedFolderId,
            onPress: () => (choice = folder.id)
          }))
        ]
      });
      return choice;
    }

    return { promptNewFolder, showFolderActions, chooseFolder };
  }, [confirmAction, promptText, showActions, store, t]);
}
