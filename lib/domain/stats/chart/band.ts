/** The strip under a chart that names what was worn: each aligner under days, and each series under weeks and months. */
import { t } from '../../language';
import { addDays, daysBetween, laterOf, type LocalDate } from '../../time/dates';
import type { Stint } from '../../treatment/stints';
import type { Treatment, TreatmentSeries } from '../../treatment/treatment';
import { alignerName } from '../../treatment/wording';
import { type Caption, type ChartLayout, fittingText } from './layout';
import { roundedBox } from './shapes';
import { rounded } from '../numbers';
import { type DateRange, type Grain, rangeUntil } from '../periods/periods';

export interface BandSpan extends DateRange {
  /** Its name in full, then ever shorter. */
  names: string[];
  /** What begins on `first`. Null when it began before the range. */
  begins: 'series' | 'aligner' | null;
}

interface Band {
  path: string;
  /** A line up through the plot at each change of aligner. */
  changesPath: string;
  /** A flag on a pole where each later series begins. */
  flagsPath: string;
  captions: Caption[];
}

const INSET = 2;
const CORNER = 6;

function shortName({ kind, isPlan }: TreatmentSeries): string {
  if (kind === 'night-retainer') return t('Nights', { context: 'short for night retainers' });
  if (kind !== 'aligners') return t('Ret.', { context: 'short for retainers' });
  return isPlan ? t('Ali.', { context: 'short for aligners' }) : t('Ref.', { context: 'short for refinement' });
}

function namesOf(series: TreatmentSeries, stint: Stint | null): string[] {
  if (!stint) return [series.name, shortName(series)];
  const { number } = stint;
  return [
    alignerName(series, number),
    ...(series.isPlan
      ? [`${number}`]
      : [t('Refinement {number}', { number }), t('R{number}', { number, context: 'short for refinement aligner' })]),
  ];
}

/** In order, each cut to fit the range. Weeks and months have none until a second series has begun. */
export function bandSpans({ series: all, today }: Treatment, range: DateRange, grain: Grain): BandSpan[] {
  if (grain !== 'day' && !(all.length > 1 && all[1].startDate <= today)) return [];
  return all.flatMap((series) =>
    (grain === 'day' && series.stints.length > 0 ? series.stints : [null]).flatMap((stint) => {
      const { startDate, until } = stint ?? series;
      const first = laterOf(startDate, range.first);
      if (first > range.last || (until && until <= first)) return [];
      const what = startDate === series.startDate && !series.isPlan ? 'series' : stint && 'aligner';
      const { last } = rangeUntil({ startDate, until }, range.last);
      return { first, last, names: namesOf(series, stint), begins: first === startDate ? what : null } as BandSpan;
    }),
  );
}

/** Where a date begins, which in a week or month is part of the way across its bar. */
function xOf(date: LocalDate, { columns, plot, slotWidth }: ChartLayout): number {
  const index = columns.findLastIndex(({ bar }) => bar.first <= date);
  const { first, last } = columns[index].bar;
  return rounded(plot.left + (index + daysBetween(first, date) / (daysBetween(first, last) + 1)) * slotWidth);
}

export function layOutBand(
  spans: BandSpan[],
  layout: ChartLayout,
  { top, height, fontSize }: { top: number; height: number; fontSize: number },
): Band {
  const { plot, baseline } = layout;
  const band: Band = { path: '', changesPath: '', flagsPath: '', captions: [] };
  for (const { names, first, last, begins } of spans) {
    const x = xOf(first, layout);
    const width = xOf(addDays(last, 1), layout) - x - 2 * INSET;
    const text = fittingText(names, width - INSET, fontSize);
    if (width > 0) band.path += roundedBox(x + INSET, top, width, height, CORNER);
    if (begins === 'aligner') band.changesPath += `M${x} ${plot.top}V${baseline}`;
    if (begins === 'series') band.flagsPath += `M${x} ${baseline}V${plot.top - 9}l7 3.5l-7 3.5Z`;
    if (text) band.captions.push({ x: rounded(x + INSET + width / 2), y: rounded(top + height * 0.71), text });
  }
  return band;
}
