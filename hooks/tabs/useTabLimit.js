import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { useActions } from '../useBrowserStore';
import useSheets from '../useSheets';
import useToast from '../useToast';

/**
 * Returns `runWithinTabLimit(spaceId, addTab)`. If the store action `addTab` is refused because the
 * space is full, it offers to archive the oldest tabs and runs `addTab` again. The promise resolves
 * with the last result of `addTab`.
 */
export default function useTabLimit() {
  const { t } = useTranslation();
  const { archiveOldestTabs } = useActions();
  const { confirmAction } = useSheets();
  const { showToast } = useToast();

  return useCallback(
    async (spaceId, addTab) => {
      const result = addTab();
      if (result?.error !== 'tabLimit') return result;
      if (spaceId === PRIVATE_SPACE_ID) {
        showToast({ message: t('tabLimit.private') });
        return result;
      }

      const isConfirmed = await confirmAction({
        iconName: 'archive',
        title: t('tabLimit.title'),
        message: t('tabLimit.message'),
        confirmLabel: t('tabLimit.archive')
      });
      if (!isConfirmed) return result;

      const { count } = archiveOldestTabs(spaceId);
      showToast({
        message: count > 0 ? t('notice.tabsArchived', { count }) : t('tabLimit.allPinned')
      });
      return addTab();
    },
    [archiveOldestTabs, confirmAction, showToast, t]
  );
}
