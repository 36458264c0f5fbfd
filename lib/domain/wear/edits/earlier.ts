// "I put them in earlier" and "I took them out earlier": a tap that came late, or never came.
import { type Phrase, t } from '../../language';
import { type Edit, type Occasion, Refusal } from '../../records/records';
import type { Side } from '../../records/wear';
import { inSequence } from '../../records/with-changes';
import type { Conventions } from '../../time/format';
import { type Instant, MINUTE } from '../../time/units';
import { dateAt } from '../../time/zones';
import { timeSeenFrom } from '../days/labels';
import { mended } from '../taps/mend';
import { OTHER_SIDE, overrule, tapsSince } from '../taps/standing';
import { tapSide } from '../taps/taps';
import { vouchedIfLong } from '../timeline/notes';
import { type Spell, spellsAround } from '../timeline/spells';
import { wearState, type WearState } from '../timeline/state';
import { viewForEdit, type WearView } from '../view';
import { asTyped, partsMoved } from './as-typed';
import { moveEdge } from './by-hand';
import { addBreak } from './log-edits';
import { inTheFuture } from './session-check';

export const WHEN_WAS: Record<Side, Phrase> = {
  in: () => t('When did they go back in?'),
  out: () => t('When did they come out?'),
};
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

/** The spell that ends at a tap, if any does. */
function spellUntil(view: WearView, at: Instant): Spell | undefined {
  return spellsAround(view, at - 1, at).find(({ to, side }) => to === at && (side === 'in' || side === 'out'));
}

/** Adds the tap that never came. The state holds from then on, so a slip of the thumb since then is overruled. */
function forgottenTap(side: Side, at: Instant): Edit {
  const clearTheWay: Edit = (records) =>
    tapsSince(records, at)
      .filter((tap) => tap.side !== side && !records.WearSession.get(tap.id))
      .map(overrule);
  return inSequence(clearTheWay, tapSide(side, at));
}

/** Moves the last tap to that side back to a time already past, or adds the tap if it was forgotten. */
export function happenedAt(side: Side, at: Instant, conventions: Conventions): Edit {
  return (records, occasion) => {
    const state = wearState(records.history);
    if (at > occasion.now) throw new Refusal(inTheFuture());
    if (needsTapBetween(state, side, at)) throw new Refusal(WHEN_WAS[OTHER_SIDE[side]]());
    if (state.side === 'none' || (state.side !== side && at > state.since)) {
      const vouched =
        state.side === 'out' ? [vouchedIfLong({ side: 'out', from: state.since, to: at }, state.session.zone)] : [];
      return inSequence(forgottenTap(side, at), ...vouched)(records, occasion);
    }

    const view = viewForEdit(records, occasion);
    const refuseBefore = (instant: Instant, tapped: Spell['side']): never => {
      const time = timeOf(instant, occasion, conventions);
      throw new Refusal(
        tapped === 'in'
          ? t('Choose a time after {time}, when you put them in.', { time })
          : t('Choose a time after {time}, when you took them out.', { time }),
      );
    };
    const last = spellUntil(view, state.since);
    if (state.side !== side && (last?.side !== side || (at >= last.from + MINUTE && side === 'in'))) {
      refuseBefore(state.since, state.side);
    }
    const edge = state.side === side ? state.since : last!.from;
    const before = state.side === side ? last : spellUntil(view, edge);
    // An In may go back to the very Out before it, and a clash of under a minute snaps to that.
    const earliest = before && (before.startIsKnown || side === 'out') ? before.from : -Infinity;
    if (side === 'in' ? earliest - at >= MINUTE : at <= earliest) refuseBefore(earliest, before!.side);
    const to = Math.max(at, earliest);
    const moved = partsMoved(side, { from: edge, to: Infinity }, { from: to, to: Infinity });
    return asTyped(moved, state.session.zone, moveEdge(side, edge, to))(records, occasion);
  };
}

/** An In and an Out are repaired in the order that they happened, so that two forgotten taps make a break. */
export function happenedInTurn(times: Partial<Record<Side, Instant>>, conventions: Conventions): Edit {
  return (records, occasion) => {
    const state = wearState(records.history);
    const last = state.side === 'in' ? spellUntil(viewForEdit(records, occasion), state.since) : undefined;
    if (last?.side === 'out' && last.startIsKnown && times.out && last.to - last.from > TAPPED_TOGETHER) {
      if (times.in && times.out < times.in && times.in <= last.from) {
        return addBreak({ from: times.out, to: times.in })(records, occasion);
      }
      if (!times.in && last.from < times.out && times.out <= last.to) {
        const [from, to] = [last.from, last.to].map((instant) => timeOf(instant, occasion, conventions));
        throw new Refusal(
          t('They were already out from {from} to {to}. Choose a time before or after that.', { from, to }),
        );
      }
    }
    const inOrder = Object.entries(times).sort(([, a], [, b]) => a - b);
    const repairs = inOrder.map(([side, at]) => mended(happenedAt(side as Side, at, conventions)));
    return inSequence(...repairs)(records, occasion);
  };
}
