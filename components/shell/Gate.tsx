import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { ChewieWatcher } from '@/components/chewies/ChewieWatcher';
import { useEntryStep } from '@/hooks/useEntryStep';
import { planOf } from '@/lib/domain/records/settings';
import { useTracker } from '@/lib/store/state';

/** Opens Plan Setup once after Welcome, when a complete pull has shown that the account has no plan. */
function useSetupOffer(admitted: boolean): void {
  const hasPlan = useTracker(({ account }) => (account?.sync.pulledOnce ? planOf(account.records) !== null : null));
  const owed = useRef(false);
  useEffect(() => {
    if (!admitted) owed.current = true;
    else if (owed.current && hasPlan !== null) {
      owed.current = false;
      if (!hasPlan) router.push('/setup');
    }
  }, [admitted, hasPlan]);
}

/** Welcome until the wearer is signed in and has acknowledged the notice; everything else after that. */
export function Gate(): ReactNode {
  const admitted = useEntryStep() === 'admitted';
  useSetupOffer(admitted);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={admitted}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={!admitted}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      {admitted && <ChewieWatcher />}
    </>
  );
}
