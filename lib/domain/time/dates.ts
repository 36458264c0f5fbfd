import { DAY } from './units';

/** A calendar date, `YYYY-MM-DD`, in no particular zone. Dates order as their strings do. */
export type LocalDate = string;

/** Days since 1 January 1970. Loops over a history use these, as strings cost too much there. */
export type DayNumber = number;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export function toDayNumber(date: LocalDate): DayNumber {
  return Date.parse(date) / DAY;
}

const datesByNumber = new Map<DayNumber, LocalDate>();

export function fromDayNumber(day: DayNumber): LocalDate {
  let date = datesByNumber.get(day);
  if (date === undefined) {
    date = new Date(day * DAY).toISOString().slice(0, 10);
    datesByNumber.set(day, date);
  }
  return date;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + days);
}

/** Negative when `to` is the earlier date. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function earlierOf(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

export function laterOf(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** Every date from `first` to `last`, both included. */
export function eachDate(first: LocalDate, last: LocalDate): LocalDate[] {
  const start = toDayNumber(first);
  return Array.from({ length: Math.max(0, toDayNumber(last) - start + 1) }, (_, i) => fromDayNumber(start + i));
}

/** A day that the target month lacks becomes its last: 31 August plus 6 months is 28 February. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const from = new Date(date);
  const year = from.getUTCFullYear();
  const month = from.getUTCMonth() + months;
  const lastDay = Date.UTC(year, month + 1, 0);
  return fromDayNumber(Math.min(Date.UTC(year, month, from.getUTCDate()), lastDay) / DAY);
}

export function weekdayOf(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

export function isWeekend(weekday: Weekday): boolean {
  return weekday === 0 || weekday === 6;
}

export function startOfWeek(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}
