import { readFileSync } from 'node:fs';

import { expect, expectAccessible, test, wornBetween } from './support';

const THREE_WEEKS = { startDate: '2026-06-01', alignerCount: 3, defaultDays: 7 };

test.describe('with no plan', () => {
  test.use({ plan: null });

  test('Plan Setup refuses a bad number without losing the rest, and saves', async ({ app, page, account }) => {
    await app.open('/setup');
    for (const id of ['aligner-count', 'out-limit', 'more-options', 'save-plan'])
      await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
    await page.getByTestId('brand').click();
    await page.getByTestId('brand-Other').click();
    await page.getByTestId('other-brand').fill('In-house');
    await page.getByTestId('daily-goal').fill('21,5');
    await page.getByTestId('more-options').click();
    await page.getByTestId('zone-fixed').click();
    await page.getByTestId('fixed-zone').click();
    await page.getByTestId('fixed-zone-search').fill('new york');
    await page.getByTestId('fixed-zone-America/New_York').click();
    await page.getByTestId('aligner-count').fill('201');
    await page.getByTestId('save-plan').click();
    await expect(page.getByText('Enter a whole number of aligners from 1 to 200.')).toBeVisible();
    await expectAccessible(page);

    await page.getByTestId('aligner-count').fill('24');
    await page.getByTestId('save-plan').click();
    await expect(page).toHaveURL('/');
    await expect(page.getByTestId('days-remaining')).toBeVisible();
    await expect.poll(() => account.records('Stage')).toHaveLength(24);
    const [{ data }] = await account.records('Plan');
    expect(data).toMatchObject({ brand: 'In-house', dailyGoalMin: 1290, tzMode: 'fixed', fixedTz: 'America/New_York' });
  });
});

test.describe('on the first day of three weeks', () => {
  test.use({ plan: THREE_WEEKS, now: '2026-06-01T12:00Z' });

  test('acceptance 4: ten days for stage 2 moves stage 3 and the completion by three days', async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByTestId('treatment-card')).toContainText('0% · 0 days done, 21 left · ends 22 Jun');
    await page.getByTestId('treatment-card').click();
    await page.getByTestId('stage-2').click();
    await page.getByTestId('wear-days').fill('10');
    await page.getByTestId('save-stage').click();
    await expect(page.getByTestId('stage-3')).toContainText('From 18 Jun');
    await expectAccessible(page);
    await page.getByTestId('tab-today').click();
    await expect(page.getByTestId('treatment-card')).toContainText('0% · 0 days done, 24 left · ends 25 Jun');
  });

  test('the plan is edited from the Stage Editor', async ({ app, page }) => {
    await app.open('/more/stages');

    await test.step("the browser's Back asks before dropping an edit to the plan", async () => {
      await page.getByTestId('edit-plan').click();
      await page.getByTestId('aligner-count').fill('9');
      await page.evaluate(() => history.back());
      await page.getByTestId('confirm-no').click();
      await expect(page).toHaveURL('/setup');
      await expect(page.getByTestId('aligner-count')).toHaveValue('9');
      await page.evaluate(() => history.back());
      await page.getByTestId('confirm-yes').click();
      await expect(page).toHaveURL('/more/stages');
    });

    await test.step('an edited plan returns to the Stage Editor, whose dates download as a calendar file', async () => {
      await page.getByTestId('edit-plan').click();
      await page.getByTestId('default-days').fill('10');
      await expect(page.getByTestId('next-change')).toContainText('Aligner 2 is due on Thursday 11 June.');
      await page.getByTestId('days-from-now').click();
      await page.getByTestId('save-plan').click();
      const downloaded = async () => {
        const [download] = await Promise.all([
          page.waitForEvent('download'),
          page.getByTestId('calendar-download').click(),
        ]);
        return readFileSync(await download.path(), 'utf8');
      };
      expect((await downloaded()).match(/(?<=DTSTART;VALUE=DATE:)\d+/g)).toEqual(['20260608', '20260618']);

      await page.getByTestId('edit-plan').click();
      await page.getByTestId('aligner-count').fill('2');
      await page.getByTestId('save-plan').click();
      expect((await downloaded()).match(/(?<=STATUS:)\w+/g)).toEqual(['CONFIRMED', 'CANCELLED']);
    });
  });
});

test.describe('four days after a change was due', () => {
  test.use({ plan: THREE_WEEKS, now: '2026-06-12T19:00Z', zone: 'America/Los_Angeles' });

  test('the calendar and its Day Sheet', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-06-10T00:00-07:00', '2026-06-10T21:59-07:00', 'America/Los_Angeles')]);
    await app.open('/calendar');

    await test.step("a day shows its share of the goal, and opens that day's Wear Log", async () => {
      await expect(page.getByTestId('day-2026-06-10')).toHaveText('1099%');
      await expect(page.getByTestId('day-2026-06-10')).toHaveAccessibleName(/21 h 59 m, 99% of goal, Close to goal/);
      await expectAccessible(page);
      await page.getByTestId('day-2026-06-10').click();
      await page.getByTestId('open-log').click();
      await expect(page.getByTestId('day-worn')).toContainText('21 h 59 m');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await expect(page).toHaveURL('/calendar');
    });

    await test.step('a care event is added, moved to another day and deleted', async () => {
      await page.getByTestId('day-2026-06-03').click();
      await page.getByTestId('add-care').click();
      await page.getByTestId('care-checkup').click();
      await page.getByTestId('care-note').fill('<b>Attachments</b>');
      await page.getByTestId('save-care').click();
      await page.getByTestId('care-row').getByText('<b>Attachments</b>').click();
      await page.getByTestId('care-date').fill('2026-06-04');
      await page.getByTestId('save-care').click();
      await expect
        .poll(() => account.records('CareEvent'))
        .toMatchObject([{ data: { type: 'checkup', date: '2026-06-04' } }]);

      await page.getByTestId('sheet-close').click();
      await page.getByTestId('day-2026-06-04').click();
      await page.getByTestId('care-row').click();
      await page.getByTestId('delete-care').click();
      await page.getByTestId('confirm-yes').click();
      await expect.poll(() => account.records('CareEvent')).toEqual([]);
      await page.getByTestId('sheet-close').click();
    });

    await test.step('the Day Sheet offers a late and an early change, and undoes one', async () => {
      await page.getByTestId('day-2026-06-12').click();
      await expect(page.getByRole('button', { name: /^Started aligner/ })).toHaveText([
        'Started aligner 2',
        'Started aligner 3',
      ]);
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Started aligner 2' }).click();
      await expect(page.getByTestId('day-2026-06-19')).toHaveAttribute('aria-label', /Aligner 3 starts/);
      await page.getByTestId('undo-change').click();
      await expect(page.getByTestId('day-2026-06-15')).toHaveAttribute('aria-label', /Aligner 3 starts/);
    });
  });
});

test('acceptance 9: a care event added offline is pending, then reaches a second device', async ({
  app,
  page,
  secondDevice,
}) => {
  const today = { name: /^Today,/ };
  await app.open('/calendar');
  await expect(page.getByRole('button', today)).toBeVisible();
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');

  await app.context.setOffline(true);
  await page.getByRole('button', today).click();
  await page.getByTestId('add-care').click();
  await page.getByTestId('care-toothbrush').click();
  await page.getByTestId('save-care').click();
  await expect(page.getByTestId('sync-badge')).toHaveText('1 pending change');

  await app.context.setOffline(false);
  await expect(page.getByTestId('sync-badge')).toHaveText('Synced');
  const other = await secondDevice.open('/calendar');
  await expect(other.getByRole('button', today)).toHaveAccessibleName(/New toothbrush/);
});

test.describe('on a change day', () => {
  test.use({ plan: THREE_WEEKS, now: '2026-06-08T08:00Z' });

  test('the smallest phone shows the answers without a scroll', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-06-07T00:00Z', '2026-06-07T19:00Z'), wornBetween('2026-06-08T07:00Z', null)]);
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open('/');
    await expect(page.getByTestId('change-question')).toContainText('a day');
    const answer = await page.getByTestId('mark-due-change').boundingBox();
    expect(answer.y + answer.height).toBeLessThan((await page.getByTestId('tab-today').boundingBox()).y);
  });
});
