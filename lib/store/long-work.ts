import type { OnStep } from '@/lib/domain/steps';

/** Half a frame, which leaves the other half for the step that is under way when the time is up. */
const WORK_BETWEEN_PAUSES_MS = 8;

export interface LongWork {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

/** Now and then reports progress and lets the screen draw. Rejects once the work has been cancelled. */
export function stepsOf({ signal, onProgress }: Partial<LongWork> = {}): OnStep {
  let lastPause = performance.now();
  return async (done) => {
    if (performance.now() - lastPause >= WORK_BETWEEN_PAUSES_MS) {
      // In whole percents, so that most pauses redraw nothing.
      onProgress?.(Math.floor(done * 100) / 100);
      await new Promise((resolve) => setTimeout(resolve));
      lastPause = performance.now();
    }
    if (signal?.aborted) throw new Error('The work was cancelled.');
  };
}
