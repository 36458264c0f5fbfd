import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatNearDate } from '../time/format';
import { MINUTE, wholeMinutes } from '../time/units';
import type { Average } from '../wear/averages';
import type { WearDay } from '../wear/day';
import { firstLoggedDate } from '../wear/totals';
import type { WearView } from '../wear/view';
import { countOf } from '../wording';
import type { Bar, Standing } from './bars';
import { type BreakHabits, isUnloggedGap } from './breaks';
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

export function formatFigure(ms: number | null): string {
  return ms === null ? NO_FIGURE : formatDuration(ms);
}

/** `30 Dec – 5 Jan`. The year is left out only where the range can mean nothing but the months just gone. */
export function formatRange({ first, last }: DateRange, today: LocalDate, conventions: Conventions): string {
  const isRecent = first > addDays(today, -183);
  const end = formatDate(last, isRecent ? 'short' : 'withYear', conventions);
  if (first === last) return end;
  return `${isRecent ? formatDate(first, 'short', conventions) : formatNearDate(first, last, conventions)} – ${end}`;
}

export function formatMonth(date: LocalDate, conventions: Conventions): string {
  return `${formatDate(date, 'month', conventions)} ${date.slice(0, 4)}`;
}

export function periodName(period: DateRange, grain: Grain, today: LocalDate, conventions: Conventions): string {
  if (grain === 'month') return formatDate(period.first, 'monthAndYear', conventions);
  const dates = formatRange(period, today, conventions);
  return grain === 'week' ? dates : `${formatDate(period.first, 'weekday', conventions)} ${dates}`;
}

/** A shortfall rounds up, so that a missed goal never reads as 0 m short and the two figures add up to the goal. */
export function distanceFromGoal({ wornMs, goalMs, met, standing, average }: Bar): string {
  if (wornMs === null || standing === 'unlogged' || standing === 'ahead') return STANDING_NAMES[standing];
  if (standing === 'before-plan') return 'Before your plan started';
  const minutes = Math.abs(wholeMinutes(wornMs) - wholeMinutes(goalMs));
  const goal = `the ${formatBriefDuration(goalMs)} goal`;
  if (met) return minutes === 0 ? `Met ${goal}` : `${formatBriefDuration(minutes * MINUTE)} over ${goal}`;
  const shortfall = formatBriefDuration(Math.max(1, minutes) * MINUTE);
  return standing === 'running' && !average ? `${shortfall} more to reach ${goal}` : `${shortfall} short of ${goal}`;
}

export function breaksLine({ breaks }: WearDay): string | null {
  const lengths = breaks.filter((gap) => !isUnloggedGap(gap)).map(({ start, end }) => end - start);
  if (lengths.length === 0) return null;
  const longest = formatBriefDuration(Math.max(...lengths));
  return lengths.length === 1 ? `1 break of ${longest}` : `${lengths.length} breaks, longest ${longest}`;
}

export function breaksPerDay({ count, loggedDays }: BreakHabits): string {
  return loggedDays === 0 ? NO_FIGURE : String(Math.round((count * 10) / loggedDays) / 10);
}

export function goalMetLine({ metDays, days }: Average): string {
  return `Goal met on ${metDays} of ${countOf(days.length, 'day')}`;
}

/** Null when every counted day has some wear. */
export function loggedDaysLine({ days, loggedDays, sumMs }: Average): string | null {
  if (loggedDays === days.length) return null;
  const logged = `${loggedDays} of ${countOf(days.length, 'day')} logged`;
  return loggedDays === 0 ? logged : `${logged} · ${formatDuration(sumMs / loggedDays)} on logged days`;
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
  if (average.loggedDays === 0 && firstLoggedDate(view) === today) return `${logged} · today counts from tomorrow`;
  return logged ?? (average.days.length < length ? `${countOf(average.days.length, 'day')} of your plan so far` : null);
}

/** What a screen reader says for a bar. The bar's own duration is always the first one in it. */
export function spokenBar(bar: Bar, grain: Grain, conventions: Conventions): string {
  const { first, wornMs, standing, average } = bar;
  const date = formatDate(first, grain === 'month' ? 'monthAndYear' : 'long', conventions);
  const name = grain === 'week' ? `Week from ${date}` : date;
  if (wornMs === null) return `${name}: ${standing === 'running' ? 'no complete day yet' : 'before the plan'}`;
  const figure = `${formatDuration(wornMs)}${average ? ' a day' : ''}`;
  const verdict = standing === 'running' && bar.met ? 'goal met so far' : STANDING_NAMES[standing].toLowerCase();
  return `${name}: ${figure}, ${verdict}`;
}

export function axisLabel({ first }: DateRange, grain: Grain, conventions: Conventions): string {
  return formatDate(first, grain === 'month' ? 'month' : 'short', conventions);
}
