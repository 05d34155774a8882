import { createStore } from 'zustand/vanilla';
import { createBrowserStore } from '../store/BrowserStore';
import { selectSpaceSequence } from '../store/Selectors';
import { createDownloadList } from './DownloadList';
import { createPagePool } from './PagePool';

/** Creates the app's state: the persisted `browserStore`, and the stores that live in memory. */
export function createRuntime({ storage, webEngine, favicons, files }) {
  const interfaceStore = createStore(() => ({
    isAddressEntryOpen: false,
    /** A link from another app that is waiting for the Browser screen. */
    incomingLink: null,
    /** The store's notices that have not been shown yet. */
    notices: []
  }));

  const browserStore = createBrowserStore({
    storage,
    webEngine,
    favicons,
    onNotice: (notice) =>
      interfaceStore.setState(({ notices }) => ({ notices: [...notices, notice] }))
  });

  const downloadList = createDownloadList(files);
  const pagePool = createPagePool({
    browserStore,
    hasRunningDownload: downloadList.hasRunningDownload,
    onSessionDisposed: (session) => downloadList.failRunningDownloads(session.id)
  });

  // A download does not outlive its deleted space or its private session.
  browserStore.subscribe((state) => {
    downloadList.removeDownloads(({ dataStoreId }) =>
      selectSpaceSequence(state).every((space) => space.dataStoreId !== dataStoreId)
    );
  });

  return { browserStore, interfaceStore, pagePool, downloadList };
}
