/** Looks for patterns in a wearer's breaks, and finds none unless the days really show one. */
import { isWeekend, type Weekday, weekdayOf } from '../../time/dates';
import { MINUTE } from '../../time/units';
import { dayBounds, wallTimeAt } from '../../time/zones';
import type { Break, BreakHabits, DayOfBreaks } from './breaks';
import { meanOf, medianOf, sumOf } from '../numbers';

/** Each runs until the next begins. */
export const PARTS_OF_DAY = [
  { key: 'morning', fromHour: 5 },
  { key: 'midday', fromHour: 11 },
  { key: 'afternoon', fromHour: 15 },
  { key: 'evening', fromHour: 17 },
  { key: 'night', fromHour: 22 },
] as const;

export type PartOfDay = (typeof PARTS_OF_DAY)[number];

/** A pattern needs this many days on each side of a comparison. */
export const FEWEST_DAYS = 3;
const CUTS_MIN = [5, 10, 15, 20, 30, 45, 60];

/** A break goes whole to the part that holds its middle, so a dinner from 18:30 to 19:30 is never halved. */
function partOf({ from, to, zone }: Break): PartOfDay {
  const hour = wallTimeAt((from + to) / 2, zone).minuteOfDay / 60;
  return PARTS_OF_DAY.findLast(({ fromHour }) => fromHour <= hour) ?? PARTS_OF_DAY[PARTS_OF_DAY.length - 1];
}

function breaksIn({ breaks }: DayOfBreaks, part: PartOfDay): Break[] {
  return breaks.filter((gap) => partOf(gap) === part);
}

function timeOut(breaks: Break[]): number {
  return sumOf(breaks.map(({ lengthMs }) => lengthMs));
}

/** For each part of the day, its time out on each day. */
export function outByPart({ days }: BreakHabits): number[][] {
  return PARTS_OF_DAY.map((part) => days.map((day) => timeOut(breaksIn(day, part))));
}

/** For each weekday from Sunday, the time out on each such day. */
export function outByWeekday({ days }: BreakHabits): number[][] {
  const samples = Array.from({ length: 7 }, (): number[] => []);
  for (const { day, breaks } of days) samples[weekdayOf(day.date)].push(timeOut(breaks));
  return samples;
}

/**
 * Whether one set of days is clearly higher than another. The mean and the median must both lead, so that one long
 * break is no habit, and the lead must be so many standard errors, so that day-to-day scatter is none either.
 */
function isClearlyHigher(higher: number[], lower: number[], leadMs: number, standardErrors: number): boolean {
  if (Math.min(higher.length, lower.length) < FEWEST_DAYS) return false;
  const squares = (values: number[], mean = meanOf(values)): number => sumOf(values.map((ms) => (ms - mean) ** 2));
  const variance = (squares(higher) + squares(lower)) / (higher.length + lower.length - 2);
  const standardError = Math.sqrt(variance * (1 / higher.length + 1 / lower.length));
  return (
    medianOf(higher) - medianOf(lower) >= leadMs &&
    meanOf(higher) - meanOf(lower) >= Math.max(leadMs, standardErrors * standardError)
  );
}

function highestFirst(samples: number[][]): number[][] {
  return samples.filter(({ length }) => length > 0).sort((a, b) => meanOf(b) - meanOf(a));
}

interface LeadingPart {
  first: number;
  second: number;
  /** Whether the first is ahead by habit, only through its longest day, or by too little to tell. */
  lead: 'habit' | 'one-day' | 'level';
}

/** The two parts of the day with the most time out. It goes by their means, as the bars beside it do. */
export function leadingPart(samples: number[][]): LeadingPart {
  const [first, second] = highestFirst(samples);
  const leads = (days: number[]): boolean => meanOf(days) - meanOf(second) >= 5 * MINUTE;
  const butLongest = [...first].sort((a, b) => b - a).slice(1);
  const lead = !leads(first) ? 'level' : meanOf(butLongest) > meanOf(second) ? 'habit' : 'one-day';
  return { first: samples.indexOf(first), second: samples.indexOf(second), lead };
}

/** One weekday, the two of the weekend, or none. One of seven is often highest by chance, so it needs a wider lead. */
export function weekdaysThatStandOut(samples: number[][]): Weekday[] {
  const leadMs = 15 * MINUTE;
  const [first, ...others] = highestFirst(samples);
  if (others.length === 0) return [];
  const weekend = [...samples.keys()].filter(isWeekend);
  const week = samples.filter((_, weekday) => !isWeekend(weekday)).flat();
  const weekendSamples = weekend.map((weekday) => samples[weekday]);
  const bothLead = weekendSamples.every((sample) => meanOf(sample) - meanOf(week) >= leadMs);
  if (bothLead && weekendSamples.includes(first) && isClearlyHigher(weekendSamples.flat(), week, leadMs, 2.5))
    return weekend;
  const leadsAll = meanOf(first) - meanOf(others[0]) >= leadMs;
  return leadsAll && isClearlyHigher(first, others.flat(), leadMs, 3.5) ? [samples.indexOf(first)] : [];
}

interface SmallerBreak {
  part: PartOfDay;
  cutMs: number;
  /** Missed days that would have met their goal. */
  gainedDays: number;
}

/** The smallest cut to one part of the day that would have won half of the missed days, or else the most of them. */
export function cutThatClosesTheGap({ days }: BreakHabits): SmallerBreak | null {
  const missed = days.filter(({ day }) => !day.met);
  const options = PARTS_OF_DAY.flatMap((part) => {
    // What runs past midnight would add to the next day, and not to this one.
    const spare = missed.map((own) =>
      sumOf(breaksIn(own, part).map(({ from, to, date, zone }) => Math.min(to, dayBounds(date, zone).to) - from)),
    );
    return CUTS_MIN.map((minutes) => {
      const cutMs = minutes * MINUTE;
      const gained = missed.filter(({ day }, index) => spare[index] >= cutMs && day.wornMs + cutMs >= day.goalMs);
      return { part, cutMs, gainedDays: gained.length, outMs: sumOf(spare) };
    });
  });
  const worth = ({ gainedDays }: SmallerBreak): number => Math.min(gainedDays, Math.ceil(missed.length / 2));
  const [{ part, cutMs, gainedDays }] = options.sort(
    (a, b) => worth(b) - worth(a) || a.cutMs - b.cutMs || b.gainedDays - a.gainedDays || b.outMs - a.outMs,
  );
  return gainedDays > 0 ? { part, cutMs, gainedDays } : null;
}
