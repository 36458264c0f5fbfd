import { expect, expectAccessible, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const amountBox = (page) => page.getByRole('textbox', { name: 'Amount' });
const noteBox = (page) => page.getByRole('textbox', { name: 'Note' });

async function addExpense(page, amount, category, note = '') {
  await button(page, 'Add expense').click();
  await amountBox(page).fill(amount);
  await page.getByRole('radio', { name: category }).click();
  await noteBox(page).fill(note);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 8: the expense pie shows 85.7%, 5.7% and 8.6%', async ({ app, page }) => {
  await app.open('/more/expenses');
  await addExpense(page, '3000', 'Aligners');
  await expect(page.getByTestId('expense-pie').locator('circle')).toHaveCount(1);
  await addExpense(page, '200', 'Checkup');
  await addExpense(page, '300', 'Retainer');

  await expect(page.getByTestId('share-aligners')).toContainText('3,000.00 GBP85.7%');
  await expect(page.getByTestId('share-checkup')).toContainText('200.00 GBP5.7%');
  await expect(page.getByTestId('share-retainer')).toContainText('300.00 GBP8.6%');
  await expect(page.getByTestId('expense-pie')).toHaveAccessibleName(
    'Pie chart: Aligners 85.7%, Checkup 5.7%, Retainer 8.6%',
  );
  await expect(page.getByTestId('expense-pie').locator('path')).toHaveCount(3);
  await expect(page.getByTestId('expense-total')).toHaveText('3,500.00 GBP');
  await expect(page.getByTestId('expense-row')).toHaveCount(3);
  await screenshot(page, 'expenses');
  await expectAccessible(page);
});

test('the expense form', async ({ app, page, account }) => {
  await app.open('/more/expenses');

  await test.step("the first expense starts in the currency of the browser's region", async () => {
    for (const [language, code] of Object.entries({
      'en-AU': 'AUD',
      'de-CH': 'CHF',
      fr: 'EUR',
      'en-US@posix': 'USD',
    })) {
      await page.evaluate(
        (value) => Object.defineProperty(navigator, 'language', { value, configurable: true }),
        language,
      );
      await button(page, 'Add expense').click();
      await expect(page.getByTestId('currency')).toContainText(code);
      await page.getByTestId('sheet-close').click();
    }
    await page.evaluate(() => Reflect.deleteProperty(navigator, 'language'));
  });

  await test.step('a refused amount names the cause and keeps what was typed', async () => {
    await button(page, 'Add expense').click();
    await noteBox(page).fill('Second instalment');
    await amountBox(page).fill('€1.234,56');
    await button(page, 'Save').click();
    await expect(page.getByText('“€” does not stand for GBP')).toBeVisible();
    await expect(amountBox(page)).toHaveValue('€1.234,56');

    await page.getByTestId('sheet-close').click();
    await button(page, 'Keep editing').click();
    await page.getByTestId('currency').click();
    await page.getByTestId('currency-search').fill('euro');
    await page.getByTestId('currency-EUR').click();
    await expect(page.getByText('Saves as 1,234.56 EUR')).toBeVisible();
    await page.getByLabel('Date').fill('2026-12-24');
    await screenshot(page, 'expense-form');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect
      .poll(async () => (await account.records('Expense')).map(({ data }) => data))
      .toEqual([
        { amountMinor: 123456, currency: 'EUR', category: 'aligners', date: '2026-12-24', note: 'Second instalment' },
      ]);
  });
});

test('notes come back exactly as typed, on another device too', async ({ app, page, secondDevice }) => {
  const notes = [
    '🦷👩🏽‍⚕️ cafe\u0301  and  café ',
    'دفعة التقويم الأولى! שלום',
    `"double" 'single' \\ %s '); DROP TABLE records; --`,
    '<img src=x onerror="throw 1"> &amp; <b>bold</b>\n\n=SUM(A1)',
  ];
  await app.open('/more/expenses');
  for (const [index, note] of notes.entries()) await addExpense(page, `${index + 1}.11`, 'Other', note);

  const other = await secondDevice.open('/more/expenses');
  await expect(async () => {
    await secondDevice.bringToForeground();
    await expect(other.getByTestId('expense-row')).toHaveCount(notes.length, { timeout: 2000 });
  }).toPass();
  for (const [index, note] of notes.entries()) {
    const row = other.getByTestId('expense-row').filter({ hasText: `${index + 1}.11 GBP` });
    expect(await row.textContent()).toContain(note);
    await row.click();
    await expect(noteBox(other)).toHaveValue(note);
    await other.getByTestId('sheet-close').click();
  }
});
