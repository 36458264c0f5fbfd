// Whether the aligners are in or out now. The last tap is the side, and no import, answer or guess can change that.
import type { WearHistory } from '../../records/history/history';
import type { Session } from '../../records/history/sessions';
import { firstIndexWhere } from '../../search';
import type { Instant } from '../../time/units';
import { beginsANight, type Evidence, LEFT_RUNNING } from './facts';
import { likelyWaking } from './usual';

export type WearState =
  | { side: 'none' }
  /** `session` is the earliest that is still open. */
  | { side: 'in'; since: Instant; session: Session }
  /** `session` is the last that was worn. `secondOutId` is the Out that began this break, if it ended no session. */
  | { side: 'out'; since: Instant; session: Session; secondOutId?: string };

/** As the taps have it, which is all that the alert and the server's mail need. */
export function wearState({ sessions, notes }: WearHistory): WearState {
  const reach = sessions.at(-1)?.countedTo;
  if (reach === undefined) return { side: 'none' };
  const session = sessions[firstIndexWhere(sessions, ({ countedTo }) => countedTo === reach)];
  if (reach === Infinity) return { side: 'in', since: session.from, session };
  const later = notes.slice(firstIndexWhere(notes, ({ to }) => to > reach));
  const secondOut = later.findLast(({ data }) => data.kind === 'assumed' && data.repeated === 'out');
  return secondOut
    ? { side: 'out', since: secondOut.to, session, secondOutId: secondOut.id }
    : { side: 'out', since: reach, session };
}

/** As the wearer is shown it. Night retainers that were left In have come out at the usual time. */
export function shownState(evidence: Evidence): WearState {
  const state = wearState(evidence.history);
  if (state.side !== 'in' || evidence.now - state.since <= LEFT_RUNNING.night) return state;
  const { since, session } = state;
  if (!beginsANight(evidence, since, session.zone)) return state;
  return { side: 'out', since: likelyWaking(evidence, since, session.zone), session };
}

/** The history as it stood just before a moment, so that a press means the same however late it arrives. */
export function historyBefore(history: WearHistory, at: Instant): WearHistory {
  const sessions = history.sessions.slice(
    0,
    firstIndexWhere(history.sessions, ({ from }) => from >= at),
  );
  const stillIn = firstIndexWhere(sessions, ({ countedTo }) => countedTo >= at);
  for (let index = stillIn; index < sessions.length; index += 1)
    sessions[index] = { ...sessions[index], to: Infinity, countedTo: Infinity };
  const notes = history.notes.slice(
    0,
    firstIndexWhere(history.notes, ({ to }) => to >= at),
  );
  return { ...history, sessions, notes };
}
