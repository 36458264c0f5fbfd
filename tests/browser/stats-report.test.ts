import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { notMedicalAdvice } from '@/lib/domain/wording';

import { expect, expectAccessible, test, wornBetween } from './support';
import { HUNDRED_DAYS, NOW, TEN_DAYS_IN, TODAY } from './support/stats';

async function download(page, control) {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

test.use({ now: NOW });

test.describe('ten days into a plan', () => {
  test.use({ plan: TEN_DAYS_IN });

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
  test.use({ plan: HUNDRED_DAYS.plan, hasTouch: true });

  test('the fullest summary prints on one page', async ({ app, page, account }) => {
    const refinements = (startDate, alignerCount) => ({
      entity: 'Series',
      id: randomUUID(),
      data: { kind: 'aligners', startDate, alignerCount, defaultDays: 2 },
    });
    await account.seed([...HUNDRED_DAYS.changes, refinements('2026-10-20', 14), refinements('2026-11-20', 12)]);
    await app.open('/stats');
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
