// Finds the table in a CSV file, below any titles, and says what kind of value each column holds.
import { Refusal } from '../records/context';
import { type Clue, cluesIn, unitNamedBy } from './headings';
import { readLength } from './lengths';
import { isCountedDate, readMoment } from './moments';
import { readTable, type TableRow } from './table';

export interface Column {
  index: number;
  /** Its heading, or `Column 2` when it has none. */
  name: string;
  clues: ReadonlySet<Clue>;
  /** Values from all through the file. */
  samples: string[];
  hasDates: boolean;
  hasTimes: boolean;
  hasLengths: boolean;
}

export interface HistorySheet {
  columns: Column[];
  /** How many cells the row of headings has. Infinity when there is none. */
  headingCount: number;
  rows: TableRow[];
}

const SAMPLE_SIZE = 60;
const MOST_TITLE_ROWS = 100;
const LONGEST_HEADING = 80;
const DIGIT = /\d/;

const filledCount = ({ cells }: TableRow): number => cells.filter(Boolean).length;
const isValue = (cell: string): boolean => readMoment(cell) !== null || readLength(cell, 'hours') >= 0;
const hasDate = ({ cells }: TableRow): boolean => cells.some((cell) => readMoment(cell)?.dates);

/** The row above the data that reads most like headings: it has no values, and the most cells that we know. */
function headingRowAmong(rows: TableRow[]): TableRow | undefined {
  const likeness = (row: TableRow): number =>
    filledCount(row) + row.cells.filter((cell) => cluesIn(cell.slice(0, LONGEST_HEADING)).size > 0).length;
  return rows
    .filter((row) => !row.cells.some(isValue) && row.cells.length > 1)
    .sort((a, b) => likeness(b) - likeness(a) || b.number - a.number)[0];
}

function describeColumn(index: number, heading: string, rows: TableRow[]): Column {
  const values = rows.map(({ cells }) => cells[index] ?? '').filter((cell) => DIGIT.test(cell));
  const step = Math.ceil(values.length / SAMPLE_SIZE);
  const samples = values.filter((_, position) => position % step === 0);
  const mostly = (test: (cell: string) => unknown): boolean =>
    samples.length > 0 && samples.filter(test).length * 2 >= samples.length;
  const clues = cluesIn(heading);
  // 46174 is a spreadsheet's date, but also nearly 13 hours in seconds.
  const countsTime = unitNamedBy(clues) && !clues.has('start') && !clues.has('end') && mostly(isCountedDate);
  const isYesOrNo = !unitNamedBy(clues) && values.every((cell) => cell === '0' || cell === '1');
  return {
    index,
    name: heading || `Column ${index + 1}`,
    clues,
    samples,
    hasDates: !countsTime && mostly((cell) => readMoment(cell)?.dates),
    hasTimes: !countsTime && mostly((cell) => readMoment(cell)?.timeMs !== undefined),
    hasLengths: !isYesOrNo && mostly((cell) => readLength(cell, 'minutes') >= 0),
  };
}

export function readSheet(text: string): HistorySheet {
  const table = readTable(text);
  if (table.length === 0) throw new Refusal('This file is empty.');
  // A title may hold a date too, but not a date and another value.
  const top = table.slice(0, MOST_TITLE_ROWS);
  const firstFull = top.find((row) => hasDate(row) && row.cells.filter(isValue).length > 1) ?? top.find(hasDate);
  if (!firstFull) {
    throw new Refusal('This file has no rows with a date. Each needs a whole date with its year, such as 2026-06-01.');
  }
  const headings = headingRowAmong(table.slice(0, table.indexOf(firstFull)));
  const below = table.slice(headings ? table.indexOf(headings) + 1 : table.findIndex(hasDate));
  const units = below[0].cells.some((cell) => DIGIT.test(cell)) ? undefined : below[0];
  const rows = below.slice(units ? 1 : 0);
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const columns = Array.from({ length: width }, (_, index) => {
    const parts = [headings, units].map((row) => row?.cells[index]).filter((part) => part && part !== '-');
    return describeColumn(index, parts.join(' ').slice(0, LONGEST_HEADING), rows);
  });
  return { columns, headingCount: headings?.cells.length ?? Infinity, rows };
}

/** Some sheets give 21 h 30 m as 21 under “Hours” and 30 in the next column, under “Minutes”. */
export function minutesBeside({ columns }: HistorySheet, hoursIndex: number): Column | undefined {
  const [hours, minutes]: (Column | undefined)[] = [columns[hoursIndex], columns[hoursIndex + 1]];
  if (!hours?.clues.has('hours') || !minutes || unitNamedBy(minutes.clues) !== 'minutes') return undefined;
  const isSameThing = (['out', 'other'] as const).every((clue) => hours.clues.has(clue) === minutes.clues.has(clue));
  return isSameThing && [...hours.samples, ...minutes.samples].every((cell) => /^[0-5]?\d$/.test(cell))
    ? minutes
    : undefined;
}
