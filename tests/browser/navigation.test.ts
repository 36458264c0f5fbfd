import { expect, expectAccessible, test } from './support';

test.use({ reducedMotion: 'no-preference' });

test('from a direct link to More', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 420 });

  await test.step('a direct link opens, survives a reload, and has a way back', async () => {
    await app.open('/more/reminders');
    await page.reload();
    await expect(page).toHaveTitle('Reminders · Aligner Tracker');
    await expect(page.getByTestId('tab-more')).toHaveAttribute('aria-selected', 'true');
    await page.getByTestId('back').click();
    await expect(page).toHaveURL('/more');
    await expect(page).toHaveTitle('More · Aligner Tracker');
  });

  await test.step('only the screen in view can be reached, and a covered one keeps its state and place', async () => {
    const lastRow = page.getByRole('main').getByRole('button').last();
    await lastRow.scrollIntoViewIfNeeded();
    await expect(page.getByRole('heading', { level: 1 })).not.toBeInViewport();
    await page.getByTestId('tab-calendar').click();
    await expect(page).toHaveTitle('Calendar · Aligner Tracker');
    await expect(page.getByRole('main')).toHaveCount(1);

    await page.getByTestId('tab-more').click();
    await expect(page).toHaveTitle('More · Aligner Tracker');
    await expect(page.getByRole('main')).toHaveCount(1);
    await expect(lastRow).toBeInViewport();
  });
});

test('from an unknown address to the Dashboard', async ({ app, page }) => {
  await test.step('an unknown address offers a way into the app', async () => {
    await app.open('/no/such/page');
    await expect(page.getByText('There is no page here')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Open the app' }).click();
    await expect(page.getByTestId('wear-in')).toBeVisible();
  });

  await test.step('a link into another tab lands above its first screen, and the covered Dashboard works on return', async () => {
    await page.getByTestId('sync-badge').click();
    await expect(page).toHaveURL('/more/account');
    await page.getByTestId('tab-more').press('Space');
    await expect(page).toHaveURL('/more');
    await page.getByTestId('tab-today').click();
    await page.route(/\/sync\//, (route) => route.abort());
    await page.getByTestId('wear-in').click();
    await expect(page.getByTestId('sync-badge')).toHaveText('1 pending change');
  });
});

test('from a direct link on a new device', async ({ app, page }) => {
  await test.step('a direct link waits for a slow first pull', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(/\/sync\//, (route) => held.then(() => route.continue()));
    await app.open('/calendar');
    await expect(page.getByText('Fetching your data')).toBeVisible();
    release();
    await expect(page).toHaveTitle('Calendar · Aligner Tracker');
  });

  await test.step("the browser's Back retraces each tab that was visited", async () => {
    for (const tab of ['more', 'calendar']) {
      await page.getByTestId(`tab-${tab}`).click();
      await expect(page).toHaveURL(`/${tab}`);
    }
    await page.goBack();
    await expect(page).toHaveURL('/more');
  });
});

test.describe('on a narrow phone, on the day with the longest name', () => {
  test.use({ viewport: { width: 320, height: 640 }, now: '2026-09-30T12:00Z' });

  test('the toggle holds still while the badge and the headline change', async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
    await page.evaluate(() => document.fonts.ready);
    const before = await page.getByTestId('wear-in').boundingBox();
    await page.route(/\/sync\//, (route) => route.abort());
    for (const [side, status] of [
      ['wear-in', '1 pending change'],
      ['wear-out', '2 pending changes'],
    ]) {
      await page.getByTestId(side).click();
      await expect(page.getByTestId('sync-badge')).toHaveText(status);
      expect(await page.getByTestId('wear-in').boundingBox()).toEqual(before);
    }
  });
});

test("after a direct link and the browser's Back, the app's own Back stays in the app", async ({ app, page }) => {
  await app.open('/more/expenses');
  for (const [control, address] of [
    ['tab-calendar', '/calendar'],
    ['tab-more', '/more/expenses'],
    ['back', '/more'],
  ]) {
    await page.getByTestId(control).click();
    await expect(page).toHaveURL(address);
  }
  for (const address of ['/calendar', '/more/expenses']) {
    await page.goBack();
    await expect(page).toHaveURL(address);
  }
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test("the app's Back from a link into another tab leaves Today in the browser's history", async ({ app, page }) => {
  await app.open('/');
  await page.getByRole('link', { name: 'Chewies', exact: true }).click();
  await expect(page).toHaveURL('/more/chewies');
  await page.getByTestId('back').click();
  await expect(page).toHaveURL('/more');
  await page.goBack();
  await expect(page.getByTestId('wear-in')).toBeVisible();
});

test('from a direct link to the log', async ({ app, page }) => {
  await test.step('Back from a direct link to the log leaves a plain address', async () => {
    await app.open('/log/2026-12-14');
    await page.getByTestId('back').click();
    await expect(page.getByTestId('wear-in')).toBeVisible();
    await expect(page).toHaveURL('/');
  });

  await test.step('the Today tab opens on the toggle, wherever it was left', async () => {
    await app.open('/log/2026-01-05');
    await expect(page.getByTestId('day-worn')).toBeVisible();
    await page.getByTestId('tab-more').click();
    await expect(page).toHaveURL('/more');
    await page.getByTestId('tab-today').click();
    await expect(page.getByTestId('wear-in')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
});

test('links from the Dashboard leave plain addresses, also when they are retraced', async ({ app, page }) => {
  const today = new Date().toLocaleDateString('sv', { timeZone: 'Europe/London' });
  const links = { 'Wear log': `/log/${today}`, Calendar: '/calendar', Stats: '/stats', Chewies: '/more/chewies' };
  await app.open('/');
  for (const [name, address] of Object.entries(links)) {
    await page.getByRole('link', { name, exact: true }).click();
    await expect(page).toHaveTitle(new RegExp(name, 'i'));
    await expect(page).toHaveURL(address);
    await page.goBack();
    await expect(page).toHaveURL('/');
    await page.goForward();
    await expect(page).toHaveURL(address);
    await page.getByTestId('tab-today').click();
    await expect(page).toHaveURL('/');
  }
  await page.getByTestId('tab-more').click();
  await expect(page).toHaveURL('/more/chewies');
  await page.getByTestId('tab-more').click();
  await expect(page).toHaveURL('/more');
  await page.getByTestId('tab-calendar').click();
  await expect(page).toHaveURL('/calendar');
});
