import { shallow } from 'zustand/shallow';

import { type TrackerState, useTracker } from './state';

/** Calls `run` whenever one of the values that `inputsOf` lists has changed. Returns the function that stops it. */
export function whenChanged(inputsOf: (state: TrackerState) => unknown[], run: () => unknown): () => void {
  return useTracker.subscribe((state, before) => {
    if (!shallow(inputsOf(state), inputsOf(before))) run();
  });
}
