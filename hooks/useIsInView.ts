import { NavigationContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { type TrackerState, useTracker } from '@/lib/store/state';

/** False while another screen or tab covers this one. What lies outside every screen is always in view. */
export function useIsInView(): boolean {
  const screen = useContext(NavigationContext);
  return useSyncExternalStore(
    (check) => {
      const stops = [screen?.addListener('focus', check), screen?.addListener('blur', check)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => screen?.isFocused() ?? true,
  );
}

/**
 * As `useTracker`, for the records and the clock, which change with every tap. A covered screen is not redrawn for
 * them, and catches up as it comes back into view. Two changes reach it at once: another wearer's records, and the
 * archive's arrival, upon which the screen may start to look further back.
 */
export function useTrackerInView<Value>(select: (state: TrackerState) => Value): Value {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (check: () => void) => {
      // Kept here, since asking the navigator is slow, and every hook on every screen would ask at each change.
      let isInView = screen?.isFocused() ?? true;
      const stops = [
        screen?.addListener('blur', () => (isInView = false)),
        screen?.addListener('focus', () => {
          isInView = true;
          check();
        }),
        useTracker.subscribe(({ account }, { account: before }) => {
          const isOtherHistory = account?.store !== before?.store || account?.isWhole !== before?.isWhole;
          if (isInView || isOtherHistory) check();
        }),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => select(useTracker.getState()));
}
