/** A wearer's breaks, day by day and in sum. The screen, the report and the spreadsheet all count them here. */
import { t } from '../../language';
import { type Conventions, formatBriefDuration } from '../../time/format';
import { lengthOf } from '../../time/spans';
import { MINUTE } from '../../time/units';
import type { WearDay } from '../../wear/days/day';
import type { DayTotal } from '../../wear/days/totals';
import { type Break, gapsBetween, isListed, isOverLimit, type LimitOfBreak } from '../../wear/days/breaks';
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

/**
 * The breaks that began on a day, or null if they are not known.
 *
 * A day with a forgotten In after lunch still had a lunch, so a break with an estimated end counts, as it does in the
 * log. A day that was mostly filled in or imported shows nothing about breaks, unless one was tapped on it.
 * Out at 22:20 with no In by morning is more likely a forgotten tap than a break, so only one that has ended counts.
 */
function breaksOn({ date, kind, byNight }: DayTotal, gaps: Break[]): Break[] | null {
  const own = gaps.filter((gap) => gap.date === date && isListed(gap) && !gap.isRunning);
  return !byNight && (kind === 'tapped' || own.some((gap) => gap.kind === 'break')) ? own : null;
}

export function countEstimated(breaks: Break[]): number {
  return breaks.filter(({ kind }) => kind === 'estimated').length;
}

export function breakHabits(view: WearView, totals: DayTotal[]): BreakHabits {
  const byDate = new Map(totals.map(({ date }): [string, Break[]] => [date, []]));
  const all = totals.length > 0 ? gapsBetween(view, totals[0].date, totals[totals.length - 1].date) : [];
  const gaps = all.filter(({ date }) => byDate.has(date));
  for (const gap of gaps) byDate.get(gap.date)?.push(gap);
  const days = totals.flatMap((day) => {
    const breaks = breaksOn(day, byDate.get(day.date)!);
    return breaks ? { day, breaks } : [];
  });
  const breaks = days.flatMap((day) => day.breaks);
  return {
    days,
    breaks,
    medianMs: breaks.length > 0 ? medianOf(breaks.map(({ lengthMs }) => lengthMs)) : null,
    unloggedGaps: gaps.filter(({ kind }) => kind === 'unlogged').length,
  };
}

export function countOverLimit({ breaks }: { breaks: Break[] }, limitOf: LimitOfBreak): number {
  return breaks.filter((gap) => isOverLimit(gap, limitOf)).length;
}

export function estimatedBreaksLine(breaks: Break[]): string | null {
  const count = countEstimated(breaks);
  return count > 0 ? t('{count, plural, one {# estimated} other {# estimated}}', { count, context: 'breaks' }) : null;
}

/** A break across midnight is counted by the day on which it began, and only mentioned by the next. */
export function breaksLine(day: WearDay, conventions: Conventions): string | null {
  const { breaks, date } = day;
  const own = breaksOn(day, breaks) ?? [];
  const longest = formatBriefDuration(Math.max(0, ...own.map(({ lengthMs }) => lengthMs)));
  const tapped = breaks.filter(({ kind }) => kind === 'break');
  const running = tapped.find(({ isRunning }) => isRunning);
  const carried = tapped.find((gap) => gap !== running && gap.date < date && lengthOf([gap.onDay]) >= MINUTE)?.onDay;
  return dotted(
    own.length > 0 &&
      t('{breaks, plural, one {# break of {longest}} other {# breaks, longest {longest}}}', {
        breaks: own.length,
        longest,
      }),
    estimatedBreaksLine(own),
    !!carried &&
      t('{duration} out from the night before', { duration: formatBriefDuration(carried.to - carried.from) }),
    !!running && t('Out since {time}', { time: timeSeenFrom(date, running.from, running.zone, conventions) }),
  );
}
