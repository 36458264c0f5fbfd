import { addDays, type LocalDate } from '../time/dates';
import { type DayTotal, dayTotals } from './totals';
import type { WearView } from './view';

/** An average with everything that went into it. */
export interface Average {
  /** The counted days: complete, and not before the plan start. Their number is the divisor. */
  days: DayTotal[];
  sumMs: number;
  /** Null with no counted day. */
  averageMs: number | null;
  metDays: number;
  /** Counted days that have some wear. */
  loggedDays: number;
}

export function averageOf(days: DayTotal[]): Average {
  let [sumMs, metDays, loggedDays] = [0, 0, 0];
  for (const { wornMs, met } of days) {
    sumMs += wornMs;
    if (met) metDays += 1;
    if (wornMs > 0) loggedDays += 1;
  }
  return { days, sumMs, averageMs: days.length > 0 ? sumMs / days.length : null, metDays, loggedDays };
}

/** Over those of the dates that are complete and not before the plan start. */
export function averageBetween(view: WearView, first: LocalDate, last: LocalDate): Average {
  const from = first < view.plan.startDate ? view.plan.startDate : first;
  return averageOf(dayTotals(view, from, last < view.today ? last : addDays(view.today, -1)));
}

/** Over the `length` days that end on `last`, which is yesterday unless given. */
export function trailingAverage(view: WearView, length: number, last = addDays(view.today, -1)): Average {
  return averageBetween(view, addDays(last, 1 - length), last);
}
