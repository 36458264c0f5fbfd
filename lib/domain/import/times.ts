// Reads the sheets that say when: a start and an end in each row, or one tap in each row.
import { t } from '../language';
import { addDays, type LocalDate } from '../time/dates';
import { DAY, HOUR, type Instant, MINUTE } from '../time/units';
import { dateAt } from '../time/zones';
import { instantOf, readEach, type RowCells, type RowsRead, type Setting, timeIn, Unreadable } from './cells';
import type { Column } from './columns';
import { withColon } from './lengths';
import { endDatesIn, type Reading } from './reading';
import type { HistorySheet } from './sheet';

/** `to` is null for a row that has no end, as one that was still running when the file was made. */
type Times = { from: Instant; to: Instant | null };
export type TimeRows = RowsRead<Times>;

/** A time that could be in the morning or the afternoon. */
const TWELVE_HOUR = /^([1-9]|1[0-2]):[\d:]+$/;
const LARGEST_SLIP = 2 * HOUR;
/** Nobody goes two days without eating. From 10 April to 10 May is a mistyped month, and not 29 days of 24 hours. */
const LONGEST_SPAN = 2 * DAY;
const DAYS_IN_A_STEP = 20;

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

export function readTimes(sheet: HistorySheet, reading: Reading, setting: Setting): Promise<TimeRows> {
  const [starts, ends] = [sheet.columns[reading.start!], sheet.columns[reading.end!]];
  const pairs = pairsOf(sheet, starts, ends);
  const clock = starts.clues.has('utc') ? 'UTC' : setting.zone;
  const endDates = endDatesIn(sheet)?.index ?? -1;
  const lacksAmAndPm = pairs
    .flat()
    .every((index) => sheet.columns[index].samples.every((cell) => TWELVE_HOUR.test(withColon(cell))));

  function endOf({ cell, dateIn }: RowCells, pair: number[], from: Instant, date: LocalDate): Instant {
    const [startCell, endCell] = pair.map(cell);
    const end = timeIn(endCell);
    if (end.dates) return instantOf(dateIn(endCell, end), end, clock, from);
    if (cell(endDates)) return instantOf(dateIn(cell(endDates)), end, clock, from);
    const to = instantOf(date, end, clock, from);
    const mayStartLater = TWELVE_HOUR.test(startCell) && /p\.? ?m/i.test(endCell) && to - from >= DAY / 2;
    if (mayStartLater || (to < from && lacksAmAndPm)) throw new Unreadable(t('Each of its times needs AM or PM.'));
    if (to >= from) return to;
    // A break from 13:00 to 12:45 is a slip far more often than it is a whole day.
    return reading.meaning === 'breaks' && from - to < LARGEST_SLIP ? to : instantOf(addDays(date, 1), end, clock);
  }

  return readEach(sheet, reading, setting, (row) =>
    pairs.flatMap((pair): Times[] => {
      const [startCell, endCell] = pair.map(row.cell);
      if (!startCell && !endCell) return [];
      if (!startCell) throw new Unreadable(t('It has an end but no start.'));
      const { date, at: from } = row.momentIn(startCell, clock);
      if (!endCell) return [{ from, to: null }];

      const to = endOf(row, pair, from, date);
      if (to < from) throw new Unreadable(t('It ends before it starts.'));
      if (to > setting.now) throw new Unreadable(t('It ends in the future.'));
      if (to - from > LONGEST_SPAN) throw new Unreadable(t('It lasts more than two days. Check its dates.'));
      return [{ from, to }];
    }),
  );
}

interface Tap {
  at: Instant;
  isIn: boolean;
  row: number;
}

/** Why the time between two taps is unknown, if it is. */
function gapBetween(last: Tap, tap: Tap): string | undefined {
  if (tap.at - last.at > LONGEST_SPAN)
    return t('It is over two days after row {row}, so that time is left out.', { row: last.row });
  // The same side twice within a minute is one tap.
  if (tap.isIn !== last.isIn || tap.at - last.at <= MINUTE) return undefined;
  return tap.isIn
    ? t('An Out is missing before this In, so the time since row {row} is left out.', { row: last.row })
    : t('An In is missing before this Out, so the time since row {row} is left out.', { row: last.row });
}

/**
 * Wear runs from each In to the Out after it. With In at 08:30 and In again at 19:40, they came out at some time that
 * the file does not give. So none of that span is wear, its second row is named, and its day is incomplete.
 */
export async function readTaps(sheet: HistorySheet, reading: Reading, setting: Setting): Promise<TimeRows> {
  const { zone, onStep } = setting;
  const clock = sheet.columns[reading.start!].clues.has('utc') ? 'UTC' : zone;
  // Kept by day, as sorting years of taps at once would hold up a phone.
  const days: Tap[][] = [];
  const read = await readEach(sheet, reading, setting, ({ cell, momentIn }) => {
    const [label, time] = [cell(reading.kind!), cell(reading.start!)];
    const isIn = reading.ins.includes(label);
    if (!isIn && !reading.outs.includes(label)) return [];
    if (!time) throw new Unreadable(t('It has no time.'));
    return [{ at: momentIn(time, clock).at, isIn }];
  });
  const taps = read.entries;
  for (const tap of taps) (days[Math.floor(tap.at / DAY)] ??= []).push(tap);
  // An Out and an In in the same minute keep the order of the file, which may have the newest first.
  const direction = taps.length > 0 && taps[0].at > taps.at(-1)!.at ? -1 : 1;

  const result: TimeRows = { ...read, entries: [] };
  let last: Tap | undefined;
  for (const [position, day] of days.filter(Boolean).entries()) {
    if (position % DAYS_IN_A_STEP === 0) await onStep(1);
    for (const tap of day.sort((a, b) => a.at - b.at || direction * (a.row - b.row))) {
      const reason = last && gapBetween(last, tap);
      if (last && reason) {
        result.badRows.push({ row: tap.row, reason });
        result.untrackedDates.push(...new Set([last.at, tap.at].map((at) => dateAt(at, zone))));
      } else if (last?.isIn && last.at < tap.at) result.entries.push({ from: last.at, to: tap.at, row: last.row });
      last = tap;
    }
  }
  return result;
}
