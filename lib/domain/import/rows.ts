// Turns a sheet's rows into day totals or stretches of time, and names each row that cannot be read.
import { addDays, type LocalDate, toDayNumber } from '../time/dates';
import { DAY, type Instant, MINUTE } from '../time/units';
import { dateAt, instantAt, instantsAt, type Zone } from '../time/zones';
import { readLength } from './lengths';
import { type DateOrder, readMoment, type WrittenMoment } from './moments';
import type { Reading } from './reading';
import { type Column, type HistorySheet, minutesBeside } from './sheet';
import type { TableRow } from './table';

export interface BadRow {
  row: number;
  reason: string;
}

export interface RowsRead<Entry> {
  entries: (Entry & { row: number })[];
  badRows: BadRow[];
  /** Rows that are marked as untracked, or have a date and nothing for it. */
  skipped: number;
  untracked: TableRow[];
}

/** Where and when a file is read. Times without an offset are on this zone's clock. */
export interface Setting {
  zone: Zone;
  now: Instant;
}

const UNTRACKED = /^(untracked|not[ _-]?(tracked|counted|logged|recorded)|nothing logged|no data)\b/i;
const BLANK = /^(|[-–—?]+|n\/?a|nan|null|none)$/i;
const SUMMARY = /^(grand |sub|weekly |monthly )?(totals?|sum|summe|gesamt|average|avg|mean|durchschnitt)\b/i;
const FLAG = { yes: /^(true|yes|y|x|1)$/i, no: /^(false|no|n|0)$/i };
const QUOTED_LENGTH = 40;

class Unreadable extends Error {}

function unreadable(cell: string, complaint: string): Unreadable {
  return new Unreadable(`“${cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell}” ${complaint}.`);
}

function readEach<Entry>(sheet: HistorySheet, read: (cell: (index: number) => string) => Entry[]): RowsRead<Entry> {
  const result: RowsRead<Entry> = { entries: [], badRows: [], skipped: 0, untracked: [] };
  const columnNamed = (name: RegExp): number => sheet.columns.findIndex((column) => name.test(column.name));
  const [tracked, untracked] = [columnNamed(/^(is.?)?(tracked|counted)$/i), columnNamed(/^(is.?)?untracked$/i)];
  const isUntracked = ({ cells }: TableRow): boolean =>
    cells.some((cell) => UNTRACKED.test(cell)) || FLAG.no.test(cells[tracked]) || FLAG.yes.test(cells[untracked]);

  for (const row of sheet.rows) {
    const { cells, number } = row;
    const hasDate = (): boolean => cells.some((cell) => /\D/.test(cell) && readMoment(cell)?.dates);
    const isRemark = !cells.some((cell) => /\d/.test(cell)) || (cells.some((cell) => SUMMARY.test(cell)) && !hasDate());
    if (isRemark) continue;
    try {
      // An unquoted `21,5` in a file of commas would otherwise be read as 21.
      if (/^\d+$/.test(cells[sheet.headingCount])) throw new Unreadable('It has more cells than there are headings.');
      const isMarked = isUntracked(row);
      if (isMarked) result.untracked.push(row);
      const entries = isMarked ? [] : read((index) => (BLANK.test(cells[index] ?? '') ? '' : cells[index]));
      if (entries.length === 0) result.skipped += 1;
      for (const entry of entries) result.entries.push({ ...entry, row: number });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      result.badRows.push({ row: number, reason: error.message });
    }
  }
  return result;
}

function dateIn(cell: string, order: DateOrder, written = readMoment(cell)): LocalDate {
  if (!cell) throw new Unreadable('It has no date.');
  const date = written?.dates?.[order];
  if (!date) throw unreadable(cell, 'is not a date');
  return date;
}

export function readTotals(
  sheet: HistorySheet,
  reading: Reading,
  { zone }: Setting,
): RowsRead<{ date: LocalDate; ms: number }> {
  const minutes = minutesBeside(sheet, reading.total!)?.index ?? -1;
  return readEach(sheet, (cell) => {
    const dateCell = cell(reading.date);
    const total = cell(minutes) ? `${cell(reading.total!) || 0} h ${cell(minutes)} m` : cell(reading.total!);
    if (!total) return [];
    const written = readMoment(dateCell);
    const date = dateIn(dateCell, reading.dateOrder!, written);
    const ms = readLength(total, reading.unit);
    if (!Number.isFinite(ms)) throw unreadable(total, 'is not a length of time');
    // Some trackers write a day as the UTC time of its local midnight, which can be on the date before.
    const isInstant = written?.offsetMs === 0 && written.timeMs;
    return [{ date: isInstant ? dateAt(instantOf(date, written, zone), zone) : date, ms }];
  });
}

/** Of a time that the clocks repeated, the first that is not before `notBefore`. */
function instantOf(date: LocalDate, { timeMs = 0, offsetMs }: WrittenMoment, zone: Zone, notBefore = 0): Instant {
  if (offsetMs !== undefined) return toDayNumber(date) * DAY + timeMs - offsetMs;
  const [wall, seconds] = [{ date, minuteOfDay: Math.floor(timeMs / MINUTE) }, timeMs % MINUTE];
  return (instantsAt(wall, zone).find((at) => at + seconds >= notBefore) ?? instantAt(wall, zone)) + seconds;
}

function timeIn(cell: string): WrittenMoment {
  const written = readMoment(cell);
  if (!written) throw unreadable(cell, 'is not a time');
  return written;
}

/** A sheet with a row for each day has further pairs to the right: Out, In, Out, In. */
function pairsOf({ columns }: HistorySheet, start: Column, end: Column): [start: number, end: number][] {
  const sides = (['start', 'end', 'in', 'out'] as const).filter(
    (clue) => start.clues.has(clue) !== end.clues.has(clue),
  );
  const later = columns.slice(Math.max(start.index, end.index) + 1);
  const [starts, ends] = [start, end].map((model) =>
    later.filter(
      ({ clues, hasTimes, hasDates }) =>
        hasTimes && !hasDates && sides.length > 0 && sides.every((clue) => clues.has(clue) === model.clues.has(clue)),
    ),
  );
  const further = start.hasDates ? [] : starts.slice(0, ends.length);
  return [[start.index, end.index], ...further.map(({ index }, at): [number, number] => [index, ends[at].index])];
}

/** `to` is null for a row that has no end, as one that was still running when the file was made. */
export function readTimes(
  sheet: HistorySheet,
  reading: Reading,
  { zone, now }: Setting,
): RowsRead<{ from: Instant; to: Instant | null }> {
  const order = reading.dateOrder!;
  const pairs = pairsOf(sheet, sheet.columns[reading.start!], sheet.columns[reading.end!]);
  const endDates = sheet.columns.find(({ hasDates, hasTimes, clues }) => hasDates && !hasTimes && clues.has('end'));
  // People write the date once, beside the first of a day's rows.
  let dateCell = '';
  return readEach(sheet, (cell) => {
    dateCell = cell(reading.date) || dateCell;
    return pairs.flatMap(([startColumn, endColumn]): { from: Instant; to: Instant | null }[] => {
      const [startCell, endCell] = [cell(startColumn), cell(endColumn)];
      if (!startCell && !endCell) return [];
      if (!startCell) throw new Unreadable('It has an end but no start.');
      const start = timeIn(startCell);
      const date = start.dates ? dateIn(startCell, order, start) : dateIn(dateCell, order);
      const from = instantOf(date, start, zone);
      if (from > now) throw new Unreadable('It starts in the future.');
      if (!endCell) return [{ from, to: null }];

      const end = timeIn(endCell);
      const endDateCell = end.dates ? endCell : endDates && cell(endDates.index);
      let to = instantOf(endDateCell ? dateIn(endDateCell, order) : date, end, zone, from);
      if (to < from && !endDateCell) to = instantOf(addDays(date, 1), end, zone);
      if (to < from) throw new Unreadable('It ends before it starts.');
      if (to > now) throw new Unreadable('It ends in the future.');
      return [{ from, to }];
    });
  });
}
