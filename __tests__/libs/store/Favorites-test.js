import { buildFavorite, buildFolder, buildTab } from '../../../dev/SampleRecords';
import { selectFavorites, selectFolders } from '../../../libs/store/Selectors';
import { getIds, installFakeClock, openStore } from './StoreFixture';

installFakeClock();

const getUrl = (name) => `https://${name}.example/`;

async function openFavoriteStore() {
  const buildHomeFavorite = (id, folderId = null) =>
    buildFavorite({ id, spaceId: 'home', url: getUrl(id), folderId });
  const fixture = await openStore({
    folders: [buildFolder({ id: 'folder', spaceId: 'home', name: 'Reading' })],
    favorites: [buildHomeFavorite('a'), buildHomeFavorite('b', 'folder'), buildHomeFavorite('c')],
    tabs: [buildTab({ spaceId: 'home', folderId: 'folder' })]
  });
  return { ...fixture, getFavorites: () => selectFavorites(fixture.getState(), 'home') };
}

describe('favorites', () => {
  test('a favorite without a title is added last, named for its host', async () => {
    const { actions, getFavorites } = await openFavoriteStore();
    const { favoriteId } = actions.addFavorite('home', { url: getUrl('www.new'), title: '' });
    expect(getFavorites().at(-1)).toMatchObject({ id: favoriteId, title: 'new.example' });
  });

  test('a URL is a duplicate only within its space', async () => {
    const { actions } = await openFavoriteStore();
    const page = { url: getUrl('a'), title: 'A' };
    expect(actions.addFavorite('home', page)).toEqual({ error: 'duplicate' });
    expect(actions.addFavorite('work', page).error).toBeUndefined();
  });

  test.each([
    [' ', { error: 'nameEmpty' }, /^Page/],
    ['a'.repeat(301), { error: 'titleTooLong' }, /^Page/],
    [' Recipes ', {}, /^Recipes$/]
  ])('renaming validates the title (%#)', async (title, expectedResult, expectedTitle) => {
    const { actions, getFavorites } = await openFavoriteStore();
    expect(actions.renameFavorite('a', title)).toEqual(expectedResult);
    expect(getFavorites()[0].title).toMatch(expectedTitle);
  });

  test('Undo restores the position and folder', async () => {
    const { actions, getFavorites } = await openFavoriteStore();
    const favorites = getFavorites();
    const { undo } = actions.deleteFavorite('b');
    expect(getIds(getFavorites())).toEqual(['a', 'c']);
    undo();
    expect(getFavorites()).toEqual(favorites);
  });

  test('Undo does not duplicate a favorite that was added again', async () => {
    const { actions, getFavorites } = await openFavoriteStore();
    const { undo } = actions.deleteFavorite('a');
    actions.addFavorite('home', { url: getUrl('a'), title: 'A' });
    undo();
    expect(getFavorites()).toHaveLength(3);
  });

  test('a favorite moved into a folder is last in it', async () => {
    const { actions, getFavorites } = await openFavoriteStore();
    actions.moveFavoriteToFolder('a', 'folder');
    expect(getIds(getFavorites().filter(({ folderId }) => folderId))).toEqual(['b', 'a']);
  });

  test('reordering moves only the given favorites', async () => {
    const { actions, getFavorites } = await openFavoriteStore();
    actions.reorderFavorites(['c', 'a']);
    expect(getIds(getFavorites())).toEqual(['c', 'b', 'a']);
  });
});

describe('folders', () => {
  test('an empty or over-long name is refused', async () => {
    const { actions } = await openFavoriteStore();
    expect(actions.createFolder('home', '')).toEqual({ error: 'nameEmpty' });
    expect(actions.renameFolder('folder', 'a'.repeat(31))).toEqual({ error: 'nameTooLong' });
  });

  test('deleting a folder keeps its favorites and its pinned tabs', async () => {
    const { actions, getState, getFavorites } = await openFavoriteStore();
    actions.deleteFolder('folder');
    expect(getFavorites().map(({ folderId }) => folderId)).toEqual([null, null, null]);
    expect(getState().tabs).toMatchObject([{ pinned: true, folderId: null }]);
  });
});

describe('import', () => {
  const buildLink = (name, folderName = null) => ({ url: getUrl(name), title: name, folderName });

  test('counts added, duplicate and skipped links', async () => {
    const { actions } = await openFavoriteStore();
    const longLink = { ...buildLink('long'), url: getUrl('long') + 'a'.repeat(9000) };
    const links = [buildLink('a'), buildLink('x'), buildLink('x'), buildLink('y'), longLink];
    expect(actions.importFavorites('home', links)).toEqual({
      addedCount: 2,
      duplicateCount: 2,
      skippedCount: 1
    });
  });

  test('reuses folders by name, cuts long names and creates no empty folder', async () => {
    const { actions, getState, getFavorites } = await openFavoriteStore();
    actions.importFavorites('home', [
      buildLink('a', 'Only duplicates'),
      buildLink('w', 'Reading'),
      buildLink('x', '🌿'.repeat(31)),
      buildLink('y', '🌿'.repeat(40)),
      buildLink('z', '  ')
    ]);
    const folders = selectFolders(getState(), 'home');
    expect(folders.map(({ name }) => name)).toEqual(['Reading', '🌿'.repeat(30)]);
    const folderIds = getFavorites().map(({ folderId }) => folderId);
    expect(folderIds.slice(3)).toEqual(['folder', folders[1].id, folders[1].id, null]);
  });
});
