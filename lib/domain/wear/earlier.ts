import { type Edit, Refusal } from '../records/context';
import type { Conventions } from '../time/format';
import { type Instant, MINUTE, toIso } from '../time/units';
import { dateAt } from '../time/zones';
import { saveSession } from './edits';
import { isOutMarker, wearState } from './history';
import { timeSeenFrom } from './labels';
import { IN_THE_FUTURE } from './session-check';
import { tapIn, tapOut } from './taps';

export type Side = 'in' | 'out';

/**
 * "I put them in" or "I took them out" at a time already past.
 * That moves the last tap if it was to the same side, and otherwise is the tap that was forgotten.
 */
export function happenedAt(side: Side, at: Instant, conventions: Conventions): Edit {
  return (records, occasion) => {
    const state = wearState(records.history);
    const { now, deviceZone } = occasion;
    const mustFollow = (instant: Instant, when: string): void => {
      if (at > instant) return;
      const time = timeSeenFrom(dateAt(now, deviceZone), instant, deviceZone, conventions);
      throw new Refusal(`Choose a time after ${time}, when ${when}.`);
    };
    if (at > now) throw new Refusal(IN_THE_FUTURE);

    if (state.side !== side) {
      if (state.side !== 'none') mustFollow(state.since, state.side === 'in' ? 'you put them in' : 'you took them out');
      return (side === 'in' ? tapIn : tapOut)(at)(records, occasion);
    }
    const { session } = state;
    const before = records.history.findLast(({ start, end }) => start < session.start && end > start);
    if (isOutMarker(session)) {
      if (before) mustFollow(before.end, 'your last session ended');
      const moved = { ...session.data, startUtc: toIso(at), endUtc: toIso(at), outEventId: null };
      return [{ entity: 'WearSession', id: session.id, data: moved }];
    }
    if (side === 'out') mustFollow(session.start, 'you put them in');
    // A clash of under a minute snaps to that edge.
    else if (before && before.end - at >= MINUTE) mustFollow(before.end, 'you took them out');
    const times = side === 'in' ? { start: at, end: Infinity } : { start: session.start, end: at };
    // The Dashboard asks by itself about an open session that has passed 24 hours.
    const changes = saveSession({ id: session.id, ...times }, conventions, true)(records, occasion);
    return changes.filter(({ entity }) => entity !== 'Local');
  };
}

/** An In and an Out are repaired in the order that they happened, so that two forgotten taps make a break. */
export function happenedInTurn(times: Partial<Record<Side, Instant>>, conventions: Conventions): Edit[] {
  return Object.entries(times)
    .sort(([, a], [, b]) => a - b)
    .map(([side, at]) => happenedAt(side as Side, at, conventions));
}
