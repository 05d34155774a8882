const { HTTP_LOGIN } = require('../dev/sites/Logins');
const { test, expect } = require('./support/fixtures');
const { LAB_URL, WIKI_URL, buildRecords } = require('./support/Records');
const {
  getButton,
  getControl,
  getSystemDialog,
  openPageInNewTab,
  pressButtons,
  swipeToSpace,
  tapPageControl
} = require('./support/Steps');

test('a mailto: link asks before it opens another app', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(`${LAB_URL}apps`) });
  await tapPageControl(app, 'Send an email');
  await expect(getControl(app, 'heading', 'Write an email?')).toBeVisible();
  expect(app.getCalls('linking.openUrl')).toEqual([]);

  await pressButtons(app, 'Continue');
  await expect.poll(() => app.getCalls('linking.openUrl')).toEqual([['mailto:hello@example.test']]);
});

test('HTTP authentication prompts with the host, and then loads the page', async ({
  launchApp
}) => {
  const app = await launchApp({ records: buildRecords(LAB_URL) });
  await tapPageControl(app, 'HTTP authentication');
  const dialog = getSystemDialog(app);
  await expect(dialog).toContainText('lab.example.test');
  await dialog.getByLabel('User name').fill(HTTP_LOGIN.userName);
  await dialog.getByLabel('Password').fill(HTTP_LOGIN.password);
  await pressButtons(app, 'Sign in');
  await expect((await app.getWebPage('/protected')).getByRole('heading')).toHaveText('Staff area');
});

test('a page shows dialogs only while its tab is visible', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(`${LAB_URL}dialogs`, WIKI_URL) });
  const webPage = await app.getWebPage('/dialogs');
  await tapPageControl(app, 'Confirm');
  await pressButtons(app, 'OK');
  await expect(webPage.getByRole('status')).toHaveText('Confirmed: true');

  await swipeToSpace(app, 'left', 'Work');
  await app.getWebPage(WIKI_URL);
  await getButton(webPage, 'Confirm').dispatchEvent('click');
  await expect(webPage.getByRole('status')).toHaveText('Confirmed: false');
  await expect(getSystemDialog(app)).toBeHidden();
});

test('a hidden tab pauses its video', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(`${LAB_URL}dialogs`) });
  const status = (await app.getWebPage('/dialogs')).getByRole('status');
  await tapPageControl(app, 'Play video');
  await expect(status).toHaveText('Playing');
  await openPageInNewTab(app, WIKI_URL);
  await expect(status).toHaveText('Paused');
});
