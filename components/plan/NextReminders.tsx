import type { ReactNode } from 'react';

import { CARE_ICONS, CHANGE_ICON } from '@/components/calendar/care-icons';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { useReminderSettings, useTable, useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { nextDates } from '@/lib/domain/reminders/next-dates';
import { daysBetween } from '@/lib/domain/time/dates';
import { currentPause } from '@/lib/domain/treatment/progress';

const ICONS = { ...CARE_ICONS, change_due: CHANGE_ICON, appointment: 'event' } as const;

/** Further off than this, the date says it better. */
const COUNTDOWN_DAYS = 60;

function countdown(days: number): string | undefined {
  if (days < 1 || days > COUNTDOWN_DAYS) return undefined;
  return days === 1 ? t('tomorrow') : t('in {days, plural, one {# day} other {# days}}', { days });
}

/** When each thing that the app reminds of is next due. */
export function NextReminders(): ReactNode {
  const treatment = useTreatment();
  const settings = useReminderSettings();
  const care = useTable('CareEvent');
  const conventions = useConventions();
  if (!treatment) return null;
  const careEvents = care.rows().map(({ data }) => data);
  const dates = nextDates({ treatment, settings, careEvents }, conventions).sort((a, b) => daysBetween(b.date, a.date));
  return (
    <ListGroup
      title={t('Next dates')}
      footer={currentPause(treatment) ? t('No reminders come during your pause.') : undefined}
    >
      {dates.map(({ kind, title, when, date, overdue }) => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={title}
          subtitle={when}
          value={countdown(daysBetween(treatment.today, date))}
          danger={overdue}
          testID={`next-${kind}`}
        />
      ))}
    </ListGroup>
  );
}
