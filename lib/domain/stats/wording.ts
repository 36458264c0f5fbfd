import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatNearDate } from '../time/format';
import { MINUTE, wholeMinutes } from '../time/units';
import type { Average } from '../wear/averages';
import type { WearView } from '../wear/view';
import { countOf } from '../wording';
import type { Bar, Standing } from './bars';
import type { ChartPage, ChartPlace } from './paging';
import type { DateRange, Grain } from './periods';

export const NO_FIGURE = '–';

export const STANDING_NAMES: Record<Standing, string> = {
  met: 'Goal met',
  missed: 'Under goal',
  running: 'In progress',
  unlogged: 'No wear logged',
  'before-plan': 'Before the plan',
  ahead: 'Still to come',
};

export function formatRate(percent: number | null): string {
  return percent === null ? NO_FIGURE : `${percent}%`;
}

export function formatFigure(ms: number | null): string {
  return ms === null ? NO_FIGURE : formatDuration(ms);
}

/** Within half a year, a date can mean only one day and needs no year. */
function isRecent(date: LocalDate, today: LocalDate): boolean {
  return date > addDays(today, -183);
}

/** `30 Dec – 5 Jan`, or `1 Jan – 14 Jan 2026`. */
export function formatRange({ first, last }: DateRange, today: LocalDate, conventions: Conventions): string {
  const recent = isRecent(first, today);
  const end = formatDate(last, recent ? 'short' : 'withYear', conventions);
  if (first === last) return end;
  return `${recent ? formatDate(first, 'short', conventions) : formatNearDate(first, last, conventions)} – ${end}`;
}

export function formatMonth(date: LocalDate, conventions: Conventions): string {
  return `${formatDate(date, 'month', conventions)} ${date.slice(0, 4)}`;
}

export function periodName(period: DateRange, grain: Grain, today: LocalDate, conventions: Conventions): string {
  if (grain === 'month') return formatDate(period.first, 'monthAndYear', conventions);
  if (grain === 'week') return formatRange(period, today, conventions);
  const day = formatDate(period.first, 'withWeekday', conventions);
  return isRecent(period.first, today) ? day : `${day} ${period.first.slice(0, 4)}`;
}

/** A shortfall rounds up, so that a missed goal never reads as 0 m short and the two figures add up to the goal. */
export function distanceFromGoal({ wornMs, goalMs, met, standing, average }: Bar): string {
  if (standing === 'before-plan') return 'Before your plan started, so not in the averages';
  if (wornMs === null) return 'No complete day yet';
  if (standing === 'unlogged' || (average && wornMs === 0)) return STANDING_NAMES.unlogged;
  const minutes = Math.abs(wholeMinutes(wornMs) - wholeMinutes(goalMs));
  const goal = `the ${formatBriefDuration(goalMs)} goal`;
  if (met) return minutes === 0 ? `Met ${goal}` : `${formatBriefDuration(minutes * MINUTE)} over ${goal}`;
  const shortfall = formatBriefDuration(Math.max(1, minutes) * MINUTE);
  return standing === 'running' && !average ? `${shortfall} under ${goal} so far` : `${shortfall} short of ${goal}`;
}

export function goalMetLine({ metDays, days }: Average): string {
  return `Goal met on ${metDays} of ${countOf(days.length, 'day')}`;
}

/** Null when every counted day has some wear. */
export function loggedCount({ days, loggedDays }: Average): string | null {
  return loggedDays === days.length ? null : `${loggedDays} of ${countOf(days.length, 'day')} logged`;
}

export function loggedDaysLine(average: Average): string | null {
  const { loggedDays, sumMs } = average;
  const logged = loggedCount(average);
  return logged && loggedDays > 0 ? `${logged} · ${formatDuration(sumMs / loggedDays)} on logged days` : logged;
}

/** Why an average has no figure, or rests on fewer days than its name says. */
export function coverageLine(
  view: WearView,
  average: Average,
  length: number,
  conventions: Conventions,
): string | null {
  const { today, plan } = view;
  if (plan.startDate > today) return `Your plan starts on ${formatNearDate(plan.startDate, today, conventions)}`;
  if (average.days.length === 0) return 'Starts tomorrow, once today is complete';
  const logged = loggedDaysLine(average);
  if (average.loggedDays === 0 && view.firstLogged === today) return `${logged} · today counts from tomorrow`;
  const counted = average.days.length;
  return logged ?? (counted < length ? `Your first ${counted === 1 ? 'day' : `${counted} days`}` : null);
}

/** What a screen reader says for a bar. The bar's own duration is always the first one in it. */
export function spokenBar(bar: Bar, grain: Grain, conventions: Conventions, startedAligner?: number): string {
  const { first, wornMs, standing, average } = bar;
  const date = formatDate(first, grain === 'month' ? 'monthAndYear' : 'long', conventions);
  const name = grain === 'week' ? `Week from ${date}` : date;
  if (wornMs === null) return `${name}: ${standing === 'running' ? 'no complete day yet' : 'before the plan'}`;
  const figure = `${formatDuration(wornMs)}${average ? ' a day' : ''}`;
  const verdict = standing === 'running' && bar.met ? 'goal met so far' : STANDING_NAMES[standing].toLowerCase();
  return `${name}: ${figure}, ${verdict}${startedAligner ? `, first day of aligner ${startedAligner}` : ''}`;
}

/** The heading over a page of bars. An opened week or month goes by its own name. */
export function pageName(page: DateRange, place: ChartPlace, today: LocalDate, conventions: Conventions): string {
  if (place.opened) return periodName(page, place.tab, today, conventions);
  if (place.tab === 'month') return `${formatMonth(page.first, conventions)} – ${formatMonth(page.last, conventions)}`;
  return formatRange(page, today, conventions);
}

/** Under the heading: the daily average of the page's counted days. */
export function pageLine(view: WearView, average: Average, { hasLater }: ChartPage, conventions: Conventions): string {
  const { averageMs, days, sumMs, loggedDays } = average;
  const logged = loggedCount(average);
  // For someone who joined mid-treatment, months from before they began logging would bury the figure.
  const began = days[days.length - loggedDays]?.date;
  if (logged && began === view.firstLogged) {
    return `Average ${formatDuration(sumMs / loggedDays)} from ${formatDate(began, 'short', conventions)}`;
  }
  if (averageMs) return `Average ${formatDuration(averageMs)}${logged ? ` · ${logged}` : ' a day'}`;
  return logged ?? (hasLater ? STANDING_NAMES['before-plan'] : 'Nothing to average yet');
}

/** What a week's or month's average rests on. */
export function periodLines({ average, last }: Bar, grain: Grain, today: LocalDate): (string | null)[] {
  if (!average || average.loggedDays === 0) return [];
  const unfinished = last >= today ? `This ${grain} is unfinished, so today is left out` : null;
  return [goalMetLine(average), loggedDaysLine(average), unfinished];
}
