import { expect, test, wornBetween } from './support';
import { OVERRUN_TITLE, tap, titles } from './support/alerts';
import { watchNotifications } from './support/notifications';

test.use({ permissions: ['notifications'], now: '2026-06-11T11:00:00Z' });

test('two tabs alert once, and another device shows the banner alone', async ({ app, page, secondDevice }) => {
  await secondDevice.context.grantPermissions(['notifications']);
  const [made, madeElsewhere] = await Promise.all(
    [app, secondDevice].map(({ context }) => watchNotifications(context)),
  );
  await app.open('/');
  await tap(page, 'out');
  const otherTab = await app.newTab();
  await otherTab.goto('/');
  await expect(otherTab.getByTestId('out-timer')).toBeVisible();
  const tablet = await secondDevice.open('/');
  await expect(tablet.getByText('The alert comes on the device where you tapped Out.')).toBeVisible();

  for (const [wait, expected] of [
    ['01:01:00', [OVERRUN_TITLE]],
    ['15:00', [OVERRUN_TITLE, 'Are your aligners still out?']],
  ]) {
    await Promise.all([page, tablet].map(({ clock }) => clock.fastForward(wait)));
    for (const open of [page, otherTab, tablet]) await expect(open.getByTestId('overrun-banner')).toBeVisible();
    await expect.poll(() => titles(made)).toEqual(expected);
  }
  expect(madeElsewhere).toEqual([]);
});

test('a hidden tab, which does not poll, hears of an In elsewhere before it alerts', async ({ app, page, account }) => {
  const made = await watchNotifications(app.context);
  await app.open('/');
  await tap(page, 'out');
  await page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
  await account.seed([wornBetween('2026-06-11T11:30Z', null)]);
  await page.clock.fastForward('01:01:00');
  await expect(page.getByTestId('out-timer')).toHaveCount(0);
  expect(made).toEqual([]);
});

test('offline it alerts, but not hours late as when a laptop wakes', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  await app.open('/');
  await tap(page, 'out');
  await app.context.setOffline(true);
  await page.clock.fastForward('05:00:00');
  await expect(page.getByTestId('overrun-banner')).toHaveText(/^4 h/);
  await page.getByRole('button', { name: 'Snooze 10 m' }).click();
  await expect(page.getByText(/Snoozed until/)).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect.poll(() => titles(made)).toEqual([OVERRUN_TITLE]);
});

test('a click on the alert leads from any screen to the Dashboard', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  await app.open('/');
  await tap(page, 'out');
  for (const [route, wait, expected] of [
    ['/more/reminders', '01:01:00', [OVERRUN_TITLE]],
    ['/log/2026-06-11', '15:00', [OVERRUN_TITLE, 'Are your aligners still out?']],
  ]) {
    await app.open(route);
    await expect(page.getByTestId('back')).toBeVisible();
    await page.clock.fastForward(wait);
    await expect.poll(() => titles(made)).toEqual(expected);
    await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
    await expect(page.getByTestId('overrun-banner')).toBeVisible();
  }
});

test('a click on the alert asks before it closes an edited plan', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  const clickAlert = () => page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await app.open('/');
  await tap(page, 'out');
  await page.getByTestId('tab-more').click();
  await page.getByRole('button', { name: /^Treatment/ }).click();
  await page.getByTestId('edit-plan').click();
  await page.getByTestId('aligner-count').fill('9');
  await page.clock.fastForward('01:01:00');
  await expect.poll(() => titles(made)).toEqual([OVERRUN_TITLE]);

  await clickAlert();
  await page.getByTestId('confirm-no').click();
  await expect(page.getByTestId('aligner-count')).toHaveValue('9');
  await expect(page).toHaveURL('/setup');

  await clickAlert();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('overrun-banner')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(page.getByTestId('tab-today')).toHaveCount(1);
});

test('the test alert arrives', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  await app.open('/more/reminders');
  await page.getByTestId('test-alert').click();
  await expect(page.getByText('A test alert comes in 5 seconds.')).toBeVisible();
  await page.clock.fastForward('00:05');
  await expect.poll(() => titles(made)).toEqual(['Test alert']);
});

test.describe('with a service worker, as on a phone', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the alert has buttons, and "Back in" ends the break', async ({ app, page }) => {
    await app.open('/');
    await app.waitUntilInstalled();
    // Chromium forgets a notification that is still on its way to the screen when it is asked for the list.
    await page.evaluate(() => {
      const show = ServiceWorkerRegistration.prototype.showNotification;
      ServiceWorkerRegistration.prototype.showNotification = async function (...details) {
        await show.apply(this, details);
        document.body.dataset.alert = 'shown';
      };
    });
    await tap(page, 'out');
    await page.clock.fastForward('01:01:00');
    await expect(page.locator('body')).toHaveAttribute('data-alert', 'shown');
    const [worker] = app.context.serviceWorkers();
    const buttons = () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ actions }) => actions.map(({ title }) => title)),
      );
    await expect.poll(buttons).toEqual([['Back in', 'Snooze 10 m']]);

    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const click = new NotificationEvent('notificationclick', { notification, action: 'back-in' });
      // Only an event from the browser itself may be prolonged.
      self.dispatchEvent(Object.assign(click, { waitUntil() {} }));
    });
    await expect(page.getByTestId('out-timer')).toHaveCount(0);
    await expect.poll(buttons).toEqual([]);
  });
});
