import { type Edit, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import { stageId } from '../records/ids';
import { DEFAULT_DAILY_GOAL_MIN, DEFAULT_OUT_LIMIT_MIN, type Plan, type Stage } from '../records/plan';
import { planOf } from '../records/settings';
import type { LocalDate } from '../time/dates';
import type { Zone } from '../time/zones';
import { withGoal } from '../wear/goal';
import { todayFor } from '../wear/view';
import { stageSchedule, stagesIn } from './schedule';

export const PRESET_BRANDS = [
  'Invisalign',
  'Spark',
  'ClearCorrect',
  'SureSmile',
  'Angel Aligner',
  '3M Clarity',
] as const;

export type PlanDetails = Omit<Plan, 'goalHistory'>;

/** What the form holds as it first opens. */
export function suggestedPlan(today: LocalDate): PlanDetails {
  return {
    brand: PRESET_BRANDS[0],
    startDate: today,
    alignerCount: 20,
    defaultDays: 14,
    dailyGoalMin: DEFAULT_DAILY_GOAL_MIN,
    outLimitMin: DEFAULT_OUT_LIMIT_MIN,
    tzMode: 'device',
    fixedTz: null,
  };
}

/** The stages that this version of the plan adds, or gives new days. The others are left alone, and so do not sync. */
function stagesToWrite(before: Plan | null, plan: Plan, saved: Stage[], today: LocalDate, zone: Zone): Stage[] {
  const savedByNumber = new Map(saved.map((stage) => [stage.number, stage]));
  const formerDefault = before?.defaultDays ?? plan.defaultDays;
  const written = stageSchedule({ ...plan, defaultDays: formerDefault }, saved, zone).flatMap(
    ({ number, startDate, wearDays }): Stage[] => {
      const isAdded = number > (before?.alignerCount ?? 0);
      if (!isAdded && plan.defaultDays === formerDefault) return [];
      const stage = savedByNumber.get(number);
      // A record from a client without the flag shows an edit only by its days.
      const daysEdited = stage?.daysEdited ?? wearDays !== formerDefault;
      const hasBegun = startDate <= today && !(isAdded && !stage);
      if (stage && (daysEdited || hasBegun || wearDays === plan.defaultDays)) return [];
      return [{ ...stage, number, wearDays: hasBegun ? wearDays : plan.defaultDays, daysEdited }];
    },
  );
  const schedule = stageSchedule(plan, [...saved, ...written], zone);
  return written.map((stage) => ({ ...stage, startDate: schedule[stage.number - 1].startDate }));
}

/**
 * Creates the plan and its stages from `details`. Where there is a plan, only the `touched` fields are saved over it,
 * so a form that stayed open cannot undo what another device changed meanwhile.
 */
export function savePlan(details: PlanDetails, touched: readonly (keyof PlanDetails)[]): Edit {
  return (records, { now, deviceZone }) => {
    const before = planOf(records);
    const saved = stagesIn(records.Stage);
    let plan: Plan = before ? { ...before, ...Object.fromEntries(touched.map((key) => [key, details[key]])) } : details;
    const today = todayFor(plan, now, deviceZone);

    if (before) {
      plan = { ...plan, ...withGoal(before, plan.dailyGoalMin, today) };
      const firstMarked = stageSchedule(before, saved, deviceZone).find(({ startMarked }) => startMarked);
      if (firstMarked && firstMarked.number <= plan.alignerCount && firstMarked.startDate <= plan.startDate) {
        throw new Refusal(
          `The plan must start before the day you marked for aligner ${firstMarked.number}. Choose an earlier start, or undo that change in Stages.`,
        );
      }
    }

    const planId = records.userId;
    const stages = stagesToWrite(before, plan, saved, today, deviceZone).map((stage): Change => ({
      entity: 'Stage',
      id: stageId(planId, stage.number),
      data: { ...stage, planId },
    }));
    return [{ entity: 'Plan', id: planId, data: plan }, ...stages];
  };
}
