import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsSpaceLocked, selectSpace } from '../../libs/store/Selectors';
import { useBrowserStoreApi } from '../useBrowserStore';
import useServices from '../useServices';
import useToast from '../useToast';

/** Returns `authenticateOwner(promptMessage)`, which resolves with true after Face ID or the passcode. */
export function useOwnerAuthentication() {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { showToast } = useToast();

  return useCallback(
    async (promptMessage) => {
      const result = await authentication.authenticate(promptMessage);
      if (result === 'unavailable') showToast({ message: t('lock.unavailable') });
      return result === 'success';
    },
    [authentication, showToast, t]
  );
}

/** Returns `ensureUnlocked(spaceId)`, which authenticates if needed and resolves with the outcome. */
export default function useSpaceUnlock() {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const authenticateOwner = useOwnerAuthentication();

  return useCallback(
    async (spaceId) => {
      const state = store.getState();
      if (!selectIsSpaceLocked(state, spaceId)) return true;
      const { name } = selectSpace(state, spaceId);
      const isAuthenticated = await authenticateOwner(t('lock.prompt', { name }));
      if (isAuthenticated) state.actions.unlockSpace(spaceId);
      return isAuthenticated;
    },
    [authenticateOwner, store, t]
  );
}
