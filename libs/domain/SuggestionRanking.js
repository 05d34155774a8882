const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
// A visit scores the weight of the first row that covers its age.
const RECENCY_WEIGHTS = [
  { maxAgeDays: 1, weight: 14 },
  { maxAgeDays: 4, weight: 10 },
  { maxAgeDays: 14, weight: 7 },
  { maxAgeDays: 31, weight: 5 },
  { maxAgeDays: 90, weight: 3 }
];
const OLD_VISIT_WEIGHT = 1;
// Exceeds any score that visits can reach, so open tabs and favorites rank first.
const SAVED_PAGE_SCORE = 1e8;

function createPage(url, title) {
  return { url, title, titles: title, kind: 'history', tabId: null, score: 0 };
}

function addVisits(pagesByUrl, history, spaceId, now) {
  // ISO timestamps compare as strings, which avoids parsing a date per visit.
  const cutoffs = RECENCY_WEIGHTS.map(({ maxAgeDays }) =>
    new Date(now - maxAgeDays * DAY_MILLISECONDS).toISOString()
  );
  const weights = [...RECENCY_WEIGHTS.map(({ weight }) => weight), OLD_VISIT_WEIGHT];
  let ageIndex = 0;
  for (let index = 0; index < history.length; index++) {
    const visit = history[index];
    if (visit.spaceId !== spaceId) continue;
    while (ageIndex < cutoffs.length && visit.visitedAt < cutoffs[ageIndex]) ageIndex++;
    let page = pagesByUrl.get(visit.url);
    if (!page) {
      page = createPage(visit.url, visit.title);
      pagesByUrl.set(visit.url, page);
    } else if (!page.title) {
      page.title = page.titles = visit.title;
    }
    page.score += weights[ageIndex];
  }
}

function addSavedPage(pagesByUrl, { url, title }, kind, tabId) {
  const page = pagesByUrl.get(url) ?? createPage(url, title);
  pagesByUrl.set(url, page);
  if (page.kind === 'history') page.score += SAVED_PAGE_SCORE;
  if (title && title !== page.title) {
    page.title = title;
    page.titles += ` ${title}`;
  }
  page.kind = kind;
  page.tabId = tabId;
}

/** A stable bucket sort: there are few distinct scores, and a comparator is slow on Hermes. */
function sortByScore(pagesByUrl) {
  const buckets = new Map();
  pagesByUrl.forEach((page) => {
    const bucket = buckets.get(page.score);
    if (bucket) bucket.push(page);
    else buckets.set(page.score, [page]);
  });
  const scores = [...buckets.keys()].sort((first, second) => second - first);
  return [].concat(...scores.map((score) => buckets.get(score)));
}

/**
 * Merges the records of one space by URL and sorts them best first: open tabs and favorites, then
 * by the frequency and recency of visits, then by the latest visit. `history` is newest first.
 * A page's `titles` joins every title under which it can be found.
 */
export function rankPages({ spaceId, history, favorites, tabs, excludedTabId, now }) {
  const pagesByUrl = new Map();
  addVisits(pagesByUrl, history, spaceId, now);
  favorites
    .filter((favorite) => favorite.spaceId === spaceId)
    .forEach((favorite) => addSavedPage(pagesByUrl, favorite, 'favorite', null));
  tabs
    .filter((tab) => tab.spaceId === spaceId && tab.state === 'open' && tab.id !== excludedTabId)
    .forEach((tab) => addSavedPage(pagesByUrl, tab, 'tab', tab.id));
  return sortByScore(pagesByUrl);
}
