// The WearEvents, filed by month. It is revised with each write, so a tap costs the same on any history.
import type { Row } from '../entities';
import { type Instant, toIso } from '../../time/units';

type EventRow = Pick<Row<'WearEvent'>, 'id' | 'data'>;

/** By `YYYY-MM` in UTC. Taps that were set aside are filed apart, as their times mean nothing. */
export type EventLog = ReadonlyMap<string, readonly EventRow[]>;

export const NO_EVENTS: EventLog = new Map();

/** The key for taps that were set aside. It sorts before every month. */
const SET_ASIDE = '';
const AFTER_EVERY_TIME = '~';

const fileOf = ({ data }: EventRow): string => (data.kind === 'set-aside' ? SET_ASIDE : data.atUtc.slice(0, 7));

/** Ties go by id, so that every device has the same order. */
function inOrder(a: EventRow, b: EventRow): number {
  return a.data.atUtc < b.data.atUtc || (a.data.atUtc === b.data.atUtc && a.id < b.id) ? -1 : 1;
}

export function reviseEventLog(log: EventLog, removed: readonly EventRow[], added: readonly EventRow[]): EventLog {
  if (removed.length + added.length === 0) return log;
  const removedIds = new Set(removed.map(({ id }) => id));
  const revised = new Map<string, EventRow[]>();
  const open = (file: string): EventRow[] => {
    if (!revised.has(file)) revised.set(file, log.get(file)?.filter(({ id }) => !removedIds.has(id)) ?? []);
    return revised.get(file)!;
  };
  for (const row of removed) open(fileOf(row));
  for (const row of added) open(fileOf(row)).push(row);
  return new Map([...log, ...revised]);
}

/** In order of time, without those that were set aside. */
export function eventsSince(log: EventLog, since: Instant, until: Instant = Infinity): EventRow[] {
  const [sinceUtc, untilUtc] = [toIso(Math.max(0, since)), until < Infinity ? toIso(until) : AFTER_EVERY_TIME];
  const firstMonth = sinceUtc.slice(0, 7);
  const found: EventRow[] = [];
  log.forEach((rows, month) => {
    if (month < firstMonth || month > untilUtc) return;
    for (const row of rows) if (row.data.atUtc >= sinceUtc && row.data.atUtc < untilUtc) found.push(row);
  });
  return found.sort(inOrder);
}

export function eventsSetAside(log: EventLog): EventRow[] {
  return [...(log.get(SET_ASIDE) ?? [])].sort(inOrder);
}
