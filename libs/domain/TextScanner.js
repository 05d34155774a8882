import { containsWords } from './TextSearch';

const EMPTY_SCAN = { words: [], matchIndexes: [], nextIndex: 0 };

/** Whether every text that contains `words` also contains `previousWords`. */
function isRefinement(words, previousWords) {
  return previousWords.every((previousWord) => words.some((word) => word.includes(previousWord)));
}

/** The index of the last element of the ascending `offsets` that is at most `offset`. */
function findIndexAtOffset(offsets, offset) {
  let low = 0;
  let high = offsets.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (offsets[middle] <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Returns findMatches(words): the indexes of the first `limit` of `texts` that contain every word.
 * It keeps the scan of each earlier query, so typing resumes a scan and backspace returns to one.
 */
export function createTextScanner(texts, limit) {
  // On Hermes, one indexOf() on the joined texts is about 3 times faster than one call per text.
  const corpus = texts.join('\n');
  const startOffsets = [0];
  for (let index = 0; index < texts.length; index++) {
    startOffsets.push(startOffsets[index] + texts[index].length + 1);
  }
  const scans = [EMPTY_SCAN];

  function resumeScan(words, previousScan) {
    const matchIndexes = previousScan.matchIndexes.filter((index) =>
      containsWords(texts[index], words)
    );
    let { nextIndex } = previousScan;
    const isMissing = (word) => !texts[nextIndex].includes(word);
    while (nextIndex < texts.length && matchIndexes.length < limit) {
      const missingWord = words.find(isMissing);
      if (missingWord === undefined) {
        matchIndexes.push(nextIndex++);
      } else {
        const offset = corpus.indexOf(missingWord, startOffsets[nextIndex + 1]);
        nextIndex = offset === -1 ? texts.length : findIndexAtOffset(startOffsets, offset);
      }
    }
    return { words, matchIndexes, nextIndex };
  }

  return function findMatches(words) {
    while (!isRefinement(words, scans[scans.length - 1].words)) scans.pop();
    if (words.length === 0) return [];
    const scan = resumeScan(words, scans[scans.length - 1]);
    scans.push(scan);
    return scan.matchIndexes;
  };
}
