// Long work is done in small steps, between which a phone can draw and take a tap.

/** Called between the steps with the share of the work that is done, from 0 to 1. It rejects to stop the work. */
export type OnStep = (done: number) => Promise<void>;

/** For work that is short, or that nobody is watching. */
export const NO_PAUSES: OnStep = async () => undefined;

/** One step's worth of something long. `done` is the share of the whole up to its end. */
export interface Piece<Content> {
  content: Content;
  done: number;
}

interface Sliceable<Whole> {
  length: number;
  slice(start: number, end: number): Whole;
  subarray?(start: number, end: number): Whole;
}

export function* piecesOf<Whole extends Sliceable<Whole>>(whole: Whole, size: number): Generator<Piece<Whole>> {
  for (let start = 0; start < whole.length; start += size) {
    // A piece of bytes is a view of them. Copies of a backup's photos would pile up until the collector came.
    const content = whole.subarray?.(start, start + size) ?? whole.slice(start, start + size);
    yield { content, done: Math.min(1, (start + size) / whole.length) };
  }
}

/** Few enough for a phone to check or merge that many records in a few milliseconds. */
const ITEMS_IN_A_STEP = 40;

export async function flatMapInSteps<Item, Result>(
  items: readonly Item[],
  resultOf: (item: Item) => Result | Result[],
  onStep: OnStep,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const { content, done } of piecesOf(items, ITEMS_IN_A_STEP)) {
    results.push(...content.flatMap(resultOf));
    await onStep(done);
  }
  return results;
}

/** For a part of the work that takes its progress from `from` to `to`. */
export function partOf(onStep: OnStep, from: number, to: number): OnStep {
  return (done) => onStep(from + done * (to - from));
}
