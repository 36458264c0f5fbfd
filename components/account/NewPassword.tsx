import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { SaveFooter } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useTypedForm } from '@/hooks/useEditForm';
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
  /** The password's field, or the identity check while the server wants a proof. */
  field: ReactNode;
  isDirty: boolean;
  /** False during the identity check, which has its own button. */
  canSave: boolean;
  busy: boolean;
  problem?: string;
  submit(): void;
}

/**
 * The server takes a new password only within 15 minutes of a proof. After that, what was typed waits for another.
 * A wearer who has forgotten their password has just signed in by code, and any further proof is a code too.
 */
export function useNewPassword(onSaved: () => void, { isForgotten = false } = {}): NewPassword {
  const user = useTracker(({ account }) => account?.user);
  const [wasProved, setProved] = useState(isForgotten);
  const { text, handleSubmit, formState } = useTypedForm(schema, () => ({ password: '' }));
  const saving = useMutation({
    mutationFn: (password: string) => refusePassphraseAsPassword(password).then(() => setPassword(password)),
    onSuccess: onSaved,
  });
  const submit = (): Promise<void> => handleSubmit(({ password }) => saving.mutate(password))();
  const hasLapsed = saving.error instanceof ApiError && saving.error.code === 'proof_required';
  const canSave = wasProved && !hasLapsed;

  const field =
    user && !canSave ? (
      <IdentityCheck
        user={isForgotten ? { ...user, hasPassword: false } : user}
        onProved={hasLapsed ? submit : () => setProved(true)}
      />
    ) : (
      <FormTextField
        {...text('password')}
        label={t('New password')}
        keypad="password"
        hint={sentences(
          t('At least {min} characters.', { min: PASSWORD_LENGTH.min }),
          t('Your other devices will ask you to sign in again.'),
        )}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
        testID="new-password"
      />
    );
  const problem = hasLapsed ? undefined : saving.error?.message;
  return { field, isDirty: formState.isDirty, canSave, busy: saving.isPending, problem, submit };
}

export function PasswordSheet({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const { field, isDirty, canSave, busy, problem, submit } = useNewPassword(() => {
    Toast.show({ type: 'success', text1: t('Password saved') });
    onClose();
  });
  const footer = canSave && <SaveFooter problem={problem} busy={busy} onSave={submit} />;
  return (
    <Sheet title={title} onClose={onClose} dirty={isDirty} footer={footer}>
      {field}
    </Sheet>
  );
}
