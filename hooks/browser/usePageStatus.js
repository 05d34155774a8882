import { useStore } from 'zustand';
import { selectShownTabId } from '../../libs/browser/PageSelectors';
import { EMPTY_PAGE_STATUS } from '../../libs/browser/PageStatus';
import useBrowserStore from '../useBrowserStore';
import useDeviceSettings from '../useDeviceSettings';
import useRuntime from '../useRuntime';

/** Returns the live session of the page that `spaceId` shows, or undefined. */
export function useShownSession(spaceId) {
  const tabId = useBrowserStore((state) => selectShownTabId(state, spaceId));
  return useStore(useRuntime().pagePool, ({ tabSessions }) =>
    tabSessions.find((session) => session.id === tabId)
  );
}

/** Reads the status of `session`, which may be undefined, through `selector`. */
export default function usePageStatus(session, selector) {
  return useStore(session?.status ?? EMPTY_PAGE_STATUS, selector);
}

/** The bar stays expanded under VoiceOver. */
export function useIsBarCollapsed(session) {
  const { isScreenReaderEnabled } = useDeviceSettings();
  return usePageStatus(session, (status) => status.isBarCollapsed && !isScreenReaderEnabled);
}
