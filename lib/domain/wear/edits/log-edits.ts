// What the wear log can do to sessions and breaks.
import { type Edit, Refusal } from '../../records/context';
import { isOutMarker, sessionsWithin } from '../../records/history/sessions';
import type { Records } from '../../records/table';
import { inSequence } from '../../records/with-changes';
import type { Conventions } from '../../time/format';
import { type Span, spansLeft } from '../../time/spans';
import { type Instant, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { mended } from '../taps/mend';
import { overrule, quieten, sessionChange, tapsSince } from '../taps/standing';
import { impliedTap } from '../taps/taps';
import { LEFT_RUNNING } from '../timeline/facts';
import { newNote } from '../timeline/notes';
import { type Spell, spellsAround, wearWithin } from '../timeline/spells';
import { viewForEdit, type WearView } from '../view';
import { manualSession, moveEdge, type Piece, replaceSessions, sessionsAt, typedNote } from './by-hand';
import { checkSession, findWear, type SessionTimes } from './session-check';

const CHANGED_SINCE = 'That has changed since, perhaps on another device.';

function mustFindWear(view: WearView, id: string): Spell {
  const spell = findWear(view, id);
  if (!spell) throw new Refusal('That session has been deleted, perhaps on another device.');
  return spell;
}

/** Where a stored session lies under an estimated break, a new one would only join it, so that time is noted instead. */
export function addWear(span: Span, zone: Zone): Edit {
  return (records, occasion) => {
    const under = sessionsWithin(records.history, span.from, span.to).filter((session) => !isOutMarker(session));
    const taken = under.map(({ start, end }) => ({ from: start, to: end }));
    const pieces = spansLeft(span, taken).map((free) => ({
      id: occasion.newId(),
      base: manualSession(free.from, zone),
      ...free,
    }));
    return inSequence(
      ...pieces.map((piece) => replaceSessions([], [piece])),
      typedNote(under.length > 0 ? [{ side: 'in', ...span, to: Math.min(span.to, occasion.now) }] : [], zone),
    )(records, occasion);
  };
}

function retime({ start, end, session }: Spell, span: Span, zone: Zone): Edit {
  const moves = [moveEdge('in', start, span.from, zone), moveEdge('out', end, span.to, zone)];
  // Each step must leave a session that ends after it starts.
  if (span.from >= end) moves.reverse();
  const setZone: Edit = ({ WearSession }) => {
    const data = session && WearSession.get(session.id)?.data;
    return data ? [sessionChange(session.id, { ...data, startTz: zone })] : [];
  };
  return inSequence(...moves, setZone);
}

/** Adds a session, or changes the times of one. */
export function saveSession(times: SessionTimes, conventions: Conventions, longIsConfirmed = false): Edit {
  return (records, occasion) => {
    const view = viewForEdit(records, occasion);
    const existing = times.id ? mustFindWear(view, times.id) : null;
    const zone = times.zone ?? existing?.zone ?? occasion.deviceZone;
    if (existing?.start === times.start && existing.end === times.end && existing.zone === zone) return [];
    const check = checkSession(view, times, conventions);
    if (check.problem) throw new Refusal(check.message);
    if (check.isLong && !longIsConfirmed) throw new Refusal('That is over 24 hours. Confirm it to save it.');

    const span = { from: check.start, to: check.end };
    const vouched = { side: 'in', from: span.from, to: Math.min(span.to, occasion.now) } as const;
    const isLeftRunning = vouched.to - vouched.from > LEFT_RUNNING.night;
    return [
      ...(existing ? retime(existing, span, zone) : addWear(span, zone))(records, occasion),
      // Having typed it, the wearer is not asked about its length, and no waking is assumed in it.
      ...(isLeftRunning ? newNote('confirmed', [vouched], zone, occasion) : []),
    ];
  };
}

/** What is left of the stored sessions under a spell, once some time is taken out of them. */
function cutFrom(records: Records, { start, end }: Spell, cut: Span, newId: () => string): Edit {
  const run = sessionsAt(records, start);
  const [{ id, data: base }] = run;
  const [before, after] = [
    { id, base, from: start, to: cut.from, endsWithOut: true },
    { id, base, from: cut.to, to: end },
  ];
  const left: Piece[] = [before, after].filter(({ from, to }) => from < to);
  // The break gets an Out and an In of its own, so that it stands beside one that another device adds.
  if (left.length === 2) left[1] = { ...after, id: newId(), resumes: start };
  return replaceSessions(run, left);
}

function takeOut(worn: Spell[], span: Span): Edit {
  return (records, occasion) =>
    inSequence(
      ...worn.filter(({ session }) => session).map((spell) => cutFrom(records, spell, span, occasion.newId)),
      typedNote([{ side: 'out', from: span.from, to: Math.min(span.to, occasion.now) }], worn[0].zone),
    )(records, occasion);
}

export function deleteSession(id: string): Edit {
  return (records, occasion) => {
    const spell = findWear(viewForEdit(records, occasion), id);
    if (!spell) return [];
    const { start, end, zone, session } = spell;
    const isLastPart = end === Infinity && !session;
    return (isLastPart ? moveEdge('out', end, start, zone) : takeOut([spell], { from: start, to: end }))(
      records,
      occasion,
    );
  };
}

function checkBreak({ from, to }: Span, now: Instant): void {
  if (to <= from) throw new Refusal('The break must end after it starts.');
  if (from > now || (to > now && to !== Infinity)) {
    throw new Refusal('That break ends in the future. If they are still out, tap Out on Today and change its time.');
  }
}

/** Takes a span out of whatever wear covers it, which splits a session that covers it all. */
export function addBreak(span: Span): Edit {
  return (records, occasion) => {
    checkBreak(span, occasion.now);
    const worn = wearWithin(viewForEdit(records, occasion), span.from, span.to);
    if (worn.length === 0) throw new Refusal('No wear is logged at that time, so it is already a break.');
    const [{ session, start, zone }] = worn;
    const edges = session
      ? []
      : [impliedTap('out', span.from, zone, start, 'estimate'), impliedTap('in', span.to, zone, start, 'estimate')];
    return inSequence(takeOut(worn, span), ...edges)(records, occasion);
  };
}

type Neighbours = [before: Spell | undefined, gap: Spell, after: Spell | undefined];

/** The spell of time out that begins at `start`, between its neighbours. */
function breakFrom(view: WearView, start: Instant): Neighbours {
  const isIt = (spell: Spell): boolean => spell.side === 'out' && spell.start === start;
  const found = spellsAround(view, start, start + 1).find(isIt);
  if (!found) throw new Refusal(CHANGED_SINCE);
  const spells = spellsAround(view, start, Math.min(found.end, view.now) + 1);
  const index = spells.findIndex(isIt);
  return [spells[index - 1], spells[index], spells[index + 1]];
}

/** Gives other times to the break that begins at `start`. One that is still running has Infinity for its end. */
export function moveBreak(start: Instant, span: Span): Edit {
  return (records, occasion) => {
    checkBreak(span, occasion.now);
    const [before, gap, after] = breakFrom(viewForEdit(records, occasion), start);
    const isInTheWay = (spell: Spell | undefined): spell is Spell => spell?.side === 'in' || spell?.side === 'out';
    if (
      (isInTheWay(before) && span.from - before.start < MINUTE) ||
      (isInTheWay(after) && after.end - span.to < MINUTE)
    ) {
      throw new Refusal('That runs into another break. Change or remove that one first.');
    }
    if (gap.end === Infinity && span.to !== Infinity) throw new Refusal(CHANGED_SINCE);
    const moves = [moveEdge('out', gap.start, span.from, gap.zone), moveEdge('in', gap.end, span.to, gap.zone)];
    // Moved past its old end, the break's end must go first, or the wear on its two sides would overlap.
    if (span.from >= gap.end) moves.reverse();
    const whole = { side: 'out', from: span.from, to: Math.min(span.to, occasion.now) } as const;
    const isEstimated = !gap.startIsKnown || !gap.endIsKnown || gap.grounds === 'imported';
    return inSequence(...moves.map(mended), typedNote(isEstimated ? [whole] : [], gap.zone))(records, occasion);
  };
}

function wearThrough(records: Records, [before, gap, after]: Neighbours, now: Instant): Edit {
  const span = { from: gap.start, to: gap.end };
  if (!gap.startIsKnown || !gap.endIsKnown)
    return typedNote([{ side: 'in', ...span, to: Math.min(span.to, now) }], gap.zone);
  if (!before?.session) return addWear(span, gap.zone);

  const first = sessionsAt(records, before.start);
  // A session has one zone, and one over 24 hours would need confirming, so such pairs only meet.
  const joins =
    after?.session && after.zone === before.zone && Math.min(after.end, now) - before.start <= LEFT_RUNNING.in;
  const piece = { id: first[0].id, base: first[0].data, from: before.start, to: joins ? after.end : gap.end };
  return replaceSessions(joins ? [...first, ...sessionsAt(records, after.start)] : first, [piece]);
}

/** "I wore them": the break that begins at `start` becomes wear. After the last one, they are still in. */
export function removeBreak(start: Instant): Edit {
  return (records, occasion) => {
    const neighbours = breakFrom(viewForEdit(records, occasion), start);
    const { end } = neighbours[1];
    // The In that ended it no longer marks a change, or it would imply the very break that has been removed.
    const settleTaps: Edit = (edited) =>
      tapsSince(edited, start)
        .filter(({ at, side, data }) => (at === end && side === 'in') || (at <= end && data.source === 'estimate'))
        .map((tap) => (tap.data.source === 'estimate' ? overrule(tap) : quieten(tap)));
    return inSequence(wearThrough(records, neighbours, occasion.now), settleTaps)(records, occasion);
  };
}
