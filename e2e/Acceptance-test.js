const { buildTab, buildFavorite, buildVisit } = require('../dev/SampleRecords');
const { readStripColor, recordOpacities } = require('./support/Appearance');
const { test, expect } = require('./support/fixtures');
const { ARTICLE_URL, MAIL_URL, SHOP_URL, WIKI_URL, buildRecords } = require('./support/Records');
const {
  expectAccount,
  expectScrollOffset,
  getButton,
  getControl,
  getPreviewPage,
  openPage,
  pressButtons,
  readSavedRecords,
  readSavedUrls,
  reloadPage,
  scrollAndRestoreBar,
  signIn,
  submitAddress,
  swipeToSpace,
  tapPageControl
} = require('./support/Steps');

const HOUR_MS = 60 * 60 * 1000;
const PACKING_URL = `${ARTICLE_URL}packing`;

/** Launches with a second tab that is 11 hours old, and returns from two hours in the background. */
async function resumeWithStaleTab(launchApp, tabFields) {
  const records = buildRecords(ARTICLE_URL);
  const lastOpenedAt = new Date(Date.now() - 11 * HOUR_MS).toISOString();
  records.tabs.push(
    buildTab({ spaceId: 'personal', url: WIKI_URL, title: 'Tide', lastOpenedAt, ...tabFields })
  );
  const app = await launchApp({ records, beforeLoad: (page) => page.clock.install() });
  await expect(getButton(app, 'Tabs: 2')).toBeVisible();
  await app.setAppState('background');
  await app.page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await app.setAppState('active');
  return app;
}

test('acceptance 1: saving the first space opens the Browser in its color', async ({
  launchApp
}) => {
  const app = await launchApp();
  await expect(getControl(app, 'textbox', 'Space name')).toHaveValue('Personal');
  await getControl(app, 'radio', 'Jade').click();
  await pressButtons(app, 'Start browsing');

  await expect(getButton(app, 'Space: Personal')).toBeVisible();
  await expect(getButton(app, 'Tabs: 0')).toBeVisible();
  await expect(app.page.getByText('Keep your top sites one tap away')).toBeVisible();
  const [red, green, blue] = await readStripColor(app);
  expect(green - Math.max(red, blue)).toBeGreaterThan(15);
  expect(await readSavedRecords(app, 'spaces')).toMatchObject([{ colorHex: '#1FAF7A' }]);
});

test('acceptance 2: each space has its own login on one site', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(null, null) });
  await openPage(app, MAIL_URL);
  await signIn(app, 'personal');

  await swipeToSpace(app, 'left', 'Work');
  await openPage(app, MAIL_URL);
  await expectAccount(app, null);
  await signIn(app, 'work');

  await swipeToSpace(app, 'right', 'Personal');
  await reloadPage(app);
  await expectAccount(app, 'personal');
});

test('acceptance 3: a swipe changes color and page together, and keeps scroll offsets', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(ARTICLE_URL, PACKING_URL) });
  const recordPageOpacities = (url) =>
    recordOpacities(app.listWebViews().find((view) => view.url === url).surface);
  const [personalRed] = await readStripColor(app);
  await scrollAndRestoreBar(app, 700);
  await swipeToSpace(app, 'left', 'Work');
  await app.getWebPage(PACKING_URL);
  await scrollAndRestoreBar(app, 1300);
  const [workRed] = await readStripColor(app);

  await test.step('the color and the page are equally far through the cross-fade', async () => {
    const readIncomingOpacities = await recordPageOpacities(ARTICLE_URL);
    const readOutgoingOpacities = await recordPageOpacities(PACKING_URL);
    const swipe = await app.holdBarSwipe('right', 0.5);
    const [blendedRed] = await readStripColor(app);
    const colorProgress = (blendedRed - workRed) / (personalRed - workRed);
    expect(Math.abs(colorProgress - 0.5)).toBeLessThan(0.15);
    expect((await readIncomingOpacities()).at(-1)).toBeCloseTo(colorProgress, 1);
    expect((await readOutgoingOpacities()).at(-1)).toBeCloseTo(1 - colorProgress, 1);
    await swipe.release();
    await expectScrollOffset(app, ARTICLE_URL, 700);
  });

  await test.step('a discarded page returns to its offset too', async () => {
    await app.sendMemoryWarning();
    await expect.poll(app.getLiveViewCount).toBe(1);
    await swipeToSpace(app, 'left', 'Work');
    await expectScrollOffset(app, PACKING_URL, 1300);
  });

  await test.step('under Reduce Motion no frame shows a blend', async () => {
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    const readOpacities = await recordPageOpacities(ARTICLE_URL);
    const swipe = await app.holdBarSwipe('right', 0.5);
    expect((await readStripColor(app))[0]).toBe(workRed);
    await swipe.release();
    await expect.poll(readOpacities).toEqual([0, 1]);
    expect((await readStripColor(app))[0]).toBe(personalRed);
  });
});

test('acceptance 4: a tab last opened 13 hours ago moves to the Archive', async ({ launchApp }) => {
  const app = await resumeWithStaleTab(launchApp);
  await pressButtons(app, 'Tabs: 1');
  await expect(getButton(app, /^Walking the coast path/)).toBeVisible();
  await expect(getButton(app, /^Tide/)).toBeHidden();
  await pressButtons(app, /^Archive/);
  await expect(getButton(app, /^Tide/)).toBeVisible();
});

test('acceptance 5: a pinned tab last opened 13 hours ago stays open', async ({ launchApp }) => {
  const app = await resumeWithStaleTab(launchApp, { pinned: true });
  await pressButtons(app, 'Tabs: 2');
  await expect(getButton(app, /^Tide/)).toBeVisible();
  await pressButtons(app, /^Archive/);
  await expect(app.page.getByText('Nothing archived yet.')).toBeVisible();
});

test('acceptance 6: a tap in the Archive restores the tab', async ({ launchApp }) => {
  const tabs = [buildTab({ spaceId: 'personal', url: WIKI_URL, title: 'Tide', state: 'archived' })];
  const app = await launchApp({ records: { ...buildRecords(null), tabs } });
  await pressButtons(app, 'Tabs: 0', /^Archive/, /^Tide/);

  await expect(getButton(app, 'Address: wiki.example.test')).toBeVisible();
  await expect(getControl(await app.getWebPage(WIKI_URL), 'heading', 'Tide')).toBeVisible();
  expect(await readSavedRecords(app, 'tabs')).toMatchObject([{ state: 'open', archivedAt: null }]);
});

test('acceptance 7: a new-window link opens a preview with "New tab" and "Open here"', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(ARTICLE_URL) });
  await tapPageControl(app, 'tide tables');
  await getPreviewPage(app, WIKI_URL);
  await pressButtons(app, 'New tab');
  await expect(getButton(app, 'Address: wiki.example.test')).toBeVisible();
  expect((await readSavedUrls(app, 'tabs')).sort()).toEqual([ARTICLE_URL, WIKI_URL]);

  await pressButtons(app, 'Tabs: 2', /^Walking the coast path/);
  await app.getWebPage(ARTICLE_URL);
  await tapPageControl(app, 'tide tables');
  await getPreviewPage(app, WIKI_URL);
  await pressButtons(app, 'Open here');
  await expect(getButton(app, 'Close preview')).toBeHidden();
  await expect.poll(() => readSavedUrls(app, 'tabs')).toEqual([WIKI_URL, WIKI_URL]);
});

test('acceptance 8: a force-quit erases the tabs and logins of Private', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(null) });
  await swipeToSpace(app, 'left', 'Private');
  await openPage(app, MAIL_URL);
  await signIn(app, 'personal');

  await app.relaunch();
  await pressButtons(app, 'Menu', 'History');
  await expect(app.page.getByText('No history yet')).toBeVisible();
  await pressButtons(app, 'Back');
  await swipeToSpace(app, 'left', 'Private');
  await expect(getButton(app, 'Tabs: 0')).toBeVisible();
  await openPage(app, MAIL_URL);
  await expectAccount(app, null);
});

test('acceptance 9: scrolling collapses the bar, and a tap on the pill restores it', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(ARTICLE_URL) });
  const pill = getButton(app, 'Show controls for fieldnotes.example.test');
  await app.scrollPage(500);
  await expect(pill).toBeVisible();
  await expect(getButton(app, 'Menu')).toBeHidden();

  await pill.click();
  await expect(getButton(app, 'Menu')).toBeInViewport();
  await expect(pill).toBeHidden();
});

test('acceptance 10: offline shows a panel with Retry, and tabs and favorites work', async ({
  launchApp
}) => {
  const favorites = [buildFavorite({ spaceId: 'personal', url: SHOP_URL, title: 'Shop' })];
  const app = await launchApp({ records: { ...buildRecords(ARTICLE_URL), favorites } });
  await app.getWebPage(ARTICLE_URL);
  await app.setOffline(true);
  await submitAddress(app, 'wiki.example.test');
  await expect(getControl(app, 'heading', "You're offline.")).toBeVisible();
  await expect(app.page.getByText('This page will load when you reconnect')).toBeVisible();
  await expect(getButton(app, 'Retry')).toBeVisible();

  await pressButtons(app, 'Tabs: 1');
  await expect(getButton(app, /^Walking the coast path/)).toBeVisible();
  await pressButtons(app, 'Done', 'Menu', 'Favorites', 'Shop');
  await expect(getButton(app, 'Address: shop.example.test')).toBeVisible();
});

test('acceptance 11: a deleted space loses its records, and the swipe skips it', async ({
  launchApp
}) => {
  const spaceIds = ['personal', 'work', 'hobbies'];
  const records = {
    ...buildRecords(ARTICLE_URL, MAIL_URL, WIKI_URL),
    favorites: spaceIds.map((spaceId) => buildFavorite({ spaceId })),
    history: spaceIds.map((spaceId) => buildVisit({ spaceId }))
  };
  const app = await launchApp({ records });
  await pressButtons(app, 'Menu', 'Edit spaces', /Work/, /Delete space$/);
  await expect(app.page.getByText(/Its logins will be erased/)).toBeVisible();
  await pressButtons(app, 'Delete');
  await expect(app.page.getByText('Work deleted')).toBeVisible();
  await pressButtons(app, 'Back');

  await swipeToSpace(app, 'left', 'Hobbies');
  await app.getWebPage(WIKI_URL);
  for (const collectionName of ['tabs', 'favorites', 'history']) {
    const savedRecords = await readSavedRecords(app, collectionName);
    expect(savedRecords.map(({ spaceId }) => spaceId).sort()).toEqual(['hobbies', 'personal']);
  }
  expect(app.getCalls('webEngine.removeDataStore')).toEqual([[records.spaces[1].dataStoreId]]);
});

test('acceptance 12: picking icon 3 asks the system to change the app icon', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(null) });
  await pressButtons(app, 'Menu', 'Settings');
  await getControl(app, 'radio', 'Sunset').click();
  await pressButtons(app, 'OK');

  await expect(getControl(app, 'radio', 'Sunset')).toBeChecked();
  await expect.poll(() => app.getCalls('appIcon.setAppIcon')).toEqual([['icon3']]);
  expect(await readSavedRecords(app, 'settings')).toMatchObject({ appIcon: 'icon3' });
});
