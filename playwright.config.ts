import { defineConfig } from '@playwright/test';

import { lightestBrowser, PHONE, WHOLE_BROWSER } from './tests/browser/support/chromium';

/** It starts first, so that no worker is left alone with it at the end. */
const LONGEST = /whole-treatment/;
/** These show real notifications, which takes the whole browser. */
const NOTIFYING = /(alert-delivery|overrun-alert|reminder-settings|reminders)\.test/;

export default defineConfig({
  testDir: 'tests/browser',
  projects: [
    { name: 'long', testMatch: LONGEST },
    // One worker, since each would start a browser and a server for this project alone. Where no browser is
    // installed, the channel picks Playwright's whole Chromium over its headless shell.
    { name: 'notifying', testMatch: NOTIFYING, workers: 1, use: { channel: 'chromium', launchOptions: WHOLE_BROWSER } },
    { name: 'short', testIgnore: [LONGEST, NOTIFYING] },
  ],
  fullyParallel: true,
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: lightestBrowser(),
    // Frames are dear with no graphics card. Tests of gestures, quick taps and moving between screens allow motion.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Each test has a new profile, so a service worker would fetch the whole app again. Tests of it allow it.
    serviceWorkers: 'block',
  },
});
