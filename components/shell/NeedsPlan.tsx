import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { planOf } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

import { DamageNotice } from './StorageNotices';

/** Until a pull has finished, a missing plan may only be on its way, and a new one would overwrite it. */
function FirstPull(): ReactNode {
  const connection = useTracker((state) => state.connection);
  if (connection === 'unknown' || connection === 'online')
    return <BlankState busy title="Fetching your data" message="This only takes a moment on a new device." />;
  return (
    <BlankState
      icon="cloud-off"
      title="Your data has not arrived yet"
      message={
        connection === 'offline'
          ? 'The server cannot be reached. This device needs it once, and then works offline.'
          : 'It could not be saved on this device. Free some storage and try again.'
      }
      action={{ label: 'Try again', onPress: syncNow }}
    />
  );
}

/** Shows its children once there is a plan, and until then what to do about it. */
export function NeedsPlan({ children }: { children?: ReactNode }): ReactNode {
  const hasPlan = useTracker(({ account }) => account !== null && planOf(account.records) !== null);
  const pulledOnce = useTracker(({ account }) => account?.sync.pulledOnce);
  if (hasPlan) return children;
  if (!pulledOnce)
    return (
      <>
        <DamageNotice />
        <FirstPull />
      </>
    );
  return (
    <BlankState
      testID="needs-plan"
      icon="event-note"
      title="Set up your plan"
      message="Add your aligners and your daily goal, and tracking starts from there."
      action={{ label: 'Get started', onPress: () => router.push('/setup'), testID: 'open-setup' }}
    />
  );
}
