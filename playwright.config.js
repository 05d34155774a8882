const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*-test.js',
  globalSetup: './e2e/support/globalSetup.js',
  // Each test runs a Chromium with several pages, which keeps two cores busy.
  workers: 1,
  timeout: 120000,
  expect: { timeout: 20000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list'
});
