import * as fc from 'fast-check';

import { MAX_SUGGESTION_COUNT } from '../../constants/Limits';
import { rankPages } from '../../libs/domain/SuggestionRanking';
import { createSuggestionIndex } from '../../libs/domain/Suggestions';
import { PROPERTY_OPTIONS } from './TextArbitraries';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const EMPTY_SOURCES = { spaceId: 'work', history: [], favorites: [], tabs: [], now: NOW };

function buildRecord(name, { ageDays = 0, ...overrides } = {}) {
  return {
    id: name,
    spaceId: 'work',
    url: `https://www.${name}.example/`,
    title: name,
    state: 'open',
    visitedAt: new Date(NOW - ageDays * 86400000).toISOString(),
    ...overrides
  };
}

function search(sources, query = 'example') {
  return createSuggestionIndex({ ...EMPTY_SOURCES, ...sources }).search(query);
}

function searchTitles(sources, query) {
  return search(sources, query).map(({ title }) => title);
}

test('ranks a frequent page above a page visited once', () => {
  const history = ['once', 'often', 'often'].map((name) => buildRecord(name));
  expect(searchTitles({ history })).toEqual(['often', 'once']);
});

test('ranks a recent visit above a few old ones', () => {
  const oldVisit = buildRecord('old', { ageDays: 200 });
  const history = [buildRecord('recent'), oldVisit, oldVisit, oldVisit];
  expect(searchTitles({ history })).toEqual(['recent', 'old']);
});

test('ranks open tabs and favorites above history', () => {
  const history = Array(50).fill(buildRecord('visited'));
  const sources = { history, favorites: [buildRecord('favorite')], tabs: [buildRecord('tab')] };
  expect(search(sources).map(({ kind }) => kind)).toEqual(['favorite', 'tab', 'history']);
});

test('merges a URL into one suggestion that any of its titles finds', () => {
  const record = buildRecord('mail');
  const favorites = [{ ...record, title: 'Letters' }];
  expect(search({ history: [record], favorites, tabs: [record] }, 'letters')).toEqual([
    { url: record.url, title: 'mail', kind: 'tab', tabId: 'mail' }
  ]);
});

test('omits archived tabs and the excluded tab', () => {
  const tabs = [buildRecord('archived', { state: 'archived' }), buildRecord('current')];
  expect(search({ tabs, excludedTabId: 'current' })).toEqual([]);
});

test.each([
  ['', []],
  ['https', []],
  ['www', []],
  ['https://www.mail.ex', ['mail']]
])('ignores the scheme and "www." for the query %j', (query, expected) => {
  expect(searchTitles({ history: [buildRecord('mail')] }, query)).toEqual(expected);
});

describe('under any typing sequence', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'C', ' '), maxLength: 6 });
  const records = fc
    .array(fc.tuple(fc.nat(30), text, fc.constantFrom('work', 'home')), {
      maxLength: 60,
      size: 'max'
    })
    .map((rows) =>
      rows.map(([number, title, spaceId], ageDays) =>
        buildRecord(`${number}`, { title, spaceId, ageDays, url: `https://${number}.test/` })
      )
    );
  const sourcesArbitrary = fc.record({ history: records, favorites: records, tabs: records });
  // An edit deletes characters from the end and appends text: typing, backspace or paste.
  const queriesArbitrary = fc
    .array(
      fc.tuple(fc.constantFrom(0, 0, 1, 9), fc.constantFrom('', 'a', 'B', 'c', ' ', '1', 'ab c'))
    )
    .map((edits) => {
      let query = '';
      return edits.map(([deletedCount, appendedText]) => {
        query = query.slice(0, Math.max(0, query.length - deletedCount)) + appendedText;
        return query;
      });
    });

  function assertForQueries(checkQueries) {
    const property = fc.property(sourcesArbitrary, queriesArbitrary, (sources, queries) =>
      checkQueries({ ...EMPTY_SOURCES, ...sources }, queries)
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
  }

  test('suggestions equal an exhaustive scan', () => {
    assertForQueries((sources, queries) => {
      const index = createSuggestionIndex(sources);
      queries.forEach((query) => {
        const words = query.toLowerCase().match(/\S+/g) ?? ['matches nothing'];
        const expected = rankPages(sources).filter(({ url, titles }) =>
          words.every((word) => `${url.slice(8)} ${titles}`.toLowerCase().includes(word))
        );
        expect(index.search(query).map(({ url }) => url)).toEqual(
          expected.slice(0, MAX_SUGGESTION_COUNT).map(({ url }) => url)
        );
      });
    });
  });

  test("another space's records never affect a suggestion", () => {
    assertForQueries((sources, queries) => {
      const isOwnRecord = (record) => record.spaceId === sources.spaceId;
      const isolatedIndex = createSuggestionIndex({
        ...sources,
        history: sources.history.filter(isOwnRecord),
        favorites: sources.favorites.filter(isOwnRecord),
        tabs: sources.tabs.filter(isOwnRecord)
      });
      const index = createSuggestionIndex(sources);
      expect(queries.map(index.search)).toEqual(queries.map(isolatedIndex.search));
    });
  });
});
