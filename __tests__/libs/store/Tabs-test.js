import { buildFolder, buildTab } from '../../../dev/SampleRecords';
import { selectActiveTab, selectOpenTabs, selectTab } from '../../../libs/store/Selectors';
import {
  HOUR,
  buildTabs,
  buildTwoSpaces,
  getIds,
  getPastTimestamp,
  installFakeClock,
  openStore
} from './StoreFixture';

installFakeClock();

const PAGE_URL = 'https://example.com/';

/** Home has the tabs 'old', 'filed' (in a folder), 'active' and 'recent', in that order. */
async function openTabStore() {
  const buildHomeTab = (id, age, fields) =>
    buildTab({ id, spaceId: 'home', lastOpenedAt: getPastTimestamp(age), ...fields });
  const fixture = await openStore({
    spaces: buildTwoSpaces({ home: { activeTabId: 'active' } }),
    folders: [
      buildFolder({ id: 'folder', spaceId: 'home' }),
      buildFolder({ id: 'work-folder', spaceId: 'work' })
    ],
    tabs: [
      buildHomeTab('old', 5 * HOUR),
      buildHomeTab('filed', 4 * HOUR, { folderId: 'folder' }),
      buildHomeTab('active', 3 * HOUR, { faviconUri: 'home_example.com.png' }),
      buildHomeTab('recent', HOUR)
    ]
  });
  return {
    ...fixture,
    getTab: (tabId) => selectTab(fixture.getState(), tabId),
    getActiveTabId: (spaceId) => selectActiveTab(fixture.getState(), spaceId)?.id,
    getOpenTabIds: (spaceId) => getIds(selectOpenTabs(fixture.getState(), spaceId))
  };
}

describe('opening', () => {
  test('a new tab is last and active', async () => {
    const { actions, getOpenTabIds, getActiveTabId } = await openTabStore();
    const { tabId } = actions.createTab('home', { url: PAGE_URL });
    expect(getOpenTabIds('home').at(-1)).toBe(tabId);
    expect(getActiveTabId('home')).toBe(tabId);
  });

  test('a background tab leaves the active tab unchanged', async () => {
    const { actions, getActiveTabId } = await openTabStore();
    actions.createTab('home', { url: PAGE_URL, isActive: false });
    expect(getActiveTabId('home')).toBe('active');
  });

  test.each([
    ['https://user:secret@example.com/a', 'https://example.com/a'],
    [`https://example.com/${'a'.repeat(9000)}`, 'https://example.com']
  ])('a URL is stored without user info and within the length limit (%#)', async (url, stored) => {
    const { actions, getTab } = await openTabStore();
    expect(getTab(actions.createTab('home', { url }).tabId).url).toBe(stored);
  });

  test('a URL that is not http(s) is refused', async () => {
    const { actions } = await openTabStore();
    expect(actions.createTab('home', { url: 'file:///etc' })).toEqual({ error: 'invalidUrl' });
  });

  test('activating a tab sets lastOpenedAt on it and on the tab that was left', async () => {
    const { actions, getTab } = await openTabStore();
    actions.activateTab('old');
    expect(getTab('old').lastOpenedAt).toBe(getPastTimestamp(0));
    expect(getTab('active').lastOpenedAt).toBe(getPastTimestamp(0));
  });
});

describe('closing and Undo', () => {
  test('closing the active tab activates the most recently opened one', async () => {
    const { actions, getActiveTabId } = await openTabStore();
    actions.activateTab('old');
    jest.advanceTimersByTime(HOUR);
    actions.activateTab('active');
    actions.closeTab('active');
    expect(getActiveTabId('home')).toBe('old');
  });

  test('closing the only tab shows the start panel', async () => {
    const { actions, getState } = await openTabStore();
    actions.closeTab(actions.createTab('work', { url: PAGE_URL }).tabId);
    expect(selectActiveTab(getState(), 'work')).toBeNull();
  });

  test('Undo restores the position, pin and folder', async () => {
    const { actions, getTab, getOpenTabIds } = await openTabStore();
    actions.closeTab('filed').undo();
    expect(getOpenTabIds('home')).toEqual(['old', 'filed', 'active', 'recent']);
    expect(getTab('filed')).toMatchObject({ pinned: true, folderId: 'folder' });
  });

  test('Undo reactivates the tab with its reported scroll offset', async () => {
    const { actions, getTab, getActiveTabId } = await openTabStore();
    actions.reportScrollOffset('active', 640);
    actions.closeTab('active').undo();
    expect(getActiveTabId('home')).toBe('active');
    expect(getTab('active').scrollY).toBe(640);
  });

  test('Undo of closing all unpinned tabs puts them before a tab opened since', async () => {
    const { actions, getOpenTabIds } = await openTabStore();
    const { count, undo } = actions.closeUnpinnedTabs('home');
    expect([count, getOpenTabIds('home')]).toEqual([3, ['filed']]);
    actions.createTab('home', { id: 'new', url: PAGE_URL });
    undo();
    expect(getOpenTabIds('home')).toEqual(['old', 'filed', 'active', 'recent', 'new']);
  });

  test('Undo after the folder was deleted restores a pinned tab', async () => {
    const { actions, getTab } = await openTabStore();
    const { undo } = actions.closeTab('filed');
    actions.deleteFolder('folder');
    undo();
    expect(getTab('filed')).toMatchObject({ pinned: true, folderId: null });
  });

  test('Undo after the space was deleted does nothing', async () => {
    const { actions, getState } = await openTabStore();
    const { undo } = actions.closeTab('old');
    actions.deleteSpace('home');
    expect(undo()).toEqual({});
    expect(getState().tabs).toEqual([]);
  });

  test('a double tap on Close and on Undo acts once', async () => {
    const { actions, getOpenTabIds } = await openTabStore();
    const { undo } = actions.closeTab('old');
    expect(actions.closeTab('old')).toEqual({ error: 'notFound' });
    undo();
    undo();
    expect(getOpenTabIds('home')).toHaveLength(4);
  });
});

describe('pinning and moving', () => {
  test('moving a tab into a folder pins it, and moving it out unpins it', async () => {
    const { actions, getTab } = await openTabStore();
    actions.moveTabToFolder('old', 'folder');
    actions.moveTabToFolder('filed', null);
    expect([getTab('old').pinned, getTab('filed').pinned]).toEqual([true, false]);
  });

  test('unpinning a tab takes it out of its folder', async () => {
    const { actions, getTab } = await openTabStore();
    actions.setTabPinned('filed', false);
    expect(getTab('filed').folderId).toBeNull();
  });

  test('a tab is not moved into the folder of another space', async () => {
    const { actions } = await openTabStore();
    expect(actions.moveTabToFolder('old', 'work-folder')).toEqual({ error: 'notFound' });
  });

  test('a moved tab loses its folder and its favicon', async () => {
    const { actions, getTab } = await openTabStore();
    actions.moveTabToSpace('filed', 'work');
    actions.moveTabToSpace('active', 'work');
    expect(getTab('filed')).toMatchObject({ spaceId: 'work', folderId: null });
    expect(getTab('active').faviconUri).toBeNull();
  });

  test('a moved tab becomes active only in a space without an active tab', async () => {
    const { actions, getActiveTabId } = await openTabStore();
    actions.moveTabToSpace('active', 'work');
    actions.moveTabToSpace('old', 'work');
    expect([getActiveTabId('home'), getActiveTabId('work')]).toEqual(['recent', 'active']);
  });
});

describe('the limit of 500 open tabs', () => {
  const openFullStore = () =>
    openStore({
      tabs: [
        ...buildTabs('home', 500),
        ...buildTabs('work', 1),
        buildTab({ id: 'archived', spaceId: 'home', state: 'archived' })
      ]
    });

  test.each([
    ['a new tab', (actions) => actions.createTab('home', { url: PAGE_URL })],
    ['a restored tab', (actions) => actions.restoreTab('archived')],
    ['a moved tab', (actions) => actions.moveTabToSpace('work-0', 'home')]
  ])('refuses %s', async (_, addTab) => {
    const { actions, getState } = await openFullStore();
    const state = getState();
    expect(addTab(actions)).toEqual({ error: 'tabLimit' });
    expect(getState()).toBe(state);
  });

  test('refuses Undo when the space has filled up again', async () => {
    const { actions } = await openFullStore();
    const { undo } = actions.closeTab('home-0');
    expect(actions.createTab('home', { url: PAGE_URL }).error).toBeUndefined();
    expect(undo()).toEqual({ error: 'tabLimit' });
  });

  test('allows Undo of deleting an archived tab', async () => {
    const { actions, getState } = await openFullStore();
    actions.deleteArchivedTab('archived').undo();
    expect(selectTab(getState(), 'archived').state).toBe('archived');
  });
});
