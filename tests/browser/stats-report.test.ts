import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { notMedicalAdvice } from '@/lib/domain/wording';

import { expect, expectAccessible, test, wornBetween } from './support';
import { bar, button, HUNDRED_DAYS, JOINED_LATE, NOW, TEN_DAYS_IN, TODAY } from './support/stats';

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
  test.beforeEach(async ({ app, account }) => {
    await account.seed(HUNDRED_DAYS.changes);
    await app.open('/stats');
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
  test.use({ plan: JOINED_LATE });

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

  test('a night that may be a forgotten In is asked about from Stats and the report', async ({
    app,
    page,
    account,
  }) => {
    const evening = wornBetween('2026-12-14T00:00Z', '2026-12-14T19:00Z');
    await account.seed([
      { ...evening, data: { ...evening.data, source: 'toggle' } },
      wornBetween('2026-12-15T07:00Z', '2026-12-16T00:00Z'),
    ]);
    await app.open('/stats');
    await page.getByTestId('open-report').click();
    await expect(page.getByRole('dialog').getByTestId('long-gap')).toBeVisible();
    await page.getByTestId('sheet-close').click();
    await page.getByText('One long break counts as time out until you check it.').click();
    await page.getByTestId('working').getByTestId('answer-usual').click();
    await expect(page.getByTestId('main-finding')).toHaveText('You met your goal every day.');
  });
});
