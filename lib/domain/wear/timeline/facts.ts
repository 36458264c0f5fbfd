// The first step to the timeline: what the taps and the typed times say by themselves.
import { type Note, notesWithin, type WearHistory } from '../../records/history/history';
import { endsWithinOldGuess, isOldEstimate, wasEditedInFirstRelease } from '../../records/history/old-formats';
import { endingOf, type Session } from '../../records/history/sessions';
import type { Side } from '../../records/wear';
import { firstIndexWhere } from '../../search';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { hasNights, treatmentOn } from '../../treatment/day';
import type { Treatment } from '../../treatment/treatment';
import { wearDateAt } from '../days/edges';

/** Any longer on one side, and a tap has more likely been forgotten than not. */
export const LEFT_RUNNING = { out: 3 * HOUR, in: DAY, night: 16 * HOUR };

/**
 * Why a stretch is on its side, from the strongest reason to the weakest:
 * 1. `tapped`, `typed`;
 * 2. `imported`, or `imported-total` where only the day's sum is known;
 * 3. `answered`, or `confirmed` where the answer was that the taps are right;
 * 4. `assumed`, from the wearer's habits;
 * 5. `running`: a tap is missing at one end, or it is too long to trust, and nothing better is known.
 */
export type Grounds =
  'tapped' | 'typed' | 'imported' | 'imported-total' | 'answered' | 'confirmed' | 'assumed' | 'running';

/** A span with one side and one reason for it. `to` is Infinity for the one that is under way. */
export interface Stretch extends Span {
  /** `none` is before the first tap. `unknown` is time that the figures leave out. */
  side: Side | 'none' | 'unknown';
  grounds: Grounds;
  zone: Zone;
  /** The stored session that this wear is, or that this time out follows. */
  session: Session | null;
  /** For a part of a `running` stretch, that whole stretch. */
  partOf?: Stretch;
}

/** All that the timeline depends on. */
export interface Evidence {
  history: WearHistory;
  treatment: Treatment;
  now: Instant;
  deviceZone: Zone;
  /** Sets the edges of every day in fixed mode. Null in device mode, where each stretch's own zone does. */
  fixedZone: Zone | null;
}

export function isEstimate(grounds: Grounds): boolean {
  return grounds === 'imported' || grounds === 'imported-total' || grounds === 'answered' || grounds === 'assumed';
}

/** Whether wear that begins then goes by the night. */
export function beginsANight({ treatment, fixedZone }: Evidence, at: Instant, zone: Zone): boolean {
  return hasNights(treatment) && treatmentOn(treatment, wearDateAt(treatment, at, fixedZone ?? zone)).byNight;
}

/** Whether the note stands for a tap that is missing between the two ends of this stretch. */
export function isAbout({ from, to, data }: Note, stretch: Stretch): boolean {
  return data.kind === 'assumed' && from === stretch.from && to === stretch.to && data.repeated === stretch.side;
}

/** For wear that is longer than a night can be. */
function isLeftIn(evidence: Evidence, { from, zone, session }: Stretch, length: number): boolean {
  // Both ends of such a session were chosen on purpose, however far apart they are.
  const { data } = session!;
  const isGiven = endingOf(data) === 'given' && !data.edited;
  if (isGiven && (data.source === 'manual' || wasEditedInFirstRelease(data))) return false;
  return length > LEFT_RUNNING.in || beginsANight(evidence, from, zone);
}

function groundsOf({ data }: Session): Grounds {
  if (isOldEstimate(data)) return 'answered';
  return data.source === 'manual' ? 'typed' : 'tapped';
}

/** Wear and the time between it, from the session before `from` to the one after `to`. Overlaps read as one. */
function fromSessions({ history: { sessions }, deviceZone }: Evidence, from: Instant, to: Instant): Stretch[] {
  let index = Math.max(0, firstIndexWhere(sessions, ({ countedTo }) => countedTo > from) - 1);
  while (index > 0 && sessions[index].countedFrom > sessions[index].from) index -= 1;
  const stretches: Stretch[] = [];
  let before: Session | null = null;
  let reach = index === 0 ? -Infinity : sessions[index].from;
  const addTimeOut = (until: Instant, zone: Zone, grounds: Grounds): number =>
    stretches.push({ side: before ? 'out' : 'none', from: reach, to: until, zone, grounds, session: before });

  for (; index < sessions.length; index += 1) {
    const session = sessions[index];
    const { from: start, countedFrom, countedTo, zone } = session;
    if (reach >= to && start >= reach) return stretches;
    if (start <= reach && countedFrom === countedTo && before) continue;
    const grounds = groundsOf(session);
    const last = stretches[stretches.length - 1];
    const isBetweenTaps = before && grounds !== 'answered' && !endsWithinOldGuess(before.data);
    if (start > reach) addTimeOut(start, zone, isBetweenTaps ? 'tapped' : 'running');
    if (start < reach && last.zone === zone) last.to = countedTo;
    else if (countedFrom < countedTo)
      stretches.push({ side: 'in', from: countedFrom, to: countedTo, zone, grounds, session });
    before = session;
    reach = countedTo;
  }
  if (reach < Infinity) addTimeOut(Infinity, deviceZone, before ? 'tapped' : 'running');
  return stretches;
}

/**
 * A stretch between two taps to the same side is `running`, since a tap is missing in it. With an Out at 12:30 and
 * another at 19:00, that is the time from 12:30 to 19:00, and a new break begins at 19:00.
 */
function cutAtRepeatedTaps(stretches: Stretch[], missingTaps: Note[]): Stretch[] {
  const cut: Stretch[] = [];
  let next = 0;
  for (let stretch of stretches) {
    for (; next < missingTaps.length && missingTaps[next].to <= stretch.to; next += 1) {
      const untilRepeat: Stretch = { ...stretch, to: missingTaps[next].to, grounds: 'running' };
      if (!isAbout(missingTaps[next], untilRepeat)) continue;
      cut.push(untilRepeat);
      stretch = { ...stretch, from: untilRepeat.to };
    }
    if (stretch.from < stretch.to) cut.push(stretch);
  }
  return cut;
}

/** The stretches around a span, in order and with no gaps, as the taps alone give them. */
export function factsBetween(evidence: Evidence, from: Instant, to: Instant): Stretch[] {
  const whole = fromSessions(evidence, from, to);
  const missingTaps = notesWithin(evidence.history, whole[0].from, whole[whole.length - 1].to).filter(
    ({ data }) => data.kind === 'assumed',
  );
  const facts = missingTaps.length > 0 ? cutAtRepeatedTaps(whole, missingTaps) : whole;
  const { now } = evidence;
  for (let index = 0; index < facts.length; index += 1) {
    const stretch = facts[index];
    const length = (stretch.to < now ? stretch.to : now) - stretch.from;
    const isTooLong =
      stretch.side === 'in'
        ? length > LEFT_RUNNING.night && isLeftIn(evidence, stretch, length)
        : length > LEFT_RUNNING.out;
    if (isTooLong) stretch.grounds = 'running';
  }
  return facts;
}
