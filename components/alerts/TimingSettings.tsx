import type { ReactNode } from 'react';

import { ListGroup, SwitchRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useReminderSettings } from '@/hooks/useRecords';
import { notifications } from '@/lib/device/alerts/notifications';
import { changeOutLimit } from '@/lib/domain/alerts/break-edits';
import { FOLLOW_UPS } from '@/lib/domain/alerts/wear-alerts';
import { t } from '@/lib/domain/language';
import { outLimitField } from '@/lib/domain/records/plan';
import { reminderSettingsSchema } from '@/lib/domain/records/reminders';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { REMINDER_MINUTE_OF_DAY } from '@/lib/domain/reminders/reminder';
import { formatBriefDuration, formatMinuteOfDay } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { hasNights, type TreatmentDay, treatmentOn } from '@/lib/domain/treatment/day';
import type { Treatment } from '@/lib/domain/treatment/treatment';

import { type Setting, SettingRow } from './SettingRow';
import { ShadeTimerRow } from './ShadeTimerRow';

type Name =
  'bedtimeMinuteOfDay' | 'changeMinuteOfDay' | 'changeLeadDays' | 'toothbrushCycleDays' | 'cleaningCycleMonths';

function whyNoOverruns({ paused, byNight }: TreatmentDay): string | undefined {
  if (paused) return t('No alert or reminder comes while your treatment is paused.');
  return byNight ? t('These do not come with night retainers.') : undefined;
}

/** When each alert and reminder comes. */
export function TimingSettings({ treatment }: { treatment: Treatment }): ReactNode {
  const settings = useReminderSettings();
  const morning = formatMinuteOfDay(REMINDER_MINUTE_OF_DAY, useConventions());
  const stored = (name: Name): Setting => ({
    value: settings[name],
    field: reminderSettingsSchema.shape[name].unwrap(),
    change: (value) => changeReminderSettings({ [name]: value }),
  });
  const careHint = t('Counted from the last one in your calendar, or else from the start of your plan.');
  return (
    <>
      {hasNights(treatment) && (
        <ListGroup title={t('Night retainers')}>
          <SettingRow
            {...stored('bedtimeMinuteOfDay')}
            title={t('Bedtime reminder')}
            hint={t('It comes once a night, unless your retainers are already in.')}
            testID="bedtime"
          />
        </ListGroup>
      )}
      <ListGroup title={t('Out too long')} footer={whyNoOverruns(treatmentOn(treatment, treatment.today))}>
        <SettingRow
          value={treatment.plan.outLimitMin}
          field={outLimitField}
          change={changeOutLimit}
          title={t('Out limit')}
          hint={t('It also applies to a break that is running now.')}
          label={t('Minutes out before the alert')}
          inWords={(minutes) => formatBriefDuration(minutes * MINUTE)}
          testID="out-limit"
        />
        <SwitchRow
          title={t('Follow-ups', { context: 'repeats of an alert' })}
          subtitle={t('Up to {count} more alerts, {minutes} minutes apart', {
            count: FOLLOW_UPS.count,
            minutes: FOLLOW_UPS.minutesApart,
          })}
          value={settings.followUpsOn}
          onChange={(followUpsOn) => save(changeReminderSettings({ followUpsOn }))}
          testID="follow-ups-on"
        />
        {notifications.hasShadeTimer && <ShadeTimerRow />}
      </ListGroup>
      <ListGroup
        title={t('Changes and care')}
        footer={t('The change notice and care reminders come at {time}, wherever you are.', { time: morning })}
      >
        <SettingRow
          {...stored('changeMinuteOfDay')}
          title={t('Change-day alert')}
          hint={t('If you change aligners at bedtime, pick that time.')}
          testID="change-time"
        />
        <SettingRow
          {...stored('changeLeadDays')}
          title={t('Change notice', { context: 'advance notice of an aligner change' })}
          hint={t('There is always a reminder on the day itself. With 0, that is the only one.')}
          label={t('Days before an aligner change')}
          inWords={(days) =>
            t('{days, plural, =0 {On the day} one {# day before} other {# days before}}', {
              days,
              context: 'before an aligner change',
            })
          }
          testID="lead-days"
        />
        <SettingRow
          {...stored('toothbrushCycleDays')}
          title={t('New toothbrush')}
          hint={careHint}
          label={t('Days between toothbrushes')}
          inWords={(days) => t('{days, plural, one {Every # day} other {Every # days}}', { days })}
          testID="toothbrush-cycle"
        />
        <SettingRow
          {...stored('cleaningCycleMonths')}
          title={t('Dental cleaning')}
          hint={careHint}
          label={t('Months between cleanings')}
          inWords={(months) => t('{months, plural, one {Every # month} other {Every # months}}', { months })}
          testID="cleaning-cycle"
        />
      </ListGroup>
    </>
  );
}
