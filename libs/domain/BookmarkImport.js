import { MAX_BOOKMARK_FILE_MEGABYTES } from '../../constants/Limits';
import { createBookmarkParser } from './BookmarkFile';

const MAX_FILE_BYTES = MAX_BOOKMARK_FILE_MEGABYTES * 1024 * 1024;
const SLICE_LENGTH = 16384;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const HTML_FILE_NAME_PATTERN = /\.html?$/i;

/**
 * Reads a picked file into { links, nonWebLinkCount } or { error }. It awaits yieldToEventLoop()
 * between slices, so that a large file does not block rendering.
 */
export async function readBookmarkFile({ name, size, readText }, yieldToEventLoop) {
  // Checked before the size: Safari's archive also holds history and can exceed the limit.
  if (/\.zip$/i.test(name)) return { error: 'zipArchive' };
  if (size > MAX_FILE_BYTES) return { error: 'tooLarge' };

  let text;
  try {
    text = await readText();
  } catch {
    // iOS rejects bytes that are not Unicode text, as those of any image or PDF.
    return { error: HTML_FILE_NAME_PATTERN.test(name) ? 'unreadable' : 'notBookmarks' };
  }
  if (text.startsWith(ZIP_SIGNATURE)) return { error: 'zipArchive' };

  const parser = createBookmarkParser();
  for (let offset = 0; offset < text.length; offset += SLICE_LENGTH) {
    if (offset > 0) await yieldToEventLoop();
    parser.write(text.slice(offset, offset + SLICE_LENGTH));
  }
  const result = parser.end();
  if (!result) return { error: 'notBookmarks' };
  return result.links.length > 0 ? result : { error: 'noLinks' };
}
