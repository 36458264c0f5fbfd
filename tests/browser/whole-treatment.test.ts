import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, eachDate } from '@/lib/domain/time/dates';
import { formatDate, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';

import { expect, expectAccessible, test, wornBetween } from './support';

const ZONE = 'Europe/Berlin';
const JOINED = '2026-01-06';

test.use({ permissions: ['notifications'], plan: null, zone: ZONE, now: `${JOINED}T12:05Z` });

const dayOfWear = (date) => wornBetween(`${addDays(date, -1)}T13:30Z`, `${date}T12:00Z`, ZONE);
const nightOfWear = (date) => wornBetween(`${addDays(date, -1)}T22:00Z`, `${date}T06:30Z`, ZONE);

function nextChangeMails(moments) {
  const program = ['--import', 'tsx', path.join(__dirname, 'support/change-mail.ts')];
  return JSON.parse(execFileSync(process.execPath, program, { input: JSON.stringify(moments), encoding: 'utf8' }));
}

test('one history runs from joining under way to night retainers', async ({ app, page, account }) => {
  test.setTimeout(240_000);
  const byId = (id) => page.getByTestId(id).filter({ visible: true });
  let today = JOINED;
  let pastDays = [];
  const moments = [];

  async function press(...ids) {
    for (const id of ids) await byId(id).click();
  }

  /** The report's row for each day so far: its wear, goal, breaks, aligner and series, and whether it counted. */
  async function readPastDays() {
    await press('tab-stats', 'open-report');
    await byId('report-first').fill(JOINED);
    const [download] = await Promise.all([page.waitForEvent('download'), press('report-csv')]);
    await press('sheet-close');
    return readFileSync(await download.path(), 'utf8')
      .split('\r\n')
      .filter((row) => /^\d/.test(row) && row < today);
  }

  async function liveUntil(date, wear = dayOfWear) {
    await account.seed(eachDate(addDays(today, 1), date).flatMap(wear));
    today = date;
    await page.clock.setSystemTime(`${date}T12:05Z`);
    await app.open('/');
    await expect(byId('sync-badge')).toHaveText(/Synced/);
    const known = pastDays;
    pastDays = await readPastDays();
    expect(pastDays).toHaveLength(eachDate(JOINED, today).length - 1);
    expect(pastDays.slice(0, known.length)).toEqual(known);
    await press('tab-today');
  }

  async function expectAgreement({ worn, next, on, average = '22 h 30 m' }) {
    await press('tab-today');
    await expect(byId('treatment-card')).toContainText(worn);
    if (next) {
      await expect(byId('treatment-card')).toContainText(/Day \d+ of \d+/);
      const [day, days] = /Day (\d+) of (\d+)/.exec(await byId('treatment-card').innerText()).slice(1);
      expect(addDays(today, days - day + 1)).toBe(on);
    }
    await expect(byId('treatment-card')).not.toContainText(/-\d/);
    await expect(byId('sync-badge')).toHaveText(/Synced/);

    if (pastDays.length > 0) {
      expect(await readPastDays()).toEqual(pastDays);
      await expect(byId('average-7')).toHaveText(average);
    }

    await press('tab-calendar', `day-${today}`);
    await expect(byId('day-sheet')).toContainText(worn);
    await press('sheet-close');
    if (next) {
      if (on.slice(0, 7) > today.slice(0, 7)) await page.getByRole('button', { name: 'Next month' }).click();
      await expect(byId(`day-${on}`)).toHaveAccessibleName(new RegExp(`${next} starts`));
    }

    await app.open('/more/reminders');
    await expect(byId('next-toothbrush')).toBeVisible();
    const shown = next ? [new RegExp(`${next}Due ${formatDate(on, 'short', NEUTRAL_CONVENTIONS)}`)] : [];
    await expect(byId('next-change_due')).toHaveText(shown);

    const records = await Promise.all(['Plan', 'Series', 'TimeOff', 'Stage'].map((entity) => account.records(entity)));
    const mail = next ? [`Change to ${next.toLowerCase()} today`, on] : null;
    moments.push({ today, userId: account.id, records: records.flat(), mail });
  }

  const rowOf = (date) => pastDays.find((row) => row.startsWith(date));

  await test.step('joins on 14 of 36', async () => {
    await account.seed([dayOfWear(JOINED)].map((worn) => ({ ...worn, data: { ...worn.data, source: 'toggle' } })));
    await app.open('/setup');
    await byId('aligner-count').fill('36');
    await byId('default-days').fill('7');
    await press('under-way');
    await byId('current-number').fill('14');
    await byId('current-since').fill('2026-01-03');
    await expect(byId('next-change')).toContainText('Aligner 15 is due on Saturday 10 January.');
    await expectAccessible(page);
    await press('save-plan');
    await expectAgreement({ worn: 'Aligner 14 of 36', next: 'Aligner 15', on: '2026-01-10' });
  });

  await test.step('starts 15 and keeps it longer', async () => {
    await liveUntil('2026-01-10');
    await expect(byId('mark-due-change')).toBeInViewport();
    await expect(byId('treatment-card')).toContainText('By the plan');
    await expect(byId('change-question')).toContainText(
      /Aligner 14: 22 h 30 m a day.*Over \d days, .* more than your goal/,
    );
    await press('mark-due-change');
    await expect(byId('change-question')).toHaveCount(0);
    await press('no-change-photo', 'treatment-card', 'which-aligner', 'aligner-keep');
    await byId('aligner-date').fill('2026-01-20');
    await expectAccessible(page);
    await press('save-aligner');
    await expectAgreement({ worn: 'Aligner 15 of 36', next: 'Aligner 16', on: '2026-01-20' });
  });

  await test.step('goes back from 16 to 15', async () => {
    await liveUntil('2026-01-22');
    await press('mark-change-on-time');
    await expect(byId('change-question')).toHaveCount(0);
    await press('treatment-card', 'which-aligner', 'aligner-back', 'save-aligner');
    await expectAgreement({ worn: 'Aligner 15 of 36', next: 'Aligner 16', on: '2026-01-29' });
  });

  await test.step('skips 17', async () => {
    await liveUntil('2026-01-29');
    await press('other-change', 'aligner-start', 'save-aligner');
    await press('treatment-card', 'which-aligner', 'aligner-skip', 'save-aligner');
    await expectAgreement({ worn: 'Aligner 16 of 36', next: 'Aligner 18', on: '2026-02-05' });
  });

  await test.step('answers nothing for five weeks, and was on 16 all along', async () => {
    const storedMarks = async () =>
      (await account.records('Stage'))
        .map(({ data }) => [data.changedOn, data.restartedOn])
        .flat(2)
        .filter(Boolean)
        .sort();
    const marks = await storedMarks();
    await liveUntil('2026-03-07');
    await expect(byId('treatment-card')).toContainText(/Aligner 22 of 36\s*By the plan/);
    await expectAccessible(page);
    await press('tab-calendar');
    await expect(byId('next-change_due')).toContainText('Aligner 22Was due 5 Mar');
    await press('tab-today', 'still-on');
    await expect(byId('next-change')).toContainText('Aligner 16 will have had 39 days so far, not 9.');
    await press('save-aligner');
    await expect(byId('current-aligner')).toHaveText('16');
    await press('undo-edit');
    await expect(byId('current-aligner')).toHaveText('22');
    await press('confirm-aligner');
    await expectAgreement({ worn: 'Aligner 22 of 36', next: 'Aligner 23', on: '2026-03-12' });
    expect(await storedMarks()).toEqual(marks);
  });

  await test.step('answers nothing again, and waits on the last aligner', async () => {
    await liveUntil('2026-06-18');
    // The day on which the clocks went forward was an hour short.
    await expect(byId('next-question')).toContainText(/By the plan, you have finished all 36.*22 h 29 m a day/);
    await press('still-waiting');
    await expect(byId('next-question')).toHaveCount(0);
    await expectAgreement({ worn: 'Aligner 36 of 36' });
  });

  await test.step('starts 18 refinements three weeks later', async () => {
    await liveUntil('2026-07-09');
    expect(rowOf('2026-07-08')).toContain(',36,');
    await press('next-refinements');
    await byId('series-count').fill('18');
    await expectAccessible(page);
    await press('save-series');
    await expectAgreement({ worn: 'Refinement aligner 1 of 18', next: 'Refinement aligner 2', on: '2026-07-16' });
  });

  await test.step('pauses, until an In ends the pause', async () => {
    await liveUntil('2026-07-10');
    await press('treatment-card', 'add-time-off', 'save-time-off');
    await expectAgreement({ worn: 'Refinement aligner 1 of 18' });
    await liveUntil('2026-07-15', () => []);
    expect(rowOf('2026-07-12')).toContain('Not counted');
    await press('wear-in');
    await byId('pause-question').getByRole('button', { name: 'End the pause' }).click();
    await press('wear-out');
    await expectAgreement({ worn: 'Refinement aligner 1 of 18', next: 'Refinement aligner 2', on: '2026-07-21' });
  });

  await test.step('wears retainers full-time', async () => {
    await liveUntil('2026-11-17');
    await press('next-retainers', 'save-series');
    await expectAgreement({ worn: 'Retainers' });
  });

  await test.step('then only at night', async () => {
    await liveUntil('2026-11-25');
    await press('treatment-card', 'add-series', 'series-night-retainer', 'save-series');
    await expect(byId('series-row')).toHaveCount(3);
    await expectAccessible(page);
    await liveUntil('2026-12-05', nightOfWear);
    expect(rowOf('2026-12-01')).toMatch(/8 h 30 m,510,480,100,.*Night retainers/);
    await expect(byId('overrun-banner')).toHaveCount(0);
    await expect(byId('treatment-card')).toContainText('Whole treatment: 427 days since 4 Oct 2025');
    await expectAgreement({ worn: 'Night retainers', average: '8 h 30 m' });
  });

  await test.step("the server's mail agreed at each of those moments", () => {
    expect(nextChangeMails(moments)).toEqual(moments.map(({ mail }) => mail));
  });
});
