import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { Account, expect, expectAccessible, mailTo, screenshot, setUpChanges, test, wornBetween } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const careEvent = (note) => ({
  entity: 'CareEvent',
  id: randomUUID(),
  data: { type: 'other', date: '2026-06-11', note },
});

/** Every key and value in the site's storage, as one text. */
function everythingStored(page) {
  return page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([result(store.getAllKeys()), result(store.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found);
  });
}

async function expectWiped(page, account, note) {
  await expect(page.getByTestId('sign-in')).toBeVisible();
  const stored = await everythingStored(page);
  for (const trace of [account.id, account.email, note, 'refreshToken']) expect(stored).not.toContain(trace);
}

const cutSync = (page) => page.route('**/sync/**', (route) => route.abort());

/** Leaves one expense pending, with the sync cut off, on the Account screen. */
async function addUnsyncedExpense(device, note) {
  const page = await device.open('/more/expenses');
  await button(page, 'Add expense').click();
  await cutSync(page);
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Save').click();
  await expect(page.getByTestId('expense-row')).toBeVisible();
  await page.getByTestId('back').click();
  await page.getByRole('button', { name: 'Account' }).click();
  await expect(page.getByTestId('sync-status')).toContainText('1 pending change');
}

async function signInAs(page, { email, password }) {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('sign-in').click();
}

async function giveCurrentPassword(page, password) {
  await page.getByTestId('current-password').fill(password);
  await page.getByTestId('prove').click();
}

test('the address is verified by code, and a new password signs in', async ({ app, page, account, server }) => {
  await app.open('/more/account');
  await expect(page.getByTestId('account-address')).toContainText(`Address not verified${account.email}`);
  await expect(page.getByTestId('sync-status')).toContainText(/SyncedLast synced .* at \d\d:\d\d/);
  await expect(page.getByText('is not medical advice')).toBeVisible();
  await screenshot(page, 'account');
  await expectAccessible(page);

  await page.getByTestId('account-address').click();
  await page.getByTestId('send-code').click();
  await expect.poll(() => mailTo(server, account.email)).toHaveLength(1);
  const [{ subject }] = await mailTo(server, account.email);
  await page.getByTestId('code-0').fill(subject.match(/\d{6}/)[0]);
  await expect(page.getByTestId('account-address')).toContainText(`Address verified${account.email}`);

  await page.getByRole('button', { name: 'Change password' }).click();
  await giveCurrentPassword(page, 'a guess');
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await giveCurrentPassword(page, account.password);
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save').click();
  await expect(page.getByText('Use 8 to 256 characters.')).toBeVisible();
  await page.getByLabel('New password').fill('a better passphrase');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Password saved');

  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('confirm')).toContainText('Everything is synced');
  await page.getByTestId('confirm-yes').click();
  await signInAs(page, { email: account.email, password: 'a better passphrase' });
  await expect(page.getByTestId('tab-more')).toBeVisible();
});

test('the export syncs first, and holds the live records and no secret, and deletion wipes this device', async ({
  app,
  page,
  account,
}) => {
  const [kept, removed] = [careEvent('kept'), careEvent('removed')];
  await account.seed([kept, removed, wornBetween('2026-06-10T08:00Z', '2026-06-10T12:00Z')]);
  await account.seed([{ ...removed, data: null }]);
  const note = '🦷 "مرحبا" <b>';
  await addUnsyncedExpense(app, note);
  await page.getByTestId('export').click();
  await expect(page.getByTestId('toast')).toContainText('the export would miss them');

  await page.unrouteAll();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId('export').click()]);
  expect(download.suggestedFilename()).toMatch(/^aligner-tracker-\d{4}-\d\d-\d\d\.json$/);
  const text = readFileSync(await download.path(), 'utf8');
  const { user, records } = JSON.parse(text);
  const notesOf = (kind) => records.filter(({ entity }) => entity === kind).map(({ data }) => data.note);
  expect(user.email).toBe(account.email);
  expect([notesOf('Expense'), notesOf('CareEvent')]).toEqual([[note], ['kept']]);
  expect(new Set(records.map(({ entity }) => entity))).toEqual(
    new Set(['Plan', 'Stage', 'Profile', 'WearSession', 'CareEvent', 'Expense']),
  );
  expect(text).not.toMatch(/argon2|hash|token/i);

  await page.getByTestId('delete-account').click();
  await button(page, 'Keep my account').click();
  expect(await account.records('CareEvent')).toHaveLength(1);
  await page.getByTestId('delete-account').click();
  await button(page, 'Delete everything').click();
  await giveCurrentPassword(page, account.password);
  await expectWiped(page, account, 'مرحبا');
  await expect(account.call('/account/export')).rejects.toThrow(/410.*account_deleted/);
});

test('signing out warns of what is pending, and none of it reaches the next wearer', async ({
  app,
  page,
  account,
  server,
}) => {
  const next = await Account.signUp(server.url);
  await next.seed(setUpChanges(next.id, {}, Date.now(), 'Europe/London'));
  await addUnsyncedExpense(app, 'private note');
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('confirm')).toContainText('would be lost: • 1 expense');
  await screenshot(page, 'sign-out-warning');
  await button(page, 'Stay signed in').click();
  await expect(page.getByTestId('sync-status')).toContainText('1 pending change');

  await page.getByTestId('sign-out').click();
  await button(page, 'Sign out anyway').click();
  await expectWiped(page, account, 'private note');

  await page.unrouteAll();
  await signInAs(page, next);
  await page.getByTestId('tab-more').click();
  await expect(page.getByRole('button', { name: 'Account' })).toContainText(next.email);
  await page.getByRole('button', { name: 'Expenses' }).click();
  await expect(page.getByText('No expenses yet')).toBeVisible();
  expect([await next.records('Expense'), await account.records('Expense')]).toEqual([[], []]);
});
