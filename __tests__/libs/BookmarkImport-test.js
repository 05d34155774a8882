import { parseBookmarkFile, serializeBookmarkFile } from '../../libs/domain/BookmarkFile';
import { readBookmarkFile } from '../../libs/domain/BookmarkImport';

function serializeUrls(urls) {
  return serializeBookmarkFile(
    urls.map((url) => ({ url, title: 'Tea & 😀', folderId: null })),
    []
  );
}

function readText(text, overrides = {}, yieldToEventLoop = async () => {}) {
  const file = { name: 'Bookmarks.html', size: text.length, readText: async () => text };
  return readBookmarkFile({ ...file, ...overrides }, yieldToEventLoop);
}

function rejectRead() {
  return Promise.reject(new Error('The text encoding cannot be determined.'));
}

test('counts the links that are not web links', async () => {
  const result = await readText(serializeUrls(['https://a.example/', 'place:sort=8']));
  expect(result).toEqual({
    links: [{ url: 'https://a.example/', title: 'Tea & 😀', folderName: null }],
    nonWebLinkCount: 1
  });
});

test('reads 5,000 links in slices, with the result of a single pass', async () => {
  const html = serializeUrls(Array.from({ length: 5000 }, (_, id) => `https://a.example/${id}`));
  const yieldToEventLoop = jest.fn();
  const { links } = await readText(html, {}, yieldToEventLoop);
  expect(links).toHaveLength(5000);
  expect(links).toEqual(parseBookmarkFile(html));
  expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(10);
});

test.each([
  ['a file over 20 MB', '', { size: 20 * 1024 * 1024 + 1, readText: rejectRead }, 'tooLarge'],
  ["Safari's archive", '', { name: 'Safari Export.ZIP', readText: rejectRead }, 'zipArchive'],
  ['a renamed archive', 'PK\u0003\u0004', {}, 'zipArchive'],
  ['an image', '', { name: 'Photo.png', readText: rejectRead }, 'notBookmarks'],
  ['a JSON backup', '{"children":[]}', { name: 'bookmarks.json' }, 'notBookmarks'],
  ['a saved web page', '<!doctype html><a href="https://a.example/">A</a>', {}, 'notBookmarks'],
  ['an empty file', '', {}, 'notBookmarks'],
  ['an HTML file that cannot be decoded', '', { readText: rejectRead }, 'unreadable'],
  ['an export without web links', serializeUrls(['place:sort=8']), {}, 'noLinks']
])('names the cause for %s', async (_, text, overrides, error) => {
  expect(await readText(text, overrides)).toEqual({ error });
});
