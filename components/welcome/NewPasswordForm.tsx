import type { ReactNode } from 'react';

import { NewPasswordField, useNewPassword } from '@/components/account/NewPassword';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { setFollowUp } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';

import { WelcomeCard } from './WelcomeCard';

const carryOn = (): void => setFollowUp(null);

export function NewPasswordForm(): ReactNode {
  const form = useNewPassword(carryOn);
  return (
    <WelcomeCard title={t('Choose a new password')}>
      <NewPasswordField form={form} isForgotten />
      <ErrorText message={form.problem} />
      <Stack gap="xs">
        {!form.needsProof && (
          <Button label={t('Save password')} busy={form.busy} onPress={form.submit} testID="save-password" />
        )}
        <Button variant="link" label={t('Not now')} onPress={carryOn} />
      </Stack>
    </WelcomeCard>
  );
}
