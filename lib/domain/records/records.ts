// What one wearer has recorded, as the rules see it, and what an edit of that is.
import type { Instant } from '../time/units';
import type { Zone } from '../time/zones';
import type { Change, Entity, Row } from './entities';
import type { EventLog } from './history/events';
import type { WearHistory } from './history/history';

/** The live records of one entity. Its identity changes when, and only when, one of them does. */
export interface Table<E extends Entity> {
  get(id: string): Row<E> | undefined;
  /** In no particular order. */
  rows(): readonly Row<E>[];
}

/** Everything that one wearer has recorded. */
export type Records = { readonly [E in Entity]: Table<E> } & {
  /** Values that stay on this device. Read them through `localValue`. */
  readonly Local: { get(name: string): { data: { value: unknown } } | undefined };
  readonly userId: string;
  readonly history: WearHistory;
  readonly events: EventLog;
};

export interface LocalValue<Value> {
  read(records: Pick<Records, 'Local'>): Value | null;
  /** Null forgets it. */
  set(value: Value | null): Change;
}

/** A JSON value that is saved and wiped with a wearer's records, in the same writes, but never leaves the device. */
export function localValue<Value>(name: string): LocalValue<Value> {
  return {
    read: ({ Local }) => (Local.get(name)?.data.value as Value | undefined) ?? null,
    set: (value) => ({ entity: 'Local', id: name, data: value === null ? null : { value } }),
  };
}

/** When, where and on which device something is being done. */
export interface Occasion {
  now: Instant;
  deviceZone: Zone;
  deviceId: string;
  /** How far the server's clock is ahead of this device's, if it has ever synced. */
  clockOffset?: number;
  newId(): string;
}

/** Turns what the wearer did into changed records. It may run again if another tab wrote first, so it has no effects. */
export type Edit = (records: Records, occasion: Occasion) => Change[];

/** An edit that the rules do not allow. The message is for the wearer. */
export class Refusal extends Error {}
