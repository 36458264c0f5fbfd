import { useEffect, useState } from 'react';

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
  const [lastTick, setLastTick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setLastTick(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  // An app that was in the background has missed its ticks, but the store's clock catches up at once.
  return Math.max(lastTick, useNow());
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
