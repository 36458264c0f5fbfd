// Finds the stretches in which the wearer has most likely forgotten to tap: a long In, a long Out, or days away.
import type { Records } from '../../records/table';
import type { Side } from '../../records/wear';
import { addDays, eachDate, type LocalDate, toDayNumber } from '../../time/dates';
import { lengthOf, type Span } from '../../time/spans';
import { DAY, fromIso, HOUR, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { confirmedUntil, isUnconfirmed, LONG_SESSION } from '../certainty';
import { edgesOf, reachOf, wearDateAt } from '../days/edges';
import { CLOCK_SLACK, type Tap, tapsSince } from '../taps/standing';
import { LONGEST_MEAL } from '../fill';
import { type Break, gapsBetween } from '../days/breaks';
import { SUSPECT_GAP } from '../timeline/habits';
import { type Session, sessionsWithin } from '../../records/history/history';
import { currentBreak } from '../../alerts/overrun';
import type { WearView } from '../view';

/** A night with no wear is asked about once this little of it is left, which is at six in the morning. */
const REST_OF_NIGHT = 6 * HOUR;

export interface ForgottenPart extends Span {
  date: LocalDate;
  byNight: boolean;
}

export interface Forgotten extends Span {
  /** The side that the app showed throughout. */
  side: Side;
  /** The long session, or the one before the gap. */
  session: Session;
  /** It lasts up to now. */
  isRunning: boolean;
  /** Sets the edges of its days. */
  zone: Zone;
  /** When the wearer tapped that same side again. */
  repeats: Instant[];
  /** Its share of each date on which wear was due. Never empty. */
  parts: ForgottenPart[];
}

/** Leaves out pauses and time off, and the nights that had wear or have yet to pass. */
function describe(view: WearView, found: Pick<Forgotten, 'side' | 'session' | 'from' | 'to' | 'isRunning'>): Forgotten {
  const { treatment } = view;
  const { side, session, from, to } = found;
  const zone = view.fixedZone ?? session.zone;
  const dates = eachDate(wearDateAt(treatment, from, zone), wearDateAt(treatment, to - 1, zone));
  const parts = dates.flatMap((date): ForgottenPart[] => {
    const { notCounted, byNight } = treatmentOn(treatment, date);
    const { start, end } = edgesOf(treatment, date, zone);
    const part = { date, byNight, from: Math.max(from, start), to: Math.min(to, end) };
    const isOnlyDaytime = byNight && side === 'out' && (from > start || to < end - REST_OF_NIGHT);
    return notCounted || isOnlyDaytime || part.from >= part.to ? [] : [part];
  });
  return { ...found, zone, repeats: [], parts };
}

function longIn(view: WearView, session: Session): Forgotten[] {
  const isCovered = session.countedFrom === session.countedTo;
  if (isCovered || !isUnconfirmed(session, view.now)) return [];
  const stretch = { from: confirmedUntil(session), to: Math.min(session.end, view.now) };
  return [describe(view, { side: 'in', session, ...stretch, isRunning: session.end === Infinity })];
}

function longOut(records: Records, view: WearView, { start, end, before, after }: Break): Forgotten[] {
  if (end - start < LONGEST_MEAL) return [];
  const { notWornUntilUtc, source, outEventId } = before.data;
  const from = Math.max(start, notWornUntilUtc ? fromIso(notWornUntilUtc) : start);
  let freshOut: Tap | undefined;
  let shortest = (source === 'toggle' || outEventId) && from === start ? SUSPECT_GAP : DAY;
  if (!after) {
    // A longer limit or a snooze says that the wearer knows that they are out.
    if (view.now < (currentBreak(records)?.alertAt ?? start) + HOUR) return [];
    if (from === start) shortest = LONGEST_MEAL;
    // A fresh Out on top of the old one is where the present break really began.
    freshOut = tapsSince(records, end - LONGEST_MEAL).findLast(({ side, data }) => side === 'out' && data.repeat);
  }
  const to = freshOut?.at ?? end;
  if (to - from < shortest) return [];
  const forgotten = describe(view, { side: 'out', session: before, from, to, isRunning: !after && !freshOut });
  return lengthOf(forgotten.parts) >= shortest ? [forgotten] : [];
}

function repeatsIn(records: Records, { side, from, to }: Forgotten): Instant[] {
  // "I wore them" also leaves an In inside a session, so only an In that is marked as a repeat counts.
  return tapsSince(records, from + CLOCK_SLACK)
    .filter((tap) => tap.at < to && tap.side === side && (side === 'out' || tap.data.repeat))
    .map(({ at }) => at);
}

/** Every forgotten stretch that the wearer has not answered for and that touches these dates, in order. */
export function forgottenBetween(records: Records, view: WearView, first: LocalDate, last: LocalDate): Forgotten[] {
  const { start, end } = reachOf(toDayNumber(first), toDayNumber(last));
  return [
    ...sessionsWithin(view.history, start, end).flatMap((session) => longIn(view, session)),
    ...gapsBetween(view, first, last).flatMap((gap) => longOut(records, view, gap)),
  ]
    .filter(({ parts }) => parts.some(({ date }) => first <= date && date <= last))
    .map((found) => ({ ...found, repeats: repeatsIn(records, found) }))
    .sort((a, b) => a.from - b.from);
}

/** The latest one that Today should raise. Older ones are left to the log and the report. */
export function forgottenToAskAbout(records: Records, view: WearView): Forgotten | null {
  const recent = forgottenBetween(records, view, addDays(view.today, -30), addDays(view.today, 1));
  const isWorthAsking = ({ side, parts, to }: Forgotten): boolean =>
    side === 'in' ? lengthOf(parts) > LONG_SESSION : view.now - to < 7 * DAY;
  return recent.findLast(isWorthAsking) ?? null;
}
