/** The multiplier that React Native reports for the largest accessibility text size. */
const LARGEST_FONT_SCALE = 3.571;

/** Runs in the app's page. Scales each text as iOS does, up to its `maxFontSizeMultiplier`. */
function scaleTextElements(fontScale) {
  const scaledElements = new WeakSet();

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (
      let fiber = element[fiberKey].return;
      typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    const selector = '.phone-app :is([dir=auto], [dir=auto] span)';
    for (const element of document.querySelectorAll(selector)) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const multiplier = getMultiplier(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** A `beforeLoad` hook. react-native-web has no Dynamic Type, and reports a constant `fontScale`. */
async function emulateLargestText(page) {
  await page.addInitScript(scaleTextElements, LARGEST_FONT_SCALE);
  await page.route(/\.(bundle|js)\b/, async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const body = (await response.text()).replace(
      /fontScale: ?1\b/g,
      `fontScale:${LARGEST_FONT_SCALE}`
    );
    await route.fulfill({ response, body });
  });
}

module.exports = { emulateLargestText };
