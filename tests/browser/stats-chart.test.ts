import { expect, expectAccessible, test } from './support';
import { bar, button, HUNDRED_DAYS, NOW } from './support/stats';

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

test.use({ reducedMotion: 'no-preference', now: NOW, plan: HUNDRED_DAYS.plan, hasTouch: true });
test.beforeEach(async ({ app, account }) => {
  await account.seed(HUNDRED_DAYS.changes);
  await app.open('/stats');
});

test('what matters most fits the first screen', async ({ page, account }) => {
  const session = await page.context().newCDPSession(page);

  await test.step('the averages, the days, a finding and the chart fit the first screen, in few words', async () => {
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
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await page.reload();
    await expect(page.getByTestId('average-30')).toHaveText(average);
    const [keyUnderNotch, raisedTab] = await Promise.all(
      ['chart-zoom', 'tab-stats'].map((id) => page.getByTestId(id).boundingBox()),
    );
    expect(keyUnderNotch.y + keyUnderNotch.height).toBeLessThan(raisedTab.y);
  });

  await test.step('the chart makes room for the notes of a month with unlogged days', async () => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, bottom: 0 } });
    const lost = HUNDRED_DAYS.changes.filter(
      ({ entity, data }) => entity === 'WearSession' && /^2026-12-0[1-3]/.test(data.startUtc),
    );
    await account.seed(lost.map((change) => ({ ...change, data: null })));
    await page.setViewportSize({ width: 390, height: 790 });
    await page.reload();
    await expect(page.getByText(/of 30 days logged/)).toBeVisible();
    const [key, tab] = ['chart-zoom', 'tab-stats'].map((id) => () => page.getByTestId(id).boundingBox());
    await expect.poll(async () => (await tab()).y - (await key()).y - (await key()).height).toBeGreaterThan(0);
  });
});

test('weeks and months open down to their days', async ({ page }) => {
  await test.step('the bars are one stop for the keyboard, and arrow keys read along them', async () => {
    await page.getByTestId('by-week').press('Enter');
    await button(page, 'Earlier').focus();
    for (const key of ['Tab', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);
    await expect(bar(page, '2026-12-07')).toBeFocused();
    await expect(page.getByTestId('bar-detail')).toContainText('7 Dec – 13 Dec');
    await page.keyboard.press('Enter');
    await expect(page.getByTestId(/^bar-\d/)).toHaveCount(7);
    await expect(page.locator('[data-testid^="bar-2026-12"]:focus')).toHaveCount(1);
  });

  await test.step('a month opens its days, and a day shows its timeline', async () => {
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
});

test('the chart answers to a finger', async ({ page }) => {
  await test.step('a tapped bar brings its detail out from under the tab bar', async () => {
    await bar(page, '2026-12-10').tap();
    await expect(page.getByTestId('bar-detail')).toContainText('Thu 10 Dec');
    await expect.poll(() => isClearOfTabBar(page)).toBe(true);
    await expect(page.getByTestId('by-day')).toBeInViewport({ ratio: 1 });
    expect(await button(page, 'The day before').boundingBox()).toMatchObject({ width: 44, height: 44 });
  });

  await test.step('a swipe turns the page, a held finger reads bars, and an upward drag scrolls', async () => {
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
