/**
 * Two taps to one side prove that a tap between them is missing. This keeps one `assumed` note for each such pair,
 * under the id of the second tap, with what the wearer's habits suggest.
 *
 * The note is stored, and not worked out at each reading, so that it does not drift as the habits change. It goes when
 * the pair does: when the second tap is undone, or sync brings the tap that was missing.
 */
import type { Change } from '../../records/entities';
import { notesWithin } from '../../records/history/history';
import { isOutMarker, sessionsWithin } from '../../records/history/sessions';
import type { Records } from '../../records/records';
import type { WearNote } from '../../records/wear';
import { firstIndexWhere } from '../../search';
import { type Span, spansLeft } from '../../time/spans';
import { fixedZoneOf, offsetAt, type Zone } from '../../time/zones';
import { DAY, fromIso, HOUR, type Instant, MINUTE, toIso } from '../../time/units';
import { treatmentOn } from '../../treatment/day';
import { treatmentOf } from '../../treatment/treatment';
import { wearDateAt } from '../days/edges';
import { beginsANight, type Evidence } from '../timeline/facts';
import { packParts, type Part, partsAround } from '../timeline/notes';
import { usualTimeOut } from '../timeline/usual';
import { changesOfSide, SAME_TAP, type Tap } from './standing';

/** Two taps further apart than this have more than one missing between them. Two wakings are about a day apart. */
const FURTHEST_APART = { byDay: DAY, byNight: 30 * HOUR };

interface Pair extends Span {
  second: Tap;
  /** What the first tap's alert is filed under. */
  alertId: string;
  /** The aligners are known to have stayed on the first tap's side until then. */
  lastSeen: Instant;
  /** The In was tapped after all, and another client has since deleted or shortened its session. */
  wasTakenBack?: boolean;
  zone: Zone;
}

/** An Out that began a break and ended no wear. */
type SecondOut = { id: string; to: Instant };

export function isNewZone({ at, data }: Tap, zone: Zone): boolean {
  return data.zone !== zone && offsetAt(at, data.zone) !== offsetAt(at, zone);
}

/** After a flight, a second In only moves the count to the new zone. */
function pairEndingAtIn({ history }: Records, second: Tap): Pair | null {
  const ended = sessionsWithin(history, second.at - 1, second.at).find(({ data }) => data.outEventId === second.id);
  if (!ended || isNewZone(second, ended.zone)) return null;
  const { id, from, zone } = ended;
  return { from, to: second.at, second, alertId: id, lastSeen: from, zone };
}

/**
 * A widget has one button, which reads "Put in" after a forgotten In. To take them out at dinner the wearer presses it
 * twice: In at 19:00, and Out at once. That is a second Out as much as any other, unless yet another In follows within
 * the minute. Then the thumb slipped, and the break before it was a true one.
 */
function pairEndingAtOut({ history }: Records, second: Tap, taps: Tap[], earlier?: SecondOut): Pair | null {
  const ended = sessionsWithin(history, second.at - 1, second.at + 1).filter(
    (session) => session.from < second.at || isOutMarker(session),
  );
  const isFleeting = ended.length === 1 && ended[0].to === second.at && second.at - ended[0].from < MINUTE;
  if (ended.length > 0 && !(isFleeting && ended[0].data.source === 'toggle')) return null;
  if (isFleeting && taps.some(({ side, at }) => side === 'in' && at > second.at && at - second.at < MINUTE))
    return null;
  const to = ended[0]?.from ?? second.at;
  const before = history.sessions[firstIndexWhere(history.sessions, ({ from }) => from >= to) - 1];
  if (!before) return null;
  const isThirdOut = earlier !== undefined && earlier.to > before.countedTo;
  const from = isThirdOut ? earlier.to : before.countedTo;
  if (to - from <= SAME_TAP) return null;
  const lastOut = taps.findLast(({ side, at }) => side === 'out' && at > from + SAME_TAP && at < to);
  const alertId = isThirdOut ? earlier.id : before.id;
  const wasTakenBack = taps.findLast(({ at }) => at < to)?.side === 'in';
  return { from, to, second, alertId, lastSeen: lastOut?.at ?? from, wasTakenBack, zone: before.zone };
}

/** Empty where nothing can be assumed, and the app only asks. */
function likelyParts(records: Records, evidence: Evidence, pair: Pair): Part[] {
  const { from, to, second, lastSeen } = pair;
  if (pair.wasTakenBack) return [];
  const { treatment } = evidence;
  const zone = evidence.fixedZone ?? pair.zone;
  const days = [from, to].map((at) => treatmentOn(treatment, wearDateAt(treatment, at, zone)));
  if (days.some(({ paused }) => paused) || to - from > FURTHEST_APART[days[1].byNight ? 'byNight' : 'byDay']) return [];

  const { side } = second;
  const outs = usualTimeOut(evidence, { from: lastSeen, to, zone, beganWith: side, endedWith: side });
  const snoozedUntil = side === 'out' && records.Notification.get(pair.alertId)?.data.snoozedUntil;
  outs.push({ from, to: snoozedUntil ? Math.max(lastSeen, fromIso(snoozedUntil)) : lastSeen });
  // If the usual break fills all of the time, it does not fit.
  return spansLeft(pair, outs).length > 0 ? partsAround(pair, 'in', outs) : [];
}

function noteFor(records: Records, pair: Pair): WearNote | null {
  const { from, to, second, zone } = pair;
  const moment = { now: to, deviceZone: second.data.zone };
  const treatment = treatmentOf(records, moment);
  const evidence = treatment && {
    ...moment,
    treatment,
    history: records.history,
    fixedZone: fixedZoneOf(treatment.plan),
  };
  // An In each night is all that night retainers need, and the timeline assumes the waking.
  if (evidence && second.side === 'in' && beginsANight(evidence, from, zone)) return null;
  const parts = packParts(evidence ? likelyParts(records, evidence, pair) : []);
  const [fromUtc, toUtc] = [toIso(from), toIso(to)];
  return { kind: 'assumed', repeated: second.side, fromUtc, toUtc, zone, madeUtc: toUtc, parts };
}

/** The notes to write and to delete, for the taps within the span. The sessions have been mended. */
export function assumeMissingTaps(
  records: Records,
  standing: Tap[],
  { from: since, to: until }: Span,
  wasDeleted: (eventId: string) => boolean,
): Change[] {
  const pairs: Pair[] = [];
  let lastOut: SecondOut | undefined = records.history.notes.findLast(
    ({ to, data }) => to < since && data.repeated === 'out',
  );
  for (const tap of changesOfSide(standing).filter(({ at }) => at >= since && at < until)) {
    const pair = tap.side === 'in' ? pairEndingAtIn(records, tap) : pairEndingAtOut(records, tap, standing, lastOut);
    if (pair) pairs.push(pair);
    if (pair && tap.side === 'out') lastOut = { id: tap.id, to: pair.to };
  }

  const changes: Change[] = [];
  const kept = new Set<string>();
  for (const pair of pairs) {
    const { id } = pair.second;
    const stored = records.WearNote.get(id)?.data;
    const data =
      stored?.fromUtc === toIso(pair.from) && stored.toUtc === toIso(pair.to) ? stored : noteFor(records, pair);
    if (data) kept.add(id);
    if (data && data !== stored) changes.push({ entity: 'WearNote', id, data });
  }
  for (const { id, data, to } of notesWithin(records.history, since - 1, until)) {
    // A note whose tap has yet to arrive is left alone, and so is one whose tap is later than the span.
    const tap = records.WearEvent.get(id)?.data;
    const isWeighed = to < until && (tap ? fromIso(tap.atUtc) < until : wasDeleted(id));
    const isStale = data.kind === 'assumed' && !kept.has(id) && isWeighed;
    if (isStale) changes.push({ entity: 'WearNote', id, data: null });
  }
  return changes;
}
