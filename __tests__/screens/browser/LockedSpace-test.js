import { screen } from '@testing-library/react-native';
import { buildFavorite, buildVisit } from '../../../dev/SampleRecords';
import {
  NEWS_URL,
  PERSONAL,
  WORK,
  buildTwoSpaces,
  pressMenuItem,
  renderLoadedPage,
  swipeBar
} from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';
import renderApp from '../../support/renderApp';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

function renderLockedSpace(records) {
  const spaces = [{ ...PERSONAL, requiresAuthentication: true }, WORK];
  return renderApp({ records: buildTwoSpaces({ spaces, ...records }) });
}

async function renderUnlockedSpace(records) {
  const app = await renderLockedSpace(records);
  await pressButton('Unlock');
  await app.getActiveWebView().load({ title: 'News' });
  return app;
}

test('a locked space loads no page', async () => {
  const app = await renderLockedSpace();
  expect(screen.getByText('Personal is locked')).toBeOnTheScreen();
  expect(app.listWebViews()).toEqual([]);
});

test('authentication shows the page', async () => {
  const app = await renderLockedSpace();
  await pressButton('Unlock');
  expect(app.getActiveWebView().pendingUrl).toBe(NEWS_URL);
});

test('cancelled authentication keeps address entry closed', async () => {
  const app = await renderLockedSpace();
  app.setAuthenticationResult('cancelled');
  await pressButton('Search or enter address');
  expect(screen.queryByPlaceholderText('Search or enter address')).toBeNull();
});

test("a locked space's menu leads to neither its favorites nor its history", async () => {
  await renderLockedSpace();
  await pressButton('Menu');
  expect(queryButton(/Favorites|History|New tab/)).toBeNull();
});

test('the background locks the space and hides its host', async () => {
  const app = await renderUnlockedSpace();
  await app.setAppState('background');
  await app.setAppState('active');
  expect(screen.getByText('Personal is locked')).toBeOnTheScreen();
  expect(screen.queryByText('news.example.com', INCLUDING_HIDDEN)).toBeNull();
});

test('locking closes the History screen', async () => {
  const app = await renderUnlockedSpace({
    history: [buildVisit({ spaceId: 'personal', title: 'Diary' })]
  });
  await pressMenuItem('History');
  await app.setAppState('background');
  expect(screen.queryByText('Diary', INCLUDING_HIDDEN)).toBeNull();
});

test('locking closes an open sheet', async () => {
  const app = await renderUnlockedSpace();
  await pressButton('Menu');
  await app.setAppState('background');
  expect(screen.queryByText('News', INCLUDING_HIDDEN)).toBeNull();
});

test("locking closes the system's share sheet", async () => {
  const app = await renderUnlockedSpace();
  await pressMenuItem('Share');
  await app.setAppState('background');
  expect(app.getCalls('sharing.dismissShareSheet')).toHaveLength(1);
});

test('a cover hides an unlocked space from the app switcher', async () => {
  const app = await renderUnlockedSpace();
  await app.setAppState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('a swipe toward a locked space draws none of its favorites', async () => {
  const { app } = await renderLoadedPage({
    spaces: [PERSONAL, { ...WORK, activeTabId: null, requiresAuthentication: true }],
    favorites: [buildFavorite({ spaceId: 'work', title: 'Payroll' })]
  });
  await swipeBar(app, 0.2);
  expect(screen.queryByText('Payroll', INCLUDING_HIDDEN)).toBeNull();
});

test('a swipe toward a locked space does not load its page', async () => {
  const { app, view } = await renderLoadedPage({
    spaces: [PERSONAL, { ...WORK, requiresAuthentication: true }]
  });
  await swipeBar(app, 0.2);
  expect(app.listWebViews()).toEqual([view]);
});
