import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Instant, SECOND, wholeMinutes } from '@/lib/domain/time/units';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { currentBreak, type RunningBreak } from '@/lib/domain/alerts/overrun';
import { DEFAULT_OUT_LIMIT_MIN } from '@/lib/domain/records/plan';
import type { LimitOfBreak } from '@/lib/domain/wear/days/breaks';
import { breakLimits } from '@/lib/domain/wear/days/out-limits';

import { useTrackerInView } from './useIsInView';
import { usePlan, useTable, useTreatment } from './useRecords';

/** Null while the aligners are in, and when time out has no limit: in a pause, or with night retainers. */
export function useCurrentBreak(): RunningBreak | null {
  const running = useTrackerInView(useShallow(({ account }) => account && currentBreak(account.records)));
  const treatment = useTreatment();
  return treatment && treatmentOn(treatment, treatment.today).overrunAlerts ? running : null;
}

function eachSecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/** Negative before the instant. It turns on the instant's own second, and redraws only then. */
export function useMinutesSince(instant: Instant): number {
  return useSyncExternalStore(eachSecond, () => wholeMinutes(Date.now() - instant));
}

/** Redraws only as the instant passes. */
export function useHasCome(instant: Instant): boolean {
  return useSyncExternalStore(eachSecond, () => Date.now() >= instant);
}

export function useOutLimits(): LimitOfBreak {
  const plan = usePlan();
  const notifications = useTable('Notification');
  return breakLimits(plan ?? { outLimitMin: DEFAULT_OUT_LIMIT_MIN }, notifications);
}
