import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { addDays } from '@/lib/domain/time/dates';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { expect, expectAccessible, generateHistory, test, wornBetween } from './support';

const NOW = '2026-12-16T12:00:00Z';
const TODAY = '2026-12-16';
const history = generateHistory({ days: 100, now: Date.parse(NOW), travel: false });

const bar = (page, date) => page.getByTestId(`bar-${date}`);
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function addWear(page, [startDate, startTime], [endDate, endTime]) {
  await page.getByTestId('add-wear').click();
  await page.getByTestId('start-date').fill(startDate);
  await page.getByTestId('start-time').fill(startTime);
  await page.getByTestId('end-date').fill(endDate);
  await page.getByTestId('end-time').fill(endTime);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

/** A real touch, so that the browser decides between scrolling and the page as it does on a phone. */
async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  return {
    async press(locator) {
      const { x, y, width, height } = await locator.boundingBox();
      at = { x: x + width / 2, y: y + height / 2 };
      await send('touchStart', at);
    },
    async slide(dx, dy) {
      for (let step = 1; step <= 8; step += 1)
        await send('touchMove', { x: at.x + (dx * step) / 8, y: at.y + (dy * step) / 8 });
    },
    lift: () => send('touchEnd'),
  };
}

/** How far the chart's drawing lies from where it rests. */
function drawingShift(page) {
  return page
    .getByTestId('chart')
    .evaluate((chart) => chart.querySelector('svg').getBoundingClientRect().x - chart.getBoundingClientRect().x);
}

/** From now on, notes each place that the chart's drawing is seen in. Answers a function that lists them. */
async function watchDrawing(page) {
  const places = await page.getByTestId('chart').evaluateHandle((chart) => {
    const seen = new Set();
    const look = () => {
      const { x, y } = chart.querySelector('svg').getBoundingClientRect();
      seen.add(`${x},${y}`);
      requestAnimationFrame(look);
    };
    look();
    return seen;
  });
  return () => places.evaluate((seen) => [...seen]);
}

async function isClearOfTabBar(page) {
  const [detail, tab] = [
    await page.getByTestId('bar-detail').boundingBox(),
    await page.getByTestId('tab-stats').boundingBox(),
  ];
  return detail.y + detail.height < tab.y;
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
  test.use({ plan: { startDate: '2026-12-06', brand: '=1+1 <i>Smile</i>' } });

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

  test('the report downloads for a chosen range, with the brand as text', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-12-14T00:00Z', '2026-12-14T22:30Z')]);
    await app.open('/stats');
    await page.getByTestId('open-report').click();
    await page.getByTestId('report-first').fill(TODAY);
    await page.getByTestId('report-csv').click();
    await expect(page.getByText('The first day cannot be after the last.')).toBeVisible();
    await expectAccessible(page);

    await page.getByTestId('report-first').fill('2026-12-14');
    const csv = await download(page, page.getByTestId('report-csv'));
    expect(csv.name).toBe('aligner-wear-2026-12-14-to-2026-12-15.csv');
    expect(csv.text.split('\r\n')[1]).toBe(
      "2026-12-14,Mon,22 h 30 m,1350,1320,100,Goal met,0,0,1,'=1+1 <i>Smile</i>,Counted,Tapped,Aligners,Full day",
    );

    const printed = await app.newTab();
    await printed.setContent((await download(page, page.getByTestId('report-page'))).text);
    await expect(printed.getByText('=1+1 <i>Smile</i>')).toBeVisible();
    await expect(printed.getByText(notMedicalAdvice())).toBeVisible();
  });
});

test.describe('with 100 days of wear', () => {
  test.use({ plan: { ...history.plan, alignerCount: 60, defaultDays: 2 }, hasTouch: true });
  test.beforeEach(async ({ app, account }) => {
    await account.seed(history.changes);
    await app.open('/stats');
  });

  test('the averages, the days, a finding and the chart fit the first screen, in few words', async ({ page }) => {
    await expect(page.getByTestId('main-finding')).toContainText('would have met your goal');
    await expect(page.getByTestId('usual-break')).toHaveText(/^\d+ m$/);
    const [key, tab] = [
      await page.getByTestId('chart-zoom').boundingBox(),
      await page.getByTestId('tab-stats').boundingBox(),
    ];
    expect(key.y + key.height).toBeLessThan(tab.y);
    expect((await page.getByRole('main').innerText()).split(/\s+/).length).toBeLessThan(200);

    // A cold start has only the recent weeks at first, and the cards look back further.
    const average = await page.getByTestId('average-30').textContent();
    await (
      await page.context().newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await page.reload();
    await expect(page.getByTestId('average-30')).toHaveText(average);
    const [keyUnderNotch, raisedTab] = await Promise.all(
      ['chart-zoom', 'tab-stats'].map((id) => page.getByTestId(id).boundingBox()),
    );
    expect(keyUnderNotch.y + keyUnderNotch.height).toBeLessThan(raisedTab.y);
  });

  test('a month opens its days, and a day shows its timeline', async ({ page }) => {
    for (const finding of ['rhythm', 'breaks', 'streaks', 'aligners'])
      await page.getByTestId(`open-${finding}`).click();
    await expect(page.getByTestId('streak-best')).toBeVisible();
    await expect(page.getByTestId('least-worn')).toBeVisible();
    await expectAccessible(page);
    await page.getByTestId('by-month').click();
    await expect(page.getByTestId(/^bar-\d/)).toHaveCount(4);
    await bar(page, '2026-11-01').click();
    await expect(page.getByTestId('bar-detail')).toContainText('November 2026');
    await expect(page.getByTestId('rhythm').getByRole('img')).toHaveCount(30);
    await button(page, 'See days').click();
    await expect(page.getByTestId(/^bar-\d/)).toHaveCount(15);

    await bar(page, '2026-11-10').click();
    const [worn] = /\d+ h \d\d m/.exec(await bar(page, '2026-11-10').getAttribute('aria-label'));
    await expect(page.getByTestId('bar-detail')).toContainText(`Tue 10 Nov · ${worn}`);
    await expect(page.getByTestId('bar-detail')).toContainText(/\d breaks, longest/);

    await button(page, 'Back to months').click();
    await expect(page.getByTestId('bar-detail')).toContainText('November 2026');
    await expect(button(page, 'Earlier')).toBeDisabled();
  });

  test('thumb-sized arrows step from bar to bar, across pages, and stop at today', async ({ page }) => {
    const detail = page.getByTestId('bar-detail');
    await bar(page, TODAY).click();
    await expect(button(page, 'The day after')).toBeDisabled();
    expect(await button(page, 'The day before').boundingBox()).toMatchObject({ width: 44, height: 44 });
    await bar(page, '2026-12-04').click();
    await button(page, 'The day before').click();
    await expect(detail).toContainText('Thu 3 Dec');
    await button(page, 'The day before').click();
    await expect(detail).toContainText('Wed 2 Dec');
    await expect(page.getByTestId('chart-range')).toHaveText('19 Nov – 2 Dec');

    await page.getByTestId('by-month').click();
    await button(page, 'The month before').click();
    await button(page, 'See days').click();
    await button(page, 'The day after').click();
    await expect(detail).toContainText('Mon 16 Nov');
  });

  test('a swipe turns the page, a held finger reads bars, and an upward drag scrolls', async ({ page }) => {
    const range = page.getByTestId('chart-range');
    const touch = await finger(page);
    await expect(range).toHaveText('3 Dec – 16 Dec');
    await touch.press(bar(page, '2026-12-05'));
    await touch.slide(150, 10);
    await expect.poll(() => drawingShift(page)).toBeGreaterThan(30);
    await touch.lift();
    await expect(range).toHaveText('19 Nov – 2 Dec');
    await expect(page.getByTestId('chart-drawing').locator('text').filter({ hasText: /^19$/ })).not.toHaveCount(0);
    await button(page, 'Later').click();

    await touch.press(bar(page, '2026-12-05'));
    await expect(page.getByTestId('bar-detail')).toContainText('Sat 5 Dec');
    await touch.slide(4 * (await bar(page, '2026-12-05').boundingBox()).width, 0);
    await touch.lift();
    await expect(page.getByTestId('bar-detail')).toContainText('Wed 9 Dec');

    const top = async () => (await range.boundingBox()).y;
    const before = await top();
    await touch.press(bar(page, '2026-12-10'));
    await touch.slide(20, -160);
    await touch.lift();
    await expect.poll(top).toBeLessThan(before - 100);
    await expect(range).toHaveText('3 Dec – 16 Dec');
  });

  test('a tapped bar brings its detail out from under the tab bar', async ({ page }) => {
    await bar(page, '2026-12-10').tap();
    await expect(page.getByTestId('bar-detail')).toContainText('Thu 10 Dec');
    await expect.poll(() => isClearOfTabBar(page)).toBe(true);
    await expect(page.getByTestId('by-day')).toBeInViewport({ ratio: 1 });
  });

  test('with motion reduced, a swipe moves nothing and the screen scrolls in one step', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await expect(page.getByTestId('usual-break')).toBeVisible();
    const places = await watchDrawing(page);
    const touch = await finger(page);
    await touch.press(bar(page, '2026-12-05'));
    await touch.slide(150, 0);
    await touch.lift();
    await expect(page.getByTestId('chart-range')).toHaveText('19 Nov – 2 Dec');
    expect(await places()).toHaveLength(1);

    // Chromium spends a tap this soon after a swipe on stopping its fling.
    await bar(page, '2026-11-25').click();
    await expect.poll(() => isClearOfTabBar(page)).toBe(true);
    await expect.poll(places).toHaveLength(2);
  });

  test('the bars are one stop for the keyboard, and arrow keys read along them', async ({ page }) => {
    await page.getByTestId('by-week').press('Enter');
    await button(page, 'Earlier').focus();
    for (const key of ['Tab', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
    await expect(bar(page, '2026-12-07')).toBeFocused();
    await expect(page.getByTestId('bar-detail')).toContainText('7 Dec – 13 Dec');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId(/^bar-\d/)).toHaveCount(7);
    await expect(page.locator('[data-testid^="bar-2026-12"]:focus')).toHaveCount(1);
  });

  test('the fullest summary prints on one page', async ({ app, page, account }) => {
    const refinements = (startDate, alignerCount) => ({
      entity: 'Series',
      id: randomUUID(),
      data: { kind: 'aligners', startDate, alignerCount, defaultDays: 2 },
    });
    await account.seed([refinements('2026-10-20', 14), refinements('2026-11-20', 12)]);
    await app.bringToForeground();
    await page.getByTestId('choose-series').waitFor();
    await page.getByTestId('open-report').click();
    await page.getByRole('radio', { name: 'All' }).click();
    const printed = await app.newTab();
    await printed.setContent((await download(page, page.getByTestId('report-page'))).text);
    for (const format of ['A4', 'Letter']) {
      expect((await printed.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
});

test.describe('joined five months into a plan', () => {
  test.use({ plan: { startDate: '2026-07-13', countFrom: 'first-log' } });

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

  test('an In left running is marked, and asked about before a report is shared', async ({ app, page, account }) => {
    await account.seed([wornBetween('2026-11-25T00:00Z', null)]);
    await app.open('/stats');
    await expect(bar(page, '2026-12-10')).toHaveAccessibleName(/24 h 00 m.*unconfirmed/);
    await page.getByTestId('open-report').click();
    await expect(page.getByRole('dialog').getByText('They stayed in')).toBeVisible();
    await page.getByTestId('report-name').fill(' Zoë Park ');
    await page.getByTestId('report-page').click();
    await expect(page.getByText('Share with 21 unconfirmed days?')).toBeVisible();
    const { text } = await download(page, button(page, 'Share as it is'));
    expect(text).toContain('0 tapped, 0 estimated, 21 unconfirmed');
    expect(text).toContain('<bdi>Zoë Park</bdi>');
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
