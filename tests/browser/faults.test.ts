import { expect, expectAccessible, generateHistory, screenshot, test, wornBetween } from './support';

const badge = (page) => page.getByTestId('sync-badge');

async function openSynced(app) {
  const page = await app.open('/');
  await expect(badge(page)).toHaveText('Synced');
  await expect(page.getByTestId('wear-in')).toBeVisible();
}

async function sevenDayAverage(page) {
  await page.getByTestId('tab-stats').click();
  const text = await page.getByRole('button', { name: /7-day average/i }).innerText();
  await page.getByTestId('tab-today').click();
  return text;
}

/** Makes every write fail as it does on a full disk, or work again. */
function setStorageFull(page, full) {
  return page.evaluate((isFull) => {
    window.realPut ??= IDBObjectStore.prototype.put;
    const refuse = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = isFull ? refuse : window.realPut;
  }, full);
}

/** Cuts short the one shard that holds `text`. */
async function corruptShardWith(page, text) {
  await page.goto('/health');
  await page.evaluate(async (wanted) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('aligner-tracker'));
    const store = database.transaction('values', 'readwrite').objectStore('values');
    const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const index = values.findIndex((value, at) => keys[at].includes('.shard.') && value.includes(wanted));
    store.put(values[index].slice(0, 200), keys[index]);
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
    database.close();
  }, text);
}

test.describe('with a history', () => {
  const history = generateHistory({ days: 30, now: Date.now() });
  test.use({ plan: history.plan });
  test.beforeEach(({ account }) => account.seed(history.changes));

  test('a first pull cut halfway says so, keeps taps, and finishes later', async ({
    app,
    page,
    account,
    secondDevice,
  }) => {
    await account.seed(generateHistory({ sessions: 1400, now: Date.now() - 40 * 86_400_000, seed: 2 }).changes);
    await page.route(/\/sync\/(pull\?.*since|push)/, (route) => route.abort());
    await app.open('/');
    await expect(page.getByTestId('pull-cut-short')).toContainText('has not arrived yet');
    await expect(badge(page)).toHaveText('Not synced');
    await screenshot(page, 'pull-cut-short');
    await expectAccessible(page);
    await page.getByTestId('wear-out').click();
    await expect(badge(page)).toHaveText('1 pending change');

    await page.unrouteAll();
    await app.bringToForeground();
    await expect(badge(page)).toHaveText('Synced');
    await expect(page.getByTestId('pull-cut-short')).toHaveCount(0);
    await openSynced(secondDevice);
    await expect(secondDevice.page.getByText(/^Out since/)).toBeVisible();
    expect(await sevenDayAverage(page)).toBe(await sevenDayAverage(secondDevice.page));
  });

  test('a corrupt shard is reported, the rest stays, and the server fills the gap', async ({ app, page }) => {
    await openSynced(app);
    const before = await sevenDayAverage(page);
    await corruptShardWith(page, history.changes.at(-140).id);
    await page.route(/\/sync\//, (route) => route.abort());
    await app.open('/');
    await expect(page.getByTestId('storage-damaged')).toContainText('could not be read');
    await expect(badge(page)).toHaveText('Not synced');
    await expect(page.getByTestId('current-aligner')).toHaveText('3');
    await screenshot(page, 'storage-damaged');
    await expectAccessible(page);

    await page.unrouteAll();
    await app.bringToForeground();
    await expect(badge(page)).toHaveText('Synced');
    expect(await sevenDayAverage(page)).toBe(before);
    await page.getByTestId('storage-damaged').getByRole('button', { name: 'Dismiss' }).click();
    await expect(page.getByTestId('storage-damaged')).toHaveCount(0);
    await openSynced(app);
    await expect(page.getByTestId('storage-damaged')).toHaveCount(0);
  });
});

test('on a full device a tap and a form say that they were not saved, and work once there is room', async ({
  app,
  page,
  account,
}) => {
  await openSynced(app);
  await setStorageFull(page, true);
  await page.getByTestId('wear-in').click();
  await expect(page.getByTestId('toast')).toContainText('could not be saved');
  await expect(page.getByText(/^In since/)).toHaveCount(0);

  await account.seed([wornBetween('2026-06-10T08:00Z', '2026-06-10T12:00Z')]);
  await app.bringToForeground();
  await expect(page.getByTestId('storage-failed')).toContainText('This device cannot save');
  await expect(badge(page)).toHaveText('Not synced');
  await screenshot(page, 'storage-failed');
  await expectAccessible(page);

  // The tap's message has the same words as the form's.
  await expect(page.getByTestId('toast')).toBeHidden();
  await page.getByRole('link', { name: 'Expenses' }).click();
  await page.getByRole('button', { name: 'Add expense' }).first().click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('12.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toContainText('could not be saved');

  await setStorageFull(page, false);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => account.records('Expense')).toMatchObject([{ data: { amountMinor: 1250 } }]);
  await page.getByTestId('tab-today').click();
  await expect(badge(page)).toHaveText('Synced');
  await expect(page.getByTestId('storage-failed')).toHaveCount(0);
});

test('a refused record and a screen that fails are each explained, and can be tried again', async ({
  app,
  page,
  account,
}) => {
  await page.route(/\/chewies-\w+\.js/, (route) => route.abort());
  await openSynced(app);

  await test.step('a record that the server refuses is shown with the reason, and can be sent again', async () => {
    await page.route('**/sync/push', (route) => {
      const refusal = { status: 'rejected', code: 'invalid_record', message: 'This is not allowed.' };
      const results = route
        .request()
        .postDataJSON()
        .records.map(({ entity, id }) => ({ entity, id, ...refusal }));
      return route.fulfill({ json: { results, serverTime: new Date().toISOString() } });
    });
    await page.getByTestId('wear-in').click();
    await expect(page.getByTestId('records-refused')).toContainText('did not accept');
    await screenshot(page, 'records-refused');
    await page.getByRole('button', { name: 'See why' }).click();
    await expect(page.getByTestId('refused-records')).toContainText('1 wear session: This is not allowed.');
    await expectAccessible(page);

    await page.unroute('**/sync/push');
    await page.getByRole('button', { name: 'Sync now' }).click();
    await expect(page.getByTestId('refused-records')).toHaveCount(0);
    await expect.poll(() => account.records('WearSession')).toHaveLength(1);
  });

  await test.step('a screen that fails shows the error page, and Retry returns with everything kept', async () => {
    await page.getByTestId('tab-today').click();
    await page.getByRole('link', { name: 'Chewies' }).click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await screenshot(page, 'error-page');
    await expectAccessible(page);

    await page.unrouteAll();
    await page.getByTestId('retry').click();
    await page.getByTestId('tab-today').click();
    await expect(page.getByText(/^In since/)).toBeVisible();
    await page.getByRole('link', { name: 'Chewies' }).click();
    await expect(page).toHaveTitle('Chewies · Aligner Tracker');
  });
});
