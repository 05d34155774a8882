import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildFolder } from '../../../dev/SampleRecords';
import { parseBookmarkFile } from '../../../libs/domain/BookmarkFile';
import { getButton, pressButtons, queryButton, waitUntilIdle } from '../../support/controlSteps';
import { PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

const MAIL = buildFavorite({ title: 'Mail', url: 'https://mail.example.com/' });

function buildBookmarkFile(body) {
  return { name: 'bookmarks.html', text: `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${body}</DL>` };
}

const MIXED_FILE = buildBookmarkFile(`
  <DT><A HREF="https://mail.example.com/">Mail</A>
  <DT><A HREF="javascript:void(0)">Bookmarklet</A>
  <DT><A HREF="https://news.example.com/">News</A>
  <DT><H3>Trip</H3><DL><DT><A HREF="https://trains.example.com/">Trains</A></DL>`);

async function openMenu(records) {
  const app = await renderApp({
    records: { spaces: [PERSONAL, WORK], favorites: [MAIL], ...records }
  });
  await pressButtons('Menu', 'Favorites', 'More');
  return app;
}

async function importFile(file) {
  const app = await openMenu();
  app.setPickedFile(file);
  await pressButtons('Import bookmarks');
  return app;
}

describe('import', () => {
  test('reports the imported, duplicate and non-web counts', async () => {
    await importFile(MIXED_FILE);
    expect(screen.getByText('2 favorites imported')).toBeOnTheScreen();
    expect(
      screen.getByText(/1 duplicate skipped\.\s1 link skipped that isn't a web page/)
    ).toBeOnTheScreen();
  });

  test('shows the links in their folders', async () => {
    await importFile(MIXED_FILE);
    await pressButtons('OK');
    expect(getButton('News')).toBeOnTheScreen();
    expect(getButton('Trip, folder with 1 favorite')).toBeOnTheScreen();
  });

  test('says when every link is a duplicate', async () => {
    await importFile(buildBookmarkFile(`<DT><A HREF="${MAIL.url}">Mail</A>`));
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  });

  test.each([
    ['a ZIP archive', { name: 'Safari.zip', text: '' }, /Files app to unpack it/],
    ['a file over 20 MB', { ...MIXED_FILE, size: 21 * 1024 * 1024 }, /larger than 20 MB/],
    ['another kind of file', { name: 'notes.txt', text: 'Milk' }, /isn't a bookmarks file/],
    ['a file without links', buildBookmarkFile(''), /no links to web pages/]
  ])('refuses %s with its cause and changes nothing', async (_description, file, message) => {
    const app = await importFile(file);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await app.readCollection('favorites')).toEqual([MAIL]);
  });

  test('says when the picker cannot deliver the file', async () => {
    const app = await openMenu();
    app.setCallFailing('files.pickFile', true);
    await pressButtons('Import bookmarks');
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
  });

  test('shows nothing after a cancelled picker', async () => {
    await importFile(null);
    expect(getButton('Mail')).toBeOnTheScreen();
  });

  test('shows progress while reading, and Cancel changes nothing', async () => {
    const app = await openMenu();
    app.setPickedFile(buildBookmarkFile('<DT><A HREF="https://example.com/">A</A>'.repeat(5000)));
    await act(async () => fireEvent.press(getButton('Import bookmarks')));
    expect(screen.getByText('Importing bookmarks…')).toBeOnTheScreen();
    await pressButtons('Cancel');
    await waitUntilIdle();
    expect(await app.readCollection('favorites')).toEqual([MAIL]);
  });

  test('does not report success when the write is rejected', async () => {
    const app = await openMenu();
    app.setPickedFile(MIXED_FILE);
    app.setStorageWritesFailing(true);
    await pressButtons('Import bookmarks');
    expect(screen.getByText("Couldn't save changes")).toBeOnTheScreen();
    expect(screen.queryByText('2 favorites imported')).toBeNull();
  });
});

describe('export', () => {
  test('shares the favorites and folders of the current space only', async () => {
    const folder = buildFolder({ name: 'Trip' });
    const trains = buildFavorite({ title: 'Trains <&>', folderId: folder.id });
    const app = await openMenu({
      folders: [folder],
      favorites: [MAIL, trains, buildFavorite({ spaceId: WORK.id })]
    });
    await pressButtons('Export favorites');
    const [[fileName, html]] = app.getCalls('files.shareTextFile');
    expect(fileName).toBe('Facet Favorites.html');
    expect(parseBookmarkFile(html)).toEqual([
      { url: MAIL.url, title: 'Mail', folderName: null },
      { url: trains.url, title: 'Trains <&>', folderName: 'Trip' }
    ]);
  });

  test('says when the file cannot be shared', async () => {
    const app = await openMenu();
    app.setCallFailing('files.shareTextFile', true);
    await pressButtons('Export favorites');
    expect(screen.getByText("Couldn't export favorites")).toBeOnTheScreen();
  });

  test('is not offered without favorites', async () => {
    await openMenu({ favorites: [] });
    expect(queryButton('Export favorites')).toBeNull();
  });

  test('is out of reach once the space has locked again', async () => {
    const spaces = [{ ...PERSONAL, requiresAuthentication: true }];
    const app = await renderApp({ records: { spaces, favorites: [MAIL] } });
    await pressButtons('Unlock', 'Menu', 'Favorites', 'More');
    await app.setAppState('background');
    await app.setAppState('active');
    expect(queryButton('Export favorites')).toBeNull();
    expect(screen.queryByText('Mail', { includeHiddenElements: true })).toBeNull();
  });
});
