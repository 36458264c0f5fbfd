import type { Plan, Profile } from './plan';
import type { ReminderSettings } from './reminders';
import type { Edit, Records } from './records';

/** In force until the wearer changes a setting. Never saved as it stands, or a new phone would overwrite the real ones. */
export const DEFAULT_REMINDER_SETTINGS = {
  changeLeadDays: 1,
  changeMinuteOfDay: 9 * 60,
  bedtimeMinuteOfDay: 22 * 60,
  toothbrushCycleDays: 90,
  cleaningCycleMonths: 6,
  pushOn: true,
  emailOn: false,
  calendarSync: false,
  followUpsOn: true,
  shadeTimerOn: false,
};

/** In force until the wearer saves their own, and likewise never saved as it stands. */
export const DEFAULT_CHEWIE_PLAN = { sessionsPerDay: 3, secondsPerSession: 300 };

export function planOf({ Plan: plans, userId }: Pick<Records, 'Plan' | 'userId'>): Plan | null {
  return plans.get(userId)?.data ?? null;
}

/** Screens and the scheduler compare settings by identity, so each stored version is completed only once. */
const completedSettings = new WeakMap<ReminderSettings, ReminderSettings>();

/** A record that an earlier release saved lacks the newer settings, which then have their defaults. */
export function withDefaultSettings(stored: ReminderSettings): ReminderSettings {
  if (!completedSettings.has(stored)) completedSettings.set(stored, { ...DEFAULT_REMINDER_SETTINGS, ...stored });
  return completedSettings.get(stored)!;
}

export function reminderSettingsOf(records: Pick<Records, 'ReminderSettings' | 'userId'>): ReminderSettings {
  const stored = records.ReminderSettings.get(records.userId)?.data;
  return stored ? withDefaultSettings(stored) : DEFAULT_REMINDER_SETTINGS;
}

export function changeReminderSettings(patch: Partial<ReminderSettings>): Edit {
  return (records) => [
    { entity: 'ReminderSettings', id: records.userId, data: { ...reminderSettingsOf(records), ...patch } },
  ];
}

export function changeProfile(patch: Profile): Edit {
  return ({ Profile: profiles, userId }) => [
    { entity: 'Profile', id: userId, data: { ...profiles.get(userId)?.data, ...patch } },
  ];
}
