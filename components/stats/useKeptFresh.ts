import { useInsertionEffect, useReducer } from 'react';
import { Platform } from 'react-native';

import { useTracker } from '@/lib/store/state';

/** Leaves a tap, or a run of pulled pages, to the screen that is in view. */
const QUIET_MS = 500;

function afterWearChanges(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useTracker.subscribe((state, before) => {
    if (state.now === before.now && state.account?.records === before.account?.records) return;
    clearTimeout(timer);
    timer = setTimeout(listener, QUIET_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * In a browser a covered screen stops following the store, and would have to catch up as it opens.
 * This has React redraw it in idle moments instead. No other kind of effect stays alive out of sight.
 */
export function useKeptFresh(): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useInsertionEffect(() => (Platform.OS === 'web' ? afterWearChanges(redraw) : undefined), []);
}
