/** How an aligner or a whole series was worn, in figures and in words. It gives facts, and never advice. */
import { sentences, t } from '../language';
import { addDays, eachDate, laterOf, type LocalDate } from '../time/dates';
import { type Conventions, formatBriefDuration, formatDuration } from '../time/format';
import { wholeMinutes } from '../time/units';
import type { PlannedChange } from '../treatment/edits/marks';
import { unpausedDays } from '../treatment/pauses';
import { datesInWords } from '../treatment/progress-wording';
import type { Stint } from '../treatment/stints';
import type { Treatment, TreatmentSeries } from '../treatment/treatment';
import { alignerName } from '../treatment/wording';
import { type Average, averageOf, countedDays } from '../wear/days/averages';
import { isLoaded, type WearView } from '../wear/view';

/** Null while none of the counted days has any wear. */
export function averageDuring(
  view: WearView,
  spans: readonly Pick<Stint, 'startDate' | 'until'>[],
): (Average & { averageMs: number }) | null {
  const average = averageOf(
    spans.flatMap(({ startDate, until }) => countedDays(view, startDate, addDays(until ?? view.today, -1))),
  );
  return average.averageMs ? { ...average, averageMs: average.averageMs } : null;
}

/** An aligner that was gone back to has more than one. */
export function stintsOn({ stints }: TreatmentSeries, number: number): Stint[] {
  return stints.filter((stint) => stint.number === number);
}

function againstGoal({ days, sumMs }: Average): string {
  const surplus = days.reduce((rest, { goalMs }) => rest - goalMs, sumMs);
  if (wholeMinutes(Math.abs(surplus)) === 0)
    return t('Over {days, plural, one {# day} other {# days}}, right on your goal.', { days: days.length });
  const gap = formatBriefDuration(Math.abs(surplus));
  return surplus < 0
    ? t('Over {days, plural, one {# day} other {# days}}, {gap} less than your goal.', { days: days.length, gap })
    : t('Over {days, plural, one {# day} other {# days}}, {gap} more than your goal.', { days: days.length, gap });
}

/** What the figures rest on, where that is anything less than taps on every day. */
function doubtsAbout({ days, loggedDays, unconfirmedDays, estimatedDays }: Average, stints: Stint[]): string[] {
  return [
    loggedDays < days.length &&
      t('Nothing is logged on {days, plural, one {# day} other {# days}}.', { days: days.length - loggedDays }),
    unconfirmedDays > 0 &&
      t('{days, plural, one {# day is} other {# days are}} unconfirmed.', { days: unconfirmedDays }),
    estimatedDays > 0 && t('{days, plural, one {# day is} other {# days are}} estimated.', { days: estimatedDays }),
    stints.some(({ confirmed }) => !confirmed) && t('Those days are by the plan.'),
  ].filter((line) => line !== false);
}

export interface Facts {
  title: string;
  lines: string[];
}

/** `Aligner 8: 21 h 31 m a day`, and `Over 10 days, 4 h 50 m less than your goal.` Null until its days are read. */
export function alignerFacts(view: WearView, series: TreatmentSeries, number: number): Facts | null {
  const stints = stintsOn(series, number);
  const average = stints.every(({ startDate }) => isLoaded(view, startDate)) && averageDuring(view, stints);
  if (!average) return null;
  const title = t('{aligner}: {duration} a day', {
    aligner: alignerName(series, number),
    duration: formatDuration(average.averageMs),
  });
  return { title, lines: [againstGoal(average), ...doubtsAbout(average, stints)] };
}

/**
 * What the due alert says of the aligner being left, or null. The alert is handed to the system ahead: one for Tuesday
 * 09:00 may last be worked out on Monday at 22:00, when Sunday is the last complete day. So it names the days that its
 * figures cover, and they are still true when it comes.
 *
 * Android also starts the app unseen, as when Monday's notice arrives. An In from Saturday is then still running and
 * in question, so the figures stop at Friday. Such a start reads only the recent weeks, so they may begin late too.
 */
export function factsForAlert(view: WearView, change: PlannedChange, conventions: Conventions): string | null {
  const series = view.treatment.series.find(({ id }) => id === change.seriesId);
  const left = series?.stints.find(({ endDate }) => endDate === change.date);
  if (!series || !left || left.startDate >= view.today) return null;
  const stints = stintsOn(series, left.number);
  const firstRead = eachDate(stints[0].startDate, view.today).find((date) => isLoaded(view, date)) ?? view.today;
  const read = stints.map(({ startDate, until }) => ({ startDate: laterOf(startDate, firstRead), until }));
  const days = averageDuring(view, read)?.days ?? [];
  const average = averageOf(days.slice(0, days.findLastIndex(({ kind }) => kind !== 'unconfirmed') + 1));
  if (!average.averageMs) return null;
  const worn = t('{aligner}, {dates}: {duration} a day.', {
    aligner: alignerName(series, left.number),
    dates: datesInWords({ from: days[0].date, to: average.days.at(-1)?.date }, view.today, conventions),
    duration: formatDuration(average.averageMs),
  });
  return sentences(worn, againstGoal(average), ...doubtsAbout(average, stints));
}

function finishTitle({ kind, stints, alignerCount }: TreatmentSeries): string {
  const last = stints.at(-1);
  if (!last)
    return kind === 'retainer' ? t('You have finished full-time retainers.') : t('You have finished night retainers.');
  if (last.number < alignerCount && !stints.some(({ number }) => number === alignerCount)) {
    return t('These aligners ended at {number} of {count}.', { number: last.number, count: alignerCount });
  }
  if (alignerCount === 1) return t('You have finished your aligner.');
  return last.confirmed
    ? t('You have finished all {count}.', { count: alignerCount, context: 'aligners' })
    : t('By the plan, you have finished all {count}.', { count: alignerCount, context: 'aligners' });
}

function averagedLines(average: Average & { averageMs: number }): string[] {
  const [worn, count] = [formatDuration(average.averageMs), average.days.length];
  if (average.byNight)
    return [
      t('You averaged {worn} a night over {count, plural, one {# counted night} other {# counted nights}}.', {
        worn,
        count,
      }),
    ];
  return [
    t('You averaged {worn} a day over {count, plural, one {# counted day} other {# counted days}}.', { worn, count }),
    ...doubtsAbout(average, []),
  ];
}

/** For a series that ended on `end`. With no view, which needs the whole history, it gives the days alone. */
export function finishFacts(
  treatment: Treatment,
  series: TreatmentSeries,
  end: LocalDate,
  view: WearView | null,
): Facts {
  const { startDate, stints } = series;
  const days = unpausedDays(treatment, startDate, end);
  const took = stints[0]?.estimated
    ? t('It took about {days, plural, one {# day} other {# days}}.', { days })
    : t('It took {days, plural, one {# day} other {# days}}.', { days });
  const average = view && averageDuring(view, [{ startDate, until: end }]);
  return { title: finishTitle(series), lines: [took, ...(average ? averagedLines(average) : [])] };
}
