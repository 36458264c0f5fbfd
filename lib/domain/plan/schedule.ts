import type { Plan, Stage } from '../records/plan';
import type { Table } from '../records/table';
import { type DayNumber, daysBetween, fromDayNumber, type LocalDate, toDayNumber } from '../time/dates';
import { fromIso } from '../time/units';
import type { Zone } from '../time/zones';
import { todayFor } from '../wear/view';
import { countOf } from '../wording';

export type SchedulePlan = Pick<Plan, 'startDate' | 'alignerCount' | 'defaultDays' | 'tzMode' | 'fixedTz'>;

export interface ScheduledStage {
  number: number;
  startDate: LocalDate;
  /** The day on which the next aligner starts or, for the last, the estimated completion. */
  endDate: LocalDate;
  /** As planned. A marked change can make the stage itself longer or shorter. */
  wearDays: number;
  /** The wearer marked the change to this aligner, so its start no longer moves. */
  startMarked: boolean;
}

/** Every aligner in order, so never empty, and aligner n is at index n - 1. */
export type Schedule = readonly ScheduledStage[];

export interface TreatmentProgress {
  /** The first aligner before the plan starts, and the last after it ends. */
  current: ScheduledStage;
  /** Null on the last aligner. */
  next: ScheduledStage | null;
  phase: 'upcoming' | 'under-way' | 'finished';
  totalDays: number;
  daysCompleted: number;
  daysRemaining: number;
  /** Rounded down, so that 100 always means finished. */
  percent: number;
  completion: LocalDate;
}

export function stagesIn(table: Table<'Stage'>): Stage[] {
  return table.rows().map(({ data }) => data);
}

/** The marked start of each aligner, by index. Sync can bring marks that are out of order, and those are passed over. */
function markedStarts(plan: SchedulePlan, stages: Map<number, Stage>, deviceZone: Zone): (DayNumber | null)[] {
  let previous = toDayNumber(plan.startDate);
  return Array.from({ length: plan.alignerCount }, (_, index) => {
    const left = stages.get(index);
    const date = left?.changedAt && (left.changedOn ?? todayFor(plan, fromIso(left.changedAt), deviceZone));
    if (!date || toDayNumber(date) <= previous) return null;
    previous = toDayNumber(date);
    return previous;
  });
}

/**
 * Each aligner starts on the date marked for it, or else when the one before has had its days.
 * A stage with no record has the plan's default days. The zone dates a mark that holds only an instant.
 */
export function stageSchedule(plan: SchedulePlan, stages: readonly Stage[], deviceZone: Zone = 'UTC'): Schedule {
  const byNumber = new Map(stages.map((stage) => [stage.number, stage]));
  const marked = markedStarts(plan, byNumber, deviceZone);

  // A marked date is a fact, so the unmarked aligners before it are squeezed in, whatever their days add up to.
  const latestStarts = new Array<DayNumber>(plan.alignerCount + 1).fill(Infinity);
  for (let index = plan.alignerCount - 1; index > 0; index -= 1) {
    latestStarts[index] = marked[index] ?? latestStarts[index + 1] - 1;
  }

  const schedule: ScheduledStage[] = [];
  for (let number = 1, start = toDayNumber(plan.startDate); number <= plan.alignerCount; number += 1) {
    const wearDays = byNumber.get(number)?.wearDays ?? plan.defaultDays;
    const end = marked[number] ?? Math.max(start, Math.min(start + wearDays, latestStarts[number]));
    const startMarked = marked[number - 1] !== null;
    schedule.push({ number, startDate: fromDayNumber(start), endDate: fromDayNumber(end), wearDays, startMarked });
    start = end;
  }
  return schedule;
}

/** The aligner for a date: the first before the plan starts, and the last after it ends. */
export function stageOn(schedule: Schedule, date: LocalDate): ScheduledStage {
  return schedule.find(({ endDate }) => date < endDate) ?? schedule[schedule.length - 1];
}

export function treatmentProgress(schedule: Schedule, today: LocalDate): TreatmentProgress {
  const { startDate } = schedule[0];
  const completion = schedule[schedule.length - 1].endDate;
  const totalDays = daysBetween(startDate, completion);
  const daysCompleted = Math.max(0, Math.min(totalDays, daysBetween(startDate, today)));
  const current = stageOn(schedule, today);
  return {
    current,
    next: schedule[current.number] ?? null,
    phase: today < startDate ? 'upcoming' : today < completion ? 'under-way' : 'finished',
    totalDays,
    daysCompleted,
    daysRemaining: totalDays - daysCompleted,
    percent: Math.floor((daysCompleted * 100) / totalDays),
    completion,
  };
}

/** How many aligners are behind the wearer, with the fraction of the current one. */
export function alignersDone({ number, startDate, endDate }: ScheduledStage, today: LocalDate): number {
  return number - 1 + Math.max(0, Math.min(1, daysBetween(startDate, today) / daysBetween(startDate, endDate)));
}

/** `today`, `tomorrow`, `in 3 days`. */
export function daysAheadInWords(from: LocalDate, to: LocalDate): string {
  const days = daysBetween(from, to);
  return ['today', 'tomorrow'][days] ?? `in ${countOf(days, 'day')}`;
}

export function whatComesNext({ phase, current, next }: TreatmentProgress, today: LocalDate): string {
  if (phase === 'finished') return 'Plan complete';
  if (phase === 'upcoming') return `Starts ${daysAheadInWords(today, current.startDate)}`;
  return `${next ? 'Next change' : 'Finishes'} ${daysAheadInWords(today, current.endDate)}`;
}
