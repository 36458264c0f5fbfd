import { type Phrase, t } from '../../language';

/** Rounded down, so that 100% always means that the goal was met. It stops there, as the ring does. */
export function percentOfGoal(wornMs: number, goalMs: number): number {
  return Math.min(100, Math.floor((wornMs * 100) / goalMs));
}

export const GOAL_TONES = ['met', 'close', 'under'] as const;
export type GoalTone = (typeof GOAL_TONES)[number];

const CLOSE_PERCENT = 95;

/**
 * How a day, or the average of a period, is drawn and described. Against 22 h, close runs from 20 h 54 m up to the
 * goal. It changes no figure: a close day is not met, so it adds nothing to the hit rate or to a streak.
 */
export function goalTone(wornMs: number, goalMs: number): GoalTone {
  if (wornMs >= goalMs) return 'met';
  return percentOfGoal(wornMs, goalMs) >= CLOSE_PERCENT ? 'close' : 'under';
}

export const TONE_NAMES: Record<GoalTone, Phrase> = {
  met: () => t('Goal met'),
  close: () => t('Close to goal'),
  under: () => t('Under goal'),
};
