// Finds the table in a CSV file: below any titles, and without the remarks and totals in it or after it.
import { t } from '../language';
import { type OnStep, partOf } from '../steps';
import { Refusal } from '../records/records';
import { type Column, describeColumns } from './columns';
import { cluesIn } from './headings';
import { readLength } from './lengths';
import { mayBeNumber, readMoment } from './moments';
import { eachRow, readTable, type TableRow } from './table';

export interface HistorySheet {
  columns: Column[];
  /** How many cells the row of headings has. Infinity when there is none. */
  headingCount: number;
  rows: TableRow[];
}

const MOST_TITLE_ROWS = 100;
const TOTALS = /^(\w+ ?)??(totals?|sum|summary|summe|gesamt|averages?|avg|mean|durchschnitt)\b/i;

const hasDigits = ({ cells }: TableRow): boolean => cells.some((cell) => /\d/.test(cell));
const isValue = (cell: string): boolean => readMoment(cell) !== null || readLength(cell, 'hours') >= 0;
const hasDate = ({ cells }: TableRow): boolean =>
  cells.some((cell) => !mayBeNumber(cell) && !TOTALS.test(cell) && readMoment(cell)?.dates);
const wordsOf = (row?: TableRow): string | undefined => row?.cells.filter(Boolean).join();

/** The row above the data that reads most like headings: it has no values, and the most cells that we know. */
async function findHeadings(top: TableRow[], onStep: OnStep): Promise<TableRow | undefined> {
  let best: { row?: TableRow; likeness: number } = { likeness: 0 };
  let isInData = false;
  await eachRow(top, onStep, (row) => {
    if (isInData) return;
    const filled = row.cells.filter(Boolean);
    const values = filled.filter(isValue);
    // A title may hold a date too, but not a date and another value, nor does it fit under headings that we know.
    const isAnnounced = best.row?.cells.length === row.cells.length && best.likeness > row.cells.length;
    isInData = values.some((cell) => readMoment(cell)?.dates) && (values.length > 1 || isAnnounced);
    if (values.length > 0 || row.cells.length < 2) return;
    const likeness = filled.length + filled.filter((cell) => cluesIn(cell).size > 0).length;
    // Of two alike the nearer to the data wins, unless it only repeats the first.
    if (likeness >= best.likeness && wordsOf(row) !== wordsOf(best.row)) best = { row, likeness };
  });
  return best.row;
}

/**
 * A row without a digit is a remark, or heads something else, such as “Summary” or “Tray, Days”. What follows it is
 * passed over until a row with a date. A table that is headed as totals (“Week of, Total”) may have dates of its own,
 * so it lasts until the file's own headings come again.
 */
async function rowsOfData(below: TableRow[], headings: TableRow | undefined, onStep: OnStep): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  const headingWords = wordsOf(headings);
  let [isUnderTotals, isUnderOtherHeadings, lastNumber] = [false, false, 0];
  await eachRow(below, onStep, (row) => {
    const { cells, number } = row;
    const followsGap = number > lastNumber + 1;
    lastNumber = number;
    if (wordsOf(row) === headingWords) {
      isUnderTotals = isUnderOtherHeadings = false;
    } else if (!hasDigits(row)) {
      isUnderOtherHeadings ||= (followsGap || isUnderTotals) && Boolean(cells[0] && cells[1]);
      isUnderTotals ||= Boolean(cells[0]) && cells.some((cell) => TOTALS.test(cell));
    } else if (!(isUnderTotals && isUnderOtherHeadings)) {
      const needsDate = isUnderTotals || isUnderOtherHeadings || cells.some((cell) => TOTALS.test(cell));
      if (needsDate && !hasDate(row)) return;
      isUnderTotals = isUnderOtherHeadings = false;
      rows.push(row);
    }
  });
  return rows;
}

export async function readSheet(bytes: Uint8Array, onStep: OnStep): Promise<HistorySheet> {
  const table = await readTable(bytes, partOf(onStep, 0, 0.6));
  if (table.length === 0) throw new Refusal(t('This file is empty.'));
  const top = table.slice(0, MOST_TITLE_ROWS);
  const headings = await findHeadings(top, partOf(onStep, 0.6, 0.6));
  const below = table.slice(headings ? table.indexOf(headings) + 1 : Math.max(0, top.findIndex(hasDate)));
  const units = below[0] && !hasDigits(below[0]) ? below[0] : undefined;
  const rows = await rowsOfData(below, headings, partOf(onStep, 0.6, 0.8));
  const headingOf = (index: number): string =>
    [headings?.cells[index], units?.cells[index]].filter((part) => part && part !== '-').join(' ');
  const columns = await describeColumns(rows, headingOf, partOf(onStep, 0.8, 1));
  return { columns, headingCount: headings?.cells.length ?? Infinity, rows };
}
