import { addDays, earlierOf, laterOf, type LocalDate } from '../../time/dates';
import { type DayTotal, dayTotals } from './totals';
import type { WearView } from '../view';

/** An average with everything that went into it. */
export interface Average {
  /** The complete days that count. Their number is the divisor. */
  days: DayTotal[];
  /** They are nights. An average never mixes nights with full days. */
  byNight: boolean;
  sumMs: number;
  /** Null with no counted day. */
  averageMs: number | null;
  metDays: number;
  /** Counted days that have some wear. The next two are among them. */
  loggedDays: number;
  estimatedDays: number;
  unconfirmedDays: number;
}

/** Averages either the nights or the full days among the candidates: by default, whichever the latest one is. */
export function averageOf(candidates: DayTotal[], byNight = candidates.at(-1)?.byNight ?? false): Average {
  const days = candidates.filter((day) => day.byNight === byNight);
  let [sumMs, metDays, loggedDays, estimatedDays, unconfirmedDays] = [0, 0, 0, 0, 0];
  for (const { wornMs, met, kind } of days) {
    sumMs += wornMs;
    if (met) metDays += 1;
    if (kind !== 'empty') loggedDays += 1;
    if (kind === 'estimated') estimatedDays += 1;
    if (kind === 'unconfirmed') unconfirmedDays += 1;
  }
  const averageMs = days.length > 0 ? sumMs / days.length : null;
  return { days, byNight, sumMs, averageMs, metDays, loggedDays, estimatedDays, unconfirmedDays };
}

/** Yesterday, or the last night that is over. For a view of one finished series, its last day. */
export function lastCompleteDate({ currentDate, onlySeries }: WearView): LocalDate {
  return addDays(onlySeries?.until && onlySeries.until < currentDate ? onlySeries.until : currentDate, -1);
}

export function isOfFinishedSeries({ currentDate, onlySeries }: WearView): boolean {
  return Boolean(onlySeries?.until && onlySeries.until <= currentDate);
}

/** Those of the dates that are complete and count. */
export function countedDays(view: WearView, first: LocalDate, last: LocalDate): DayTotal[] {
  const [earliest, latest] = [view.onlySeries?.startDate ?? view.countedFrom, lastCompleteDate(view)];
  const days = dayTotals(view, laterOf(first, earliest), earlierOf(last, latest));
  return days.filter(({ notCounted }) => !notCounted);
}

export function averageBetween(view: WearView, first: LocalDate, last: LocalDate): Average {
  return averageOf(countedDays(view, first, last));
}

/** Over the `length` days that end on `last`. Days that do not count shrink the divisor. */
export function trailingAverage(view: WearView, length: number, last = lastCompleteDate(view)): Average {
  return averageBetween(view, addDays(last, 1 - length), last);
}
