// The answers to "what happened while nothing was tapped?". Each is one note, which lies beneath any taps.
import { t } from '../../language';
import { type Edit, Refusal } from '../../records/records';
import type { Side } from '../../records/wear';
import { inSequence } from '../../records/with-changes';
import { type Span, spansLeft } from '../../time/spans';
import { DAY, HOUR, type Instant } from '../../time/units';
import type { Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import { edgesOf, wearDateAt } from '../days/edges';
import { impliedTap } from '../taps/taps';
import { newNote, type Part, partsAround, partsLeft } from '../timeline/notes';
import { wearState } from '../timeline/state';
import { usualTimeOut } from '../timeline/usual';
import { fromView, type WearView } from '../view';
import { type Forgotten, type ForgottenPart, unloggedWithin } from './forgotten';

export type Answer = 'usual' | 'not-worn' | 'worn' | 'uncounted';

/** The days that lie wholly inside the stretch. Those at its two edges have taps, and so still give a fair total. */
export function daysToLeaveOut({ treatment }: WearView, { parts, zone }: Forgotten): ForgottenPart[] {
  return parts.filter(({ date, from, to, byNight }) => {
    const day = edgesOf(treatment, date, zone);
    return byNight || (from === day.from && to === day.to);
  });
}

/** An In was tapped, so "They were out" still keeps the wear up to the next usual break. */
export function lastWornAt(view: WearView, forgotten: Forgotten): Instant {
  const { from, to, beganWith } = forgotten;
  if (beganWith !== 'in') return from;
  const outs = usualTimeOut(view, { ...forgotten, to: Math.min(to, from + DAY), endedWith: null });
  return Math.min(...outs.map((out) => out.from).filter((at) => at > from), from + (outs.length > 0 ? DAY : HOUR));
}

/** Time out is left as it is in a pause, on days off and on nights off. */
function notDue(forgotten: Forgotten): Span[] {
  return forgotten.side === 'out' ? spansLeft(forgotten, forgotten.parts) : [];
}

export function partsFor(view: WearView, forgotten: Forgotten, answer: Answer): Part[] {
  const { from, to } = forgotten;
  if (answer === 'worn') return partsAround(forgotten, 'in', notDue(forgotten));
  if (answer === 'not-worn')
    return partsAround(forgotten, 'out', [{ from, to: Math.min(to, lastWornAt(view, forgotten)) }]);
  const usual = partsAround(forgotten, 'in', [...usualTimeOut(view, forgotten), ...notDue(forgotten)]);
  const days = answer === 'uncounted' ? daysToLeaveOut(view, forgotten) : [];
  if (days.length === 0) return usual;
  const leftOut = { from: days[0].from, to: days[days.length - 1].to };
  const parts: Part[] = [...partsLeft(usual, [leftOut]), { side: 'unknown', ...leftOut }];
  return parts.sort((a, b) => a.from - b.from);
}

/** An answer that reaches the present also says where the aligners are now. */
function sideNow(view: WearView, side: Side, zone: Zone): Edit {
  const state = wearState(view.history);
  const since = state.side === 'none' ? view.now : state.since;
  return state.side === side ? () => [] : impliedTap(side, view.now, zone, since, 'answer');
}

/** A stretch that was still running when it was shown is answered for up to now, unless a tap has ended it since. */
export function answerForgotten(shown: Forgotten, answer: Answer): Edit {
  return fromView((view) => {
    const state = wearState(view.history);
    const isRunning = shown.isRunning && state.side !== 'none' && state.since <= shown.from;
    const to = isRunning ? Math.max(shown.to, view.now) : shown.to;
    const lastDue = shown.parts[shown.parts.length - 1];
    const parts = shown.parts.map((part) => (part === lastDue && part.to === shown.to ? { ...part, to } : part));
    const answered = partsFor(view, { ...shown, to, parts }, answer);

    const agreesWithTaps = answered.every(({ side }) => side === shown.side);
    const note = newNote(agreesWithTaps ? 'confirmed' : 'answered', answered, shown.zone);
    const { byNight } = treatmentOn(view.treatment, wearDateAt(view.treatment, view.now, shown.zone));
    if (!isRunning || byNight) return note;
    // A usual break may be under way, but whoever is in the midst of one taps Out for it.
    const isIn = answer !== 'not-worn' && lastDue.to === shown.to;
    return inSequence(note, sideNow(view, isIn ? 'in' : 'out', view.deviceZone));
  });
}

/** "Fill in this day": the time in it that has nothing logged was worn, but for these breaks. */
export function fillDay(day: Span, breaks: Span[], zone: Zone): Edit {
  return fromView((view) => {
    const answers = unloggedWithin(view, day).map((span) => partsAround(span, 'in', breaks));
    if (!answers.flat().some(({ side }) => side === 'in'))
      throw new Refusal(t('There is no time left to fill in on this day.'));
    const last = answers.flat().at(-1)!;
    const isStillIn = last.side === 'in' && last.to === view.now;
    return inSequence(
      ...answers.map((parts) => newNote('answered', parts, zone)),
      isStillIn ? sideNow(view, 'in', zone) : () => [],
    );
  });
}

/** The breaks that a day to fill in most likely had. */
export function suggestedBreaks(view: WearView, day: Span, zone: Zone): Span[] {
  return unloggedWithin(view, day)
    .flatMap((span) => usualTimeOut(view, { ...span, zone, endedWith: null }))
    .sort((a, b) => a.from - b.from);
}
