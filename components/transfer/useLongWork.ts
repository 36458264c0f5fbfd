import { useEffect, useRef, useState } from 'react';

import { Refusal } from '@/lib/domain/records/records';
import type { OnStep } from '@/lib/domain/steps';
import { stepsOf } from '@/lib/store/long-work';

export interface WorkState {
  /** From 0 to 1 while work runs, and otherwise null. */
  progress: number | null;
  /** Why the last work failed. */
  problem: string | null;
  /** `failure` is said of an error that has no words of its own for the wearer. */
  run(job: (onStep: OnStep, signal: AbortSignal) => Promise<void>, failure: string): Promise<void>;
  /** Stops the work, and forgets its problem. */
  cancel(): void;
}

/** Runs one long job at a time, with its progress. Leaving the screen cancels it. */
export function useLongWork(): WorkState {
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
    setProblem(null);
  }

  const run: WorkState['run'] = async (job, failure) => {
    cancel();
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    const onStep = stepsOf(signal, (done) => signal.aborted || setProgress(done));
    const outcome = await job(onStep, signal).then(
      () => null,
      (error: unknown) => (error instanceof Refusal ? error.message : failure),
    );
    if (signal.aborted) return;
    setProblem(outcome);
    setProgress(null);
  };
  return { progress, problem, run, cancel };
}
