import * as fc from 'fast-check';

import { parseBookmarkFile, serializeBookmarkFile } from '../../libs/domain/BookmarkFile';
import { normalizeTitle } from '../../libs/domain/PageTitle';
import {
  PROPERTY_OPTIONS,
  WEB_URL_PATTERN,
  buildTextArbitrary,
  urlTextArbitrary
} from './TextArbitraries';

const DOCTYPE = '<!DOCTYPE NETSCAPE-Bookmark-file-1>';
const SAMPLE = `${DOCTYPE}
<TITLE>Bookmarks</TITLE>
<DL><p>
  <DT><H3 FOLDED>Travel</H3>
  <DD>A description
  <DL><p>
    <DT><H3>Japan</H3>
    <DL><p>
      <DT><A HREF="https://kyoto.example/" ADD_DATE="1">Kyoto</A>
    </DL><p>
    <DT><H3>Empty</H3>
    <DL><p></DL><p>
    <DT><A HREF="https://trains.example">Trains</A>
    <DD>Another description
  </DL><p>
  <DT><A HREF="http://news.example/">News</A>
</DL><p>`;
const SAMPLE_LINKS = [
  { url: 'https://kyoto.example/', title: 'Kyoto', folderName: 'Japan' },
  { url: 'https://trains.example/', title: 'Trains', folderName: 'Travel' },
  { url: 'http://news.example/', title: 'News', folderName: null }
];
const markupArbitrary = buildTextArbitrary(
  '<DL> </DL> <DT> <H3> </H3> </A> <script> <!-- <svg> & &amp; &#0; " \' é 😀'.split(' ')
);

function parseLink(href, title) {
  return parseBookmarkFile(`${DOCTYPE}<DT><A HREF="${href}">${title}</A>`)[0];
}

test.each([
  ['as exported', SAMPLE],
  ['with lowercase tags', SAMPLE.replace(/<[^"<>]*/g, (tag) => tag.toLowerCase())],
  ['with CRLF line ends and a byte order mark', `\ufeff${SAMPLE.replace(/\n/g, '\r\n')}`],
  ['on one line', SAMPLE.replace(/\n\s*/g, '')],
  ['with single quotes', SAMPLE.replace(/"/g, "'")],
  ['without end tags for links', SAMPLE.replace(/<\/A>/g, '')],
  ['without a doctype', SAMPLE.replace(DOCTYPE, '')],
  ['without an outer list, as Safari writes it', SAMPLE.replace(/^<\/?DL><p>/gm, '')]
])('reads each link with its nearest folder from a file %s', (_, html) => {
  expect(parseBookmarkFile(html)).toEqual(SAMPLE_LINKS);
});

test('decodes entities in a title once', () => {
  expect(parseLink('https://a.example/', 'R&amp;D &#39;&eacute;&#x1F600; &amp;lt;').title).toBe(
    "R&D 'é😀 &lt;"
  );
});

test('keeps an unescaped query parameter that starts like an entity', () => {
  expect(parseLink('https://a.example/?a=1&reg_id=2&amp;b=3', 'A').url).toBe(
    'https://a.example/?a=1&reg_id=2&b=3'
  );
});

test('keeps a link with an empty title', () => {
  expect(parseLink('https://a.example/', ' ')).toMatchObject({ url: 'https://a.example/' });
});

test.each(['javascript:alert(1)', 'place:sort=8', '', 'http://bookmark.placeholder.url/'])(
  'skips the link %j',
  (href) => {
    expect(parseLink(href, 'A')).toBeUndefined();
  }
);

test('reads a link under 5,000 nested folders', () => {
  const folders = Array.from({ length: 5000 }, (_, depth) => `<DT><H3>${depth}</H3><DL><p>`);
  const html = `${DOCTYPE}${folders.join('')}<DT><A HREF="https://a.example/">A</A>`;
  expect(parseBookmarkFile(html)[0].folderName).toBe('4999');
});

test('never throws and never yields a URL that is not http(s)', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(markupArbitrary, urlTextArbitrary)), (rows) => {
      const html = rows.map(([markup, href]) => `<DT><A HREF="${href}">${markup}`).join('');
      return parseBookmarkFile(DOCTYPE + html).every(({ url }) => WEB_URL_PATTERN.test(url));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 }
  );
});

test('an export imports back unchanged', () => {
  const name = markupArbitrary.map(normalizeTitle).filter(Boolean);
  const url = fc.constantFrom('https://a.example/?b=1&amp;c=2&copy=3', "http://b.example/it's#top");
  fc.assert(
    fc.property(name, name, url, (title, folderName, url) => {
      const favorites = [null, 'folder'].map((folderId) => ({ url, title, folderId }));
      const html = serializeBookmarkFile(favorites, [{ id: 'folder', name: folderName }]);
      expect(parseBookmarkFile(html)).toEqual([
        { url, title, folderName: null },
        { url, title, folderName }
      ]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 }
  );
});
