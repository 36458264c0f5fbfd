import { DEFAULT_OUT_LIMIT_MIN } from '@/lib/domain/records/plan';
import type { OutLimits } from '@/lib/domain/wear/totals';

import { usePlan, useTable } from './useRecords';

export function useOutLimits(): OutLimits {
  const planLimitMin = usePlan()?.outLimitMin ?? DEFAULT_OUT_LIMIT_MIN;
  const notifications = useTable('Notification');
  return { planLimitMin, notifications };
}
