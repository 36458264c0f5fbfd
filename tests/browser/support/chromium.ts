import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findProgram } from '../../support/programs';

/** Undefined when there is none, and Playwright then uses its own. */
export const INSTALLED_BROWSER: string | undefined = findProgram(
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
);

export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: INSTALLED_BROWSER, args: ['--disable-quic'] };

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
