import { expect, test } from './support';

test('a link opened while signed out is opened after signing in, once', async ({ page, account }) => {
  const signIn = async () => {
    await page.getByTestId('email').fill(account.email);
    await page.getByTestId('password').fill(account.password);
    await page.getByTestId('sign-in').click();
  };
  await page.goto('/more/account');
  await expect(page).toHaveURL('/welcome');
  await signIn();
  await expect(page).toHaveURL('/more/account');

  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await signIn();
  await expect(page.getByTestId('wear-in')).toBeVisible();
  await expect(page).toHaveURL('/');
});
