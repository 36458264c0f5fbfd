import type { Plan } from '../records/plan';
import type { LocalDate } from '../time/dates';
import { MINUTE } from '../time/units';

type Goals = Pick<Plan, 'dailyGoalMin' | 'goalHistory'>;

/** The goal that held on a date, in milliseconds. */
export function goalOn(plan: Goals, date: LocalDate): number {
  return (plan.goalHistory?.find(({ before }) => date < before)?.goalMin ?? plan.dailyGoalMin) * MINUTE;
}

/** A new goal applies from today, and earlier days keep the one that they had. */
export function withGoal(plan: Goals, goalMin: number, today: LocalDate): Goals {
  if (goalMin === plan.dailyGoalMin) return { dailyGoalMin: goalMin, goalHistory: plan.goalHistory };
  const earlier = (plan.goalHistory ?? []).filter(({ before }) => before < today);
  const yesterdays = plan.goalHistory?.find(({ before }) => before >= today)?.goalMin ?? plan.dailyGoalMin;
  return {
    dailyGoalMin: goalMin,
    goalHistory: yesterdays === goalMin ? earlier : [...earlier, { before: today, goalMin: yesterdays }],
  };
}

/** Rounded down, so that 100% always means that the goal was met. It stops there, as the ring does. */
export function percentOfGoal(wornMs: number, goalMs: number): number {
  return Math.min(100, Math.floor((wornMs * 100) / goalMs));
}
