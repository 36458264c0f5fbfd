import type { OnStep } from '@/lib/domain/backup/document';

/** Long enough that pausing costs little, and short enough that a tap on Cancel feels answered. */
const WORK_BETWEEN_PAUSES_MS = 80;

export interface LongWork {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

/** Now and then reports progress and lets the screen draw. Rejects once the work has been cancelled. */
export function stepsOf({ signal, onProgress }: LongWork): OnStep {
  let lastPause = performance.now();
  return async (done) => {
    if (performance.now() - lastPause >= WORK_BETWEEN_PAUSES_MS) {
      onProgress(done);
      await new Promise((resolve) => setTimeout(resolve));
      lastPause = performance.now();
    }
    if (signal.aborted) throw new Error('The work was cancelled.');
  };
}
