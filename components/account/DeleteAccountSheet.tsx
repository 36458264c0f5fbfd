import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AccountUser } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { deleteAccount } from '@/lib/sync/account';

import { IdentityCheck } from './IdentityCheck';

export function DeleteAccountSheet({ user, onClose }: { user: AccountUser; onClose(): void }): ReactNode {
  return (
    <Sheet title={t('Delete account')} onClose={onClose}>
      <Text>{t('This is the last step. The account is deleted as soon as you have shown that it is yours.')}</Text>
      <IdentityCheck user={user} button={{ label: t('Delete for good'), variant: 'danger' }} onProved={deleteAccount} />
    </Sheet>
  );
}
