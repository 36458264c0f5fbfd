import type { LocalDate } from '../time/dates';
import { HOUR, type Instant, MINUTE } from '../time/units';
import { dayBounds, instantAt, type Zone } from '../time/zones';
import type { Stretch, WearDay } from './day';
import { missedOn, withoutWear } from './fill';
import type { Session } from './history';
import type { WearView } from './view';

export const USUAL_BREAK = 30 * MINUTE;
const MEALS = [8 * 60, 12 * 60 + 30, 19 * 60];
/** A mealtime this soon after a tapped Out is the meal that the tap was for. */
const SAME_MEAL = 2 * HOUR;

function longest<Item extends Stretch>(stretches: Item[]): Item | undefined {
  return [...stretches].sort((a, b) => b.to - b.from - (a.to - a.from))[0];
}

const wholeMinuteOf = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** What a new session's form opens with: the longest stretch of the date with no wear, ending on that same date. */
export function suggestedSession(view: WearView, date: LocalDate): Stretch {
  const { start, end } = dayBounds(date, view.deviceZone);
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, view.deviceZone);
  const free = longest(withoutWear(view, { from: start, to: end - MINUTE }, view.now)) ?? {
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

/** When the breaks of a day to fill in begin: at each tapped Out that no In followed, and at the mealtimes missed. */
export function suggestedMeals(view: WearView, day: WearDay, zone: Zone): Instant[] {
  const meals = MEALS.map((minuteOfDay) => instantAt({ date: day.date, minuteOfDay }, zone));
  return missedOn(view, dayBounds(day.date, zone), view.now).flatMap(({ from, to }) => {
    const tapped = day.breaks.some(({ start, before }) => start === from && before.data.outEventId) ? [from] : [];
    const earliest = tapped.length > 0 ? from + SAME_MEAL : from;
    return [...tapped, ...meals.filter((meal) => meal >= earliest && meal + USUAL_BREAK <= to)];
  });
}
