import { type ReactNode, useEffect, useState } from 'react';

import { HomeScreenFirst } from '@/components/shell/HomeScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/components/ui/TitleBlock';
import { useInvite } from '@/hooks/useEntryStep';
import { useMutation } from '@/hooks/useServerCall';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { t } from '@/lib/domain/language';
import { type HeldAccount, heldAccounts } from '@/lib/store/owners';
import { isDeviceOnly, useTracker } from '@/lib/store/state';
import { startWithoutAccount } from '@/lib/sync/signed-in';

import { HeldRecords } from './HeldRecords';
import { SignInForm } from './SignInForm';

/** Storage that cannot be read is reported when the wearer goes on. */
const readHeld = (): Promise<HeldAccount[]> => heldAccounts().catch(() => []);

/** The first choice on Welcome: to go on without an account, or to sign in to one. */
export function WaysIn({ onRestore }: { onRestore(): void }): ReactNode {
  const hasBegun = useTracker(isDeviceOnly);
  const wasDeleted = useTracker((state) => state.phase === 'signed-out' && state.signedOutBecause === 'deleted');
  const [held, setHeld] = useState<HeldAccount[] | null>(null);
  useEffect(() => void readHeld().then(setHeld), []);
  const hasInvite = Boolean(useInvite());
  const start = useMutation({ mutationFn: startWithoutAccount });
  // Held records change the layout, which must not move under a finger.
  if (!held) return null;

  const cameToSignIn = hasInvite || hasBegun || held.length > 0;
  const belongsOnHomeScreen = iosWebPlace === 'browser' && !hasBegun;
  const startLabel = belongsOnHomeScreen ? t('Start in the browser anyway') : t('Start without an account');
  const withoutAccount = (
    <Stack gap="xs">
      <Button
        variant={cameToSignIn || belongsOnHomeScreen ? 'secondary' : 'primary'}
        label={hasBegun ? t('Carry on without an account') : startLabel}
        busy={start.isPending}
        onPress={() => (hasBegun ? goBack('/') : start.mutate())}
        testID="start-local"
      />
      <ErrorText
        message={start.isError ? t('Nothing can be saved on this device. Free some storage and try again.') : undefined}
      />
      {!hasBegun && (
        <Button variant="link" label={t('Restore a backup')} onPress={onRestore} testID="welcome-restore" />
      )}
    </Stack>
  );
  const above = (
    <>
      {wasDeleted && (
        <Banner
          message={t('This account has been deleted, and its data has been removed from this device.')}
          testID="signed-out-reason"
        />
      )}
      {held.map((account) => (
        <HeldRecords key={account.id} held={account} onGone={() => void readHeld().then(setHeld)} />
      ))}
      {belongsOnHomeScreen && held.length === 0 && <HomeScreenFirst />}
      {!cameToSignIn && withoutAccount}
      {(hasBegun || !cameToSignIn) && (
        <Text variant="caption" align="center">
          {hasBegun ? t('Everything on this device comes along.') : t('Or sign in, now or later, for sync and email.')}
        </Text>
      )}
    </>
  );
  return <SignInForm isMainAction={cameToSignIn} above={above} below={cameToSignIn && withoutAccount} />;
}
