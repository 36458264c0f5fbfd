import { z } from 'zod';

import { idField, instantField, wholeNumberField } from './fields';
import { outLimitField } from './plan';

export const CHANGE_LEAD_DAYS = { min: 0, max: 7 } as const;
export const TOOTHBRUSH_CYCLE_DAYS = { min: 1, max: 365 } as const;
export const CLEANING_CYCLE_MONTHS = { min: 1, max: 24 } as const;

export const reminderSettingsSchema = z.object({
  changeLeadDays: wholeNumberField(CHANGE_LEAD_DAYS, 'days').default(1),
  toothbrushCycleDays: wholeNumberField(TOOTHBRUSH_CYCLE_DAYS, 'days').default(90),
  cleaningCycleMonths: wholeNumberField(CLEANING_CYCLE_MONTHS, 'months').default(6),
  pushOn: z.boolean().default(true),
  emailOn: z.boolean().default(false),
  calendarSync: z.boolean().default(false),
  /** Repeat an overrun alert that goes unanswered. */
  followUpsOn: z.boolean().default(true),
  /** Show a running out timer in Android's notification shade. */
  shadeTimerOn: z.boolean().default(false),
});

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

/** In force until the wearer changes a setting. Never saved as it stands, or a new phone would overwrite the real ones. */
export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = reminderSettingsSchema.parse({});

/** An overrun takes the id of the session that the removal ended; the optional fields are for that kind alone. */
export const notificationSchema = z.object({
  kind: z.enum(['change_due', 'overrun', 'toothbrush', 'cleaning']),
  fireAtUtc: instantField,
  state: z.enum(['scheduled', 'sent', 'cancelled', 'failed']),
  /** When the break began. */
  outAtUtc: instantField.nullish(),
  /** The device that recorded the Out, and so the only one that alerts. */
  deviceId: idField.nullish(),
  /** A limit for this break only. */
  limitMin: outLimitField.nullish(),
  snoozedUntil: instantField.nullish(),
});

export type Notification = z.output<typeof notificationSchema>;
