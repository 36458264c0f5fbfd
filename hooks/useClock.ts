import { useLayoutEffect, useState } from 'react';

import { planOf } from '@/lib/domain/records/settings';
import type { LocalDate } from '@/lib/domain/time/dates';
import type { Conventions } from '@/lib/domain/time/format';
import { todayFor, type Zone } from '@/lib/domain/time/zones';
import { type Instant, SECOND } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';

import { useTrackerInView } from './useIsInView';

/** The present, to within the minute that screens show. */
export function useNow(): Instant {
  return useTrackerInView(({ now }) => now);
}

/** The present, each second. Only a running timer's own small component should use it. */
export function useTickingNow(): Instant {
  const coarse = useNow();
  const [now, setNow] = useState(Date.now);
  useLayoutEffect(() => {
    const tick = (): void => setNow(Date.now());
    // At once, since an app that was in the background has missed its ticks.
    tick();
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, [coarse]);
  return now;
}

export function useToday(): LocalDate {
  return useTrackerInView(({ account, now, deviceZone }) =>
    todayFor(account && planOf(account.records), now, deviceZone),
  );
}

export function useDeviceZone(): Zone {
  return useTracker(({ deviceZone }) => deviceZone);
}

export function useConventions(): Conventions {
  return useTracker(({ conventions }) => conventions);
}
