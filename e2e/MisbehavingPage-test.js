const { test, expect } = require('./support/fixtures');
const { WIKI_URL, buildRecords } = require('./support/Records');
const {
  getButton,
  getPreviewPage,
  openPage,
  pressButtons,
  readSavedRecords,
  readSavedUrls,
  tapPageControl
} = require('./support/Steps');

const PAGE_URL = 'https://misbehaving.example.test/';

async function launchOnPage(launchApp) {
  const app = await launchApp({ records: buildRecords(null) });
  await openPage(app, PAGE_URL);
  return app;
}

async function runPageAction(app, buttonName) {
  const status = (await app.getWebPage()).getByRole('status', { includeHidden: true });
  await tapPageControl(app, buttonName);
  await expect(status).toHaveText('Done');
}

for (const buttonName of ['Malformed messages', 'Huge messages']) {
  test(`${buttonName.toLowerCase()} change nothing`, async ({ launchApp }) => {
    const app = await launchOnPage(launchApp);
    await expect.poll(app.listFavicons).toHaveLength(1);
    await runPageAction(app, buttonName);
    // Events arrive in order, so the next page's commit follows all of the messages.
    await openPage(app, WIKI_URL);
    await expect.poll(app.listFavicons).toHaveLength(2);

    expect(app.getCalls('favicons.saveFavicon')).toHaveLength(2);
    expect(await readSavedRecords(app, 'history')).toContainEqual(
      expect.objectContaining({ url: PAGE_URL, title: 'Misbehaving page' })
    );
  });
}

test('a 1 MB title is stored truncated', async ({ launchApp }) => {
  const app = await launchOnPage(launchApp);
  const readTitle = async () => (await readSavedRecords(app, 'tabs'))[0].title;
  await runPageAction(app, 'Huge title');
  await expect.poll(readTitle).toMatch(/^Title Title/);
  expect((await readTitle()).length).toBeLessThanOrEqual(300);
});

test('a replaceState loop does not fill the history', async ({ launchApp }) => {
  const app = await launchOnPage(launchApp);
  await runPageAction(app, 'replaceState loop');
  await expect.poll(() => readSavedUrls(app, 'history')).toContain(`${PAGE_URL}?count=150`);
  expect((await readSavedUrls(app, 'history')).length).toBeLessThan(5);
});

test('a flood of pop-ups opens one preview', async ({ launchApp }) => {
  const app = await launchOnPage(launchApp);
  await runPageAction(app, 'Pop-up flood');
  await getPreviewPage(app, '?window=0');
  await pressButtons(app, 'Close preview');
  await expect.poll(app.getLiveViewCount).toBe(1);
  await expect(getButton(app, 'Tabs: 1')).toBeVisible();
});

test('a download named ../../x is shared under a name without a path', async ({ launchApp }) => {
  const app = await launchOnPage(launchApp);
  await tapPageControl(app, 'Download with a path');
  await expect
    .poll(app.getSharedDownloads)
    .toEqual([{ fileName: expect.stringMatching(/^[^/]+$/), text: 'harmless\n' }]);
});
