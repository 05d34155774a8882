import { buildTab } from '../../../dev/SampleRecords';
import { buildScrollRestoreScript } from '../../../libs/pageScripts';
import {
  NEWS_URL,
  buildTwoSpaces,
  renderLoadedPage,
  scrollThrough,
  swipeBar
} from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';
import renderApp from '../../support/renderApp';

const PILL = 'Show controls for news.example.com';
const DOWNWARD_OFFSETS = [20, 60, 100, 140];

async function readNewsOffset(app) {
  await app.setAppState('inactive');
  await app.advanceTime(0);
  return (await app.readCollection('tabs')).find((tab) => tab.id === 'news').scrollY;
}

describe('the pill', () => {
  test('replaces the bar after a downward scroll', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(view, DOWNWARD_OFFSETS);
    expect(queryButton(PILL)).toBeOnTheScreen();
    expect(queryButton('Menu')).toBeNull();
  });

  test('restores the bar when tapped', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(view, DOWNWARD_OFFSETS);
    await pressButton(PILL);
    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test('gives way to the bar after an upward scroll', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(view, [...DOWNWARD_OFFSETS, 110, 80]);
    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test('gives way to the bar on navigation', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(view, DOWNWARD_OFFSETS);
    await view.load({ url: 'https://news.example.com/next' });
    expect(queryButton('Menu')).toBeOnTheScreen();
  });

  test('does not appear for alternating 10 pt scrolls', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(
      view,
      Array.from({ length: 20 }, (_, index) => 100 + (index % 2) * 10)
    );
    expect(queryButton(PILL)).toBeNull();
  });

  test('stays during a bounce at the bottom', async () => {
    const { view } = await renderLoadedPage();
    await scrollThrough(view, [4200, 4280, 4350, 4420, 4470, 4420, 4350]);
    expect(queryButton(PILL)).toBeOnTheScreen();
  });

  test('does not appear under VoiceOver', async () => {
    const { app, view } = await renderLoadedPage();
    await app.setScreenReader(true);
    await scrollThrough(view, DOWNWARD_OFFSETS);
    expect(queryButton(PILL)).toBeNull();
  });
});

describe('the scroll offset', () => {
  async function renderScrolledTab() {
    const tabs = [buildTab({ id: 'news', spaceId: 'personal', url: NEWS_URL, scrollY: 900 })];
    const app = await renderApp({ records: buildTwoSpaces({ tabs }) });
    return { app, view: app.getActiveWebView() };
  }

  test('is not written while scrolling', async () => {
    const { app, view } = await renderLoadedPage();
    await app.advanceTime(31000);
    const writeCount = app.getStorageWrites().length;
    await scrollThrough(view, DOWNWARD_OFFSETS);
    await app.advanceTime(31000);
    expect(app.getStorageWrites()).toHaveLength(writeCount);
  });

  test('is saved on leaving the space', async () => {
    const { app, view } = await renderLoadedPage();
    await view.scrollTo(30);
    await swipeBar(app, 0.6);
    expect((await app.readCollection('tabs')).find((tab) => tab.id === 'news').scrollY).toBe(30);
  });

  test('is restored when the tab loads again', async () => {
    const { view } = await renderScrolledTab();
    await view.load();
    expect(view.injectedScripts).toContain(buildScrollRestoreScript(900));
  });

  test('is not restored on the page that the tab was redirected to', async () => {
    const { view } = await renderScrolledTab();
    await view.load({ redirectUrls: ['https://login.example.com/'] });
    expect(view.injectedScripts).not.toContain(buildScrollRestoreScript(900));
  });

  test('is not overwritten by an initial zero', async () => {
    const { app, view } = await renderScrolledTab();
    await view.scrollTo(0);
    await view.load();
    await view.scrollTo(0);
    await view.postMessage({ type: 'scrollRestoreEnded' });
    await view.scrollTo(0);
    expect(await readNewsOffset(app)).toBe(900);
  });

  test('does not collapse the bar while it is restored', async () => {
    const { view } = await renderScrolledTab();
    await view.load();
    await scrollThrough(view, [0, 400, 900]);
    await view.postMessage({ type: 'scrollRestoreEnded' });
    await view.scrollTo(900);
    expect(queryButton(PILL)).toBeNull();
  });

  test('is reset by a new URL', async () => {
    const { app, view } = await renderScrolledTab();
    await view.load();
    await view.load({ url: 'https://news.example.com/next' });
    expect(await readNewsOffset(app)).toBe(0);
  });

  test('survives a replaceState that leaves the document where it is', async () => {
    const { app, view } = await renderLoadedPage();
    await view.scrollTo(700);
    await view.replaceState(`${NEWS_URL}?section=3`);
    await app.finishAnimations();
    expect(await readNewsOffset(app)).toBe(700);
  });
});
