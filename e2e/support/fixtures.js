const { test: baseTest, expect } = require('@playwright/test');
const { launchApp } = require('./launchApp');

const test = baseTest.extend({
  /** `launchApp`, with cleanup, a screenshot on failure, and a check for uncaught errors. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  launchApp: async ({}, provideFixture, testInfo) => {
    const apps = [];
    await provideFixture(async (options) => {
      apps.push(await launchApp(options));
      return apps.at(-1);
    });
    for (const [index, app] of apps.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await app.page
          .screenshot({ path: testInfo.outputPath(`app-${index}.png`) })
          .catch(() => {});
      }
      await app.close();
    }
    expect(
      apps.flatMap((app) => app.errors),
      'uncaught errors in the app'
    ).toEqual([]);
  }
});

module.exports = { test, expect };
