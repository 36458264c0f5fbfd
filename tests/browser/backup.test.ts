import { readFileSync } from 'node:fs';
import path from 'node:path';

import { addDays } from '@/lib/domain/time/dates';
import { dateAt } from '@/lib/domain/time/zones';

import { PASSPHRASE } from '../support/photos';
import { smile } from '../support/pictures';
import { expect, expectAccessible, screenshot, test } from './support';
import { Device } from './support/device';
import { chooseFile, downloadBackup } from './support/files';
import { unlockGallery } from './support/gallery';
import { deviceCopies, GALLERY, tiles } from './support/gallery-screen';

const ACCOUNT = '/more/account';
const BERLIN = 'Europe/Berlin';
const fixture = (name) => path.join(__dirname, '../fixtures', name);
const fileOf = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

test.use({ zone: BERLIN, plan: { startDate: '2026-03-01' } });

test.describe('a wearer with no account', () => {
  test.use({ plan: null });

  test('backs up, restores on another device, signs in there, and finds it all on a third', async ({
    page,
    browser,
    account,
    secondDevice: third,
  }) => {
    test.slow();
    const daysAgo = (days) => addDays(dateAt(Date.now(), BERLIN), -days);
    await page.goto('/');
    await page.getByTestId('start-local').click();
    await page.getByTestId('disclaimer-accept').click();
    await page.getByTestId('start-date').fill(daysAgo(2));
    await page.getByTestId('save-plan').click();
    await page.getByTestId('wear-out').click();
    await expect(page.getByTestId('out-timer')).toBeVisible();
    await page.goto(GALLERY);
    await chooseFile(page, fileOf('smile.jpg', await smile(0, 300, 400).jpeg().toBuffer()), 'take-photo');
    await page.getByTestId('sheet-close').click();
    await expect(tiles(page, 'On this device')).toHaveCount(1);

    await page.goto(ACCOUNT);
    await chooseFile(page, fileOf('wear.csv', `Date,Hours\n${daysAgo(2)},21\n${daysAgo(1)},22`));
    await page.getByTestId('import-confirm').click();
    await page.getByTestId('backup').click();
    await page.getByRole('button', { name: 'Add passphrase' }).click();
    for (const field of ['passphrase', 'passphrase-again']) await page.getByTestId(field).fill(PASSPHRASE);
    await page.getByTestId('set-passphrase').click();
    await expect(page.getByTestId('set-passphrase')).toBeHidden();
    await page.context().setOffline(true);
    const backup = await (await downloadBackup(page)).path();

    const second = await Device.around(await browser.newPage(), BERLIN);
    const next = await second.open('/');
    await next.getByTestId('start-local').click();
    await next.getByTestId('disclaimer-accept').click();
    await chooseFile(next, backup, 'restore-instead');
    await expect(next.getByTestId('backup-contents')).toContainText('1 photo');
    await screenshot(next, 'restore');
    await expectAccessible(next);
    await next.getByTestId('import-confirm').click();
    await expect(next.getByTestId('out-timer')).toBeVisible();
    await next.goto('/welcome');
    await next.getByTestId('email').fill(account.email);
    await next.getByTestId('password').fill(account.password);
    await Promise.all([next.waitForResponse('**/media/*'), next.getByTestId('sign-in').click()]);
    await next.close();

    const last = await third.open('/stats');
    await expect(last.getByTestId('average-7')).toContainText('21 h 30 m');
    await unlockGallery(await third.open(GALLERY));
    await expect(tiles(last).locator('img')).toHaveJSProperty('naturalWidth', 300);
    expect(await deviceCopies(last)).toEqual(await deviceCopies(page));
  });
});

test('a damaged or cut-off backup changes nothing and says why, and a sound one asks which plan stays', async ({
  app,
  page,
  account,
}) => {
  const sound = readFileSync(fixture('backup-1.zip'));
  const inPhoto = sound.length - 1000;
  await app.open(ACCOUNT);
  for (const bytes of [sound.subarray(0, -30), sound.with(inPhoto, sound[inPhoto] ^ 1)]) {
    await chooseFile(page, fileOf('backup.zip', bytes));
    await expect(page.getByTestId('file-problem')).toContainText('damaged or was cut off');
    await expect(page.getByTestId('import-confirm')).toHaveCount(0);
    await page.getByTestId('cancel-work').click();
  }
  expect([await account.records('WearSession'), await deviceCopies(page)]).toEqual([[], []]);

  await chooseFile(page, fixture('backup-1.zip'));
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('keep-own-plan').click();
  await expect.poll(async () => (await account.records('WearSession')).length).toBe(2);
  expect((await account.records('Plan'))[0].data.alignerCount).toBe(20);
});

test('a CSV of breaks is asked about, shown, saved, undone whole, never added twice, and removed after a reload', async ({
  app,
  page,
  account,
}) => {
  const importCount = async () => (await account.records('WearImport')).length;
  async function chooseBreaks() {
    await chooseFile(page, fixture('import/breaks.csv'));
    await page.getByTestId('import-breaks').click();
  }
  await app.open(ACCOUNT);
  await chooseBreaks();
  await expect(page.getByTestId('import-day').nth(1)).toContainText('22 h 55 m');
  await screenshot(page, 'import');
  await expectAccessible(page);
  await page.getByTestId('import-confirm').click();
  await expect.poll(importCount).toBe(1);
  await page.getByTestId('undo-edit').click();
  await expect.poll(importCount).toBe(0);

  await chooseBreaks();
  await page.getByTestId('import-confirm').click();
  await chooseBreaks();
  await expect(page.getByTestId('import-preview')).toContainText('No wear to add');
  await app.open('/log/2026-06-02');
  await expect(page.getByTestId('day-worn')).toContainText('22 h 55 m');

  await app.open(ACCOUNT);
  await expect(page.getByTestId('import-row')).toContainText('breaks.csv');
  await page.getByTestId('remove-import').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('import-row')).toHaveCount(0);
  await app.open('/log/2026-06-02');
  await expect(page.getByTestId('day-worn')).toHaveText('0 h 00 m');
});

test('the wearer says which comes first in a date, corrects a column, and is told of a bad row', async ({
  app,
  page,
}) => {
  await app.open(ACCOUNT);
  await chooseFile(page, fileOf('wear.csv', 'Date,Hours,Lower\n03/04/2026,21,20\n05/04/2026,22,lots'));
  await expect(page.getByTestId('import-day-first')).toBeVisible();
  await expect(page.getByTestId('import-confirm')).toHaveCount(0);
  await page.getByTestId('import-day-first').click();
  await page.getByTestId('import-columns').click();
  await page.getByTestId('import-total-column-1').click();
  await page.getByTestId('import-total-column-2').click();
  await expect(page.getByTestId('import-bad-rows')).toContainText('Row 3: “lots” is not a length of time.');
  await expect(page.getByTestId('import-day')).toHaveText(/(3 Apr|Apr 3).*20 h 00 m/);
  await screenshot(page, 'import-corrected');
});
