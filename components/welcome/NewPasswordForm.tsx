import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { wantNewPassword } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { credentialsSchema, PASSWORD_LENGTH } from '@/lib/domain/account';
import { setPassword } from '@/lib/sync/account';

const schema = credentialsSchema.pick({ password: true });

export function NewPasswordForm(): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const carryOn = (): void => wantNewPassword(false);
  const saving = useMutation({ mutationFn: setPassword, onSuccess: carryOn });
  const submit = handleSubmit(({ password }) => {
    if (!saving.isPending) saving.mutate(password);
  });
  return (
    <Card gap="lg">
      <Text variant="heading" level={2}>
        Choose a new password
      </Text>
      <FormTextField
        control={control}
        name="password"
        label="New password"
        keypad="password"
        hint={`At least ${PASSWORD_LENGTH.min} characters.`}
        autoComplete="new-password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
        testID="new-password"
      />
      <ErrorText message={saving.error?.message} />
      <Stack gap="xs">
        <Button label="Save password" busy={saving.isPending} onPress={submit} testID="save-password" />
        <Button variant="link" label="Not now" onPress={carryOn} />
      </Stack>
    </Card>
  );
}
