import { parse as parseHost } from 'tldts';

import { SEARCH_ENGINES } from '../../constants/SettingOptions';
import { normalizeWebUrl } from './WebUrl';

// Spans the first to the last visible character. Pasted text is often wrapped in zero-width or
// bidirectional control characters, which String.prototype.trim() keeps.
const VISIBLE_TEXT_PATTERN =
  /[^\s\u200b-\u200f\u202a-\u202e\u2066-\u2069](?:[^]*[^\s\u200b-\u200f\u202a-\u202e\u2066-\u2069])?/;
const WEB_SCHEME_PATTERN = /^(https?):\/+/i;
// Schemes and search operators whose argument can contain "@" and so resembles user info.
const NON_WEB_PREFIX_PATTERN =
  /^(?:javascript|data|file|blob|about|mailto|sms|tel|sip|xmpp|facetime|from|to|cc|site|intext):/i;
const AUTHORITY_PATTERN = /^[^/\\?#]*/;
const EMAIL_ADDRESS_PATTERN = /^[^:/]*@[^:/]*$/;
const IPV4_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}\.?$/;
const RESERVED_HOST_PATTERN = /^localhost$|\.(?:test|example|local|localhost)$/;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Whether `url` has a host that can be typed without a scheme. `authority` is the typed form. */
function hasRecognizedHost(url, authority) {
  const host = new URL(url).hostname.replace(/\.$/, '');
  if (host.startsWith('[') || RESERVED_HOST_PATTERN.test(host)) return true;
  if (IPV4_PATTERN.test(host)) {
    // The URL class also expands numbers such as "123" and "1.2" to IPv4 addresses.
    const typedHost = authority.slice(authority.lastIndexOf('@') + 1).split(':')[0];
    return IPV4_PATTERN.test(typedHost.normalize('NFKC').replace(/\u3002/g, '.'));
  }
  return host.includes('.') && parseHost(host, { extractHostname: false }).isIcann === true;
}

function parseUrl(input) {
  const schemeMatch = WEB_SCHEME_PATTERN.exec(input);
  const address = schemeMatch ? input.slice(schemeMatch[0].length) : input;
  const [authority] = AUTHORITY_PATTERN.exec(address);
  if (/\s/.test(authority)) return null;
  if (schemeMatch) return normalizeWebUrl(`${schemeMatch[1]}://${address}`);

  if (NON_WEB_PREFIX_PATTERN.test(address)) return null;
  if (authority.includes('@') && EMAIL_ADDRESS_PATTERN.test(address)) return null;
  const url = normalizeWebUrl(`https://${address}`);
  return url && hasRecognizedHost(url, authority) ? url : null;
}

function getVisibleText(text) {
  return VISIBLE_TEXT_PATTERN.exec(text)?.[0] ?? '';
}

/** encodeURIComponent() throws on a lone surrogate, so it is replaced with U+FFFD. */
function encodeQuery(query) {
  const wellFormedQuery = query.replace(SURROGATE_PATTERN, (match) =>
    match.length === 2 ? match : '\ufffd'
  );
  return encodeURIComponent(wellFormedQuery.replace(/\s+/g, ' '));
}

/** Returns { type: 'url', url }, { type: 'search', query } or { type: 'empty' }. */
export function parseAddressInput(text) {
  const input = getVisibleText(text);
  if (!input) return { type: 'empty' };
  const url = parseUrl(input);
  return url ? { type: 'url', url } : { type: 'search', query: input };
}

/** The URL to load for typed `text`, or null if it is empty. `searchEngine` keys SEARCH_ENGINES. */
export function resolveAddressInput(text, searchEngine) {
  const { type, url, query } = parseAddressInput(text);
  if (type === 'empty') return null;
  if (type === 'url') {
    return { url, isSearch: false, isSchemeAdded: !WEB_SCHEME_PATTERN.test(getVisibleText(text)) };
  }
  const searchUrl = SEARCH_ENGINES[searchEngine].queryUrl + encodeQuery(query);
  return { url: searchUrl, isSearch: true, isSchemeAdded: false };
}
