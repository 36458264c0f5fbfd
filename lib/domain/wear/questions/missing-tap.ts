// The one quiet correction that is offered for a tap which the app has assumed.
import { t } from '../../language';
import { type Edit, Refusal } from '../../records/records';
import { notesWithin } from '../../records/history/history';
import type { Side } from '../../records/wear';
import { inSequence } from '../../records/with-changes';
import type { Conventions } from '../../time/format';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { wearDateAt } from '../days/edges';
import { timeOf } from '../edits/earlier';
import { mended } from '../taps/mend';
import { OTHER_SIDE, overrule, tapsSince } from '../taps/standing';
import { impliedTap } from '../taps/taps';
import { isAbout, LEFT_RUNNING } from '../timeline/facts';
import { habitsBefore } from '../timeline/habits';
import { newNote, vouchedIfLong } from '../timeline/notes';
import { timelineBetween } from '../timeline/timeline';
import type { WearView } from '../view';

/** After this long it makes way for Today's other questions, and the assumption stays marked in the log. */
const OFFERED_FOR = 6 * HOUR;

/** `from` and `to` are the two taps to the other side that it lies between. */
export interface MissingTap extends Span {
  /** Its note's. */
  id: string;
  side: Side;
  zone: Zone;
  /** Null where the usual break did not fit, and nothing was assumed. */
  assumedAt: Instant | null;
}

/** When a missing tap most likely was: a usual break from the other tap, or else halfway. */
export function likelyTime(view: WearView, { side, from, to }: Pick<MissingTap, 'side' | 'from' | 'to'>): Instant {
  const { breakLength } = habitsBefore(view, from);
  const usual = side === 'in' ? breakLength('from', from, view.deviceZone) : breakLength('to', to, view.deviceZone);
  const length = usual < to - from ? usual : Math.ceil((to - from) / 2 / MINUTE) * MINUTE;
  return side === 'in' ? from + length : to - length;
}

/** The latest one, unless the wearer has dealt with it. Earlier ones are not brought up afterwards. */
export function missingTapToOffer(view: WearView): MissingTap | null {
  const { history, treatment, now } = view;
  const note = notesWithin(history, now - OFFERED_FOR, now + 1).findLast(({ data }) => data.kind === 'assumed');
  if (!note?.data.repeated || note.data.accepted || note.to - note.from > 2 * DAY) return null;
  const { id, from, to, data } = note;
  if (treatmentOn(treatment, wearDateAt(treatment, to, view.fixedZone ?? data.zone)).notCounted) return null;
  if (notesWithin(history, from, to).some((other) => other !== note && other.data.madeUtc >= data.madeUtc)) return null;

  const side = OTHER_SIDE[note.data.repeated];
  const stretches = timelineBetween(view, from, to).filter((stretch) => isAbout(note, stretch.partOf ?? stretch));
  const assumed = stretches.filter((stretch) => stretch.side === side && stretch.grounds === 'assumed');
  // With nothing assumed, a long stretch gets the question about a forgotten one instead.
  const isOpen = stretches[0]?.grounds === 'running' && to - from <= LEFT_RUNNING[note.data.repeated];
  if (assumed.length === 0 && !isOpen) return null;
  const assumedAt = (side === 'in' ? assumed[0] : assumed.at(-1))?.from ?? null;
  return { id, side, from, to, zone: data.zone, assumedAt };
}

/** "That's right". It stays an estimate, and still gives way to the real tap. */
export function acceptAssumption({ id }: MissingTap): Edit {
  return ({ WearNote }) => {
    const data = WearNote.get(id)?.data;
    return data ? [{ entity: 'WearNote', id, data: { ...data, accepted: true } }] : [];
  };
}

/** No tap is missing after all: they stayed on the one side throughout. */
export function removeAssumption({ side, from, to, zone }: MissingTap): Edit {
  return newNote('confirmed', [{ side: OTHER_SIDE[side], from, to }], zone);
}

export function addMissingTap({ side, from, to, zone }: MissingTap, at: Instant, conventions: Conventions): Edit {
  return (records, occasion) => {
    const time = (instant: Instant): string => timeOf(instant, occasion, conventions);
    if (at <= from || at >= to)
      throw new Refusal(t('Choose a time between {from} and {to}.', { from: time(from), to: time(to) }));
    // A tap left from a deleted session, or from a double tap, would undo the new one too soon.
    const strays = tapsSince(records, at).filter((tap) => tap.side !== side && tap.at < to);
    const vouched = vouchedIfLong({ side: 'out', from: side === 'in' ? from : at, to: side === 'in' ? at : to }, zone);
    const added = inSequence(() => strays.map(overrule), impliedTap(side, at, zone, from, 'manual'), vouched);
    // With the mend as part of the edit, Undo brings back the very guess that was there.
    return mended(added)(records, occasion);
  };
}
