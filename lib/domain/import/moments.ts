// Reads the dates and times of day in a cell, in the forms that spreadsheets and other trackers write.
import { fromDayNumber, type LocalDate } from '../time/dates';
import { DAY, HOUR, MINUTE, SECOND } from '../time/units';

export type DateOrder = 'day-first' | 'month-first';

/** What a cell says: a date, a time of day, or both. */
export interface WrittenMoment {
  /** The date under each order, or null where that order gives none. The two differ only for `03/04/2026`. */
  dates?: Record<DateOrder, LocalDate | null>;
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

const LONGEST_CELL = 80;
const EPOCH_TIME = /^1\d{9}(\d{3})?(\.\d+)?$/;
const SERIAL_DATE = /^[3-7]\d{4}([.,]\d+)?$/;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;

const TIME =
  /(?:^|t|[ ,]+(?:at )?)(\d{1,2})(?::(\d\d)(?::(\d\d(?:\.\d+)?))?|(?= ?[ap]\.? ?m))(?: ?([ap])\.? ?m\.?)?(?: ?(z|utc|gmt)?(?:([+-])(\d{1,2}):?(\d\d)?)?)?$/;
const WEEKDAY = /^[a-zà-ÿ-]+[., ]+|[ ,]+\(?[a-zà-ÿ]+\.?\)?$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年년] ?(\d{1,2})[-/.月월] ?(\d{1,2})[.日일]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /(?:^|\D)(\d{1,2})(?:st|nd|rd|th|er)?[-/. ]+(?:de )?([a-zà-ÿ]{3,})[-/., ]+(?:de )?(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /([a-zà-ÿ]{3,})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;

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

function monthNamed(name: string): number {
  return MONTHS.findIndex((beginning) => beginning.test(name)) + 1;
}

function readDates(text: string): WrittenMoment['dates'] {
  const digits = text.replace(WEEKDAY, '');
  const yearFirst = YEAR_FIRST.exec(digits)?.filter(Boolean);
  if (yearFirst) return inEitherOrder(realDate(yearFirst[1], Number(yearFirst[2]), Number(yearFirst[3])));
  const yearLast = YEAR_LAST.exec(digits);
  if (yearLast) {
    const [first, second] = [Number(yearLast[1]), Number(yearLast[2])];
    const [dayFirst, monthFirst] = [realDate(yearLast[3], second, first), realDate(yearLast[3], first, second)];
    return dayFirst || monthFirst ? { 'day-first': dayFirst, 'month-first': monthFirst } : undefined;
  }
  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) return inEitherOrder(realDate(dayThenName[3], monthNamed(dayThenName[2]), Number(dayThenName[1])));
  const nameThenDay = NAME_THEN_DAY.exec(text);
  return inEitherOrder(nameThenDay && realDate(nameThenDay[3], monthNamed(nameThenDay[1]), Number(nameThenDay[2])));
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

/** A count of days or seconds is a date only if the rest of the file suggests so. */
export function isCountedDate(cell: string): boolean {
  return SERIAL_DATE.test(cell) || EPOCH_TIME.test(cell) || /^\d{8}$/.test(cell);
}

/** Null unless the whole cell is a date or a time. */
export function readMoment(cell: string): WrittenMoment | null {
  if (cell.length > LONGEST_CELL) return null;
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
  const dates = readDates(text.slice(0, time?.index));
  return dates ? { dates, ...clock } : null;
}
