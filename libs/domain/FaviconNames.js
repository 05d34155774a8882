import { getDisplayHost } from './WebUrl';

const UNSAFE_CHARACTER_PATTERN = /[^a-z0-9.-]/g;

function escapeCharacter(character) {
  return `_${character.charCodeAt(0).toString(16).padStart(2, '0')}`;
}

/** The file name of the favicon that a space has for the host of `url`; null without a host. */
export function getFaviconName(spaceId, url) {
  const host = getDisplayHost(url);
  if (host === '') return null;
  return `${spaceId}_${host.replace(UNSAFE_CHARACTER_PATTERN, escapeCharacter)}.png`;
}

export function isFaviconOfSpace(faviconName, spaceId) {
  return faviconName.startsWith(`${spaceId}_`);
}

/** The entries of `faviconNames` that no tab, favorite or visit in `records` refers to. */
export function findUnusedFavicons({ tabs, favorites, history }, faviconNames) {
  const unusedNames = new Set(faviconNames);
  for (const collection of [tabs, favorites, history]) {
    for (let index = 0; index < collection.length && unusedNames.size > 0; index++) {
      unusedNames.delete(getFaviconName(collection[index].spaceId, collection[index].url));
    }
  }
  return [...unusedNames];
}
