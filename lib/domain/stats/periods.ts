import { addDays, addMonths, type LocalDate, startOfMonth, startOfWeek, type Weekday } from '../time/dates';

/** How much time one bar stands for. */
export type Grain = 'day' | 'week' | 'month';

/** Both dates are included. */
export interface DateRange {
  first: LocalDate;
  last: LocalDate;
}

export function earlierOf(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

export function laterOf(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

export function includesDate({ first, last }: DateRange, date: LocalDate): boolean {
  return date >= first && date <= last;
}

export function addPeriods(date: LocalDate, grain: Grain, count: number): LocalDate {
  return grain === 'month' ? addMonths(date, count) : addDays(date, grain === 'week' ? count * 7 : count);
}

export function periodOf(date: LocalDate, grain: Grain, firstWeekday: Weekday): DateRange {
  const first = grain === 'day' ? date : grain === 'week' ? startOfWeek(date, firstWeekday) : startOfMonth(date);
  return { first, last: addDays(addPeriods(first, grain, 1), -1) };
}

/** The periods that make up a range, with the outer two cut to fit it. */
export function periodsIn(range: DateRange, grain: Grain, firstWeekday: Weekday): DateRange[] {
  const periods: DateRange[] = [];
  for (let first = range.first; first <= range.last;) {
    const last = earlierOf(periodOf(first, grain, firstWeekday).last, range.last);
    periods.push({ first, last });
    first = addDays(last, 1);
  }
  return periods;
}
