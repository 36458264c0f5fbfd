import type { ReactNode } from 'react';
import Toast from 'react-native-toast-message';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';

import { NewPasswordField, useNewPassword } from './NewPassword';

export function PasswordSheet({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const form = useNewPassword(() => {
    Toast.show({ type: 'success', text1: 'Password saved' });
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SaveFooter problem={form.problem} busy={form.busy} onSave={form.submit} />}
    >
      <NewPasswordField form={form} />
    </Sheet>
  );
}
