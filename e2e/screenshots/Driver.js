const IDLE_DURATION_MS = 300;
const IDLE_TIMEOUT_MS = 2000;
const LONG_PRESS_DURATION_MS = 800;

/** Resolves once the document has not changed for IDLE_DURATION_MS, or after IDLE_TIMEOUT_MS. */
function waitForIdle(page) {
  return page.evaluate(
    async ([idleDuration, timeout]) => {
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document, { attributes: true, childList: true, subtree: true });
      let time = startTime;
      while (time - changeTime < idleDuration && time - startTime < timeout) {
        time = await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS]
  );
}

/**
 * The steps that scenes are written in. Controls are named by translation key, so that a scene runs
 * in any `language`. `capture(stateName)` calls `onCapture(stateName)` once the app is at rest.
 */
function createDriver(app, { language = 'en', onCapture } = {}) {
  const { page } = app;
  const messages = require(`../../locales/${language}.json`);

  /** Matches the start of a name that is the message for `key`, with any placeholder values. */
  function getPattern(key) {
    const message = key.split('.').reduce((group, name) => group[name], messages);
    const parts = message.split(/{{.*?}}/).map((part) => part.replace(/[.*+?^$()|[\]\\]/g, '\\$&'));
    return new RegExp(`^${parts.join('.+')}(?! ?[a-z])`);
  }

  const findButton = (name) => page.getByRole('button', { name }).last();
  const findInput = () => page.getByRole('textbox').or(page.getByRole('searchbox')).last();
  const tap = (key) => findButton(getPattern(key)).click();

  return {
    app,
    page,
    findButton,
    tap,
    waitForIdle: () => waitForIdle(page),
    waitForText: (key) => page.getByText(getPattern(key)).last().waitFor(),
    longPress: (name) => findButton(name).click({ delay: LONG_PRESS_DURATION_MS }),
    typeText: (text) => findInput().fill(text),
    dismissSheet: () =>
      findButton(getPattern('common.dismiss')).click({ position: { x: 8, y: 8 } }),
    async openMenuItem(key) {
      await tap('bar.menu');
      await tap(key);
    },
    async loadAddress(address, fieldKey = 'bar.address') {
      await tap(fieldKey);
      await findInput().fill(address);
      await findInput().press('Enter');
    },
    async capture(stateName) {
      await waitForIdle(page);
      await onCapture(stateName);
    }
  };
}

module.exports = { createDriver };
