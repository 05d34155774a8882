import { useTranslation } from 'react-i18next';
import { useActions } from '../useBrowserStore';
import useSheets from '../useSheets';
import useToast from '../useToast';

/** Returns `confirmClearHistory(space)`, which asks first and then deletes the visits of `space`. */
export default function useClearHistory() {
  const { t } = useTranslation();
  const { clearHistory } = useActions();
  const { confirmAction } = useSheets();
  const { showToast } = useToast();

  return async function confirmClearHistory(space) {
    const isConfirmed = await confirmAction({
      iconName: 'trash',
      title: t('history.clearTitle', { name: space.name }),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clearConfirm'),
      isDestructive: true
    });
    if (!isConfirmed) return;
    const { error } = clearHistory(space.id);
    showToast({ message: error ? t(`refusal.${error}`) : t('history.cleared') });
  };
}
