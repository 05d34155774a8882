import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  deleteFavicons,
  getFaviconUri,
  listFavicons,
  saveFavicon
} from '../../../libs/services/Favicons';
import {
  clearTemporaryFiles,
  deleteDownload,
  pickFile,
  shareTextFile
} from '../../../libs/services/Files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FIRST_IDENTIFIER = '6F9619FF-8B86-4011-B42D-00C04FC964FF';
const SECOND_IDENTIFIER = '0A1B2C3D-8B86-4011-B42D-00C04FC964FF';
const temporaryDirectory = new Directory(Paths.document, '..', 'tmp');

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe('deleteDownload', () => {
  it('deletes the directory of that download only', async () => {
    const deletedFile = createFile(Paths.cache, 'Downloads', FIRST_IDENTIFIER, '100% #1.pdf');
    const otherFile = createFile(Paths.cache, 'Downloads', SECOND_IDENTIFIER, 'b.pdf');
    await deleteDownload(deletedFile.uri);
    expect(new Directory(Paths.cache, 'Downloads', FIRST_IDENTIFIER).exists).toBe(false);
    expect(otherFile.exists).toBe(true);
  });

  it('ignores a file that is not a download', async () => {
    const file = createFile(Paths.document, 'Records', 'a.json');
    await deleteDownload(file.uri);
    expect(file.exists).toBe(true);
  });
});

describe('clearTemporaryFiles', () => {
  it('deletes downloads, exports, uploads and picked copies, and nothing else', async () => {
    const temporaryFiles = [
      createFile(Paths.cache, 'Downloads', FIRST_IDENTIFIER, 'a.pdf'),
      createFile(Paths.cache, 'Exports', 'Favorites.html'),
      createFile(temporaryDirectory, 'WKFileUploadPanel-1a2b', 'photo.jpg'),
      createFile(temporaryDirectory, 'app.facet.browser-Inbox', 'bookmarks.html')
    ];
    const otherFile = createFile(temporaryDirectory, 'WebKit', 'MediaCache');
    await clearTemporaryFiles();
    expect(temporaryFiles.filter((file) => file.exists)).toEqual([]);
    expect(otherFile.exists).toBe(true);
  });
});

describe('shareTextFile', () => {
  it('shares the text and then deletes the file', async () => {
    let sharedText;
    shareAsync.mockImplementationOnce(async (uri) => {
      sharedText = await new File(uri).text();
    });
    await shareTextFile('Favorites.html', 'Café');
    expect(sharedText).toBe('Café');
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  it('deletes the file when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('no view controller'));
    await expect(shareTextFile('Favorites.html', 'text')).rejects.toThrow('no view controller');
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });
});

describe('pickFile', () => {
  it('returns null when the picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });
    expect(await pickFile()).toBeNull();
  });

  it('deletes the picked copy on release', async () => {
    const copy = createFile(temporaryDirectory, 'app.facet.browser-Inbox', 'bookmarks.html');
    jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: copy });
    (await pickFile()).release();
    expect(copy.exists).toBe(false);
  });
});

describe('favicons', () => {
  afterEach(async () => deleteFavicons(await listFavicons()));

  it('saves the decoded bytes at the URI that it reports', async () => {
    await saveFavicon('a.png', btoa('bytes'));
    expect(await new File(getFaviconUri('a.png')).text()).toBe('bytes');
  });

  it('deletes the remaining names when one is missing', async () => {
    await saveFavicon('a.png', btoa('a'));
    await saveFavicon('b.png', btoa('b'));
    await deleteFavicons(['missing.png', 'a.png']);
    expect(await listFavicons()).toEqual(['b.png']);
  });
});
