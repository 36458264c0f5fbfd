import type { ReactNode } from 'react';

import { DeliverySettings } from '@/components/alerts/DeliverySettings';
import { ReachNotice } from '@/components/alerts/ReachNotice';
import { TimingSettings } from '@/components/alerts/TimingSettings';
import { CalendarSyncRow } from '@/components/plan/CalendarSyncRow';
import { NextReminders } from '@/components/plan/NextReminders';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { ListGroup } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useReachProblem } from '@/hooks/useAlerts';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';

export default function RemindersScreen(): ReactNode {
  const treatment = useTreatment();
  const problem = useReachProblem();
  return (
    <Screen>
      <TitleBlock eyebrow={t('Settings')} title={t('Reminders')} back="/more" />
      <NeedsPlan recent>
        {problem && <ReachNotice problem={problem} />}
        <DeliverySettings />
        {treatment && <TimingSettings treatment={treatment} />}
        <NextReminders />
        <ListGroup title={t('Calendar')}>
          <CalendarSyncRow />
        </ListGroup>
      </NeedsPlan>
    </Screen>
  );
}
