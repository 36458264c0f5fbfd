import { expect, expectAccessible, generateHistory, test, wornBetween } from './support';

test.use({ reducedMotion: 'no-preference', now: '2026-06-11T14:00+01:00', plan: { startDate: '2026-06-01' } });

test('acceptance 1: In, two minutes, Out gives one session in the log, the ring and a second device', async ({
  app,
  page,
  secondDevice,
}) => {
  await app.open('/');
  await page.getByTestId('wear-in').click();
  await expect(page.getByTestId('wear-in')).toBeChecked();
  await page.clock.fastForward('02:00');
  await page.getByTestId('wear-out').click();
  await expect(page.getByTestId('out-timer')).toBeVisible();
  await expect(page.getByTestId('today-worn')).toHaveText('0 h 02 m');
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');

  await page.getByRole('link', { name: 'Wear log' }).click();
  await secondDevice.page.clock.fastForward('10:00');
  for (const log of [page, await secondDevice.open('/log/2026-06-11')]) {
    await expect(log.getByTestId('session-row')).toHaveText([/14:00 – 14:02.*0 h 02 m/]);
    await expect(log.getByTestId('day-worn')).toHaveText('0 h 02 m');
  }
});

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('taps work with the server stopped, survive a reload, and sync when it returns', async ({
    app,
    page,
    server,
    account,
  }) => {
    await app.open('/');
    await expect(page.getByTestId('wear-in')).toBeVisible();
    await app.waitUntilInstalled();
    await server.stop();
    await page.getByTestId('wear-in').click();
    await expect(page.getByTestId('sync-badge')).toHaveText('1 pending change');
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('sync-badge')).toHaveText('2 pending changes');

    await page.reload();
    await expect(page.getByTestId('wear-out')).toBeChecked();
    await page.getByTestId('repair-tap').click();
    await expect(page.getByTestId('undo-last-tap')).toBeVisible();
    await page.getByTestId('sheet-close').click();
    await expect(page.getByTestId('sync-badge')).toHaveText('2 pending changes');
    await server.start();
    await page.clock.fastForward('00:21');
    await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
    expect(await account.records('WearEvent')).toHaveLength(2);
  });
});

test('an In forgotten last night takes two taps and a time', async ({ app, page, account }) => {
  await account.seed([wornBetween('2026-06-10T14:00+01:00', '2026-06-10T22:30+01:00')]);
  await app.open('/');
  await page.getByTestId('repair-tap').click();
  await page.getByTestId('in-time').fill('23:00');
  await expect(page.getByTestId('in-date')).toHaveValue('2026-06-10');
  await expectAccessible(page);
  await page.getByTestId('save-in-time').click();
  await expect(page.getByText('In since Wed 23:00')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, now: '2026-09-30T14:00+01:00' });

  test('the toggle is in view and holds still as the headline and the badge change', async ({ app, page }) => {
    await app.open('/');
    const toggle = page.getByRole('radiogroup', { name: 'Your aligners are' });
    await expect(toggle).toBeInViewport({ ratio: 1 });
    const place = await toggle.boundingBox();
    await app.context.setOffline(true);
    for (const [side, badge] of [
      ['in', '1 pending change'],
      ['out', '2 pending changes'],
    ]) {
      await page.getByTestId(`wear-${side}`).click();
      await expect(page.getByTestId('sync-badge')).toHaveText(badge);
      expect(await toggle.boundingBox()).toEqual(place);
    }
  });
});

test('the ring shows the open session’s day, and names its zone, after a flight', async ({ app, page, account }) => {
  await account.seed([wornBetween('2026-06-11T10:00+01:00', null)]);
  await app.open('/');
  await expect(page.getByTestId('today-worn')).toHaveText('4 h 00 m');
  await app.changeZone('Pacific/Auckland');
  await expect(page.getByText('Friday 12 June')).toBeVisible();
  await expect(page.getByText('Thu 11 Jun in London')).toBeVisible();
  await expect(page.getByTestId('today-worn')).toHaveText('4 h 00 m');
});

test('two tabs follow each other offline and lose nothing', async ({ app, page }) => {
  await app.open('/');
  const other = await app.newTab();
  await other.goto('/');
  await expect(other.getByTestId('wear-in')).toBeVisible();
  await app.context.setOffline(true);
  await page.getByTestId('wear-in').click();
  await expect(other.getByTestId('wear-in')).toBeChecked();
  await other.getByTestId('wear-out').click();
  await expect(page.getByTestId('wear-out')).toBeChecked();
  await expect(page.getByTestId('sync-badge')).toHaveText('2 pending changes');
});

test('a tap that cannot be saved says so, and works once there is room', async ({ app, page }) => {
  await app.open('/');
  await expect(page.getByTestId('wear-in')).toBeVisible();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeStorage = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
  await page.getByTestId('wear-in').click();
  await expect(page.getByText('That could not be saved on this device.')).toBeVisible();
  await expect(page.getByTestId('wear-in')).not.toBeChecked();
  await expect(page.getByTestId('wear-in')).toHaveAttribute('aria-busy', 'false');
  await page.evaluate(() => void window.freeStorage());
  await page.getByTestId('wear-in').click();
  await expect(page.getByTestId('wear-in')).toBeChecked();
});

test('the toggle, ring and timeline make sense by keyboard and to a screen reader', async ({ app, page, account }) => {
  await account.seed(generateHistory({ days: 10, now: Date.parse('2026-06-11T14:00+01:00'), seed: 3 }).changes);
  await app.open('/');
  await expect(page.getByRole('progressbar', { name: 'Worn today' })).toHaveAttribute(
    'aria-valuetext',
    /^\d+ h \d\d m of 22 h, \d+%$/,
  );
  await expect(page.getByTestId('today-card')).toHaveAccessibleName(/Timeline\. Worn .* breaks?: \d\d:\d\d to/);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Out', exact: true }).press('Space');
  await expect(page.getByTestId('out-timer')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'In', exact: true }).press('Enter');
  await expect(page.getByTestId('wear-in')).toBeChecked();
});
