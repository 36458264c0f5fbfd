import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { useMutation } from '@/hooks/useServerCall';
import { credentialsSchema, PASSWORD_LENGTH } from '@/lib/domain/account';
import { refusePassphraseAsPassword } from '@/lib/photos/apart-from-password';
import { setPassword } from '@/lib/sync/account';

const schema = credentialsSchema.pick({ password: true });

interface NewPassword {
  control: Control<{ password: string }>;
  dirty: boolean;
  busy: boolean;
  problem?: string;
  submit(): void;
}

export function useNewPassword(onSaved: () => void): NewPassword {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '' },
  });
  const saving = useMutation({
    mutationFn: (password: string) => refusePassphraseAsPassword(password).then(() => setPassword(password)),
    onSuccess: onSaved,
  });
  const submit = handleSubmit(({ password }) => {
    if (!saving.isPending) saving.mutate(password);
  });
  return { control, dirty: formState.isDirty, busy: saving.isPending, problem: saving.error?.message, submit };
}

export function NewPasswordField({ form: { control, submit } }: { form: NewPassword }): ReactNode {
  return (
    <FormTextField
      control={control}
      name="password"
      label="New password"
      keypad="password"
      hint={`At least ${PASSWORD_LENGTH.min} characters. Your other devices will ask you to sign in again.`}
      autoComplete="new-password"
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={() => submit()}
      testID="new-password"
    />
  );
}
