import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { AccountUser } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { verifyAddress } from '@/lib/sync/account';

import { AddressSheet } from './AddressSheet';
import { CodeOffer } from './CodeOffer';

interface VerifyAddressSheetProps {
  user: AccountUser;
  /** Called just before `onClose`, once the code is accepted. */
  onVerified?(): void;
  onClose(): void;
}

/** Gets the wearer a verified address: their own, or another if that has turned out to be someone else's. */
export function VerifyAddressSheet({ user, onVerified, onClose }: VerifyAddressSheetProps): ReactNode {
  if (user.needsAddress) return <AddressSheet user={user} onChanged={onVerified} onClose={onClose} />;
  const verify = async (code: string): Promise<void> => {
    await verifyAddress(user.email, code);
    onVerified?.();
    onClose();
  };
  return (
    <Sheet title={t('Verify your address')} onClose={onClose}>
      <CodeOffer
        email={user.email}
        reason={t('A six-digit code confirms that this address is yours:')}
        verify={verify}
      />
    </Sheet>
  );
}
