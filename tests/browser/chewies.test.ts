import { expect, expectAccessible, screenshot, test } from './support';

// In the past, so that the server accepts the stamps however far a test moves the clock.
test.use({ now: '2026-06-11T12:00Z' });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const onServer = async (account) => (await account.records('ChewieSession')).map(({ data }) => data);

test('acceptance 7: a past chewie session is listed on its day, and the future is blocked', async ({
  app,
  page,
  account,
}) => {
  await app.open('/more/chewies');
  await button(page, 'Add past session').click();
  await page.getByTestId('chewie-start-time').fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByText('That time is in the future')).toBeVisible();
  await page.getByTestId('chewie-start-time').fill('12:58');
  await page.getByLabel('Length in minutes').fill('30');
  await button(page, 'Save').click();
  await expect(page.getByText('would end in the future')).toBeVisible();
  await screenshot(page, 'chewies-past');

  await page.getByTestId('chewie-start-date').fill('2026-06-10');
  await page.getByTestId('chewie-start-time').fill('08:00');
  await page.getByLabel('Length in minutes').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByTestId('chewie-day')).toHaveText('Yesterday');
  await expect(page.getByTestId('chewie-row')).toContainText('08:00 · 5 mPast session');
  await expect(page.getByTestId('chewie-count')).toHaveText('1 of 3 sessions');
  await expect
    .poll(() => onServer(account))
    .toEqual([{ startUtc: '2026-06-10T07:00:00.000Z', startTz: 'Europe/London', durationSec: 300, retroactive: true }]);
  await screenshot(page, 'chewies');
  await expectAccessible(page);

  await button(page, 'Next day').click();
  await expect(page.getByTestId('chewie-count')).toHaveText('0 of 3 sessions');
  await expect(button(page, 'Next day')).toBeDisabled();
  await button(page, 'Previous day').click();
  await button(page, 'Delete the session at 08:00').click();
  await page.getByTestId('confirm-yes').click();
  await expect.poll(() => onServer(account)).toEqual([]);
});

test('the timer follows the plan, and holds still through a pause and a reload', async ({ app, page }) => {
  await app.open('/more/chewies');
  await page.getByRole('button', { name: 'Chewie plan' }).click();
  await page.getByLabel('Sessions a day').fill('11');
  await page.getByLabel('Seconds a session').fill('1,800');
  await button(page, 'Save').click();
  await expect(page.getByText('sessions from 1 to 10')).toBeVisible();
  await page.getByLabel('Sessions a day').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByTestId('chewie-countdown')).toHaveText('30:00');

  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('10:00');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  const paused = await page.getByTestId('chewie-countdown').textContent();
  expect(paused).toMatch(/^(20:00|19:\d\d)$/);
  await page.clock.fastForward('01:00:00');
  await page.reload();
  await expect(page.getByTestId('chewie-countdown')).toHaveText(paused);
  await screenshot(page, 'chewies-paused');

  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('20:00');
  await expect(page.getByTestId('toast')).toContainText('Chewie session finished');
  await expect(page.getByTestId('chewie-row')).toContainText('· 30 mTimed');
  await expect(page.getByTestId('chewie-count')).toHaveText('1 of 1 session · plan met');
});

test('reopened three hours later on other screens in two tabs, the timer logs once', async ({ app, page, account }) => {
  await app.open('/more/chewies');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.goto('/health');
  await page.clock.fastForward('03:00:00');

  const otherTab = await app.newTab();
  await Promise.all([page.goto('/more'), otherTab.goto('/more/expenses')]);
  await expect.poll(() => onServer(account)).toMatchObject([{ durationSec: 300, retroactive: false }]);
  await expect(otherTab.getByText('No expenses yet')).toBeVisible();
  await page.getByRole('button', { name: 'Chewies' }).click();
  await expect(page.getByTestId('chewie-row')).toHaveCount(1);
  await expect(button(page, 'Start')).toBeVisible();
});
