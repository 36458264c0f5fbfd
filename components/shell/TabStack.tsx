import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import { WhileInView } from './WhileInView';

/** The stack inside each tab. */
export function TabStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, freezeOnBlur: true, animation }}
      screenLayout={({ children }) => <WhileInView>{children}</WhileInView>}
    />
  );
}
