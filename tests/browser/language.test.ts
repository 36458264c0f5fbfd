import { randomUUID } from 'node:crypto';

import { catalog as german } from '@/lib/domain/language/catalogs/de';

import { expect, generateHistory, test } from './support';
import { ROUTES } from './support/routes';

const NOW = '2026-09-30T12:00Z';
const BRAND = 'Invisalign';
const HISTORY = generateHistory({ days: 45, now: Date.parse(NOW) });
const TAP_LINKS = ['/in', '/out', '/toggle'];
const SPINNER = '[role="progressbar"][aria-hidden="true"]';

test.use({ now: NOW, plan: { ...HISTORY.plan, brand: BRAND } });

test('a chosen language redraws the screen in place, and lasts', async ({ page, device, account }) => {
  await device.signIn(account);
  await device.open('/more');
  await page.getByTestId('language').click();
  await page.getByTestId('language-de').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(german.More);
  await expect(page.getByTestId('tab-today')).toHaveAccessibleName(german.Today);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(page).toHaveURL(/\/more$/);

  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(german.More);
  await page.getByTestId('language').click();
  await page.getByTestId('language-device').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('More');
});

test('a sheet that was opened before a change of language follows it', async ({ page, app }) => {
  async function expectCheckupChoice(name) {
    for (const testId of ['tab-calendar', 'day-2026-09-28', 'add-care']) await page.getByTestId(testId).click();
    await expect(page.getByTestId('care-checkup')).toHaveAccessibleName(name);
    await page.getByTestId('sheet-close').last().click();
    await page.getByTestId('day-sheet').getByTestId('sheet-close').click();
  }

  await app.open('/');
  await expectCheckupChoice('Checkup');
  for (const testId of ['tab-more', 'language', 'language-de']) await page.getByTestId(testId).click();
  await expectCheckupChoice(german.Checkup);
});

/** Runs in the page: all that can be read or heard. */
function textsOnPage() {
  const attributes = ['aria-label', 'aria-valuetext', 'aria-description', 'placeholder', 'alt', 'title'];
  return [...document.querySelectorAll('title, body *:not(script, style, noscript)')].flatMap((element) => [
    ...[...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE).map((node) => node.textContent),
    ...attributes.map((name) => element.getAttribute(name) ?? ''),
  ]);
}

test.describe('in the pseudo-locale', () => {
  test.use({ locale: 'en-XA', viewport: { width: 390, height: 2400 } });

  test('no route shows text that was not translated', async ({ page, device, account }) => {
    test.slow();
    const names = ['Aligner Tracker', BRAND, account.email, 'Berlin'];
    const neverTranslated = new RegExp(`${names.join('|')}|\\S+://\\S+|\\b[A-Z]{3}\\b`, 'g');
    async function expectTranslated(route) {
      await device.open(route);
      await expect(page).toHaveURL(TAP_LINKS.includes(route) ? '/' : route);
      await expect(page.getByRole('heading').first()).toBeVisible();
      // The heading comes first. The rest may still be waiting for the history, or for a script of its own.
      await expect(page.locator(SPINNER)).toHaveCount(0);
      await page.waitForLoadState('networkidle');
      const texts = await page.evaluate(textsOnPage);
      const plain = texts.filter((text) => /[a-z]{2}/i.test(text.replace(neverTranslated, '')));
      expect.soft([...new Set(plain)], route).toEqual([]);
    }

    await expectTranslated('/welcome');
    const date = '2026-09-28';
    await account.seed([
      ...HISTORY.changes,
      { entity: 'Expense', id: randomUUID(), data: { date, amountMinor: 8550, currency: 'EUR', category: 'checkup' } },
      { entity: 'CareEvent', id: randomUUID(), data: { date, type: 'cleaning' } },
    ]);
    await device.signIn(account);
    await device.open('/');
    await expect(page.getByTestId('wear-out')).toBeVisible();
    expect(ROUTES).toEqual(expect.arrayContaining(['/', '/setup', '/log/2026-09-28', '/more/account', '/+not-found']));
    for (const route of ROUTES) await expectTranslated(route);
  });
});
