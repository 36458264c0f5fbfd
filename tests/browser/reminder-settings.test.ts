import { expect, expectAccessible, mailTo, screenshot, test } from './support';
import { tap, typeSetting } from './support/alerts';
import { watchNotifications } from './support/notifications';

test.use({ permissions: ['notifications'] });

test('reminders are set, and an overrun is mailed', async ({ app, page, account, server }) => {
  const subjects = async () => (await mailTo(server, account.email)).map(({ subject }) => subject);
  // The server keeps real time, so the break is made to begin 66 minutes ago.
  await page.clock.install({ time: Date.now() - 66 * 60_000 });
  await app.open('/more/reminders');

  await test.step('the screen saves nothing until touched, and refuses a number out of range with the range', async () => {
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
  });

  await test.step('email is switched on by a code', async () => {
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
  });

  await test.step('a number and a switch are saved', async () => {
    await typeSetting(page, 'lead-days', ' ０ ');
    await expect(page.getByTestId('lead-days')).toContainText('On the day');
    await page.getByTestId('follow-ups-on').click();
    await expect
      .poll(async () => (await account.records('ReminderSettings'))[0]?.data)
      .toMatchObject({ changeLeadDays: 0, followUpsOn: false, toothbrushCycleDays: 90, pushOn: true });
  });

  await test.step('an overrun is then mailed', async () => {
    await page.getByTestId('tab-today').click();
    await tap(page, 'out');
    await expect
      .poll(async () => (await subjects()).slice(1), { timeout: 30_000 })
      .toEqual(['Are your aligners back in?']);
  });
});

test.describe('with night retainers', () => {
  test.use({ now: '2026-06-11T11:00:00Z', plan: { startDate: '2025-06-01' }, permissions: ['notifications'] });

  test('a bedtime reminder comes at the chosen time, in place of the overrun alert', async ({ app, page, account }) => {
    const made = await watchNotifications(app.context);
    const nights = { kind: 'night-retainer', startDate: '2026-06-01', dailyGoalMin: 480 };
    await account.seed([{ entity: 'Series', id: crypto.randomUUID(), data: nights }]);
    await app.open('/out');
    await expect(page.getByTestId('wear-out')).toBeChecked();
    await expect(page.getByTestId('out-card')).toHaveCount(0);
    await app.open('/more/reminders');
    await page.getByTestId('bedtime').click();
    await page.getByTestId('setting-time').fill('23:15');
    await page.getByTestId('save-setting').click();
    await expect(page.getByTestId('bedtime')).toContainText('23:15');
    await screenshot(page, 'alerts-bedtime');
    await page.clock.fastForward('11:16:00');
    await expect.poll(() => made.map(({ title }) => title)).toEqual(['Time for your retainers']);
  });
});
