import type { ReactNode } from 'react';

import { AccountRows } from '@/components/account/AccountRows';
import { NeedsServer } from '@/components/account/NeedsServer';
import { SyncStatus } from '@/components/account/SyncStatus';
import { YourData } from '@/components/account/YourData';
import { BackupGroup } from '@/components/transfer/Lazy';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { t } from '@/lib/domain/language';
import { notMedicalAdvice } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';

export default function AccountScreen(): ReactNode {
  const account = useTracker((state) => state.account);
  if (!account) return null;
  return (
    <Screen>
      <TitleBlock eyebrow={t('Settings')} title={t('Account')} back="/more" />
      <NeedsServer
        reason={t(
          'Your data is on this device only. Sync, email reminders and MP4 export need an account on a server.',
        )}
      >
        {account.user && <AccountRows user={account.user} />}
        <SyncStatus account={account} />
      </NeedsServer>
      <BackupGroup />
      <YourData account={account} />
      <Banner title={t('Not medical advice')} message={notMedicalAdvice()} />
    </Screen>
  );
}
