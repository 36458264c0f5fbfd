import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { save } from '@/hooks/save';
import { askToKeepStorage } from '@/lib/device/storage/keep-storage';
import { BACKUP_PUT_OFF, isBackupDue, lastUsableBackup } from '@/lib/domain/backup/reminder';
import { t } from '@/lib/domain/language';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

function useIsDue(isAtRisk: boolean): boolean {
  return useTracker((state) => isDeviceOnly(state) && isBackupDue(state.account!.records, state.now, isAtRisk));
}

/** For Today: reminds a wearer who has no account that their backup is old, or that they have none. */
export function useBackupQuestion(): ReactNode | null {
  const [isAtRisk, setAtRisk] = useState(false);
  const [isDue, isDueIfAtRisk] = [useIsDue(isAtRisk), useIsDue(true)];
  // A browser that refused at first may agree once the app has been used or installed.
  useEffect(() => {
    if (isDueIfAtRisk) void askToKeepStorage().then((isKept) => setAtRisk(!isKept));
  }, [isDueIfAtRisk]);
  const hasBackup = useTracker(({ account }) => account !== null && lastUsableBackup(account.records) !== null);
  if (!isDue) return null;
  const oldTitle = isAtRisk ? t('Your backup is over a week old') : t('Your backup is over a month old');
  return (
    <Banner
      icon="save-alt"
      title={hasBackup ? oldTitle : t('Keep a backup?')}
      message={
        isAtRisk
          ? t('Your history is only in this browser, which may clear it when space runs low.')
          : t('Your history is on this device only.')
      }
      actions={[
        {
          label: t('Back up', { context: 'make a backup' }),
          onPress: () => router.navigate('/more/account', { withAnchor: true }),
        },
        {
          label: t('Later', { context: 'put it off' }),
          variant: 'link',
          onPress: () => save((_, { now }) => [BACKUP_PUT_OFF.set(now)]),
        },
      ]}
      testID="backup-reminder"
    />
  );
}
