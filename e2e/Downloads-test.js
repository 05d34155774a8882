const { MAIL_ACCOUNTS } = require('../dev/sites/Logins');
const { test, expect } = require('./support/fixtures');
const { LAB_URL, MAIL_URL, buildRecords } = require('./support/Records');
const {
  getButton,
  getSystemDialog,
  pressButtons,
  signIn,
  swipeToSpace,
  tapPageControl
} = require('./support/Steps');

const BUTTON_NAMES_BY_METHOD = {
  GET: 'Download statement',
  POST: 'Request statement',
  'blob:': 'Export statement'
};

for (const [method, buttonName] of Object.entries(BUTTON_NAMES_BY_METHOD)) {
  test(`a ${method} download in two spaces gives each account's statement`, async ({
    launchApp
  }) => {
    const app = await launchApp({ records: buildRecords(MAIL_URL, MAIL_URL) });
    async function downloadStatement(userName) {
      await signIn(app, userName);
      await tapPageControl(app, buttonName);
      await expect(getSystemDialog(app)).toContainText('statement.csv');
      await pressButtons(app, 'Close');
    }

    await downloadStatement('personal');
    await swipeToSpace(app, 'left', 'Work');
    await downloadStatement('work');
    expect(app.getSharedDownloads()).toEqual(
      MAIL_ACCOUNTS.map(({ statement }) => ({ fileName: 'statement.csv', text: statement }))
    );
  });
}

test('an interrupted download is reported as failed and is not shared', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(LAB_URL) });
  await tapPageControl(app, 'Interrupted download');
  await expect(app.page.getByText('Download failed')).toBeVisible();
  await expect(app.page.getByText('archive.zip')).toBeVisible();
  await expect(getButton(app, 'Reload')).toBeVisible();
  expect(app.getSharedDownloads()).toEqual([]);
});

test('a file from the picker is uploaded', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(`${LAB_URL}upload`) });
  const webPage = await app.getWebPage();
  await app.tapWebElement(webPage.getByLabel('File'));
  await getSystemDialog(app)
    .getByLabel('File')
    .setInputFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('high tide') });
  await pressButtons(app, 'Open');
  await expect(webPage.getByLabel('File')).toHaveValue(/notes\.txt$/);
  await tapPageControl(app, 'Upload');
  await expect(webPage.getByRole('status')).toHaveText('Received notes.txt (9 bytes)');
});
