import {
  NEWS_URL,
  SMALL_PNG,
  readSavedCollection,
  readSavedUrls,
  renderLoadedPage
} from '../../support/browserSteps';
import { pressButton } from '../../support/controlSteps';

const STORY_URL = 'https://news.example.com/story';

test('a restored tab is not a visit', async () => {
  const { app } = await renderLoadedPage();
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test('a committed page is a visit with its title', async () => {
  const { app, view } = await renderLoadedPage();
  await view.load({ url: STORY_URL, title: 'A story' });
  expect(await readSavedCollection(app, 'history')).toMatchObject([
    { spaceId: 'personal', url: STORY_URL, title: 'A story' }
  ]);
});

test('redirect hops are not visits', async () => {
  const { app, view } = await renderLoadedPage();
  await view.load({ url: 'https://short.example.com/x', redirectUrls: [STORY_URL] });
  expect(await readSavedUrls(app, 'history')).toEqual([STORY_URL]);
});

test('a failed load is not a visit', async () => {
  const { app, view } = await renderLoadedPage();
  await view.failLoad('dns', STORY_URL);
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test("a server's error page is not a visit", async () => {
  const { app, view } = await renderLoadedPage();
  await view.load({ url: STORY_URL, statusCode: 503 });
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test("a load on the same site does not change the tab's URL before it commits", async () => {
  const { app, view } = await renderLoadedPage();
  await view.startLoad(STORY_URL);
  expect(await readSavedUrls(app, 'tabs')).toContain(NEWS_URL);
});

test('a reload is not a visit', async () => {
  const { app, view } = await renderLoadedPage();
  await pressButton('Reload');
  await view.load();
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test('a history change to another path is a visit', async () => {
  const { app, view } = await renderLoadedPage();
  await view.pushState(STORY_URL);
  expect(await readSavedUrls(app, 'history')).toEqual([STORY_URL]);
});

test('a history change to a fragment is not a visit', async () => {
  const { app, view } = await renderLoadedPage();
  await view.pushState(`${NEWS_URL}#comments`);
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test('a replaceState loop records only the URL at which it ends', async () => {
  const { app, view } = await renderLoadedPage();
  for (let index = 1; index <= 100; index += 1) {
    await view.replaceState(`${NEWS_URL}?step=${index}`);
    await app.advanceTime(20);
  }
  expect(await readSavedUrls(app, 'history')).toEqual([`${NEWS_URL}?step=100`]);
});

test('a 1 MB title is cut at 300 characters', async () => {
  const { app, view } = await renderLoadedPage();
  await view.load({ url: STORY_URL, title: 'x'.repeat(1e6) });
  const [visit] = await readSavedCollection(app, 'history');
  expect(visit.title).toBe('x'.repeat(300));
});

test('malformed and huge messages change nothing', async () => {
  const { app, view } = await renderLoadedPage();
  const tabs = await readSavedCollection(app, 'tabs');
  for (const message of ['{', 'null', '[]', { type: 'title', title: {} }, 'x'.repeat(2e7)]) {
    await view.postMessage(message);
  }
  expect(await readSavedCollection(app, 'tabs')).toEqual(tabs);
});

test('a page saves one favicon for each load, however many it posts', async () => {
  const { app, view } = await renderLoadedPage();
  await view.postMessage({ type: 'favicon', base64Png: SMALL_PNG });
  await view.postMessage({ type: 'favicon', base64Png: SMALL_PNG });
  expect(app.getCalls('favicons.saveFavicon')).toHaveLength(1);
});
