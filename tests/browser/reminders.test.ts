import { expect, test, wornBetween } from './support';
import { titles } from './support/alerts';
import { watchNotifications } from './support/notifications';

test.use({
  permissions: ['notifications'],
  now: '2026-06-11T11:00:00Z',
  zone: 'Europe/Berlin',
  plan: { startDate: '2026-06-06', defaultDays: 7 },
});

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

test('notifications in a tab that is left open', async ({ app, page }) => {
  const made = await watchNotifications(app.context);
  await app.open('/');

  await test.step('a laptop that slept through a notice does not say "tomorrow" on the day itself', async () => {
    await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
    await page.clock.pauseAt(Date.parse('2026-06-13T08:00+02:00'));
    await expect(page.getByTestId('mark-due-change')).toBeVisible();
    await page.clock.fastForward('01:00:00');
    await expect.poll(() => titles(made)).toEqual(['Change to aligner 2 today']);
  });

  await test.step("a click on the chewie timer's notification opens Chewies", async () => {
    await page.clock.resume();
    await page.getByTestId('tab-more').click();
    await page.getByRole('button', { name: 'Chewies' }).click();
    await page.getByRole('button', { name: 'Start' }).click();
    await page.getByTestId('tab-calendar').click();
    await page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
    await page.clock.fastForward('05:00');
    await expect.poll(() => titles(made)).toEqual(['Change to aligner 2 today', 'Chewie session finished']);
    await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
    await expect(page).toHaveURL('/more/chewies');
  });
});
