import { getCalendars, getLocales } from 'expo-localization';

import type { Conventions } from '@/lib/domain/time/format';
import { fixedOffsetZone, isKnownZone, type Zone } from '@/lib/domain/time/zones';

/** Asks the system each time: Hermes and moment both remember the zone that the app started in. */
export function readZone(): Zone {
  const { timeZone } = getCalendars()[0];
  if (timeZone && isKnownZone(timeZone)) return timeZone;
  // eslint-disable-next-line no-restricted-syntax -- for a zone newer than our data, its offset is all that is known
  return fixedOffsetZone(-new Date().getTimezoneOffset());
}

export function readConventions(): Conventions {
  const { languageTag, decimalSeparator, currencyCode } = getLocales()[0];
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const sample = new Intl.DateTimeFormat(languageTag, {
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    timeZone: 'UTC',
  });
  const order = sample.formatToParts(0).map(({ type }) => type);
  return {
    uses24Hours: uses24hourClock ?? !order.includes('dayPeriod'),
    monthFirst: order.indexOf('month') < order.indexOf('day'),
    // The library counts from 1 for Sunday.
    firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
    decimalSeparator,
    currency: currencyCode,
  };
}
