import { useMemo } from 'react';

import { type Treatment, treatmentOf } from '@/lib/domain/treatment/treatment';
import { useTracker } from '@/lib/store/state';

import { useDeviceZone, useNow } from './useClock';

/** Null until there is a plan. */
export function useTreatment(): Treatment | null {
  const records = useTracker(({ account }) => account?.records);
  const now = useNow();
  const deviceZone = useDeviceZone();
  return useMemo(() => (records ? treatmentOf(records, { now, deviceZone }) : null), [records, now, deviceZone]);
}
