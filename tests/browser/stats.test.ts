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
  await app.open('/log/2026-12-15');
  await addWear(page, ['2026-12-15', '23:00'], [TODAY, '01:00']);
  await page.getByTestId('tab-stats').click();
  await expect(bar(page, '2026-12-15')).toHaveAccessibleName(/^Tuesday 15 December: 1 h 00 m/);
  await expect(bar(page, TODAY)).toHaveAccessibleName(/^Wednesday 16 December: 1 h 00 m/);
});

test('with no wear, Stats says so and shows no zero', async ({ app, page }) => {
  await app.open('/stats');
  await expect(page.getByText('No wear logged yet')).toBeVisible();
  for (const id of ['average-7', 'average-30', 'hit-rate']) await expect(page.getByTestId(id)).toHaveText('–');
  await expectAccessible(page);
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

  test('an edit in the log and a pull from another device both show at once', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-12-15T00:00Z', '2026-12-15T14:00Z')]);
    await app.open('/stats');
    await expect(page.getByTestId('average-7')).toHaveText('2 h 00 m');

    await bar(page, '2026-12-14').click();
    await button(page, 'Add wear in the Wear Log').click();
    await expect(page).toHaveURL('/stats/log/2026-12-14');
    await addWear(page, ['2026-12-14', '08:00'], ['2026-12-14', '15:00']);
    await page.getByTestId('back').click();
    await expect(page.getByTestId('bar-detail')).toContainText('Mon 14 Dec · 7 h 00 m');
    await expect(page.getByTestId('average-7')).toHaveText('3 h 00 m');

    await account.seed([wornBetween('2026-12-13T00:00Z', '2026-12-13T22:00Z')]);
    await app.bringToForeground();
    await expect(bar(page, '2026-12-13')).toHaveAccessibleName(/22 h 00 m, goal met/);
    await expect(page.getByTestId('hit-rate')).toHaveText('10%');
  });
});

test.describe('joined five months into a plan', () => {
  test.use({ plan: JOINED_LATE });

  test('the figures begin at the first log, and the working sheet can switch to the plan start', async ({
    app,
    page,
    account,
  }) => {
    await account.seed([13, 14, 15].map((day) => wornBetween(`2026-12-${day}T01:00Z`, `2026-12-${day}T23:30Z`)));
    await app.open('/stats');
    await expect(page.getByTestId('average-30')).toHaveText('22 h 30 m');
    await expect(page.getByTestId('hit-rate')).toHaveText('100%');
    await expect(page.getByText('3 days since you began')).toHaveCount(2);
    await expect(bar(page, '2026-12-12')).toHaveAccessibleName(/not counted/);
    await expect(page.getByTestId('chart-drawing')).toContainText('0 h20 h21 h22 h23 h24 h');
    await page.getByTestId('chart-zoom').click();
    await expect(page.getByTestId('chart-drawing')).toContainText('0 h6 h12 h18 h24 h');

    await page.getByTestId('average-30').click();
    await expect(page.getByTestId('count-from')).toContainText('it would be 2 h 15 m over 30 days');
    await button(page, 'Count from my plan start').click();
    await expect(page.getByTestId('average-30')).toHaveText('2 h 15 m');
  });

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
