import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useReducedMotion } from '@/hooks/useMotion';

import { screenInLanguage } from './InLanguage';

/** The stack inside each tab. */
export function TabStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack screenLayout={screenInLanguage} screenOptions={{ headerShown: false, freezeOnBlur: true, animation }} />
  );
}
