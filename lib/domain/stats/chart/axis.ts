import { type Conventions, formatDate, formatWeekdayInitial } from '../../time/format';
import type { Column } from './layout';
import type { Grain } from '../periods/periods';

/** Two lines under a bar: the period itself, and what places it. */
interface AxisLabel {
  x: number;
  upper: string;
  lower: string;
}

/** The room that a label needs, in multiples of its font size. */
const TWO_DIGITS = 1.4;
const THREE_LETTERS = 2.2;
const FOUR_DIGITS = 2.8;

/** Chinese numbers its months, and 10月 must not shorten to 1. */
function monthInitial(name: string): string {
  return /^\d+/.exec(name)?.[0] ?? name[0];
}

/** Labels shorten and then thin out as the bars narrow or the text grows, so they never touch. */
export function axisLabels(columns: Column[], grain: Grain, emsPerSlot: number, conventions: Conventions): AxisLabel[] {
  const needed = grain === 'month' ? 1 : Math.ceil(TWO_DIGITS / emsPerSlot);
  const shown = columns.filter((_, index) => (columns.length - 1 - index) % needed === 0);

  const labels = shown.map(({ bar: { first }, centre: x }) => {
    const name = formatDate(first, grain === 'day' ? 'weekday' : 'month', conventions);
    const day = String(Number(first.slice(8)));
    if (grain === 'day')
      return { x, upper: day, lower: emsPerSlot * needed < FOUR_DIGITS ? formatWeekdayInitial(first) : name };
    if (grain === 'week') return { x, upper: day, lower: name };
    return { x, upper: emsPerSlot < THREE_LETTERS ? monthInitial(name) : name, lower: first.slice(0, 4) };
  });
  if (grain === 'day') return labels;

  // A month or year is named where it begins. The first gives way if the next follows too closely.
  const isCrowded =
    labels.length > 1 &&
    labels[1].lower !== labels[0].lower &&
    emsPerSlot * needed < (grain === 'week' ? THREE_LETTERS : FOUR_DIGITS);
  return labels.map((label, index) =>
    (index === 0 ? isCrowded : label.lower === labels[index - 1].lower) ? { ...label, lower: '' } : label,
  );
}
