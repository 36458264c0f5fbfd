import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BlankState } from '@/components/ui/BlankState';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Greeting } from '@/components/welcome/Greeting';
import { Joining } from '@/components/welcome/Joining';
import { NewPasswordForm, Notice, VerifyAddressForm } from '@/components/welcome/LastSteps';
import { useFirstRestore } from '@/components/welcome/useFirstRestore';
import { WaysIn } from '@/components/welcome/WaysIn';
import { useEntryStep } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

/** About what the greeting and the sign-in form take. */
const USUAL_HEIGHT = 800;

export default function Welcome(): ReactNode {
  const step = useEntryStep();
  const restore = useFirstRestore();
  const cameBackToSignIn = useTracker(isDeviceOnly) && step === 'admitted';
  const showsWaysIn = step === 'sign-in' || cameBackToSignIn;
  // Not centred by the layout, or the form would slide under a finger whenever a hint or error appeared.
  const { height, fontScale } = useWindowDimensions();
  const paddingTop = Math.max(0, (height - USUAL_HEIGHT * fontScale) / 2.5);
  return (
    <Screen backdrop="sage">
      <Stack style={[styles.column, { paddingTop }]}>
        <Greeting />
        {showsWaysIn && <WaysIn onRestore={restore.start} />}
        {step === 'joining' && <Joining />}
        {step === 'verify-address' && <VerifyAddressForm />}
        {step === 'new-password' && <NewPasswordForm />}
        {step === 'notice' && <Notice />}
        {step === 'fetching' && (
          <Card>
            <BlankState busy title={t('Fetching your data')} />
          </Card>
        )}
        {showsWaysIn && (
          <Text variant="caption" align="center">
            {t('For personal tracking only. Not\u00a0medical\u00a0advice.')}
          </Text>
        )}
      </Stack>
      {restore.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
