import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import useTabLimit from './tabs/useTabLimit';
import useToast from './useToast';

/**
 * Returns `showUndoToast(message, actionResult, spaceId)`. It does nothing if `actionResult` has no
 * `undo`. Pass `spaceId` if `undo` reopens tabs, so that a full space can offer to make room.
 */
export default function useUndoToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runWithinTabLimit = useTabLimit();

  return useCallback(
    (message, { undo }, spaceId) => {
      if (!undo) return;
      showToast({
        message,
        actionLabel: t('common.undo'),
        onAction: async () => {
          const { error } = await runWithinTabLimit(spaceId, undo);
          if (error && error !== 'tabLimit') showToast({ message: t(`refusal.${error}`) });
        }
      });
    },
    [runWithinTabLimit, showToast, t]
  );
}
