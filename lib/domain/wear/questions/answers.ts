// The four answers to "what happened while nothing was tapped?", each as one edit.
import { type Edit, Refusal } from '../../records/context';
import type { Span } from '../../time/spans';
import { HOUR, type Instant, toIso } from '../../time/units';
import { addTimeOff } from '../../treatment/counting-edits';
import type { Piece } from '../edits/by-hand';
import { sessionChange, tapsSince } from '../taps/standing';
import { estimatedPiece, longest, saveGuess, stretchesLeft, tapsCutting } from '../fill';
import { type Forgotten, forgottenBetween, type ForgottenPart } from './forgotten';
import { breakAround, type Habits, habitsAround, PLAIN_BREAK, usualBreaksIn } from '../timeline/habits';
import { sessionsWithin } from '../../records/history/history';
import { dismissRepeats } from './missing-tap';
import { wearViewOf } from '../view';
import { inSequence } from '../../records/with-changes';

export type Answer = 'usual' | 'not-worn' | 'worn' | 'uncounted';

/** The time that the wearer would usually have spent with the aligners out. */
export function usualOuts(forgotten: Forgotten, habits: Habits): Span[] {
  const { side, session, from, to, zone, parts, repeats, isRunning } = forgotten;
  const isFromTap =
    side === 'in' ? from === session.start : from === session.end && session.data.endUtc !== session.data.typedEndUtc;
  const dates = parts.filter(({ byNight }) => !byNight).map(({ date }) => date);
  const known = repeats.map((at) => breakAround(habits, side, at, zone)).filter((gap) => gap.from > from);
  const taps = { known, beganWith: isFromTap ? side : null, endedWithOut: side === 'in' && !isRunning };
  const daytimes = parts
    .filter(({ byNight }) => byNight)
    .flatMap(({ date }) => habits.outsOn(date, zone))
    .filter((daytime) => side === 'out' || !isFromTap || daytime.from > from);
  return [...usualBreaksIn(habits, { from, to, dates, zone, ...taps }), ...daytimes];
}

/** The wear that a long Out gains: all of the time when it was due, but for `outs`. */
export function wearInGap(forgotten: Forgotten, outs: Span[]): Span[] {
  const { from, repeats, parts } = forgotten;
  // Two Outs in quick succession were for the same break.
  const stillOut = repeats
    .map((at, index) => ({ from: repeats[index - 1] ?? from, to: at }))
    .filter((gap) => gap.to - gap.from < PLAIN_BREAK);
  return stretchesLeft(forgotten, [...stretchesLeft(forgotten, parts), ...stillOut, ...outs]);
}

/** The days to leave out. One that lost under an hour still gives a fair total. */
export function partsToLeaveOut({ side, parts }: Forgotten): ForgottenPart[] {
  return parts.filter(({ from, to }) => side === 'in' || to - from >= HOUR);
}

function stillInIfRunning({ isRunning, to }: Forgotten, stretch: Span): Span {
  return isRunning && stretch.to === to ? { ...stretch, to: Infinity } : stretch;
}

function fillGap(forgotten: Forgotten, outs: Span[]): Edit {
  return (records, occasion) => {
    const pieces = wearInGap(forgotten, outs).map((stretch) =>
      estimatedPiece(occasion.newId(), stillInIfRunning(forgotten, stretch), forgotten.session.zone, occasion.now),
    );
    return saveGuess(forgotten, [], pieces)(records, occasion);
  };
}

/** The session keeps its tapped start up to the first of `outs`, and whatever wear follows is an estimate. */
function cutSession(forgotten: Forgotten, outs: Span[]): Edit {
  return (records, occasion) => {
    const { session, to } = forgotten;
    const ins = tapsSince(records, session.start).filter(({ side }) => side === 'in');
    // A guessed break ends at any In that was tapped during it.
    const breaks = outs.map((out) => {
      const backIn = ins.find(({ at }) => out.from <= at && at < out.to);
      return { from: out.from, to: backIn?.at ?? out.to };
    });
    const pieces = stretchesLeft({ from: session.start, to }, breaks).map((worn, index, all): Piece => {
      const stretch = stillInIfRunning(forgotten, worn);
      const own = { id: session.id, base: { ...session.data, wornUntilUtc: toIso(worn.to) }, ...stretch };
      const piece = index === 0 ? own : estimatedPiece(occasion.newId(), stretch, session.zone, occasion.now);
      const outUntil = all[index + 1]?.from ?? to;
      return worn.to < outUntil ? { ...piece, base: { ...piece.base, notWornUntilUtc: toIso(outUntil) } } : piece;
    });
    // An In on two devices leaves two sessions over the same time, and the second would fill the breaks again.
    const twins = sessionsWithin(records.history, session.start, to).filter(
      ({ start, end }) => start >= session.start && end <= session.end,
    );
    return saveGuess(forgotten, twins, pieces)(records, occasion);
  };
}

function firstUsualOutAfter(inAt: Instant, forgotten: Forgotten, habits: Habits): Instant | undefined {
  const session = { ...forgotten.session, start: inAt };
  return usualOuts({ ...forgotten, session, from: inAt, repeats: [] }, habits)[0]?.from;
}

/** An In was tapped, so "Not worn" still keeps the wear up to the next usual break. */
export function lastWornAt(forgotten: Forgotten, habits: Habits): Instant {
  const { from, session } = forgotten;
  return from > session.start ? from : (firstUsualOutAfter(from, forgotten, habits) ?? from + HOUR);
}

/** Each later In keeps its wear in the same way, such as the one that the wearer tapped on coming back. */
function cutToTappedWear(forgotten: Forgotten, habits: Habits): Edit {
  return (records, occasion) => {
    const { from, to } = forgotten;
    const laterOuts = tapsSince(records, from + 1)
      .filter(({ side, at }) => side === 'in' && at < to)
      .flatMap(({ at }) => firstUsualOutAfter(at, forgotten, habits) ?? []);
    const outs = [lastWornAt(forgotten, habits), ...laterOuts].map((outAt) => ({ from: outAt, to }));
    return cutSession(forgotten, outs)(records, occasion);
  };
}

function leaveOut(forgotten: Forgotten): Edit {
  return (records, occasion) => {
    const parts = partsToLeaveOut(forgotten);
    const dates = { from: parts[0].date, to: parts[parts.length - 1].date };
    const { from, to } = longest(stretchesLeft(forgotten, tapsCutting(records, forgotten))) ?? forgotten;
    return addTimeOff({ kind: 'untracked', ...dates, guessFromUtc: toIso(from), guessToUtc: toIso(to) })(
      records,
      occasion,
    );
  };
}

function editFor(forgotten: Forgotten, answer: Answer, habits: Habits): Edit {
  const { side, session, to } = forgotten;
  const vouch = (field: 'wornUntilUtc' | 'notWornUntilUtc'): Edit => {
    return () => [sessionChange(session.id, { ...session.data, [field]: toIso(to) })];
  };
  switch (answer) {
    case 'usual':
      return (side === 'in' ? cutSession : fillGap)(forgotten, usualOuts(forgotten, habits));
    case 'worn':
      return side === 'in' ? vouch('wornUntilUtc') : fillGap(forgotten, []);
    case 'not-worn':
      return side === 'out' ? vouch('notWornUntilUtc') : cutToTappedWear(forgotten, habits);
    case 'uncounted':
      return leaveOut(forgotten);
  }
}

/** Answers for the stretch as it now stands, which is a little longer than when it was shown. */
export function answerForgotten(shown: Forgotten, answer: Answer): Edit {
  return (records, occasion) => {
    const view = wearViewOf(records, occasion.now, occasion.deviceZone);
    const { date } = shown.parts[0];
    const isSame = ({ side, session }: Forgotten): boolean => side === shown.side && session.id === shown.session.id;
    const forgotten = view && forgottenBetween(records, view, date, date).find(isSame);
    if (!forgotten) throw new Refusal('That time has changed since, perhaps on another device.');
    return inSequence(dismissRepeats(forgotten), editFor(forgotten, answer, habitsAround(view, date)))(
      records,
      occasion,
    );
  };
}
