import type { z } from 'zod';

import { careEventSchema, chewiePlanSchema, chewieSessionSchema, expenseSchema } from './care';
import { photoKeySchema, photoSchema } from './photos';
import { planSchema, profileSchema, stageSchema } from './plan';
import { notificationSchema, reminderSettingsSchema } from './reminders';
import { wearEventSchema, wearSessionSchema } from './wear';

/** Every kind of record, with its shape and limits. The forms, the store and the server all check against these. */
export const ENTITY_SCHEMAS = {
  Plan: planSchema,
  Stage: stageSchema,
  Profile: profileSchema,
  WearSession: wearSessionSchema,
  WearEvent: wearEventSchema,
  CareEvent: careEventSchema,
  ChewiePlan: chewiePlanSchema,
  ChewieSession: chewieSessionSchema,
  Expense: expenseSchema,
  Photo: photoSchema,
  PhotoKey: photoKeySchema,
  ReminderSettings: reminderSettingsSchema,
  Notification: notificationSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export type EntityData<E extends Entity> = z.output<(typeof ENTITY_SCHEMAS)[E]>;

export const ENTITIES = Object.keys(ENTITY_SCHEMAS) as Entity[];

/** A wearer has one of each, under their own id. */
export const SINGLETONS = ['Plan', 'Profile', 'ChewiePlan', 'ReminderSettings'] as const satisfies Entity[];
export type Singleton = (typeof SINGLETONS)[number];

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
