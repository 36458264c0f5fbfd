import { addDays, type LocalDate, type Weekday } from '../../time/dates';
import { type Conventions, formatBriefDuration, formatDate } from '../../time/format';
import { MINUTE } from '../../time/units';
import type { WearDay } from '../../wear/days/day';
import { countOf } from '../../wording';
import {
  cutThatClosesTheGap,
  FEWEST_DAYS,
  outByPart,
  outByWeekday,
  PARTS_OF_DAY,
  partThatStandsOut,
  weekdaysThatStandOut,
} from './patterns';
import type { BreakHabits } from './breaks';
import { meanOf } from '../numbers';
import { dotted, NO_FIGURE } from '../wording';

export interface OutEntry {
  label: string;
  ms: number;
  value: string;
  spoken: string;
  /** The finding is about this entry. */
  standsOut: boolean;
}

export interface OutChart {
  /** What the entries show, or that they show nothing clear. */
  finding: string;
  entries: OutEntry[];
}

const A_SUNDAY: LocalDate = '2023-01-01';

/** A break across midnight is counted by the day on which it began, and only mentioned by the next. */
export function breaksLine({ breaks, date }: WearDay): string | null {
  const real = breaks.filter(({ kind }) => kind === 'break');
  const lengths = real.filter((gap) => gap.date === date).map(({ lengthMs }) => lengthMs);
  const longest = formatBriefDuration(Math.max(0, ...lengths));
  const own = lengths.length === 1 ? `1 break of ${longest}` : `${lengths.length} breaks, longest ${longest}`;
  const carried = real.find((gap) => gap.date < date && gap.onDay.to - gap.onDay.from >= MINUTE)?.onDay;
  const rest = carried && `${formatBriefDuration(carried.to - carried.from)} out from the night before`;
  return dotted(lengths.length > 0 && own, rest ?? null);
}

export function breaksPerDay({ count, days }: BreakHabits): string {
  if (days.length === 0) return NO_FIGURE;
  const tenths = Math.round((count * 10) / days.length);
  return tenths === 0 && count > 0 ? '<0.1' : String(tenths / 10);
}

export function limitLine({ limits }: BreakHabits): string {
  return limits.length === 1
    ? `The limit was ${formatBriefDuration(limits[0] * MINUTE)}`
    : 'Each is held to the limit that it had';
}

/** What the figures rest on, or why there are none. */
export function habitsBasis(habits: BreakHabits): string {
  const { count, days, unloggedGaps } = habits;
  if (days.length === 0) return 'Your breaks show here once a complete day in this range has taps logged.';
  const known = `${countOf(days.length, 'day')} with times logged`;
  const basis =
    count === 0 ? `No break on ${known}.` : `From ${countOf(count, 'break')} on ${known}. ${limitLine(habits)}.`;
  const gaps = `${countOf(unloggedGaps, 'gap')} of a day or more ${unloggedGaps === 1 ? 'is' : 'are'} left out as unlogged.`;
  return unloggedGaps === 0 ? basis : `${basis} ${gaps}`;
}

/** Arithmetic about days that are over, and never advice. */
export function closingTheGapLine(habits: BreakHabits): string | null {
  const cut = cutThatClosesTheGap(habits);
  if (!cut) return null;
  const days = countOf(cut.gainedDays, 'more day');
  return `${formatBriefDuration(cut.cutMs)} less out ${cut.part.when} would have met your goal on ${days}.`;
}

function averageOut(sample: number[]): string {
  const ms = meanOf(sample);
  return ms > 0 && ms < MINUTE ? 'under 1 m' : formatBriefDuration(ms);
}

function entryOf(label: string, when: string, sample: number[], standsOut: boolean): OutEntry {
  if (sample.length === 0) return { label, ms: 0, value: NO_FIGURE, spoken: `Nothing logged ${when}`, standsOut };
  const ms = meanOf(sample);
  const value = formatBriefDuration(ms);
  return { label, ms, value, spoken: `Out for ${averageOut(sample)} ${when}, on average`, standsOut };
}

export function outByPartChart(habits: BreakHabits): OutChart {
  const samples = outByPart(habits);
  const peak = partThatStandsOut(samples);
  const noFinding =
    habits.days.length < FEWEST_DAYS ? 'Too few days to compare times of day.' : 'No single time of day clearly leads.';
  return {
    finding:
      peak === null
        ? noFinding
        : `Out the most ${PARTS_OF_DAY[peak].when}: ${averageOut(samples[peak])} a day on average.`,
    entries: PARTS_OF_DAY.map(({ name, when }, index) => entryOf(name, when, samples[index], index === peak)),
  };
}

export function outByWeekdayChart(habits: BreakHabits, conventions: Conventions): OutChart {
  const samples = outByWeekday(habits);
  const peaks = weekdaysThatStandOut(samples);
  const named = (weekday: Weekday, style: 'long' | 'weekday'): string =>
    formatDate(addDays(A_SUNDAY, weekday), style, conventions).split(/\W/)[0];
  const on = (weekday: Weekday): string => `on ${named(weekday, 'long')}s`;
  const entries = samples
    .map((_, index) => (conventions.firstWeekday + index) % 7)
    .map((weekday) => entryOf(named(weekday, 'weekday'), on(weekday), samples[weekday], peaks.includes(weekday)));
  if (peaks.length === 0) {
    const isEarly = samples.some(({ length }) => length < FEWEST_DAYS);
    return {
      finding: isEarly ? 'Too few days to compare weekdays.' : 'No single weekday clearly leads.',
      entries,
    };
  }
  const [high, rest] = [true, false].map((isPeak) =>
    averageOut(samples.filter((_, weekday) => peaks.includes(weekday) === isPeak).flat()),
  );
  const when = peaks.length === 1 ? on(peaks[0]) : 'at weekends';
  return { finding: `Out the most ${when}: ${high} on average, against ${rest} on other days.`, entries };
}
