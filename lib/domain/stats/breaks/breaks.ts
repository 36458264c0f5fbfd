/** A wearer's breaks, day by day and in sum. The screen, the report and the spreadsheet all count them here. */
import type { LimitOfBreak } from '../../alerts/out-limits';
import { type Break, gapsBetween, isOverLimit } from '../../wear/days/breaks';
import type { DayTotal } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { medianOf } from '../numbers';

export interface DayOfBreaks {
  day: DayTotal;
  /** Those that began on this day. */
  breaks: Break[];
  overLimit: number;
}

export interface BreakHabits {
  /** The days whose breaks are known. Every daily figure is divided by these alone. */
  days: DayOfBreaks[];
  count: number;
  medianMs: number | null;
  overLimit: number;
  /** Each limit that one of the breaks was held to, in minutes. */
  limits: number[];
  /** Stretches with no wear that were left out as missing data. */
  unloggedGaps: number;
}

/** An estimated or unconfirmed day with no break does not show that none was taken. */
function isKnown({ day, breaks }: DayOfBreaks): boolean {
  return !day.byNight && (day.kind === 'tapped' || breaks.length > 0);
}

export function breakHabits(view: WearView, totals: DayTotal[], limitOf: LimitOfBreak): BreakHabits {
  const byDate = new Map(totals.map((day): [string, DayOfBreaks] => [day.date, { day, breaks: [], overLimit: 0 }]));
  const limits = new Set<number>();
  const lengths: number[] = [];
  let [overLimit, unloggedGaps] = [0, 0];

  for (const gap of totals.length > 0 ? gapsBetween(view, totals[0].date, totals[totals.length - 1].date) : []) {
    const own = byDate.get(gap.date);
    if (own && gap.kind === 'unlogged') unloggedGaps += 1;
    if (!own || gap.kind !== 'break') continue;
    own.breaks.push(gap);
    lengths.push(gap.lengthMs);
    limits.add(limitOf(gap));
    if (!isOverLimit(gap, limitOf)) continue;
    own.overLimit += 1;
    overLimit += 1;
  }
  return {
    days: [...byDate.values()].filter(isKnown),
    count: lengths.length,
    medianMs: lengths.length > 0 ? medianOf(lengths) : null,
    overLimit,
    limits: [...limits],
    unloggedGaps,
  };
}
