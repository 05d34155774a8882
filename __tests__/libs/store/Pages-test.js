import { buildFavorite, buildTab, buildVisit } from '../../../dev/SampleRecords';
import { selectFaviconName, selectTab } from '../../../libs/store/Selectors';
import {
  HOUR,
  buildTwoSpaces,
  installFakeClock,
  openStore,
  relaunchStore,
  settlePromises
} from './StoreFixture';

installFakeClock();

const FIRST_URL = 'https://first.example/';
const SECOND_URL = 'https://second.example/';

async function openPageStore(collections) {
  const fixture = await openStore({
    spaces: buildTwoSpaces({ home: { activeTabId: 'tab' } }),
    tabs: [buildTab({ id: 'tab', spaceId: 'home', url: FIRST_URL, title: 'First', scrollY: 300 })],
    ...collections
  });
  return { ...fixture, getTab: () => selectTab(fixture.getState(), 'tab') };
}

describe('page updates', () => {
  test('loading a page causes two writes', async () => {
    const { actions, storage } = await openPageStore();
    actions.updateTabPage('tab', { url: SECOND_URL, title: '' });
    actions.recordVisit('tab', { url: SECOND_URL, title: '' });
    await jest.advanceTimersByTimeAsync(1000);
    actions.updateTabPage('tab', { title: 'Second' });
    await actions.saveFavicon('tab', SECOND_URL, 'AAAA');
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(storage.getWrittenNames()).toEqual(['tabs', 'history']);
  });

  test('a page that keeps changing is written once in 5 s, and its visits once in 30 s', async () => {
    const { actions, storage } = await openPageStore();
    for (let second = 0; second < 30; second++) {
      actions.updateTabPage('tab', { url: `${FIRST_URL}${second}` });
      actions.recordVisit('tab', { url: `${FIRST_URL}${second}`, title: '' });
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(storage.getWrittenNames()).toEqual([...Array(6).fill('tabs'), 'history']);
  });

  test('flush writes pending updates and visits at once', async () => {
    const { actions, storage } = await openPageStore();
    actions.updateTabPage('tab', { url: SECOND_URL });
    actions.recordVisit('tab', { url: SECOND_URL, title: 'Second' });
    await actions.flush();
    expect(storage.readCollection('tabs')[0].url).toBe(SECOND_URL);
    expect(storage.readCollection('history')).toHaveLength(1);
  });

  test('an update that changes nothing keeps the state', async () => {
    const { actions, getState } = await openPageStore();
    const state = getState();
    actions.updateTabPage('tab', { url: FIRST_URL, title: 'First' });
    actions.updateTabPage('tab', { url: 'about:blank' });
    expect(getState()).toBe(state);
  });

  test('a title of 1 MB is cut at 300 characters', async () => {
    const { actions, getTab } = await openPageStore();
    actions.updateTabPage('tab', { title: 'a'.repeat(1e6) });
    expect(getTab().title).toHaveLength(300);
  });

  test('a title updates the visit for the same URL only', async () => {
    const { actions, getState } = await openPageStore();
    actions.recordVisit('tab', { url: FIRST_URL, title: '' });
    actions.updateTabPage('tab', { title: 'Late title' });
    actions.updateTabPage('tab', { url: SECOND_URL, title: 'Second' });
    expect(getState().history).toMatchObject([{ title: 'Late title' }]);
  });

  test('the title of a moved tab does not reach the history of its previous space', async () => {
    const { actions, getState } = await openPageStore();
    actions.recordVisit('tab', { url: FIRST_URL, title: 'Home inbox' });
    actions.moveTabToSpace('tab', 'work');
    actions.updateTabPage('tab', { title: 'Work inbox' });
    expect(getState().history).toMatchObject([{ title: 'Home inbox' }]);
  });
});

describe('scroll offsets', () => {
  test('scrolling changes no state and writes nothing', async () => {
    const { actions, getState, storage } = await openPageStore();
    const state = getState();
    actions.reportScrollOffset('tab', 900);
    await jest.advanceTimersByTimeAsync(HOUR);
    expect(getState()).toBe(state);
    expect(storage.writes).toEqual([]);
    expect(actions.getScrollOffset('tab')).toBe(900);
  });

  test.each([
    ['another space', (actions) => actions.switchSpace('work')],
    ['Private', (actions) => actions.switchSpace('private')],
    ['a new space', (actions) => actions.createSpace({ name: 'New' })],
    ['a new tab', (actions) => actions.createTab('home', { url: SECOND_URL })],
    ['the start panel', (actions) => actions.showStartPanel('home')],
    ['the background', (actions) => actions.flush()]
  ])('the offset is stored on leaving for %s', async (_, leaveTab) => {
    const { actions, storage } = await openPageStore();
    actions.reportScrollOffset('tab', 900);
    leaveTab(actions);
    await settlePromises();
    expect(storage.readCollection('tabs')[0].scrollY).toBe(900);
  });

  test.each([
    [SECOND_URL, 0],
    [`${FIRST_URL}#section`, 900]
  ])('after navigating to %s the offset is %i', async (url, expectedOffset) => {
    const { actions } = await openPageStore();
    actions.reportScrollOffset('tab', 900);
    actions.updateTabPage('tab', { url });
    expect(actions.getScrollOffset('tab')).toBe(expectedOffset);
  });
});

describe('favicons', () => {
  test('a favicon belongs to one space and host, also after a relaunch', async () => {
    const fixture = await openPageStore();
    await fixture.actions.saveFavicon('tab', FIRST_URL, 'AAAA');
    const state = (await relaunchStore(fixture)).getState();
    const name = fixture.getTab().faviconUri;
    expect([...fixture.faviconFiles]).toEqual([name]);
    expect(selectFaviconName(state, 'home', 'https://www.first.example/other')).toBe(name);
    expect(selectFaviconName(state, 'work', FIRST_URL)).toBeNull();
  });

  test('an IPv6 host gives a safe file name', async () => {
    const { actions, faviconFiles } = await openPageStore();
    await actions.saveFavicon('tab', 'http://[::1]:8080/', 'AAAA');
    expect([...faviconFiles]).toEqual([expect.stringMatching(/^[A-Za-z0-9._-]+$/)]);
  });

  test('Undo of closing a tab keeps its favicon', async () => {
    const { actions, getState } = await openPageStore();
    await actions.saveFavicon('tab', FIRST_URL, 'AAAA');
    const { undo } = actions.closeTab('tab');
    await jest.advanceTimersByTimeAsync(HOUR);
    undo();
    expect(selectFaviconName(getState(), 'home', FIRST_URL)).not.toBeNull();
  });

  test('an unused favicon is deleted at the next launch', async () => {
    const fixture = await openPageStore();
    await fixture.actions.saveFavicon('tab', FIRST_URL, 'AAAA');
    fixture.actions.closeTab('tab');
    await settlePromises();
    expect((await relaunchStore(fixture)).faviconFiles.size).toBe(0);
  });

  test('clearing history deletes the favicons that no tab or favorite uses', async () => {
    const urls = [FIRST_URL, SECOND_URL, 'https://visited.example/'];
    const { actions, faviconFiles } = await openPageStore({
      favorites: [buildFavorite({ spaceId: 'home', url: SECOND_URL })],
      history: urls.map((url) => buildVisit({ spaceId: 'home', url }))
    });
    await Promise.all(urls.map((url) => actions.saveFavicon('tab', url, 'AAAA')));
    actions.clearHistory('home');
    await settlePromises();
    expect([...faviconFiles]).toEqual(['home_first.example.png', 'home_second.example.png']);
  });

  test('deleting a space deletes its favicons', async () => {
    const { actions, faviconFiles } = await openPageStore();
    await actions.saveFavicon('tab', FIRST_URL, 'AAAA');
    actions.deleteSpace('home');
    await settlePromises();
    expect(faviconFiles.size).toBe(0);
  });
});
