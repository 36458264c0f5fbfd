import { currencyOfRegion } from '@/lib/domain/money/regions';

/**
 * A browser names no currency. The wearer's first language says more than `Intl`'s default locale, which is that of
 * the browser's menus: Chrome has those in British English for an Australian.
 */
export function readCurrency(): string | null {
  // Chromium on Linux can answer `en-US@posix`, which `Intl` refuses.
  const { region } = new Intl.Locale(navigator.language.split('@')[0]).maximize();
  return region ? currencyOfRegion(region) : null;
}
