import { addDays, type LocalDate, type Weekday } from '../time/dates';
import { type Average, averageBetween, averageOf, trailingAverage } from '../wear/averages';
import { goalOn } from '../wear/goal';
import { type DayTotal, dayTotals } from '../wear/totals';
import type { WearView } from '../wear/view';
import { type DateRange, earlierOf, type Grain, includesDate, periodsIn } from './periods';

/** Only `met` and `missed` are verdicts. A period that is unfinished, unlogged or outside the plan gets none. */
export type Standing = 'met' | 'missed' | 'running' | 'unlogged' | 'before-plan' | 'ahead';

export interface Bar extends DateRange {
  /** A day's total, or the daily average of a week or month. Null when there is no day to take it from. */
  wornMs: number | null;
  /** For a week or month in which the goal changed, the average of its counted days' goals. */
  goalMs: number;
  met: boolean;
  standing: Standing;
  /** The days behind a week or month. */
  average: Average | null;
}

export const ROLLING_DAYS = 7;

function standingOf(view: WearView, { first, last }: DateRange, wornMs: number | null, met: boolean): Standing {
  if (first > view.today && !wornMs) return 'ahead';
  if (last >= view.today) return 'running';
  if (last < view.plan.startDate) return 'before-plan';
  if (!wornMs) return 'unlogged';
  return met ? 'met' : 'missed';
}

export function dayBar(view: WearView, { date, wornMs, goalMs, met }: DayTotal): Bar {
  const period = { first: date, last: date };
  return { ...period, wornMs, goalMs, met, standing: standingOf(view, period, wornMs, met), average: null };
}

/** The average of the period's complete days since the plan start, so that the goal line means what it does on a day. */
export function averageBar(view: WearView, { first, last }: DateRange): Bar & { average: Average } {
  const average = averageBetween(view, first, last);
  const { days, sumMs, averageMs } = average;
  const goalSumMs = days.reduce((sum, { goalMs }) => sum + goalMs, 0);
  const goalMs = days.length > 0 ? goalSumMs / days.length : goalOn(view.plan, earlierOf(last, view.today));
  const met = days.length > 0 && sumMs >= goalSumMs;
  const standing = standingOf(view, { first, last }, averageMs, met);
  return { first, last, wornMs: averageMs, goalMs, met, standing, average };
}

export function barsIn(view: WearView, range: DateRange, grain: Grain, firstWeekday: Weekday): Bar[] {
  if (grain === 'day') return dayTotals(view, range.first, range.last).map((day) => dayBar(view, day));
  return periodsIn(range, grain, firstWeekday).map((period) => averageBar(view, period));
}

/** What the 7-day card read on the morning after that date. Null until the date is complete and some wear counts. */
export function rollingAverageOn(view: WearView, date: LocalDate): number | null {
  if (date > addDays(view.today, -1)) return null;
  return trailingAverage(view, ROLLING_DAYS, date).averageMs || null;
}

export interface Chart {
  bars: Bar[];
  /** The rolling average at each day. Weeks and months have none. */
  averages: (number | null)[];
  /** Over every counted day of the range. */
  overall: Average;
}

export function chartOf(view: WearView, range: DateRange, grain: Grain, firstWeekday: Weekday): Chart {
  const bars = barsIn(view, range, grain, firstWeekday);
  if (grain !== 'day')
    return { bars, averages: [], overall: averageOf(bars.flatMap(({ average }) => average?.days ?? [])) };
  // One pass over the sessions serves every window of seven days.
  const counted = averageBetween(view, addDays(range.first, 1 - ROLLING_DAYS), range.last).days;
  const averages = bars.map(({ first }) => {
    const end = counted.findIndex(({ date }) => date === first) + 1;
    return averageOf(counted.slice(Math.max(0, end - ROLLING_DAYS), end)).averageMs || null;
  });
  return { bars, averages, overall: averageOf(counted.filter(({ date }) => date >= range.first)) };
}

/** The bar of the chosen date, or else the latest with something to read. */
export function barToRead(bars: Bar[], chosen: LocalDate | null): Bar {
  const latestFirst = bars.filter(({ standing }) => standing !== 'ahead').reverse();
  const picked = chosen === null ? undefined : latestFirst.find((bar) => includesDate(bar, chosen));
  return picked ?? latestFirst.find(({ wornMs }) => wornMs) ?? latestFirst[0] ?? bars[0];
}
