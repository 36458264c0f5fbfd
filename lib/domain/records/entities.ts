import type { z } from 'zod';

import type { ENTITY_SCHEMAS } from './schemas';

/** Every kind of record. It stands apart from the schemas, which opening the app has no need to build. */
export const ENTITIES = [
  'Plan',
  'Stage',
  'Series',
  'TimeOff',
  'Profile',
  'WearSession',
  'WearEvent',
  'WearNote',
  'WearImport',
  'CareEvent',
  'ChewiePlan',
  'ChewieSession',
  'Expense',
  'Photo',
  'PhotoKey',
  'ReminderSettings',
  'Notification',
] as const;

export type Entity = (typeof ENTITIES)[number];
export type EntityData<E extends Entity> = z.output<(typeof ENTITY_SCHEMAS)[E]>;

/** A wearer has one of each, under their own id. */
export const SINGLETONS = ['Plan', 'Profile', 'ChewiePlan', 'ReminderSettings'] as const satisfies Entity[];

/** A record that has not been deleted. */
export interface Row<E extends Entity> {
  readonly id: string;
  readonly updatedAt: string;
  readonly data: EntityData<E>;
}

/** A new value for one record; null data deletes it. */
export type Change =
  | { [E in Entity]: { entity: E; id: string; data: EntityData<E> | null } }[Entity]
  | { entity: 'Local'; id: string; data: { value: unknown } | null };
