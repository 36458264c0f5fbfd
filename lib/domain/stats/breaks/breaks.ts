/** A wearer's breaks, day by day and in sum. The screen, the report and the spreadsheet all count them here. */
import { type Conventions, formatBriefDuration } from '../../time/format';
import { MINUTE } from '../../time/units';
import type { WearDay } from '../../wear/days/day';
import type { DayTotal } from '../../wear/days/totals';
import { type Break, gapsBetween, isOverLimit, type LimitOfBreak } from '../../wear/days/breaks';
import { timeSeenFrom } from '../../wear/days/labels';
import type { WearView } from '../../wear/view';
import { medianOf } from '../numbers';
import { dotted } from '../wording';

export type { Break };

export interface DayOfBreaks {
  day: DayTotal;
  /** Those that began on this day. */
  breaks: Break[];
}

export interface BreakHabits {
  /** The days whose breaks are known. Every daily figure is divided by these alone. */
  days: DayOfBreaks[];
  breaks: Break[];
  medianMs: number | null;
  /** Gaps with no wear that were left out as missing data. */
  unloggedGaps: number;
}

/** Out at 22:20 with no In by morning is more likely a forgotten tap than a break, so only one that ended has a length. */
function isFinishedBreak({ kind, isRunning }: Break): boolean {
  return kind === 'break' && !isRunning;
}

/** An estimated or unconfirmed day with no break does not show that none was taken. */
function isKnown({ day, breaks }: DayOfBreaks): boolean {
  return !day.byNight && (day.kind === 'tapped' || breaks.length > 0);
}

export function breakHabits(view: WearView, totals: DayTotal[]): BreakHabits {
  const byDate = new Map(totals.map((day): [string, DayOfBreaks] => [day.date, { day, breaks: [] }]));
  const all = totals.length > 0 ? gapsBetween(view, totals[0].date, totals[totals.length - 1].date) : [];
  const gaps = all.filter(({ date }) => byDate.has(date));
  const breaks = gaps.filter(isFinishedBreak);
  for (const gap of breaks) byDate.get(gap.date)?.breaks.push(gap);
  return {
    days: [...byDate.values()].filter(isKnown),
    breaks,
    medianMs: breaks.length > 0 ? medianOf(breaks.map(({ lengthMs }) => lengthMs)) : null,
    unloggedGaps: gaps.filter(({ kind }) => kind === 'unlogged').length,
  };
}

export function countOverLimit({ breaks }: { breaks: Break[] }, limitOf: LimitOfBreak): number {
  return breaks.filter((gap) => isOverLimit(gap, limitOf)).length;
}

/** A break across midnight is counted by the day on which it began, and only mentioned by the next. */
export function breaksLine({ breaks, date }: WearDay, conventions: Conventions): string | null {
  const finished = breaks.filter(isFinishedBreak);
  const lengths = finished.filter((gap) => gap.date === date).map(({ lengthMs }) => lengthMs);
  const longest = formatBriefDuration(Math.max(0, ...lengths));
  const own = lengths.length === 1 ? `1 break of ${longest}` : `${lengths.length} breaks, longest ${longest}`;
  const carried = finished.find((gap) => gap.date < date && gap.onDay.to - gap.onDay.from >= MINUTE)?.onDay;
  const running = breaks.find((gap) => gap.kind === 'break' && !isFinishedBreak(gap));
  return dotted(
    lengths.length > 0 && own,
    !!carried && `${formatBriefDuration(carried.to - carried.from)} out from the night before`,
    !!running && `Out since ${timeSeenFrom(date, running.start, running.zone, conventions)}`,
  );
}
