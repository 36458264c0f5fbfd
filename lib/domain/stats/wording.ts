import { type Phrase, t } from '../language';
import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatNearDate } from '../time/format';
import { MINUTE, wholeMinutes } from '../time/units';
import { NOT_COUNTED_LABELS } from '../treatment/wording';
import { TONE_NAMES } from '../wear/days/goal';
import type { DayTotal } from '../wear/days/totals';
import { countOf } from '../wording';
import type { Bar, LeftOut, Standing, Verdict } from './periods/bars';
import type { ChartPage } from './periods/paging';
import type { DateRange, Grain } from './periods/periods';

export const NO_FIGURE = '–';

export const STANDING_NAMES: Record<Standing, Phrase> = {
  ...TONE_NAMES,
  travel: () => t('Cut short by travel'),
  running: () => t('In progress'),
  unlogged: () => t('No wear logged'),
  'not-counted': () => t('Not counted'),
  ahead: () => t('Still to come'),
};

/** For a key, which has one line. */
export const KEY_NAMES: Record<Verdict, string> = { met: 'Met', close: 'Close', under: 'Under', travel: 'Travel day' };

export const LEFT_OUT_NAMES: Record<LeftOut, Phrase> = {
  ...NOT_COUNTED_LABELS,
  switch: () => t('Changeover day'),
  'other-series': () => t('Not shown'),
};

const LEFT_OUT_LINES: Record<LeftOut, string> = {
  'before-start': 'This was before your plan, so it is not counted',
  'before-first-log': 'This was before your first full day, so it is not counted',
  pause: 'Your treatment was paused, so this is not counted',
  untracked: 'This was not tracked, so it is not counted',
  switch: 'You changed between full days and nights, so this is not counted',
  'night-off': 'This was one of your nights off',
  'other-series': 'This belongs to another part of your treatment',
};

export function standingName({ standing, leftOut }: Bar): string {
  return standing === 'not-counted' && leftOut ? LEFT_OUT_NAMES[leftOut]() : STANDING_NAMES[standing]();
}

export function unitOf({ byNight }: { byNight: boolean }): 'night' | 'day' {
  return byNight ? 'night' : 'day';
}

/** Joins the parts that are there with dots. Null when none is. */
export function dotted(...parts: (string | null | false)[]): string | null {
  return parts.filter(Boolean).join(' · ') || null;
}

export function streakLength(days: DayTotal[]): string {
  return countOf(days.length, unitOf({ byNight: days.length > 0 && days.every(({ byNight }) => byNight) }));
}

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

function formatMonth(date: LocalDate, conventions: Conventions): string {
  return `${formatDate(date, 'month', conventions)} ${date.slice(0, 4)}`;
}

export function periodName(period: DateRange, grain: Grain, today: LocalDate, conventions: Conventions): string {
  if (grain === 'month') return formatDate(period.first, 'monthAndYear', conventions);
  if (grain === 'week') return formatRange(period, today, conventions);
  const day = formatDate(period.first, 'withWeekday', conventions);
  return isRecent(period.first, today) ? day : `${day} ${period.first.slice(0, 4)}`;
}

/** A shortfall rounds up, so that a missed goal never reads as 0 m short and the two figures add up to the goal. */
export function distanceFromGoal({ wornMs, goalMs, met, standing, average, leftOut }: Bar): string {
  if (leftOut) return LEFT_OUT_LINES[leftOut];
  if (wornMs === null) return 'No complete day yet';
  if (standing === 'unlogged' || (average && wornMs === 0)) return STANDING_NAMES.unlogged();
  if (standing === 'travel') return 'Travel made this day too short for the goal';
  const minutes = Math.abs(wholeMinutes(wornMs) - wholeMinutes(goalMs));
  const hadSeveralGoals = average?.days.some((day) => day.goalMs !== goalMs);
  const goal = `the ${formatBriefDuration(goalMs)} ${hadSeveralGoals ? 'average goal' : 'goal'}`;
  if (met) return minutes === 0 ? `Met ${goal}` : `${formatBriefDuration(minutes * MINUTE)} over ${goal}`;
  // Most of what a day under way still lacks is time that has not come yet.
  if (standing === 'running' && !average) return `Still in progress, with a goal of ${formatBriefDuration(goalMs)}`;
  return `${formatBriefDuration(Math.max(1, minutes) * MINUTE)} short of ${goal}`;
}

function spokenVerdict({ standing, met, leftOut }: Bar): string {
  if (standing === 'running' && met) return 'goal met so far';
  const verdict = STANDING_NAMES[standing]().toLowerCase();
  const reason = standing === 'not-counted' && leftOut && leftOut !== 'untracked' && LEFT_OUT_NAMES[leftOut]();
  return reason ? `${reason.toLowerCase()}, ${verdict}` : verdict;
}

/** What a screen reader says for a bar. The bar's own duration is always the first one in it. */
export function spokenBar(bar: Bar, grain: Grain, conventions: Conventions, begun?: string): string {
  const { first, wornMs, standing, average, kind } = bar;
  const date = formatDate(first, grain === 'month' ? 'monthAndYear' : 'long', conventions);
  const name = grain === 'week' ? `Week from ${date}` : grain === 'day' && bar.byNight ? `Night of ${date}` : date;
  const parts = [
    wornMs !== null && `${formatDuration(wornMs)}${average ? ` a ${unitOf(bar)}` : ''}`,
    wornMs === null && standing === 'running' ? 'no complete day yet' : spokenVerdict(bar),
    kind === 'estimated' && kind,
    average ? average.unconfirmedDays > 0 && `${average.unconfirmedDays} unconfirmed` : kind === 'unconfirmed' && kind,
    begun && `${average ? 'start' : 'first day'} of ${begun.toLowerCase()}`,
  ];
  return `${name}: ${parts.filter(Boolean).join(', ')}`;
}

/** The heading over a page of bars. */
export function pageName(page: ChartPage, today: LocalDate, conventions: Conventions): string {
  if (page.grain === 'month') return `${formatMonth(page.first, conventions)} – ${formatMonth(page.last, conventions)}`;
  return formatRange(page, today, conventions);
}
