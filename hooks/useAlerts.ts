import { useShallow } from 'zustand/react/shallow';

import { useAlertReach } from '@/lib/alerts/reach';
import { currentBreak, type RunningBreak } from '@/lib/domain/alerts/overrun';
import { askedForAlerts, type ReachProblem, reachProblem } from '@/lib/domain/alerts/reach';
import { DEFAULT_OUT_LIMIT_MIN } from '@/lib/domain/records/plan';
import { treatmentOn } from '@/lib/domain/treatment/day';
import type { LimitOfBreak } from '@/lib/domain/wear/days/breaks';
import { breakLimits } from '@/lib/domain/wear/days/out-limits';

import { useTrackerInView } from './useIsInView';
import { useLocalValue, usePlan, useReminderSettings, useTable, useTreatment } from './useRecords';

/** Null while the aligners are in, and when time out has no limit: in a pause, or with night retainers. */
export function useCurrentBreak(): RunningBreak | null {
  const running = useTrackerInView(useShallow(({ account }) => account && currentBreak(account.records)));
  const treatment = useTreatment();
  return treatment && treatmentOn(treatment, treatment.today).overrunAlerts ? running : null;
}

export function useOutLimits(): LimitOfBreak {
  const plan = usePlan();
  const notifications = useTable('Notification');
  return breakLimits(plan ?? { outLimitMin: DEFAULT_OUT_LIMIT_MIN }, notifications);
}

/** Null when alerts will reach this device, or are switched off in the app. */
export function useReachProblem(): ReachProblem | null {
  const reach = useAlertReach();
  const hasAsked = useLocalValue(askedForAlerts) === true;
  const { pushOn } = useReminderSettings();
  return reach && pushOn ? reachProblem(reach, hasAsked) : null;
}
