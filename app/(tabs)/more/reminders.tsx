import type { ReactNode } from 'react';

import { DeliverySettings } from '@/components/alerts/DeliverySettings';
import { CHANGE_NOTICE, CLEANING_CYCLE, OUT_LIMIT, TOOTHBRUSH_CYCLE } from '@/components/alerts/number-settings';
import { NumberSettingRow } from '@/components/alerts/NumberSettingRow';
import { ReachNotice } from '@/components/alerts/ReachNotice';
import { CalendarSyncRow } from '@/components/plan/CalendarSyncRow';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useReachProblem } from '@/hooks/useReachProblem';
import { usePlan, useReminderSettings } from '@/hooks/useRecords';
import { notifications } from '@/lib/device/notifications';
import { FOLLOW_UPS } from '@/lib/domain/alerts/wanted';
import { changeReminderSettings } from '@/lib/domain/records/settings';
import { REMINDER_MINUTE_OF_DAY } from '@/lib/domain/reminders/wanted';
import { formatMinuteOfDay } from '@/lib/domain/time/format';

export default function RemindersScreen(): ReactNode {
  const plan = usePlan();
  const settings = useReminderSettings();
  const problem = useReachProblem();
  const morning = formatMinuteOfDay(REMINDER_MINUTE_OF_DAY, useConventions());
  return (
    <Screen>
      <TitleBlock eyebrow="Settings" title="Reminders" back="/more" />
      <NeedsPlan>
        {problem && <ReachNotice problem={problem} />}
        <DeliverySettings />
        <ListGroup title="Out too long">
          {plan && <NumberSettingRow setting={OUT_LIMIT} value={plan.outLimitMin} />}
          <SwitchRow
            title="Follow-ups"
            subtitle={`Up to ${FOLLOW_UPS.count} more alerts, ${FOLLOW_UPS.minutesApart} minutes apart`}
            value={settings.followUpsOn}
            onChange={(followUpsOn) => save(changeReminderSettings({ followUpsOn }))}
            testID="follow-ups-on"
          />
          {notifications.hasShadeTimer && (
            <SwitchRow
              title="Running timer"
              subtitle="In the notification shade while they are out"
              value={settings.shadeTimerOn}
              onChange={(shadeTimerOn) => save(changeReminderSettings({ shadeTimerOn }))}
              testID="shade-timer-on"
            />
          )}
        </ListGroup>
        <ListGroup title="Changes and care" footer={`These come at ${morning}, wherever you are.`}>
          <NumberSettingRow setting={CHANGE_NOTICE} value={settings.changeLeadDays} />
          <NumberSettingRow setting={TOOTHBRUSH_CYCLE} value={settings.toothbrushCycleDays} />
          <NumberSettingRow setting={CLEANING_CYCLE} value={settings.cleaningCycleMonths} />
        </ListGroup>
        <ListGroup title="Calendar">
          <CalendarSyncRow />
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
