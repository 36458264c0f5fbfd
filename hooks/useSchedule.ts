import {
  type Schedule,
  stageSchedule,
  stagesIn,
  type TreatmentProgress,
  treatmentProgress,
} from '@/lib/domain/plan/schedule';

import { useDeviceZone, useToday } from './useClock';
import { usePlan, useTable } from './useRecords';

export interface ScheduleView extends TreatmentProgress {
  stages: Schedule;
}

/** Every aligner's dates and today's place among them. Null until there is a plan. */
export function useSchedule(): ScheduleView | null {
  const plan = usePlan();
  const table = useTable('Stage');
  const deviceZone = useDeviceZone();
  const today = useToday();
  if (!plan) return null;
  const stages = stageSchedule(plan, stagesIn(table), deviceZone);
  return { stages, ...treatmentProgress(stages, today) };
}
