import { expect, expectAccessible, screenshot, test } from './support';
import { chooseFile, downloadBackup } from './support/files';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Safari/604.1';
const DAY = 86_400_000;

async function begin(page) {
  for (const testId of ['start-local', 'disclaimer-accept', 'save-plan', 'wear-in'])
    await page.getByTestId(testId).click();
  await expect(page.getByTestId('wear-in')).toBeChecked();
}

test.describe('on an iPhone', () => {
  test.use({ userAgent: IPHONE });

  test('Safari leads to the Home Screen, and a history begun there moves by backup', async ({ page, browser }) => {
    await page.goto('/out');
    await expect(page.getByText('Links cannot reach the app on your Home Screen')).toBeVisible();
    await page.goto('/');
    await expect(page.getByTestId('home-screen-first')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'safari-welcome');
    await begin(page);
    await screenshot(page, 'safari-today');
    await page.getByTestId('show-moving-steps').click();
    await screenshot(page, 'safari-steps');
    await page.getByTestId('move-by-backup').click();
    const backup = await (await downloadBackup(page)).path();

    const homeScreen = await browser.newContext();
    await homeScreen.addInitScript(() => Object.assign(navigator, { standalone: true }));
    const app = await homeScreen.newPage();
    await app.goto('/');
    await expect(app.getByTestId('start-local')).toHaveText('Start without an account');
    await screenshot(app, 'home-screen-welcome');
    await chooseFile(app, backup, 'welcome-restore');
    await app.getByTestId('import-confirm').click();
    await expect(app.getByTestId('wear-in')).toBeChecked();
    await expect(app.getByText('Your backup is restored')).toBeVisible();
    await expect(app.getByTestId('home-screen-question')).toHaveCount(0);
    await app.goto('/more/quick-taps');
    await expect(app.getByTestId('links-open-browser')).toBeVisible();
    await homeScreen.close();
  });
});

test('a backup is asked for after a day only where the browser may clear the records', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => localStorage.isKept === 'yes'));
  await page.clock.install();
  await page.goto('/');
  await begin(page);
  await page.evaluate(() => (localStorage.isKept = 'yes'));
  for (const side of ['wear-out', 'wear-in']) {
    await page.clock.fastForward(side === 'wear-out' ? DAY * 0.6 : 600_000);
    await page.getByTestId(side).click();
    await expect(page.getByTestId(side)).toBeChecked();
  }
  await page.clock.fastForward(DAY * 0.5);
  await page.reload();
  await expect(page.getByTestId('wear-in')).toBeChecked();
  await expect(page.getByTestId('backup-reminder')).toHaveCount(0);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByTestId('backup-reminder')).toContainText('may clear it when space runs low');
  await screenshot(page, 'storage-not-kept');
});

test('a tap is saved after the database connection has closed without a word', async ({ page }) => {
  await page.addInitScript(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      if (this.name === 'aligner-tracker') window.connection = this;
      return transaction.apply(this, args);
    };
  });
  await page.goto('/');
  await begin(page);
  await page.evaluate(() => window.connection.close());
  await page.getByTestId('wear-out').click();
  await expect(page.getByTestId('out-timer')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('out-timer')).toBeVisible();
});
