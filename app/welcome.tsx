import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BlankState } from '@/components/ui/BlankState';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { NewPasswordForm } from '@/components/welcome/NewPasswordForm';
import { Notice } from '@/components/welcome/Notice';
import { SignInForm } from '@/components/welcome/SignInForm';
import { useEntryStep } from '@/hooks/useEntryStep';
import { useTracker } from '@/lib/store/state';

const WHY_SIGNED_OUT = {
  expired: 'Your sign-in has ended. Sign in again to carry on: everything on this device has been kept.',
  deleted: 'This account has been deleted, and its data has been removed from this device.',
};

export default function Welcome(): ReactNode {
  const step = useEntryStep();
  const reason = useTracker(({ signedOutBecause }) => signedOutBecause);
  return (
    <Screen backdrop="sage">
      <TitleBlock eyebrow="Aligner Tracker" title="Every hour counts." pageTitle="Welcome" />
      {reason && <Banner message={WHY_SIGNED_OUT[reason]} testID="signed-out-reason" />}
      {step === 'sign-in' && <SignInForm />}
      {step === 'new-password' && <NewPasswordForm />}
      {step === 'notice' && <Notice />}
      {step === 'fetching' && (
        <Card>
          <BlankState busy title="Fetching your data" />
        </Card>
      )}
    </Screen>
  );
}
