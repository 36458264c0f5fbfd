import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions, useDeviceZone } from '@/hooks/useClock';
import { useTypedForm } from '@/hooks/useEditForm';
import { useKeyring, useRecordStore } from '@/hooks/usePhotos';
import { useTable } from '@/hooks/useRecords';
import { messageOf } from '@/hooks/useServerCall';
import { sentences, t } from '@/lib/domain/language';
import { type Keyring, keyToAskFor, passphraseSetAt } from '@/lib/domain/photos/keys';
import { newPassphraseSchema, PASSPHRASE_LENGTH, unlockSchema } from '@/lib/domain/photos/passphrase';
import type { Row } from '@/lib/domain/records/entities';
import { formatDate, formatTime } from '@/lib/domain/time/format';
import { fromIso } from '@/lib/domain/time/units';
import { dateAt } from '@/lib/domain/time/zones';
import { refusePasswordAsPassphrase } from '@/lib/photos/apart-from-password';
import { setPassphrase, unlockKeys } from '@/lib/photos/keyring';

function refusalOf(error: unknown): { message: string } {
  return { message: messageOf(error, t('The key could not be saved on this device. Try again.')) };
}

interface FormProps {
  onClose(): void;
  /** Called in place of `onClose` once the passphrase has been taken. */
  onDone?(): void;
  /** Why it is asked for just now, when the wearer was doing something else. */
  reason?: string;
  /** A way to go on with that without one. */
  skip?: ButtonProps;
}

export function NewPassphraseSheet({ onClose, onDone = onClose, reason, skip }: FormProps): ReactNode {
  const store = useRecordStore();
  const blank = { passphrase: '', repeated: '' };
  const { text, handleSubmit, formState, setError } = useTypedForm(newPassphraseSchema, () => blank);
  const submit = handleSubmit(({ passphrase }) =>
    refusePasswordAsPassphrase(passphrase)
      .then(() => setPassphrase(store!, passphrase))
      .then(onDone, (error) => setError('passphrase', refusalOf(error))),
  );
  const busy = formState.isSubmitting;
  return (
    <Sheet
      title={t('Recovery passphrase')}
      dirty={!busy && formState.isDirty}
      onClose={() => !busy && onClose()}
      footer={
        <>
          <Button label={t('Set passphrase')} busy={busy} onPress={submit} testID="set-passphrase" />
          {skip && !busy && <Button variant="link" {...skip} />}
        </>
      }
    >
      <Text>
        {reason ?? t('Photos are encrypted on this device. You need this passphrase to see them on any other.')}
      </Text>
      <Banner
        tone="warning"
        title={t('Keep it somewhere safe', { context: 'the passphrase' })}
        message={t(
          'Without it, your photos cannot be read on a new device or after you sign out. Only a device that still shows them can set a new one.',
        )}
      />
      <FormTextField
        {...text('passphrase')}
        label={t('Passphrase')}
        hint={t('At least {min} characters, and not your account’s password.', { min: PASSPHRASE_LENGTH.min })}
        keypad="password"
        autoComplete="off"
        testID="passphrase"
      />
      <FormTextField
        {...text('repeated')}
        label={t('Type it again', { context: 'the passphrase' })}
        keypad="password"
        autoComplete="off"
        onSubmitEditing={busy ? undefined : () => submit()}
        testID="passphrase-again"
      />
    </Sheet>
  );
}

/** A wearer may have set several, so the one that is needed is named by when it was set. */
function WhichPassphrase({ photoKey }: { photoKey: Row<'PhotoKey'> }): ReactNode {
  const [zone, conventions] = [useDeviceZone(), useConventions()];
  const hasOthers = useTable('PhotoKey')
    .rows()
    .some((other) => passphraseSetAt(other) !== passphraseSetAt(photoKey));
  const at = fromIso(passphraseSetAt(photoKey));
  const date = formatDate(dateAt(at, zone), 'withYear', conventions);
  return (
    <Text>
      {sentences(
        hasOthers
          ? t('You have set more than one recovery passphrase. Enter the one from {date}, {time}.', {
              date,
              time: formatTime(at, zone, conventions),
            })
          : t('Enter the recovery passphrase that you set on {date}.', { date }),
        t('Without it, the photos cannot be read.'),
      )}
    </Text>
  );
}

type UnlockProps = FormProps & { photoKey: Row<'PhotoKey'>; onForgotten(): void };

function UnlockSheet({ photoKey, onForgotten, onClose, onDone = onClose, reason, skip }: UnlockProps): ReactNode {
  const store = useRecordStore();
  const { text, handleSubmit, formState, setError } = useTypedForm(unlockSchema, () => ({ passphrase: '' }));
  const submit = handleSubmit(({ passphrase }) =>
    unlockKeys(store!, passphrase).then(onDone, (error) => setError('passphrase', refusalOf(error))),
  );
  const busy = formState.isSubmitting;
  return (
    <Sheet
      title={t('Unlock your photos')}
      onClose={() => !busy && onClose()}
      footer={
        <>
          <Button label={t('Unlock')} busy={busy} onPress={submit} testID="unlock" />
          {!busy && (
            <Button
              variant="link"
              label={t('I have forgotten it', { context: 'the passphrase' })}
              onPress={onForgotten}
            />
          )}
          {skip && !busy && <Button variant="link" {...skip} />}
        </>
      }
    >
      {reason && <Text>{reason}</Text>}
      <WhichPassphrase photoKey={photoKey} />
      <FormTextField
        {...text('passphrase')}
        label={t('Recovery passphrase')}
        keypad="password"
        autoComplete="off"
        onSubmitEditing={busy ? undefined : () => submit()}
        testID="passphrase"
      />
    </Sheet>
  );
}

function UnlockOrSet({ keyring, ...form }: FormProps & { keyring: Keyring }): ReactNode {
  const records = { Photo: useTable('Photo'), PhotoKey: useTable('PhotoKey') };
  // Chosen once, or the sheet would change its question in the moment between unlocking and closing.
  const [wanted, setWanted] = useState(() => keyToAskFor(records, keyring));

  async function startAfresh(): Promise<void> {
    const agreed = await confirm({
      title: t('Does another device show your photos?'),
      message: [
        t('Then set a new passphrase there, under Account, and enter it here.'),
        t('If not, you can set one here for new photos. The locked ones are kept, and stay locked.'),
      ].join('\n\n'),
      confirmLabel: t('Set one here', { context: 'a passphrase' }),
    });
    if (agreed) setWanted(undefined);
  }

  return wanted ? (
    <UnlockSheet {...form} photoKey={wanted} onForgotten={startAfresh} />
  ) : (
    <NewPassphraseSheet {...form} />
  );
}

/** Asks for the passphrase of a key that this device lacks. If it lacks none, it asks for a new passphrase. */
export function PassphraseSheet(form: FormProps): ReactNode {
  const { data: keyring } = useKeyring();
  return keyring && <UnlockOrSet keyring={keyring} {...form} />;
}
