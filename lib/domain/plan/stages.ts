import { type Edit, type Occasion, Refusal } from '../records/context';
import type { Change } from '../records/entities';
import { stageId } from '../records/ids';
import type { Stage } from '../records/plan';
import { planOf } from '../records/settings';
import type { Records } from '../records/table';
import { daysBetween, type LocalDate } from '../time/dates';
import { toIso } from '../time/units';
import { todayFor } from '../wear/view';
import { type Schedule, type ScheduledStage, stageOn, stageSchedule, stagesIn } from './schedule';

/** Marking is optional, so the Dashboard stops asking after this many days. The calendar never stops offering. */
const DUE_FOR_DAYS = 3;

function scheduleHolding(number: number, records: Records, { deviceZone }: Occasion): Schedule {
  const plan = planOf(records);
  if (!plan || number > plan.alignerCount) throw new Refusal(`Aligner ${number} is not in your plan.`);
  return stageSchedule(plan, stagesIn(records.Stage), deviceZone);
}

function revised(records: Records, { number, wearDays, startDate }: ScheduledStage, patch: Partial<Stage>): Change {
  const planId = records.userId;
  const id = stageId(planId, number);
  const stage = records.Stage.get(id)?.data ?? { planId, number, wearDays, startDate, daysEdited: false };
  return { entity: 'Stage', id, data: { ...stage, ...patch } };
}

export function setWearDays(number: number, wearDays: number): Edit {
  return (records, occasion) => {
    const stage = scheduleHolding(number, records, occasion)[number - 1];
    return stage.wearDays === wearDays ? [] : [revised(records, stage, { wearDays, daysEdited: true })];
  };
}

function whyNotMarkable(schedule: Schedule, number: number, date: LocalDate, today: LocalDate): string | null {
  if (number < 2) return 'The first aligner starts with the plan. Edit the plan to move it.';
  if (date > today) return 'A change cannot be marked before it has happened.';
  if (date <= schedule[number - 2].startDate) return `Aligner ${number} must start after aligner ${number - 1}.`;
  const later = schedule.slice(number).find(({ startMarked }) => startMarked);
  return later && date >= later.startDate ? `Aligner ${number} must start before aligner ${later.number}.` : null;
}

/** The aligners that could have been started on a date: between two unmarked changes, the late one and the early one. */
export function markableOn(schedule: Schedule, date: LocalDate, today: LocalDate): ScheduledStage[] {
  const { number } = stageOn(schedule, date);
  return schedule
    .slice(number - 1, number + 1)
    .filter((stage) => !stage.startMarked && !whyNotMarkable(schedule, stage.number, date, today));
}

/** The change that has just come due and has not been marked. */
export function dueChange(schedule: Schedule, today: LocalDate): ScheduledStage | null {
  const stage = stageOn(schedule, today);
  const isRecent = daysBetween(stage.startDate, today) < DUE_FOR_DAYS;
  return isRecent && markableOn(schedule, today, today).includes(stage) ? stage : null;
}

/** Records that aligner `number` was started on a date. The stage being left holds the mark, and keeps its days. */
export function markStarted(number: number, date: LocalDate): Edit {
  return (records, occasion) => {
    const { now, deviceZone } = occasion;
    const schedule = scheduleHolding(number, records, occasion);
    const problem = whyNotMarkable(schedule, number, date, todayFor(planOf(records), now, deviceZone));
    if (problem) throw new Refusal(problem);
    return [revised(records, schedule[number - 2], { changedAt: toIso(now), changedOn: date })];
  };
}

export function unmarkStarted(number: number): Edit {
  return (records, occasion) => [
    revised(records, scheduleHolding(number, records, occasion)[number - 2], { changedAt: null, changedOn: null }),
  ];
}
