import { useEffect } from 'react';
import useBrowserStore from '../useBrowserStore';
import useRuntime from '../useRuntime';
import useServices from '../useServices';

const ARCHIVE_CHECK_INTERVAL_MS = 10 * 60 * 1000;
const RECONNECT_ERROR_KINDS = ['offline', 'connectionLost'];

/** Connects the app's state to launch, foreground, background, memory and network events. */
export default function useAppLifecycle() {
  const { files, lifecycle, linking, network } = useServices();
  const { browserStore, interfaceStore, pagePool } = useRuntime();
  const { actions } = browserStore.getState();
  const isReady = useBrowserStore((state) => state.status === 'ready');

  useEffect(() => {
    actions.load();
    files.clearTemporaryFiles();
  }, [actions, files]);

  useEffect(() => {
    const setIncomingLink = (incomingLink) => interfaceStore.setState({ incomingLink });
    linking.getInitialUrl().then((link) => link && setIncomingLink(link));
    return linking.subscribeToUrls(setIncomingLink);
  }, [interfaceStore, linking]);

  useEffect(() => {
    if (!isReady) return undefined;
    actions.loadDeferred();
    const archiveTimer = setInterval(actions.archiveStaleTabs, ARCHIVE_CHECK_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToAppState((appState) => {
      if (appState === 'active') actions.archiveStaleTabs();
      else actions.flush();
      if (appState === 'background') actions.lockSpaces();
    });
    return () => {
      clearInterval(archiveTimer);
      unsubscribe();
    };
  }, [actions, isReady, lifecycle]);

  useEffect(
    () => lifecycle.subscribeToMemoryWarnings(pagePool.discardHiddenTabs),
    [lifecycle, pagePool]
  );

  useEffect(
    () =>
      network.subscribeToConnectivity((isConnected) => {
        if (!isConnected) return;
        for (const session of pagePool.getSessions()) {
          const { error } = session.status.getState();
          if (RECONNECT_ERROR_KINDS.includes(error?.kind)) session.reloadPage();
        }
      }),
    [network, pagePool]
  );
}
