// Verifying the account's address, and changing it.
import { type ReactNode, useState } from 'react';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAddressDoubt } from '@/hooks/useAddressDoubt';
import { useMutation } from '@/hooks/useServerCall';
import { type AccountUser, checked, emailField } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { useTracker } from '@/lib/store/state';
import { changeAddress, requestCode, verifyAddress } from '@/lib/sync/account';
import { ApiError } from '@/lib/sync/http';

import { CodeEntry, CodeOffer } from './CodeEntry';
import { IdentityCheck } from './IdentityCheck';

interface NewAddressProps {
  /** An address to correct. */
  initial?: string;
  onType?(): void;
  onChanged(): void;
  /** A link that leaves the address as it is. */
  children?: ReactNode;
}

/** Changes the account's address, once a code has shown that the new one is the wearer's. */
export function NewAddress({ initial = '', onType, onChanged, children }: NewAddressProps): ReactNode {
  const user = useTracker(({ account }) => account?.user);
  const [typed, setTyped] = useState(initial);
  // Waiting for a mail can outlast the server's memory of the password. The code then waits for that.
  const [waitingCode, setWaitingCode] = useState<string | null>(null);
  const doubtAbout = useAddressDoubt();
  const request = useMutation({
    async mutationFn() {
      const email = checked(emailField, typed);
      const doubt = doubtAbout(email);
      if (doubt) throw new Error(doubt);
      return { email, mailing: await requestCode(email) };
    },
  });
  const submit = (): void => request.mutate();

  const sent = request.data;
  if (sent) {
    const change = (code: string): Promise<void> =>
      changeAddress(sent.email, code).then(onChanged, (error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'proof_required')) throw error;
        setWaitingCode(code);
      });
    const startOver = (): void => {
      setWaitingCode(null);
      request.reset();
    };
    const edit = <Button variant="link" label={t('Edit the address')} onPress={startOver} />;
    return waitingCode && user ? (
      <>
        <IdentityCheck user={user} onProved={() => change(waitingCode)} />
        {edit}
      </>
    ) : (
      <CodeEntry {...sent} verify={change}>
        {edit}
      </CodeEntry>
    );
  }
  return (
    <>
      <TextField
        label={t('New email address')}
        hint={t('A code goes there, to check that it is yours.')}
        keypad="email"
        autoFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onType?.();
        }}
        onSubmitEditing={submit}
        error={request.error?.message}
        testID="new-address"
      />
      <Stack gap="xs">
        <Button label={t('Send the code')} busy={request.isPending} onPress={submit} testID="send-code" />
        {children}
      </Stack>
    </>
  );
}

interface AddressSheetProps {
  user: AccountUser;
  /** Called just before `onClose`, once the account has a verified address. */
  onVerified?(): void;
  onClose(): void;
}

export function AddressSheet({ user, onVerified, onClose }: AddressSheetProps): ReactNode {
  const [isProved, setProved] = useState(false);
  const [dirty, setDirty] = useState(false);
  const finish = (): void => {
    Toast.show({ type: 'success', text1: t('Address changed') });
    onVerified?.();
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

/** Gets the wearer a verified address: their own, or another if that has turned out to be someone else's. */
export function VerifyAddressSheet({ user, onVerified, onClose }: AddressSheetProps): ReactNode {
  if (user.needsAddress) return <AddressSheet user={user} onVerified={onVerified} onClose={onClose} />;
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
