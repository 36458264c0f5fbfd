import { type ReactNode, useState } from 'react';

import { AccountRows } from '@/components/account/AccountRows';
import { ActionRow } from '@/components/account/ActionRow';
import { askToEraseDevice, confirmDeletion, shareExport } from '@/components/account/actions';
import { DeleteAccountSheet } from '@/components/account/DeleteAccountSheet';
import { NeedsServer } from '@/components/account/NeedsServer';
import { SyncStatus } from '@/components/account/SyncStatus';
import { BackupGroup } from '@/components/transfer/Lazy';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { notMedicalAdvice } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';

export default function AccountScreen(): ReactNode {
  const account = useTracker((state) => state.account);
  const today = useToday();
  const [isDeleting, setDeleting] = useState(false);
  if (!account) return null;

  const { user } = account;
  const erasingRow = { icon: 'delete-forever', danger: true, subtitle: t('Removes all your data for good') } as const;
  return (
    <Screen>
      <TitleBlock eyebrow={t('Settings')} title={t('Account')} back="/more" />
      <NeedsServer
        reason={t(
          'Your data is on this device only. Sync, email reminders and MP4 export need an account on a server.',
        )}
      >
        {user && <AccountRows user={user} />}
        <SyncStatus account={account} />
      </NeedsServer>
      <BackupGroup />
      <ListGroup title={t('Your data')}>
        <ActionRow
          testID="export"
          icon="file-download"
          title={t('Export as JSON')}
          subtitle={t('Every record, without the pictures')}
          action={() => shareExport(account, today)}
          busyText={t('Preparing your export…')}
          failureTitle={t('Nothing was exported')}
        />
        {user ? (
          <ListRow
            {...erasingRow}
            testID="delete-account"
            title={t('Delete account')}
            onPress={() => confirmDeletion(user.email).then(setDeleting)}
          />
        ) : (
          <ActionRow
            {...erasingRow}
            testID="erase-device"
            title={t('Erase everything')}
            action={askToEraseDevice}
            busyText={t('One moment…')}
            failureTitle={t('Erasing did not finish')}
          />
        )}
      </ListGroup>
      <Banner title={t('Not medical advice')} message={notMedicalAdvice()} />
      {user && isDeleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
