import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { Sheet } from '@/components/ui/Sheet';
import type { AccountUser } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';

import { IdentityCheck } from './IdentityCheck';
import { NewAddress } from './NewAddress';

interface AddressSheetProps {
  user: AccountUser;
  onChanged?(): void;
  onClose(): void;
}

export function AddressSheet({ user, onChanged, onClose }: AddressSheetProps): ReactNode {
  const [isProved, setProved] = useState(false);
  const [dirty, setDirty] = useState(false);
  const finish = (): void => {
    Toast.show({ type: 'success', text1: t('Address changed') });
    onChanged?.();
    onClose();
  };
  return (
    <Sheet title={t('Change address')} onClose={onClose} dirty={dirty}>
      {isProved ? (
        <NewAddress onType={() => setDirty(true)} onChanged={finish} />
      ) : (
        <IdentityCheck user={user} onProved={() => setProved(true)} />
      )}
    </Sheet>
  );
}
