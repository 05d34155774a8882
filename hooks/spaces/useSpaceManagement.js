import { useTranslation } from 'react-i18next';
import { useActions } from '../useBrowserStore';
import useExclusiveTask from '../useExclusiveTask';
import useSheets from '../useSheets';
import useToast from '../useToast';
import { useOwnerAuthentication } from './useSpaceUnlock';

/** The editor's actions that apply at once. `confirmDeletion()` resolves with true if it deleted. */
export default function useSpaceManagement({ id, name }, colorHex) {
  const { t } = useTranslation();
  const { deleteSpace, setSpaceLock, signOutOfSpace } = useActions();
  const { confirmAction } = useSheets();
  const { showToast } = useToast();
  const authenticateOwner = useOwnerAuthentication();
  const runExclusively = useExclusiveTask();

  function changeLock(requiresAuthentication) {
    const promptMessage = requiresAuthentication
      ? t('spaceEditor.lockPrompt', { name })
      : t('spaceEditor.removeLockPrompt', { name });
    return runExclusively(async () => {
      if (await authenticateOwner(promptMessage)) setSpaceLock(id, requiresAuthentication);
    });
  }

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      colorHex,
      isDestructive: true,
      iconName: 'log-out',
      title: t('spaceEditor.signOutTitle', { name }),
      message: t('spaceEditor.signOutMessage'),
      confirmLabel: t('spaceEditor.signOutConfirm')
    });
    if (!isConfirmed) return;
    const { error } = signOutOfSpace(id);
    showToast({ message: error ? t(`refusal.${error}`) : t('spaceEditor.signedOut', { name }) });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      colorHex,
      isDestructive: true,
      iconName: 'trash',
      title: t('spaceEditor.deleteTitle', { name }),
      message: t('spaceEditor.deleteMessage'),
      confirmLabel: t('common.delete')
    });
    if (!isConfirmed) return false;
    const { error } = deleteSpace(id);
    showToast({ message: error ? t(`refusal.${error}`) : t('spaceEditor.deleted', { name }) });
    return !error;
  }

  return { changeLock, confirmSignOut, confirmDeletion };
}
