// Reads the WearEvents as taps, and decides which of them still count once every device's edits are in.
import type { Change } from '../../records/entities';
import { eventsSince } from '../../records/history/events';
import { isUnansweredRepeat, withoutRepeatMark } from '../../records/history/old-formats';
import type { Records } from '../../records/records';
import type { Side, TapEvent, WearEvent, WearSession } from '../../records/wear';
import { firstIndexWhere } from '../../search';
import { DAY, fromIso, type Instant, MINUTE } from '../../time/units';

/** Two devices' clocks may differ by this much without either being wrong. */
export const CLOCK_SLACK = 5 * MINUTE;
/** Two taps to one side within this time are one: a slip of the thumb, or the same tap on two devices. */
export const SAME_TAP = 10 * MINUTE;

export const OTHER_SIDE = { in: 'out', out: 'in' } as const;

export interface Tap {
  id: string;
  side: Side;
  at: Instant;
  madeAt: Instant;
  /** False for one that only an edit or an answer implies. */
  wasPressed: boolean;
  /** It says that the side changed just then. So if the tap before it was to the same side, one is missing. */
  provesChange: boolean;
  data: TapEvent;
}

/** In order of time, from `since` on, without those that an edit has overruled. */
export function tapsSince({ events }: Pick<Records, 'events'>, since: Instant, until?: Instant): Tap[] {
  return eventsSince(events, since, until).flatMap(({ id, data }) => {
    if (data.kind !== 'in' && data.kind !== 'out') return [];
    const at = fromIso(data.atUtc);
    const madeAt = data.madeAt ? fromIso(data.madeAt) : at;
    const wasPressed = !data.source || data.source === 'toggle';
    const provesChange = Boolean(data.provesChange) || isUnansweredRepeat(data);
    return { id, side: data.kind, at, madeAt, wasPressed, provesChange, data };
  });
}

/** When the button was pressed, for a tap that corrects another's time. */
export function pressTimeOf({ at, data }: Tap): Instant {
  return data.correctsUtc ? fromIso(data.correctsUtc) : at;
}

/**
 * A time that was given by hand assumes that nothing was tapped since `resumesUtc`, and gives way if sync shows more.
 * A typed break from 12:30 to 13:00 lay within a lunch tapped from 12:00 to 14:00 on another phone: its In goes.
 * An answer's In or Out only said where things stood, so any tap that the wearer had not seen outranks it.
 */
function isOutvoted(tap: Tap, presses: Tap[]): boolean {
  const next = firstIndexWhere(presses, ({ at }) => at >= tap.at);
  const [before, after]: (Tap | undefined)[] = [presses[next - 1], presses[next]];
  const knownUntil = fromIso(tap.data.resumesUtc!);
  if (tap.data.source === 'answer') return before !== undefined && before.at > knownUntil + SAME_TAP;
  return before?.side === 'out' && before.at >= knownUntil && after?.side === 'in' && after.at < tap.madeAt;
}

/**
 * A break that is typed into estimated wear is a note on that estimate, and changes no session. Its Out and In wait in
 * case sync shows that the time around it was tapped after all, since a note could not cut tapped wear.
 */
function isWaiting(tap: Tap, others: Tap[]): boolean {
  const next = firstIndexWhere(others, ({ at }) => at >= tap.at);
  const [before, after]: (Tap | undefined)[] = [others[next - 1], others[next]];
  return before?.side !== 'in' || after?.side === 'in' || (after?.at ?? tap.madeAt) - before.at > DAY;
}

/** The other taps for the same moment as a correction: the press itself, its twins, and other corrections of them. */
function sameEdgeAs(correction: Tap, taps: Tap[]): Tap[] {
  const pressedAt = pressTimeOf(correction);
  const near = taps.filter((tap) => tap !== correction && Math.abs(pressTimeOf(tap) - pressedAt) <= SAME_TAP);
  const isBetween = (opposite: Tap, tap: Tap): boolean =>
    opposite.side !== tap.side && (pressTimeOf(opposite) - pressedAt) * (pressTimeOf(opposite) - pressTimeOf(tap)) < 0;
  return near.filter((tap) => tap.side === correction.side && !near.some((other) => isBetween(other, tap)));
}

/**
 * Splits taps into those that stand and those that have given way.
 *
 * A correction speaks for every tap of its edge. Two phones tap In at 12:40 and 12:41, and one corrects that to 13:00:
 * the other's 12:41 gives way too. Corrected to 12:20 instead, the 12:41 is still true, and stays, though it no longer
 * marks a change. Of two corrections the later stands.
 */
export function weighTaps(taps: Tap[]): { standing: Tap[]; givenWay: Tap[] } {
  const presses = taps.filter(({ wasPressed }) => wasPressed);
  const givenWay = new Set(taps.filter((tap) => tap.data.resumesUtc && isOutvoted(tap, presses)));
  const firm = taps.filter((tap) => tap.data.source !== 'estimate' && !givenWay.has(tap));
  for (const tap of taps) if (tap.data.source === 'estimate' && isWaiting(tap, firm)) givenWay.add(tap);
  const quiet = new Set<Tap>();
  const latestFirst = taps
    .filter(({ data }) => data.correctsUtc)
    .sort((a, b) => b.madeAt - a.madeAt || (a.id < b.id ? -1 : 1));
  for (const correction of latestFirst) {
    if (givenWay.has(correction)) continue;
    for (const tap of sameEdgeAs(correction, taps)) {
      if (tap.data.correctsUtc || (tap.wasPressed && tap.at < correction.at)) givenWay.add(tap);
      else quiet.add(tap);
    }
  }
  const standing = taps
    .filter((tap) => !givenWay.has(tap))
    .map((tap) => (quiet.has(tap) ? { ...tap, provesChange: false } : tap));
  return { standing, givenWay: [...givenWay] };
}

/** The taps that prove a change, without any that only repeats the tap just before it. */
export function changesOfSide(standing: Tap[]): Tap[] {
  return standing.filter(({ provesChange, side, at }, index) => {
    const before: Tap | undefined = standing[index - 1];
    return provesChange && !(before?.side === side && at - before.at <= SAME_TAP);
  });
}

export function eventChange(id: string, data: WearEvent | null): Change {
  return { entity: 'WearEvent', id, data };
}

export function sessionChange(id: string, data: WearSession | null): Change {
  return { entity: 'WearSession', id, data };
}

/** A tap that was pressed stays on record, though it no longer counts. */
export function overrule({ id, side, wasPressed, data: { atUtc, zone } }: Tap): Change {
  return eventChange(id, wasPressed ? { kind: 'overruled', side, atUtc, zone } : null);
}

/** For a tap that is still true of its moment, but lies in time that the wearer has since described. */
export function quieten({ id, side, data }: Tap): Change {
  return eventChange(id, { ...withoutRepeatMark(data), provesChange: null, spare: side === 'in' || null });
}

export function sessionStartedBy({ atUtc, zone, source }: TapEvent): WearSession {
  return { startUtc: atUtc, endUtc: null, startTz: zone, source: source === 'answer' ? 'manual' : 'toggle' };
}
