const { test, expect } = require('./support/fixtures');
const { ARTICLE_URL, LAB_URL, WIKI_URL, buildRecords } = require('./support/Records');
const {
  expectScrollOffset,
  getButton,
  openPage,
  pressButtons,
  readSavedRecords,
  scrollAndRestoreBar,
  tapPageControl
} = require('./support/Steps');

test("a favicon is fetched by the page and shown from the app's own files", async ({
  launchApp
}) => {
  const requestedHosts = new Set();
  const app = await launchApp({
    records: buildRecords(null),
    beforeLoad: (page) =>
      page.on('request', (request) => requestedHosts.add(new URL(request.url()).hostname))
  });
  await openPage(app, WIKI_URL);
  await pressButtons(app, 'Tabs: 1');

  const favicon = getButton(app, /^Tide/).locator('img[src*="/favicons/"]');
  await expect.poll(() => favicon.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  expect([...requestedHosts].filter((host) => host.endsWith('.test'))).toEqual([]);
});

test('a saved scroll offset waits for a page that grows late', async ({ launchApp }) => {
  const url = `${ARTICLE_URL}late`;
  const app = await launchApp({ records: buildRecords({ url, scrollY: 1800 }) });
  await expectScrollOffset(app, url, 1800);
  expect(await readSavedRecords(app, 'tabs')).toMatchObject([{ scrollY: 1800 }]);
  await expect(getButton(app, 'Menu')).toBeVisible();
});

test('a zoomed-out page returns to its scroll offset after a restart', async ({ launchApp }) => {
  const url = `${ARTICLE_URL}desktop`;
  const app = await launchApp({ records: buildRecords(url) });
  const webPage = await app.getWebPage(url);
  await expect.poll(() => webPage.evaluate(() => visualViewport.scale)).toBeLessThan(0.5);
  await scrollAndRestoreBar(app, 1000);
  const offsetY = await webPage.evaluate(() => Math.round(scrollY));

  await app.relaunch();
  await expectScrollOffset(app, url, offsetY);
});

test('a single-page app records its paths as visits, but not its fragments', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(null) });
  const readTitles = async () =>
    (await readSavedRecords(app, 'history')).map(({ title }) => title).sort();
  await openPage(app, `${LAB_URL}app`);
  await expect.poll(readTitles).toEqual(['App: app']);
  await tapPageControl(app, 'Inbox');
  await expect.poll(readTitles).toEqual(['App: app', 'App: inbox']);
  await tapPageControl(app, 'Details');
  await app.getWebPage('#details');
  await tapPageControl(app, 'Calendar');
  await expect.poll(readTitles).toEqual(['App: app', 'App: calendar', 'App: inbox']);
});

test('back and forward follow the pages of the tab', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(ARTICLE_URL) });
  await app.getWebPage(ARTICLE_URL);
  await openPage(app, WIKI_URL);
  await pressButtons(app, 'Previous page');
  await expect(getButton(app, 'Address: fieldnotes.example.test')).toBeVisible();
  await expect(getButton(app, 'Previous page')).toBeDisabled();
  await pressButtons(app, 'Next page');
  await expect(getButton(app, 'Address: wiki.example.test')).toBeVisible();
});
