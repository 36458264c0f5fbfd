// What the wear log can do to sessions and breaks.
import { t } from '../../language';
import { type Edit, type Records, Refusal } from '../../records/records';
import { inSequence } from '../../records/with-changes';
import type { Conventions } from '../../time/format';
import { type Span, spansLeft } from '../../time/spans';
import { type Instant, MINUTE } from '../../time/units';
import type { Zone } from '../../time/zones';
import { mended } from '../taps/mend';
import { overrule, quieten, sessionChange, tapsSince } from '../taps/standing';
import { impliedTap } from '../taps/taps';
import { LEFT_RUNNING } from '../timeline/facts';
import { type Part, vouchedIfLong } from '../timeline/notes';
import { type Spell, spellsAround, wearWithin } from '../timeline/spells';
import { fromView, type WearView } from '../view';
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
function withLeftovers(view: WearView, { from, to }: Spell): Span {
  const leftovers = spellsAround(view, from, Math.min(to, view.now)).filter(
    (spell) => spell.side === 'out' && spell.grounds === 'imported-total',
  );
  return {
    from: leftovers.find((spell) => spell.to === from)?.from ?? from,
    to: leftovers.find((spell) => spell.from === to)?.to ?? to,
  };
}

function retime(view: WearView, spell: Spell, span: Span, zone: Zone): Edit {
  const { from, to, session } = spell;
  const setZone: Edit = ({ WearSession }) => {
    const data = session && WearSession.get(session.id)?.data;
    return data ? [sessionChange(session.id, { ...data, startTz: zone })] : [];
  };
  // Moved edge by edge to another day, it would sweep over the sessions in between, and overrule their taps.
  const movesAway = span.from >= to || span.to <= from;
  const moves = movesAway
    ? [cutFrom(spell, spell), storeWear(span, zone)]
    : [moveEdge('in', from, span.from), moveEdge('out', to, span.to)];
  const parts: Part[] =
    spell.grounds === 'imported-total'
      ? [
          { ...span, side: 'in' },
          ...spansLeft(withLeftovers(view, spell), [span]).map((left): Part => ({ side: 'out', ...left })),
        ]
      : partsMoved('in', spell, span);
  return typedInLog(parts, zone, ...moves.map(mended), setZone);
}

/** Adds a session, or changes the times of one. */
export function saveSession(times: SessionTimes, conventions: Conventions, longIsConfirmed = false): Edit {
  return fromView((view) => {
    const existing = times.id ? mustFindWear(view, times.id) : null;
    const zone = times.zone ?? existing?.zone ?? view.deviceZone;
    if (existing?.from === times.from && existing.to === times.to && existing.zone === zone) return () => [];
    const check = checkSession(view, times, conventions);
    if (check.problem) throw new Refusal(check.message);
    if (check.isLong && !longIsConfirmed) throw new Refusal(t('That is over 24 hours. Confirm it to save it.'));

    const { span } = check;
    const worn: Part = { ...span, side: 'in' };
    return inSequence(
      existing ? retime(view, existing, span, zone) : typedInLog([worn], zone, storeWear(span, zone)),
      vouchedIfLong({ ...worn, to: Math.min(span.to, view.now) }, zone),
    );
  });
}

function takeOut(worn: Spell[], span: Span, ...more: Edit[]): Edit {
  return typedInLog([{ ...span, side: 'out' }], worn[0].zone, ...worn.map((spell) => cutFrom(spell, span)), ...more);
}

export function deleteSession(id: string): Edit {
  return fromView((view) => {
    const spell = findWear(view, id);
    return spell ? takeOut([spell], withLeftovers(view, spell)) : () => [];
  });
}

function checkBreak({ from, to }: Span, now: Instant): void {
  if (to <= from) throw new Refusal(t('The break must end after it starts.'));
  if (from > now || (to > now && to !== Infinity)) {
    throw new Refusal(t('That break ends in the future. If they are still out, tap Out on Today and change its time.'));
  }
}

/** Takes a span out of whatever wear covers it, which splits a session that covers it all. */
export function addBreak(span: Span): Edit {
  return fromView((view) => {
    checkBreak(span, view.now);
    const worn = wearWithin(view, span);
    if (worn.length === 0) throw new Refusal(t('No wear is logged at that time, so it is already a break.'));
    const [{ session, from, zone }] = worn;
    const edges = session
      ? []
      : [impliedTap('out', span.from, zone, from, 'estimate'), impliedTap('in', span.to, zone, from, 'estimate')];
    return takeOut(worn, span, ...edges);
  });
}

type Neighbours = [before: Spell | undefined, gap: Spell, after: Spell | undefined];

/** The spell of time out that begins at `start`, between its neighbours. */
function breakFrom(view: WearView, start: Instant): Neighbours {
  const isIt = (spell: Spell): boolean => spell.side === 'out' && spell.from === start;
  const found = spellsAround(view, start, start + 1).find(isIt);
  if (!found) throw new Refusal(changedSince());
  const spells = spellsAround(view, start, Math.min(found.to, view.now) + 1);
  const index = spells.findIndex(isIt);
  return [spells[index - 1], spells[index], spells[index + 1]];
}

/** Gives other times to the break that begins at `start`. One that is still running has Infinity for its end. */
export function moveBreak(start: Instant, span: Span): Edit {
  return fromView((view) => {
    checkBreak(span, view.now);
    const [before, gap, after] = breakFrom(view, start);
    const isInTheWay = (spell: Spell | undefined): spell is Spell => spell?.side === 'in' || spell?.side === 'out';
    if (
      (isInTheWay(before) && span.from - before.from < MINUTE) ||
      (isInTheWay(after) && after.to - span.to < MINUTE) ||
      (after?.side === 'out' && span.to > after.from)
    ) {
      throw new Refusal(t('That runs into another break. Change or remove that one first.'));
    }
    if (gap.to === Infinity && span.to !== Infinity) throw new Refusal(changedSince());
    const moves = [moveEdge('out', gap.from, span.from), moveEdge('in', gap.to, span.to)];
    // Moved past its old end, the break's end must go first, or the wear on its two sides would overlap.
    if (span.from >= gap.to) moves.reverse();
    // Moved clear of where it was, it passes over wear, which stays wear.
    const was = { from: Math.min(gap.from, span.to), to: Math.max(gap.to, span.from) };
    const moved = partsMoved('out', was, span);
    // Both times of an estimated break are the wearer's own from now on, also the one that they left as it was.
    const isEstimated = !gap.startIsKnown || !gap.endIsKnown || gap.grounds === 'imported';
    const parts: Part[] = isEstimated
      ? [...moved.filter(({ side }) => side === 'in'), { ...span, side: 'out' }]
      : moved;
    return typedInLog(parts, gap.zone, ...moves.map(mended));
  });
}

function wearThrough(records: Records, [before, gap, after]: Neighbours, now: Instant): Edit {
  if (!before?.session) return storeWear(gap, gap.zone);

  const first = sessionsAt(records, before.from);
  // A session has one zone, and one over 24 hours would need confirming, so such pairs only meet.
  const joins =
    after?.session && after.zone === before.zone && Math.min(after.to, now) - before.from <= LEFT_RUNNING.in;
  const piece = { id: first[0].id, base: first[0].data, from: before.from, to: joins ? after.to : gap.to };
  return replaceSessions(joins ? [...first, ...sessionsAt(records, after.from)] : first, [piece]);
}

/** "I wore them": the break that begins at `start` becomes wear. After the last one, they are still in. */
export function removeBreak(start: Instant): Edit {
  return fromView((view, records) => {
    const neighbours = breakFrom(view, start);
    const { to, zone, startIsKnown, endIsKnown } = neighbours[1];
    // A break within a guess has no Out to overrule. The other breaks, and the second In that they rest on, stay.
    const isTapped = startIsKnown && endIsKnown && sessionsAt(records, start).length === 0;
    // The In that ended it no longer marks a change, or it would imply the very break that has been removed.
    const settleTaps: Edit = (edited) =>
      tapsSince(edited, start).flatMap((tap) => {
        if (tap.at <= to && tap.data.source === 'estimate') return overrule(tap);
        return isTapped && tap.at === to && tap.side === 'in' ? quieten(tap) : [];
      });
    const joins = isTapped ? [wearThrough(records, neighbours, view.now)] : [];
    return typedInLog([{ side: 'in', from: start, to }], zone, ...joins, settleTaps);
  });
}
