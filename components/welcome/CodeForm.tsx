import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeField } from '@/components/ui/CodeField';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { wantNewPassword } from '@/hooks/useEntryStep';
import { codeField } from '@/lib/domain/account';
import { requestCode, signInWithCode } from '@/lib/sync/account';

interface CodeFormProps {
  email: string;
  /** A new password is asked for once the code is accepted. */
  forReset: boolean;
  onBack(): void;
}

export function CodeForm({ email, forReset, onBack }: CodeFormProps): ReactNode {
  const [code, setCode] = useState('');
  const entry = useMutation({
    async mutationFn(typed: string) {
      const { data, error } = codeField.safeParse(typed);
      if (error) throw new Error(error.issues[0].message);
      wantNewPassword(forReset);
      await signInWithCode(email, data);
    },
  });
  const resend = useMutation({ mutationFn: () => requestCode(email), onMutate: () => entry.reset() });
  const submit = (typed: string): void => {
    if (!entry.isPending) entry.mutate(typed);
  };

  return (
    <Card gap="lg">
      <Stack gap="xs">
        <Text variant="heading" level={2}>
          Check your email
        </Text>
        <Text color="inkMuted">
          Enter the code sent to {email}.{' '}
          {forReset ? 'You can then choose a new password.' : 'It works for 10 minutes.'}
        </Text>
      </Stack>
      <CodeField
        onChange={setCode}
        onComplete={submit}
        error={(entry.error ?? resend.error)?.message}
        hint={resend.isSuccess ? 'A new code is on its way.' : undefined}
      />
      <Stack gap="xs">
        <Button label="Continue" busy={entry.isPending} onPress={() => submit(code)} testID="verify-code" />
        <Row wrap justify="space-around" gap="none">
          <Button variant="link" label="Send a new code" busy={resend.isPending} onPress={() => resend.mutate()} />
          <Button variant="link" label="Back to sign-in" onPress={onBack} />
        </Row>
      </Stack>
    </Card>
  );
}
