/** The words that say what a figure rests on: how many days, and how many of them are estimates or in question. */
import { addDays, daysBetween, laterOf } from '../../time/dates';
import { type Conventions, formatDuration, formatNearDate } from '../../time/format';
import { treatmentOn } from '../../treatment/day';
import { type Average, countedDays, isOfFinishedSeries, lastCompleteDate } from '../../wear/days/averages';
import type { DayTotal } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { countOf } from '../../wording';
import { type Bar, type Chart, isBlank } from '../periods/bars';
import type { DateRange, Grain } from '../periods/periods';
import { dotted, formatFigure, STANDING_NAMES, unitOf } from '../wording';

/** `7 days`, `1 night`. */
export function divisorOf(average: Average): string {
  return countOf(average.days.length, unitOf(average));
}

export function goalMetLine(average: Average): string {
  return `Goal met on ${average.metDays} of ${divisorOf(average)}`;
}

/** Null when every counted day has some wear. */
export function loggedCount(average: Average): string | null {
  return average.loggedDays === average.days.length ? null : `${average.loggedDays} of ${divisorOf(average)} logged`;
}

export function loggedDaysLine(average: Average): string | null {
  const { loggedDays, sumMs } = average;
  const logged = loggedCount(average);
  if (!logged || loggedDays === 0) return logged;
  return `${logged} · ${formatDuration(sumMs / loggedDays)} on logged ${unitOf(average)}s`;
}

/** `2 estimated · 1 unconfirmed`, or null when there are neither. */
export function doubtLine(days: DayTotal[]): string | null {
  const counts = (['estimated', 'unconfirmed'] as const).map((kind) => {
    const { length } = days.filter((day) => day.kind === kind);
    return length > 0 && `${length} ${kind}`;
  });
  return dotted(...counts);
}

/** A card has room for one doubt, so it gives the one that the wearer can still answer. */
function mainDoubt(average: Average): string | null {
  const { unconfirmedDays, estimatedDays } = average;
  if (unconfirmedDays > 0) return `${countOf(unconfirmedDays, unitOf(average))} unconfirmed`;
  return estimatedDays > 0 ? `${countOf(estimatedDays, unitOf(average))} estimated` : null;
}

function whyNoFigure(view: WearView, length: number, conventions: Conventions): string {
  const { today, currentDate, countedFrom, treatment } = view;
  if (treatment.startDate > today)
    return `Your plan starts on ${formatNearDate(treatment.startDate, today, conventions)}`;
  const { notCounted, byNight } = treatmentOn(treatment, currentDate);
  const awaitsFirstLog = view.firstLogged === null && view.plan.countFrom === 'first-log';
  if (countedFrom > currentDate || awaitsFirstLog)
    return `Starts once your first full ${unitOf({ byNight })} is complete`;
  if (notCounted || isOfFinishedSeries(view)) return `None of the last ${length} days is counted`;
  return byNight ? 'Starts at noon, once this night is complete' : 'Starts tomorrow, once today is complete';
}

/** `3 days since you began` or `3 nights from 18 Jun`, for an average that is short only because its days begin there. */
function fewSoFarLine(view: WearView, average: Average, conventions: Conventions): string | null {
  const [{ date: first }] = average.days;
  const last = lastCompleteDate(view);
  if (daysBetween(first, last) + 1 !== average.days.length) return null;
  if (first === view.countedFrom && !isOfFinishedSeries(view)) return `${divisorOf(average)} since you began`;
  // The day of a changeover to nights is not counted, so such a series begins to count a day late.
  const begins =
    daysBetween(laterOf(view.countedFrom, treatmentOn(view.treatment, first).series.startDate), first) <= 1;
  return begins ? `${divisorOf(average)} from ${formatNearDate(first, view.today, conventions)}` : null;
}

/** Why an average has no figure, or rests on something less than its name says. */
export function coverageLine(
  view: WearView,
  average: Average,
  length: number,
  conventions: Conventions,
): string | null {
  const { days } = average;
  if (days.length === 0) return whyNoFigure(view, length, conventions);
  const logged = loggedCount(average);
  if (average.loggedDays === 0 && view.firstLogged === view.today) return `${logged} · today counts from tomorrow`;
  const counted = `${days.length} of ${length} ${unitOf(average)}s counted`;
  const doubt = mainDoubt(average);
  const few = days.length < length && (fewSoFarLine(view, average, conventions) ?? (!doubt && counted));
  return dotted(logged ?? few, doubt);
}

/** Under a chart's heading: the average of the page's counted days. */
export function pageLine({ overall, unlike, bars }: Chart): string {
  if (unlike.days.length > 0)
    return [unlike, overall].map((each) => `${formatFigure(each.averageMs)} a ${unitOf(each)}`).join(' · ');
  const logged = loggedCount(overall);
  if (overall.averageMs)
    return `Average ${formatDuration(overall.averageMs)}${logged ? ` · ${logged}` : ` a ${unitOf(overall)}`}`;
  const isUnderWay = bars.some(({ standing }) => standing === 'running');
  return logged ?? (isUnderWay ? 'Nothing to average yet' : STANDING_NAMES['not-counted']());
}

function leftOutLines(view: WearView, { first, last }: DateRange, average: Average): (string | false)[] {
  const counted = countedDays(view, first, last).length;
  const over = daysBetween(first, last < view.currentDate ? addDays(last, 1) : view.currentDate);
  const unlike = countOf(counted - average.days.length, average.byNight ? 'full day' : 'night');
  return [
    over > counted && `${countOf(over - counted, 'day')} not counted`,
    counted > average.days.length && `${unlike} left out, as nights and full days are never mixed`,
  ];
}

/** What a week's or month's average rests on. */
export function periodLines(view: WearView, bar: Bar, grain: Grain): (string | null | false)[] {
  const { average, standing } = bar;
  if (!average || average.loggedDays === 0) return [];
  return [
    goalMetLine(average),
    dotted(loggedDaysLine(average), doubtLine(average.days)),
    ...leftOutLines(view, bar, average),
    standing === 'running' && `This ${grain} is unfinished, so ${bar.byNight ? 'this night' : 'today'} is left out`,
  ];
}

/** Null for a day that was tapped, is empty or is off. */
export function dayKindLine(bar: Bar): string | null {
  if (isBlank(bar)) return null;
  if (bar.kind === 'estimated') return `Estimated: most of this ${unitOf(bar)} was filled in or imported`;
  return bar.kind === 'unconfirmed' ? 'Unconfirmed: part of over 24 hours with no tap' : null;
}
