import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { BlankState } from '@/components/ui/BlankState';
import { t } from '@/lib/domain/language';
import { planOf } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

import { DamageNotice } from './StorageNotices';

/** Until a pull has finished, a missing plan may only be on its way, and a new one would overwrite it. */
function FirstPull(): ReactNode {
  const connection = useTracker((state) => state.connection);
  if (connection === 'unknown' || connection === 'online')
    return <BlankState busy title={t('Fetching your data')} message={t('This only takes a moment on a new device.')} />;
  return (
    <BlankState
      icon="cloud-off"
      title={t('Your data has not arrived yet')}
      message={
        connection === 'offline'
          ? t('The server cannot be reached. This device needs it once, and then works offline.')
          : t('It could not be saved on this device. Free some storage and try again.')
      }
      action={{ label: t('Try again'), onPress: syncNow }}
    />
  );
}

/** Stands in for a screen while the archive is read, so that no figure is worked out from part of a history. */
function ReadingHistory(): ReactNode {
  const store = useTracker(({ account }) => account?.store);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) store?.whenWhole().catch(() => setFailed(true));
  }, [store, failed]);
  if (!failed) return <BlankState busy title={t('Reading your history')} />;
  return (
    <BlankState
      icon="history"
      title={t('Your older records could not be read')}
      message={t('Nothing has been changed, and you can still log on Today.')}
      action={{ label: t('Try again'), onPress: () => setFailed(false) }}
    />
  );
}

interface NeedsPlanProps {
  /** The screen looks back no further than the recent days, and so need not wait for the rest of the history. */
  recent?: boolean;
  children?: ReactNode;
}

/** Shows its children once there is a plan, and until then what to do about it. */
export function NeedsPlan({ recent = false, children }: NeedsPlanProps): ReactNode {
  const hasPlan = useTracker(({ account }) => account !== null && planOf(account.records) !== null);
  const pulledOnce = useTracker(({ account }) => account?.sync.pulledOnce);
  const isRead = useTracker(({ account }) => recent || account?.isWhole);
  // After damage the wearer has been told what may be missing, and must be able to check it offline.
  const damaged = useTracker(({ account }) => account?.sync.damaged);
  if (hasPlan && (recent || pulledOnce || damaged)) return isRead ? children : <ReadingHistory />;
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
      title={t('Set up your plan')}
      message={t('Add your aligners and your daily goal, and tracking starts from there.')}
      action={{ label: t('Get started'), onPress: () => router.push('/setup'), testID: 'open-setup' }}
    />
  );
}
