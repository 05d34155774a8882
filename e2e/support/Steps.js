const { expect } = require('@playwright/test');
const { MAIL_ACCOUNTS } = require('../../dev/sites/Logins');
const { MAIL_URL } = require('./Records');

/** `target` is the app or a web page. A string `name` must match the whole accessible name. */
function getControl(target, role, name) {
  return (target.page ?? target).getByRole(role, { name, exact: true });
}

function getButton(target, name) {
  return getControl(target, 'button', name);
}

function getSystemDialog(app) {
  return app.page.getByTestId('system-dialog');
}

/** Presses the app's buttons with these `names`, one after the other. */
async function pressButtons(app, ...names) {
  for (const name of names) await getButton(app, name).click();
}

/** Touches the link or button `name` of the front page, through the app's view. */
async function tapPageControl(app, name) {
  const webPage = await app.getWebPage();
  await app.tapWebElement(getButton(webPage, name).or(getControl(webPage, 'link', name)));
}

async function submitAddress(app, text) {
  await pressButtons(app, /^(Address: |Search or enter address)/);
  await submitOpenAddressEntry(app, text);
}

async function submitOpenAddressEntry(app, text) {
  const field = getControl(app, 'searchbox', 'Search or enter address');
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toBeHidden();
}

/** Types `url` into the address field, and resolves with its page. */
async function openPage(app, url) {
  await submitAddress(app, url);
  return app.getWebPage(url);
}

async function openPageInNewTab(app, url) {
  await pressButtons(app, 'Menu', 'New tab');
  await submitOpenAddressEntry(app, url);
  return app.getWebPage(url);
}

/** Resolves with the page of the topmost preview, once it shows `url`. */
async function getPreviewPage(app, url) {
  await expect(getButton(app, 'Close preview')).toBeVisible();
  return app.getWebPage(url);
}

async function swipeToSpace(app, direction, name) {
  await app.swipeBar(direction);
  await expect(getButton(app, `Space: ${name}`)).toBeVisible();
}

/** Scrolls down by `distance`, and taps the pill to bring the bar back. */
async function scrollAndRestoreBar(app, distance) {
  await app.scrollPage(distance);
  await pressButtons(app, /^Show controls for /);
  // Playwright can scroll the screen to reach the pill. That ends once the bar is back in place.
  await app.page.waitForFunction(() => {
    let node = document.querySelector('[data-testid=bottom-bar]');
    while (node?.scrollTop === 0) node = node.parentElement;
    return node === null;
  });
}

async function expectScrollOffset(app, url, offsetY) {
  const webPage = await app.getWebPage(url);
  await expect.poll(() => webPage.evaluate(() => Math.round(scrollY))).toBe(offsetY);
}

/** Signs in on the mail site, which must be the front page. */
async function signIn(app, userName) {
  const { password } = MAIL_ACCOUNTS.find((account) => account.userName === userName);
  const webPage = await app.getWebPage(MAIL_URL);
  await webPage.getByLabel('User name').fill(userName);
  await webPage.getByLabel('Password').fill(password);
  await tapPageControl(app, 'Sign in');
  await expectAccount(app, userName);
}

/** Expects the mail site to show `userName` as signed in, or its sign-in form for null. */
async function expectAccount(app, userName) {
  const expectedText = userName ? `Signed in as ${userName}` : 'to continue to your inbox';
  await expect((await app.getWebPage(MAIL_URL)).getByText(expectedText)).toBeVisible();
}

/** Reloads the front page and waits for its new document. */
async function reloadPage(app) {
  const loadPromise = (await app.getWebPage()).waitForEvent('load');
  await pressButtons(app, 'Reload');
  await loadPromise;
}

/** Passes through the inactive state, which makes the app write its pending changes. */
async function readSavedRecords(app, collectionName) {
  await app.setAppState('active');
  return app.readCollection(collectionName) ?? [];
}

async function readSavedUrls(app, collectionName) {
  return (await readSavedRecords(app, collectionName)).map(({ url }) => url);
}

module.exports = {
  expectAccount,
  expectScrollOffset,
  getButton,
  getControl,
  getPreviewPage,
  getSystemDialog,
  openPage,
  openPageInNewTab,
  pressButtons,
  readSavedRecords,
  readSavedUrls,
  reloadPage,
  scrollAndRestoreBar,
  signIn,
  submitAddress,
  swipeToSpace,
  tapPageControl
};
