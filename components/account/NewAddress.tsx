import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { useAddressDoubt } from '@/hooks/useAddressDoubt';
import { useMutation } from '@/hooks/useServerCall';
import { checked, emailField } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { useTracker } from '@/lib/store/state';
import { changeAddress, requestCode } from '@/lib/sync/account';
import { ApiError } from '@/lib/sync/http';

import { CodeEntry } from './CodeEntry';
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
