const SWIPE_STEP_COUNT = 12;
const LONG_PRESS_DURATION = 1200;

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Releases the pointer, and waits until the bar has stopped moving and the engine has caught up. */
async function releaseBar(page) {
  await page.mouse.up();
  await page.evaluate(async () => {
    const readMarkup = () => document.querySelector('[data-testid=bottom-bar]')?.outerHTML;
    for (let stableFrameCount = 0; stableFrameCount < 6;) {
      const markup = readMarkup();
      await new Promise(requestAnimationFrame);
      stableFrameCount = readMarkup() === markup ? stableFrameCount + 1 : 0;
    }
    await globalThis.previewControls.waitForEngine();
  });
}

/**
 * Drags the bar by `fraction` of its width and keeps the pointer down. 'left' leads to the next
 * space, 'right' to the previous one. Resolves with `{ release, cancel }`.
 */
async function holdBarSwipe(page, direction, fraction = 0.35) {
  const bar = page.getByTestId('bottom-bar');
  await bar.hover();
  const box = await bar.boundingBox();
  const sign = direction === 'left' ? -1 : 1;
  const startX = box.x + box.width * (0.5 - sign * 0.4);
  const endX = startX + sign * fraction * box.width;
  const y = box.y + Math.min(32, box.height / 2);

  async function dragPointer(fromX, toX) {
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await page.mouse.move(fromX + ((toX - fromX) * step) / SWIPE_STEP_COUNT, y);
      await waitForFrame(page);
    }
  }

  await page.mouse.move(startX, y);
  await page.mouse.down();
  await dragPointer(startX, endX);
  return {
    release: () => releaseBar(page),
    async cancel() {
      await dragPointer(endX, startX);
      await releaseBar(page);
    }
  };
}

/** The default distance is enough for the longer pull into Private. */
async function swipeBar(page, direction, fraction = 0.8) {
  await (await holdBarSwipe(page, direction, fraction)).release();
}

/** Scrolls `webPage` by `distance` points over several frames, as a finger does. */
async function scrollWebPage(webPage, distance) {
  // The wheel event tells the app's page scripts that the user has taken over the scrolling.
  await webPage.mouse.wheel(0, Math.sign(distance));
  await webPage.evaluate(
    async (remainingDistance) => {
      const waitForFrame = () => new Promise(requestAnimationFrame);
      await waitForFrame();
      for (let stepCount = 10; stepCount > 0; stepCount--) {
        const step = Math.round(remainingDistance / stepCount);
        remainingDistance -= step;
        scrollBy(0, step);
        await waitForFrame();
      }
    },
    distance - Math.sign(distance)
  );
}

/** Presses `locator`, an element of the engine's page, through the view's `surface` in the app. */
async function pressWebElement(surface, locator, isLongPress) {
  await locator.scrollIntoViewIfNeeded();
  const [x, y] = await locator.evaluate((element) => {
    const { left, top, width, height } = element.getClientRects()[0];
    return [left + width / 2, top + height / 2];
  });
  await surface.click({ position: { x, y }, delay: isLongPress ? LONG_PRESS_DURATION : 0 });
}

module.exports = { holdBarSwipe, swipeBar, scrollWebPage, pressWebElement };
