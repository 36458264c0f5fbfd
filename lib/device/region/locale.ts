import { getCalendars, getLocales } from 'expo-localization';

import type { Conventions } from '@/lib/domain/time/format';
import type { Zone } from '@/lib/domain/time/zones';

import { habitsOf, zoneNamed } from './locale-shared';

/** Asks the system each time: Hermes and moment both remember the zone that the app started in. */
export function readZone(): Zone {
  return zoneNamed(getCalendars()[0].timeZone);
}

export function readConventions(): Conventions {
  const { languageTag, decimalSeparator } = getLocales()[0];
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const { uses24Hours, monthFirst } = habitsOf(languageTag);
  return {
    uses24Hours: uses24hourClock ?? uses24Hours,
    monthFirst,
    // The library counts from 1 for Sunday.
    firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
    decimalSeparator,
  };
}

/** The wearer's languages, with the one that they prefer first. */
export function readLanguageTags(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

/** Only a page has a language to declare. */
export function showLanguage(_tag: string): void {}
