import { useMemo } from 'react';
import { selectCurrentSpaceId } from '../../libs/store/Selectors';
import useSpaceSwitch from '../spaces/useSpaceSwitch';
import useSpaceUnlock from '../spaces/useSpaceUnlock';
import useTabLimit from '../tabs/useTabLimit';
import useRuntime from '../useRuntime';

/**
 * Returns the ways to open a page. Each `open…` function resolves with true if the page opened.
 * `options.isSchemeAdded` marks an address to which the app added `https://`.
 */
export default function usePageOpener() {
  const { browserStore, interfaceStore, pagePool } = useRuntime();
  const runWithinTabLimit = useTabLimit();
  const switchToSpace = useSpaceSwitch();
  const ensureUnlocked = useSpaceUnlock();

  return useMemo(() => {
    const getCurrentSpaceId = () => selectCurrentSpaceId(browserStore.getState());
    const closeAddressEntry = () => interfaceStore.setState({ isAddressEntryOpen: false });

    async function openInNewTab(url, options) {
      const result = await runWithinTabLimit(getCurrentSpaceId(), () =>
        pagePool.openTab({ url, ...options })
      );
      if (!result.error) closeAddressEntry();
      return !result.error;
    }

    async function openInCurrentTab(url, options) {
      const session = pagePool.getVisibleSession();
      if (!session) return openInNewTab(url, options);
      session.loadUrl(url, options);
      closeAddressEntry();
      return true;
    }

    async function openInSpace(spaceId, url, options) {
      const isReady = (await ensureUnlocked(spaceId)) && (await switchToSpace(spaceId));
      return isReady && openInNewTab(url, options);
    }

    function startNewTab() {
      browserStore.getState().actions.showStartPanel(getCurrentSpaceId());
      interfaceStore.setState({ isAddressEntryOpen: true });
    }

    return { openInCurrentTab, openInNewTab, openInSpace, startNewTab };
  }, [browserStore, ensureUnlocked, interfaceStore, pagePool, runWithinTabLimit, switchToSpace]);
}
