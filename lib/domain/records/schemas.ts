import type { z } from 'zod';

import { careEventSchema } from './care';
import { chewiePlanSchema, chewieSessionSchema } from './chewies';
import { expenseSchema } from './expenses';
import type { Entity } from './entities';
import { photoKeySchema, photoSchema } from './photos';
import { planSchema, profileSchema, stageSchema } from './plan';
import { notificationSchema, reminderSettingsSchema } from './reminders';
import { seriesSchema } from './series';
import { timeOffSchema } from './time-off';
import { wearEventSchema, wearImportSchema, wearNoteSchema, wearSessionSchema } from './wear';

/** Each kind of record's shape and limits. The forms, the store and the server all check against these. */
export const ENTITY_SCHEMAS = {
  Plan: planSchema,
  Stage: stageSchema,
  Series: seriesSchema,
  TimeOff: timeOffSchema,
  Profile: profileSchema,
  WearSession: wearSessionSchema,
  WearEvent: wearEventSchema,
  WearNote: wearNoteSchema,
  WearImport: wearImportSchema,
  CareEvent: careEventSchema,
  ChewiePlan: chewiePlanSchema,
  ChewieSession: chewieSessionSchema,
  Expense: expenseSchema,
  Photo: photoSchema,
  PhotoKey: photoKeySchema,
  ReminderSettings: reminderSettingsSchema,
  Notification: notificationSchema,
} as const satisfies Record<Entity, z.ZodType>;
