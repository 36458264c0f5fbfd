// Turns a sheet's rows into day totals or spans of time, and names each row that cannot be read.
import { t } from '../language';
import { addDays, daysBetween, eachDate, type LocalDate } from '../time/dates';
import { dateAt } from '../time/zones';
import { excerptOf, instantOf, readEach, type RowCells, type RowsRead, type Setting, Unreadable } from './cells';
import { unitNamedBy } from './headings';
import { readLength } from './lengths';
import { readMoment, type WrittenMoment } from './moments';
import { endDatesIn, isAnswered, type Reading } from './reading';
import type { HistorySheet } from './sheet';
import { readTaps, readTimes, type TimeRows } from './times';

export type TotalRows = RowsRead<{ date: LocalDate; ms: number }>;
export type SheetRows = { totals: TotalRows } | { times: TimeRows };

/** A row may cover a month. More is taken for a mistyped date. */
const LONGEST_RANGE_DAYS = 31;

function readTotals(sheet: HistorySheet, reading: Reading, setting: Setting): Promise<TotalRows> {
  const { columns, rows } = sheet;
  // The answer about units is for the first column and those like it. “Minutes” beside “Hours” keeps its own.
  const named = reading.totals.map((index) => unitNamedBy(columns[index].clues));
  const units = named.map((unit) => (unit && unit !== named[0] ? unit : reading.unit!));

  const endDates = (columns[reading.date].clues.has('start') && endDatesIn(sheet)?.index) || -1;
  const lastOf = (first: WrittenMoment | null, endCell = ''): WrittenMoment | null =>
    first?.last ?? readMoment(endCell);
  // In “1–8 June” and then “8–15 June”, the 8th is the day of the change, and belongs to the second row alone.
  const top = rows.slice(0, 10).map(({ cells }) => {
    const first = readMoment(cells[reading.date] ?? '');
    return [first, lastOf(first, cells[endDates])].map((moment) => moment?.dates?.[reading.dateOrder!]);
  });
  const areEndsShared = top.some(([first, last]) => last && last !== first && top.some(([next]) => next === last));

  function datesOf({ cell, dateIn }: RowCells): LocalDate[] {
    const written = readMoment(cell(reading.date));
    const first = dateIn(cell(reading.date), written);
    if (!written?.last && !cell(endDates)) {
      // Some trackers write a day as the UTC time of its local midnight, which can be on the date before.
      const isInstant = written?.offsetMs === 0 && written.timeMs;
      return [isInstant ? dateAt(instantOf(first, written, setting.zone), setting.zone) : first];
    }
    const last = dateIn(cell(endDates) || cell(reading.date), lastOf(written, cell(endDates)));
    if (last < first) throw new Unreadable(t('It ends before it starts.'));
    if (daysBetween(first, last) > LONGEST_RANGE_DAYS) throw new Unreadable(t('It covers more than a month.'));
    if (last > first && !reading.rangeGives) throw new Unreadable(t('It covers several days. Give each its own row.'));
    return eachDate(first, areEndsShared && last > first ? addDays(last, -1) : last);
  }

  return readEach(sheet, reading, setting, (row) => {
    const lengths = reading.totals.map(row.cell);
    if (!lengths.some(Boolean)) return [];
    const dates = datesOf(row);
    const ms = lengths.reduce((sum, cell, at) => {
      const length = cell ? readLength(cell, units[at]) : 0;
      if (!Number.isFinite(length))
        throw new Unreadable(t('“{cell}” is not a length of time.', { cell: excerptOf(cell) }));
      return sum + length;
    }, 0);
    return dates.map((date) => ({ date, ms: reading.rangeGives === 'all-days' ? Math.round(ms / dates.length) : ms }));
  });
}

/** Null while the reading leaves something to be asked. */
export async function readRows(sheet: HistorySheet, reading: Reading, setting: Setting): Promise<SheetRows | null> {
  if (!isAnswered(reading)) return null;
  if (reading.shape === 'totals') return { totals: await readTotals(sheet, reading, setting) };
  return { times: await (reading.shape === 'taps' ? readTaps : readTimes)(sheet, reading, setting) };
}
