// Says what each column of a table holds, from its heading and a sample of its values.
import { t } from '../language';
import type { OnStep } from '../steps';
import { HOUR } from '../time/units';
import { type Clue, cluesIn, sideNamedBy, unitNamedBy } from './headings';
import { LEAST_LIKELY_WEAR, LENGTH_UNITS, type LengthUnit, readLength } from './lengths';
import { mayBeNumber, readMoment } from './moments';
import { eachRow, type TableRow } from './table';

export interface Column {
  index: number;
  /** Its heading, or `Column 2` when it has none. */
  name: string;
  clues: ReadonlySet<Clue>;
  /** Cells with a digit, from all through the file. The first is the column's first. */
  samples: string[];
  /** Its different words, such as the names of activities, as they first appear. A blank is one too. */
  labels: string[];
  /** Its labels name both sides, as “In” and “Out” do. */
  hasSides: boolean;
  /** One of its cells that is a range of dates. */
  dateRange?: string;
  hasDates: boolean;
  hasTimes: boolean;
  hasLengths: boolean;
  /** Of its plain numbers. Null if neither the heading nor their size tells. */
  unit: LengthUnit | null;
  /** Its usual value could be a day's wear. */
  isLikeWear: boolean;
}

const SAMPLE_SIZE = 40;
const MOST_LABELS = 200;

const LONGEST_DAY = 25 * HOUR;

function isLikeWearIn(unit: LengthUnit, samples: string[]): boolean {
  const lengths = samples.map((cell) => readLength(cell, unit)).filter((length) => length > 0);
  const usual = lengths.sort((a, b) => a - b)[(lengths.length - 1) >> 1];
  return usual >= LEAST_LIKELY_WEAR && usual <= LONGEST_DAY;
}

interface Contents {
  values: string[];
  labels: Set<string>;
  /** A value of each length, since one range among years of single dates would escape the samples. */
  byLength: Map<number, string>;
}

function describe(
  index: number,
  heading: string,
  { values, byLength, ...contents }: Contents,
  rowCount: number,
): Column {
  const count = Math.min(values.length, SAMPLE_SIZE);
  const samples = Array.from({ length: count }, (_, at) => values[Math.floor((at * values.length) / count)]);
  const isMost = (some: unknown[]): boolean => count > 0 && some.length * 2 >= count;
  const clues = cluesIn(heading);
  const named = unitNamedBy(clues);
  const areNumbers = isMost(samples.filter((cell) => /^[\d., ]+$/.test(cell)));
  // 46174 is a spreadsheet's date, but also nearly 13 hours in seconds. 21.05 is a date only under “Date”.
  const isCounted = areNumbers && named && !clues.has('start') && !clues.has('end');
  const moments = (isCounted ? [] : samples)
    .map((cell) => ({ cell, ...readMoment(cell) }))
    .filter(({ cell, lacksYear }) => !lacksYear || !mayBeNumber(cell) || clues.has('date'));
  const isYesOrNo = !named && samples.every((cell) => cell === '0' || cell === '1');
  const hasLengths = !isYesOrNo && isMost(samples.filter((cell) => readLength(cell, 'minutes') >= 0));
  const units = named ? [named] : areNumbers ? LENGTH_UNITS : (['hours'] as const);
  const unitOfWear = hasLengths ? units.find((unit) => isLikeWearIn(unit, samples)) : undefined;
  const hasDates = isMost(moments.filter(({ dates }) => dates));
  const hasTimes = isMost(moments.filter(({ timeMs }) => timeMs !== undefined));
  const isOfValues = (hasDates || hasTimes || hasLengths) && values.length * 2 > rowCount;
  const labels = isOfValues ? [] : [...contents.labels];
  // Notes mention “in” and “out” too, among many other words.
  const sides = labels.length <= 12 ? labels.filter((label) => label.split(' ').length <= 3).map(sideNamedBy) : [];
  return {
    index,
    name: heading || t('Column {number}', { number: index + 1 }),
    clues,
    samples,
    labels,
    hasSides: !clues.has('note') && sides.includes('in') && sides.includes('out'),
    dateRange: [...byLength.values()].find((cell) => readMoment(cell)?.last),
    hasDates,
    hasTimes,
    hasLengths,
    unit: units.length === 1 ? units[0] : unitOfWear && !clues.has('out') ? unitOfWear : null,
    isLikeWear: unitOfWear !== undefined,
  };
}

export async function describeColumns(
  rows: TableRow[],
  headingOf: (index: number) => string,
  onStep: OnStep,
): Promise<Column[]> {
  const found: Contents[] = [];
  await eachRow(rows, onStep, ({ cells }) =>
    cells.forEach((cell, index) => {
      const { values, labels, byLength } = (found[index] ??= { values: [], labels: new Set(), byLength: new Map() });
      if (/\d/.test(cell)) {
        values.push(cell);
        if (!byLength.has(cell.length)) byLength.set(cell.length, cell);
      }
      if (labels.size < MOST_LABELS) labels.add(cell);
    }),
  );
  const columns: Column[] = [];
  for (const [index, contents] of found.entries()) {
    await onStep(1);
    columns.push(describe(index, headingOf(index), contents, rows.length));
  }
  return columns;
}
