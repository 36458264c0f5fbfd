type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order given. A task that fails does not stop the next. */
export function serialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/**
 * For a task that brings something up to date. Each call resolves after a run that began later than the call, and
 * calls share a run that has not begun. So ten calls during one run lead to one more, not ten.
 */
export function coalescing<Result>(task: () => Promise<Result>, queue = serialQueue()): () => Promise<Result> {
  let next: Promise<Result> | null = null;
  return () =>
    (next ??= queue(() => {
      next = null;
      return task();
    }));
}
