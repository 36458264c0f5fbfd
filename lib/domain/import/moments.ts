// Reads the dates and times of day in a cell, in the forms that spreadsheets and other trackers write.
import { fromDayNumber, type LocalDate } from '../time/dates';
import { DAY, HOUR, MINUTE, SECOND } from '../time/units';

export type DateOrder = 'day-first' | 'month-first';

/** What a cell says: a date, a time of day, or both. */
export interface WrittenMoment {
  /** The date under each order, or null where that order gives none. The two differ only for `03/04/2026`. */
  dates?: Record<DateOrder, LocalDate | null>;
  /** The dates are then in a stand-in year. */
  lacksYear?: boolean;
  /** The other end of a range of dates. */
  last?: WrittenMoment;
  /** After midnight, on the clock. */
  timeMs?: number;
  /** How far that clock was ahead of UTC, if the cell says. */
  offsetMs?: number;
}

/** How each month's name begins in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTHS = [
  /^(jan|jän|ene|gen)/,
  /^f[eé][bv]/,
  /^(m[aä]r|mrz|maa|mrt)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const EPOCH_TIME = /^1\d{9}(\d{3})?(\.\d+)?$/;
const SERIAL_DATE = /^[3-7]\d{4}([.,]\d+)?$/;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;

const TIME =
  /(?:^|t|[ ,]+(?:at )?)(\d{1,2})(?::(\d\d)(?::(\d\d(?:\.\d+)?))?|(?= ?[ap]\.? ?m))(?: ?([ap])\.? ?m\.?)?(?: ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d\d)?)?)?$/;
const WEEKDAY = /^[a-zà-ÿ-]+[., ]+|[ ,]+\(?[a-zà-ÿ]+\.?\)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年년] ?(\d{1,2})[-/.月월] ?(\d{1,2})[.日일]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})(?:[-/.] ?(\d{4}|\d\d))?\.?$/;
const DAY_THEN_NAME =
  /^(?:\D+\b)?(\d{1,2})(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?([a-zà-ÿ]{3,})(?:[-/., ]+(?:de )?(\d{4}|\d\d)|\.)?$/;
const NAME_THEN_DAY = /^(?:\D+[ ,])?([a-zà-ÿ]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?(?:[-/, ]+(\d{4}|\d\d))?$/;
/** `1 June - 7 June`, `2026-06-01 to 2026-06-07` and `1/6/2026-7/6/2026`. */
const RANGE = /^(.+?)(?: ?[–—] ?| ?\.\.+ ?| (?:-|to|until|bis) )(.+)$|^([^-]+)-([^-]+)$/;
/** `1-7 June 2026`, `June 1–7` and `1.-7.6.2026`, which give the month once. */
const SHORT_RANGE = /^([a-zà-ÿ]+\.? )?(\d\d?)\.? ?(?:[-–—]|to|bis) ?(\d\d?)([., /].*)?$/;
/** Stands in until the wearer has given the year. It has a 29 February. */
const ANY_YEAR = '2000';

function realDate(yearText: string, month: number, day: number): LocalDate | null {
  // `26-06-01` is far more likely to have its year first than to be from 2001.
  if (/^0\d$/.test(yearText)) return null;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  if (year < 2000 || year > 2099 || month < 1 || month > 12) return null;
  const date = fromDayNumber(Date.UTC(year, month - 1, day) / DAY);
  return Number(date.slice(8)) === day ? date : null;
}

function inEitherOrder(date: LocalDate | null): WrittenMoment['dates'] {
  return date ? { 'day-first': date, 'month-first': date } : undefined;
}

function readDates(text: string): WrittenMoment | null {
  const digits = text.replace(WEEKDAY, '');
  const yearFirst = YEAR_FIRST.exec(digits)?.filter(Boolean);
  if (yearFirst) {
    const dates = inEitherOrder(realDate(yearFirst[1], Number(yearFirst[2]), Number(yearFirst[3])));
    return dates ? { dates } : null;
  }
  const [named, nameFirst] = [DAY_THEN_NAME.exec(text), NAME_THEN_DAY.exec(text)];
  const [, first, second, year] = named ?? nameFirst ?? YEAR_LAST.exec(digits) ?? [];
  // “Out 2” and “Set 4” are no dates, though Portuguese months begin so.
  if (!first || (!year && /^(out|set)/.test(text))) return null;
  const dateOf = (day: string, month: string): LocalDate | null =>
    realDate(year ?? ANY_YEAR, Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1, Number(day));
  const dayFirst = nameFirst ? dateOf(second, first) : dateOf(first, second);
  const monthFirst = named ? dayFirst : dateOf(second, first);
  if (!dayFirst && !monthFirst) return null;
  return { dates: { 'day-first': dayFirst, 'month-first': monthFirst }, lacksYear: !year };
}

function readRange(text: string): WrittenMoment | null {
  const [, month = '', firstDay, lastDay, rest = ''] = SHORT_RANGE.exec(text) ?? [];
  const ends = firstDay ? [firstDay, lastDay].map((day) => month + day + rest) : RANGE.exec(text)?.slice(1);
  const [first, last] = ends?.filter(Boolean).map(readDates) ?? [];
  return first && last ? { ...first, last } : null;
}

function readClock(match: RegExpExecArray): WrittenMoment | null {
  const [, hourText, minute = '0', second = '0', half, utc, sign, offsetHours, offsetMinutes = '0'] = match;
  if (Number(minute) > 59 || Number(second) >= 60 || (half && Number(hourText) > 12)) return null;
  const hour = half ? (Number(hourText) % 12) + (half === 'p' ? 12 : 0) : Number(hourText);
  const timeMs = hour * HOUR + Number(minute) * MINUTE + Math.round(Number(second) * SECOND);
  if (timeMs > DAY) return null;
  if (!sign) return { timeMs, offsetMs: utc ? 0 : undefined };
  return { timeMs, offsetMs: (sign === '-' ? -1 : 1) * (Number(offsetHours) * HOUR + Number(offsetMinutes) * MINUTE) };
}

function sinceEpoch(ms: number): WrittenMoment {
  return { dates: inEitherOrder(fromDayNumber(Math.floor(ms / DAY))), timeMs: ms % DAY };
}

/** A count of days or seconds, or `21.05`, is a date only if the rest of the file suggests so. */
export function mayBeNumber(cell: string): boolean {
  return /^\d+([.,]\d+)?$/.test(cell);
}

/** Null unless the whole cell is a date or a time. */
export function readMoment(cell: string): WrittenMoment | null {
  if (!/\d/.test(cell)) return null;
  const epoch = EPOCH_TIME.exec(cell);
  if (epoch) return { ...sinceEpoch(Math.round(Number(cell) * (epoch[1] ? 1 : SECOND))), offsetMs: 0 };
  const serial = SERIAL_DATE.exec(cell);
  if (serial) {
    const seconds = Math.round(((Number(cell.replace(',', '.')) - SERIAL_OF_1970) * DAY) / SECOND);
    const { dates, timeMs } = sinceEpoch(seconds * SECOND);
    return dates!['day-first']!.startsWith('20') ? { dates, timeMs: serial[1] ? timeMs : undefined } : null;
  }
  const text = cell.toLowerCase();
  const time = TIME.exec(text);
  const clock = time ? readClock(time) : {};
  if (!clock || time?.index === 0) return clock;
  const dates = readDates(text.slice(0, time?.index)) ?? readRange(text);
  return dates && { ...dates, ...clock };
}
