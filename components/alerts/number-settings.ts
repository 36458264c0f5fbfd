import { changeOutLimit } from '@/lib/domain/alerts/break-edits';
import { outLimitField } from '@/lib/domain/records/plan';
import { reminderSettingsSchema } from '@/lib/domain/records/reminders';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { countOf } from '@/lib/domain/wording';

import type { NumberSetting } from './NumberSettingRow';

function storedAs(
  name: 'changeLeadDays' | 'toothbrushCycleDays' | 'cleaningCycleMonths',
): Pick<NumberSetting, 'field' | 'change'> {
  return {
    field: reminderSettingsSchema.shape[name].unwrap(),
    change: (value) => changeReminderSettings({ [name]: value }),
  };
}

export const OUT_LIMIT: NumberSetting = {
  title: 'Out limit',
  label: 'Minutes out before the alert',
  hint: 'It also applies to a break that is running now.',
  field: outLimitField,
  change: changeOutLimit,
  describe: (minutes) => formatBriefDuration(minutes * MINUTE),
  testID: 'out-limit',
};

export const CHANGE_NOTICE: NumberSetting = {
  title: 'Change notice',
  label: 'Days before an aligner change',
  hint: 'There is always a reminder on the day itself. With 0, that is the only one.',
  ...storedAs('changeLeadDays'),
  describe: (days) => (days === 0 ? 'On the day' : `${countOf(days, 'day')} before`),
  testID: 'lead-days',
};

export const TOOTHBRUSH_CYCLE: NumberSetting = {
  title: 'New toothbrush',
  label: 'Days between toothbrushes',
  hint: 'Counted from the last one in your calendar, or else from the start of your plan.',
  ...storedAs('toothbrushCycleDays'),
  describe: (days) => `Every ${countOf(days, 'day')}`,
  testID: 'toothbrush-cycle',
};

export const CLEANING_CYCLE: NumberSetting = {
  title: 'Dental cleaning',
  label: 'Months between cleanings',
  hint: TOOTHBRUSH_CYCLE.hint,
  ...storedAs('cleaningCycleMonths'),
  describe: (months) => `Every ${countOf(months, 'month')}`,
  testID: 'cleaning-cycle',
};
