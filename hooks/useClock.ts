import { useEffect, useState } from 'react';

import { planOf } from '@/lib/domain/records/settings';
import type { LocalDate } from '@/lib/domain/time/dates';
import type { Conventions } from '@/lib/domain/time/format';
import { type Instant, SECOND } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import { todayFor } from '@/lib/domain/wear/view';
import { useTracker } from '@/lib/store/state';

/** The present, to within the minute that screens show. */
export function useNow(): Instant {
  return useTracker(({ now }) => now);
}

/** The present, each second. Only a running timer's own small component should use it. */
export function useTickingNow(): Instant {
  const coarse = useNow();
  const [tick, setTick] = useState(() => ({ coarse, now: Date.now() }));
  useEffect(() => {
    const timer = setInterval(() => setTick({ coarse, now: Date.now() }), SECOND);
    return () => clearInterval(timer);
  }, [coarse]);
  return tick.coarse === coarse ? tick.now : coarse;
}

export function useToday(): LocalDate {
  return useTracker(({ account, now, deviceZone }) => todayFor(account && planOf(account.records), now, deviceZone));
}

export function useDeviceZone(): Zone {
  return useTracker(({ deviceZone }) => deviceZone);
}

export function useConventions(): Conventions {
  return useTracker(({ conventions }) => conventions);
}
