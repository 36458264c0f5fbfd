// Turns a sheet's rows into day totals or stretches of time, and names each row that cannot be read.
import type { OnStep } from '../steps';
import { addDays, type LocalDate, toDayNumber } from '../time/dates';
import { DAY, HOUR, type Instant, MINUTE } from '../time/units';
import { dateAt, instantAt, instantsAt, type Zone } from '../time/zones';
import { readLength, withColon } from './lengths';
import { type DateOrder, readMoment, type WrittenMoment } from './moments';
import type { Reading, RowMeaning } from './reading';
import { FLAG, wearRowTest } from './row-kinds';
import { type Column, type HistorySheet, minutesBeside } from './sheet';
import type { TableRow } from './table';

export interface BadRow {
  row: number;
  reason: string;
}

interface RowsRead<Entry> {
  meaning: RowMeaning;
  entries: (Entry & { row: number })[];
  badRows: BadRow[];
  /** Rows that are marked as untracked, or have a date and nothing for it. */
  skipped: number;
  untrackedDates: LocalDate[];
}

/** `to` is null for a row that has no end, as one that was still running when the file was made. */
type Times = { from: Instant; to: Instant | null };

export type TotalRows = RowsRead<{ date: LocalDate; ms: number }>;
export type TimeRows = RowsRead<Times>;
export type SheetRows = { totals: TotalRows } | { times: TimeRows };

/** Where and when a file is read. Times without an offset are on this zone's clock. */
export interface Setting {
  zone: Zone;
  now: Instant;
  onStep: OnStep;
}

const UNTRACKED =
  /^(untracked|not[ _-]?(tracked|counted|logged|recorded)|nothing logged|no data)( day| yet)? ?($|[^\w ])/i;
const BLANK = /^(|[-–—?]+|n\/?a|nan|null|none)$/i;
const SUMMARY = /^(grand |sub|weekly |monthly )?(totals?|sum|summe|gesamt|average|avg|mean|durchschnitt)\b/i;
/** A time that could be in the morning or the afternoon. */
const TWELVE_HOUR = /^([1-9]|1[0-2]):[\d:]+$/;
/** An early time that is listed this soon after a late one is past midnight. */
const SAME_EVENING = 8 * HOUR;
const LARGEST_SLIP = 2 * HOUR;
const ROWS_IN_A_STEP = 500;
const QUOTED_LENGTH = 40;

class Unreadable extends Error {}

function unreadable(cell: string, complaint: string): Unreadable {
  return new Unreadable(`“${cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell}” ${complaint}.`);
}

async function readEach<Entry>(
  sheet: HistorySheet,
  reading: Reading,
  onStep: OnStep,
  read: (cell: (index: number) => string, lastDate: string) => Entry[],
): Promise<RowsRead<Entry>> {
  const meaning = reading.meaning!;
  const result: RowsRead<Entry> = { meaning, entries: [], badRows: [], skipped: 0, untrackedDates: [] };
  const values = sheet.columns[(reading.shape === 'totals' ? reading.total : reading.start)!];
  const isWearRow = wearRowTest(sheet, values);
  const columnNamed = (name: RegExp): number => sheet.columns.findIndex((column) => name.test(column.name));
  const [tracked, untracked] = [columnNamed(/^(is.?)?(tracked|counted)$/i), columnNamed(/^(is.?)?untracked$/i)];
  const isUntracked = ({ cells }: TableRow): boolean =>
    cells.some((cell) => UNTRACKED.test(cell)) || FLAG.no.test(cells[tracked]) || FLAG.yes.test(cells[untracked]);

  // People write the date once, beside the first of a day's rows.
  let lastDate = '';
  for (const [position, row] of sheet.rows.entries()) {
    if (position % ROWS_IN_A_STEP === 0) await onStep(position / sheet.rows.length);
    const { cells, number } = row;
    const hasDate = (): boolean => cells.some((cell) => /\D/.test(cell) && readMoment(cell)?.dates);
    const isRemark = !cells.some((cell) => /\d/.test(cell)) || (cells.some((cell) => SUMMARY.test(cell)) && !hasDate());
    if (isRemark) continue;
    const cell = (index: number): string => (BLANK.test(cells[index] ?? '') ? '' : cells[index]);
    lastDate = cell(reading.date) || lastDate;
    const isMarked = isUntracked(row);
    if (!isMarked && isWearRow && isWearRow(row) !== (meaning === 'wear')) continue;
    try {
      // An unquoted `21,5` in a file of commas would otherwise be read as 21.
      const extra = cells[sheet.headingCount];
      if (extra && [extra, cells[values.index + 1]].some((part) => /^\d+$/.test(part)))
        throw new Unreadable('It has more cells than there are headings.');
      const untrackedDate = isMarked && readMoment(cell(reading.date))?.dates?.[reading.dateOrder!];
      if (untrackedDate) result.untrackedDates.push(untrackedDate);
      const entries = isMarked ? [] : read(cell, lastDate);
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

function readTotals(sheet: HistorySheet, reading: Reading, { zone, onStep }: Setting): Promise<TotalRows> {
  const minutes = minutesBeside(sheet, reading.total!)?.index ?? -1;
  return readEach(sheet, reading, onStep, (cell) => {
    const dateCell = cell(reading.date);
    const total = cell(minutes) ? `${cell(reading.total!) || 0} h ${cell(minutes)} m` : cell(reading.total!);
    if (!total) return [];
    const written = readMoment(dateCell);
    const date = dateIn(dateCell, reading.dateOrder!, written);
    const ms = readLength(total, reading.unit!);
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
  const written = readMoment(cell) ?? readMoment(withColon(cell));
  if (!written) throw unreadable(cell, 'is not a time');
  return written;
}

/** A sheet with a row for each day has further pairs to the right: Out, In, Out, In. */
function pairsOf({ columns }: HistorySheet, start: Column, end: Column): [start: number, end: number][] {
  const sides = (['start', 'end', 'in', 'out'] as const).filter(
    (clue) => start.clues.has(clue) !== end.clues.has(clue),
  );
  const later = columns
    .slice(Math.max(start.index, end.index) + 1)
    .filter(({ hasTimes, hasDates, hasLengths }) => !hasDates && (start.hasTimes ? hasTimes : hasLengths));
  const [starts, ends] = [start, end].map((model, side) =>
    sides.length > 0
      ? later.filter(({ clues }) => sides.every((clue) => clues.has(clue) === model.clues.has(clue)))
      : later.filter(({ clues }) => clues.size === 0).filter((_, at) => at % 2 === side),
  );
  const further = start.hasDates ? [] : starts.slice(0, ends.length);
  return [[start.index, end.index], ...further.map(({ index }, at): [number, number] => [index, ends[at].index])];
}

function readTimes(sheet: HistorySheet, reading: Reading, { zone, now, onStep }: Setting): Promise<TimeRows> {
  const order = reading.dateOrder!;
  const [starts, ends] = [sheet.columns[reading.start!], sheet.columns[reading.end!]];
  const pairs = pairsOf(sheet, starts, ends);
  const clock = starts.clues.has('utc') ? 'UTC' : zone;
  const endDates = sheet.columns.find(({ hasDates, hasTimes, clues }) => hasDates && !hasTimes && clues.has('end'));
  const lacksAmAndPm = pairs
    .flat()
    .every((index) => sheet.columns[index].samples.every((cell) => TWELVE_HOUR.test(withColon(cell))));

  function endOf(startCell: string, endCell: string, endDateCell: string, from: Instant, date: LocalDate): Instant {
    const end = timeIn(endCell);
    if (end.dates) return instantOf(dateIn(endCell, order, end), end, clock, from);
    if (endDateCell) return instantOf(dateIn(endDateCell, order), end, clock, from);
    const to = instantOf(date, end, clock, from);
    const mayStartLater = TWELVE_HOUR.test(startCell) && /p\.? ?m/i.test(endCell) && to - from >= DAY / 2;
    if (mayStartLater || (to < from && lacksAmAndPm)) throw new Unreadable('Each of its times needs AM or PM.');
    if (to >= from) return to;
    // A break from 13:00 to 12:45 is a slip far more often than it is a whole day.
    return reading.meaning === 'breaks' && from - to < LARGEST_SLIP ? to : instantOf(addDays(date, 1), end, clock);
  }

  let lastStart = -Infinity;
  return readEach(sheet, reading, onStep, (cell, lastDate) => {
    if (cell(reading.date)) lastStart = -Infinity;
    return pairs.flatMap(([startColumn, endColumn]): Times[] => {
      const [startCell, endCell] = [cell(startColumn), cell(endColumn)];
      if (!startCell && !endCell) return [];
      if (!startCell) throw new Unreadable('It has an end but no start.');
      const start = timeIn(startCell);
      let date = start.dates ? dateIn(startCell, order, start) : dateIn(lastDate, order);
      let from = instantOf(date, start, clock);
      if (!start.dates && lastStart - from >= DAY - SAME_EVENING) {
        date = addDays(date, 1);
        from = instantOf(date, start, clock);
      }
      lastStart = from;
      if (from > now) throw new Unreadable('It starts in the future.');
      if (!endCell) return [{ from, to: null }];

      const to = endOf(startCell, endCell, endDates ? cell(endDates.index) : '', from, date);
      if (to < from) throw new Unreadable('It ends before it starts.');
      if (to > now) throw new Unreadable('It ends in the future.');
      return [{ from, to }];
    });
  });
}

/** Null while the reading leaves something to be asked. */
export async function readRows(sheet: HistorySheet, reading: Reading, setting: Setting): Promise<SheetRows | null> {
  const { shape, total, unit, start, end, meaning, dateOrder } = reading;
  if ([meaning, dateOrder, ...(shape === 'totals' ? [total, unit] : [start, end])].includes(null)) return null;
  return shape === 'totals'
    ? { totals: await readTotals(sheet, reading, setting) }
    : { times: await readTimes(sheet, reading, setting) };
}
