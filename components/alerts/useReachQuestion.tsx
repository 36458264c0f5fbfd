import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { save } from '@/hooks/save';
import { useNow } from '@/hooks/useClock';
import { useCurrentBreak, useReachProblem } from '@/hooks/useAlerts';
import { useLocalValue, useReminderSettings, useTreatment } from '@/hooks/useRecords';
import { isWorthRaising, putOffProblem, reachPutOff } from '@/lib/domain/alerts/reach';
import { t } from '@/lib/domain/language';
import { treatmentOn } from '@/lib/domain/treatment/day';
import { isDeviceOnly, useTracker } from '@/lib/store/state';

import { ReachNotice } from './ReachNotice';

/** Asks on Today for what alerts need. It follows the store, so it comes only after the first Out is saved. */
export function useReachQuestion(): ReactNode {
  const problem = useReachProblem();
  const isOut = useCurrentBreak() !== null;
  const treatment = useTreatment();
  const byNight = treatment !== null && treatmentOn(treatment, treatment.today).byNight;
  const hasNoEmail = useTracker(isDeviceOnly);
  const putOff = useLocalValue(reachPutOff);
  const now = useNow();
  const { emailOn } = useReminderSettings();
  if (!problem || !isWorthRaising(problem, isOut || byNight, putOff, now)) return null;
  const emailInstead = {
    label: t('Use email'),
    onPress: () => router.navigate('/more/reminders', { withAnchor: true }),
  };
  return (
    <ReachNotice
      problem={problem}
      byNight={byNight}
      alternative={emailOn || hasNoEmail ? undefined : emailInstead}
      onDismiss={() => save(putOffProblem(problem))}
    />
  );
}
