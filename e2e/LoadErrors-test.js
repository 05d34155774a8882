const { test, expect } = require('./support/fixtures');
const { LAB_URL, SHOP_URL, WIKI_URL, buildRecords } = require('./support/Records');
const {
  getButton,
  getControl,
  pressButtons,
  readSavedUrls,
  submitAddress
} = require('./support/Steps');

async function launchAndSubmit(launchApp, address) {
  const app = await launchApp({ records: buildRecords(WIKI_URL) });
  await app.getWebPage(WIKI_URL);
  await submitAddress(app, address);
  return app;
}

test('an unknown host shows the DNS panel and is not a visit', async ({ launchApp }) => {
  const app = await launchAndSubmit(launchApp, 'missing.example.test');
  await expect(app.page.getByText('Check missing.example.test for typing mistakes.')).toBeVisible();
  await expect(getButton(app, 'Retry')).toBeVisible();
  expect(await readSavedUrls(app, 'history')).toEqual([]);
});

test('a refused https connection can be tried without encryption', async ({ launchApp }) => {
  const app = await launchAndSubmit(launchApp, 'plain.example.test');
  await expect(app.page.getByText('plain.example.test refused the connection.')).toBeVisible();
  await pressButtons(app, 'Try without encryption');
  await app.getWebPage('http://plain.example.test/');
  await expect(getButton(app, 'Address: Not secure, plain.example.test')).toBeVisible();
});

test('an untrusted certificate offers only "Go back"', async ({ launchApp }) => {
  const app = await launchAndSubmit(launchApp, 'untrusted.example.test');
  await expect(getControl(app, 'heading', "This connection isn't private")).toBeVisible();
  await expect(getButton(app, /Retry|Try without encryption/)).toBeHidden();
  await pressButtons(app, 'Go back');
  await expect(getButton(app, 'Address: wiki.example.test')).toBeVisible();
  await app.getWebPage(WIKI_URL);
});

test('Retry after a redirect loop requests the failed URL again', async ({ launchApp }) => {
  const app = await launchAndSubmit(launchApp, `${LAB_URL}loop`);
  const countRequests = () => app.siteRequests.filter(({ url }) => url.endsWith('/loop')).length;
  await expect(getControl(app, 'heading', 'Too many redirects')).toBeVisible();
  const requestCount = countRequests();
  await pressButtons(app, 'Retry');
  await expect.poll(countRequests).toBeGreaterThan(requestCount);
});

test("a server's error page is shown as it is", async ({ launchApp }) => {
  const app = await launchAndSubmit(launchApp, `${LAB_URL}500`);
  await expect(
    getControl(await app.getWebPage('/500'), 'heading', 'Something broke')
  ).toBeVisible();
  await expect(getButton(app, 'Address: lab.example.test')).toBeVisible();
  await expect(getButton(app, 'Retry')).toBeHidden();
});

test('a page that failed offline loads on reconnect', async ({ launchApp }) => {
  const app = await launchApp({ records: buildRecords(WIKI_URL) });
  await app.getWebPage(WIKI_URL);
  await app.setOffline(true);
  await submitAddress(app, SHOP_URL);
  await expect(getControl(app, 'heading', "You're offline.")).toBeVisible();

  await app.setOffline(false);
  await app.getWebPage(SHOP_URL);
  await expect(getControl(app, 'heading', "You're offline.")).toBeHidden();
});
