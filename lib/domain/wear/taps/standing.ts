import type { Change } from '../../records/entities';
import type { Records } from '../../records/table';
import type { Side, TapEvent, WearEvent, WearSession } from '../../records/wear';
import { fromIso, type Instant, MINUTE } from '../../time/units';
import { eventsSince } from '../../records/history/events';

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

/** In order of time, from `since` on. */
export function tapsSince({ events }: Pick<Records, 'events'>, since: Instant): Tap[] {
  return eventsSince(events, since).flatMap(({ id, data }) => {
    if (data.kind !== 'in' && data.kind !== 'out') return [];
    const at = fromIso(data.atUtc);
    return { id, side: data.kind, at, madeAt: data.madeAt ? fromIso(data.madeAt) : at, data };
  });
}

/** Every press of a button from `since` on, in order, also those that were overruled. */
export function pressesSince({ events }: Pick<Records, 'events'>, since: Instant): { kind: string; at: Instant }[] {
  return eventsSince(events, since)
    .filter(({ data }) => data.kind !== 'edit' && !('source' in data && data.source === 'manual'))
    .map(({ data }) => ({ kind: data.kind, at: fromIso(data.atUtc) }));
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
