/** The rhythm view: a row for each day across its 24 hours, so that breaks at the same time of day line up. */
import { t } from '../../language';
import { earlierOf, laterOf, toDayNumber } from '../../time/dates';
import type { Conventions } from '../../time/format';
import { DAY, type Instant } from '../../time/units';
import { offsetAt, type Zone } from '../../time/zones';
import { isListed } from '../../wear/days/breaks';
import { describeDay, timedWear, type WearDay } from '../../wear/days/day';
import { spokenBreaks } from '../../wear/days/labels';
import type { WearView } from '../../wear/view';
import { type Bar, barsIn, isBlank } from '../periods/bars';
import { trackedRange } from '../periods/paging';
import type { DateRange } from '../periods/periods';
import { spokenBar } from '../wording';

export type RhythmKind = 'tapped' | 'estimated' | 'unconfirmed' | 'break';

/** `from` and `to` run from 0 to 1 along the row. */
interface RhythmPiece {
  kind: RhythmKind;
  from: number;
  to: number;
}

export interface RhythmRow {
  bar: Bar;
  day: WearDay;
  /** A day off has none, nor has one of which only the total is known. */
  pieces: RhythmPiece[];
}

const withinRow = (position: number): number => Math.min(1, Math.max(0, position));

/** Times go by the clock of the place, so that dinner abroad lies under dinner at home. */
function piecesOf(day: WearDay): RhythmPiece[] {
  const { date, byNight, breaks } = day;
  const rowStart = toDayNumber(date) + (byNight ? 0.5 : 0);
  const pieces: RhythmPiece[] = [];
  const add = (kind: RhythmKind, start: Instant, end: Instant, zone: Zone): void => {
    const from = (start + offsetAt(start, zone)) / DAY - rowStart;
    const to = (end + offsetAt(end - 1, zone)) / DAY - rowStart;
    // In the hour that the clocks repeat, a piece can end at an earlier time than it began.
    pieces.push({ kind, from: withinRow(Math.min(from, to)), to: withinRow(Math.max(from, to)) });
  };
  for (const { kind, from, to, zone } of timedWear(day)) add(kind, from, to, zone);
  for (const { onDay, zone } of breaks.filter(isListed)) add('break', onDay.from, onDay.to, zone);
  return pieces;
}

/** Oldest first, without the days before tracking began or still to come. */
export function rhythmOf(view: WearView, period: DateRange): RhythmRow[] {
  const tracked = trackedRange(view);
  const range = { first: laterOf(period.first, tracked.first), last: earlierOf(period.last, tracked.last) };
  return barsIn(view, range, 'day', 0).map((bar) => {
    const day = describeDay(view, bar.first);
    return { bar, day, pieces: isBlank(bar) ? [] : piecesOf(day) };
  });
}

export function spokenRow({ bar, day }: RhythmRow, conventions: Conventions): string {
  const times = isBlank(bar) ? [] : spokenBreaks(day, conventions);
  const summary = spokenBar(bar, 'day', conventions);
  return times.length > 0
    ? t('{summary}. Out {times}', { summary, times: times.join(', '), context: 'aligners were out at these times' })
    : summary;
}
