import { expect, expectAccessible, test, wornBetween } from './support';

test.use({ reducedMotion: 'no-preference', now: '2026-11-02T15:00Z', plan: { startDate: '2026-01-01' } });

async function typeTimes(page, start, end) {
  await page.getByTestId('start-time').fill(start);
  await page.getByTestId('end-time').fill(end);
}

test('acceptance 2: a session that overlaps another is refused, and the form keeps what was typed', async ({
  app,
  page,
}) => {
  await app.open('/log/2026-11-01');
  for (const [start, end] of [
    ['10:00', '12:00'],
    ['11:00', '13:00'],
  ]) {
    await page.getByTestId('add-wear').click();
    await typeTimes(page, start, end);
    await expect(page.getByTestId('span-length')).toHaveText('2 h 00 m');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  }
  await expect(page.getByText('This overlaps the session on Sun 1 Nov, 10:00 – 12:00.')).toBeVisible();
  await expect(page.getByTestId('start-time')).toHaveValue('11:00');
  await expectAccessible(page);

  await page.getByTestId('sheet-close').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('session-row')).toHaveCount(1);
  await expectAccessible(page);
});

test('a break splits a session, moves and is removed, and a delete asks first', async ({ app, page, account }) => {
  await account.seed([wornBetween('2026-11-02T08:00Z', null)]);
  await app.open('/log/2026-11-02');
  await page.getByTestId('add-break').click();
  await typeTimes(page, '12:00', '13:20');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('session-row')).toHaveText([/08:00 – 12:00/, /13:20 – still in/]);
  await expect(page.getByTestId('break-row')).toHaveText(/12:00 – 13:20.*Lunch · over your limit.*1 h 20 m/);

  await page.getByTestId('break-row').click();
  await expect(page.getByTestId('start-date')).toHaveCount(0);
  await page.getByTestId('start-time').fill('12:30');
  await expectAccessible(page);
  await page.getByTestId('save-break').click();
  await expect(page.getByTestId('session-row')).toHaveText([/08:00 – 12:30/, /13:20 – still in/]);

  await page.getByTestId('break-row').click();
  await page.getByTestId('remove-break').click();
  await expect(page.getByTestId('day-worn')).toHaveText('7 h 00 m');
  await page.getByTestId('undo-edit').click();
  await expect(page.getByTestId('day-worn')).toHaveText('6 h 10 m');

  await page.getByTestId('session-row').first().click();
  await page.getByTestId('delete-session').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('day-worn')).toHaveText('1 h 40 m');
});

test('a double tap on “Remove this break” removes one, and a fumble is listed as none', async ({
  app,
  page,
  account,
}) => {
  const times = ['06:00', '07:00', '07:30', '09:00', '09:30', '11:00', '11:00:02', '14:50'].map(
    (time) => `2026-11-02T${time}Z`,
  );
  await account.seed([0, 2, 4, 6].map((index) => wornBetween(times[index], times[index + 1])));
  await app.open('/log/2026-11-02');
  await expect(page.getByTestId('break-row')).toHaveText([/07:30.*30 m/, /09:30.*30 m/, /still out.*10 m/]);
  await page.getByTestId('break-row').first().click();
  await page.getByTestId('remove-break').hover();
  const { x, y } = await page.getByTestId('remove-break').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await page.waitForTimeout(100);
  await page.mouse.click(x + 20, y + 20);
  await expect(page.getByTestId('undo-bar')).toContainText(/7 h 49 m.*8 h 19 m/);
  await expect(page.getByTestId('break-row')).toHaveCount(2);
});

test('a missed day, reached by the picker, is filled in from its breaks', async ({ app, page }) => {
  await app.open('/log/2026-11-02');
  await page.getByTestId('choose-day').click();
  await page.getByTestId('log-date').fill('2026-10-25');
  await expect(page.getByText('This day is 25 h long, as the clocks go back.')).toBeVisible();
  await page.getByTestId('fill-day').click();
  await page.getByTestId('break-2-minutes').fill('٦٠');
  await expect(page.getByTestId('day-after')).toHaveText('23 h 00 m');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('day-worn')).toHaveText('23 h 00 m');
  await expect(page.getByTestId('session-row')).toHaveCount(4);
});

test.describe('on an American device', () => {
  test.use({ locale: 'en-US' });

  test('times and dates follow the device', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-11-01T08:00Z', '2026-11-01T13:05Z')]);
    await app.open('/log/2026-11-01');
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sunday, Nov 1');
    await expect(page.getByTestId('session-row')).toContainText('8:00 AM – 1:05 PM');
  });
});
