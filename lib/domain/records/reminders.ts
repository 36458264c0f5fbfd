import { z } from 'zod';

import { choiceField, idField, instantField, wholeNumberField } from './fields';
import { mergeRules } from './merge-rules';
import { outLimitField } from './plan';
import { DEFAULT_REMINDER_SETTINGS as DEFAULTS } from './settings';

const CHANGE_LEAD_DAYS = { min: 0, max: 7 } as const;
const TOOTHBRUSH_CYCLE_DAYS = { min: 1, max: 365 } as const;
const CLEANING_CYCLE_MONTHS = { min: 1, max: 24 } as const;

const minuteOfDayField = wholeNumberField({ min: 0, max: 24 * 60 - 1 }, 'minutes');

export const reminderSettingsSchema = z.object({
  changeLeadDays: wholeNumberField(CHANGE_LEAD_DAYS, 'days').default(DEFAULTS.changeLeadDays),
  /** When the alert comes on the day of a change. The advance notice always comes in the morning. */
  changeMinuteOfDay: minuteOfDayField.default(DEFAULTS.changeMinuteOfDay),
  /** When a wearer of night retainers is reminded to put them in. */
  bedtimeMinuteOfDay: minuteOfDayField.default(DEFAULTS.bedtimeMinuteOfDay),
  toothbrushCycleDays: wholeNumberField(TOOTHBRUSH_CYCLE_DAYS, 'days').default(DEFAULTS.toothbrushCycleDays),
  cleaningCycleMonths: wholeNumberField(CLEANING_CYCLE_MONTHS, 'months').default(DEFAULTS.cleaningCycleMonths),
  pushOn: z.boolean().default(DEFAULTS.pushOn),
  emailOn: z.boolean().default(DEFAULTS.emailOn),
  calendarSync: z.boolean().default(DEFAULTS.calendarSync),
  /** Repeat an overrun alert that goes unanswered. */
  followUpsOn: z.boolean().default(DEFAULTS.followUpsOn),
  /** Keep a running timer, with In or Out, in Android's notification shade. */
  shadeTimerOn: z.boolean().default(DEFAULTS.shadeTimerOn),
});

reminderSettingsSchema.register(mergeRules, { implied: () => DEFAULTS });

export type ReminderSettings = z.output<typeof reminderSettingsSchema>;

/** An overrun takes the id of the session that the break ended; the optional fields are for that kind alone. */
export const notificationSchema = z.object({
  kind: choiceField(['change_due', 'overrun', 'toothbrush', 'cleaning']),
  fireAtUtc: instantField,
  state: choiceField(['scheduled', 'sent', 'cancelled', 'failed']),
  /** When the break began. */
  outAtUtc: instantField.nullish(),
  /** The device that recorded the Out, and so the only one that alerts. */
  deviceId: idField.nullish(),
  /** A limit for this break only. */
  limitMin: outLimitField.nullish(),
  snoozedUntil: instantField.nullish(),
});

notificationSchema.register(mergeRules, {
  decidedBy: {
    // The server's `sent` is about the alert's time before it was moved. A cancellation holds for any time.
    state: (one, other) =>
      one.fireAtUtc === other.fireAtUtc || [one.state, other.state].includes('cancelled') ? 'state' : 'fireAtUtc',
  },
});

export type Notification = z.output<typeof notificationSchema>;
