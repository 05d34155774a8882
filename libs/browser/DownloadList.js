import { createStore } from 'zustand/vanilla';

/**
 * Tracks downloads from their start until the share sheet has closed, and deletes their files.
 * A download is `{ id, sessionId, dataStoreId, fileName, fileUri, state }`, where `state` is
 * 'started', 'finished', 'sharing' or 'failed'.
 */
export function createDownloadList(files) {
  const list = createStore(() => ({ downloads: [] }));
  const getDownloads = () => list.getState().downloads;

  function updateDownloads(isTarget, changes) {
    if (!getDownloads().some(isTarget)) return;
    list.setState({
      downloads: getDownloads().map((download) =>
        isTarget(download) ? { ...download, ...changes } : download
      )
    });
  }

  function removeDownloads(isTarget) {
    const removedDownloads = getDownloads().filter(isTarget);
    if (removedDownloads.length === 0) return;
    list.setState({ downloads: getDownloads().filter((download) => !isTarget(download)) });
    for (const { fileUri } of removedDownloads) {
      // A file that cannot be deleted now is deleted at the next launch.
      if (fileUri) files.deleteDownload(fileUri).catch(() => {});
    }
  }

  const isRunningIn = (sessionId) => (download) =>
    download.sessionId === sessionId && download.state === 'started';

  return Object.assign(list, {
    removeDownloads,
    hasRunningDownload: (sessionId) => getDownloads().some(isRunningIn(sessionId)),

    /** The engine cancels the downloads of a destroyed web view without an event. */
    failRunningDownloads: (sessionId) =>
      updateDownloads(isRunningIn(sessionId), { state: 'failed' }),

    handleDownloadEvent(session, { downloadIdentifier: id, state, fileName, fileUri }) {
      const { id: sessionId, dataStoreId } = session;
      const otherDownloads = getDownloads().filter((download) => download.id !== id);
      list.setState({
        downloads: [...otherDownloads, { id, sessionId, dataStoreId, fileName, fileUri, state }]
      });
    },

    /** Opens the share sheet, unless one is open. If that fails, the download stays available. */
    async shareDownload(id) {
      if (getDownloads().some((download) => download.state === 'sharing')) return;
      const isTarget = (download) => download.id === id;
      updateDownloads(isTarget, { state: 'sharing' });
      try {
        await files.shareDownload(getDownloads().find(isTarget).fileUri);
        removeDownloads(isTarget);
      } catch {
        updateDownloads(isTarget, { state: 'finished' });
      }
    }
  });
}
