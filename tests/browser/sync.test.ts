import { randomUUID } from 'node:crypto';

import { HOUR, toIso } from '@/lib/domain/time/units';

import { PASSPHRASE } from '../support/photos';
import { smile } from '../support/pictures';
import { expect, generateHistory, screenshot, test, wornBetween } from './support';

const badge = (page) => page.getByTestId('sync-badge');

test('while every pull fails, the badge does not say Synced', async ({ app, page }) => {
  await app.open('/');
  await expect(badge(page)).toHaveText('Synced');
  await page.route(/\/sync\/pull/, (route) => route.fulfill({ status: 500 }));
  await app.bringToForeground();
  await expect(badge(page)).toHaveText('Not synced');
  await page.unrouteAll();
  await app.bringToForeground();
  await expect(badge(page)).toHaveText('Synced');
});

test('a photo whose upload fails is a pending change until it is uploaded', async ({ app, page }) => {
  await page.route(/\/media\//, (route) => route.fulfill({ status: 503 }));
  await app.open('/more/gallery');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('take-photo').click()]);
  const refused = page.waitForResponse(/\/media\//);
  await chooser.setFiles({
    name: 'smile.jpg',
    mimeType: 'image/jpeg',
    buffer: await smile(0, 300, 400).jpeg().toBuffer(),
  });
  for (const field of ['passphrase', 'passphrase-again']) await page.getByTestId(field).fill(PASSPHRASE);
  await page.getByTestId('set-passphrase').click();
  await refused;
  await page.getByTestId('tab-today').click();
  await expect(badge(page)).toHaveText('1 pending change');
  await page.unrouteAll();
  await app.bringToForeground();
  await expect(badge(page)).toHaveText('Synced');
});

test('records from a later release break no screen', async ({ app, page, account }) => {
  const [now, zone] = [Date.now(), 'America/New_Town'];
  const date = toIso(now).slice(0, 10);
  const record = (entity, data) => ({ entity, id: randomUUID(), data });
  const [plan] = await account.records('Plan');
  await account.seed([
    { ...plan, data: { ...plan.data, countFrom: 'last-scan', lowerArch: { count: 12 } } },
    wornBetween(toIso(now - 30 * HOUR), toIso(now - 26 * HOUR), zone),
    wornBetween(toIso(now - HOUR), null, zone),
    record('Expense', { amountMinor: 4200, currency: 'EUR', category: 'whitening', date }),
    record('CareEvent', { type: 'scan', date }),
    record('TimeOff', { kind: 'holiday', from: '2026-01-01', to: '2026-01-02' }),
    record('ChewieSession', { startUtc: toIso(now - HOUR), durationSec: 60, retroactive: true, startTz: zone }),
    record('WearEvent', { kind: 'sensed', degrees: 36 }),
    record('Elastic', { hooks: [3, 14] }),
  ]);
  for (const [route, shown] of [
    ['/', page.getByTestId('today-worn')],
    [`/log/${date}`, page.getByTestId('session-row').first()],
    ['/stats', page.getByTestId('average-7')],
    ['/calendar', page.getByText(String(Number(date.slice(8))), { exact: true }).first()],
    ['/more/chewies', page.getByRole('button', { name: 'Start' })],
    ['/more/expenses', page.getByText(/42\.00/).first()],
  ]) {
    await app.open(route);
    await expect(shown).toBeVisible();
    await expect(page.getByText('Something went wrong')).toHaveCount(0);
    await screenshot(page, `later-release${route.replace(/\W+|\d+/g, '-')}`);
  }
});

test.describe('with a long history', () => {
  const history = generateHistory({ days: 150, now: Date.now() });
  test.use({ plan: history.plan });

  test('Today and a tap need none of the archive, and an old day shows no figure without it', async ({
    app,
    page,
    account,
  }) => {
    await account.seed(history.changes);
    const oldDay = `/log/${history.plan.startDate}`;
    await app.open(oldDay);
    const worn = await page.getByTestId('day-worn').innerText();
    await page.getByTestId('tab-today').click();
    await expect(badge(page)).toHaveText('Synced');
    // The finished alerts that the app has just deleted come back in a pull, and only the archive shows that they are no news.
    await Promise.all([
      page.waitForResponse(
        async (reply) => reply.url().includes('/sync/pull') && (await reply.json()).records.length === 0,
      ),
      app.bringToForeground(),
    ]);
    const week = await page.getByTestId('week-glance').innerText();

    await page.addInitScript(() => {
      const { get } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.get = function (key) {
        if (key.includes?.('.archive.') && !window.archiveIsReadable)
          throw new DOMException('Read failed.', 'UnknownError');
        return get.call(this, key);
      };
    });
    await app.open('/');
    await expect(page.getByTestId('week-glance')).toHaveText(week, { useInnerText: true });
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('out-timer')).toBeVisible();
    await expect(badge(page)).toHaveText('Synced');

    await app.open(oldDay);
    await expect(page.getByText('Your older records could not be read')).toBeVisible();
    await expect(page.getByTestId('day-worn')).toHaveCount(0);
    await screenshot(page, 'archive-unreadable');
    await page.evaluate(() => (window.archiveIsReadable = true));
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByTestId('day-worn')).toHaveText(worn);
  });
});
