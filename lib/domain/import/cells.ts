// What every shape of sheet shares: going through its rows, naming those that cannot be read, and dating their cells.
import { t } from '../language';
import type { OnStep } from '../steps';
import { Refusal } from '../records/records';
import { addDays, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { DAY, HOUR, type Instant, MINUTE } from '../time/units';
import { instantAt, instantsAt, type Zone } from '../time/zones';
import { withColon } from './lengths';
import { mayBeNumber, readMoment, type WrittenMoment } from './moments';
import type { Reading, RowMeaning } from './reading';
import type { HistorySheet } from './sheet';
import { eachRow, MAX_CSV_ROWS } from './table';

export interface BadRow {
  row: number;
  reason: string;
}

export interface RowsRead<Entry> {
  meaning: RowMeaning;
  entries: (Entry & { row: number })[];
  badRows: BadRow[];
  /** Rows that are marked as untracked, or have a date and nothing for it. */
  skipped: number;
  /** Days that are marked as untracked, or that a missing tap leaves incomplete. */
  untrackedDates: LocalDate[];
}

/** Where and when a file is read. Times without an offset are on this zone's clock. */
export interface Setting {
  zone: Zone;
  now: Instant;
  onStep: OnStep;
}

const UNTRACKED =
  /^(untracked|not[ _-]?(tracked|counted|logged|recorded)|nothing logged|no data)( day| yet)? ?($|[^\w ])/i;
const BLANK = /^(|[-–—?]+|n\/?a|nan|null|none)$/i;
const [YES, NO] = [/^(true|yes|y|x|1)$/i, /^(false|no|n|0)$/i];
/** An early time that is listed this soon after a late one is past midnight. */
const SAME_EVENING = 8 * HOUR;
const QUOTED_LENGTH = 40;

/** Thrown while reading a row, to name it as bad and go on with the next. */
export class Unreadable extends Error {}

/** As much of a cell as a message quotes. */
export function excerptOf(cell: string): string {
  return cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
}

type DateReader = (cell: string, written?: WrittenMoment | null) => LocalDate;

/** A date without a year takes the one that puts it nearest the date before, so 1 January follows 31 December. */
function dateReader({ dateOrder, year, yearlessDate }: Reading): DateReader {
  let last: LocalDate | undefined;
  function withYear(date: LocalDate): LocalDate | undefined {
    const years = last ? [-1, 0, 1].map((step) => Number(last!.slice(0, 4)) + step) : [year];
    const distance = (other: LocalDate): number => Math.abs(toDayNumber(other) - toDayNumber(last ?? other));
    const [nearest] = years.map((each) => each + date.slice(4)).sort((a, b) => distance(a) - distance(b));
    return distance(nearest) >= 0 && fromDayNumber(toDayNumber(nearest)) === nearest ? nearest : undefined;
  }
  return (cell, written = readMoment(cell)) => {
    if (!cell) throw new Unreadable(t('It has no date.'));
    const given = written?.dates?.[dateOrder!];
    const date = given && written.lacksYear ? withYear(given) : given;
    // Among whole dates, `21.5` is hours in the wrong column, and not 21 May.
    if (!date || (written?.lacksYear && !yearlessDate && mayBeNumber(cell)))
      throw new Unreadable(t('“{cell}” is not a date.', { cell: excerptOf(cell) }));
    return (last = date);
  };
}

/** Of a time that the clocks repeated, the first that is not before `notBefore`. */
export function instantOf(date: LocalDate, written: WrittenMoment, zone: Zone, notBefore = 0): Instant {
  const { timeMs = 0, offsetMs } = written;
  if (offsetMs !== undefined) return toDayNumber(date) * DAY + timeMs - offsetMs;
  const [wall, seconds] = [{ date, minuteOfDay: Math.floor(timeMs / MINUTE) }, timeMs % MINUTE];
  return (instantsAt(wall, zone).find((at) => at + seconds >= notBefore) ?? instantAt(wall, zone)) + seconds;
}

export function timeIn(cell: string): WrittenMoment {
  const written = readMoment(withColon(cell));
  if (!written || written.last) throw new Unreadable(t('“{cell}” is not a time.', { cell: excerptOf(cell) }));
  return written;
}

export interface RowCells {
  cell(index: number): string;
  dateIn: DateReader;
  /** When a time of day was: on its own date, or else on that of its row. */
  momentIn(cell: string, zone: Zone): { date: LocalDate; at: Instant };
}

export async function readEach<Entry>(
  { columns, rows, headingCount }: HistorySheet,
  reading: Reading,
  { now, onStep }: Setting,
  read: (row: RowCells) => Entry[],
): Promise<RowsRead<Entry>> {
  const { shape, kind, activities } = reading;
  const result: RowsRead<Entry> = {
    meaning: reading.meaning!,
    entries: [],
    badRows: [],
    skipped: 0,
    untrackedDates: [],
  };
  const valuesColumn = shape === 'totals' ? reading.totals[0] : reading.start!;
  const columnNamed = (name: RegExp): number => columns.findIndex((column) => name.test(column.name));
  const [tracked, untracked] = [columnNamed(/^(is.?)?(tracked|counted)$/i), columnNamed(/^(is.?)?untracked$/i)];
  const dateIn = dateReader(reading);

  // People write the date once, beside the first of a day's rows.
  let [lastDate, lastTime] = ['', -Infinity];
  const momentIn: RowCells['momentIn'] = (cell, zone) => {
    const written = timeIn(cell);
    if (!written.dates && readMoment(lastDate)?.last)
      throw new Unreadable(t('“{cell}” is not one date.', { cell: excerptOf(lastDate) }));
    let date = written.dates ? dateIn(cell, written) : dateIn(lastDate);
    if (!written.dates && lastTime - instantOf(date, written, zone) >= DAY - SAME_EVENING) date = addDays(date, 1);
    lastTime = instantOf(date, written, zone);
    if (lastTime > now) throw new Unreadable(t('It starts in the future.'));
    return { date, at: lastTime };
  };

  await eachRow(rows, onStep, ({ cells, number }) => {
    const cell = (index: number): string => (BLANK.test(cells[index] ?? '') ? '' : cells[index]);
    if (cell(reading.date)) [lastDate, lastTime] = [cell(reading.date), -Infinity];
    const isMarked =
      cells.some((each) => UNTRACKED.test(each)) || NO.test(cells[tracked]) || YES.test(cells[untracked]);
    if (!isMarked && kind !== null && shape !== 'taps' && !activities.includes(cells[kind] ?? '')) return;
    try {
      // An unquoted `21,5` in a file of commas would otherwise be read as 21.
      const extra = cells[headingCount];
      if (extra && [extra, cells[valuesColumn + 1]].some((part) => /^\d+$/.test(part)))
        throw new Unreadable(t('It has more cells than there are headings.'));
      if (isMarked && readMoment(cell(reading.date))?.dates) result.untrackedDates.push(dateIn(cell(reading.date)));
      const entries = isMarked ? [] : read({ cell, dateIn, momentIn });
      if (entries.length === 0) result.skipped += 1;
      for (const entry of entries) result.entries.push({ ...entry, row: number });
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      result.badRows.push({ row: number, reason: error.message });
    }
    if (result.entries.length > MAX_CSV_ROWS) {
      throw new Refusal(
        t('This file has more than {max} days or times. Split it, and import each part.', { max: MAX_CSV_ROWS }),
      );
    }
  });
  return result;
}
