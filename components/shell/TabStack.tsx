import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReducedMotion } from '@/hooks/useReducedMotion';

/** The stack inside each tab. */
export function TabStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, freezeOnBlur: true, animation }} />;
}
