import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';

import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useMutation } from '@/hooks/useServerCall';
import { credentialsSchema, PASSWORD_LENGTH } from '@/lib/domain/account';
import { setPassword } from '@/lib/sync/account';

const schema = credentialsSchema.pick({ password: true });

export function PasswordSheet({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const saving = useMutation({
    mutationFn: setPassword,
    onSuccess() {
      Toast.show({ type: 'success', text1: 'Password saved' });
      onClose();
    },
  });
  const submit = handleSubmit(({ password }) => saving.mutate(password));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<SaveFooter problem={saving.error?.message} busy={saving.isPending} onSave={submit} />}
    >
      <FormTextField
        control={control}
        name="password"
        label="New password"
        keypad="password"
        hint={`At least ${PASSWORD_LENGTH.min} characters. Your other devices will ask you to sign in again.`}
        autoComplete="new-password"
        autoFocus
      />
    </Sheet>
  );
}
