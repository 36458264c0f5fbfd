import type { ReactNode } from 'react';

import { NewPasswordField, useNewPassword } from '@/components/account/NewPassword';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { wantNewPassword } from '@/hooks/useEntryStep';

const carryOn = (): void => wantNewPassword(false);

export function NewPasswordForm(): ReactNode {
  const form = useNewPassword(carryOn);
  return (
    <Card gap="lg">
      <Text variant="heading" level={2}>
        Choose a new password
      </Text>
      <NewPasswordField form={form} />
      <ErrorText message={form.problem} />
      <Stack gap="xs">
        <Button label="Save password" busy={form.busy} onPress={form.submit} testID="save-password" />
        <Button variant="link" label="Not now" onPress={carryOn} />
      </Stack>
    </Card>
  );
}
