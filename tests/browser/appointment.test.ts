import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, expectAccessible, screenshot, test, wornBetween } from './support';

test.use({ now: '2026-12-16T12:00:00Z', plan: { startDate: '2026-12-01' } });

const care = (type, date, note) => ({ entity: 'CareEvent', id: randomUUID(), data: { type, date, note } });

test("today's appointment opens the report since the last checkup, with notes as text", async ({
  app,
  page,
  account,
}) => {
  const note = 'Lost an attachment <img src=x> &amp;\nupper left';
  await account.seed([
    wornBetween('2026-12-14T00:00Z', '2026-12-14T22:30Z'),
    care('other', '2026-12-02', 'Before the last checkup'),
    care('checkup', '2026-12-07'),
    care('other', '2026-12-10', note),
  ]);
  await app.open('/calendar');
  await page.getByTestId('day-2026-12-16').click();
  await page.getByTestId('add-care').click();
  await page.getByTestId('care-checkup').click();
  await page.getByTestId('care-has-time').click();
  await page.getByTestId('care-time').fill('15:40');
  await expectAccessible(page);
  await screenshot(page, 'care-form');
  await page.getByTestId('save-care').click();
  await expect(page.getByTestId('save-care')).toBeHidden();
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('tab-today').click();
  const card = page.getByTestId('appointment');
  await expect(card).toContainText('Checkup today at 15:40');
  await card.click();
  await expect(page.getByTestId('report-first')).toHaveValue('2026-12-07');
  await page.getByTestId('report-notes').click();
  await screenshot(page, 'appointment-report');
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByTestId('report-page').click()]);
  await page.getByTestId('sheet-close').click();
  await expect(page).toHaveURL('/stats');
  await expect(page.getByRole('dialog')).toBeHidden();

  const printed = await app.newTab();
  await printed.setContent(readFileSync(await file.path(), 'utf8'));
  expect(await printed.locator('.care bdi').allInnerTexts()).toEqual([note]);
  await expect(printed.locator('img')).toHaveCount(0);
});
