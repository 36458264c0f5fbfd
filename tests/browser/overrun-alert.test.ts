import { expect, expectAccessible, screenshot, test, wornBetween } from './support';
import { OVERRUN_TITLE, tap, titles, typeSetting } from './support/alerts';
import { watchNotifications } from './support/notifications';

test.use({ permissions: ['notifications'], now: '2026-06-11T11:00:00Z' });

test('acceptance 6: the alert comes a minute after Out, and not when In is tapped first', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  await app.open('/more/reminders');
  await typeSetting(page, 'out-limit', '1');
  await expect(page.getByTestId('out-limit')).toContainText('1 m');
  await page.getByTestId('tab-today').click();

  await tap(page, 'out');
  const outBy = await page.evaluate(() => Date.now());
  await expect(page.getByTestId('out-countdown')).toHaveText('in 1 m');
  await page.clock.fastForward('00:30');
  await expect(page.getByTestId('overrun-banner')).toHaveCount(0);
  await page.clock.fastForward('00:30');
  await expect.poll(() => titles(made)).toEqual([OVERRUN_TITLE]);
  expect(made[0].at - outBy).toBeGreaterThan(50_000);
  await expect(page.getByTestId('overrun-banner')).toBeVisible();

  await tap(page, 'in');
  await tap(page, 'out');
  await page.clock.fastForward('00:20');
  await tap(page, 'in');
  await page.clock.fastForward('05:00');
  // The next break's alert comes after any that the second run could have made.
  await tap(page, 'out');
  const lastOutBy = await page.evaluate(() => Date.now());
  await page.clock.fastForward('01:00');
  await expect.poll(() => made.map(({ at }) => at > lastOutBy)).toEqual([false, true]);
});

test('a limit for one break, the overrun and a snooze', async ({ app, page, account }) => {
  const made = await watchNotifications(app.context);
  await account.seed([wornBetween('2026-06-10T21:00Z', null)]);
  await app.open('/');
  await tap(page, 'out');
  await screenshot(page, 'alerts-countdown');
  await page.getByRole('radio', { name: '20 m' }).click();
  await expect(page.getByTestId('out-countdown')).toHaveText('in 20 m');
  await expectAccessible(page);

  await page.clock.fastForward('27:00');
  await expect(page.getByTestId('overrun-banner')).toHaveText('7 m over your limit');
  await expect(page.getByTestId('out-timer')).toHaveText(/^27 m \d\d s$/);
  await expect.poll(() => titles(made)).toEqual([OVERRUN_TITLE]);
  await page.getByRole('button', { name: 'Snooze 30 m' }).click();
  await expect(page.getByText(/Snoozed until 12:5\d/)).toBeVisible();
  await screenshot(page, 'alerts-overrun');
  await expectAccessible(page);

  await page.clock.fastForward('20:00');
  await expect(page.getByTestId('overrun-banner')).toHaveText(/^2\d m over/);
  await page.clock.fastForward('10:00');
  await expect.poll(() => titles(made)).toEqual([OVERRUN_TITLE, OVERRUN_TITLE]);
});

test('the card counts down the day’s out time when that ends before the limit', async ({ app, page, account }) => {
  const made = await watchNotifications(app.context);
  await account.seed([
    wornBetween('2026-06-10T21:00Z', '2026-06-11T06:00Z'),
    wornBetween('2026-06-11T07:39:30Z', null),
  ]);
  await app.open('/');
  await tap(page, 'out');
  await expect(page.getByText(/of out time left|^in \d/)).toHaveText(['20 m of out time left']);
  await screenshot(page, 'alerts-out-time');
  await page.clock.fastForward('22:00');
  await expect(page.getByTestId('out-countdown')).toHaveText('in 38 m');
  await expect.poll(() => titles(made)).toEqual(['Today’s out time is used up']);
});

test.describe('on a small, dark screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark', permissions: [] });

  test('the card and the settings fit and can be read', async ({ app, page }) => {
    await app.open('/');
    await tap(page, 'out');
    await screenshot(page, 'alerts-small-countdown');
    await page.clock.fastForward('02:07:00');
    await expect(page.getByTestId('overrun-banner')).toBeInViewport({ ratio: 1 });
    const [snooze, tab] = await Promise.all(['snooze-30', 'tab-today'].map((id) => page.getByTestId(id).boundingBox()));
    expect(snooze.y + snooze.height).toBeLessThan(tab.y);
    await screenshot(page, 'alerts-small-overrun');
    await expectAccessible(page);
    await app.open('/more/reminders');
    await expect(page.getByTestId('push-on')).toBeVisible();
    await screenshot(page, 'alerts-small-settings');
    await expectAccessible(page);
  });
});
