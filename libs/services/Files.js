import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The downloads patch writes each file to Caches/Downloads/<identifier>/<name>.
const DOWNLOAD_URI_PATTERN = /\/Downloads\/([0-9A-F-]{36})\/[^/]+$/;
// WebKit copies uploads to tmp/WK…, and the document picker copies to tmp/<bundle id>-Inbox.
const TEMPORARY_COPY_NAME_PATTERN = /^WK|-Inbox$/;

const downloadDirectory = new Directory(Paths.cache, 'Downloads');
const exportDirectory = new Directory(Paths.cache, 'Exports');
const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export function shareDownload(fileUri) {
  return shareAsync(fileUri);
}

export async function deleteDownload(fileUri) {
  const match = DOWNLOAD_URI_PATTERN.exec(fileUri);
  if (match) deleteIfExists(new Directory(downloadDirectory, match[1]));
}

export async function clearTemporaryFiles() {
  deleteIfExists(downloadDirectory);
  deleteIfExists(exportDirectory);
  temporaryDirectory
    .list()
    .filter((entry) => TEMPORARY_COPY_NAME_PATTERN.test(entry.name))
    .forEach(deleteIfExists);
}

/** The picker returns a copy, so `release` leaves the user's file untouched. */
export async function pickFile() {
  const { canceled, result: file } = await File.pickFileAsync();
  if (canceled) return null;
  return {
    name: file.name,
    size: file.size,
    readText: () => file.text(),
    release: () => deleteIfExists(file)
  };
}

export async function shareTextFile(fileName, text) {
  exportDirectory.create({ idempotent: true });
  const file = new File(exportDirectory, fileName);
  try {
    file.write(text);
    await shareAsync(file.uri);
  } finally {
    deleteIfExists(file);
  }
}
