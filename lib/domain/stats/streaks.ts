import type { LocalDate } from '../time/dates';
import { type DayTotal, dayTotals } from '../wear/totals';
import type { WearView } from '../wear/view';
import type { DateRange } from './periods';

/** Days in a row on which the goal was met. */
export interface Streak extends DateRange {
  length: number;
}

export interface Streaks {
  current: Streak | null;
  /** The latest of the longest. */
  best: Streak | null;
}

export function streaksIn(days: DayTotal[]): Streaks {
  let current: Streak | null = null;
  let best: Streak | null = null;
  for (const { date, met } of days) {
    current = met ? extended(current, date) : null;
    if (current && current.length >= (best?.length ?? 0)) best = current;
  }
  return { current, best };
}

function extended(streak: Streak | null, last: LocalDate): Streak {
  return { first: streak?.first ?? last, last, length: (streak?.length ?? 0) + 1 };
}

/** Since the plan start. Today adds to a streak once it is met, and cannot end one while it is running. */
export function streaksOf(view: WearView): Streaks {
  return streaksIn(
    dayTotals(view, view.plan.startDate, view.today).filter(({ date, met }) => met || date < view.today),
  );
}
