const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;
// Bounds the regular expression that is compiled for a pasted query.
const MAX_HIGHLIGHT_QUERY_LENGTH = 500;

/** The lowercase words of `query`. */
export function splitQuery(query) {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Whether the lowercase `text` contains each of `words`. */
export function containsWords(text, words) {
  for (let index = 0; index < words.length; index++) {
    if (!text.includes(words[index])) return false;
  }
  return true;
}

/** The records whose title or url contain every word of `query`, case-insensitively. */
export function filterPages(records, query) {
  const words = splitQuery(query);
  if (words.length === 0) return records;
  return records.filter(({ title, url }) => containsWords(`${title} ${url}`.toLowerCase(), words));
}

/** Splits `text` into [{ text, isMatch }], where a match is a word of `query`. */
export function splitByMatch(text, query) {
  const alternatives = splitQuery(query.slice(0, MAX_HIGHLIGHT_QUERY_LENGTH))
    .sort((first, second) => second.length - first.length)
    .map((word) => word.replace(REGEXP_SYNTAX_PATTERN, '\\$&'));
  const parts =
    alternatives.length > 0 ? text.split(new RegExp(`(${alternatives.join('|')})`, 'i')) : [text];
  return parts
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text);
}
