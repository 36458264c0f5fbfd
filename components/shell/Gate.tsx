import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntryStep } from '@/hooks/useEntryStep';

import { SetupOffer } from './SetupOffer';

/** Welcome until the wearer is signed in and has acknowledged the notice; everything else after that. */
export function Gate(): ReactNode {
  const admitted = useEntryStep() === 'admitted';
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
      {admitted && <SetupOffer />}
    </>
  );
}
