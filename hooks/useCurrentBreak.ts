import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Instant, SECOND, wholeMinutes } from '@/lib/domain/time/units';
import { currentBreak, type RunningBreak } from '@/lib/domain/wear/overrun';
import { useTracker } from '@/lib/store/state';

/** The running break, or null while the aligners are in. */
export function useCurrentBreak(): RunningBreak | null {
  return useTracker(useShallow(({ account }) => account && currentBreak(account.records)));
}

function eachSecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/** Negative before the instant. It turns on the instant's own second, and redraws only then. */
export function useMinutesSince(instant: Instant): number {
  return useSyncExternalStore(eachSecond, () => wholeMinutes(Date.now() - instant));
}
