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

test('a CSV of breaks is asked about, shown, saved, and removed after a reload', async ({ app, page, account }) => {
  await app.open(ACCOUNT);
  await chooseFile(page, fixture('import/breaks.csv'));
  await page.getByTestId('import-breaks').click();
  await expect(page.getByTestId('import-day').nth(1)).toContainText('22 h 55 m');
  await screenshot(page, 'import');
  await expectAccessible(page);
  await page.getByTestId('import-confirm').click();
  await expect.poll(async () => (await account.records('WearImport')).length).toBe(1);

  await page.reload();
  await expect(page.getByTestId('import-row')).toContainText('breaks.csv');
  await page.getByTestId('remove-import').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('import-row')).toHaveCount(0);
});
