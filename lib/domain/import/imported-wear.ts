// Works out what a sheet says about wear. It looks at nothing that is already logged: the timeline ranks the two.
import { t } from '../language';
import { mergeSorted } from '../records/history/merge-sort';
import type { Side } from '../records/wear';
import { firstIndexWhere } from '../search';
import { type OnStep, piecesOf } from '../steps';
import { addDays, type LocalDate } from '../time/dates';
import { formatBriefDuration } from '../time/format';
import { type Span, spansLeft } from '../time/spans';
import { DAY, type Instant } from '../time/units';
import { dateAt, dayBounds } from '../time/zones';
import type { Treatment } from '../treatment/treatment';
import { edgesOf } from '../wear/days/edges';
import type { Part } from '../wear/timeline/notes';
import type { BadRow } from './cells';
import { LEAST_LIKELY_WEAR } from './lengths';
import type { SheetRows, TotalRows } from './rows';
import type { TimeRows } from './times';

export interface ImportedWear {
  /** The days of which only the wear's sum is known, in order. */
  totals: [LocalDate, number][];
  /** The times in and out, in order. What the file does not account for is left out of them. */
  parts: Part[];
  badRows: BadRow[];
  /** Rows that are marked as untracked, or have nothing in them. */
  skippedRows: number;
}

const ROWS_IN_A_STEP = 200;

type Listed = Span & { row: number };

function fromTotals(
  { meaning, entries, skipped, ...read }: TotalRows,
  treatment: Treatment,
  now: Instant,
): ImportedWear {
  const badRows = [...read.badRows];
  const byDate = new Map<LocalDate, typeof entries>();
  for (const entry of entries) {
    if (!byDate.has(entry.date)) byDate.set(entry.date, []);
    byDate.get(entry.date)!.push(entry);
  }

  const totals: ImportedWear['totals'] = [];
  for (const [date, rows] of byDate) {
    const { from, to } = edgesOf(treatment, date, treatment.zone);
    // A sheet that ignores the clock change gives 24 hours to a day of 23.
    const longest = Math.max(to - from, DAY);
    const sum = rows.reduce((total, { ms }) => total + ms, 0);
    const isRepeated = sum > longest && rows.every(({ ms }) => ms === rows[0].ms);
    const mayBeRepeated =
      meaning === 'wear' && rows.length === 2 && sum === 2 * rows[0].ms && rows[0].ms >= LEAST_LIKELY_WEAR;
    const given = isRepeated ? rows[0].ms : sum;
    const elapsed = Math.min(to, now) - from;
    const worn = Math.max(0, meaning === 'breaks' ? elapsed - given : Math.min(given, to - from));
    const refuse = (reason: string): number => badRows.push({ row: rows.at(-1)!.row, reason });

    if (given > longest)
      refuse(
        t('It brings its day to {duration}, which is more than a day has.', { duration: formatBriefDuration(given) }),
      );
    else if (mayBeRepeated && !isRepeated)
      refuse(t('It repeats row {row}. Remove one, or add them up.', { row: rows[0].row }));
    else if (worn === 0 && to > now) continue;
    else if (worn > elapsed) refuse(t('It reaches into the future.'));
    else totals.push([date, Math.round(worn)]);
  }
  totals.sort(([a], [b]) => (a < b ? -1 : 1));
  return { totals, parts: [], badRows: badRows.sort((a, b) => a.row - b.row), skippedRows: skipped };
}

/** Entries come in order of their starts, and one that overlaps the last is joined to it. */
function addJoined(listed: Listed[], entry: Listed): void {
  const last = listed.at(-1);
  if (last && entry.from < last.to) last.to = Math.max(last.to, entry.to);
  else listed.push(entry);
}

/**
 * What the time between two rows was. Between two spells of wear they were out, and between two breaks they were in,
 * unless the file may have lost something there: a row that could not be read, a day marked as untracked, or a whole
 * day without a row. Nobody goes a day without eating.
 */
function between(before: Listed, after: Listed, side: Side, read: TimeRows, badRows: BadRow[], zone: string): Part[] {
  const [firstRow, lastRow] = [Math.min(before.row, after.row), Math.max(before.row, after.row)];
  if (badRows[firstIndexWhere(badRows, ({ row }) => row > firstRow)]?.row < lastRow) return [];
  const gap = { from: before.to, to: after.from };
  const [firstDate, lastDate] = [dateAt(gap.from, zone), dateAt(gap.to, zone)];
  const emptyDays = { from: dayBounds(firstDate, zone).to, to: dayBounds(lastDate, zone).from };
  const hasEmptyDay = lastDate > addDays(firstDate, 1);
  if (side === 'out' && (hasEmptyDay || read.untrackedDates.some((date) => date === firstDate || date === lastDate))) {
    return [];
  }
  return spansLeft(gap, hasEmptyDay ? [emptyDays] : []).map((span) => ({ side, ...span }));
}

async function fromTimes(read: TimeRows, { zone }: Treatment, onStep: OnStep): Promise<ImportedWear> {
  const entries = mergeSorted(read.entries, (a, b) => a.from - b.from);
  await onStep(0);
  const badRows = [...read.badRows];
  // Only the last row can still have been running when the file was made.
  for (const { row, to } of entries.slice(0, -1)) if (to === null) badRows.push({ row, reason: t('It has no end.') });
  badRows.sort((a, b) => a.row - b.row);

  const ended = entries.filter(({ to }, index) => to !== null || index === entries.length - 1);
  const [side, otherSide] = read.meaning === 'breaks' ? (['out', 'in'] as const) : (['in', 'out'] as const);
  const listed: Listed[] = [];
  for (const { content } of piecesOf(ended, ROWS_IN_A_STEP)) {
    for (const { from, to, row } of content) addJoined(listed, { from, to: to ?? from, row });
    await onStep(0);
  }

  const parts: Part[] = [];
  let before: Listed | undefined;
  for (const { content, done } of piecesOf(listed, ROWS_IN_A_STEP)) {
    for (const entry of content) {
      if (before) parts.push(...between(before, entry, otherSide, read, badRows, zone));
      if (entry.from < entry.to) parts.push({ side, from: entry.from, to: entry.to });
      before = entry;
    }
    await onStep(done);
  }
  return { totals: [], parts, badRows, skippedRows: read.skipped };
}

export async function importedWear(
  rows: SheetRows,
  treatment: Treatment,
  now: Instant,
  onStep: OnStep,
): Promise<ImportedWear> {
  return 'totals' in rows ? fromTotals(rows.totals, treatment, now) : fromTimes(rows.times, treatment, onStep);
}
