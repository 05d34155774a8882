const BOOKMARK_FILE = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>
<DT><A HREF="https://seeds.example.test/">Seeds</A>
<DT><A HREF="https://mail.example.test/">Mail</A></DL>`;

async function showEmptyLists({ capture, openMenuItem, tap, typeText }) {
  await typeText('');
  await tap('firstRun.start');
  await capture('name-error');
  await typeText('Personal');
  await tap('firstRun.start');
  await tap('bar.tabs');
  await capture('tab-switcher');
  await tap('archive.title');
  await capture('archive');
  await tap('common.back');
  await tap('common.done');
  for (const screenName of ['history', 'favorites']) {
    await openMenuItem(`menu.${screenName}`);
    await capture(screenName);
    await tap('common.back');
  }
  await openMenuItem('menu.settings');
  await tap('siteRules.title');
  await capture('site-rules');
}

async function showTabActions(driver) {
  const { capture, dismissSheet, findButton, longPress, page, tap, typeText } = driver;
  await tap('bar.tabs');
  await findButton(/^Spring launch/).click();
  await capture('folder');
  await longPress(/^Launch checklist/);
  await capture('actions');
  await tap('folderActions.move');
  await capture('move-to-folder');
  await tap('folderActions.newFolder');
  await tap('folderActions.create');
  await capture('new-folder');
  await tap('common.cancel');
  await tap('tabSwitcher.search');
  await typeText('board');
  await capture('search');
  await tap('common.cancel');
  await tap('tabSwitcher.menu');
  await capture('menu');
  await tap('tabSwitcher.closeUnpinned');
  await capture('close-all');
  await dismissSheet();
  await tap('tabSwitcher.archiveLink');
  await findButton(/^Quarterly plan/).hover();
  const { y } = await findButton(/^Quarterly plan/).boundingBox();
  await page.mouse.down();
  await page.mouse.move(90, y + 29, { steps: 12 });
  await page.mouse.up();
  await capture('archive-swipe');
  await tap('common.delete');
  await capture('archive-undo');
  await tap('common.clearAll');
  await capture('archive-clear');
}

async function showFavoriteActions(driver) {
  const { app, capture, dismissSheet, findButton, openMenuItem, tap, typeText } = driver;
  await openMenuItem('menu.favorites');
  await tap('favorites.addLabel');
  await capture('add');
  await tap('common.cancel');
  await tap('favorites.edit');
  await capture('edit');
  await findButton('Payroll').click();
  await capture('actions');
  await dismissSheet();
  await tap('common.done');
  for (const [stateName, text] of [
    ['imported', BOOKMARK_FILE],
    ['import-error', 'Shopping list']
  ]) {
    await app.setPickedFile({ name: 'Bookmarks.html', text });
    await tap('favorites.more');
    await tap('bookmarks.import');
    await findButton('OK').waitFor();
    await capture(stateName);
    await tap('common.ok');
  }
  await typeText('zebra');
  await capture('no-results');
}

async function showSettingsActions(driver) {
  const { capture, dismissSheet, findButton, openMenuItem, page, tap, typeText } = driver;
  await openMenuItem('menu.settings');
  await tap('settings.searchEngine');
  await capture('search-engine');
  await dismissSheet();
  await tap('settings.clearHistory');
  await capture('clear-history');
  await tap('history.clearConfirm');
  await tap('siteRules.title');
  await capture('site-rules');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await tap('common.back');
  await tap('spacePicker.title');
  await findButton(/^Garden/).click();
  await findButton(/^Delete space/).scrollIntoViewIfNeeded();
  await capture('space-editor-end');
  await tap('spaceEditor.signOut');
  await capture('sign-out');
  await dismissSheet();
  await tap('common.back');
  await tap('spacePicker.newSpace');
  await page.getByRole('radio', { name: 'Amber' }).click();
  await typeText('Everything about the summer holiday');
  await capture('long-name');
  await tap('common.back');
  await capture('discard');
}

module.exports = { showEmptyLists, showTabActions, showFavoriteActions, showSettingsActions };
