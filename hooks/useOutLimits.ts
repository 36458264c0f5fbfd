import { breakLimits } from '@/lib/domain/wear/days/out-limits';
import type { LimitOfBreak } from '@/lib/domain/wear/days/breaks';
import { DEFAULT_OUT_LIMIT_MIN } from '@/lib/domain/records/plan';

import { usePlan, useTable } from './useRecords';

export function useOutLimits(): LimitOfBreak {
  const plan = usePlan();
  const notifications = useTable('Notification');
  return breakLimits(plan ?? { outLimitMin: DEFAULT_OUT_LIMIT_MIN }, notifications);
}
