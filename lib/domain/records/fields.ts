import { z } from 'zod';

import { t } from '../language';
import { isZoneName } from '../time/zones';

const FIRST_YEAR = '2000';
const YEAR_AFTER_LAST = '2100';
const YEAR_RANGE = { error: () => t('Choose a date between the years 2000 and 2099.') };

function inSupportedYears(isoText: string): boolean {
  return isoText >= FIRST_YEAR && isoText < YEAR_AFTER_LAST;
}

export const idField = z.guid('The id must be a UUID.').toLowerCase();

export const dateField = z.iso.date({ error: () => t('Choose a real date.') }).refine(inSupportedYears, YEAR_RANGE);

/** Always comes out in the one form that `toISOString` writes, so that instants order as their strings do. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'The time must be an ISO instant, such as 2027-01-06T09:30:00Z.' })
  .refine(inSupportedYears, { ...YEAR_RANGE, abort: true })
  .overwrite((iso) => (iso.length === 24 || Number.isNaN(Date.parse(iso)) ? iso : new Date(iso).toISOString()));

const UNKNOWN_ZONE = { error: () => t('That time zone is not known.') };

/** Any well-formed name, as a record may come from a release with newer zone data. */
export const zoneField = z.string().max(64).refine(isZoneName, UNKNOWN_ZONE);

export const CHOICE_NAME = /^[A-Za-z][\w-]{0,39}$/;

/** One of a record's fixed choices, or one that a later release added. Forms use `z.enum`. */
export function choiceField<const Known extends string>(
  known: readonly Known[],
): z.ZodType<Known | UnknownValue, Known | UnknownValue> {
  const message = `Choose one of: ${known.join(', ')}.`;
  const field: z.ZodType = z.string(message).regex(CHOICE_NAME, message).meta({ enum: known });
  return field as z.ZodType<Known | UnknownValue, Known | UnknownValue>;
}

export interface Range {
  min: number;
  max: number;
}

/** The units that wearers type. Any other, such as pixels, reaches only a programmer. */
const WHOLE_NUMBER_MESSAGES: Partial<Record<string, (min: number, max: number) => string>> = {
  aligners: (min, max) => t('Enter a whole number of aligners from {min} to {max}.', { min, max }),
  days: (min, max) => t('Enter a whole number of days from {min} to {max}.', { min, max }),
  nights: (min, max) => t('Enter a whole number of nights from {min} to {max}.', { min, max }),
  months: (min, max) => t('Enter a whole number of months from {min} to {max}.', { min, max }),
  minutes: (min, max) => t('Enter a whole number of minutes from {min} to {max}.', { min, max }),
  seconds: (min, max) => t('Enter a whole number of seconds from {min} to {max}.', { min, max }),
  sessions: (min, max) => t('Enter a whole number of sessions from {min} to {max}.', { min, max }),
  payments: (min, max) => t('Enter a whole number of payments from {min} to {max}.', { min, max }),
};

export function wholeNumberField({ min, max }: Range, unit: string): z.ZodNumber {
  const message = {
    error: () => WHOLE_NUMBER_MESSAGES[unit]?.(min, max) ?? `Enter a whole number of ${unit} from ${min} to ${max}.`,
  };
  return z.number(message).int(message).min(min, message).max(max, message);
}

// PostgreSQL cannot store NUL or half a surrogate pair, and both databases must answer alike.
const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { error: () => t('Use at most {max} characters.', { max: maxLength }) })
    .refine((text) => !UNSTORABLE.test(text), { error: () => t('The text holds a character that cannot be saved.') });
}

export const base64Field = z.base64().max(256);

const MAX_NOTE_LENGTH = 2000;
export const noteField = textField(MAX_NOTE_LENGTH).nullish();

declare const fromLaterRelease: unique symbol;

/**
 * A choice that a later release added, such as a new expense category. It is no key of a table of labels or colours,
 * so code that looks one up does not compile until it has said what to do with it.
 */
export type UnknownValue = string & { readonly [fromLaterRelease]: true };

export function isKnown<Known extends string>(known: readonly Known[], value: string): value is Known {
  return (known as readonly string[]).includes(value);
}

/** The value, or the choice that stands in for it on screen. The record keeps its own. */
export function knownOr<Known extends string>(known: readonly Known[], value: string, standIn: NoInfer<Known>): Known {
  return isKnown(known, value) ? value : standIn;
}
