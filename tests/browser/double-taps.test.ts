import { expect, test } from './support';

test.use({ reducedMotion: 'no-preference', now: '2026-12-16T12:00Z', plan: { startDate: '2026-08-01' } });

/** Two taps on one spot, whatever is there by the second. A locator's own click would wait until it can act. */
async function doubleTap(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await control.page().mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
}

test('the second tap does not reach the sheet that the first one opened', async ({ app, page }) => {
  await app.open('/more/expenses');
  await page.evaluate(() => {
    window.reached = [];
    addEventListener('mousedown', ({ target }) => window.reached.push(!!target.closest('#root, [aria-modal]')), true);
  });
  await doubleTap(page.getByRole('button', { name: 'Add expense' }));
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
  expect(await page.evaluate('reached')).toEqual([true, false]);

  await test.step('a double tap on Save saves once, and spares the tab bar under the sheet', async () => {
    await page.getByRole('textbox', { name: 'Amount' }).fill('12');
    await doubleTap(page.getByRole('button', { name: 'Save' }));
    await expect(page.getByTestId('expense-row')).toBeVisible();
    await expect(page).toHaveURL('/more/expenses');
  });
});

test('a double tap on In is one tap, and an Out straight after it counts', async ({ app, page, account }) => {
  await app.open('/');
  await doubleTap(page.getByTestId('wear-in'));
  await page.getByTestId('wear-out').click({ force: true });
  await expect(page.getByTestId('out-timer')).toBeVisible();
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
  expect(await account.records('WearEvent')).toHaveLength(2);

  await test.step('a pager turns at each of two quick taps', async () => {
    await app.open('/calendar');
    await doubleTap(page.getByRole('button', { name: 'Previous month' }));
    await expect(page.getByText('October 2026', { exact: true })).toBeVisible();
  });
});
