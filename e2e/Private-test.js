const fs = require('node:fs');
const path = require('node:path');
const { test, expect } = require('./support/fixtures');
const { MAIL_URL, WIKI_URL, buildRecords } = require('./support/Records');
const {
  expectAccount,
  getButton,
  getPreviewPage,
  getSystemDialog,
  openPage,
  openPageInNewTab,
  pressButtons,
  signIn,
  swipeToSpace,
  tapPageControl
} = require('./support/Steps');

async function launchSignedInPrivately(launchApp) {
  const app = await launchApp({ records: buildRecords(WIKI_URL) });
  await swipeToSpace(app, 'left', 'Private');
  await openPage(app, MAIL_URL);
  await signIn(app, 'personal');
  return app;
}

async function erasePrivateSession(app) {
  await app.swipeBar('right');
  await pressButtons(app, 'Close and erase');
  await expect(getButton(app, 'Space: Personal')).toBeVisible();
}

/** Returns the names and contents of all files in `directory`, as one string. */
function readDirectoryText(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((filePath) => fs.statSync(filePath).isFile())
    .map((filePath) => `${filePath}\n${fs.readFileSync(filePath, 'utf8')}`)
    .join('\n');
}

test('a private sign-in, preview and download reach no storage write and no file', async ({
  launchApp
}) => {
  const app = await launchSignedInPrivately(launchApp);
  await tapPageControl(app, 'Open inbox in a new window');
  await expect.poll(app.getLiveViewCount).toBe(3);
  await getPreviewPage(app, MAIL_URL);
  await expectAccount(app, 'personal');
  await pressButtons(app, 'Close preview');
  await expect.poll(app.getLiveViewCount).toBe(2);
  await tapPageControl(app, 'Download statement');
  await expect(getSystemDialog(app)).toContainText('statement.csv');
  await pressButtons(app, 'Close');
  await expect.poll(app.listDownloads).toEqual([]);
  await app.relaunch();

  const writtenText = JSON.stringify(app.getStorageWrites());
  for (const text of [writtenText, readDirectoryText(app.stateDirectory)]) {
    expect(text).toContain('wiki.example.test');
    expect(text).not.toContain('mail.example.test');
  }
});

test("a second private tab shares the first one's login", async ({ launchApp }) => {
  const app = await launchSignedInPrivately(launchApp);
  await openPageInNewTab(app, `${MAIL_URL}?second`);
  await expect(getButton(app, 'Tabs: 2')).toBeVisible();
  await expectAccount(app, 'personal');
});

test('a new private session is signed out', async ({ launchApp }) => {
  const app = await launchSignedInPrivately(launchApp);
  await erasePrivateSession(app);
  await swipeToSpace(app, 'left', 'Private');
  await openPage(app, MAIL_URL);
  await expectAccount(app, null);
});
