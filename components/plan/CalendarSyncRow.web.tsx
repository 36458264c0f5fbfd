import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { save } from '@/hooks/save';
import { useTable, useTreatment, useUserId } from '@/hooks/useRecords';
import { shareFile } from '@/lib/device/files/share-file';
import { t } from '@/lib/domain/language';
import { calendarFile, type FiledEvents } from '@/lib/domain/plan/calendar-file';
import { type ChangeEvent, changeEvents } from '@/lib/domain/plan/change-events';
import { changeProfile } from '@/lib/domain/records/settings';

async function downloadChanges(events: ChangeEvent[], earlier: FiledEvents, planId: string): Promise<void> {
  const { content, filed } = calendarFile(events, earlier, planId, Date.now());
  await shareFile({ name: 'aligner-changes.ics', mimeType: 'text/calendar', content });
  await save(changeProfile({ calendarFileEvents: filed }));
}

/** A browser cannot write to a calendar, so this row offers the same events as a file. */
export function CalendarSyncRow(): ReactNode {
  const treatment = useTreatment();
  const userId = useUserId();
  const earlier = useTable('Profile').get(userId)?.data.calendarFileEvents ?? [];
  const events = treatment ? changeEvents(treatment) : [];
  const hasChanges = events.length + earlier.length > 0;
  const download = (): Promise<void> => downloadChanges(events, earlier, userId);
  return (
    <ListRow
      icon="event"
      title={t('Add changes to your calendar')}
      subtitle={
        hasChanges ? t('Downloads an .ics file. Get a new one if dates move.') : t('Your plan has no changes to add.')
      }
      trailing={hasChanges && <Icon name="file-download" size={20} color="inkMuted" />}
      onPress={hasChanges ? download : undefined}
      testID="calendar-download"
    />
  );
}
