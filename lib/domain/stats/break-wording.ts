import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatMinuteOfDay } from '../time/format';
import { MINUTE } from '../time/units';
import type { WearDay } from '../wear/day';
import { hourLabel } from '../wear/labels';
import { isUnloggedGap } from '../wear/gaps';
import { countOf } from '../wording';
import type { BreakHabits } from './breaks';
import { NO_FIGURE } from './wording';

export interface OutChart {
  /** What the tallest bar says, as a sentence. */
  finding: string;
  columns: { ms: number; value: string; spoken: string }[];
  /** Spread evenly under the columns. */
  labels: string[];
}

const A_SUNDAY: LocalDate = '2023-01-01';

export function breaksLine({ breaks }: WearDay): string | null {
  const lengths = breaks.filter((gap) => !isUnloggedGap(gap)).map(({ start, end }) => end - start);
  if (lengths.length === 0) return null;
  const longest = formatBriefDuration(Math.max(...lengths));
  return lengths.length === 1 ? `1 break of ${longest}` : `${lengths.length} breaks, longest ${longest}`;
}

export function breaksPerDay({ count, loggedDays }: BreakHabits): string {
  if (loggedDays === 0) return NO_FIGURE;
  const tenths = Math.round((count * 10) / loggedDays);
  return tenths === 0 && count > 0 ? '<0.1' : String(tenths / 10);
}

/** What the figures rest on, or why there are none. */
export function habitsBasis({ count, loggedDays, unloggedGaps }: BreakHabits, planLimitMin: number): string {
  if (loggedDays === 0) return 'Your breaks show here once a complete day in this range has some wear logged.';
  const days = countOf(loggedDays, 'logged day');
  const basis =
    count === 0
      ? `No break on ${days}.`
      : `From ${countOf(count, 'break')} on ${days}, up to yesterday. Your limit is ${formatBriefDuration(planLimitMin * MINUTE)}.`;
  const gaps = `${countOf(unloggedGaps, 'gap')} of a day or more ${unloggedGaps === 1 ? 'is' : 'are'} left out as unlogged.`;
  return unloggedGaps === 0 ? basis : `${basis} ${gaps}`;
}

function outTime(ms: number): string {
  return ms > 0 && ms < MINUTE ? 'under 1 m' : formatBriefDuration(ms);
}

function outChart(entries: { when: string; ms: number | null }[], labels: string[]): OutChart {
  const peak = entries.reduce((most, entry) => ((entry.ms ?? 0) > (most.ms ?? 0) ? entry : most));
  const columns = entries.map(({ when, ms }) => ({
    ms: ms ?? 0,
    value: ms === null ? NO_FIGURE : formatBriefDuration(ms).replace(/( h \d+) m$/, '$1'),
    spoken: ms === null ? `Nothing logged ${when}` : `Out for ${outTime(ms)} ${when}, on average`,
  }));
  return { finding: `Out the most ${peak.when}: ${outTime(peak.ms ?? 0)} on average.`, columns, labels };
}

export function outByHourChart({ outByHour }: BreakHabits, conventions: Conventions): OutChart {
  const clock = (hour: number): string => formatMinuteOfDay(hour * 60, conventions);
  const entries = outByHour.map((ms, hour) => ({ when: `from ${clock(hour)} to ${clock(hour + 1)}`, ms }));
  return outChart(
    entries,
    [0, 6, 12, 18].map((hour) => hourLabel(hour, conventions)),
  );
}

export function outByWeekdayChart({ outByWeekday }: BreakHabits, conventions: Conventions): OutChart {
  const weekdays = outByWeekday.map((_, index) => (conventions.firstWeekday + index) % 7);
  const named = (weekday: number, style: 'long' | 'weekday'): string =>
    formatDate(addDays(A_SUNDAY, weekday), style, conventions).split(/\W/)[0];
  return outChart(
    weekdays.map((weekday) => ({ when: `on ${named(weekday, 'long')}s`, ms: outByWeekday[weekday] })),
    weekdays.map((weekday) => named(weekday, 'weekday')),
  );
}
