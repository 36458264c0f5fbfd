// The steps that keep Welcome up once the wearer's records are open.
import { type ReactNode, useState } from 'react';

import { NewAddress } from '@/components/account/Address';
import { CodeOffer } from '@/components/account/CodeEntry';
import { useNewPassword } from '@/components/account/NewPassword';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { setFollowUp } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/records';
import { changeProfile } from '@/lib/domain/records/settings';
import { toIso } from '@/lib/domain/time/units';
import { notMedicalAdvice } from '@/lib/domain/wording';
import { useTracker } from '@/lib/store/state';
import { verifyAddress } from '@/lib/sync/account';

import { WelcomeCard } from './WelcomeCard';

const carryOn = (): void => setFollowUp(null);

/** Straight after sign-up, while a mistyped address is still easy to notice and to mend. */
export function VerifyAddressForm(): ReactNode {
  const email = useTracker(({ account }) => account?.user?.email ?? '');
  const [isCorrecting, setCorrecting] = useState(false);
  const later = (
    <Button variant="link" label={t('Later', { context: 'put it off' })} onPress={carryOn} testID="verify-later" />
  );
  if (isCorrecting)
    return (
      <WelcomeCard title={t('Correct your address')}>
        <NewAddress initial={email} onChanged={carryOn}>
          {later}
        </NewAddress>
      </WelcomeCard>
    );
  return (
    <WelcomeCard title={t('Is this address right?')}>
      <CodeOffer
        email={email}
        reason={t(
          'Your account is ready. Verify its address with a code, so that you can get back in if you forget the password.',
        )}
        verify={(code) => verifyAddress(email, code).then(carryOn)}
      >
        <Button
          variant="link"
          label={t('Correct it', { context: 'the email address' })}
          onPress={() => setCorrecting(true)}
          testID="correct-address"
        />
        {later}
      </CodeOffer>
    </WelcomeCard>
  );
}

export function NewPasswordForm(): ReactNode {
  const form = useNewPassword(carryOn, { isForgotten: true });
  return (
    <WelcomeCard title={t('Choose a new password')}>
      {form.field}
      <ErrorText message={form.problem} />
      <Stack gap="xs">
        {form.canSave && (
          <Button label={t('Save password')} busy={form.busy} onPress={form.submit} testID="save-password" />
        )}
        <Button variant="link" label={t('Not now')} onPress={carryOn} />
      </Stack>
    </WelcomeCard>
  );
}

const acknowledge: Edit = (records, occasion) =>
  changeProfile({ disclaimerAckAt: toIso(occasion.now) })(records, occasion);

export function Notice(): ReactNode {
  return (
    <WelcomeCard title={t('Before you begin')}>
      <Text>{notMedicalAdvice()}</Text>
      <Button label={t('I understand')} onPress={() => save(acknowledge)} testID="disclaimer-accept" />
    </WelcomeCard>
  );
}
