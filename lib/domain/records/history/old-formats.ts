// The only reader of what 1.0.0 and 2.0.0 wrote into sessions and taps, and later releases do not.
// Their records are left as they are, and read here as what they mean today.
import { fromIso, type Instant } from '../../time/units';
import type { NotePart, TapEvent, WearEvent, WearNote, WearSession } from '../wear';

/** Stands for everything that 2.0.0 imported, which kept no record of the files. */
export const OLD_IMPORTS_ID = 'old-imports';

/** 2.0.0 stored imported and filled-in wear as sessions. */
export function isOldEstimate(session: WearSession): boolean {
  return Boolean(session.estimated);
}

/** An estimate that no tap has ended, or can end, is only a note. The others stay sessions, as they show the side. */
export function isOnlyANote(session: WearSession): boolean {
  return isOldEstimate(session) && Boolean(session.endUtc) && !session.outEventId;
}

/** The time after such a session is still part of the same guess, and so is no tapped break. */
export function endsWithinOldGuess({ endUtc, guessToUtc }: WearSession): boolean {
  return Boolean(endUtc && guessToUtc && endUtc < guessToUtc);
}

/** 2.0.0 started no session at a second In that one of its estimates covered. */
export function isOldInWithinEstimate(tap: TapEvent, notes: readonly { data: WearNote }[]): boolean {
  // Only a note that is read from a session has its own start for the time at which it was made.
  const covers = ({ data }: { data: WearNote }): boolean => data.kind === 'answered' && data.madeUtc === data.fromUtc;
  return !tap.provesChange && !tap.repeat && notes.some(covers);
}

/** The import, answer or confirmation that 2.0.0 kept in a session. */
export function notesInSession(session: WearSession): WearNote[] {
  const { startUtc, endUtc, startTz: zone, estimated, guessFromUtc, wornUntilUtc, notWornUntilUtc } = session;
  if (!estimated && !wornUntilUtc && !notWornUntilUtc) return [];
  const noteOf = (kind: WearNote['kind'], part: NotePart): WearNote => {
    return { kind, fromUtc: part[1], toUtc: part[2], zone, madeUtc: startUtc, parts: [part] };
  };
  const notes = endUtc && notWornUntilUtc ? [noteOf('confirmed', ['out', endUtc, notWornUntilUtc])] : [];
  if (isOnlyANote(session)) {
    const note = noteOf(guessFromUtc ? 'answered' : 'imported', ['in', startUtc, endUtc!]);
    notes.push(guessFromUtc ? note : { ...note, importId: OLD_IMPORTS_ID });
  } else if (wornUntilUtc) {
    notes.push(
      noteOf(estimated ? 'answered' : 'confirmed', [
        'in',
        startUtc,
        endUtc && endUtc < wornUntilUtc ? endUtc : wornUntilUtc,
      ]),
    );
  }
  return notes;
}

/** Kept in the session and not in a note of its own, so that two devices that upgrade write the same record. */
export function withOldConfirmation(session: WearSession, wornUntilUtc: string): WearSession {
  return { ...session, wornUntilUtc };
}

/**
 * 1.0.0 marked no tap as overruled. An edit of a session, or an In that was back-dated, overruled every Out that had
 * been made until then.
 */
export function overruledUntil({ editedAt }: WearSession, opening?: WearEvent): Instant {
  const until = editedAt ?? (opening?.kind === 'in' && !opening.source ? opening.madeAt : null);
  return until ? fromIso(until) : -Infinity;
}

export function wasEditedInFirstRelease({ editedAt }: WearSession): boolean {
  return Boolean(editedAt);
}

/** A session whose times are typed anew is no estimate any more, and has its overruled taps marked. */
export function retyped(session: WearSession): WearSession {
  const { editedAt: _editedAt, estimated: _estimated, guessFromUtc: _from, guessToUtc: _to, ...rest } = session;
  return rest;
}

/** 1.0.0 kept a copy of edited times under the session's id, made into a version 8 UUID. */
export function editCopyId(sessionId: string): string {
  return `${sessionId.slice(0, 14)}8${sessionId.slice(15)}`;
}

/** 2.0.0 asked about each repeated tap, and cleared `repeat` once the wearer had answered. */
export function isUnansweredRepeat(event: WearEvent): boolean {
  return 'repeat' in event && Boolean(event.repeat);
}

export function withoutRepeatMark({ repeat: _repeat, ...tap }: TapEvent): TapEvent {
  return tap;
}
