import { type Edit, Refusal } from '../records/context';
import { HOUR, type Instant } from '../time/units';
import type { Stretch } from './day';
import { addByHand } from './edits';
import { isOutMarker, sessionsWithin, type WearHistory } from './history';

/** A gap up to this long is taken for a real break. A longer one looks like a missed tap. */
const LONGEST_MEAL = 3 * HOUR;

type WithHistory = { history: WearHistory };

/** The parts of a stretch that are left without the others, in order. */
function stretchesLeft(whole: Stretch, removed: Stretch[]): Stretch[] {
  const left: Stretch[] = [];
  let from = whole.from;
  for (const gap of [...removed].sort((a, b) => a.from - b.from)) {
    left.push({ from, to: Math.min(gap.from, whole.to) });
    from = Math.max(from, gap.to);
  }
  return [...left, { from, to: whole.to }].filter((stretch) => stretch.from < stretch.to);
}

/** The parts of a stretch, up to now, that no session covers. */
export function withoutWear({ history }: WithHistory, { from, to }: Stretch, now: Instant): Stretch[] {
  const logged = sessionsWithin(history, from, to).filter((session) => !isOutMarker(session));
  const taken = logged.map(({ start, end }) => ({ from: start, to: end }));
  return stretchesLeft({ from, to: Math.min(to, now) }, taken);
}

export interface DayBounds {
  start: Instant;
  end: Instant;
}

/** The parts of a day that fall in a gap too long to be a break. */
export function missedOn(records: WithHistory, { start, end }: DayBounds, now: Instant): Stretch[] {
  const margin = LONGEST_MEAL + 1;
  return withoutWear(records, { from: start - margin, to: end + margin }, now)
    .filter(({ from, to }) => to - from > LONGEST_MEAL && from < end && to > start)
    .map(({ from, to }) => ({ from: Math.max(from, start), to: Math.min(to, end) }));
}

/** What filling in a day would add: its missed time, but for these breaks. The wear and breaks that it has stay. */
export function wearToFill(records: WithHistory, day: DayBounds, breaks: Stretch[], now: Instant): Stretch[] {
  return missedOn(records, day, now).flatMap((missed) => stretchesLeft(missed, breaks));
}

/** Wear that reaches the present is still in. */
export function fillWear(day: DayBounds, breaks: Stretch[]): Edit {
  return (records, occasion) => {
    const { now, newId } = occasion;
    const stretches = wearToFill(records, day, breaks, now);
    if (stretches.length === 0) throw new Refusal('There is no time left to fill in on this day.');
    const isNewest = (records.history.at(-1)?.start ?? now) <= now;
    return stretches.flatMap(({ from, to }) =>
      addByHand(records, occasion, newId(), { from, to: to === now && isNewest ? Infinity : to }),
    );
  };
}
