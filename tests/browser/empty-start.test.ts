import { ENTITIES } from '@/lib/domain/records/entities';

import { Account, expect, expectAccessible, screenshot, test } from './support';

test('acceptance 12: a fresh account shows every empty state and no sample data', async ({ page, server }) => {
  const account = await Account.signUp(server.url);
  const holdings = async () => {
    const counts = await Promise.all(ENTITIES.map(async (entity) => (await account.records(entity)).length));
    return ENTITIES.filter((_, index) => counts[index] > 0);
  };
  await page.goto('/');
  await page.getByTestId('email').fill(account.email);
  await page.getByTestId('password').fill(account.password);
  await page.getByTestId('sign-in').click();
  await page.getByTestId('disclaimer-accept').click();
  await expect(page.getByTestId('save-plan')).toBeVisible();
  await page.getByTestId('close-setup').click();

  for (const tab of ['today', 'stats', 'calendar', 'more']) {
    await page.getByTestId(`tab-${tab}`).click();
    await expect(page).toHaveURL(tab === 'today' ? '/' : `/${tab}`);
    await expect(page.getByRole('heading', { name: 'Set up your plan' })).toBeVisible();
  }
  await screenshot(page, 'more-without-plan');
  await page.getByRole('button', { name: 'Account' }).click();
  await expect(page.getByTestId('account-address')).toContainText(account.email);
  await expect.poll(holdings).toEqual(['Profile']);

  await page.getByTestId('back').click();
  await page.getByTestId('open-setup').filter({ visible: true }).click();
  await page.getByTestId('save-plan').click();
  await expect(page.getByTestId('today-worn')).toHaveText(/^0 h 00 m/);
  await page.getByTestId('tab-stats').click();
  await expect(page.getByText('No wear logged yet')).toBeVisible();
  await page.getByTestId('tab-more').click();
  await expect(page.getByRole('button', { name: 'Chewies' })).toBeVisible();
  await screenshot(page, 'more');
  await expectAccessible(page);
  for (const [row, emptyState] of [
    ['Chewies', 'No sessions yet'],
    ['Gallery', 'Take your first smile photo'],
    ['Expenses', 'No expenses yet'],
  ]) {
    await page.getByRole('button', { name: row }).click();
    await expect(page.getByText(emptyState).first()).toBeVisible();
    await page.getByTestId('back').click();
  }
  await expect.poll(holdings).toEqual(['Plan', 'Stage', 'Profile']);
});
