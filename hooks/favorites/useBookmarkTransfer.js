import { useTranslation } from 'react-i18next';
import ImportProgressSheet from '../../components/favorites/ImportProgressSheet';
import { serializeBookmarkFile } from '../../libs/domain/BookmarkFile';
import { readBookmarkFile } from '../../libs/domain/BookmarkImport';
import { selectFavorites } from '../../libs/store/Selectors';
import useSpaceUnlock from '../spaces/useSpaceUnlock';
import { useBrowserStoreApi } from '../useBrowserStore';
import useExclusiveTask from '../useExclusiveTask';
import useServices from '../useServices';
import useSheets from '../useSheets';
import useToast from '../useToast';

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function describeSkippedLinks({ duplicateCount, nonWebLinkCount, skippedCount }, t) {
  const lines = [
    duplicateCount > 0 && t('bookmarks.duplicates', { count: duplicateCount }),
    nonWebLinkCount > 0 && t('bookmarks.nonWebLinks', { count: nonWebLinkCount }),
    skippedCount > 0 && t('bookmarks.longLinks', { count: skippedCount })
  ];
  return lines.filter(Boolean).join('\n') || t('bookmarks.complete');
}

/** Returns `importBookmarks()` and `exportFavorites(favorites, folders)` for a space. */
export default function useBookmarkTransfer(spaceId) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { files } = useServices();
  const { dismissSheets, showChoice, showSheet } = useSheets();
  const { showToast } = useToast();
  const ensureUnlocked = useSpaceUnlock();
  const runExclusively = useExclusiveTask();

  function showRefusal(error) {
    showChoice({
      iconName: 'alert-circle',
      title: t('bookmarks.importFailed'),
      message: t(`bookmarks.error.${error}`)
    });
  }

  async function saveLinks({ links, nonWebLinkCount }) {
    const { importFavorites, flush } = store.getState().actions;
    const previousCount = selectFavorites(store.getState(), spaceId).length;
    const counts = importFavorites(spaceId, links);
    await flush();
    // A rejected write is rolled back, and the store has already reported it.
    if (selectFavorites(store.getState(), spaceId).length !== previousCount + counts.addedCount) {
      dismissSheets();
      return;
    }
    showChoice({
      iconName: 'checkmark-circle',
      title:
        counts.addedCount > 0
          ? t('bookmarks.imported', { count: counts.addedCount })
          : t('bookmarks.nothingImported'),
      message: describeSkippedLinks({ ...counts, nonWebLinkCount }, t)
    });
  }

  /** Dismissing the progress sheet cancels the import. */
  async function importFile(file) {
    const dismissal = showSheet(ImportProgressSheet, { fileName: file.name });
    const result = await Promise.race([dismissal, readBookmarkFile(file, yieldToEventLoop)]);
    if (result?.error) showRefusal(result.error);
    else if (result) await saveLinks(result);
  }

  async function pickAndImportFile() {
    let file;
    try {
      file = await files.pickFile();
      // The space locks if the app enters the background while the picker is open.
      if (file && (await ensureUnlocked(spaceId))) await importFile(file);
    } catch {
      showRefusal('unreadable');
    } finally {
      file?.release();
    }
  }

  async function shareFavorites(favorites, folders) {
    try {
      const html = serializeBookmarkFile(favorites, folders);
      await files.shareTextFile(`${t('bookmarks.exportFileName')}.html`, html);
    } catch {
      showToast({ message: t('bookmarks.exportFailed') });
    }
  }

  return {
    importBookmarks: () => runExclusively(pickAndImportFile),
    exportFavorites: (favorites, folders) =>
      runExclusively(() => shareFavorites(favorites, folders))
  };
}
