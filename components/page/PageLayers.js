import { useStore } from 'zustand';
import useRuntime from '../../hooks/useRuntime';
import PageLayer from './PageLayer';

const getSessionKey = (session) => `${session.id}:${session.dataStoreId}`;

/**
 * Renders every live page in one keyed list. A preview that becomes a tab keeps its key, and so its
 * web view. The order is fixed, so that switching tabs moves no native view.
 */
export default function PageLayers() {
  const { pagePool } = useRuntime();
  const tabSessions = useStore(pagePool, (state) => state.tabSessions);
  const previewSessions = useStore(pagePool, (state) => state.previewSessions);
  const sessions = [...tabSessions, ...previewSessions].sort((first, second) =>
    first.id < second.id ? -1 : 1
  );

  return sessions.map((session) => (
    <PageLayer
      key={getSessionKey(session)}
      session={session}
      previewDepth={previewSessions.indexOf(session) + 1}
      isCovered={previewSessions.length > 0 && previewSessions.at(-1) !== session}
    />
  ));
}
