const { defineConfig } = require('@playwright/test');
const { PHONE } = require('./e2e/support/phone');
const { launchOptions } = require('./scripts/lib/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 60_000, launchOptions: launchOptions() },
});
