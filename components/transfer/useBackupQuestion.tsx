import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { BACKUP_PUT_OFF, isBackupDue, lastUsableBackup } from '@/lib/domain/backup/reminder';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

/** For Today: reminds a wearer who has no account that their backup is old, or that they have none. */
export function useBackupQuestion(): ReactNode | null {
  const isDue = useTracker((state) => isDeviceOnly(state) && isBackupDue(state.account!.records, state.now));
  const hasBackup = useTracker(({ account }) => account !== null && lastUsableBackup(account.records) !== null);
  if (!isDue) return null;
  return (
    <Banner
      icon="save-alt"
      title={hasBackup ? 'Your backup is over a month old' : 'Keep a backup?'}
      message="Your history is on this device only."
      actions={[
        { label: 'Back up', onPress: () => router.navigate('/more/account', { withAnchor: true }) },
        { label: 'Later', variant: 'link', onPress: () => save((_, { now }) => [BACKUP_PUT_OFF.set(now)]) },
      ]}
      testID="backup-reminder"
    />
  );
}
