import type { Plan } from '../records/plan';
import type { LocalDate } from '../time/dates';

export const DEFAULT_NIGHT_GOAL_MIN = 480;

/** The latest goal, and those that held before it. */
export type Goals = Pick<Plan, 'dailyGoalMin' | 'goalHistory'>;

export function goalMinOn({ dailyGoalMin, goalHistory }: Goals, date: LocalDate): number {
  return goalHistory?.find(({ before }) => date < before)?.goalMin ?? dailyGoalMin;
}

/** The new goal holds on `from` and every day after it. Earlier days keep the one that they had. */
export function withGoal({ dailyGoalMin, goalHistory }: Goals, goalMin: number, from: LocalDate): Goals {
  const earlier = (goalHistory ?? []).filter(({ before }) => before < from);
  const dayBefore = goalHistory?.find(({ before }) => before >= from)?.goalMin ?? dailyGoalMin;
  return {
    dailyGoalMin: goalMin,
    goalHistory: dayBefore === goalMin ? earlier : [...earlier, { before: from, goalMin: dayBefore }],
  };
}
