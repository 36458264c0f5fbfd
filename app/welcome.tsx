import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BlankState } from '@/components/ui/BlankState';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Greeting } from '@/components/welcome/Greeting';
import { NewPasswordForm } from '@/components/welcome/NewPasswordForm';
import { Notice } from '@/components/welcome/Notice';
import { SignInForm } from '@/components/welcome/SignInForm';
import { useEntryStep } from '@/hooks/useEntryStep';
import { useTracker } from '@/lib/store/state';

const WHY_SIGNED_OUT = {
  expired: 'Your sign-in has ended. Sign in again to carry on: everything on this device has been kept.',
  deleted: 'This account has been deleted, and its data has been removed from this device.',
};

/** About what the greeting and the sign-in form take. */
const USUAL_HEIGHT = 760;

export default function Welcome(): ReactNode {
  const step = useEntryStep();
  const reason = useTracker(({ signedOutBecause }) => signedOutBecause);
  // Not centred by the layout, or the form would slide under a finger whenever a hint or error appeared.
  const { height, fontScale } = useWindowDimensions();
  const paddingTop = Math.max(0, (height - USUAL_HEIGHT * fontScale) / 2.5);
  return (
    <Screen backdrop="sage">
      <Stack style={[styles.column, { paddingTop }]}>
        <Greeting />
        {reason && <Banner message={WHY_SIGNED_OUT[reason]} testID="signed-out-reason" />}
        {step === 'sign-in' && <SignInForm />}
        {step === 'new-password' && <NewPasswordForm />}
        {step === 'notice' && <Notice />}
        {step === 'fetching' && (
          <Card>
            <BlankState busy title="Fetching your data" />
          </Card>
        )}
        {step === 'sign-in' && (
          <Text variant="caption" align="center">
            {'For personal tracking only. Not\u00a0medical\u00a0advice.'}
          </Text>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
