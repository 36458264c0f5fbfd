// What the wear log can do to sessions and breaks.
import { t } from '../../language';
import { type Edit, Refusal } from '../../records/context';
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
import { newNote, type Part } from '../timeline/notes';
import { type Spell, spellsAround, wearWithin } from '../timeline/spells';
import { viewForEdit, type WearView } from '../view';
import { partsMoved } from './as-typed';
import { moveEdge, replaceSessions, sessionsAt } from './by-hand';
import { cutFrom, storeWear, typedInLog } from './log-writes';
import { checkSession, findWear, type SessionTimes } from './session-check';

const changedSince = (): string => t('That has changed since, perhaps on another device.');

function mustFindWear(view: WearView, id: string): Spell {
  const spell = findWear(view, id);
  if (!spell) throw new Refusal(t('That session has been deleted, perhaps on another device.'));
  return spell;
}

/**
 * An imported total of 21 hours is shown as wear until 21:00, and three hours left over. Ending that wear at 18:00, or
 * deleting it, must speak for those three hours too, or the total would only move into them.
 */
function withLeftovers(view: WearView, { start, end }: Spell): Span {
  const leftovers = spellsAround(view, start, Math.min(end, view.now)).filter(
    (spell) => spell.side === 'out' && spell.grounds === 'imported-total',
  );
  return {
    from: leftovers.find((spell) => spell.end === start)?.start ?? start,
    to: leftovers.find((spell) => spell.start === end)?.end ?? end,
  };
}

function retime(view: WearView, spell: Spell, span: Span, zone: Zone): Edit {
  const { start, end, session } = spell;
  const was = { from: start, to: end };
  const setZone: Edit = ({ WearSession }) => {
    const data = session && WearSession.get(session.id)?.data;
    return data ? [sessionChange(session.id, { ...data, startTz: zone })] : [];
  };
  // Moved edge by edge to another day, it would sweep over the sessions in between, and overrule their taps.
  const movesAway = span.from >= end || span.to <= start;
  const moves = movesAway
    ? [cutFrom(spell, was), storeWear(span, zone)]
    : [moveEdge('in', start, span.from), moveEdge('out', end, span.to)];
  const parts: Part[] =
    spell.grounds === 'imported-total'
      ? [
          { side: 'in', ...span },
          ...spansLeft(withLeftovers(view, spell), [span]).map((left): Part => ({ side: 'out', ...left })),
        ]
      : partsMoved('in', was, span);
  return typedInLog(parts, zone, ...moves.map(mended), setZone);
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
    if (check.isLong && !longIsConfirmed) throw new Refusal(t('That is over 24 hours. Confirm it to save it.'));

    const span = { from: check.start, to: check.end };
    const vouched = { side: 'in', from: span.from, to: Math.min(span.to, occasion.now) } as const;
    const isLeftRunning = vouched.to - vouched.from > LEFT_RUNNING.night;
    return inSequence(
      existing
        ? retime(view, existing, span, zone)
        : typedInLog([{ side: 'in', ...span }], zone, storeWear(span, zone)),
      // Having typed it, the wearer is not asked about its length, and no waking is assumed in it.
      newNote('confirmed', isLeftRunning ? [vouched] : [], zone),
    )(records, occasion);
  };
}

function takeOut(worn: Spell[], span: Span, ...more: Edit[]): Edit {
  return typedInLog([{ side: 'out', ...span }], worn[0].zone, ...worn.map((spell) => cutFrom(spell, span)), ...more);
}

export function deleteSession(id: string): Edit {
  return (records, occasion) => {
    const view = viewForEdit(records, occasion);
    const spell = findWear(view, id);
    return spell ? takeOut([spell], withLeftovers(view, spell))(records, occasion) : [];
  };
}

function checkBreak({ from, to }: Span, now: Instant): void {
  if (to <= from) throw new Refusal(t('The break must end after it starts.'));
  if (from > now || (to > now && to !== Infinity)) {
    throw new Refusal(t('That break ends in the future. If they are still out, tap Out on Today and change its time.'));
  }
}

/** Takes a span out of whatever wear covers it, which splits a session that covers it all. */
export function addBreak(span: Span): Edit {
  return (records, occasion) => {
    checkBreak(span, occasion.now);
    const worn = wearWithin(viewForEdit(records, occasion), span.from, span.to);
    if (worn.length === 0) throw new Refusal(t('No wear is logged at that time, so it is already a break.'));
    const [{ session, start, zone }] = worn;
    const edges = session
      ? []
      : [impliedTap('out', span.from, zone, start, 'estimate'), impliedTap('in', span.to, zone, start, 'estimate')];
    return takeOut(worn, span, ...edges)(records, occasion);
  };
}

type Neighbours = [before: Spell | undefined, gap: Spell, after: Spell | undefined];

/** The spell of time out that begins at `start`, between its neighbours. */
function breakFrom(view: WearView, start: Instant): Neighbours {
  const isIt = (spell: Spell): boolean => spell.side === 'out' && spell.start === start;
  const found = spellsAround(view, start, start + 1).find(isIt);
  if (!found) throw new Refusal(changedSince());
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
      (isInTheWay(after) && after.end - span.to < MINUTE) ||
      (after?.side === 'out' && span.to > after.start)
    ) {
      throw new Refusal(t('That runs into another break. Change or remove that one first.'));
    }
    if (gap.end === Infinity && span.to !== Infinity) throw new Refusal(changedSince());
    const moves = [moveEdge('out', gap.start, span.from), moveEdge('in', gap.end, span.to)];
    // Moved past its old end, the break's end must go first, or the wear on its two sides would overlap.
    if (span.from >= gap.end) moves.reverse();
    // Moved clear of where it was, it passes over wear, which stays wear.
    const was = { from: Math.min(gap.start, span.to), to: Math.max(gap.end, span.from) };
    const moved = partsMoved('out', was, span);
    // Both times of an estimated break are the wearer's own from now on, also the one that they left as it was.
    const isEstimated = !gap.startIsKnown || !gap.endIsKnown || gap.grounds === 'imported';
    const parts: Part[] = isEstimated
      ? [...moved.filter(({ side }) => side === 'in'), { side: 'out', ...span }]
      : moved;
    return typedInLog(parts, gap.zone, ...moves.map(mended))(records, occasion);
  };
}

function wearThrough(records: Records, [before, gap, after]: Neighbours, now: Instant): Edit {
  if (!before?.session) return storeWear({ from: gap.start, to: gap.end }, gap.zone);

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
    const { end, zone, startIsKnown, endIsKnown } = neighbours[1];
    // A break within a guess has no Out to overrule. The other breaks, and the second In that they rest on, stay.
    const isTapped = startIsKnown && endIsKnown && sessionsAt(records, start).length === 0;
    // The In that ended it no longer marks a change, or it would imply the very break that has been removed.
    const settleTaps: Edit = (edited) =>
      tapsSince(edited, start).flatMap((tap) => {
        if (tap.at <= end && tap.data.source === 'estimate') return overrule(tap);
        return isTapped && tap.at === end && tap.side === 'in' ? quieten(tap) : [];
      });
    const joins = isTapped ? [wearThrough(records, neighbours, occasion.now)] : [];
    return typedInLog([{ side: 'in', from: start, to: end }], zone, ...joins, settleTaps)(records, occasion);
  };
}
