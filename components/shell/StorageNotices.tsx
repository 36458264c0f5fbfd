import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { countOf } from '@/lib/domain/wording';
import { dismissDamageNotice, useTracker } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/session';

/** Anything that stands between the wearer's records and their being safe. Usually nothing. */
export function StorageNotices(): ReactNode {
  const damaged = useTracker(({ account }) => account?.sync.damaged);
  const storageFailed = useTracker(({ connection }) => connection === 'storage-failed');
  const refused = useTracker(({ account }) => account?.pending.filter(({ pending }) => pending?.refusal).length ?? 0);
  return (
    <>
      {damaged && (
        <Banner
          testID="storage-damaged"
          tone="warning"
          title="Some data on this device could not be read"
          message="Everything that had synced comes back from the server. A change that had not synced yet may be missing, so check your latest entries."
          // If even this cannot be saved, the notice stays.
          onDismiss={() => dismissDamageNotice()?.catch(() => undefined)}
        />
      )}
      {storageFailed && (
        <Banner
          testID="storage-failed"
          tone="danger"
          title="This device cannot save"
          message="Its storage may be full. What is already saved is safe, and syncing resumes once you free some space."
          actions={[{ label: 'Try again', onPress: syncNow }]}
        />
      )}
      {refused > 0 && (
        <Banner
          testID="records-refused"
          tone="warning"
          title={`The server did not accept ${countOf(refused, 'record')}`}
          message="Nothing is lost from this device, and your other changes still sync."
          actions={[{ label: 'See why', onPress: () => router.navigate('/more/account', { withAnchor: true }) }]}
        />
      )}
    </>
  );
}
