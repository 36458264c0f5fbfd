import type { ReactNode } from 'react';

import { useSyncSummary } from '@/components/shell/SyncBadge';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { type Phrase, t } from '@/lib/domain/language';
import { formatNearDate, formatTime } from '@/lib/domain/time/format';
import { dateAt } from '@/lib/domain/time/zones';
import { flushPhotoUploads } from '@/lib/photos/sync';
import { type OpenAccount, type TrackerState, useTracker } from '@/lib/store/state';
import { retryRefused } from '@/lib/sync/account';
import { describeRefused } from '@/lib/sync/unsynced';

import { ActionRow } from './ActionRow';

const TROUBLE: Partial<Record<TrackerState['connection'], Phrase>> = {
  offline: () => t('The server cannot be reached. Changes are kept on this device until it can.'),
  'storage-failed': () => t('What the server sent could not be saved on this device. Free some storage.'),
};

function useLastSync({ sync: { lastSyncAt } }: OpenAccount): string {
  const conventions = useConventions();
  const zone = useTracker(({ deviceZone }) => deviceZone);
  const today = useTracker(({ now }) => dateAt(now, zone));
  if (lastSyncAt === null) return t('This device has not synced yet');
  const date = dateAt(lastSyncAt, zone);
  const time = formatTime(lastSyncAt, zone, conventions);
  return date === today
    ? t('Last synced today at {time}', { time })
    : t('Last synced {date} at {time}', { date: formatNearDate(date, today, conventions), time });
}

export function SyncStatus({ account }: { account: OpenAccount }): ReactNode {
  const trouble = useTracker(({ connection }) => TROUBLE[connection]);
  const lastSync = useLastSync(account);
  const { status, icon } = useSyncSummary();
  const refused = describeRefused(account.pending);
  return (
    <>
      <ListGroup title={t('Sync', { context: 'noun: heading' })} footer={trouble?.()}>
        <ListRow testID="sync-status" icon={icon} title={status} subtitle={lastSync} />
        <ActionRow
          testID="sync-now"
          icon="sync"
          title={t('Sync now')}
          action={() => retryRefused().then(flushPhotoUploads)}
          busyText={t('Syncing…')}
          failureTitle={t('Nothing was synced')}
        />
      </ListGroup>
      {refused.length > 0 && (
        <Banner
          testID="refused-records"
          tone="warning"
          title={t('The server did not accept these')}
          message={[...refused, t('They are kept on this device. Edit them, or choose Sync now to try again.')].join(
            '\n',
          )}
        />
      )}
    </>
  );
}
