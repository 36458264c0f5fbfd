import { MAX_FRAMES } from './limits';

/** The photos picked for a comparison or a time-lapse, in the order that they were picked. */
export interface Choosing {
  purpose: 'compare' | 'timelapse';
  ids: readonly string[];
}

const MOST = { compare: 2, timelapse: MAX_FRAMES } as const;

/** As many as the purpose allows, evenly spread from the first of `allIds` to the last. */
export function startChoosing(purpose: Choosing['purpose'], allIds: string[]): Choosing {
  const count = Math.min(MOST[purpose], allIds.length);
  const step = (allIds.length - 1) / Math.max(1, count - 1);
  return { purpose, ids: Array.from({ length: count }, (_, index) => allIds[Math.round(index * step)]) };
}

/** A third photo for a comparison takes the place of the one picked longest ago. */
export function toggleChosen({ purpose, ids }: Choosing, id: string): Choosing {
  if (ids.includes(id)) return { purpose, ids: ids.filter((other) => other !== id) };
  return { purpose, ids: purpose === 'compare' ? [...ids.slice(-1), id] : [...ids, id] };
}

export function isComplete({ purpose, ids }: Choosing): boolean {
  return ids.length >= 2 && ids.length <= MOST[purpose];
}
