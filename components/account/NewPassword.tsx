import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { useMutation } from '@/hooks/useServerCall';
import { credentialsSchema, PASSWORD_LENGTH } from '@/lib/domain/account/account';
import { sentences, t } from '@/lib/domain/language';
import { refusePassphraseAsPassword } from '@/lib/photos/apart-from-password';
import { useTracker } from '@/lib/store/state';
import { setPassword } from '@/lib/sync/account';
import { ApiError } from '@/lib/sync/http';

import { IdentityCheck } from './IdentityCheck';

const schema = credentialsSchema.pick({ password: true });

interface NewPassword {
  control: Control<{ password: string }>;
  dirty: boolean;
  busy: boolean;
  problem?: string;
  /** The server takes a new password only within 15 minutes of a proof. What was typed waits for another. */
  needsProof: boolean;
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
  const submit = handleSubmit(({ password }) => saving.mutate(password));
  const needsProof = saving.error instanceof ApiError && saving.error.code === 'proof_required';
  const problem = needsProof ? undefined : saving.error?.message;
  return { control, dirty: formState.isDirty, busy: saving.isPending, problem, needsProof, submit };
}

interface NewPasswordFieldProps {
  form: NewPassword;
  /** The wearer has forgotten their password, so a proof is a code. */
  isForgotten?: boolean;
}

export function NewPasswordField({
  form: { control, needsProof, submit },
  isForgotten,
}: NewPasswordFieldProps): ReactNode {
  const user = useTracker(({ account }) => account?.user);
  if (needsProof && user)
    return <IdentityCheck user={isForgotten ? { ...user, hasPassword: false } : user} onProved={() => submit()} />;
  return (
    <FormTextField
      control={control}
      name="password"
      label={t('New password')}
      keypad="password"
      hint={sentences(
        t('At least {min} characters.', { min: PASSWORD_LENGTH.min }),
        t('Your other devices will ask you to sign in again.'),
      )}
      autoComplete="new-password"
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={() => submit()}
      testID="new-password"
    />
  );
}
