import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { t } from '@/lib/domain/language';
import { dismissDamageNotice, isDeviceOnly, useTracker } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

import { isPullCutShort } from './SyncBadge';

export function DamageNotice(): ReactNode {
  const damaged = useTracker(({ account }) => account?.sync.damaged);
  const deviceOnly = useTracker(isDeviceOnly);
  return (
    damaged && (
      <Banner
        testID="storage-damaged"
        tone="warning"
        title={t('Some data on this device could not be read')}
        message={
          deviceOnly
            ? t('Some entries may be missing. If you have a backup, restore it from Account to bring them back.')
            : t(
                'Everything that had synced comes back from the server. A change that had not synced yet may be missing, so check your latest entries.',
              )
        }
        // If even this cannot be saved, the notice stays.
        onDismiss={() => dismissDamageNotice()?.catch(() => undefined)}
      />
    )
  );
}

/** Without it, totals worked out from part of a history would pass for the real ones. */
export function PartialDataNotice(): ReactNode {
  const cutShort = useTracker((state) => isPullCutShort(state) && state.connection === 'offline');
  return (
    cutShort && (
      <Banner
        testID="pull-cut-short"
        tone="warning"
        icon="cloud-off"
        title={t('Some of your data has not arrived yet')}
        message={t('Figures may be incomplete until the server can be reached. What you log meanwhile is kept.')}
        actions={[{ label: t('Try again'), onPress: syncNow }]}
      />
    )
  );
}

/** Anything that stands between the wearer's records and their being safe. Usually nothing. */
export function StorageNotices(): ReactNode {
  const storageFailed = useTracker(({ connection }) => connection === 'storage-failed');
  const refused = useTracker(({ account }) => account?.pending.some(({ pending }) => pending?.refusal));
  return (
    <>
      <DamageNotice />
      <PartialDataNotice />
      {storageFailed && (
        <Banner
          testID="storage-failed"
          tone="danger"
          title={t('This device cannot save')}
          message={t(
            'Its storage may be full. What is already saved is safe, and syncing resumes once you free some space.',
          )}
          actions={[{ label: t('Try again'), onPress: syncNow }]}
        />
      )}
      {refused && (
        <Banner
          testID="records-refused"
          tone="warning"
          title={t('The server did not accept a change')}
          message={t('Nothing is lost from this device, and your other changes still sync.')}
          actions={[{ label: t('See why'), onPress: () => router.navigate('/more/account', { withAnchor: true }) }]}
        />
      )}
    </>
  );
}
