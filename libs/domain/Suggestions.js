import { MAX_SUGGESTION_COUNT } from '../../constants/Limits';
import { rankPages } from './SuggestionRanking';
import { createTextScanner } from './TextScanner';
import { splitQuery } from './TextSearch';

/** Nearly every URL has the scheme and "www.", so neither takes part in matching. */
function removeUrlPrefix(text) {
  // This runs once per page, and a regular expression is several times slower on Hermes.
  let start = 0;
  if (text.startsWith('https://')) start = 'https://'.length;
  else if (text.startsWith('http://')) start = 'http://'.length;
  return text.slice(text.startsWith('www.', start) ? start + 'www.'.length : start);
}

/**
 * Indexes the open tabs, favorites and history of one space; see rankPages() for `sources`.
 * search(query) returns the best pages that contain every word, as { url, title, kind, tabId }.
 */
export function createSuggestionIndex(sources) {
  const pages = rankPages(sources);
  const texts = pages.map((page) => (removeUrlPrefix(page.url) + ' ' + page.titles).toLowerCase());
  const findMatches = createTextScanner(texts, MAX_SUGGESTION_COUNT);

  function search(query) {
    const words = splitQuery(query).map(removeUrlPrefix).filter(Boolean);
    return findMatches(words).map((index) => {
      const { url, title, kind, tabId } = pages[index];
      return { url, title, kind, tabId };
    });
  }

  return { search };
}
