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
import { notMedicalAdvice } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';

const ERASING_ROW = { icon: 'delete-forever', danger: true, subtitle: 'Removes all your data for good' } as const;

export default function AccountScreen(): ReactNode {
  const account = useTracker((state) => state.account);
  const today = useToday();
  const [isDeleting, setDeleting] = useState(false);
  if (!account) return null;

  const { user } = account;
  return (
    <Screen>
      <TitleBlock eyebrow="Settings" title="Account" back="/more" />
      <NeedsServer reason="Your data is on this device only. Sync, email reminders and MP4 export need an account on a server.">
        {user && <AccountRows user={user} />}
        <SyncStatus account={account} />
      </NeedsServer>
      <BackupGroup />
      <ListGroup title="Your data">
        <ActionRow
          testID="export"
          icon="file-download"
          title="Export as JSON"
          subtitle="Every record, without the pictures"
          action={() => shareExport(account, today)}
          busyText="Preparing your export…"
          failureTitle="Nothing was exported"
        />
        {user ? (
          <ListRow
            {...ERASING_ROW}
            testID="delete-account"
            title="Delete account"
            onPress={() => confirmDeletion(user.email).then(setDeleting)}
          />
        ) : (
          <ActionRow
            {...ERASING_ROW}
            testID="erase-device"
            title="Erase everything"
            action={askToEraseDevice}
            busyText="One moment…"
            failureTitle="Erasing did not finish"
          />
        )}
      </ListGroup>
      <Banner title="Not medical advice" message={notMedicalAdvice()} />
      {user && isDeleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
