import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { useMutation } from '@/hooks/useServerCall';
import { type AccountUser, checked, type IdentityProof, triedPasswordField } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { proveIdentity } from '@/lib/sync/account';

import { CodeOffer } from './CodeEntry';

interface IdentityCheckProps {
  user: AccountUser;
  button?: Pick<ButtonProps, 'label' | 'variant'>;
  /** Its failure is shown beside the field. */
  onProved(): void | Promise<void>;
}

/** Asks for the password, or a code, before a change that could take the account from its owner. */
export function IdentityCheck({ user, button, onProved }: IdentityCheckProps): ReactNode {
  const [byCode, setByCode] = useState(!user.hasPassword);
  const [password, setPassword] = useState('');
  const prove = (proof: IdentityProof): Promise<void> => proveIdentity(proof).then(onProved);
  const check = useMutation({ mutationFn: async () => prove({ password: checked(triedPasswordField, password) }) });
  const submit = (): void => check.mutate();

  if (byCode)
    return (
      <CodeOffer
        email={user.email}
        reason={t('To check that it is you, a code goes to:')}
        verify={(code) => prove({ code })}
      />
    );
  return (
    <>
      <TextField
        label={t('Current password')}
        hint={t('To check that it is you.')}
        keypad="password"
        autoComplete="current-password"
        autoFocus
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={check.error?.message}
        testID="current-password"
      />
      <Stack gap="xs">
        <Button label={t('Continue')} {...button} busy={check.isPending} onPress={submit} testID="prove" />
        {!user.needsAddress && (
          <Button variant="link" label={t('Email me a code instead')} onPress={() => setByCode(true)} />
        )}
      </Stack>
    </>
  );
}
