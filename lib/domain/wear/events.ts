import type { Change } from '../records/entities';
import type { Records } from '../records/table';
import type { Side, TapEvent, WearEvent, WearSession } from '../records/wear';
import { fromIso, type Instant, MINUTE, toIso } from '../time/units';

/** Two devices' clocks may differ by this much without either being wrong. */
export const CLOCK_SLACK = 5 * MINUTE;

/** An In or an Out that still counts. */
export interface Tap {
  id: string;
  side: Side;
  at: Instant;
  madeAt: Instant;
  data: TapEvent;
}

type Timed = { id: string | null; at: Instant };

/** By time. Ties go by id, and those with none last, so that every device has the same order. */
export const inOrder = (a: Timed, b: Timed): number => a.at - b.at || ((a.id ?? '~') < (b.id ?? '~') ? -1 : 1);

/** In order of time, from `since` on. */
export function tapsSince({ WearEvent: events }: Pick<Records, 'WearEvent'>, since: Instant): Tap[] {
  const sinceUtc = toIso(Math.max(0, since));
  const taps: Tap[] = [];
  for (const { id, data } of events.rows()) {
    if (data.atUtc >= sinceUtc && (data.kind === 'in' || data.kind === 'out')) {
      taps.push({ id, side: data.kind, at: fromIso(data.atUtc), madeAt: fromIso(data.madeAt ?? data.atUtc), data });
    }
  }
  return taps.sort(inOrder);
}

/** Every press of a button from `since` on, in order, also those that no longer count. */
export function pressesSince(
  records: Pick<Records, 'WearEvent'>,
  since: Instant,
): { kind: WearEvent['kind']; at: Instant }[] {
  const sinceUtc = toIso(since);
  return records.WearEvent.rows()
    .filter(
      ({ data }) => data.atUtc >= sinceUtc && data.kind !== 'edit' && !('source' in data && data.source === 'manual'),
    )
    .map(({ id, data }) => ({ id, kind: data.kind, at: fromIso(data.atUtc) }))
    .sort(inOrder);
}

/** False for an In or Out that only an edit by hand implies. */
export function wasPressed({ data }: Tap): boolean {
  return data.source !== 'manual';
}

export function eventChange(id: string, data: WearEvent | null): Change {
  return { entity: 'WearEvent', id, data };
}

export function sessionChange(id: string, data: WearSession | null): Change {
  return { entity: 'WearSession', id, data };
}

/** A tap that was pressed stays on record, though it no longer counts. */
export function overrule(tap: Tap): Change {
  const { atUtc, zone } = tap.data;
  return eventChange(tap.id, wasPressed(tap) ? { kind: 'overruled', side: tap.side, atUtc, zone } : null);
}

export function sessionStartedBy({ atUtc, zone }: TapEvent): WearSession {
  return { startUtc: atUtc, endUtc: null, startTz: zone, source: 'toggle' };
}
