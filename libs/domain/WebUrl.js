import punycode from 'punycode/punycode.js';

import { MAX_STORED_URL_LENGTH } from '../../constants/Limits';

// Captures the scheme, user info, host and port. The URL class is too slow on Hermes for code
// that runs once per list row, so only normalizeWebUrl() uses it, and only where it must.
const ORIGIN_PATTERN =
  /^(https?):\/\/([^/\\?#]*@)?(\[[\da-f:.]+\]|[^\s/\\?#:@[\]]{1,253})(?::(\d*))?(?=[/\\?#]|$)/i;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
// Soft hyphen, zero-width space, word joiner, variation selectors: IDNA removes them from a host.
const IGNORED_HOST_CHARACTER_PATTERN = /\u00ad|\u200b|\u2060|[\ufe00-\ufe0f]/g;
const ASCII_HOST_PATTERN = /^(?:\[[\da-f:.]+\]|(?:[\w-]+\.)*[\w-]+\.?)$/;
// A URL that the URL class would leave unchanged, unless it has a dot segment.
const CANONICAL_URL_PATTERN = /^https?:\/\/(?:[a-z\d-]+\.)+[a-z]+\/[\w!#$%&()*+,./:;=?@~-]*$/;
const DOT_SEGMENT_PATTERN = /\/(?:\.|%2e)/i;
const DEFAULT_PORTS = { http: '80', https: '443' };

function matchOrigin(url) {
  return typeof url === 'string' ? ORIGIN_PATTERN.exec(url) : null;
}

function toAsciiHost(host) {
  if (!NON_ASCII_PATTERN.test(host)) return host.toLowerCase();
  const mappedHost = host.replace(IGNORED_HOST_CHARACTER_PATTERN, '');
  return punycode.toASCII(mappedHost.normalize('NFKC').toLowerCase());
}

/** Whether `url` is an absolute http(s) URL with a host. */
export function isWebUrl(url) {
  return matchOrigin(url) !== null;
}

export function isSecureUrl(url) {
  return matchOrigin(url)?.[1].toLowerCase() === 'https';
}

/** The ASCII host without "www.", user info or port; '' if `url` is not a web URL. */
export function getDisplayHost(url) {
  const match = matchOrigin(url);
  if (!match) return '';
  const host = toAsciiHost(match[3]);
  return host.startsWith('www.') && host.includes('.', 4) ? host.slice(4) : host;
}

/** The scheme, host and non-default port; '' if `url` is not a web URL. */
export function getOrigin(url) {
  const match = matchOrigin(url);
  if (!match) return '';
  const scheme = match[1].toLowerCase();
  const port = match[4] && match[4] !== DEFAULT_PORTS[scheme] ? `:${match[4]}` : '';
  return `${scheme}://${toAsciiHost(match[3])}${port}`;
}

export function removeUserInfo(url) {
  const userInfo = matchOrigin(url)?.[2];
  return userInfo ? url.replace(`//${userInfo}`, '//') : url;
}

/** `url` without user info; null if it is not a web URL or exceeds MAX_STORED_URL_LENGTH. */
export function toStoredUrl(url) {
  if (!isWebUrl(url)) return null;
  const storedUrl = removeUserInfo(url);
  return storedUrl.length > MAX_STORED_URL_LENGTH ? null : storedUrl;
}

export function removeFragment(url) {
  const fragmentIndex = url.indexOf('#');
  return fragmentIndex === -1 ? url : url.slice(0, fragmentIndex);
}

/** The canonical form of an absolute http(s) URL, with a punycode host; null if it is invalid. */
export function normalizeWebUrl(text) {
  const match = matchOrigin(text);
  if (!match) return null;
  if (CANONICAL_URL_PATTERN.test(text) && !DOT_SEGMENT_PATTERN.test(text)) return text;
  const [origin, scheme, userInfo = '', host, port = ''] = match;
  try {
    // The URL class of the phone has no IDNA support, so it is given an ASCII host.
    const asciiHost = toAsciiHost(decodeURIComponent(host));
    if (!ASCII_HOST_PATTERN.test(asciiHost)) return null;
    const { href } = new URL(
      `${scheme}://${userInfo}${asciiHost}:${port}${text.slice(origin.length)}`
    );
    return isWebUrl(href) ? href : null;
  } catch {
    return null;
  }
}
