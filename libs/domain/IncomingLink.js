import { normalizeWebUrl } from './WebUrl';

const LAUNCH_LINK_PATTERN =
  /^facet:\/*$|^(?!https?:)[\w.+-]+:\/\/expo-development-client(?:[/?]|$)/i;
const OPEN_LINK_PATTERN = /^facet:\/\/open\/?\?(?:[^&]*&)*?url=([^]*)$/i;
// A target that was appended without percent-encoding: its "&" belongs to its own query.
const UNENCODED_QUERY_PATTERN = /^https?:\/\/[^?&]*\?[^&]*=/i;

function extractTarget(link) {
  const value = OPEN_LINK_PATTERN.exec(link)?.[1];
  if (value === undefined) return link;
  if (UNENCODED_QUERY_PATTERN.test(value)) return value;
  try {
    return decodeURIComponent(value.split('&')[0]).trim();
  } catch {
    return null;
  }
}

/**
 * Parses a link from another app: an http(s) URL or facet://open?url=<http(s) URL>.
 * Returns { type: 'url', url }, { type: 'refused' }, or { type: 'none' } for a plain launch.
 */
export function parseIncomingLink(link) {
  if (!link || LAUNCH_LINK_PATTERN.test(link)) return { type: 'none' };
  const url = normalizeWebUrl(extractTarget(link));
  return url ? { type: 'url', url } : { type: 'refused' };
}
