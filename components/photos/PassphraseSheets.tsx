import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRecordStore } from '@/hooks/usePhotos';
import { newPassphraseSchema, PASSPHRASE_LENGTH, unlockSchema } from '@/lib/domain/photos/passphrase';
import { createKey, unlockKeys } from '@/lib/photos/keyring';

import { messageOf } from './report-failure';

const KEY_NOT_SAVED = 'The key could not be saved on this device. Try again.';

export interface PassphraseSheetProps {
  /** Photos are waiting for the key, and closing would drop them. */
  hasWaitingPhotos: boolean;
  onKeyReady(): Promise<void>;
  onClose(): void;
}

export function NewPassphraseSheet({ hasWaitingPhotos, onKeyReady, onClose }: PassphraseSheetProps): ReactNode {
  const store = useRecordStore();
  const [problem, setProblem] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', repeated: '' },
  });
  const submit = handleSubmit(({ passphrase }) =>
    createKey(store!, passphrase).then(onKeyReady, (error) => setProblem(messageOf(error, KEY_NOT_SAVED))),
  );
  const busy = formState.isSubmitting;
  return (
    <Sheet
      title="Recovery passphrase"
      dirty={!busy && (hasWaitingPhotos || formState.isDirty)}
      onClose={() => !busy && onClose()}
      footer={<Button label="Set passphrase" busy={busy} onPress={submit} testID="set-passphrase" />}
    >
      <Text>Photos are encrypted on this device. You need this passphrase to see them on any other.</Text>
      <Banner
        tone="warning"
        title="Keep it somewhere safe"
        message="Without it, your photos cannot be read on a new device or after you sign out. Nobody can reset it for you."
      />
      <FormTextField
        control={control}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${PASSPHRASE_LENGTH.min} characters, and not your account's password.`}
        keypad="password"
        autoComplete="off"
        testID="passphrase"
      />
      <FormTextField
        control={control}
        name="repeated"
        label="Type it again"
        keypad="password"
        autoComplete="off"
        onSubmitEditing={busy ? undefined : () => submit()}
        testID="passphrase-again"
      />
      {problem && <ErrorText message={problem} />}
    </Sheet>
  );
}

export function UnlockSheet({
  hasWaitingPhotos,
  onKeyReady,
  onForgotten,
  onClose,
}: PassphraseSheetProps & { onForgotten(): void }): ReactNode {
  const store = useRecordStore();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(unlockSchema),
    defaultValues: { passphrase: '' },
  });
  const submit = handleSubmit(({ passphrase }) =>
    unlockKeys(store!, passphrase).then(onKeyReady, (error) =>
      setError('passphrase', { message: messageOf(error, KEY_NOT_SAVED) }),
    ),
  );
  const busy = formState.isSubmitting;
  return (
    <Sheet
      title="Unlock your photos"
      dirty={!busy && hasWaitingPhotos}
      onClose={() => !busy && onClose()}
      footer={
        <>
          <Button label="Unlock" busy={busy} onPress={submit} testID="unlock" />
          {hasWaitingPhotos && !busy && <Button variant="link" label="I have forgotten it" onPress={onForgotten} />}
        </>
      }
    >
      <Text>
        Enter the recovery passphrase that you set with your first photo. Without it, the photos cannot be read.
      </Text>
      <FormTextField
        control={control}
        name="passphrase"
        label="Recovery passphrase"
        keypad="password"
        autoComplete="off"
        onSubmitEditing={busy ? undefined : () => submit()}
        testID="passphrase"
      />
    </Sheet>
  );
}
