import type { ReactNode } from 'react';

import { CARE_ICONS, CHANGE_ICON } from '@/components/calendar/care-icons';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { useReminderSettings, useTable } from '@/hooks/useRecords';
import { useTreatment } from '@/hooks/useTreatment';
import { nextDates } from '@/lib/domain/reminders/next-dates';
import { currentPause } from '@/lib/domain/treatment/progress';

const ICONS = { ...CARE_ICONS, change_due: CHANGE_ICON, appointment: 'event' } as const;

/** When each thing that the app reminds of is next due. */
export function NextReminders(): ReactNode {
  const treatment = useTreatment();
  const settings = useReminderSettings();
  const care = useTable('CareEvent');
  const conventions = useConventions();
  if (!treatment) return null;
  const careEvents = care.rows().map(({ data }) => data);
  return (
    <ListGroup title="Next dates" footer={currentPause(treatment) ? 'No reminders come during your pause.' : undefined}>
      {nextDates({ treatment, settings, careEvents }, conventions).map(({ kind, title, when, overdue }) => (
        <ListRow key={kind} icon={ICONS[kind]} title={title} subtitle={when} danger={overdue} testID={`next-${kind}`} />
      ))}
    </ListGroup>
  );
}
