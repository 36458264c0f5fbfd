import { randomUUID } from 'node:crypto';

import { expect, test } from './support';

// Just past a whole minute, so that no tick of the clock redraws a stale screen in time to pass.
test.use({ reducedMotion: 'no-preference', now: '2026-12-16T12:00:01Z', plan: { startDate: '2026-12-10' } });

/** Reaches a tab from under a sheet too, as a tapped alert does. */
async function switchTo(page, tab) {
  await page.getByTestId(`tab-${tab}`).dispatchEvent('click');
  await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true');
}

test('a covered Dashboard follows the clock', async ({ app, page }) => {
  await app.open('/');
  await page.getByTestId('wear-in').click();
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');

  await test.step('a covered screen is not redrawn until it returns', async () => {
    await switchTo(page, 'stats');
    await page.clock.fastForward('05:10');
    await switchTo(page, 'more');
    await expect(page.getByTestId('today-worn')).toHaveText('0 h 00 m');
    await switchTo(page, 'today');
    await expect(page.getByTestId('today-worn')).toHaveText('0 h 05 m');
  });

  await test.step('Today rolls over at a midnight that passes under the log', async () => {
    await page.getByRole('link', { name: 'Wear log', exact: true }).click();
    await page.clock.fastForward('12:09:50');
    await page.getByTestId('back').click();
    await expect(page.getByTestId('today-worn')).toHaveText('0 h 15 m');
  });

  await test.step('the out-timer is right from the moment that it returns', async () => {
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('out-timer')).toBeVisible();
    await switchTo(page, 'more');
    await page.clock.fastForward(20_000);
    await page.getByTestId('tab-today').click();
    expect(await page.getByTestId('out-timer').innerText()).toMatch(/^0 m [2-5]\d s$/);
  });
});

test('a covered screen keeps its sheets and catches up with its records', async ({ app, page, account }) => {
  await app.open('/more/expenses');

  await test.step('an open sheet leaves with its screen, and works again when that returns', async () => {
    await page.getByRole('button', { name: 'Add expense' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    // As when a tapped alert opens the Dashboard.
    await page.getByTestId('tab-today').dispatchEvent('click');
    await expect(page.getByTestId('wear-in')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.getByTestId('tab-more').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('a list shows what was pulled while it was covered', async () => {
    await page.getByRole('button', { name: 'Add expense' }).click();
    await page.getByTestId('sheet-close').click();
    await switchTo(page, 'today');
    const data = { amountMinor: 100, currency: 'GBP', category: 'other', date: '2026-12-15' };
    await account.seed([{ entity: 'Expense', id: randomUUID(), data }]);
    await Promise.all([page.waitForResponse(/sync\/pull/), app.bringToForeground()]);
    await switchTo(page, 'more');
    await expect(page.getByTestId('expense-row')).toHaveCount(1);
  });

  await test.step('a note typed in a sheet within a sheet is kept, and still guarded', async () => {
    await switchTo(page, 'calendar');
    await page.getByRole('button', { name: /14 December/ }).click();
    await page.getByTestId('add-care').click();
    await page.getByTestId('care-note').fill('Ask about the attachment');
    for (const tab of ['today', 'calendar']) await switchTo(page, tab);
    await expect(page.getByTestId('care-note')).toHaveValue('Ask about the attachment');

    await page.keyboard.press('Escape');
    await page.getByTestId('confirm-yes').click();
    await page.getByTestId('add-care').click();
    await expect(page.getByTestId('care-note')).toHaveValue('');
  });
});

test('what follows a tap outlasts a change of tab', async ({ app, page }) => {
  await app.open('/calendar');

  await test.step('a covered sync badge waits, and is right when it returns', async () => {
    await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
    await switchTo(page, 'today');
    await expect(page.getByTestId('wear-in')).toBeVisible();
    await app.context.setOffline(true);
    await page.getByTestId('wear-in').click();
    await expect(page.getByTestId('sync-badge')).toHaveText('1 pending change');
    await expect(page.getByText('1 pending change')).toHaveCount(1);
    await switchTo(page, 'calendar');
    await expect(page.getByTestId('sync-badge')).toHaveText('1 pending change');
  });

  await test.step('a time typed for a repair is kept', async () => {
    await app.context.setOffline(false);
    await switchTo(page, 'today');
    await page.getByTestId('repair-tap').click();
    await page.getByTestId('in-time').fill('09:30');
    for (const tab of ['more', 'today']) await switchTo(page, tab);
    await expect(page.getByTestId('in-time')).toHaveValue('09:30');
    await page.getByTestId('save-in-time').click();
    await expect(page.getByTestId('today-worn')).toHaveText('2 h 30 m');
  });
});
