import { useMemo } from 'react';

import { NO_HISTORY } from '@/lib/domain/records/history/history';
import { buildWearView, type WearView } from '@/lib/domain/wear/view';

import { useDeviceZone, useNow } from './useClock';
import { useTrackerInView } from './useIsInView';
import { useTreatment } from './useTreatment';

/** Null until there is a plan. */
export function useWearView(): WearView | null {
  const history = useTrackerInView(({ account }) => account?.records.history ?? NO_HISTORY);
  const treatment = useTreatment();
  const now = useNow();
  const deviceZone = useDeviceZone();
  return useMemo(
    () => treatment && buildWearView(history, treatment, now, deviceZone),
    [history, treatment, now, deviceZone],
  );
}
