import { screen } from '@testing-library/react-native';
import { buildSpace } from '../../../dev/SampleRecords';
import { buildScrollRestoreScript } from '../../../libs/pageScripts';
import {
  NEWS_URL,
  buildTwoSpaces,
  renderLoadedPage,
  submitAddress,
  swipeBar
} from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';
import renderApp from '../../support/renderApp';

const FAILING_URL = 'https://seeds.example.com/';

async function renderFailure(error) {
  const { app, view } = await renderLoadedPage();
  await view.failLoad(error, FAILING_URL);
  return { app, view };
}

test.each([
  [-1009, "You're offline."],
  [-1003, "Can't find this site"],
  [-1001, 'This is taking too long'],
  [-1004, "Can't connect"],
  [-1005, 'Connection lost'],
  [-1007, 'Too many redirects'],
  [-1200, 'No secure connection'],
  [-1202, "This connection isn't private"],
  [-1, "Can't open this page"]
])('error %i is titled "%s"', async (code, title) => {
  await renderFailure({ code });
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test("the offline panel shows the engine's message", async () => {
  await renderFailure({ code: -1009, description: 'No route.' });
  expect(screen.getByText('No route.')).toBeOnTheScreen();
});

test("a hidden page's error is not announced", async () => {
  const { app, view } = await renderLoadedPage();
  await swipeBar(app, 0.4);
  await view.failLoad('offline', FAILING_URL);
  expect(app.getCalls('accessibility.announce')).toEqual([['Work']]);
});

test('Retry loads the URL that failed, not the previous page', async () => {
  const { view } = await renderFailure('offline');
  await pressButton('Retry');
  expect(view.pendingUrl).toBe(FAILING_URL);
});

test('an offline page loads by itself on reconnect', async () => {
  const { app, view } = await renderFailure('offline');
  await app.setConnected(true);
  await view.load();
  expect(screen.queryByText("You're offline.")).toBeNull();
  expect(view.url).toBe(FAILING_URL);
});

test('a certificate warning offers no way to continue', async () => {
  await renderFailure('certificate');
  expect(queryButton(/Retry|Try without/)).toBeNull();
});

test('"Go back" returns to the previous page', async () => {
  await renderFailure('certificate');
  await pressButton('Go back');
  expect(queryButton('Address: news.example.com')).toBeOnTheScreen();
});

test('"Go back" in a new tab closes it and shows the start panel', async () => {
  const app = await renderApp({ records: { spaces: [buildSpace()] } });
  await submitAddress(FAILING_URL);
  await app.getActiveWebView().failLoad('certificate');
  await pressButton('Go back');
  expect(queryButton('Search or enter address')).toBeOnTheScreen();
  expect(queryButton('Tabs: 0')).toBeOnTheScreen();
});

test('"Go back" in a restored tab keeps the tab', async () => {
  const app = await renderApp({ records: buildTwoSpaces() });
  await app.getActiveWebView().failLoad('certificate');
  await pressButton('Go back');
  expect(queryButton('Tabs: 1')).toBeOnTheScreen();
});

test('a refused address without a scheme can be tried without encryption', async () => {
  const { view } = await renderLoadedPage();
  await submitAddress('router.local');
  await view.failLoad('refused');
  await pressButton('Try without encryption');
  expect(view.pendingUrl).toBe('http://router.local/');
});

test('an address typed with https is never downgraded', async () => {
  const { view } = await renderLoadedPage();
  await submitAddress('https://router.local');
  await view.failLoad('refused');
  expect(queryButton('Try without encryption')).toBeNull();
});

test("a server's error page is shown as it is", async () => {
  const { view } = await renderLoadedPage();
  await view.load({ url: FAILING_URL, statusCode: 500 });
  expect(queryButton('Retry')).toBeNull();
  expect(queryButton('Address: seeds.example.com')).toBeOnTheScreen();
});

describe('a terminated content process', () => {
  test('reloads the visible page', async () => {
    const { view } = await renderLoadedPage();
    await view.terminateProcess();
    expect(view.pendingUrl).toBe(NEWS_URL);
  });

  test('shows an error the second time instead of looping', async () => {
    const { view } = await renderLoadedPage();
    await view.terminateProcess();
    await view.load();
    await view.terminateProcess();
    expect(screen.getByText('This page stopped working')).toBeOnTheScreen();
    expect(view.pendingUrl).toBeNull();
  });

  test('reloads again after a termination much later', async () => {
    const { app, view } = await renderLoadedPage();
    await view.terminateProcess();
    await view.load();
    await app.advanceTime(5 * 60 * 1000);
    await view.terminateProcess();
    expect(view.pendingUrl).toBe(NEWS_URL);
  });

  test('restores the scroll offset', async () => {
    const { view } = await renderLoadedPage();
    await view.scrollTo(700);
    await view.terminateProcess();
    await view.load();
    expect(view.injectedScripts).toContain(buildScrollRestoreScript(700));
  });

  test('discards a hidden page', async () => {
    const { app, view } = await renderLoadedPage();
    await swipeBar(app, 0.4);
    await view.terminateProcess();
    expect(app.listWebViews()).not.toContain(view);
  });
});
