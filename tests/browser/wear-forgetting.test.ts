import { expect, expectAccessible, test, wornBetween } from './support';
import { tap } from './support/alerts';

test.use({ now: '2026-06-15T10:00+01:00', plan: { startDate: '2026-06-08', countFrom: 'first-log' } });

const at = (day, time) => `2026-06-${String(day).padStart(2, '0')}T${time}+01:00`;

/** Out for 40 minutes at 12:30 and an hour at 19:00, from Monday to the Out on Friday evening. */
const WORKING_WEEK = [8, 9, 10, 11, 12].flatMap((day) => [
  wornBetween(day === 8 ? at(8, '00:00') : at(day - 1, '20:00'), at(day, '12:30')),
  wornBetween(at(day, '13:10'), at(day, '19:00')),
]);

test('an Out left from Friday to Monday is mended by one answer, which syncs and can be undone elsewhere', async ({
  app,
  page,
  account,
  secondDevice,
}) => {
  await account.seed(WORKING_WEEK);
  await app.open('/');
  await expect(page.getByTestId('long-gap')).toContainText('No taps since Fri 19:00');
  await expect(page.getByTestId('answer-usual')).toContainText('About 22 h 20 m a day');
  await expect(page.getByRole('button', { name: /Snooze/ })).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'My usual days' }).click();
  await expect(page.getByTestId('day-after')).toHaveText(['22 h 20 m', '22 h 20 m', '22 h 20 m', '10 h 00 m']);
  await expect(page.getByTestId('wear-in')).toBeChecked();
  await expectAccessible(page);
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
  const log = await secondDevice.open('/log/2026-06-13');
  await expect(log.getByText('Goal met · estimated')).toBeVisible();

  await page.getByRole('link', { name: 'Wear log', exact: true }).click();
  await page.getByTestId('undo-edit').click();
  await expect(page.getByTestId('day-worn')).toHaveText('0 h 00 m');
});

test.describe('on the Friday, with no In after lunch', () => {
  test.beforeEach(async ({ app, page, account }) => {
    await account.seed([...WORKING_WEEK.slice(0, -2), wornBetween(at(11, '20:00'), null)]);
    await page.clock.setSystemTime(at(12, '12:30'));
    await app.open('/');
    await tap(page, 'out');
  });

  test('a second Out has its own timer and alert, mends lunch quietly, and can be undone', async ({ app, page }) => {
    await page.clock.fastForward('06:30:00');
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('out-timer')).toHaveText(/^0 m \d\d s$/);
    await expect(page.getByTestId('out-card')).toContainText('Alert at 20:00');
    await expect(page.getByTestId('missing-tap')).toContainText('Counted as back in at 13:10, as usual.');
    await expect(page.getByTestId('today-worn')).toHaveText('18 h 20 m');
    await expectAccessible(page);

    await page.getByTestId('other-time').click();
    await page.getByTestId('tap-time').fill('13:30');
    await page.getByTestId('save-tap-time').click();
    await expect(page.getByTestId('today-worn')).toHaveText('18 h 00 m');
    await expect(page.getByTestId('out-card')).toContainText('Alert at 20:00');
    await page.getByTestId('undo-edit').click();
    await expect(page.getByTestId('today-worn')).toHaveText('18 h 20 m');
    await page.getByTestId('undo-tap').click();
    await expect(page.getByText('Out since 12:30')).toBeVisible();
    await expect(page.getByTestId('today-worn')).toHaveText('12 h 30 m');

    await test.step('a toggle link at dinner records an In, which Today offers to turn round', async () => {
      await app.open('/toggle');
      await page.getByTestId('reverse-tap').click();
      await expect(page.getByText('Out since 19:00')).toBeVisible();
      await expect(page.getByTestId('today-worn')).toHaveText('18 h 20 m');
    });
  });

  test('a four-hour meal leads with “Still out”, and keeps its timer and Snooze', async ({ page }) => {
    await page.clock.fastForward('04:00:00');
    await expect(page.getByTestId('long-gap').getByRole('button').first()).toContainText('Still out');
    await expect(page.getByTestId('snooze-30')).toBeVisible();
    await expectAccessible(page);
    await page.getByTestId('answer-not-worn').click();
    await expect(page.getByTestId('long-gap')).toBeHidden();
    await expect(page.getByTestId('out-timer')).toHaveText(/^4 h 0\d m$/);
  });
});

// A device learns from the server whether its own clock is slow, so these go by the real date.
const fromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const dayFromNow = (days) => fromNow(24 * days).slice(0, 10);

test.describe('on a clock that is not slow', () => {
  test.use({ now: `${dayFromNow(1)}T10:00Z`, zone: 'UTC', plan: {} });

  test('a session from a clock that ran ahead holds up no tap, and is moved to its real time', async ({
    app,
    page,
    account,
  }) => {
    await account.seed([wornBetween(`${dayFromNow(30)}T07:00Z`, `${dayFromNow(30)}T09:00Z`, 'UTC')]);
    await app.open('/');
    await expect(page.getByTestId('future-tap')).toBeVisible();
    await page.getByTestId('wear-in').click();
    await expect(page.getByText('In since 10:00')).toBeVisible();
    await page.getByTestId('retime-taps').click();
    await page.getByTestId('save-tap-time').click();
    await expect(page.getByTestId('today-worn')).toHaveText('2 h 00 m');
    await expect(page.getByTestId('future-tap')).toBeHidden();
  });
});

test.describe('on a clock that is three hours slow', () => {
  test.use({ now: fromNow(-3), plan: {} });

  test('its own tap is doubted, and not the true ones from another device', async ({ app, page, account }) => {
    await account.seed([wornBetween(fromNow(-8), fromNow(-1.5)), wornBetween(fromNow(-0.5), null)]);
    await app.open('/');
    await expect(page.getByTestId('wear-in')).toBeChecked();
    await expect(page.getByTestId('future-tap')).toBeHidden();
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('future-tap')).toContainText(/This device’s clock is 3 h.* slow.*The Out dated/);
  });
});
