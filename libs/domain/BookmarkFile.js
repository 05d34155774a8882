import { decodeHTML, decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { escapeHtml } from './HtmlText';
import { normalizeTitle } from './PageTitle';
import { normalizeWebUrl } from './WebUrl';

const DOCTYPE_PATTERN = /NETSCAPE-Bookmark-file/i;
const VIVALDI_SEPARATOR_URL = 'http://bookmark.placeholder.url/';
// Each of these ends the previous link or heading, even if its end tag is missing.
const STRUCTURAL_TAG_NAMES = new Set(['a', 'h3', 'dl', 'dt', 'dd']);

const FILE_HEADER = [
  '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
  '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
  '<TITLE>Bookmarks</TITLE>',
  '<H1>Bookmarks</H1>'
];

/**
 * An incremental parser of the Netscape bookmark format. end() returns { links, nonWebLinkCount },
 * or null if the text is another kind of document.
 */
export function createBookmarkParser() {
  const links = [];
  const folderNames = [];
  let nonWebLinkCount = 0;
  let hasDoctype = false;
  let hasUnlistedLink = false;
  let previousTagName = null;
  let headingText = null;
  // The <a> or <h3> whose text is being read; a heading has no `href`.
  let element = null;

  function getFolderName() {
    return folderNames[folderNames.length - 1] ?? null;
  }

  function addLink(href, title) {
    // Chrome leaves "&" unescaped in HREF, so "&reg_id=1" must not be read as an entity.
    const url = normalizeWebUrl(decodeHTMLStrict(href).trim());
    if (!url) nonWebLinkCount++;
    else if (url !== VIVALDI_SEPARATOR_URL) links.push({ url, title, folderName: getFolderName() });
  }

  function closeElement() {
    if (!element) return;
    const text = normalizeTitle(decodeHTML(element.text));
    if (element.href === undefined) headingText = text;
    else addLink(element.href, text);
    element = null;
  }

  function openTag(name, { href }) {
    if (!STRUCTURAL_TAG_NAMES.has(name)) return;
    closeElement();
    if (name === 'dl') folderNames.push(headingText || getFolderName());
    // A folder's description can stand between its heading and its list.
    if (name !== 'dd') headingText = null;
    if (name === 'h3') element = { href: undefined, text: '' };
    if (name === 'a' && href !== undefined) {
      element = { href, text: '' };
      if (previousTagName !== 'dt') hasUnlistedLink = true;
    }
    previousTagName = name;
  }

  function closeTag(name) {
    if (STRUCTURAL_TAG_NAMES.has(name)) closeElement();
    if (name === 'dl') folderNames.pop();
  }

  const parser = new Parser(
    {
      onopentag: openTag,
      onclosetag: closeTag,
      ontext(text) {
        if (element) element.text += text;
      },
      onprocessinginstruction(name, text) {
        if (DOCTYPE_PATTERN.test(text)) hasDoctype = true;
      }
    },
    { decodeEntities: false }
  );

  function end() {
    parser.end();
    const isBookmarkFile = hasDoctype || (links.length + nonWebLinkCount > 0 && !hasUnlistedLink);
    return isBookmarkFile ? { links, nonWebLinkCount } : null;
  }

  return { write: (text) => parser.write(text), end };
}

/** The http(s) links as [{ url, title, folderName }]; `folderName` is null at the top level. */
export function parseBookmarkFile(html) {
  const parser = createBookmarkParser();
  parser.write(html);
  return parser.end()?.links ?? [];
}

function wrapInList(lines) {
  return ['<DL><p>', ...lines.map((line) => `    ${line}`), '</DL><p>'];
}

/** Writes `favorites` and their `folders`, in the given order, as a Netscape bookmark file. */
export function serializeBookmarkFile(favorites, folders) {
  const topLevelLines = [];
  const linesByFolderId = new Map(folders.map((folder) => [folder.id, []]));
  favorites.forEach(({ url, title, folderId }) => {
    const lines = linesByFolderId.get(folderId) ?? topLevelLines;
    lines.push(`<DT><A HREF="${escapeHtml(url)}">${escapeHtml(title)}</A>`);
  });
  const folderLines = folders.flatMap(({ id, name }) => [
    `<DT><H3>${escapeHtml(name)}</H3>`,
    ...wrapInList(linesByFolderId.get(id))
  ]);
  return [...FILE_HEADER, ...wrapInList([...topLevelLines, ...folderLines]), ''].join('\n');
}
