// Works out the wear that a sheet adds to a history. Whatever is already logged stays as it is.
import { addDays, type LocalDate } from '../time/dates';
import { formatBriefDuration } from '../time/format';
import { lengthOf, type Span } from '../time/spans';
import { DAY, HOUR } from '../time/units';
import { dayNumberAt, startOfDayNumber } from '../time/zones';
import { covers, treatmentOn } from '../treatment/day';
import { edgesOf, wearDateAt } from '../wear/days/edges';
import { missedOn } from '../wear/fill';
import { isOutMarker, sessionsWithin } from '../records/history/history';
import { dayTotalOn } from '../wear/days/totals';
import type { WearView } from '../wear/view';
import { LEAST_LIKELY_WEAR } from './lengths';
import type { BadRow, SheetRows, TimeRows, TotalRows } from './rows';

export interface ImportedWear {
  /** In order, and none overlaps another or anything logged. */
  spans: Span[];
  badRows: BadRow[];
  /** Rows that are marked as untracked, or have nothing in them. */
  skippedRows: number;
  /** Days among the imported ones that are marked as untracked. Left merely empty, each would count as no wear. */
  daysOff: LocalDate[];
  /** Some of the file's wear was left out, because that time is already logged. */
  meetsLoggedTime: boolean;
  /** In a file of breaks, the days that have none. They are left empty, as nobody goes a day without eating. */
  daysWithoutBreaks: number;
}

function isLogged(view: WearView, date: LocalDate): boolean {
  const { start, end } = edgesOf(view.treatment, date, view.treatment.zone);
  // Wear that was logged in another zone can have this date and yet lie outside these edges.
  return (
    sessionsWithin(view.history, start, end).some((session) => !isOutMarker(session)) ||
    dayTotalOn(view, date).wornMs > 0
  );
}

function fromTotals(read: TotalRows, view: WearView): ImportedWear {
  const { treatment, now } = view;
  const { meaning, entries, skipped, untrackedDates } = read;
  const badRows = [...read.badRows];
  const byDate = new Map<LocalDate, typeof entries>();
  for (const entry of entries) {
    if (!byDate.has(entry.date)) byDate.set(entry.date, []);
    byDate.get(entry.date)!.push(entry);
  }

  const spans: Span[] = [];
  let meetsLoggedTime = false;
  for (const [date, rows] of byDate) {
    const { start, end } = edgesOf(treatment, date, treatment.zone);
    // A sheet that ignores the clock change gives 24 hours to a day of 23.
    const longest = Math.max(end - start, DAY);
    const sum = rows.reduce((total, { ms }) => total + ms, 0);
    const isRepeated = sum > longest && rows.every(({ ms }) => ms === rows[0].ms);
    const mayBeRepeated =
      meaning === 'wear' && rows.length === 2 && sum === 2 * rows[0].ms && rows[0].ms >= LEAST_LIKELY_WEAR;
    const given = isRepeated ? rows[0].ms : sum;
    const elapsed = Math.min(end, now) - start;
    const worn = meaning === 'breaks' ? elapsed - given : Math.min(given, end - start);
    const refuse = (reason: string): number => badRows.push({ row: rows.at(-1)!.row, reason });

    if (given > longest) refuse(`It brings its day to ${formatBriefDuration(given)}, which is more than a day has.`);
    else if (mayBeRepeated && !isRepeated) refuse(`It repeats row ${rows[0].row}. Remove one, or add them up.`);
    else if (worn <= 0) continue;
    else if (worn > elapsed) refuse('It reaches into the future.');
    else if (isLogged(view, date)) meetsLoggedTime = true;
    else {
      // A total does not say when they were worn. A night's is put around 03:00, and a day's at its start.
      const wanted = treatmentOn(treatment, date).byNight ? start + 15 * HOUR - Math.round(worn / 2) : start;
      const from = Math.min(wanted, start + elapsed - worn);
      spans.push({ from, to: from + worn });
    }
  }
  spans.sort((a, b) => a.from - b.from);
  badRows.sort((a, b) => a.row - b.row);
  const [first, last] = [spans[0], spans.at(-1)].map((span) =>
    span ? wearDateAt(treatment, span.from, treatment.zone) : '',
  );
  const daysOff = [...new Set(untrackedDates)]
    .filter((date) => first < date && date < last && !byDate.has(date))
    .filter((date) => !isLogged(view, date) && !treatment.timeOff.some((entry) => covers(entry, date)))
    .sort();
  return { spans, badRows, skippedRows: skipped, daysOff, meetsLoggedTime, daysWithoutBreaks: 0 };
}

/** `spans` are in order of their starts. */
function withOverlapsJoined(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { from, to } of spans) {
    const last = joined.at(-1);
    if (last && from < last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

function wearBetween(breaks: Span[], { treatment: { zone } }: WearView): { worn: Span[]; daysWithoutBreaks: number } {
  let daysWithoutBreaks = 0;
  const worn = breaks.slice(1).flatMap(({ from: to }, index): Span[] => {
    const from = breaks[index].to;
    const [evening, morning] = [dayNumberAt(from, zone) + 1, dayNumberAt(to, zone)].map((day) =>
      startOfDayNumber(day, zone),
    );
    if (morning <= evening) return [{ from, to }];
    daysWithoutBreaks += Math.round((morning - evening) / DAY);
    return [
      { from, to: evening },
      { from: morning, to },
    ];
  });
  return { worn, daysWithoutBreaks };
}

function fromTimes(read: TimeRows, view: WearView): ImportedWear {
  const { meaning, skipped } = read;
  const entries = [...read.entries].sort((a, b) => a.from - b.from);
  const badRows = [...read.badRows];
  // Only the last row can still have been running when the file was made.
  for (const { row, to } of entries.slice(0, -1)) if (to === null) badRows.push({ row, reason: 'It has no end.' });
  badRows.sort((a, b) => a.row - b.row);

  const listed = withOverlapsJoined(entries.map(({ from, to }) => ({ from, to: to ?? from })));
  const { worn, daysWithoutBreaks } =
    meaning === 'breaks' ? wearBetween(listed, view) : { worn: listed, daysWithoutBreaks: 0 };
  const spans = worn.flatMap(({ from, to }) => (from < to ? missedOn(view, { start: from, end: to }, view.now) : []));
  return {
    spans,
    badRows,
    skippedRows: skipped,
    daysOff: [],
    meetsLoggedTime: lengthOf(spans) < lengthOf(worn),
    daysWithoutBreaks,
  };
}

export function importedWear(rows: SheetRows, view: WearView): ImportedWear {
  const { meaning } = 'totals' in rows ? rows.totals : rows.times;
  const wear = 'totals' in rows ? fromTotals(rows.totals, view) : fromTimes(rows.times, view);
  // A break that is left out would count as wear, so such a file goes in whole or not at all.
  return meaning === 'breaks' && wear.badRows.length > 0 ? { ...wear, spans: [] } : wear;
}

/** How much wear the spans add to each date, in order. */
export function addedByDate(spans: Span[], { treatment }: WearView): [LocalDate, number][] {
  const added = new Map<LocalDate, number>();
  for (const span of spans) {
    let { from } = span;
    for (let date = wearDateAt(treatment, from, treatment.zone); from < span.to; date = addDays(date, 1)) {
      const to = Math.min(span.to, edgesOf(treatment, date, treatment.zone).end);
      added.set(date, (added.get(date) ?? 0) + to - from);
      from = to;
    }
  }
  return [...added];
}
