import { buildFavorite, buildFolder, buildTab, buildVisit } from '../../../dev/SampleRecords';
import * as Selectors from '../../../libs/store/Selectors';
import { getIds, installFakeClock, openStore } from './StoreFixture';

installFakeClock();

const PAGE = { url: 'https://example.com/', title: 'Example' };

function openFilledStore() {
  const spaceId = 'home';
  return openStore({
    tabs: [buildTab({ spaceId }), buildTab({ spaceId, state: 'archived' })],
    folders: [buildFolder({ spaceId })],
    favorites: [buildFavorite({ id: 'favorite', spaceId, ...PAGE })],
    history: [buildVisit({ spaceId })],
    siteSettings: [{ spaceId, host: 'example.com', textSizePercentage: 100, isDesktop: true }]
  });
}

test.each([
  ['selectOpenTabs', Selectors.selectOpenTabs],
  ['selectArchivedTabs', Selectors.selectArchivedTabs],
  ['selectFolders', Selectors.selectFolders],
  ['selectFavorites', Selectors.selectFavorites],
  ['selectHistory', Selectors.selectHistory],
  ['selectDesktopHosts', Selectors.selectDesktopHosts],
  ['selectSiteSettings', Selectors.selectSiteSettings]
])('%s keeps its identity when another space changes', async (_, selector) => {
  const { actions, getState } = await openFilledStore();
  const select = (spaceId) => selector(getState(), spaceId, 'example.com');
  const [homeResult, privateResult] = [select('home'), select('private')];
  actions.recordVisit(actions.createTab('work', PAGE).tabId, PAGE);
  actions.createFolder('work', 'Folder');
  actions.addFavorite('work', PAGE);
  actions.updateSiteSettings('work', 'example.com', { isDesktop: true });
  expect(homeResult).not.toEqual(privateResult);
  expect(select('home')).toBe(homeResult);
  expect(select('private')).toBe(privateResult);
});

test('the space sequence ends with Private', async () => {
  const { getState } = await openStore();
  expect(getIds(Selectors.selectSpaceSequence(getState()))).toEqual(['home', 'work', 'private']);
});

test('the space sequence keeps its identity when a private tab changes its title', async () => {
  const { actions, getState } = await openStore();
  const { tabId } = actions.createTab('private', PAGE);
  const sequence = Selectors.selectSpaceSequence(getState());
  actions.updateTabPage(tabId, { title: 'Changed' });
  expect(Selectors.selectSpaceSequence(getState())).toBe(sequence);
  expect(sequence.at(-1).activeTabId).toBe(tabId);
});

test('a favorite is found by URL within its space only', async () => {
  const { getState } = await openFilledStore();
  expect(Selectors.selectFavoriteByUrl(getState(), 'home', PAGE.url).id).toBe('favorite');
  expect(Selectors.selectFavoriteByUrl(getState(), 'work', PAGE.url)).toBeUndefined();
});

test('selectTab follows a tab whose index changes, and misses a closed tab', async () => {
  const tabs = ['first', 'second', 'third'].map((id) => buildTab({ id, spaceId: 'home' }));
  const { actions, getState } = await openStore({ tabs });
  const selectIds = () => tabs.map(({ id }) => Selectors.selectTab(getState(), id)?.id);
  expect(selectIds()).toEqual(['first', 'second', 'third']);
  actions.closeTab('first');
  expect(selectIds()).toEqual([undefined, 'second', 'third']);
});
