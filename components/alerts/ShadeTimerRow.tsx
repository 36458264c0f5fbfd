import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useReachProblem } from '@/hooks/useAlerts';
import { useReminderSettings } from '@/hooks/useRecords';
import { askForAlerts } from '@/lib/alerts/reach';
import { t } from '@/lib/domain/language';
import { changeReminderSettings } from '@/lib/domain/records/settings';

/** The switch for Android's lasting notification. */
export function ShadeTimerRow(): ReactNode {
  const { shadeTimerOn, pushOn } = useReminderSettings();
  const problem = useReachProblem();
  const change = async (isOn: boolean): Promise<void> => {
    await save(changeReminderSettings({ shadeTimerOn: isOn }));
    if (isOn && problem === 'unasked') await askForAlerts();
  };
  return (
    <SwitchRow
      title={t('Running timer')}
      subtitle={
        pushOn ? t('Stays in the notification shade, with your next tap') : t('Needs push notifications, in Reminders')
      }
      value={shadeTimerOn}
      onChange={change}
      testID="shade-timer-on"
    />
  );
}
