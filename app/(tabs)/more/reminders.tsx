import type { ReactNode } from 'react';

import { DeliverySettings } from '@/components/alerts/DeliverySettings';
import { changeNotice, cleaningCycle, outLimit, toothbrushCycle } from '@/components/alerts/number-settings';
import { NumberSettingRow } from '@/components/alerts/NumberSettingRow';
import { ReachNotice } from '@/components/alerts/ReachNotice';
import { ShadeTimerRow } from '@/components/alerts/ShadeTimerRow';
import { TimeSettingRow } from '@/components/alerts/TimeSettingRow';
import { CalendarSyncRow } from '@/components/plan/CalendarSyncRow';
import { NextReminders } from '@/components/plan/NextReminders';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useReachProblem } from '@/hooks/useReachProblem';
import { useReminderSettings } from '@/hooks/useRecords';
import { useTreatment } from '@/hooks/useTreatment';
import { notifications } from '@/lib/device/alerts/notifications';
import { FOLLOW_UPS } from '@/lib/domain/alerts/wear-alerts';
import { t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { REMINDER_MINUTE_OF_DAY } from '@/lib/domain/reminders/reminder';
import { formatMinuteOfDay } from '@/lib/domain/time/format';
import { type TreatmentDay, treatmentOn } from '@/lib/domain/treatment/day';

function whyNoOverruns({ paused, byNight }: TreatmentDay): string | undefined {
  if (paused) return t('No alert or reminder comes while your treatment is paused.');
  return byNight ? t('These do not come with night retainers.') : undefined;
}

export default function RemindersScreen(): ReactNode {
  const treatment = useTreatment();
  const hasNights = treatment?.series.some(({ kind }) => kind === 'night-retainer');
  const settings = useReminderSettings();
  const problem = useReachProblem();
  const morning = formatMinuteOfDay(REMINDER_MINUTE_OF_DAY, useConventions());
  return (
    <Screen>
      <TitleBlock eyebrow={t('Settings')} title={t('Reminders')} back="/more" />
      <NeedsPlan recent>
        {problem && <ReachNotice problem={problem} />}
        <DeliverySettings />
        {hasNights && (
          <ListGroup title={t('Night retainers')}>
            <TimeSettingRow
              name="bedtimeMinuteOfDay"
              title={t('Bedtime reminder')}
              hint={t('It comes once a night, unless your retainers are already in.')}
              testID="bedtime"
            />
          </ListGroup>
        )}
        <ListGroup
          title={t('Out too long')}
          footer={treatment ? whyNoOverruns(treatmentOn(treatment, treatment.today)) : undefined}
        >
          {treatment && <NumberSettingRow setting={outLimit()} value={treatment.plan.outLimitMin} />}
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
          <TimeSettingRow
            name="changeMinuteOfDay"
            title={t('Change-day alert')}
            hint={t('If you change aligners at bedtime, pick that time.')}
            testID="change-time"
          />
          <NumberSettingRow setting={changeNotice()} value={settings.changeLeadDays} />
          <NumberSettingRow setting={toothbrushCycle()} value={settings.toothbrushCycleDays} />
          <NumberSettingRow setting={cleaningCycle()} value={settings.cleaningCycleMonths} />
        </ListGroup>
        <NextReminders />
        <ListGroup title={t('Calendar')}>
          <CalendarSyncRow />
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
