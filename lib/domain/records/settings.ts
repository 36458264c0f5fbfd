import type { Edit } from './context';
import type { Plan, Profile } from './plan';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from './reminders';
import type { Records } from './table';

export function planOf({ Plan: plans, userId }: Pick<Records, 'Plan' | 'userId'>): Plan | null {
  return plans.get(userId)?.data ?? null;
}

export function reminderSettingsOf(records: Pick<Records, 'ReminderSettings' | 'userId'>): ReminderSettings {
  return records.ReminderSettings.get(records.userId)?.data ?? DEFAULT_REMINDER_SETTINGS;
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
