import { Directory, File, Paths } from 'expo-file-system';

// Favicon names reveal visited hosts, and Caches is excluded from backups.
const faviconDirectory = new Directory(Paths.cache, 'Favicons');
const faviconUriPrefix = Paths.join(faviconDirectory, '/');

export async function listFavicons() {
  return faviconDirectory.exists ? faviconDirectory.info().files : [];
}

export async function saveFavicon(name, base64Png) {
  faviconDirectory.create({ idempotent: true });
  new File(faviconDirectory, name).write(base64Png, { encoding: 'base64' });
}

export async function deleteFavicons(names) {
  for (const name of names) {
    const file = new File(faviconDirectory, name);
    if (file.exists) file.delete();
  }
}

/** Called for every list row, so it creates no native File object. */
export function getFaviconUri(name) {
  return faviconUriPrefix + name;
}
