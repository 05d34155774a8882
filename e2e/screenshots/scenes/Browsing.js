const { LONG_SUBDOMAIN } = require('../FullContent');
const { ARTICLE_URL, getUrl } = require('../SampleContent');

async function showPageTools({ app, capture, dismissSheet, openMenuItem, tap }) {
  const webPage = await app.getWebPage('fieldnotes');
  const swipe = await app.holdBarSwipe('left', 0.45);
  await capture('mid-swipe');
  await swipe.cancel();
  await tap('bar.address');
  await capture('address-entry');
  await tap('common.cancel');
  await openMenuItem('menu.favorite');
  await capture('favorite-added');
  await openMenuItem('spacePicker.moveTitle');
  await capture('move-to-space');
  await dismissSheet();
  await app.scrollPage(700);
  await capture('pill');
  await app.longPressWebElement(webPage.getByRole('link', { name: 'what to pack' }));
  await capture('link-actions');
  await dismissSheet();
  await app.sendUrl(getUrl('shop'));
  await capture('incoming-link');
}

async function showPrivate({ app, capture, dismissSheet, findButton, loadAddress, tap }) {
  await tap('bar.space');
  await findButton(/^Private/).click();
  await capture('start-panel');
  await tap('bar.tabs');
  await capture('no-tabs');
  await tap('common.done');
  await loadAddress(ARTICLE_URL, 'address.placeholder');
  await app.getWebPage('fieldnotes');
  await capture('page');
  await tap('bar.menu');
  await capture('menu');
  await dismissSheet();
  await app.swipeBar('right');
  await capture('leave');
  await dismissSheet();
  await app.setAppState('inactive');
  await capture('cover');
}

async function showLock({ app, capture, tap }) {
  await capture('browser');
  await tap('bar.lockedTabs');
  await capture('tab-switcher');
  await app.setAuthenticationResult('success');
  await tap('lock.unlock');
  await capture('unlocked');
  await app.setAppState('inactive');
  await capture('cover');
}

async function showArchiveNotice({ app, capture }) {
  await app.getWebPage('fieldnotes');
  await capture('toast');
}

async function showLongHost({ app, capture, dismissSheet, loadAddress, tap }) {
  await loadAddress(getUrl(LONG_SUBDOMAIN));
  await capture('address');
  await tap('bar.menu');
  await capture('menu');
  await dismissSheet();
  await tap('bar.space');
  await tap('spacePicker.newSpace');
  await capture('space-limit');
  await tap('common.ok');
  await app.sendUrl(getUrl(LONG_SUBDOMAIN, 'new'));
  await capture('tab-limit');
}

module.exports = { showPageTools, showPrivate, showLock, showArchiveNotice, showLongHost };
