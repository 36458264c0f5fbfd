// What the log's forms open with.
import { firstIndexWhere } from '../../search';
import type { LocalDate } from '../../time/dates';
import type { Span } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import { dayBounds, instantAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import type { WearDay } from '../days/day';
import { edgesOf } from '../days/edges';
import { longest, missedOn, stretchesLeft, withoutWear } from '../fill';
import { habitsAround, PLAIN_BREAK, usualBreaksIn } from '../timeline/habits';
import type { Session } from '../../records/history/history';
import type { WearView } from '../view';

const wholeMinuteOf = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** Where the wearer most likely was on a date: where the sessions around it were recorded, and not where they are now. */
export function zoneAround({ history, now, deviceZone, today }: WearView, date: LocalDate): Zone {
  if (date >= today) return deviceZone;
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, deviceZone);
  const index = firstIndexWhere(history, ({ start }) => start > noon);
  const [before, after]: (Session | undefined)[] = [history[index - 1], history[index]];
  // People stay where they were until a tap says otherwise, so the session before is preferred unless it is much further off.
  const isBeforeNearer = before && noon - before.end - 2 * DAY <= (after?.start ?? now) - noon;
  return isBeforeNearer ? before.zone : (after?.zone ?? deviceZone);
}

/** What a new session's form opens with: the usual night, or the longest stretch of the date with no wear. */
export function suggestedSession(view: WearView, date: LocalDate, zone: Zone): Span {
  const { start, end } = edgesOf(view.treatment, date, zone);
  const whole = { from: start, to: end - MINUTE };
  const likely = treatmentOn(view.treatment, date).byNight
    ? stretchesLeft(whole, habitsAround(view, date).outsOn(date, zone))
    : [whole];
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, zone);
  const free = longest(likely.flatMap((part) => withoutWear(view, part, view.now))) ?? { from: noon, to: noon + HOUR };
  return { from: wholeMinuteOf(free.from), to: wholeMinuteOf(free.to) };
}

/** What a new break's form opens with: half an hour in the middle of a session's time on the day, or of the longest one's. */
export function suggestedBreak(view: WearView, day: WearDay, within?: Session): Span & { zone: Zone } {
  const parts = day.sessions
    .filter(({ session }) => !within || session.id === within.id)
    .map(({ session }) => ({
      from: Math.max(session.start, day.start),
      to: Math.min(session.end, day.end, view.now),
      zone: session.zone,
    }));
  const part = longest(parts) ?? { from: day.start, to: day.end, zone: view.deviceZone };
  const length = Math.max(MINUTE, wholeMinuteOf(Math.min(PLAIN_BREAK, (part.to - part.from) / 3)));
  const from = wholeMinuteOf((part.from + part.to - length) / 2);
  return { from, to: from + length, zone: part.zone };
}

/** The breaks that a day to fill in most likely had. */
export function suggestedBreaks(view: WearView, day: WearDay, zone: Zone): Span[] {
  const habits = habitsAround(view, day.date);
  return missedOn(view, dayBounds(day.date, zone), view.now).flatMap((missed) => {
    const beganWithOut = day.breaks.some(({ start, before }) => start === missed.from && before.data.outEventId);
    return usualBreaksIn(habits, { ...missed, dates: [day.date], zone, beganWith: beganWithOut ? 'out' : null });
  });
}
