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

function launchOptions(featuresOff: string[] = [], args: string[] = []): LaunchOptions {
  const off = [...ADDRESS_BAR_PAGES, ...OFF_IN_PLAYWRIGHT, ...featuresOff];
  return { executablePath: findBrowser(), args: ['--disable-quic', `--disable-features=${off}`, ...args] };
}

/** The browser as a wearer has it, for the benchmark. */
export const LAUNCH_OPTIONS = launchOptions();

/**
 * A test's page lives for a few seconds, so work that pays off later is wasted on it: a spare process for the next
 * page, a new frame for each address, optimising the app's code, and saving memory at the cost of parsing and
 * collecting again.
 */
const NO_USE_TO_TESTS = ['SpareRendererForSitePerProcess', 'RenderDocument'];
const SHORT_LIVED_SCRIPTS =
  '--js-flags=--no-maglev --no-turbofan --no-enable-lazy-source-positions --min-semi-space-size=16';

export const WHOLE_BROWSER = launchOptions(NO_USE_TO_TESTS, [SHORT_LIVED_SCRIPTS]);

/** Fewer processes pass fewer messages. The first feature is Playwright's own choice, given again. */
const FEWER_PROCESSES = ['--in-process-gpu', '--enable-features=CDPScreenshotNewSurface,NetworkServiceInProcess2'];

/**
 * Chromium's headless shell, where it is installed. It draws the same pages with no window around them, which saves
 * about a fifth of the work, but cannot show notifications. The manual's pictures always come from the whole browser.
 */
export function lightestBrowser(): LaunchOptions {
  const executablePath = findProgram('chromium-headless-shell');
  if (!executablePath || process.env.SCREENSHOT_DIR) return WHOLE_BROWSER;
  return { ...launchOptions(NO_USE_TO_TESTS, [SHORT_LIVED_SCRIPTS, ...FEWER_PROCESSES]), executablePath };
}

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
