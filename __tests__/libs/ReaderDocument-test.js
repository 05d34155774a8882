import { sanitizeArticle } from '../../libs/format/ArticleSanitizer';
import { buildReaderDocument } from '../../libs/format/ReaderDocument';

function buildDocument(article) {
  return buildReaderDocument({
    article: { title: 'Tides', content: '<p>Text</p>', ...article },
    host: 'journal.example',
    colors: {
      background: 'white',
      text: 'black',
      secondaryText: 'gray',
      accent: 'red',
      fill: 'tan'
    },
    isDark: false,
    textSizePercentage: 100
  });
}

test('keeps the structure, links and images of an article', () => {
  const html =
    '<h2 id="a">A &amp; B</h2><p><a href="https://a.example/?b&amp;c">C</a><br><a href="#a">1</a></p>' +
    '<figure><img src="https://a.example/d.png" alt="&quot;D&quot;" width="20"></figure>';
  expect(sanitizeArticle(html)).toBe(html);
});

test.each([
  ['<script>alert(1)</script><style>* {}</style>A', 'A'],
  ['<meta http-equiv="refresh" content="0;url=https://a.example"><base href="//a.example">', ''],
  [
    '<form action="https://a.example"><p>A</p><input name="b"><button>C</button></form>',
    '<p>A</p>'
  ],
  ['<iframe src="https://a.example"></iframe><object><embed><p>A</p></object>B', 'B'],
  ['<svg><a href="https://a.example">A</a></svg>B', 'B'],
  ['<p onclick="a()" style="position:fixed" class="byline">A</p>', '<p>A</p>'],
  ['<a href="java&#115;cript:a()" target="_blank" ping="//a.example">A</a>', '<a>A</a>'],
  ['<img src="file:///a.png" onerror="a()">', '<img>'],
  ['&lt;script&gt;<!-- <img> --></main><b>A', '&lt;script&gt;<b>A</b>']
])('sanitizes %s', (html, expected) => {
  expect(sanitizeArticle(html)).toBe(expected);
});

test.each(['title', 'byline', 'siteName', 'lang', 'dir', 'content'])(
  'markup in the %s of an article does not reach the document',
  (field) => {
    expect(buildDocument({ [field]: '"></title><script>a()</script>' })).not.toContain('<script');
  }
);

test('shows the host when the article names no site', () => {
  expect(buildDocument({})).toContain('>journal.example<');
});
