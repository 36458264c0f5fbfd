import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findProgram } from '../../support/programs';

/** Undefined when none is installed, and Playwright then uses its own. */
export function findBrowser(): string | undefined {
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  return findProgram('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', onMac);
}

export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: findBrowser(), args: ['--disable-quic'] };

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
