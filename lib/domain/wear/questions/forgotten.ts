// Finds the time that is still `running` once all evidence is in, and long enough to ask about.
import { endsWithOut } from '../../records/history/sessions';
import type { Side } from '../../records/wear';
import { addDays, eachDate, type LocalDate } from '../../time/dates';
import { lengthOf, overlapOf, type Span } from '../../time/spans';
import { DAY, HOUR, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { hasNights, treatmentOn } from '../../treatment/day';
import { edgesOf, reachOf, wearDateAt } from '../days/edges';
import { dayTotalOn } from '../days/totals';
import { isEstimate, LEFT_RUNNING, type Stretch } from '../timeline/facts';
import { timelineBetween } from '../timeline/timeline';
import type { WearView } from '../view';

/** A night with no wear is asked about once this little of it is left, which is at six in the morning. */
const REST_OF_NIGHT = 6 * HOUR;

export interface ForgottenPart extends Span {
  date: LocalDate;
  byNight: boolean;
}

export interface Forgotten extends Span {
  /** The side that the app shows throughout. */
  side: Side;
  /** It lasts up to now. */
  isRunning: boolean;
  /** Sets the edges of its days. */
  zone: Zone;
  /** The taps at its two ends, where it has them. */
  beganWith: Side | null;
  endedWith: Side | null;
  /** Its share of each date on which wear was due. Never empty. */
  parts: ForgottenPart[];
}

/** Leaves out pauses and time off, and the nights that had wear, were nights off or have yet to pass. */
function partsDue(view: WearView, span: Span, side: Side, zone: Zone): ForgottenPart[] {
  const { treatment } = view;
  return eachDate(wearDateAt(treatment, span.from, zone), wearDateAt(treatment, span.to - 1, zone)).flatMap((date) => {
    const { notCounted, byNight } = treatmentOn(treatment, date);
    const day = edgesOf(treatment, date, zone);
    const part = { date, byNight, ...overlapOf(span, day) };
    if (notCounted || part.from >= part.to) return [];
    if (!byNight || side === 'in') return [part];
    const night = dayTotalOn(view, date);
    const coversNight = span.from < day.to - REST_OF_NIGHT && span.to >= day.to - REST_OF_NIGHT;
    return coversNight && night.wornMs === 0 && night.notCounted !== 'night-off' ? [part] : [];
  });
}

/** The time after an assumed waking is as untapped as any, so the nights in it are asked about too. */
function isUnanswered({ side, grounds, partOf }: Stretch, { treatment }: WearView): boolean {
  if (grounds === 'running') return side === 'in' || side === 'out';
  return hasNights(treatment) && grounds === 'assumed' && side === 'out' && partOf?.side === 'in';
}

function describe(view: WearView, stretch: Stretch, next: Stretch | undefined): Forgotten[] {
  const { from, session, partOf: whole = stretch } = stretch;
  const side = stretch.side as Side;
  const to = Math.min(stretch.to, view.now);
  if (to - from <= LEFT_RUNNING[side]) return [];
  const zone = view.fixedZone ?? session?.zone ?? stretch.zone;
  const isAfterTypedEnd = side === 'out' && session?.to === from && !endsWithOut(session.data);
  const beganWith = from === whole.from && !isAfterTypedEnd ? side : null;
  const nextSide = to === whole.to && next ? (next.partOf ?? next).side : null;
  const endedWith = nextSide === 'in' || nextSide === 'out' ? nextSide : null;
  const isRunning = stretch.to > view.now;

  const parts = partsDue(view, { from, to }, side, zone);
  // An Out at 12:30 with nothing after it is asked about from 15:30. A session that was typed as ending at 12:30 is no
  // sign of a forgotten tap, and nor is the end of an import, so those are asked about only once a whole day is missing.
  const shortest = side === 'in' || beganWith || (isRunning && !isAfterTypedEnd) ? LEFT_RUNNING[side] : DAY;
  const isDue = lengthOf(parts) > shortest || parts.some(({ byNight }) => byNight);
  return isDue ? [{ side, from, to, isRunning, zone, beganWith, endedWith, parts }] : [];
}

/** Every forgotten stretch that the wearer has not answered for and that touches these dates, in order. */
export function forgottenBetween(view: WearView, first: LocalDate, last: LocalDate): Forgotten[] {
  const { from: start, to: end } = reachOf(first, last);
  // A stretch is asked about whole, so the timeline is read out to the far ends of those at the edges.
  const edges = timelineBetween(view, start, end);
  const from = Math.max(view.history.loadedFrom, edges[0].side === 'none' ? start : Math.min(start, edges[0].from));
  const to = Math.max(end, Math.min(view.now, edges[edges.length - 1].to)) + 1;
  const timeline = timelineBetween(view, from, to);
  return timeline
    .flatMap((stretch, index) => (isUnanswered(stretch, view) ? describe(view, stretch, timeline[index + 1]) : []))
    .filter(({ parts }) => parts.some(({ date }) => first <= date && date <= last));
}

/**
 * The latest one that Today should raise. Older ones are left to the log and the report. `expectedUntil` is when the
 * running break's alert is due: a longer limit or a snooze says that the wearer knows that they are out.
 */
export function forgottenToAskAbout(view: WearView, expectedUntil: Instant = 0): Forgotten | null {
  const isWorthAsking = ({ side, from, to, isRunning }: Forgotten): boolean => {
    if (side === 'in') return true;
    if (isRunning) return view.now >= expectedUntil + HOUR;
    return view.now - to < (to - from > DAY ? 7 * DAY : DAY);
  };
  return forgottenBetween(view, addDays(view.today, -30), addDays(view.today, 1)).findLast(isWorthAsking) ?? null;
}

/** The parts of a span, up to now, for which nothing at all is known. */
export function unloggedWithin(view: WearView, span: Span): (Span & Pick<Forgotten, 'beganWith'>)[] {
  const past = { from: span.from, to: Math.min(span.to, view.now) };
  if (past.to <= past.from) return [];
  return timelineBetween(view, past.from, past.to)
    .filter(({ side, grounds }) => side === 'unknown' || (side !== 'in' && grounds === 'running'))
    .filter(({ from, to, grounds }) => isEstimate(grounds) || Math.min(to, view.now) - from > LEFT_RUNNING.out)
    .map((stretch) => {
      const isFromOut = stretch.from >= past.from && stretch.side === 'out' && !stretch.partOf;
      return { ...overlapOf(stretch, past), beganWith: isFromOut ? 'out' : null };
    });
}
