import { MAX_SUGGESTION_COUNT } from '../../constants/Limits';
import { containsWords, splitQuery } from './TextSearch';
import { rankPages } from './SuggestionRanking';

const URL_PREFIX_PATTERN = /^(?:https?:\/\/)?(?:www\.)?/;
const EMPTY_SCAN = { words: [], matchIndexes: [], nextIndex: 0 };

/** Nearly every URL has the scheme and "www.", so neither takes part in matching. */
function removeUrlPrefix(text) {
  return text.replace(URL_PREFIX_PATTERN, '');
}

/** Whether every text that contains `words` also contains `previousWords`. */
function isRefinement(words, previousWords) {
  return previousWords.every((previousWord) => words.some((word) => word.includes(previousWord)));
}

/** Finds the first matches of `words`, which must be a refinement of `previousScan.words`. */
function resumeScan(texts, words, previousScan) {
  const matchIndexes = previousScan.matchIndexes.filter((index) =>
    containsWords(texts[index], words)
  );
  let { nextIndex } = previousScan;
  for (; nextIndex < texts.length && matchIndexes.length < MAX_SUGGESTION_COUNT; nextIndex++) {
    if (containsWords(texts[nextIndex], words)) matchIndexes.push(nextIndex);
  }
  return { words, matchIndexes, nextIndex };
}

/** Indexes the open tabs, favorites and history of one space. */
export function createSuggestionIndex(sources) {
  const pages = rankPages(sources);
  const texts = pages.map((page) => `${removeUrlPrefix(page.url)} ${page.titles}`.toLowerCase());
  const scans = [EMPTY_SCAN];

  function search(query) {
    const words = splitQuery(query).map(removeUrlPrefix).filter(Boolean);
    if (words.length === 0) return [];
    while (!isRefinement(words, scans[scans.length - 1].words)) scans.pop();
    const scan = resumeScan(texts, words, scans[scans.length - 1]);
    scans.push(scan);
    return scan.matchIndexes.map((index) => {
      const { url, title, kind, tabId } = pages[index];
      return { url, title, kind, tabId };
    });
  }

  return { search };
}
