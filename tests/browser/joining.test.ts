import { expect, expectAccessible, test } from './support';

async function signIn(page, { email, password }) {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('sign-in').click();
}

async function beginWithoutAccount(page) {
  await page.goto('/');
  for (const testId of ['start-local', 'disclaimer-accept', 'save-plan', 'wear-in', 'wear-out'])
    await page.getByTestId(testId).click();
  await expect(page.getByTestId('out-timer')).toBeVisible();
}

test('without an account every screen opens, and none calls the API', async ({ page }) => {
  const calls = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/(auth|sync|media|account|timelapse|health)/.test(pathname)) calls.push(pathname);
  });
  await beginWithoutAccount(page);
  await expect(page.getByTestId('sync-badge')).toContainText('this device only');
  for (const route of ['/stats', '/calendar', '/more/gallery', '/more/account', '/more/reminders']) {
    await page.goto(route);
    await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
    await expect(page).toHaveURL(route);
  }
  await page.getByTestId('email-needs-server').click();
  await expect(page).toHaveURL('/welcome');
  await page.reload();
  await page.getByTestId('start-local').click();
  await expect(page.getByTestId('out-timer')).toBeVisible();
  expect(calls).toEqual([]);
});

test('signing in later asks which plan stays, through a reload, and a second tab follows', async ({
  page,
  device,
  account,
}) => {
  await beginWithoutAccount(page);
  const otherTab = await device.newTab();
  await otherTab.goto('/');
  await page.goto('/more/account');
  await page.getByTestId('open-sign-in').click();
  await signIn(page, account);
  await expect(page.getByTestId('plan-choice')).toContainText('Invisalign, 20 aligners');
  await page.reload();
  await expect(page.getByTestId('plan-choice')).toContainText(/0 changes marked.*first log.*from the start/);
  await expectAccessible(page);
  expect(await account.records('WearSession')).toEqual([]);

  await page.getByTestId('keep-own-plan').click();
  for (const tab of [page, otherTab]) {
    await expect(tab.getByTestId('out-timer')).toBeVisible();
    await expect(tab.getByTestId('sync-badge')).toHaveText('Synced');
  }
  expect(await account.records('WearSession')).toHaveLength(1);
  expect(await account.records('Plan')).toMatchObject([{ data: { alignerCount: 20, defaultDays: 14 } }]);
});
