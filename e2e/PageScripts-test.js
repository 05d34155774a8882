import { expect, test as baseTest } from '@playwright/test';

import { launchChromium } from '../dev/engine/Chromium';
import { parsePageMessage } from '../libs/domain/PageMessage';
import { buildReaderDocument } from '../libs/format/ReaderDocument';
import {
  ARTICLE_SCRIPT,
  FAVICON_SCRIPT,
  PAGE_SCRIPT,
  buildScrollRestoreScript,
  buildTextSizeScript
} from '../libs/pageScripts';

const ORIGIN = 'https://journal.example.test';
const PARAGRAPHS =
  `<p>${'The tide turns twice a day, and the harbor empties. '.repeat(9)}</p>`.repeat(4);
const ICON_SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><circle r="2"/></svg>';
const READER_OPTIONS = {
  host: 'journal.example.test',
  colors: { background: 'white', text: 'black', secondaryText: 'gray', accent: 'red', fill: 'tan' },
  isDark: false,
  textSizePercentage: 100
};

// These pages are fulfilled by Playwright, so neither the preview nor the test sites are started.
const test = baseTest.extend({
  browser: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provideBrowser) => {
      const sites = { resolverRules: [], publicKeyHash: '' };
      const browser = await launchChromium({ sites, scale: 1, isLoopbackOnly: true });
      await provideBrowser(browser);
      await browser.close();
    },
    { scope: 'worker' }
  ]
});

test.use({ viewport: { width: 393, height: 700 }, hasTouch: true });

/** Shows `html` and returns the list that collects its parsed messages. Nothing is fetched. */
async function openDocument(page, html, iconPath = null) {
  const messages = [];
  await page.exposeFunction('receiveMessage', (data) => messages.push(parsePageMessage(data)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: receiveMessage }');
  await page.route('**/*', (route) => {
    if (route.request().isNavigationRequest()) {
      return route.fulfill({ contentType: 'text/html', body: html });
    }
    const isIcon = route.request().url() === ORIGIN + iconPath;
    return isIcon ? route.fulfill({ contentType: 'image/svg+xml', body: ICON_SVG }) : route.abort();
  });
  await page.goto(ORIGIN);
  return messages;
}

function buildPage(body, head = '') {
  return `<!doctype html><meta name="viewport" content="width=device-width">
    <title>Tides</title>${head}<body>${body}`;
}

function waitForMessage(messages, expected) {
  return expect.poll(() => messages).toContainEqual(expect.objectContaining(expected));
}

test('reports the last of many title changes in a few messages', async ({ page }) => {
  const messages = await openDocument(page, buildPage(''));
  await page.evaluate(PAGE_SCRIPT);
  await page.evaluate(
    '(async () => { for (let i = 1; i <= 99; i++) await (document.title = i) })()'
  );
  await waitForMessage(messages, { title: '99' });
  expect(messages.filter(({ type }) => type === 'title')).toHaveLength(2);
});

test('a page becomes readerable after it navigates to an article', async ({ page }) => {
  const messages = await openDocument(page, buildPage('<p>Sign in</p>'));
  await page.evaluate(PAGE_SCRIPT);
  await waitForMessage(messages, { isReaderable: false });
  await page.evaluate((html) => {
    history.pushState(null, '', '/tides');
    document.body.innerHTML = html;
  }, PARAGRAPHS);
  await waitForMessage(messages, { isReaderable: true });
});

test('a long press reports the link, and only a later click follows it', async ({ page }) => {
  const messages = await openDocument(page, buildPage('<a href="#moon"><b>The moon</b></a>'));
  await page.evaluate(PAGE_SCRIPT);
  await page.getByRole('link').hover();
  await page.mouse.down();
  await waitForMessage(messages, { url: `${ORIGIN}/#moon`, text: 'The moon' });
  await page.mouse.up();
  expect(await page.evaluate('location.hash')).toBe('');
  await page.getByRole('link').tap();
  await expect(page).toHaveURL(/#moon/);
});

test('uses the next declared icon when the sharpest one fails to load', async ({ page }) => {
  const head =
    '<link rel="apple-touch-icon" href="/missing.png"><link rel="icon" href="/icon.svg">';
  const messages = await openDocument(page, buildPage('', head), '/icon.svg');
  await page.evaluate(FAVICON_SCRIPT);
  await waitForMessage(messages, { type: 'favicon' });
});

test.describe('scroll restoration', () => {
  const GROW_PAGE = 'document.body.style.height = "5000px"';

  async function startRestore(page) {
    await page.clock.install();
    const messages = await openDocument(page, buildPage('Loading'));
    await page.evaluate(buildScrollRestoreScript(1200));
    return messages;
  }

  test('waits until the page is tall enough', async ({ page }) => {
    const messages = await startRestore(page);
    await page.evaluate(GROW_PAGE);
    await waitForMessage(messages, { type: 'scrollRestoreEnded' });
    expect(await page.evaluate('scrollY')).toBe(1200);
  });

  test('yields to a touch', async ({ page }) => {
    const messages = await startRestore(page);
    await page.touchscreen.tap(100, 100);
    await page.evaluate(GROW_PAGE);
    await page.clock.runFor(1000);
    await expect.poll(() => messages).toEqual([{ type: 'scrollRestoreEnded' }]);
    expect(await page.evaluate('scrollY')).toBe(0);
  });

  test('ends after a timeout on a page that stays short', async ({ page }) => {
    const messages = await startRestore(page);
    await page.clock.fastForward(11000);
    await waitForMessage(messages, { type: 'scrollRestoreEnded' });
  });
});

for (const isMobile of [true, false]) {
  test.describe(isMobile ? 'in mobile mode' : 'in desktop mode', () => {
    test.use({ isMobile });
    const article = { title: 'Tides', content: '<b>Tides</b>' };
    const documents = {
      'a page with a strict CSP': buildPage(
        article.content,
        `<meta http-equiv="Content-Security-Policy" content="default-src 'none'">`
      ),
      'the Reader document': buildReaderDocument({ ...READER_OPTIONS, article })
    };

    for (const [name, html] of Object.entries(documents)) {
      test(`scales ${name} when injected before it is parsed`, async ({ page }) => {
        await openDocument(page, html);
        const { width } = await page.locator('b').boundingBox();
        await page.addInitScript(buildTextSizeScript(200));
        await page.reload();
        expect((await page.locator('b').boundingBox()).width / width).toBeCloseTo(2, 0);
      });

      test(`scales and restores the text of ${name}`, async ({ page }) => {
        await openDocument(page, html);
        const widths = [];
        for (const percentage of [100, 150, 200, 100]) {
          await page.evaluate(buildTextSizeScript(percentage));
          widths.push((await page.locator('b').boundingBox()).width);
        }
        expect(widths.map((width) => Math.round((width / widths[0]) * 4) / 4)).toEqual([
          1, 1.5, 2, 1
        ]);
      });
    }
  });
}

test('extracts an article without changing the page', async ({ page }) => {
  const body = `<nav>Menu</nav><article>${PARAGRAPHS}<p>See <a href="/moon">the moon</a>.</article>`;
  const messages = await openDocument(page, buildPage(body));
  const originalHtml = await page.content();
  await page.evaluate(ARTICLE_SCRIPT);
  await waitForMessage(messages, { type: 'article' });
  expect(messages[0].article.content).toContain(`href="${ORIGIN}/moon"`);
  expect(messages[0].article.content).not.toContain('Menu');
  expect(await page.content()).toBe(originalHtml);
});

test('reports a null article for an empty page', async ({ page }) => {
  const messages = await openDocument(page, buildPage(''));
  await page.evaluate(ARTICLE_SCRIPT);
  await waitForMessage(messages, { article: null });
});
