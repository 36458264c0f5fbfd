import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions, useToday } from '@/hooks/useClock';
import { useTable } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { byCareTime, careTypeOf } from '@/lib/domain/plan/care-events';
import { isNearAppointment, nearAppointmentTitle } from '@/lib/domain/reminders/appointments';

import { CARE_ICONS } from './care-icons';

/** A longer note would push the rest of Today out of sight. The calendar has it in full. */
const LONGEST_NOTE = 120;

/** Today's and tomorrow's appointments. On the day, one leads to the report to bring along. */
export function AppointmentNotice(): ReactNode {
  const today = useToday();
  const conventions = useConventions();
  const near = useTable('CareEvent')
    .rows()
    .filter(({ data }) => isNearAppointment(data, today))
    .sort((a, b) => byCareTime(a.data, b.data) || (a.id < b.id ? -1 : 1));
  if (near.length === 0) return null;
  return (
    <ListGroup>
      {near.map(({ id, data }) => (
        <ListRow
          key={id}
          icon={CARE_ICONS[careTypeOf(data)]}
          title={nearAppointmentTitle(data, today, conventions)}
          subtitle={data.note && data.note.length <= LONGEST_NOTE ? data.note : undefined}
          value={data.date === today ? t('Report', { context: 'noun' }) : undefined}
          onPress={() => router.navigate(data.date === today ? '/stats?report=checkup' : '/calendar')}
          testID="appointment"
        />
      ))}
    </ListGroup>
  );
}
