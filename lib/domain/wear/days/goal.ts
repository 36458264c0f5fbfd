/** Rounded down, so that 100% always means that the goal was met. It stops there, as the ring does. */
export function percentOfGoal(wornMs: number, goalMs: number): number {
  return Math.min(100, Math.floor((wornMs * 100) / goalMs));
}
