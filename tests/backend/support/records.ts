import { randomUUID } from 'node:crypto';

import { toIso } from '@/lib/domain/time/units';

export const NOON = Date.parse('2027-01-06T12:00:00Z');

/** A clock that moves only when a test moves it. */
export function steppedClock(time = NOON) {
  return { now: () => time, advance: (ms: number) => (time += ms), set: (to: number) => (time = to) };
}

export function record(entity: string, id: string, at: number, data: object | null) {
  return { entity, id, updatedAt: toIso(at), deleted: data === null, data: data ?? {} };
}

export function careEvent(note: string, at = NOON, id: string = randomUUID()) {
  return record('CareEvent', id, at, { type: 'other', date: '2027-01-06', note });
}
