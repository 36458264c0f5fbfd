import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { useNow } from '@/hooks/useClock';
import { useUserId } from '@/hooks/useRecords';
import { useSchedule } from '@/hooks/useSchedule';
import { shareFile } from '@/lib/device/share-file';
import { changeEvents, changeEventsFile } from '@/lib/domain/plan/change-events';

/** A browser cannot write to a calendar, so this row offers the same events as a file. */
export function CalendarSyncRow(): ReactNode {
  const stages = useSchedule()?.stages ?? [];
  const planId = useUserId();
  const now = useNow();
  const hasChanges = stages.length > 1;
  const download = (): Promise<void> =>
    shareFile({
      name: 'aligner-changes.ics',
      mimeType: 'text/calendar',
      content: changeEventsFile(changeEvents(stages), planId, now),
    });
  return (
    <ListRow
      icon="event"
      title="Add changes to your calendar"
      subtitle={
        hasChanges ? 'Downloads an .ics file. Get a new one if dates move.' : 'Your plan has no changes to add.'
      }
      trailing={hasChanges && <Icon name="file-download" size={20} color="inkMuted" />}
      onPress={hasChanges ? download : undefined}
      testID="calendar-download"
    />
  );
}
