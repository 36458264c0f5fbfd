import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useBrowserBack } from '@/components/ui/browser-back';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CodeField } from '@/components/ui/CodeField';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { wantNewPassword } from '@/hooks/useEntryStep';
import { signInWithCode } from '@/lib/sync/account';

interface CodeFormProps {
  email: string;
  /** A new password is asked for once the code is accepted. */
  forReset: boolean;
  onBack(): void;
}

export function CodeForm({ email, forReset, onBack }: CodeFormProps): ReactNode {
  const entry = useCodeEntry(email, (code) => {
    wantNewPassword(forReset);
    return signInWithCode(email, code);
  });
  useBrowserBack(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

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
      <CodeField {...entry.field} />
      <Stack gap="xs">
        <Button label="Continue" busy={entry.isSubmitting} onPress={entry.submit} testID="verify-code" />
        <Row wrap justify="space-around" gap="none">
          <Button variant="link" label="Send a new code" busy={entry.isResending} onPress={entry.resend} />
          <Button variant="link" label="Back to sign-in" onPress={onBack} />
        </Row>
      </Stack>
    </Card>
  );
}
