const path = require('node:path');
const { readJsonFile, writeJsonFile } = require('./JsonFile');

/** A string map that is written to `filePath` on every change. */
function openFileMap(filePath) {
  const entries = new Map(readJsonFile(filePath, []));
  return {
    listKeys: () => [...entries.keys()],
    getValue: (key) => entries.get(key) ?? null,
    setEntries(newEntries) {
      newEntries.forEach(([key, value]) => entries.set(key, value));
      writeJsonFile(filePath, [...entries]);
    },
    removeKeys(keys) {
      keys.forEach((key) => entries.delete(key));
      writeJsonFile(filePath, [...entries]);
    }
  };
}

/** What the app's container holds on the phone: records, favicons and finished downloads. */
function openAppFiles(directory) {
  const storage = openFileMap(path.join(directory, 'storage.json'));
  const favicons = openFileMap(path.join(directory, 'favicons.json'));
  const downloads = new Map();
  const handlers = {
    getAllKeys: storage.listKeys,
    multiGet: (keys) => keys.map((key) => [key, storage.getValue(key)]),
    multiSet: storage.setEntries,
    multiRemove: storage.removeKeys,
    listFavicons: favicons.listKeys,
    saveFavicon: (name, base64Png) => favicons.setEntries([[name, base64Png]]),
    deleteFavicons: favicons.removeKeys,
    readDownload: (fileUri) => downloads.get(fileUri),
    deleteDownload: (fileUri) => void downloads.delete(fileUri),
    clearTemporaryFiles: () => downloads.clear()
  };
  return { storage, favicons, downloads, handlers };
}

module.exports = { openAppFiles };
