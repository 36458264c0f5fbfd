import { Stack } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useReducedMotion } from '@/hooks/useMotion';
import { useTracker } from '@/lib/store/state';

/**
 * Draws its children afresh when the language changes. The React Compiler keeps what `t` answered for as long as a
 * component is mounted, so drawing it again is not enough. A navigator stays outside, or it would lose its place.
 */
export function InLanguage({ children }: { children: ReactNode }): ReactNode {
  const language = useTracker((state) => state.language);
  return <Fragment key={language}>{children}</Fragment>;
}

/** A navigator's `screenLayout`. */
export function screenInLanguage({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === '(tabs)' ? children : <InLanguage>{children}</InLanguage>;
}

/** The stack inside each tab. */
export function TabStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack screenLayout={screenInLanguage} screenOptions={{ headerShown: false, freezeOnBlur: true, animation }} />
  );
}
