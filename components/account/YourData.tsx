import { type ReactNode, useState } from 'react';

import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { recordsDocument } from '@/lib/backup/document';
import { shareFile } from '@/lib/device/files/share-file';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { type OpenAccount, useTracker } from '@/lib/store/state';
import { deleteAccount, signOut, exportAccount } from '@/lib/sync/account';

import { ActionRow } from './ActionRow';
import { IdentityCheck } from './IdentityCheck';
import { keylessWarning } from './losses';

async function shareExport({ user, store }: OpenAccount, today: LocalDate): Promise<void> {
  const content = await (user ? exportAccount() : recordsDocument(store));
  await shareFile({ name: `aligner-tracker-${today}.json`, mimeType: 'application/json', content });
}

function confirmDeletion(email: string): Promise<boolean> {
  return confirm({
    title: t('Delete your account?'),
    message: t(
      'This removes {email} and all of its data, photos included, from the server and from your devices. It cannot be undone.',
      { email },
    ),
    confirmLabel: t('Delete everything'),
    cancelLabel: t('Keep my account'),
    destructive: true,
  });
}

async function askToEraseDevice(): Promise<void> {
  const effect = t(
    'Your plan, wear and photos are on this device only. Without a backup, they cannot be brought back.',
  );
  // A wearer who has moved to a new phone takes that for a backup, and it lacks this key.
  const keyless = await keylessWarning(useTracker.getState().account!.store);
  const agreed = await confirm({
    title: t('Erase everything?'),
    message: keyless ? `${effect}\n\n${keyless}` : effect,
    confirmLabel: t('Erase', { context: 'verb' }),
    cancelLabel: t('Keep my data'),
    destructive: true,
  });
  if (agreed) await signOut();
}

/** Exporting everything, and removing everything. */
export function YourData({ account }: { account: OpenAccount }): ReactNode {
  const { user } = account;
  const today = useToday();
  const [isDeleting, setDeleting] = useState(false);
  const erasingRow = { icon: 'delete-forever', danger: true, subtitle: t('Removes all your data for good') } as const;
  return (
    <>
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
      {user && isDeleting && (
        <Sheet title={t('Delete account')} onClose={() => setDeleting(false)}>
          <Text>{t('This is the last step. The account is deleted as soon as you have shown that it is yours.')}</Text>
          <IdentityCheck
            user={user}
            button={{ label: t('Delete for good'), variant: 'danger' }}
            onProved={deleteAccount}
          />
        </Sheet>
      )}
    </>
  );
}
