import { MAX_TITLE_LENGTH } from '../../constants/Limits';

const WHITESPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f]+/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Collapses whitespace and truncates to MAX_TITLE_LENGTH without splitting a surrogate pair. */
export function normalizeTitle(text) {
  const title = (text ?? '').replace(WHITESPACE_OR_CONTROL_PATTERN, ' ').trim();
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return title.slice(0, MAX_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trimEnd();
}
