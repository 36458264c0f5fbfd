import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { SECOND } from '@/lib/domain/time/units';

/** Long enough for the first screen to be in use, so that start-up pays nothing for this. */
const DELAY = 1.5 * SECOND;

interface StatsPreloadProps extends Pick<BottomTabBarProps, 'navigation'> {
  /** Fetches the tab's code. Drawing waits for it, since a fetch that failed mid-draw would take down the app. */
  load(): Promise<unknown>;
}

/** A browser fetches and draws the Stats tab out of sight, so that its first opening waits for neither. */
export function StatsPreload({ navigation, load }: StatsPreloadProps): null {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    let isMounted = true;
    const draw = (): void => {
      if (!isMounted) return;
      const { routes, index } = navigation.getState();
      if (routes[index].name !== 'stats') navigation.preload('stats');
    };
    const timer = setTimeout(() => load().then(draw, () => undefined), DELAY);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [navigation, load]);
  return null;
}
