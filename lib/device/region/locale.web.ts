import type { Conventions } from '@/lib/domain/time/format';
import type { Zone } from '@/lib/domain/time/zones';

import { habitsOf, zoneNamed } from './locale-shared';

/** Some browsers have the method and some the property. Both count from 1 for Monday. */
type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number }; weekInfo?: { firstDay: number } };

export function readZone(): Zone {
  return zoneNamed(new Intl.DateTimeFormat().resolvedOptions().timeZone);
}

// expo-localization gives no first weekday or clock style in a browser.
export function readConventions(): Conventions {
  const { locale: languageTag } = new Intl.DateTimeFormat().resolvedOptions();
  const locale: LocaleWithWeek = new Intl.Locale(languageTag);
  return {
    ...habitsOf(languageTag),
    firstWeekday: ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7,
    decimalSeparator: (1.1).toLocaleString(languageTag, { numberingSystem: 'latn' })[1],
  };
}

export function readLanguageTags(): readonly string[] {
  return navigator.languages;
}

/** Screen readers choose their voice by it, and browsers the font for Chinese. */
export function showLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
