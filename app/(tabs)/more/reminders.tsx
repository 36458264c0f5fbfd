import type { ReactNode } from 'react';

import { DeliverySettings } from '@/components/alerts/DeliverySettings';
import { CHANGE_NOTICE, CLEANING_CYCLE, OUT_LIMIT, TOOTHBRUSH_CYCLE } from '@/components/alerts/number-settings';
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
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { REMINDER_MINUTE_OF_DAY } from '@/lib/domain/reminders/reminder';
import { formatMinuteOfDay } from '@/lib/domain/time/format';
import { type TreatmentDay, treatmentOn } from '@/lib/domain/treatment/day';

function whyNoOverruns({ paused, byNight }: TreatmentDay): string | undefined {
  if (paused) return 'No alert or reminder comes while your treatment is paused.';
  return byNight ? 'These do not come with night retainers.' : undefined;
}

export default function RemindersScreen(): ReactNode {
  const treatment = useTreatment();
  const hasNights = treatment?.series.some(({ kind }) => kind === 'night-retainer');
  const settings = useReminderSettings();
  const problem = useReachProblem();
  const morning = formatMinuteOfDay(REMINDER_MINUTE_OF_DAY, useConventions());
  return (
    <Screen>
      <TitleBlock eyebrow="Settings" title="Reminders" back="/more" />
      <NeedsPlan recent>
        {problem && <ReachNotice problem={problem} />}
        <DeliverySettings />
        {hasNights && (
          <ListGroup title="Night retainers">
            <TimeSettingRow
              name="bedtimeMinuteOfDay"
              title="Bedtime reminder"
              hint="It comes once a night, unless your retainers are already in."
              testID="bedtime"
            />
          </ListGroup>
        )}
        <ListGroup
          title="Out too long"
          footer={treatment ? whyNoOverruns(treatmentOn(treatment, treatment.today)) : undefined}
        >
          {treatment && <NumberSettingRow setting={OUT_LIMIT} value={treatment.plan.outLimitMin} />}
          <SwitchRow
            title="Follow-ups"
            subtitle={`Up to ${FOLLOW_UPS.count} more alerts, ${FOLLOW_UPS.minutesApart} minutes apart`}
            value={settings.followUpsOn}
            onChange={(followUpsOn) => save(changeReminderSettings({ followUpsOn }))}
            testID="follow-ups-on"
          />
          {notifications.hasShadeTimer && <ShadeTimerRow />}
        </ListGroup>
        <ListGroup
          title="Changes and care"
          footer={`The change notice and care reminders come at ${morning}, wherever you are.`}
        >
          <TimeSettingRow
            name="changeMinuteOfDay"
            title="Change-day alert"
            hint="If you change aligners at bedtime, pick that time."
            testID="change-time"
          />
          <NumberSettingRow setting={CHANGE_NOTICE} value={settings.changeLeadDays} />
          <NumberSettingRow setting={TOOTHBRUSH_CYCLE} value={settings.toothbrushCycleDays} />
          <NumberSettingRow setting={CLEANING_CYCLE} value={settings.cleaningCycleMonths} />
        </ListGroup>
        <NextReminders />
        <ListGroup title="Calendar">
          <CalendarSyncRow />
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
