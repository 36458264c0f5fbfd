/** The words that say what a figure rests on: how many days, and how many of them are estimates or in question. */
import { t } from '../../language';
import { addDays, daysBetween, laterOf } from '../../time/dates';
import { type Conventions, formatDuration, formatNearDate } from '../../time/format';
import { treatmentOn } from '../../treatment/day';
import { type Average, countedDays, isOfFinishedSeries, lastCompleteDate } from '../../wear/days/averages';
import type { DayTotal } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { type Bar, type Chart, isBlank } from '../periods/bars';
import type { DateRange, Grain } from '../periods/periods';
import {
  dotted,
  estimatedCount,
  formatFigure,
  lengthInWords,
  perUnit,
  STANDING_NAMES,
  unconfirmedCount,
  unitOf,
} from '../wording';

/** `7 days`, `1 night`. */
export function divisorOf(average: Average): string {
  return lengthInWords(average.days.length, average);
}

export function goalMetLine(average: Average): string {
  return t(
    '{unit, select, night {Goal met on {met} of {count, plural, one {# night} other {# nights}}} other {Goal met on {met} of {count, plural, one {# day} other {# days}}}}',
    { unit: unitOf(average), met: average.metDays, count: average.days.length },
  );
}

/** Null when every counted day has some wear. */
export function loggedCount(average: Average): string | null {
  const { loggedDays: logged, days } = average;
  if (logged === days.length) return null;
  return t(
    '{unit, select, night {{logged} of {count, plural, one {# night} other {# nights}} logged} other {{logged} of {count, plural, one {# day} other {# days}} logged}}',
    { unit: unitOf(average), logged, count: days.length },
  );
}

export function loggedDaysLine(average: Average): string | null {
  const { loggedDays, sumMs } = average;
  const logged = loggedCount(average);
  if (!logged || loggedDays === 0) return logged;
  return dotted(
    logged,
    t('{unit, select, night {{duration} on logged nights} other {{duration} on logged days}}', {
      unit: unitOf(average),
      duration: formatDuration(sumMs / loggedDays),
    }),
  );
}

/** `2 estimated · 1 unconfirmed`, or null when there are neither. */
export function doubtLine(days: DayTotal[]): string | null {
  const [estimated, unconfirmed] = (['estimated', 'unconfirmed'] as const).map(
    (kind) => days.filter((day) => day.kind === kind).length,
  );
  return dotted(estimated > 0 && estimatedCount(estimated), unconfirmed > 0 && unconfirmedCount(unconfirmed));
}

/** A card has room for one doubt, so it gives the one that the wearer can still answer. */
function mainDoubt(average: Average): string | null {
  const { unconfirmedDays, estimatedDays } = average;
  if (unconfirmedDays > 0)
    return t(
      '{unit, select, night {{count, plural, one {# night unconfirmed} other {# nights unconfirmed}}} other {{count, plural, one {# day unconfirmed} other {# days unconfirmed}}}}',
      { unit: unitOf(average), count: unconfirmedDays },
    );
  return estimatedDays > 0
    ? t(
        '{unit, select, night {{count, plural, one {# night estimated} other {# nights estimated}}} other {{count, plural, one {# day estimated} other {# days estimated}}}}',
        { unit: unitOf(average), count: estimatedDays },
      )
    : null;
}

function whyNoFigure(view: WearView, length: number, conventions: Conventions): string {
  const { today, currentDate, countedFrom, treatment } = view;
  if (treatment.startDate > today)
    return t('Your plan starts on {date}', { date: formatNearDate(treatment.startDate, today, conventions) });
  const { notCounted, byNight } = treatmentOn(treatment, currentDate);
  const awaitsFirstLog = view.firstLogged === null && view.plan.countFrom === 'first-log';
  if (countedFrom > currentDate || awaitsFirstLog)
    return t(
      '{unit, select, night {Starts once your first full night is complete} other {Starts once your first full day is complete}}',
      { unit: unitOf({ byNight }) },
    );
  if (notCounted || isOfFinishedSeries(view)) return t('None of the last {length} days is counted', { length });
  return byNight ? t('Starts at noon, once this night is complete') : t('Starts tomorrow, once today is complete');
}

/** `3 days since you began` or `3 nights from 18 Jun`, for an average that is short only because its days begin there. */
function fewSoFarLine(view: WearView, average: Average, conventions: Conventions): string | null {
  const [{ date: first }] = average.days;
  const [unit, count] = [unitOf(average), average.days.length];
  if (daysBetween(first, lastCompleteDate(view)) + 1 !== count) return null;
  if (first === view.countedFrom && !isOfFinishedSeries(view))
    return t(
      '{unit, select, night {{count, plural, one {# night} other {# nights}} since you began} other {{count, plural, one {# day} other {# days}} since you began}}',
      { unit, count },
    );
  // The day of a changeover to nights is not counted, so such a series begins to count a day late.
  const begins =
    daysBetween(laterOf(view.countedFrom, treatmentOn(view.treatment, first).series.startDate), first) <= 1;
  return begins
    ? t(
        '{unit, select, night {{count, plural, one {# night} other {# nights}} from {date}} other {{count, plural, one {# day} other {# days}} from {date}}}',
        { unit, count, date: formatNearDate(first, view.today, conventions) },
      )
    : null;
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
  if (average.loggedDays === 0 && view.firstLogged === view.today)
    return dotted(logged, t('today counts from tomorrow'));
  const counted = t(
    '{unit, select, night {{count} of {length} nights counted} other {{count} of {length} days counted}}',
    { unit: unitOf(average), count: days.length, length },
  );
  const doubt = mainDoubt(average);
  const few = days.length < length && (fewSoFarLine(view, average, conventions) ?? (!doubt && counted));
  return dotted(logged ?? few, doubt);
}

/** Under a chart's heading: the average of the page's counted days. */
export function pageLine({ overall, unlike, bars }: Chart): string {
  if (unlike.days.length > 0)
    return [unlike, overall].map((each) => perUnit(formatFigure(each.averageMs), each)).join(' · ');
  const logged = loggedCount(overall);
  if (overall.averageMs) {
    const duration = formatDuration(overall.averageMs);
    return logged
      ? `${t('Average {duration}', { duration })} · ${logged}`
      : t('{unit, select, night {Average {duration} a night} other {Average {duration} a day}}', {
          unit: unitOf(overall),
          duration,
        });
  }
  const isUnderWay = bars.some(({ standing }) => standing === 'running');
  return logged ?? (isUnderWay ? t('Nothing to average yet') : STANDING_NAMES['not-counted']());
}

function leftOutLines(view: WearView, { first, last }: DateRange, average: Average): (string | false)[] {
  const counted = countedDays(view, first, last).length;
  const over = daysBetween(first, last < view.currentDate ? addDays(last, 1) : view.currentDate);
  const unlike = counted - average.days.length;
  return [
    over > counted && t('{days, plural, one {# day not counted} other {# days not counted}}', { days: over - counted }),
    unlike > 0 &&
      (average.byNight
        ? t(
            '{days, plural, one {# full day left out} other {# full days left out}}, as nights and full days are never mixed',
            { days: unlike },
          )
        : t(
            '{nights, plural, one {# night left out} other {# nights left out}}, as nights and full days are never mixed',
            { nights: unlike },
          )),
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
    standing === 'running' &&
      (bar.byNight
        ? t(
            '{grain, select, week {This week is unfinished, so this night is left out} other {This month is unfinished, so this night is left out}}',
            { grain },
          )
        : t(
            '{grain, select, week {This week is unfinished, so today is left out} other {This month is unfinished, so today is left out}}',
            { grain },
          )),
  ];
}

/** Null for a day that was tapped, is empty or is off. */
export function dayKindLine(bar: Bar): string | null {
  if (isBlank(bar)) return null;
  if (bar.kind === 'estimated')
    return t(
      '{unit, select, night {Estimated: most of this night was filled in or imported} other {Estimated: most of this day was filled in or imported}}',
      { unit: unitOf(bar) },
    );
  return bar.kind === 'unconfirmed' ? t('Unconfirmed: part of over 24 hours with no tap') : null;
}
