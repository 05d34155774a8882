/** Each main screen once. These scenes run on every device, and in every appearance and language. */

const { expect } = require('@playwright/test');

async function showFirstRun({ capture, tap }) {
  await capture('form');
  await tap('firstRun.start');
  await capture('start-panel');
}

async function showBrowser({ app, capture, dismissSheet, page, tap, typeText }) {
  const webPage = await app.getWebPage('fieldnotes');
  await capture('page');
  await tap('bar.menu');
  await capture('menu');
  await tap('menu.siteSettings');
  await capture('site-settings');
  await dismissSheet();
  await tap('bar.menu');
  await tap('menu.reader');
  await expect.poll(() => app.getWebPage()).not.toBe(webPage);
  await (await app.getWebPage()).getByRole('heading', { level: 1 }).waitFor();
  await capture('reader');
  await tap('common.done');
  await tap('bar.address');
  await typeText('coa');
  await capture('suggestions');
  await tap('common.cancel');
  await tap('bar.space');
  await capture('space-picker');
  await dismissSheet();
  await app.swipeBar('right');
  await capture('start-panel');
  await app.swipeBar('left');
  await webPage.getByRole('link', { name: 'tide tables' }).evaluate((link) => link.click());
  await page.getByRole('dialog').waitFor();
  await app.getWebPage('wiki');
  await capture('link-preview');
}

async function showLists({ capture, findButton, openMenuItem, tap }) {
  await tap('bar.tabs');
  await capture('tab-switcher');
  await findButton(/^(?!Coast).*Coast weather warnings/).click();
  await capture('tab-closed');
  await tap('tabSwitcher.menu');
  await tap('archive.title');
  await capture('archive');
  await tap('common.back');
  await tap('common.done');
  await openMenuItem('menu.history');
  await capture('history');
  await tap('common.back');
  await openMenuItem('menu.favorites');
  await capture('favorites');
  await tap('common.back');
  await openMenuItem('menu.settings');
  await capture('settings');
  await tap('spacePicker.title');
  await capture('spaces');
  await findButton(/^Personal/).click();
  await capture('space-editor');
  await tap('spaceEditor.delete');
  await capture('delete-space');
}

module.exports = { showFirstRun, showBrowser, showLists };
