import { test as base, expect } from '@playwright/test';

import type { Plan } from '@/lib/domain/records/plan';
import { fromIso } from '@/lib/domain/time/units';

import { HOME_ZONE, setUpChanges } from '../../support/records';
import { Account } from './account';
import { watchForFaults } from './checks';
import { Device } from './device';
import { BuiltServer } from './server';

export { expect };
export { generateHistory } from '../../support/history';
export { setUpChanges, wornBetween } from '../../support/records';
export { Account } from './account';
export { expectAccessible, mailTo, screenshot } from './checks';

interface Options {
  /** What differs from the usual plan. Null for an account that has none. */
  plan: Partial<Plan> | null;
  zone: string;
  /** An ISO time for the browsers' clocks to run on from. `page.clock` moves them; the server keeps real time. */
  now: string | null;
}

interface Fixtures {
  /** Running at the start of each test, whatever the last one did to it. */
  server: BuiltServer;
  account: Account;
  /** The browser of `page`, signed out. */
  device: Device;
  /** The browser of `page`, signed in to `account`. Seed first, then `app.open(route)`. */
  app: Device;
  /** Another browser, signed in to `account`. */
  secondDevice: Device;
  /** Anything left in this list fails the test. */
  faults: string[];
}

/** Runs in the page. The headless shell always answers "denied", and Today's notice of that would displace its others. */
function answerAsWholeBrowser(permission) {
  if (window.Notification?.permission === 'denied')
    Object.defineProperty(Notification, 'permission', { value: permission, configurable: true });
}

async function deviceAround(page, { zone, now, permissions }) {
  await page
    .context()
    .addInitScript(answerAsWholeBrowser, permissions?.includes('notifications') ? 'granted' : 'default');
  if (now) await page.clock.install({ time: fromIso(now) });
  return Device.around(page, zone);
}

export const test = base.extend<Options & Fixtures, { workerServer: BuiltServer }>({
  plan: [{}, { option: true }],
  zone: [HOME_ZONE, { option: true }],
  now: [null, { option: true }],

  workerServer: [
    async ({}, provide) => {
      const server = await BuiltServer.launch();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, provide) {
    await workerServer.start();
    await provide(workerServer);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = [];
      watchForFaults(context, baseURL, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  async account({ baseURL, plan, zone, now }, provide) {
    const account = await Account.signUp(baseURL);
    await account.seed(setUpChanges(account.id, plan, now ? fromIso(now) : Date.now(), zone));
    await provide(account);
  },

  device: [
    async ({ page, zone, now, permissions }, provide) => provide(await deviceAround(page, { zone, now, permissions })),
    { auto: true },
  ],

  async app({ device, account }, provide) {
    await device.signIn(account);
    await provide(device);
  },

  async secondDevice({ browser, baseURL, account, faults, zone, now, permissions }, provide) {
    const context = await browser.newContext();
    watchForFaults(context, baseURL, faults);
    const device = await deviceAround(await context.newPage(), { zone, now, permissions });
    await device.signIn(account);
    await provide(device);
    await context.close();
  },
});
