import { changeOutLimit } from '@/lib/domain/alerts/break-edits';
import { t } from '@/lib/domain/language';
import { outLimitField } from '@/lib/domain/records/plan';
import { reminderSettingsSchema } from '@/lib/domain/records/reminders';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';

import type { NumberSetting } from './NumberSettingRow';

function storedAs(
  name: 'changeLeadDays' | 'toothbrushCycleDays' | 'cleaningCycleMonths',
): Pick<NumberSetting, 'field' | 'change'> {
  return {
    field: reminderSettingsSchema.shape[name].unwrap(),
    change: (value) => changeReminderSettings({ [name]: value }),
  };
}

export const outLimit = (): NumberSetting => ({
  title: t('Out limit'),
  label: t('Minutes out before the alert'),
  hint: t('It also applies to a break that is running now.'),
  field: outLimitField,
  change: changeOutLimit,
  describe: (minutes) => formatBriefDuration(minutes * MINUTE),
  testID: 'out-limit',
});

export const changeNotice = (): NumberSetting => ({
  title: t('Change notice', { context: 'advance notice of an aligner change' }),
  label: t('Days before an aligner change'),
  hint: t('There is always a reminder on the day itself. With 0, that is the only one.'),
  ...storedAs('changeLeadDays'),
  describe: (days) =>
    t('{days, plural, =0 {On the day} one {# day before} other {# days before}}', {
      days,
      context: 'before an aligner change',
    }),
  testID: 'lead-days',
});

export const toothbrushCycle = (): NumberSetting => ({
  title: t('New toothbrush'),
  label: t('Days between toothbrushes'),
  hint: t('Counted from the last one in your calendar, or else from the start of your plan.'),
  ...storedAs('toothbrushCycleDays'),
  describe: (days) => t('{days, plural, one {Every # day} other {Every # days}}', { days }),
  testID: 'toothbrush-cycle',
});

export const cleaningCycle = (): NumberSetting => ({
  title: t('Dental cleaning'),
  label: t('Months between cleanings'),
  hint: toothbrushCycle().hint,
  ...storedAs('cleaningCycleMonths'),
  describe: (months) => t('{months, plural, one {Every # month} other {Every # months}}', { months }),
  testID: 'cleaning-cycle',
});
