import { cpSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesUnder, ROOT } from '../../scripts/project';
import { scratchFolder } from '../support/copy-project';
import { expect, test } from './support';
import { BuiltServer } from './support/server';

test.use({ serviceWorkers: 'allow' });

const SCREENS = {
  '/': /Today/,
  '/log/2027-01-05': /Wear log/i,
  '/stats': /Stats/,
  '/calendar': /Calendar/,
  '/setup': /plan/i,
  '/more': /More/,
  '/more/stages': /Treatment/,
  '/more/chewies': /Chewies/,
  '/more/gallery': /Gallery/,
  '/more/expenses': /Expenses/,
  '/more/reminders': /Reminders/,
  '/more/account': /Account/,
};

async function install(app) {
  await app.open('/');
  await expect(app.page.getByTestId('wear-in')).toBeVisible();
  await app.waitUntilInstalled();
}

test('after one visit the app is installed, and works with the server gone', async ({ app, page, server }) => {
  await install(app);
  const session = await app.context.newCDPSession(page);

  await test.step('the browser finds nothing wrong with the manifest, and every icon in it is there', async () => {
    const { errors, data } = await session.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const { display, icons } = JSON.parse(data);
    expect(display).toBe('standalone');
    for (const { src } of icons) expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  });

  await test.step('every screen opens with the server gone', async () => {
    await server.stop();
    await session.send('Network.clearBrowserCache');
    const failed = [];
    page.on('requestfailed', (request) => ['script', 'font'].includes(request.resourceType()) && failed.push(request));
    for (const [route, title] of Object.entries(SCREENS)) {
      await app.open(route);
      await expect(page, route).toHaveTitle(title);
    }
    expect(failed.filter((request) => !request.failure().errorText.includes('ABORTED'))).toEqual([]);
  });

  await test.step("the server's own answers never come from the cache", async () => {
    await server.start();
    expect((await page.goto('/health')).fromServiceWorker()).toBe(false);
    await app.open('/');
    await server.stop();
    expect(await page.evaluate(() => fetch('/health').catch(() => 'unreachable'))).toBe('unreachable');
    const cached = await page.evaluate(async () => {
      const [release] = await caches.keys();
      return (await (await caches.open(release)).keys()).map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain('/');
    expect(cached.filter((file) => /^\/(sync|auth|account|media|health)/.test(file))).toEqual([]);
  });
});

/** Renames every script, as a new release does, so the server no longer has any of the old ones. */
function publishNewRelease(web) {
  const [, version] = readFileSync(path.join(web, 'index.html'), 'utf8').match(/name="release" content="(\w+)"/);
  for (const file of filesUnder(web).filter((name) => /\.(js|html|br|gz)$/.test(name))) {
    const rename = (text) => text.replaceAll('/static/js/web/', '/static/js/web/next-');
    const content = readFileSync(file, 'utf8');
    rmSync(file);
    if (!/\.(br|gz)$/.test(file)) writeFileSync(rename(file), rename(content).replaceAll(version, 'next-release'));
  }
}

const withOwnCopy = test.extend({
  web: async ({}, provide) => {
    const folder = scratchFolder();
    for (const part of ['server', 'web'])
      cpSync(path.join(ROOT, 'dist', part), path.join(folder, part), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
    await provide(path.join(folder, 'web'));
  },
  server: async ({ web }, provide) => {
    const server = await BuiltServer.launch({}, path.join(web, '../server/main.mjs'));
    await provide(server);
    await server.dispose();
  },
});

const releaseOf = (page) => page.locator('meta[name=release]').getAttribute('content');

/** Runs in the page. From the moment that a new worker is found, the old one always has a request to answer. */
async function keepWorkerBusy() {
  const registration = await navigator.serviceWorker.ready;
  await new Promise((found) => registration.addEventListener('updatefound', found));
  for (;;) await fetch('/manifest.webmanifest');
}

async function upgradeServer(server, web) {
  await server.stop();
  publishNewRelease(web);
  await server.start();
}

withOwnCopy(
  'an app that is opened after a new release moves to it by itself, even while the old worker is busy',
  async ({ app, page, server, web }) => {
    await install(app);
    await page.goto('about:blank');
    await upgradeServer(server, web);
    await page.addInitScript(keepWorkerBusy);
    await page.goto('/', { waitUntil: 'commit' });
    await expect(page.locator('meta[name=release]')).toHaveAttribute('content', 'next-release');
    await expect(page.getByTestId('wear-in')).toBeVisible();

    await server.stop();
    await app.open('/stats');
    await expect(page).toHaveTitle(SCREENS['/stats']);
    expect(await releaseOf(page)).toBe('next-release');
  },
);

withOwnCopy(
  'a tab in use keeps its screens and its typed text through a new release',
  async ({ app, page, server, web }) => {
    await page.clock.install();
    await install(app);
    const first = await releaseOf(page);
    await page.getByTestId('tab-more').click();
    await expect(page).toHaveTitle(/More/);

    await upgradeServer(server, web);
    await app.bringToForeground();
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');

    // This screen's script is no longer on the server, nor in the browser's own cache.
    await (await app.context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.getByText('Expenses', { exact: true }).last().click();
    await page.getByRole('button', { name: /^Add/ }).first().click();
    await page.getByLabel('Note').fill('Half typed');
    await page.clock.fastForward('05:00');
    await expect(page.getByLabel('Note')).toHaveValue('Half typed');
    expect(await releaseOf(page)).toBe(first);
  },
);

withOwnCopy('an open Dashboard moves to a new release once it is left alone', async ({ app, page, server, web }) => {
  await page.clock.install();
  await install(app);
  await page.getByTestId('wear-in').click();
  await upgradeServer(server, web);
  await expect(async () => {
    await app.bringToForeground();
    await page.clock.fastForward('01:00');
    expect(await releaseOf(page)).toBe('next-release');
  }).toPass();
  await expect(page.getByText(/^In since/)).toBeVisible();
});
