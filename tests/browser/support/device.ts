import type { BrowserContext, CDPSession, Page } from '@playwright/test';

import type { Zone } from '@/lib/domain/time/zones';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';

import type { Account } from './account';

/** Runs in the page. It writes what lib/device/storage/key-value.web.ts would. */
function putInStorage(entries: string[][]): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('aligner-tracker', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction('values', 'readwrite');
      for (const [key, value] of entries) transaction.objectStore('values').put(value, key);
      transaction.oncomplete = () => resolve(opening.result.close());
    };
  });
}

/** One browser, with storage, a zone and a clock of its own. */
export class Device {
  private readonly sessions = new Map<Page, CDPSession>();

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    private zone: Zone,
  ) {}

  static async around(page: Page, zone: Zone): Promise<Device> {
    const device = new Device(page.context(), page, zone);
    await device.adopt(page);
    return device;
  }

  /** Leaves a sign-in in storage, without the Welcome screen. Open a route next. */
  async signIn(account: Account): Promise<void> {
    const [{ user, accessToken, refreshToken }] = await Promise.all([
      account.logIn(),
      this.page.goto(`${account.serverUrl}/health`),
    ]);
    await this.page.evaluate(putInStorage, [
      [STORAGE_KEYS.account, JSON.stringify(user)],
      [`secret.${SECRET_NAMES.tokens}`, JSON.stringify({ userId: user.id, accessToken, refreshToken })],
    ]);
  }

  async open(route = '/'): Promise<Page> {
    await this.page.goto(route);
    return this.page;
  }

  async newTab(): Promise<Page> {
    return this.adopt(await this.context.newPage());
  }

  /** As when the wearer lands somewhere else and picks up the phone. */
  async changeZone(zone: Zone): Promise<void> {
    this.zone = zone;
    for (const session of this.sessions.values())
      await session.send('Emulation.setTimezoneOverride', { timezoneId: zone });
    await this.bringToForeground();
  }

  /** The app then reads the clock and the zone, and syncs, without waiting for its timers. */
  async bringToForeground(): Promise<void> {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Resolves once the service worker holds every file. It needs `serviceWorkers: 'allow'`. */
  async waitUntilInstalled(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  }

  // Playwright's own `timezoneId` would lock the zone for the life of the page.
  private async adopt(page: Page): Promise<Page> {
    const session = await this.context.newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: this.zone });
    this.sessions.set(page, session);
    page.on('close', () => this.sessions.delete(page));
    return page;
  }
}
