import { pause } from '@/lib/device/lifecycle/pause';
import type { OnStep } from '@/lib/domain/steps';

/** Half a frame, which leaves the other half for the step that is under way when the time is up. */
const WORK_BETWEEN_PAUSES_MS = 8;

/** Now and then reports progress, from 0 to 1, and lets the screen draw. Rejects once the work has been cancelled. */
export function stepsOf(signal?: AbortSignal, onProgress?: (done: number) => void): OnStep {
  let lastPause = performance.now();
  return async (done) => {
    if (performance.now() - lastPause >= WORK_BETWEEN_PAUSES_MS) {
      // In whole percents, so that most pauses redraw nothing.
      onProgress?.(Math.floor(done * 100) / 100);
      await pause();
      lastPause = performance.now();
    }
    if (signal?.aborted) throw new Error('The work was cancelled.');
  };
}

const GAVE_WAY = new Error('A long write gave way to a tap.');

/**
 * Lets a tap go before a long write. Restoring ten years holds the store for many seconds, and on Android a pause does
 * not end at all while the app is in the background. An Out that waited behind it would have no alert meanwhile, and
 * would be lost if the app were closed. So the long write stops at its pause with nothing saved, and starts again.
 */
export class RightOfWay {
  private taps = 0;
  private endPause: (() => void) | undefined;

  tap(): void {
    this.taps += 1;
    this.endPause?.();
  }

  /** `write` must wait its turn in the store's queue, so that only one is ever paused. */
  async afterTaps<Result>(onStep: OnStep, write: (onStep: OnStep) => Promise<Result>): Promise<Result> {
    const tapsBefore = this.taps;
    const stepUntilTap = (done: number): Promise<void> =>
      new Promise((resolve, reject) => {
        this.endPause = resolve;
        onStep(done).then(resolve, reject);
      });
    try {
      return await write(async (done) => {
        if (this.taps === tapsBefore) await stepUntilTap(done);
        if (this.taps !== tapsBefore) throw GAVE_WAY;
      });
    } catch (error) {
      if (error !== GAVE_WAY) throw error;
      return this.afterTaps(onStep, write);
    }
  }
}
