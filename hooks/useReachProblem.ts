import { useAlertReach } from '@/lib/alerts/reach';
import { askedForAlerts, type ReachProblem, reachProblem } from '@/lib/domain/alerts/reach';

import { useLocalValue, useReminderSettings } from './useRecords';

/** Null when alerts will reach this device, or are switched off in the app. */
export function useReachProblem(): ReachProblem | null {
  const reach = useAlertReach();
  const hasAsked = useLocalValue(askedForAlerts) === true;
  const { pushOn } = useReminderSettings();
  return reach && pushOn ? reachProblem(reach, hasAsked) : null;
}
