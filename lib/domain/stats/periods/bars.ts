/** What each bar of a chart stands for: one day's total, or the average of a week's or month's counted days. */
import { addDays, earlierOf, laterOf, type LocalDate, type Weekday } from '../../time/dates';
import { type NotCounted, treatmentOn } from '../../treatment/day';
import { type Average, averageOf, countedDays, trailingAverage } from '../../wear/days/averages';
import { GOAL_TONES, goalTone } from '../../wear/days/goal';
import { type DayKind, type DayTotal, dayTotalOn, dayTotals } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { type DateRange, type Grain, includesDate, periodsIn, rangeUntil } from './periods';

/** How a finished day or period went. `travel` is a day that a flight made too short for its goal. */
export const VERDICTS = [...GOAL_TONES, 'travel'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** A period that is unfinished, unlogged or not counted gets no verdict. */
export type Standing = Verdict | 'running' | 'unlogged' | 'not-counted' | 'ahead';

export function isVerdict(standing: string): standing is Verdict {
  return VERDICTS.some((verdict) => verdict === standing);
}

export type LeftOut = NotCounted | 'other-series';

export interface Bar extends DateRange {
  /** A day's total, or the daily average of a week or month. Null when there is no day to take it from. */
  wornMs: number | null;
  /** For a week or month in which the goal changed, the average of its counted days' goals. */
  goalMs: number;
  met: boolean;
  standing: Standing;
  /** For a week or month, the kind of most of its logged days. */
  kind: DayKind;
  byNight: boolean;
  /** Why none of it is in the averages. */
  leftOut: LeftOut | null;
  /** The days behind a week or month. */
  average: Average | null;
}

export const ROLLING_DAYS = 7;

/** The date itself, unless the view keeps to a series that it lies outside. */
function nearestInView({ onlySeries }: WearView, date: LocalDate): LocalDate {
  if (!onlySeries) return date;
  const { first, last } = rangeUntil(onlySeries, date);
  return laterOf(first, last);
}

/** A date of another series borrows the goal of this one, so that it does not stretch the chart's axis. */
function termsOn(view: WearView, { date, notCounted }: DayTotal): Pick<Bar, 'goalMs' | 'byNight' | 'leftOut'> {
  const nearest = nearestInView(view, date);
  const { goalMs, byNight } = treatmentOn(view.treatment, nearest);
  return { goalMs, byNight, leftOut: nearest === date ? notCounted : 'other-series' };
}

/** Days off, and days of which nothing is known. Wear from before the figures begin, or on a changeover, is still drawn, in outline. */
export function isBlank({ leftOut }: Pick<Bar, 'leftOut'>): boolean {
  return leftOut !== null && leftOut !== 'before-start' && leftOut !== 'before-first-log' && leftOut !== 'switch';
}

function standingOf({ currentDate }: WearView, bar: Omit<Bar, 'standing'>, isCutShort = false): Standing {
  if (bar.first > currentDate && !bar.wornMs) return 'ahead';
  if (bar.last >= currentDate && !isBlank(bar)) return 'running';
  if (bar.leftOut) return 'not-counted';
  if (!bar.wornMs) return 'unlogged';
  return isCutShort ? 'travel' : goalTone(bar.wornMs, bar.goalMs);
}

/** The verdict to draw. Wear that is still to be confirmed gets none, though it counts. */
export function verdictOf({ standing, kind }: Bar): Verdict | null {
  return isVerdict(standing) && kind !== 'unconfirmed' ? standing : null;
}

export function dayBar(view: WearView, total: DayTotal): Bar {
  const { date, wornMs, met, kind } = total;
  const bar = { first: date, last: date, wornMs, met, kind, ...termsOn(view, total), average: null };
  return { ...bar, standing: standingOf(view, bar, total.isCutShort) };
}

function usualKind({ loggedDays, estimatedDays, unconfirmedDays }: Average): DayKind {
  if (loggedDays === 0) return 'empty';
  if (2 * (estimatedDays + unconfirmedDays) <= loggedDays) return 'tapped';
  return unconfirmedDays > estimatedDays ? 'unconfirmed' : 'estimated';
}

/** A week or month that has both full days and nights goes by whichever it has more of. */
function periodAverage(counted: DayTotal[]): Average {
  return averageOf(counted, 2 * counted.filter(({ byNight }) => byNight).length > counted.length);
}

/** The average of the period's counted days, so that the goal line means what it does on a day. */
export function averageBar(
  view: WearView,
  { first, last }: DateRange,
  average = periodAverage(countedDays(view, first, last)),
): Bar & { average: Average } {
  const { days, sumMs, averageMs, byNight } = average;
  const goalSumMs = days.reduce((sum, { goalMs }) => sum + goalMs, 0);
  const latest = laterOf(first, earlierOf(last, nearestInView(view, view.currentDate)));
  const terms =
    days.length > 0
      ? { goalMs: goalSumMs / days.length, byNight, leftOut: null }
      : termsOn(view, dayTotalOn(view, latest));
  const met = days.length > 0 && sumMs >= goalSumMs;
  const bar = { first, last, wornMs: averageMs, met, kind: usualKind(average), ...terms, average };
  return { ...bar, standing: standingOf(view, { ...bar, last: latest }) };
}

export function barsIn(view: WearView, range: DateRange, grain: Grain, firstWeekday: Weekday): Bar[] {
  if (grain === 'day') return dayTotals(view, range.first, range.last).map((day) => dayBar(view, day));
  return periodsIn(range, grain, firstWeekday).map((period) => averageBar(view, period));
}

function averageEndingOn(date: LocalDate, { days, averageMs }: Average): number | null {
  return (days.at(-1)?.date === date && averageMs) || null;
}

/** What the 7-day card read on the morning after that date. Null unless the date is complete and counts. */
export function rollingAverageOn(view: WearView, date: LocalDate): number | null {
  return averageEndingOn(date, trailingAverage(view, ROLLING_DAYS, date));
}

export interface Chart {
  bars: Bar[];
  /** The rolling average at each day. Weeks and months have none. */
  averages: (number | null)[];
  /** Over the counted days of the range. */
  overall: Average;
  /** In a range that has both full days and nights, over those that `overall` leaves out. */
  unlike: Average;
}

export function chartOf(view: WearView, range: DateRange, grain: Grain, firstWeekday: Weekday): Chart {
  const counted = countedDays(view, addDays(range.first, 1 - ROLLING_DAYS), range.last);
  const bars = barsIn(view, range, grain, firstWeekday);
  const averageOver = (part: DateRange, byNight?: boolean): Average =>
    averageOf(
      counted.filter(({ date }) => includesDate(part, date)),
      byNight,
    );
  const averages = (grain === 'day' ? bars : []).map(({ last }) =>
    averageEndingOn(last, averageOver({ first: addDays(last, 1 - ROLLING_DAYS), last })),
  );
  const overall = averageOver(range);
  return { bars, averages, overall, unlike: averageOver(range, !overall.byNight) };
}

/** The bar of the chosen date, or else the latest with something to read. */
export function barToRead(bars: Bar[], chosen: LocalDate | null): Bar {
  const latestFirst = bars.filter(({ standing }) => standing !== 'ahead').reverse();
  const picked = chosen === null ? undefined : latestFirst.find((bar) => includesDate(bar, chosen));
  return picked ?? latestFirst.find((bar) => bar.wornMs && !isBlank(bar)) ?? latestFirst[0] ?? bars[0];
}
