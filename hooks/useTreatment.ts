import { useMemo } from 'react';

import { type Treatment, treatmentOf } from '@/lib/domain/treatment/treatment';

import { useDeviceZone, useNow } from './useClock';
import { useAllRecords } from './useRecords';

/** Null until there is a plan. */
export function useTreatment(): Treatment | null {
  const records = useAllRecords();
  const now = useNow();
  const deviceZone = useDeviceZone();
  return useMemo(() => (records ? treatmentOf(records, { now, deviceZone }) : null), [records, now, deviceZone]);
}
