import { type Href, router, Stack } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { TappedAlertOpener } from '@/components/alerts/Arrivals';
import { ChewieWatcher } from '@/components/chewies/ChewieWatcher';
import { BlankState } from '@/components/ui/BlankState';
import { Screen } from '@/components/ui/Screen';
import { type EntryStep, useEntryStep } from '@/hooks/useEntryStep';
import { t } from '@/lib/domain/language';
import { planOf } from '@/lib/domain/records/settings';
import { isDeviceOnly, useTracker } from '@/lib/store/state';
import { watchHeldAccounts } from '@/lib/sync/held-accounts';

import { screenInLanguage } from './navigators';

/** The page that a browser was sent to, read before the navigator can turn it into Welcome. */
function linkedPage(): string | null {
  const isLink = Platform.OS === 'web' && !['/', '/welcome'].includes(location.pathname);
  return isLink ? location.pathname + location.search : null;
}

/** Once after Welcome, when a complete pull has told whether there is a plan: Plan Setup, or the link that led here. */
function useFirstScreen(step: EntryStep): void {
  const hasPlan = useTracker(({ account }) => (account?.sync.pulledOnce ? planOf(account.records) !== null : null));
  const owed = useRef(false);
  const link = useRef(linkedPage());
  useEffect(() => {
    if (step === 'sign-in' || step === 'notice') owed.current = true;
    if (step !== 'admitted' || hasPlan === null) return;
    if (owed.current && !hasPlan) router.push('/setup');
    else if (owed.current && link.current) router.navigate(link.current as Href, { withAnchor: true });
    [owed.current, link.current] = [false, null];
  }, [step, hasPlan]);
}

/** Welcome until the wearer has signed in, or chosen not to, and has acknowledged the notice; everything else after that. */
export function Gate(): ReactNode {
  const step = useEntryStep();
  const admitted = step === 'admitted';
  useFirstScreen(step);
  useEffect(() => watchHeldAccounts(), []);

  // A wearer without an account may return to Welcome to sign in. That lags a render behind, so that it closes first.
  const hasLeftWelcome = useDeferredValue(admitted);
  const mayReturn = useTracker(isDeviceOnly) && hasLeftWelcome;

  // A sign-in that is resumed before its first pull may yet be admitted, and should then keep its direct link.
  const [resuming, setResuming] = useState(step === 'fetching');
  if (resuming && step !== 'fetching') setResuming(false);

  // A navigator that starts on a guarded link shows Welcome, but leaves that link in the address bar.
  useEffect(() => {
    if (Platform.OS === 'web' && !resuming && !admitted && location.pathname !== '/welcome') router.replace('/welcome');
  }, [resuming, admitted]);

  if (resuming)
    return (
      <Screen>
        <BlankState busy title={t('Fetching your data')} />
      </Screen>
    );

  return (
    <>
      <Stack screenLayout={screenInLanguage} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={admitted}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={!admitted || mayReturn}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      {admitted && <ChewieWatcher />}
      {admitted && <TappedAlertOpener />}
    </>
  );
}
