import { normalizeTitle } from './PageTitle';
import { normalizeWebUrl } from './WebUrl';

export const MAX_MESSAGE_LENGTH = 4000000;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_FAVICON_SIZE = 128;
const MAX_FAVICON_BASE64_LENGTH = 100000;
const MAX_LINK_LENGTH = 32768;

// The PNG signature, followed by the start of the header chunk.
const BASE64_PNG_PATTERN = /^iVBORw0KGgoAAAANSUhEU[A-Za-z\d+/]{11,}={0,2}$/;
const PNG_DIMENSION_OFFSETS = [16, 20];
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(?:-[a-z\d]{1,8}){0,4}$/i;

function parseText(value) {
  return typeof value === 'string' ? normalizeTitle(value.slice(0, MAX_TEXT_LENGTH)) : '';
}

/** The dimensions are checked because a small file can decode to a huge bitmap. */
function isSmallPng(base64Png) {
  if (typeof base64Png !== 'string' || base64Png.length > MAX_FAVICON_BASE64_LENGTH) return false;
  if (base64Png.length % 4 !== 0 || !BASE64_PNG_PATTERN.test(base64Png)) return false;
  const bytes = Uint8Array.from(atob(base64Png.slice(0, 32)), (byte) => byte.charCodeAt(0));
  const header = new DataView(bytes.buffer);
  return PNG_DIMENSION_OFFSETS.every((offset) => header.getUint32(offset) <= MAX_FAVICON_SIZE);
}

function parseLinkUrl(value) {
  return typeof value === 'string' && value.length <= MAX_LINK_LENGTH
    ? normalizeWebUrl(value)
    : null;
}

function parseArticle(article) {
  if (typeof article?.content !== 'string' || !article.content.trim()) return null;
  const lang = parseText(article.lang);
  return {
    title: parseText(article.title),
    byline: parseText(article.byline),
    siteName: parseText(article.siteName),
    lang: LANGUAGE_TAG_PATTERN.test(lang) ? lang : '',
    dir: article.dir === 'rtl' || article.dir === 'ltr' ? article.dir : '',
    content: article.content
  };
}

function parseJson(data) {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) return null;
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Validates a message from a page script; null if invalid. Any frame of any page can post one. */
export function parsePageMessage(data) {
  const message = parseJson(data);
  const type = message?.type;
  switch (type) {
    case 'title':
      return typeof message.title === 'string' ? { type, title: parseText(message.title) } : null;
    case 'favicon':
      return isSmallPng(message.base64Png) ? { type, base64Png: message.base64Png } : null;
    case 'readerable':
      return typeof message.isReaderable === 'boolean'
        ? { type, isReaderable: message.isReaderable }
        : null;
    case 'article':
      return { type, article: parseArticle(message.article) };
    case 'linkLongPress': {
      const url = parseLinkUrl(message.url);
      return url ? { type, url, text: parseText(message.text) } : null;
    }
    case 'scrollRestoreEnded':
      return { type };
    default:
      return null;
  }
}
