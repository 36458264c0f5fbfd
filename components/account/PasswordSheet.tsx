import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import type { AccountUser } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';

import { IdentityCheck } from './IdentityCheck';
import { NewPasswordField, useNewPassword } from './NewPassword';

interface PasswordSheetProps {
  user: AccountUser;
  title: string;
  onClose(): void;
}

export function PasswordSheet({ user, title, onClose }: PasswordSheetProps): ReactNode {
  const [isProved, setProved] = useState(false);
  const form = useNewPassword(() => {
    Toast.show({ type: 'success', text1: t('Password saved') });
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={form.dirty}
      footer={
        isProved && !form.needsProof && <SaveFooter problem={form.problem} busy={form.busy} onSave={form.submit} />
      }
    >
      {isProved ? <NewPasswordField form={form} /> : <IdentityCheck user={user} onProved={() => setProved(true)} />}
    </Sheet>
  );
}
