import type { Conventions } from '@/lib/domain/time/format';
import { fixedOffsetZone, isKnownZone, type Zone } from '@/lib/domain/time/zones';
import { asciiDigits } from '@/lib/domain/typed-numbers';

/** Reads a locale's habits from how it writes 19:00 on 28 November. Hermes has `format` on both phones. */
export function habitsOf(languageTag: string | undefined): Pick<Conventions, 'uses24Hours' | 'monthFirst'> {
  const options = { month: 'numeric', day: 'numeric', hour: 'numeric', timeZone: 'UTC', calendar: 'gregory' } as const;
  const sample = asciiDigits(new Intl.DateTimeFormat(languageTag, options).format(Date.UTC(2027, 10, 28, 19)));
  return { uses24Hours: sample.includes('19'), monthFirst: sample.indexOf('11') < sample.indexOf('28') };
}

export function zoneNamed(name: string | null | undefined): Zone {
  if (name && isKnownZone(name)) return name;
  // eslint-disable-next-line no-restricted-syntax -- for a zone newer than our data, its offset is all that is known
  return fixedOffsetZone(-new Date().getTimezoneOffset());
}
