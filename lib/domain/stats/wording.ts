import { type Phrase, t } from '../language';
import { addDays, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatDuration, formatNearDate } from '../time/format';
import { MINUTE, wholeMinutes } from '../time/units';
import { NOT_COUNTED_LABELS } from '../treatment/wording';
import { TONE_NAMES } from '../wear/days/goal';
import type { DayKind, DayTotal } from '../wear/days/totals';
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
export const KEY_NAMES: Record<Verdict, Phrase> = {
  met: () => t('Met', { context: 'chart key: the goal was met' }),
  close: () => t('Close', { context: 'chart key: close to the goal' }),
  under: () => t('Under', { context: 'chart key: under the goal' }),
  travel: () => t('Travel day'),
};

export const LEFT_OUT_NAMES: Record<LeftOut, Phrase> = {
  ...NOT_COUNTED_LABELS,
  switch: () => t('Changeover day'),
  'other-series': () => t('Not shown'),
};

const LEFT_OUT_LINES: Record<LeftOut, Phrase> = {
  'before-start': () => t('This was before your plan, so it is not counted'),
  'before-first-log': () => t('This was before your first full day, so it is not counted'),
  pause: () => t('Your treatment was paused, so this is not counted'),
  untracked: () => t('This was not tracked, so it is not counted'),
  switch: () => t('You changed between full days and nights, so this is not counted'),
  'night-off': () => t('This was one of your nights off'),
  'other-series': () => t('This belongs to another part of your treatment'),
};

const SPOKEN_STANDINGS: Record<Standing, Phrase> = {
  met: () => t('goal met'),
  close: () => t('close to goal'),
  under: () => t('under goal'),
  travel: () => t('cut short by travel'),
  running: () => t('in progress'),
  unlogged: () => t('no wear logged'),
  'not-counted': () => t('not counted'),
  ahead: () => t('still to come'),
};

const SPOKEN_LEFT_OUT: Record<LeftOut, Phrase> = {
  'before-start': () => t('before your plan, not counted'),
  'before-first-log': () => t('before you began logging, not counted'),
  pause: () => t('paused, not counted'),
  untracked: SPOKEN_STANDINGS['not-counted'],
  switch: () => t('changeover day, not counted'),
  'night-off': () => t('a night off, not counted'),
  'other-series': () => t('not shown, not counted'),
};

/** For the end of a line about one bar or day. */
export const DOUBT_NOTES: Partial<Record<DayKind, Phrase>> = {
  estimated: () => t('estimated'),
  unconfirmed: () => t('unconfirmed'),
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

/** `7 days`, `1 night`. */
export function lengthInWords(count: number, { byNight }: { byNight: boolean }): string {
  return byNight
    ? t('{nights, plural, one {# night} other {# nights}}', { nights: count })
    : t('{days, plural, one {# day} other {# days}}', { days: count });
}

export function streakLength(days: DayTotal[]): string {
  return lengthInWords(days.length, { byNight: days.length > 0 && days.every(({ byNight }) => byNight) });
}

export function estimatedCount(count: number): string {
  return t('{count, plural, one {# estimated} other {# estimated}}', { count, context: 'days or nights' });
}

export function unconfirmedCount(count: number): string {
  return t('{count, plural, one {# unconfirmed} other {# unconfirmed}}', { count, context: 'days or nights' });
}

/** `21 h 40 m a day`, `8 h a night`. */
export function perUnit(duration: string, of: { byNight: boolean }): string {
  return of.byNight ? t('{duration} a night', { duration }) : t('{duration} a day', { duration });
}

export function averageName({ byNight }: { byNight: boolean }): string {
  return byNight ? t('Nightly average') : t('Daily average');
}

export function trailingAverageName(length: number, of: { byNight: boolean }): string {
  return t('{unit, select, night {{length}-night average} other {{length}-day average}}', { unit: unitOf(of), length });
}

/** Goals in the order that they held. */
export function goalsInOrder(goals: string[]): string {
  return goals.reduce((earlier, later) => t('{earlier}, then {later}', { earlier, later, context: 'wear goals' }));
}

export function formatRate(percent: number | null): string {
  return percent === null ? NO_FIGURE : t('{percent}%', { percent });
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
  return t('{month} {year}', { month: formatDate(date, 'month', conventions), year: date.slice(0, 4) });
}

export function periodName(period: DateRange, grain: Grain, today: LocalDate, conventions: Conventions): string {
  if (grain === 'month') return formatDate(period.first, 'monthAndYear', conventions);
  if (grain === 'week') return formatRange(period, today, conventions);
  const day = formatDate(period.first, 'withWeekday', conventions);
  return isRecent(period.first, today) ? day : t('{date} {year}', { date: day, year: period.first.slice(0, 4) });
}

function goalInWords({ goalMs, average }: Bar): { goal: string; isAverage: boolean } {
  return { goal: formatBriefDuration(goalMs), isAverage: Boolean(average?.days.some((day) => day.goalMs !== goalMs)) };
}

/** A shortfall rounds up, so that a missed goal never reads as 0 m short and the two figures add up to the goal. */
export function distanceFromGoal(bar: Bar): string {
  const { wornMs, goalMs, met, standing, average, leftOut } = bar;
  if (leftOut) return LEFT_OUT_LINES[leftOut]();
  if (wornMs === null) return t('No complete day yet');
  if (standing === 'unlogged' || (average && wornMs === 0)) return STANDING_NAMES.unlogged();
  if (standing === 'travel') return t('Travel made this day too short for the goal');
  const minutes = Math.abs(wholeMinutes(wornMs) - wholeMinutes(goalMs));
  const { goal, isAverage } = goalInWords(bar);
  const gap = formatBriefDuration(Math.max(1, minutes) * MINUTE);
  if (met && minutes === 0)
    return isAverage ? t('Met the {goal} average goal', { goal }) : t('Met the {goal} goal', { goal });
  if (met)
    return isAverage
      ? t('{gap} over the {goal} average goal', { gap, goal })
      : t('{gap} over the {goal} goal', { gap, goal });
  // Most of what a day under way still lacks is time that has not come yet.
  if (standing === 'running' && !average) return t('Still in progress, with a goal of {goal}', { goal });
  return isAverage
    ? t('{gap} short of the {goal} average goal', { gap, goal })
    : t('{gap} short of the {goal} goal', { gap, goal });
}

/** The same for a week or month, whose figure is named as an average. */
export function averageFromGoal(bar: Bar): string {
  if (!bar.wornMs || bar.leftOut) return distanceFromGoal(bar);
  const average = averageName(bar);
  if (!bar.met || wholeMinutes(bar.wornMs) !== wholeMinutes(bar.goalMs)) return `${average}, ${distanceFromGoal(bar)}`;
  const { goal, isAverage } = goalInWords(bar);
  return isAverage
    ? t('{average}, met the {goal} average goal', { average, goal })
    : t('{average}, met the {goal} goal', { average, goal });
}

function spokenVerdict({ standing, met, leftOut, wornMs }: Bar): string {
  if (standing === 'running' && wornMs === null) return t('no complete day yet');
  if (standing === 'running' && met) return t('goal met so far');
  return standing === 'not-counted' && leftOut ? SPOKEN_LEFT_OUT[leftOut]() : SPOKEN_STANDINGS[standing]();
}

/** What a screen reader says for a bar. The bar's own duration is always the first one in it. */
export function spokenBar(bar: Bar, grain: Grain, conventions: Conventions, begun?: string): string {
  const { first, wornMs, average, kind } = bar;
  const date = formatDate(first, grain === 'month' ? 'monthAndYear' : 'long', conventions);
  const name =
    grain === 'week'
      ? t('Week from {date}', { date })
      : grain === 'day' && bar.byNight
        ? t('Night of {date}', { date })
        : date;
  const parts = [
    wornMs !== null && (average ? perUnit(formatDuration(wornMs), bar) : formatDuration(wornMs)),
    spokenVerdict(bar),
    (!average || kind === 'estimated') && DOUBT_NOTES[kind]?.(),
    average && average.unconfirmedDays > 0 && unconfirmedCount(average.unconfirmedDays),
    begun && (average ? t('start of {stage}', { stage: begun }) : t('first day of {stage}', { stage: begun })),
  ];
  return `${name}: ${parts.filter(Boolean).join(', ')}`;
}

/** The heading over a page of bars. */
export function pageName(page: ChartPage, today: LocalDate, conventions: Conventions): string {
  if (page.grain === 'month') return `${formatMonth(page.first, conventions)} – ${formatMonth(page.last, conventions)}`;
  return formatRange(page, today, conventions);
}
