import { type ReactNode, useState } from 'react';

import { CodeOffer } from '@/components/account/CodeOffer';
import { NewAddress } from '@/components/account/NewAddress';
import { Button } from '@/components/ui/Button';
import { setFollowUp } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';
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
