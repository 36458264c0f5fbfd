import type { EventLog } from './history/events';
import type { WearHistory } from './history/history';
import type { Entity, Row } from './entities';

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
