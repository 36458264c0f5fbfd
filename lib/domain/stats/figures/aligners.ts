/** Wear for each aligner. One that the wearer went back to has one average over all of its days. */
import { formatList, sentences, t } from '../../language';
import { treatmentOn } from '../../treatment/day';
import type { Stint } from '../../treatment/stints';
import type { TreatmentSeries } from '../../treatment/treatment';
import { alignerName } from '../../treatment/wording';
import { MINUTE, wholeMinutes } from '../../time/units';
import { type Average, averageOf, countedDays } from '../../wear/days/averages';
import type { DayTotal } from '../../wear/days/totals';
import type { WearView } from '../../wear/view';
import { averageBar, type Bar } from '../periods/bars';
import { type DateRange, includesDate, rangeUntil } from '../periods/periods';
import { formatFigure } from '../wording';

export interface AlignerWear extends Bar {
  name: string;
  /** For a narrow column. */
  briefName: string;
  number: number;
  average: Average;
  /** Its counted days in all, which is more than the average's when the range cuts it. */
  allDays: number;
  /** Each run of days on it. */
  stints: DateRange[];
  /** It lies before the wearer joined, so which days were its own is a guess. */
  datesEstimated: boolean;
}

function namesOf({ treatment }: WearView, series: TreatmentSeries, number: number): [full: string, brief: string] {
  const name = alignerName(series, number);
  if (series.isPlan) return [name, name];
  const hasSeveralRefinements = treatment.series.filter(({ kind }) => kind === 'aligners').length > 2;
  return hasSeveralRefinements
    ? [t('{series}, aligner {number}', { series: series.name, number }), `${series.name} · ${number}`]
    : [name, t('Refinement {number}', { number })];
}

/** Every aligner that has a counted day in the range, in the order in which they were first worn. */
export function wearByAligner(view: WearView, range: DateRange): AlignerWear[] {
  const daysOn = new Map<Stint | null, DayTotal[]>();
  for (const day of countedDays(view, view.countedFrom, view.today)) {
    const { aligner } = treatmentOn(view.treatment, day.date);
    if (!daysOn.has(aligner)) daysOn.set(aligner, []);
    daysOn.get(aligner)?.push(day);
  }
  return view.treatment.series.flatMap((series) => {
    const begun = series.stints.filter(({ startDate }) => startDate <= view.today);
    return [...new Set(begun.map(({ number }) => number))].flatMap((number) => {
      const own = begun.filter((stint) => stint.number === number);
      const days = own.flatMap((stint) => daysOn.get(stint) ?? []);
      const average = averageOf(days.filter(({ date }) => includesDate(range, date)));
      if (average.days.length === 0) return [];
      const stints = own.map((stint) => rangeUntil(stint, view.today));
      const [name, briefName] = namesOf(view, series, number);
      return {
        ...averageBar(view, { first: stints[0].first, last: stints[stints.length - 1].last }, average),
        name,
        briefName,
        number,
        allDays: days.length,
        stints,
        datesEstimated: own.some(({ estimated }) => estimated),
      };
    });
  });
}

export function isCutByRange({ average, allDays }: AlignerWear): boolean {
  return average.days.length < allDays;
}

export function hasUnloggedDays({ average }: AlignerWear): boolean {
  return average.loggedDays < average.days.length;
}

const MOST_NAMED = 2;

/** It goes by logged days, as a day with no log says nothing about an aligner. Null when they all read the same. */
export function leastWornLine(all: AlignerWear[]): string | null {
  const aligners = all.filter(({ average }) => average.loggedDays > 0);
  const minutesOf = ({ average }: AlignerWear): number => wholeMinutes(average.sumMs / average.loggedDays);
  const fewest = Math.min(...aligners.map(minutesOf));
  const least = aligners.filter((aligner) => minutesOf(aligner) === fewest);
  if (least.length === aligners.length) return null;
  const names =
    least.length > MOST_NAMED
      ? t('{aligner} and {others, plural, one {# other} other {# others}}', {
          aligner: least[0].name,
          others: least.length - 1,
        })
      : formatList(least.map(({ name }) => name));
  const isRunning = least.some(({ standing }) => standing === 'running');
  const duration = formatFigure(fewest * MINUTE);
  const line = least.some(isCutByRange)
    ? t('Least worn: {names}, at {duration} a day in this range.', { names, duration })
    : isRunning
      ? t('Least worn: {names}, at {duration} a day so far.', { names, duration })
      : t('Least worn: {names}, at {duration} a day.', { names, duration });
  return sentences(line, all.some(hasUnloggedDays) && t('This leaves out days with no wear logged.'));
}
