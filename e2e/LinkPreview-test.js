const { SIGN_IN_TOKEN } = require('../dev/sites/Logins');
const { test, expect } = require('./support/fixtures');
const { MAIL_URL, SHOP_URL, buildRecords } = require('./support/Records');
const {
  getButton,
  getPreviewPage,
  openPage,
  pressButtons,
  readSavedUrls,
  signIn,
  tapPageControl
} = require('./support/Steps');

const PROVIDER_URL = 'https://id.example.test/';

async function openShopWindow(launchApp, buttonName) {
  const app = await launchApp({ records: buildRecords(SHOP_URL) });
  const shopPage = await app.getWebPage(SHOP_URL);
  await tapPageControl(app, buttonName);
  return { app, shopPage, previewPage: await getPreviewPage(app, PROVIDER_URL) };
}

async function completeSignIn(app, shopPage) {
  await tapPageControl(app, 'Allow');
  await expect(shopPage.getByRole('status')).toHaveText(`Signed in with ${SIGN_IN_TOKEN}`);
  await expect(getButton(app, 'Close preview')).toBeHidden();
  await expect.poll(app.getLiveViewCount).toBe(1);
}

test('a sign-in pop-up passes its token to its opener and closes', async ({ launchApp }) => {
  const { app, shopPage } = await openShopWindow(launchApp, 'Sign in with ID');
  await completeSignIn(app, shopPage);
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test('a blank window that navigates later keeps its opener', async ({ launchApp }) => {
  const { app, shopPage } = await openShopWindow(launchApp, 'Sign in through a blank window');
  await completeSignIn(app, shopPage);
});

test('a form that targets a new window is posted once, with its body', async ({ launchApp }) => {
  const { app, previewPage } = await openShopWindow(launchApp, 'Pay in a new window');
  await expect(previewPage.getByRole('status')).toHaveText('Order 1042');
  expect(app.siteRequests.filter(({ url }) => url.endsWith('/payment'))).toMatchObject([
    { method: 'POST' }
  ]);
});

test('a nested pop-up closes back to the preview that opened it', async ({ launchApp }) => {
  const { app, shopPage } = await openShopWindow(launchApp, 'Sign in with ID');
  await tapPageControl(app, 'Terms of use');
  await app.getWebPage(`${PROVIDER_URL}terms`);
  await tapPageControl(app, 'Close window');
  await expect.poll(app.getLiveViewCount).toBe(2);
  await completeSignIn(app, shopPage);
});

test('"New tab" keeps the live page of the preview', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(MAIL_URL) });
  await signIn(app, 'work');
  await tapPageControl(app, 'Open inbox in a new window');
  await expect.poll(app.getLiveViewCount).toBe(2);
  await getPreviewPage(app, MAIL_URL);
  await tapPageControl(app, 'Sign out');
  await (await app.getWebPage()).getByLabel('User name').fill('half-typed');

  await pressButtons(app, 'New tab');
  await expect(getButton(app, 'Tabs: 2')).toBeVisible();
  await expect((await app.getWebPage()).getByLabel('User name')).toHaveValue('half-typed');
});

test('a pop-up that opens while the page loads is blocked', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(null) });
  const webPage = await openPage(app, `${SHOP_URL}unprompted`);
  await expect(getButton(app, 'Reload')).toBeVisible();
  await expect(webPage.getByRole('status')).toHaveText('Pop-up blocked');
  expect(app.getLiveViewCount()).toBe(1);
});

// Playwright's calls on the page would count as a gesture, so the page reports to the server.
test("a pop-up stays blocked after the app's injected scripts have run", async ({ launchApp }) => {
  const records = buildRecords({ url: `${SHOP_URL}persistent`, scrollY: 300 });
  const app = await launchApp({ records });
  const listOutcomes = () =>
    app.siteRequests.flatMap(({ url }) => /\/attempt\?(\w+)/.exec(url)?.[1] ?? []);
  await expect.poll(app.listFavicons).toHaveLength(1);
  const attemptCount = listOutcomes().length;
  await expect.poll(() => listOutcomes().length).toBeGreaterThan(attemptCount + 3);

  expect(listOutcomes()).not.toContain('opened');
  expect(app.getLiveViewCount()).toBe(1);
});
