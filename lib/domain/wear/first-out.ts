// The one rule that ends a session: it ends at the first Out after its start, whichever device that came from.
import type { WearSession } from '../records/wear';
import { firstIndexWhere } from '../search';
import { fromIso, type Instant } from '../time/units';

export interface Out {
  /** Its WearEvent. Null for an Out that is known only as the end of a session, as the API may deliver it. */
  id: string | null;
  at: Instant;
  /** Later than `at` for an Out that was back-dated. */
  madeAt: Instant;
}

/** Ties go by id, and those with none last, so that every device has the same order. */
export const byTime = (a: Out, b: Out): number => a.at - b.at || ((a.id ?? '~') < (b.id ?? '~') ? -1 : 1);

/** The Outs that ended these sessions, in order. */
export function outsEnding(sessions: readonly { data: WearSession }[]): Out[] {
  const outs = sessions.flatMap(({ data: { source, endUtc, typedEndUtc, outEventId } }): Out[] => {
    if (source !== 'toggle' || !endUtc || endUtc === typedEndUtc) return [];
    return [{ id: outEventId ?? null, at: fromIso(endUtc), madeAt: fromIso(endUtc) }];
  });
  return outs.sort(byTime);
}

/** The Out that ends a session, from a list in order of time. */
export function firstOut({ startUtc, outEventId, editedAt }: WearSession, outs: readonly Out[]): Out | undefined {
  const start = fromIso(startUtc);
  const overruledUntil = editedAt ? fromIso(editedAt) : -Infinity;
  for (let index = firstIndexWhere(outs, ({ at }) => at >= start); index < outs.length; index += 1) {
    const out = outs[index];
    // An Out in the very millisecond of the start belongs to the session before, unless this one names it.
    if ((out.id && out.id === outEventId) || (out.at > start && out.madeAt > overruledUntil)) return out;
  }
  return undefined;
}
