import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findProgram } from '../../support/programs';

/** Undefined when none is installed, and Playwright then uses its own. */
export function findBrowser(): string | undefined {
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  return findProgram('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', onMac);
}

/** Each test has a window of its own, and loading these pages for its unseen address bar costs as much as the app. */
const ADDRESS_BAR_PAGES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
/** Chromium obeys only the last `--disable-features`, so Playwright's own choices are given again. */
const OFF_IN_PLAYWRIGHT = [
  ...['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
  ...['DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'LensOverlay'],
  ...['MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding', 'PreconnectToSearch'],
  ...['SuppressFullscreenFromUnfocusedView', 'ThirdPartyStoragePartitioning'],
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findBrowser(),
  args: ['--disable-quic', `--disable-features=${[...ADDRESS_BAR_PAGES, ...OFF_IN_PLAYWRIGHT]}`],
};

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
