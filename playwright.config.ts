import { defineConfig } from '@playwright/test';

import { PHONE, SHORT_LIVED_LAUNCH_OPTIONS } from './tests/browser/support/chromium';

/** These start first, so that no worker is left alone with one at the end. */
const LONGEST = /whole-treatment|every-route/;

export default defineConfig({
  testDir: 'tests/browser',
  projects: [
    { name: 'long', testMatch: LONGEST },
    { name: 'short', testIgnore: LONGEST },
  ],
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: SHORT_LIVED_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Each test has a new profile, so a service worker would fetch the whole app again. Tests of it allow it.
    serviceWorkers: 'block',
  },
});
