/** A point of the gradient strip that the status bar leaves uncovered. */
const STRIP_PIXEL = { x: 8, y: 30, width: 1, height: 1 };

/** Resolves with the rendered `[red, green, blue]` of the strip above the page. */
async function readStripColor({ page }) {
  const base64Png = (await page.screenshot({ clip: STRIP_PIXEL })).toString('base64');
  return page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, `data:image/png;base64,${base64Png}`);
}

/**
 * Starts sampling the rendered opacity of the element `locator` on every frame. Resolves with a
 * function that resolves with the distinct samples so far.
 */
async function recordOpacities(locator) {
  const samplesHandle = await locator.evaluateHandle((element) => {
    const samples = [];
    const getOpacity = (node) =>
      node ? Number(getComputedStyle(node).opacity) * getOpacity(node.parentElement) : 1;
    (function sampleFrame() {
      const opacity = getOpacity(element);
      if (opacity !== samples.at(-1)) samples.push(opacity);
      requestAnimationFrame(sampleFrame);
    })();
    return samples;
  });
  return () => samplesHandle.jsonValue();
}

module.exports = { readStripColor, recordOpacities };
