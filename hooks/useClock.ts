import { useEffect, useState, useSyncExternalStore } from 'react';

import { planOf } from '@/lib/domain/records/settings';
import type { LocalDate } from '@/lib/domain/time/dates';
import type { Conventions } from '@/lib/domain/time/format';
import { todayFor, type Zone } from '@/lib/domain/time/zones';
import { type Instant, SECOND, wholeMinutes } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';

import { useTrackerInView } from './useIsInView';

/** The present, to within the minute that screens show. */
export function useNow(): Instant {
  return useTrackerInView(({ now }) => now);
}

function eachSecond(run: () => void): () => void {
  const timer = setInterval(run, SECOND);
  return () => clearInterval(timer);
}

/** The present, each second. Only a running timer's own small component should use it. */
export function useTickingNow(): Instant {
  const [lastTick, setLastTick] = useState(Date.now);
  useEffect(() => eachSecond(() => setLastTick(Date.now())), []);
  // An app that was in the background has missed its ticks, but the store's clock catches up at once.
  return Math.max(lastTick, useNow());
}

/** Negative before the instant. It turns on the instant's own second, and redraws only then. */
export function useMinutesSince(instant: Instant): number {
  return useSyncExternalStore(eachSecond, () => wholeMinutes(Date.now() - instant));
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
