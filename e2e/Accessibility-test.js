const { createDriver } = require('./screenshots/Driver');
const { buildOrdinaryRecords, getUrl } = require('./screenshots/SampleContent');
const scenes = require('./screenshots/Scenes');
const { test, expect } = require('./support/fixtures');

const MIN_TOUCH_SIZE = 44;
const MAX_DARK_CHANNEL_VALUE = 80;
const AUDITED_SCENE_NAME = /^(light|state)-|^error-(load|write)/;

/** Runs in the app's page. Describes each exposed control that lacks a role, a name or the size. */
function findControlFaults(minSize) {
  function isControl(element) {
    if (element.matches('input')) return true;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { accessible, onPress } = fiber.memoizedProps ?? {};
      if (onPress) return accessible !== false;
    }
    return false;
  }

  const controls = [...document.querySelectorAll('.phone-app :is([tabindex], input)')].filter(
    (element) =>
      element.checkVisibility() && !element.closest('[aria-hidden=true]') && isControl(element)
  );
  const faults = controls.flatMap((element) => {
    // Icon glyphs are private-use characters.
    const name = element.ariaLabel ?? element.textContent.replace(/\p{Co}/gu, '').trim();
    const { offsetWidth: width, offsetHeight: height } = element;
    return [
      !element.role && !element.matches('input') && `"${name}" has no role`,
      !name && `a ${element.role} has no name`,
      Math.min(width, height) < minSize && `"${name}" is ${width} × ${height}`
    ].filter(Boolean);
  });
  return { controlCount: controls.length, faults };
}

/** Opens the menu, and resolves with each distinct offset of its sheet on the way to rest. */
async function recordSheetOffsets({ page, tap, waitForIdle }) {
  const offsets = await page.evaluateHandle(() => {
    const values = new Set();
    new MutationObserver(() => {
      const sheet = document.querySelector('[role=dialog]')?.lastElementChild;
      if (sheet) values.add(new DOMMatrix(sheet.style.transform).f / sheet.offsetHeight);
    }).observe(document, { attributes: true, subtree: true });
    return values;
  });
  await tap('bar.menu');
  await waitForIdle();
  return offsets.evaluate((values) => [...values]);
}

/** Resolves with the red, green and blue values that the screen shows in its center. */
async function readCenterPixel(page) {
  const { width, height } = page.viewportSize();
  const image = await page.screenshot({
    clip: { x: width / 2, y: height / 2, width: 1, height: 1 }
  });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    },
    [...image]
  );
}

async function launchDriver(launchApp, options) {
  const app = await launchApp({ records: buildOrdinaryRecords(), ...options });
  await app.getWebPage('fieldnotes');
  return createDriver(app);
}

test.describe('every control has a role, a name and a 44 pt target', () => {
  for (const scene of scenes.filter(({ name }) => AUDITED_SCENE_NAME.test(name))) {
    test(scene.name, async ({ launchApp }) => {
      const app = await launchApp(scene.launchOptions);
      async function auditControls(stateName) {
        const { controlCount, faults } = await app.page.evaluate(findControlFaults, MIN_TOUCH_SIZE);
        expect.soft(controlCount, stateName).toBeGreaterThan(0);
        expect.soft(faults, stateName).toEqual([]);
      }
      await scene.run(createDriver(app, { onCapture: auditControls }));
    });
  }
});

test('a sheet hides the controls behind it from assistive technology', async ({ launchApp }) => {
  const { page, tap } = await launchDriver(launchApp);
  await tap('bar.menu');
  await expect(page.getByRole('dialog')).toHaveAttribute('aria-modal', 'true');
  await expect(page.getByRole('button')).toHaveCount(
    await page.getByRole('dialog').getByRole('button').count()
  );
});

test('a toast is announced', async ({ launchApp }) => {
  const { app, openMenuItem } = await launchDriver(launchApp);
  await openMenuItem('menu.pin');
  await expect.poll(() => app.getCalls('accessibility.announce')).toContainEqual(['Tab pinned']);
});

test('a sheet opens without intermediate positions under Reduce Motion', async ({ launchApp }) => {
  const offsets = await recordSheetOffsets(await launchDriver(launchApp, { reducedMotion: true }));
  expect(offsets.filter((offset) => offset < 0.99)).toEqual([0]);
});

for (const [spaceName, colorScheme] of [
  ['Personal', 'dark'],
  ['Private', 'light']
]) {
  test(`a loading page is dark in ${spaceName}, in ${colorScheme} appearance`, async ({
    launchApp
  }) => {
    const { findButton, loadAddress, page, tap, waitForIdle } = await launchDriver(launchApp, {
      colorScheme
    });
    await tap('bar.space');
    await findButton(new RegExp(`^${spaceName}`)).click();
    await waitForIdle();
    await loadAddress(getUrl('lab', 'slow'), 'address.placeholder');
    await page.getByRole('progressbar').waitFor();
    expect(Math.max(...(await readCenterPixel(page)))).toBeLessThan(MAX_DARK_CHANNEL_VALUE);
  });
}

test.describe('a toast covers no control', () => {
  async function expectToastAbove({ page, waitForIdle }, control) {
    await waitForIdle();
    const toastBox = await page.getByRole('alert').boundingBox();
    const gap = (await control.boundingBox()).y - (toastBox.y + toastBox.height);
    expect(gap).toBeGreaterThan(0);
    expect(gap).toBeLessThan(MIN_TOUCH_SIZE);
  }

  test("and sits on the tab switcher's footer", async ({ launchApp }) => {
    const driver = await launchDriver(launchApp);
    await driver.app.setScreenReader(true);
    await driver.tap('bar.tabs');
    await driver.findButton('Close Tide tables').click();
    await expectToastAbove(driver, driver.findButton('Done'));
  });

  test('and sits on the download banner', async ({ launchApp }) => {
    const driver = await launchDriver(launchApp);
    await driver.app.setScreenReader(true);
    await driver.loadAddress(getUrl('lab', 'interrupted-download'));
    await driver.waitForText('download.state.failed');
    await driver.openMenuItem('menu.favorite');
    await driver.openMenuItem('menu.unfavorite');
    await expectToastAbove(driver, driver.findButton('Discard download'));
  });
});
