import { useEffect } from 'react';

import { useTracker } from '@/lib/store/state';

/**
 * The app opens on its recent weeks alone. This asks for the rest, and answers whether it is there.
 * Whatever looks back further than `RECENT_DAYS` must wait for it.
 */
export function useWholeHistory(isWanted = true): boolean {
  const store = useTracker(({ account }) => account?.store);
  useEffect(() => {
    if (!isWanted) return;
    // A failed read leaves the answer false, and the next screen that needs the history says so.
    const read = (): void => void store?.whenWhole().catch(() => undefined);
    // Once the screen is painted, or reading years of history would hold that up.
    const frame = requestAnimationFrame(() => setTimeout(read, 0));
    return () => cancelAnimationFrame(frame);
  }, [store, isWanted]);
  return useTracker(({ account }) => account?.isWhole ?? false);
}
