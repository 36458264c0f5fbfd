import type { LimitOfBreak } from '../../wear/days/breaks';
import { addDays, type LocalDate, type Weekday } from '../../time/dates';
import { type Conventions, type DateStyle, formatBriefDuration, formatDate } from '../../time/format';
import { MINUTE } from '../../time/units';
import { countOf } from '../../wording';
import { FEWEST_DAYS, leadingPart, outByPart, outByWeekday, PARTS_OF_DAY, weekdaysThatStandOut } from './patterns';
import { type BreakHabits, countEstimated, countOverLimit } from './breaks';
import { meanOf } from '../numbers';
import { NO_FIGURE } from '../wording';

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

export function breaksPerDay({ breaks: { length: count }, days }: BreakHabits): string {
  if (days.length === 0) return NO_FIGURE;
  const tenths = Math.round((count * 10) / days.length);
  return tenths === 0 && count > 0 ? '<0.1' : String(tenths / 10);
}

export function limitLine({ breaks }: BreakHabits, limitOf: LimitOfBreak): string {
  const limits = [...new Set(breaks.map(limitOf))];
  return limits.length === 1
    ? `The limit was ${formatBriefDuration(limits[0] * MINUTE)}`
    : 'Each is held to the limit that it had';
}

/** What the figures rest on, or why there are none. */
export function habitsBasis(habits: BreakHabits, limitOf: LimitOfBreak): string {
  const { breaks, days, unloggedGaps } = habits;
  if (days.length === 0) return 'Your breaks show here after your first full day of taps.';
  const [count, known] = [countOf(breaks.length, 'break'), countOf(days.length, 'day')];
  const over = countOverLimit(habits, limitOf);
  const basis =
    breaks.length === 0
      ? `You logged no break in ${known}.`
      : over === 0
        ? `You took ${count} in ${known}, and never went over your limit.`
        : `You took ${count} in ${known}, and went over your limit ${countOf(over, 'time')}.`;
  const estimated = countEstimated(breaks);
  return [
    basis,
    estimated === 1 && 'One break has estimated times.',
    estimated > 1 && `${estimated} breaks have estimated times.`,
    unloggedGaps === 1 && 'One gap of a day or more is left out.',
    unloggedGaps > 1 && `${unloggedGaps} gaps of a day or more are left out.`,
  ]
    .filter(Boolean)
    .join(' ');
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
  const entries = (peak?: number): OutEntry[] =>
    PARTS_OF_DAY.map(({ name, when }, index) => entryOf(name, when, samples[index], index === peak));
  if (habits.days.length < FEWEST_DAYS) return { finding: 'Too few days to compare times of day.', entries: entries() };
  const { first, second, lead } = leadingPart(samples);
  const { when } = PARTS_OF_DAY[first];
  const findings = {
    habit: `You are out the most ${when}, for ${averageOut(samples[first])} a day.`,
    'one-day': `You were out the most ${when}, but only because of one day.`,
    level: `You are out about as long ${when} as ${PARTS_OF_DAY[second].when}.`,
  };
  return { finding: findings[lead], entries: entries(lead === 'level' ? undefined : first) };
}

export function outByWeekdayChart(habits: BreakHabits, conventions: Conventions): OutChart {
  const samples = outByWeekday(habits);
  const peaks = weekdaysThatStandOut(samples);
  const named = (weekday: Weekday, style: DateStyle): string =>
    formatDate(addDays(A_SUNDAY, weekday), style, conventions);
  const on = (weekday: Weekday): string => `on ${named(weekday, 'fullWeekday')}s`;
  const entries = samples
    .map((_, index) => (conventions.firstWeekday + index) % 7)
    .map((weekday) => entryOf(named(weekday, 'weekday'), on(weekday), samples[weekday], peaks.includes(weekday)));
  if (peaks.length === 0) {
    const isEarly = samples.some(({ length }) => length < FEWEST_DAYS);
    return {
      finding: isEarly ? 'Too few days to compare weekdays.' : 'No weekday stands out week after week.',
      entries,
    };
  }
  const [high, rest] = [true, false].map((isPeak) =>
    averageOut(samples.filter((_, weekday) => peaks.includes(weekday) === isPeak).flat()),
  );
  const when = peaks.length === 1 ? on(peaks[0]) : 'at weekends';
  return { finding: `You are out the most ${when}: ${high}, against ${rest} on other days.`, entries };
}
