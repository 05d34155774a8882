import * as fc from 'fast-check';

import { MAX_TITLE_LENGTH } from '../../constants/Limits';
import { MAX_MESSAGE_LENGTH, parsePageMessage } from '../../libs/domain/PageMessage';
import { PROPERTY_OPTIONS, WEB_URL_PATTERN, urlTextArbitrary } from './TextArbitraries';

const PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

function parseMessage(message) {
  return parsePageMessage(JSON.stringify(message));
}

test.each([
  { type: 'title', title: 'Inbox' },
  { type: 'favicon', base64Png: PIXEL_PNG },
  { type: 'readerable', isReaderable: false },
  { type: 'article', article: null },
  { type: 'linkLongPress', url: 'https://example.com/', text: 'Example' },
  { type: 'scrollRestoreEnded' }
])('keeps only the known fields of $type', (message) => {
  expect(parseMessage({ ...message, spaceId: 'other' })).toEqual(message);
});

test.each([
  { type: 'title', title: 1 },
  { type: 'favicon', base64Png: btoa('<svg onload="alert(1)"></svg>  ') },
  { type: 'favicon', base64Png: PIXEL_PNG.slice(0, 40) + 'A'.repeat(200000) },
  { type: 'readerable', isReaderable: 'yes' },
  { type: 'linkLongPress', url: 'javascript:alert(1)', text: '' },
  { type: 'constructor' },
  null
])('rejects malformed message %#', (message) => {
  expect(parseMessage(message)).toBeNull();
});

test('rejects a favicon that would decode to a huge bitmap', () => {
  const bytes = Buffer.from(PIXEL_PNG, 'base64');
  bytes.writeUInt32BE(30000, 20);
  expect(parseMessage({ type: 'favicon', base64Png: bytes.toString('base64') })).toBeNull();
});

test('truncates a 1 MB title', () => {
  const { title } = parseMessage({ type: 'title', title: 'a'.repeat(1000000) });
  expect(title).toHaveLength(MAX_TITLE_LENGTH);
});

test('rejects a message over the length limit', () => {
  expect(parseMessage({ type: 'title', title: 'a'.repeat(MAX_MESSAGE_LENGTH) })).toBeNull();
});

test('replaces invalid article metadata with empty strings', () => {
  const article = { title: 'A', byline: {}, lang: '"><', dir: 'up', content: '<p>B</p>' };
  expect(parseMessage({ type: 'article', article }).article).toEqual({
    title: 'A',
    byline: '',
    siteName: '',
    lang: '',
    dir: '',
    content: '<p>B</p>'
  });
});

test('never throws and never yields a URL that is not http(s)', () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), urlTextArbitrary);
  const message = fc.record({
    type: fc.constantFrom('title', 'favicon', 'readerable', 'article', 'linkLongPress'),
    title: value,
    base64Png: fc.oneof(
      value,
      fc.base64String().map((tail) => PIXEL_PNG.slice(0, 24) + tail)
    ),
    article: fc.oneof(value, fc.record({ content: value, lang: value })),
    url: value,
    text: value
  });
  const dataArbitrary = fc.oneof(
    message.map((fields) => JSON.stringify(fields)),
    fc.anything()
  );
  fc.assert(
    fc.property(dataArbitrary, (data) => {
      const url = parsePageMessage(data)?.url;
      return url === undefined || WEB_URL_PATTERN.test(url);
    }),
    PROPERTY_OPTIONS
  );
});
