// The WearEvents in order of time. It is revised with each write, so a tap costs the same on any history.
import type { Row } from '../records/entities';
import { type Instant, toIso } from '../time/units';
import { firstIndexWhere } from './search';

export type EventRow = Pick<Row<'WearEvent'>, 'id' | 'data'>;

export interface EventLog {
  readonly placed: readonly EventRow[];
  /** Kept apart, as their times mean nothing. */
  readonly setAside: readonly EventRow[];
}

export const NO_EVENTS: EventLog = { placed: [], setAside: [] };

/** Ties go by id, so that every device has the same order. */
function inOrder(a: EventRow, b: EventRow): number {
  return a.data.atUtc < b.data.atUtc || (a.data.atUtc === b.data.atUtc && a.id < b.id) ? -1 : 1;
}

function revised(rows: readonly EventRow[], removed: EventRow[], added: EventRow[]): readonly EventRow[] {
  if (removed.length + added.length === 0) return rows;
  const earliest = removed.concat(added).reduce((first, row) => (inOrder(row, first) < 0 ? row : first));
  const cut = firstIndexWhere(rows, ({ data }) => data.atUtc >= earliest.data.atUtc);
  const removedIds = new Set(removed.map(({ id }) => id));
  const kept = rows.slice(cut).filter(({ id }) => !removedIds.has(id));
  return rows.slice(0, cut).concat(kept.concat(added).sort(inOrder));
}

export function reviseEventLog(log: EventLog, removed: readonly EventRow[], added: readonly EventRow[]): EventLog {
  const isSetAside = ({ data }: EventRow): boolean => data.kind === 'set-aside';
  const isPlaced = (row: EventRow): boolean => !isSetAside(row);
  return {
    placed: revised(log.placed, removed.filter(isPlaced), added.filter(isPlaced)),
    setAside: revised(log.setAside, removed.filter(isSetAside), added.filter(isSetAside)),
  };
}

export function eventsSince({ placed }: EventLog, since: Instant): EventRow[] {
  const sinceUtc = toIso(Math.max(0, since));
  return placed.slice(firstIndexWhere(placed, ({ data }) => data.atUtc >= sinceUtc));
}
