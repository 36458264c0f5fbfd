/** An In during a pause may mean that the pause is over. Today asks once for each such In. */
import type { Edit } from '../records/context';
import { localValue } from '../records/local-value';
import type { Records } from '../records/table';
import type { Instant } from '../time/units';
import { dateAt } from '../time/zones';
import { wearState } from '../wear/timeline/state';
import { currentPause } from '../treatment/progress';
import type { Treatment } from '../treatment/treatment';

const pauseKeptAt = localValue<Instant>('pauseKeptAt');

/** Saving a pause does this too, so that an In from before it raises no question. */
export const keepPause: Edit = (_, { now }) => [pauseKeptAt.set(now)];

export function asksToEndPause(treatment: Treatment, records: Pick<Records, 'history' | 'Local'>): boolean {
  const pause = currentPause(treatment);
  if (!pause) return false;
  const state = wearState(records.history);
  return (
    state.side === 'in' &&
    dateAt(state.since, treatment.zone) >= pause.from &&
    state.since > (pauseKeptAt.read(records) ?? 0)
  );
}
