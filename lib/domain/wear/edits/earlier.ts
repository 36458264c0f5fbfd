// "I put them in earlier" and "I took them out earlier": a tap that came late, or never came.
import { type Edit, type Occasion, Refusal } from '../../records/context';
import type { Side } from '../../records/wear';
import type { Conventions } from '../../time/format';
import type { Span } from '../../time/spans';
import { type Instant, MINUTE } from '../../time/units';
import { dateAt } from '../../time/zones';
import { replaceSessions, retimedSession } from './by-hand';
import { addBreak } from './log-edits';
import { overrule, tapsSince } from '../taps/standing';
import { isOutMarker, type Session, type WearHistory, wearState, type WearState } from '../../records/history/history';
import { timeSeenFrom } from '../days/labels';
import { IN_THE_FUTURE } from './session-check';
import { tapSide } from '../taps/taps';
import { inSequence } from '../../records/with-changes';

export const OTHER_SIDE = { in: 'out', out: 'in' } as const;
export const WHEN_WAS = { in: 'When did they go back in?', out: 'When did they come out?' };
const DID = { in: 'you put them in', out: 'you took them out' };
/** An Out and an In this close together were both tapped after the meal. */
const TAPPED_TOGETHER = 2 * MINUTE;

/** A time as a refusal names it. */
export function timeOf(instant: Instant, { now, deviceZone }: Occasion, conventions: Conventions): string {
  return timeSeenFrom(dateAt(now, deviceZone), instant, deviceZone, conventions);
}

/** A later time for the side already shown is a second tap to that side, so there must have been one in between. */
export function needsTapBetween(state: WearState, side: Side, at: Instant): boolean {
  return state.side === side && at - state.since >= MINUTE;
}

function moveEdge(session: Session, side: Side, at: Instant): Edit {
  const from = side === 'in' || isOutMarker(session) ? at : session.start;
  return replaceSessions([session], [retimedSession(session, { from, to: side === 'out' ? at : session.end })]);
}

/** Adds the tap that never came. The state holds from then on, up to a tap that was made on the side already shown. */
function forgottenTap(side: Side, at: Instant): Edit {
  const clearTheWay: Edit = (records) =>
    tapsSince(records, at)
      .filter((tap) => tap.side !== side && !tap.data.repeat && !records.WearSession.get(tap.id))
      .map(overrule);
  return inSequence(clearTheWay, tapSide(side, at));
}

/** Moves the last tap to that side back to a time already past, or adds the tap if it was forgotten. */
export function happenedAt(side: Side, at: Instant, conventions: Conventions): Edit {
  return (records, occasion) => {
    const state = wearState(records.history);
    const mustFollow = (instant: Instant, tapped: Side): void => {
      if (at > instant) return;
      throw new Refusal(`Choose a time after ${timeOf(instant, occasion, conventions)}, when ${DID[tapped]}.`);
    };
    if (at > occasion.now) throw new Refusal(IN_THE_FUTURE);
    if (needsTapBetween(state, side, at)) throw new Refusal(WHEN_WAS[OTHER_SIDE[side]]);
    if (state.side === 'none' || (state.side !== side && at > state.since)) {
      return forgottenTap(side, at)(records, occasion);
    }

    const { session } = state;
    const before = records.history.findLast((other) => other !== session && other.end <= session.start);
    if (side === 'out') {
      const ended = state.side === 'out' ? session : (before ?? session);
      if (!isOutMarker(ended)) mustFollow(ended.start, 'in');
      else if (ended === session && before) mustFollow(before.end, 'out');
      return moveEdge(ended, side, at)(records, occasion);
    }
    if (state.side === 'out' && at >= session.start) mustFollow(state.since, 'out');
    // A clash of under a minute snaps to that edge.
    const earliest = before && !isOutMarker(before) ? before.end : -Infinity;
    if (earliest - at >= MINUTE) mustFollow(earliest, 'out');
    return moveEdge(session, side, Math.max(at, earliest))(records, occasion);
  };
}

/** The break that the running session ended. */
function lastBreak(history: WearHistory): Span | null {
  const state = wearState(history);
  if (state.side !== 'in') return null;
  const before = history.findLast(({ end }) => end <= state.since);
  return before ? { from: before.end, to: state.since } : null;
}

/** An In and an Out are repaired in the order that they happened, so that two forgotten taps make a break. */
export function happenedInTurn(times: Partial<Record<Side, Instant>>, conventions: Conventions): Edit {
  return (records, occasion) => {
    const last = lastBreak(records.history);
    if (last && times.out && last.to - last.from > TAPPED_TOGETHER) {
      if (times.in && times.out < times.in && times.in <= last.from) {
        return addBreak({ from: times.out, to: times.in })(records, occasion);
      }
      if (!times.in && last.from < times.out && times.out <= last.to) {
        const [from, to] = [last.from, last.to].map((instant) => timeOf(instant, occasion, conventions));
        throw new Refusal(`They were already out from ${from} to ${to}. Choose a time before or after that.`);
      }
    }
    const inOrder = Object.entries(times).sort(([, a], [, b]) => a - b);
    return inSequence(...inOrder.map(([side, at]) => happenedAt(side as Side, at, conventions)))(records, occasion);
  };
}
