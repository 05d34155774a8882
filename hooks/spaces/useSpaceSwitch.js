import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIVATE_SPACE_ID } from '../../constants/SpacePresets';
import { getSpaceName } from '../../libs/format/SpaceName';
import { selectCurrentSpaceId, selectOpenTabs, selectSpace } from '../../libs/store/Selectors';
import { useBrowserStoreApi } from '../useBrowserStore';
import useServices from '../useServices';
import useSheets from '../useSheets';

/**
 * Returns `switchToSpace(spaceId)`, which resolves with true once `spaceId` is the current space.
 * Leaving Private with open tabs asks first; dismissing that question stays in Private.
 */
export default function useSpaceSwitch() {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { accessibility, haptics } = useServices();
  const { showChoice } = useSheets();

  return useCallback(
    async (spaceId) => {
      const state = store.getState();
      if (spaceId === selectCurrentSpaceId(state)) return true;

      let privateTabsChoice = 'keep';
      if (state.isPrivateActive && selectOpenTabs(state, PRIVATE_SPACE_ID).length > 0) {
        privateTabsChoice = await showChoice({
          iconName: 'flame',
          title: t('leavePrivate.title'),
          message: t('leavePrivate.message'),
          choices: [
            { label: t('leavePrivate.erase'), value: 'erase', variant: 'destructive' },
            { label: t('leavePrivate.keep'), value: 'keep', variant: 'surface' }
          ]
        });
      }
      const space = selectSpace(store.getState(), spaceId);
      if (!privateTabsChoice || !space) return false;

      state.actions.switchSpace(spaceId);
      if (privateTabsChoice === 'erase') state.actions.erasePrivateSession();
      haptics.playLightImpact();
      accessibility.announce(getSpaceName(space, t));
      return true;
    },
    [accessibility, haptics, showChoice, store, t]
  );
}
