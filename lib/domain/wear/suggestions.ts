import type { LocalDate } from '../time/dates';
import { HOUR, type Instant, MINUTE } from '../time/units';
import { dayBounds, instantAt, type Zone } from '../time/zones';
import type { Stretch, WearDay } from './day';
import { wearToFill } from './edits';
import type { Session } from './history';
import type { WearView } from './view';

const USUAL_BREAK = 30 * MINUTE;

function longest<Item extends Stretch>(stretches: Item[]): Item | undefined {
  return [...stretches].sort((a, b) => b.to - b.from - (a.to - a.from))[0];
}

const wholeMinuteOf = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** What a new session's form opens with: the longest stretch of the date with no wear, ending on that same date. */
export function suggestedSession(view: WearView, date: LocalDate): Stretch {
  const { start, end } = dayBounds(date, view.deviceZone);
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, view.deviceZone);
  const free = longest(wearToFill(view, { from: start, to: end - MINUTE }, [], view.now)) ?? {
    from: noon,
    to: noon + HOUR,
  };
  return { from: wholeMinuteOf(free.from), to: wholeMinuteOf(free.to) };
}

/** What a new break's form opens with: half an hour in the middle of a session's time on the day, or of the longest one's. */
export function suggestedBreak(view: WearView, day: WearDay, within?: Session): Stretch & { zone: Zone } {
  const parts = day.sessions
    .filter(({ session }) => !within || session.id === within.id)
    .map(({ session }) => ({
      from: Math.max(session.start, day.start),
      to: Math.min(session.end, day.end, view.now),
      zone: session.zone,
    }));
  const part = longest(parts) ?? { from: day.start, to: day.end, zone: view.deviceZone };
  const length = Math.max(MINUTE, wholeMinuteOf(Math.min(USUAL_BREAK, (part.to - part.from) / 3)));
  const from = wholeMinuteOf((part.from + part.to - length) / 2);
  return { from, to: from + length, zone: part.zone };
}
