import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import useSpaceSwitch from '../spaces/useSpaceSwitch';
import useSpaceUnlock from '../spaces/useSpaceUnlock';
import useRuntime from '../useRuntime';
import useSheets from '../useSheets';
import useToast from '../useToast';

/** Shows the store's notices. `onViewArchive` navigates to the current space's Archive. */
export default function useNotices(onViewArchive) {
  const { t } = useTranslation();
  const { interfaceStore } = useRuntime();
  const { showChoice } = useSheets();
  const { showToast } = useToast();
  const switchToSpace = useSpaceSwitch();
  const ensureUnlocked = useSpaceUnlock();
  const notices = useStore(interfaceStore, (state) => state.notices);

  async function viewArchive(spaceId) {
    if ((await ensureUnlocked(spaceId)) && (await switchToSpace(spaceId))) onViewArchive();
  }

  const showNotice = useEffectEvent((notice) => {
    switch (notice.type) {
      case 'saveFailed':
        showToast({ message: t('notice.saveFailed') });
        break;
      case 'tabsArchived':
        showToast({
          message: t('notice.tabsArchived', { count: notice.count }),
          actionLabel: t('notice.view'),
          onAction: () => viewArchive(notice.spaceId)
        });
        break;
      case 'dataUnreadable':
        showChoice({
          iconName: 'warning',
          title: t('notice.unreadableTitle'),
          message: t('notice.unreadableMessage')
        });
        break;
    }
  });

  useEffect(() => {
    if (notices.length === 0) return;
    interfaceStore.setState((state) => ({ notices: state.notices.slice(notices.length) }));
    notices.forEach((notice) => showNotice(notice));
  }, [interfaceStore, notices]);
}
