import { setImmediate } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Runs `work` on one batch at a time, and whatever arrives meanwhile makes up the next. A lone caller waits for
 * nobody, and under load many share one trip to the database. `work` answers in the order of its items.
 */
export function batched<Item, Result>(
  work: (items: Item[]) => Promise<Result[]>,
  maxWeight: number,
  weightOf: (item: Item) => number = () => 1,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let draining = false;

  function takeBatch(): Waiting<Item, Result>[] {
    let weight = 0;
    const end = queue.findIndex(({ item }, index) => (weight += weightOf(item)) > maxWeight && index > 0);
    return queue.splice(0, end === -1 ? queue.length : end);
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      await setImmediate();
      const batch = takeBatch();
      await work(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index])),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!draining) void drain();
    });
}
