import {
  addDays,
  addMonths,
  earlierOf,
  type LocalDate,
  startOfMonth,
  startOfWeek,
  type Weekday,
} from '../../time/dates';

/** How much time one bar stands for. */
export type Grain = 'day' | 'week' | 'month';

/** Both dates are included. */
export interface DateRange {
  first: LocalDate;
  last: LocalDate;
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

/** The dates of a series or of an aligner's stint, up to `latest`. It is reversed if they all come later. */
export function rangeUntil(
  { startDate, until }: { startDate: LocalDate; until: LocalDate | null },
  latest: LocalDate,
): DateRange {
  return { first: startDate, last: until ? earlierOf(addDays(until, -1), latest) : latest };
}

/** Cuts a list wherever the key changes. */
export function runsOf<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && keyOf(run[0]) === keyOf(item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
