import { useTranslation } from 'react-i18next';
import SpaceListSheet from '../../components/spaces/SpaceListSheet';
import { selectSpace } from '../../libs/store/Selectors';
import useSpaceUnlock from '../spaces/useSpaceUnlock';
import { useBrowserStoreApi } from '../useBrowserStore';
import useSheets from '../useSheets';
import useToast from '../useToast';
import useTabLimit from './useTabLimit';

/** Returns `moveTabToOtherSpace(tab)`, which asks for the destination and moves `tab` there. */
export default function useTabMove() {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const ensureUnlocked = useSpaceUnlock();
  const runWithinTabLimit = useTabLimit();

  return async function moveTabToOtherSpace(tab) {
    const { spaces, actions } = store.getState();
    const spaceId = await showSheet(SpaceListSheet, {
      title: t('spacePicker.moveTitle'),
      message: t('spacePicker.moveMessage'),
      spaces: spaces.filter((space) => space.id !== tab.spaceId)
    });
    if (!spaceId || !(await ensureUnlocked(spaceId))) return;

    const result = await runWithinTabLimit(spaceId, () => actions.moveTabToSpace(tab.id, spaceId));
    if (result?.error) return;
    const { name } = selectSpace(store.getState(), spaceId);
    showToast({ message: t('spacePicker.moved', { name }) });
  };
}
