import { expect, expectAccessible, mailTo, screenshot, test, wornBetween } from './support';
import { watchNotifications } from './support/notifications';

const ALERT = 'Time to put your aligners back in';
const titles = (made) => made.map(({ title }) => title);

async function tap(page, side) {
  await page.getByTestId(`wear-${side}`).click();
  await expect(page.getByTestId('out-timer')).toHaveCount(side === 'out' ? 1 : 0);
  await expect(page.getByTestId('sync-badge')).toHaveText(/Synced/);
}

async function typeSetting(page, row, text) {
  await page.getByTestId(row).click();
  await page.getByTestId('setting-value').fill(text);
  await page.getByTestId('save-setting').click();
}

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'], now: '2026-06-11T11:00:00Z' });

  test('acceptance 6: the alert comes a minute after Out, and not when In is tapped first', async ({ app, page }) => {
    const made = await watchNotifications(app.context);
    await app.open('/more/reminders');
    await typeSetting(page, 'out-limit', '1');
    await expect(page.getByTestId('out-limit')).toContainText('1 m');
    await page.getByTestId('tab-today').click();

    await tap(page, 'out');
    const outBy = await page.evaluate(() => Date.now());
    await expect(page.getByTestId('out-countdown')).toHaveText('1 m until your limit');
    await page.clock.fastForward('00:30');
    await expect(page.getByTestId('overrun-banner')).toHaveCount(0);
    await page.clock.fastForward('00:30');
    await expect.poll(() => titles(made)).toEqual([ALERT]);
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
    await page.getByRole('radio', { name: 'Coffee 20 m' }).click();
    await expect(page.getByTestId('out-countdown')).toHaveText('20 m until your limit');
    await expectAccessible(page);

    await page.clock.fastForward('27:00');
    await expect(page.getByTestId('overrun-banner')).toHaveText('7 m over your limit');
    await expect(page.getByTestId('out-timer')).toHaveText(/^27:\d\d$/);
    await expect.poll(() => titles(made)).toEqual([ALERT]);
    await page.getByRole('button', { name: 'Snooze 30 m' }).click();
    await expect(page.getByText(/Snoozed until 12:5\d/)).toBeVisible();
    await screenshot(page, 'alerts-overrun');
    await expectAccessible(page);

    await page.clock.fastForward('20:00');
    await expect(page.getByTestId('overrun-banner')).toHaveText(/^2\d m over/);
    await page.clock.fastForward('10:00');
    await expect.poll(() => titles(made)).toEqual([ALERT, ALERT]);
  });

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
    await expect(tablet.getByText('The alert is set on the device that recorded the Out.')).toBeVisible();

    for (const [wait, expected] of [
      ['01:01:00', [ALERT]],
      ['15:00', [ALERT, 'Are your aligners still out?']],
    ]) {
      await Promise.all([page, tablet].map(({ clock }) => clock.fastForward(wait)));
      for (const open of [page, otherTab, tablet]) await expect(open.getByTestId('overrun-banner')).toBeVisible();
      await expect.poll(() => titles(made)).toEqual(expected);
    }
    expect(madeElsewhere).toEqual([]);
  });

  test('a hidden tab, which does not poll, hears of an In elsewhere before it alerts', async ({
    app,
    page,
    account,
  }) => {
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
    await expect.poll(() => titles(made)).toEqual([ALERT]);
  });

  for (const route of ['/more/reminders', '/log/2026-06-11']) {
    test(`a click on the alert leads from ${route} to the Dashboard`, async ({ app, page }) => {
      const made = await watchNotifications(app.context);
      await app.open('/');
      await tap(page, 'out');
      await app.open(route);
      await expect(page.getByTestId('back')).toBeVisible();
      await page.clock.fastForward('01:01:00');
      await expect.poll(() => titles(made)).toEqual([ALERT]);
      await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
      await expect(page.getByTestId('overrun-banner')).toBeVisible();
    });
  }

  test('the test alert arrives', async ({ app, page }) => {
    const made = await watchNotifications(app.context);
    await app.open('/more/reminders');
    await page.getByTestId('test-alert').click();
    await expect(page.getByText('A test alert comes in 5 seconds.')).toBeVisible();
    await page.clock.fastForward('00:05');
    await expect.poll(() => titles(made)).toEqual(['Test alert']);
  });

  test.describe('and a service worker, as on a phone', () => {
    test.use({ serviceWorkers: 'allow' });

    test('the alert has buttons, and "Back in" ends the break', async ({ app, page }) => {
      await app.open('/');
      await app.waitUntilInstalled();
      await tap(page, 'out');
      await page.clock.fastForward('01:01:00');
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

  test.describe('travelling', () => {
    test.use({ zone: 'Europe/Berlin', plan: { startDate: '2026-06-06', defaultDays: 7 } });

    test('acceptance 11: six hours east, sessions keep their times and the change reminder comes at 09:00 there', async ({
      app,
      page,
      account,
    }) => {
      const made = await watchNotifications(app.context);
      await account.seed([wornBetween('2026-06-10T10:00+02:00', '2026-06-10T12:00+02:00', 'Europe/Berlin')]);
      await app.open('/log/2026-06-10');
      await expect(page.getByTestId('session-row')).toHaveText(/10:00 – 12:00/);

      await app.changeZone('Asia/Singapore');
      await expect(page.getByTestId('session-row')).toHaveText(/10:00 – 12:00.*Berlin/);
      await expect.poll(async () => (await account.records('Profile'))[0].data.zone).toBe('Asia/Singapore');

      const nineThere = Date.parse('2026-06-12T09:00+08:00');
      await page.clock.pauseAt(nineThere - 60_000);
      await page.clock.fastForward('01:00');
      await expect.poll(() => made).toEqual([{ title: 'Change to aligner 2 tomorrow', at: nineThere }]);
      // Past 09:00 in Berlin, nothing more comes before the next morning's.
      await page.clock.fastForward('07:00:00');
      await page.clock.fastForward('17:00:00');
      await expect.poll(() => titles(made)).toEqual(['Change to aligner 2 tomorrow', 'Change to aligner 2 today']);
    });
  });
});

test.describe('permission', () => {
  /** A headless browser has no prompt to answer. */
  const answerPromptWith = (context, answer) =>
    context.addInitScript((given) => {
      let permission = 'default';
      Object.defineProperty(Notification, 'permission', { get: () => permission });
      Notification.requestPermission = async () => (permission = given);
    }, answer);

  test('is asked for after the first Out, with the reason, and a refusal offers email', async ({ app, page }) => {
    await answerPromptWith(app.context, 'denied');
    await app.open('/');
    await tap(page, 'in');
    const banner = page.getByTestId('alert-reach');
    await expect(banner).toHaveCount(0);
    await tap(page, 'out');
    await expect(banner).toContainText('Only email reaches a closed tab');
    await banner.scrollIntoViewIfNeeded();
    await screenshot(page, 'alerts-ask');
    await expectAccessible(page);

    await banner.getByRole('button', { name: 'Allow alerts' }).click();
    await expect(banner).toContainText('Notifications are off');
    await banner.getByRole('button', { name: 'Use email' }).click();
    await expect(page.getByTestId('email-on')).toBeVisible();
    await expect(page.getByTestId('test-alert')).toBeDisabled();
    await screenshot(page, 'alerts-settings-denied');
  });

  test('a dismissed ask stays away from the Dashboard, and is still in the settings', async ({ app, page }) => {
    await answerPromptWith(app.context, 'granted');
    await app.open('/');
    await tap(page, 'out');
    await page.getByTestId('alert-reach').getByRole('button', { name: 'Dismiss' }).click();
    await expect(page.getByTestId('alert-reach')).toHaveCount(0);
    await app.open('/more/reminders');
    await page.getByRole('button', { name: 'Allow alerts' }).click();
    await expect(page.getByTestId('alert-reach')).toHaveCount(0);
  });
});

test.describe('Reminders Settings', () => {
  test.use({ permissions: ['notifications'] });

  test('saves nothing until touched, and refuses a number out of range with the range', async ({
    app,
    page,
    account,
  }) => {
    await app.open('/more/reminders');
    await expect(page.getByTestId('push-on')).toBeChecked();
    await screenshot(page, 'alerts-settings');
    await expectAccessible(page);

    for (const [row, typed, message] of [
      ['out-limit', '721', 'minutes from 1 to 720'],
      ['lead-days', '8', 'days from 0 to 7'],
      ['toothbrush-cycle', '0', 'days from 1 to 365'],
      ['cleaning-cycle', '1,5', 'months from 1 to 24'],
    ]) {
      await typeSetting(page, row, typed);
      await expect(page.getByText(message)).toBeVisible();
      await expect(page.getByTestId('setting-value')).toHaveValue(typed);
      await screenshot(page, 'alerts-setting-sheet');
      await page.getByTestId('sheet-close').click();
      await page.getByTestId('confirm-yes').click();
    }
    expect(await account.records('ReminderSettings')).toEqual([]);

    await typeSetting(page, 'lead-days', ' ０ ');
    await expect(page.getByTestId('lead-days')).toContainText('On the day');
    await page.getByTestId('follow-ups-on').click();
    await expect
      .poll(async () => (await account.records('ReminderSettings'))[0]?.data)
      .toMatchObject({ changeLeadDays: 0, followUpsOn: false, toothbrushCycleDays: 90, pushOn: true });
  });

  test('email is switched on by a code, and an overrun is then mailed', async ({ app, page, account, server }) => {
    const subjects = async () => (await mailTo(server, account.email)).map(({ subject }) => subject);
    // The server keeps real time, so the break is made to begin 66 minutes ago.
    await page.clock.install({ time: Date.now() - 66 * 60_000 });
    await app.open('/more/reminders');
    await page.getByTestId('email-on').click();
    await page.getByTestId('send-code').click();
    await expect.poll(subjects).toHaveLength(1);
    const [code] = /\d{6}/.exec((await subjects())[0]);
    await page.getByTestId('code-0').fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toBeVisible();
    await screenshot(page, 'alerts-verify');
    expect(await account.records('ReminderSettings')).toEqual([]);
    await page.getByTestId('code-0').fill(code);
    await expect(page.getByTestId('email-on')).toBeChecked();

    await page.getByTestId('tab-today').click();
    await tap(page, 'out');
    await expect
      .poll(async () => (await subjects()).slice(1), { timeout: 30_000 })
      .toEqual(['Are your aligners back in?']);
  });
});

test.describe('on a small, dark screen', () => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark', now: '2026-06-11T11:00:00Z' });

  test('the card and the settings fit and can be read', async ({ app, page }) => {
    await app.open('/');
    await tap(page, 'out');
    await page.getByTestId('out-card').evaluate((card) => card.scrollIntoView());
    await screenshot(page, 'alerts-small-countdown');
    await page.clock.fastForward('02:07:00');
    await expect(page.getByTestId('overrun-banner')).toBeInViewport({ ratio: 1 });
    await screenshot(page, 'alerts-small-overrun');
    await expectAccessible(page);
    await app.open('/more/reminders');
    await expect(page.getByTestId('push-on')).toBeVisible();
    await screenshot(page, 'alerts-small-settings');
    await expectAccessible(page);
  });
});
