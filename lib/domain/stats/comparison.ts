import { addDays } from '../time/dates';
import { MINUTE, wholeMinutes } from '../time/units';
import { type Average, trailingAverage } from '../wear/averages';
import type { WearView } from '../wear/view';
import type { DateRange } from './periods';

/** The last so many complete days, beside the same number before them. */
export interface Comparison {
  length: number;
  current: Average;
  /** Null when tracking had not begun by then, since a rise from days that nobody logged is no rise. */
  previous: Average | null;
}

export function comparisonOf(view: WearView, length: number): Comparison {
  const before = trailingAverage(view, length, addDays(view.today, -1 - length));
  const tracked = before.loggedDays > 0 && before.days[0].date >= (view.firstLogged ?? view.today);
  return { length, current: trailingAverage(view, length), previous: tracked ? before : null };
}

export function countedRange({ days }: Average): DateRange | null {
  return days.length > 0 ? { first: days[0].date, last: days[days.length - 1].date } : null;
}

/** A whole percentage, rounded down so that 100% means every day. */
export function hitRate({ days, metDays }: Average): number | null {
  return days.length > 0 ? Math.floor((metDays * 100) / days.length) : null;
}

/** The difference between the two averages as they are shown, so that the figures add up. */
export function averageChangeMs({ current, previous }: Comparison): number | null {
  if (current.averageMs === null || !previous?.averageMs) return null;
  return (wholeMinutes(current.averageMs) - wholeMinutes(previous.averageMs)) * MINUTE;
}

export function hitRateChange({ current, previous }: Comparison): number | null {
  const [now, before] = [hitRate(current), previous && hitRate(previous)];
  return now === null || before === null ? null : now - before;
}
