import { catalog as german } from '@/lib/domain/language/catalogs/de';

import { expect, generateHistory, test } from './support';
import { ROUTES } from './support/routes';

const NOW = '2026-09-30T12:00Z';
const BRAND = 'Invisalign';
const HISTORY = generateHistory({ days: 45, now: Date.parse(NOW) });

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

/** Runs in the page: all that can be read or heard. */
function textsOnPage() {
  const attributes = ['aria-label', 'aria-valuetext', 'aria-description', 'placeholder', 'alt', 'title'];
  return [...document.querySelectorAll('body *:not(script, style, noscript)')].flatMap((element) => [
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
      await expect(page.getByRole('heading').first()).toBeVisible();
      const texts = await page.evaluate(textsOnPage);
      const plain = texts.filter((text) => /[a-z]{2}/i.test(text.replace(neverTranslated, '')));
      expect.soft([...new Set(plain)], route).toEqual([]);
    }

    await expectTranslated('/welcome');
    await account.seed(HISTORY.changes);
    await device.signIn(account);
    await device.open('/');
    await expect(page.getByTestId('wear-out')).toBeVisible();
    for (const route of ROUTES) await expectTranslated(route);
  });
});
