import { expect, expectAccessible, generateHistory, test, wornBetween } from './support';

test.use({ now: '2026-06-11T14:00+01:00', plan: { startDate: '2026-06-01' } });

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

test('the Dashboard rolls over at midnight, and asks once about each 24 hours with no tap', async ({
  app,
  page,
  account,
}) => {
  await account.seed([wornBetween('2026-06-11T00:00+01:00', null)]);
  await app.open('/');
  await expect(page.getByTestId('today-worn')).toHaveText('14 h 00 m');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today’s goal is within reach.');
  await expect(page.getByTestId('today-card')).toContainText('2 h of out time left');

  await page.clock.fastForward('10:05:00');
  await expect(page.getByTestId('today-worn')).toHaveText('0 h 05 m');
  await expect(page.getByText('Friday 12 June')).toBeVisible();
  await page.getByRole('button', { name: 'They stayed in' }).click();
  await expect(page.getByTestId('long-session')).toBeHidden();

  await page.clock.setSystemTime('2026-06-15T09:30+01:00');
  await app.bringToForeground();
  await expect(page.getByTestId('today-worn')).toHaveText('9 h 30 m');
  await expect(page.getByTestId('week-glance').getByLabel(/goal met/)).toHaveCount(4);
  // It is also change day, and the change is asked about first.
  await page.getByRole('button', { name: 'I’ve switched' }).click();
  await expect(page.getByTestId('long-session')).toContainText('No taps since Fri 00:05');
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

for (const side of ['in', 'out']) {
  test(`a typed Out and In make a break, when saved under ${side}`, async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-06-11T01:00+01:00', null)]);
    await app.open('/');
    await page.getByTestId('repair-tap').click();
    await page.getByTestId('out-time').fill('06:00');
    await page.getByTestId('in-time').fill('06:30');
    await page.getByTestId(`save-${side}-time`).click();
    await expect(page.getByText('In since 06:30')).toBeVisible();
    await page.getByRole('link', { name: 'Wear log', exact: true }).click();
    await expect(page.getByTestId('session-row')).toHaveText([/01:00 – 06:00/, /06:30 – still in/]);
  });
}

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

test('a late, forgotten or mistaken tap is fixed in two taps', async ({ app, page, account }) => {
  const repair = async (choice) => {
    await page.getByTestId('repair-tap').click();
    await page.getByTestId(choice).click();
  };
  await account.seed([wornBetween('2026-06-11T10:00+01:00', null)]);
  await app.open('/');
  await repair('in-earlier-30');
  await expect(page.getByText('In since 09:30')).toBeVisible();
  await repair('out-earlier-15');
  await expect(page.getByText('Out since 13:45')).toBeVisible();

  await repair('in-earlier-30');
  await expect(page.getByText('Choose a time after 13:45, when you took them out.')).toBeVisible();
  await page.getByTestId('in-time').fill('13:52');
  await expect(page.getByText('Choose a time after 13:45')).toBeHidden();
  await page.getByTestId('save-in-time').click();
  await expect(page.getByText('In since 13:52')).toBeVisible();

  await page.getByTestId('undo-edit').click();
  await expect(page.getByText('Out since 13:45')).toBeVisible();
  await page.getByTestId('wear-in').click();
  await expect(page.getByText(/In since 14:0\d/)).toBeVisible();
  await page.getByTestId('undo-tap').click();
  await expect(page.getByText('Out since 13:45')).toBeVisible();
  await repair('undo-last-tap');
  await expect(page.getByText('In since 09:30')).toBeVisible();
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

test('after a flight west, In moves the ring to the new zone and assumes no break', async ({ app, page, account }) => {
  await account.seed([wornBetween('2026-06-11T10:00+01:00', null)]);
  await page.clock.setSystemTime('2026-06-12T01:00+01:00');
  await app.changeZone('America/New_York');
  await app.open('/');
  await expect(page.getByText('Fri 12 Jun in London')).toBeVisible();
  await page.getByTestId('wear-in').click();
  await expect(page.getByRole('progressbar', { name: 'Worn today' })).toBeVisible();
  await expect(page.getByTestId('today-worn')).toHaveText('14 h 00 m');
  await expect(page.getByTestId('missing-tap')).toHaveCount(0);
});

test.describe('with a fixed zone', () => {
  test.use({ plan: { startDate: '2026-06-01', tzMode: 'fixed', fixedTz: 'America/New_York' } });

  test('the day starts at that zone’s midnight, and the ring names it', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-06-11T00:00+01:00', null)]);
    await app.open('/');
    await expect(page.getByTestId('today-worn')).toHaveText('9 h 00 m');
    await expect(page.getByText('Thu 11 Jun in New York')).toBeVisible();
  });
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
