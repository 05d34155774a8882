import { isWebUrl } from './WebUrl';

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):/i;
const EMPTY_DOCUMENT_PATTERN = /^about:(?:blank|srcdoc)(?:[?#]|$|%23)/i;
// http, https and about reach this list only in a form that cannot load, such as without a host.
const BLOCKED_SCHEMES = ['file', 'javascript', 'facet', 'about', 'http', 'https'];

/** Returns 'load', 'external' (another app handles the URL, once the user agrees) or 'block'. */
export function decideNavigation({ url, isTopFrame }) {
  if (isWebUrl(url) || EMPTY_DOCUMENT_PATTERN.test(url)) return 'load';
  const scheme = SCHEME_PATTERN.exec(url)?.[1].toLowerCase();
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) return 'block';
  if (scheme === 'blob') return 'load';
  // A top-level data: document has no host to show, so it could imitate any site.
  if (scheme === 'data') return isTopFrame ? 'block' : 'load';
  return isTopFrame ? 'external' : 'block';
}
