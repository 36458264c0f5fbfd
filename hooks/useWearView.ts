import { NO_HISTORY } from '@/lib/domain/wear/history';
import { type WearView, wearView } from '@/lib/domain/wear/view';
import { useTracker } from '@/lib/store/state';

import { useDeviceZone, useNow } from './useClock';
import { usePlan } from './useRecords';

/** Null until there is a plan. */
export function useWearView(): WearView | null {
  const history = useTracker(({ account }) => account?.records.history ?? NO_HISTORY);
  const plan = usePlan();
  const now = useNow();
  const deviceZone = useDeviceZone();
  return plan && wearView(history, plan, now, deviceZone);
}
