import { randomUUID } from 'node:crypto';

import { addDays } from '@/lib/domain/time/dates';

import { expect, expectAccessible, test, wornBetween } from './support';
import { bar, button, JOINED_LATE, NOW, TEN_DAYS_IN, TODAY } from './support/stats';

async function addWear(page, [startDate, startTime], [endDate, endTime]) {
  await page.getByTestId('add-wear').click();
  await page.getByTestId('start-date').fill(startDate);
  await page.getByTestId('start-time').fill(startTime);
  await page.getByTestId('end-date').fill(endDate);
  await page.getByTestId('end-time').fill(endTime);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test.use({ now: NOW });

test('acceptance 3: a session from 23:00 to 01:00 shows 60 minutes on each day', async ({ app, page }) => {
  await test.step('with no wear, Stats says so and shows no zero', async () => {
    await app.open('/stats');
    await expect(page.getByText('No wear logged yet')).toBeVisible();
    for (const id of ['average-7', 'average-30', 'hit-rate']) await expect(page.getByTestId(id)).toHaveText('–');
    await expectAccessible(page);
  });

  await app.open('/log/2026-12-15');
  await addWear(page, ['2026-12-15', '23:00'], [TODAY, '01:00']);
  await page.getByTestId('tab-stats').click();
  await expect(bar(page, '2026-12-15')).toHaveAccessibleName(/^Tuesday 15 December: 1 h 00 m/);
  await expect(bar(page, TODAY)).toHaveAccessibleName(/^Wednesday 16 December: 1 h 00 m/);
});

test.describe('ten days into a plan', () => {
  test.use({ plan: TEN_DAYS_IN });

  test('acceptance 5: 20 h on each of the last 7 days averages 20 h 00 m', async ({ app, page }) => {
    await app.open('/log/2026-12-15');
    for (let back = 7; back >= 1; back -= 1) {
      const date = addDays(TODAY, -back);
      await addWear(page, [date, '02:00'], [date, '22:00']);
    }
    await page.getByTestId('tab-stats').click();
    await expect(page.getByTestId('average-7')).toHaveText('20 h 00 m');
    await expect(page.getByTestId('average-30')).toHaveText('14 h 00 m');
    await expect(page.getByText('7 of 10 days logged').first()).toBeVisible();
    await page.getByTestId('average-30').click();
    await expect(page.getByTestId('working')).toContainText('20 h 00 m on logged days');
    await expect(page.getByTestId('working')).toContainText('20 of them are not counted.');
    await page.keyboard.press('Escape');

    await page.getByTestId('average-7').click();
    await expect(page.getByTestId('working')).toContainText(
      /Total wear140 h 00 mDivided by7 daysDaily average20 h 00 m/,
    );
    await expectAccessible(page);
  });
});

test.describe('joined five months into a plan', () => {
  test.use({ plan: JOINED_LATE });

  test('night retainers go by nights, and the figures can be narrowed to the aligners before them', async ({
    app,
    page,
    account,
  }) => {
    await account.seed([
      { entity: 'Series', id: randomUUID(), data: { kind: 'night-retainer', startDate: '2026-12-14' } },
      ...[12, 13].map((day) => wornBetween(`2026-12-${day}T01:00Z`, `2026-12-${day}T23:00Z`)),
      ...[14, 15].map((day) => wornBetween(`2026-12-${day}T22:00Z`, `2026-12-${day + 1}T07:00Z`)),
    ]);
    await app.open('/stats');
    await expect(page.getByTestId('average-7')).toHaveText('9 h 00 m');
    await expect(bar(page, '2026-12-14')).toHaveAccessibleName(
      /^Night of Monday 14 December: 9 h 00 m.*first day of Night retainers/,
    );
    await expectAccessible(page);
    await page.getByTestId('choose-series').click();
    await page.getByRole('radio', { name: 'Aligners' }).click();
    await expect(page.getByTestId('average-7')).toHaveText('22 h 00 m');
    await expect(page.getByTestId('chart-range')).toHaveText('30 Nov – 13 Dec');
  });
});
