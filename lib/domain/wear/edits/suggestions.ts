// What the log's forms open with.
import type { Session } from '../../records/history/sessions';
import { firstIndexWhere } from '../../search';
import type { LocalDate } from '../../time/dates';
import { longest, overlapOf, type Span, spansLeft } from '../../time/spans';
import { DAY, HOUR, type Instant, MINUTE } from '../../time/units';
import { instantAt, type Zone } from '../../time/zones';
import { treatmentOn } from '../../treatment/day';
import type { WearDay } from '../days/day';
import { edgesOf } from '../days/edges';
import { usualBreaksLeft } from '../days/outlook';
import { habitsBefore, PLAIN_BREAK } from '../timeline/habits';
import { wearWithin } from '../timeline/spells';
import type { WearView } from '../view';

const wholeMinuteOf = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** Where the wearer most likely was on a date: where the sessions around it were recorded, and not where they are now. */
export function zoneAround({ history: { sessions }, now, deviceZone, today }: WearView, date: LocalDate): Zone {
  if (date >= today) return deviceZone;
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, deviceZone);
  const index = firstIndexWhere(sessions, ({ from }) => from > noon);
  const [before, after]: (Session | undefined)[] = [sessions[index - 1], sessions[index]];
  // People stay where they were until a tap says otherwise, so the session before is preferred unless it is much further off.
  const isBeforeNearer = before && noon - before.to - 2 * DAY <= (after?.from ?? now) - noon;
  return isBeforeNearer ? before.zone : (after?.zone ?? deviceZone);
}

/** What a new session's form opens with: the usual night, or the longest part of the date with no wear. */
export function suggestedSession(view: WearView, date: LocalDate): Span & { zone: Zone } {
  const zone = zoneAround(view, date);
  const day = edgesOf(view.treatment, date, zone);
  const { byNight } = treatmentOn(view.treatment, date);
  const likely = byNight ? habitsBefore(view, day.from).nightOn(date, zone) : { ...day, to: day.to - MINUTE };
  const noon = instantAt({ date, minuteOfDay: 12 * 60 }, zone);
  const free = longest(spansLeft({ ...likely, to: Math.min(likely.to, view.now) }, wearWithin(view, day)));
  const { from, to } = free ?? { from: noon, to: noon + HOUR };
  return { from: wholeMinuteOf(from), to: wholeMinuteOf(to), zone };
}

/** The break that was most likely taken and not tapped: the latest usual one that lies in wear and is over by now. */
export function likeliestMissedBreak(view: WearView, day: WearDay): Span | undefined {
  const isWorn = (meal: Span): boolean => spansLeft(meal, day.worn).length === 0;
  return usualBreaksLeft(view, day).findLast(isWorn);
}

/** What a new break's form opens with: the likeliest one, or else half an hour in the midst of waking wear. */
export function suggestedBreak(view: WearView, day: WearDay): Span & { zone: Zone } {
  const missed = likeliestMissedBreak(view, day);
  if (missed) return { ...missed, zone: day.endZone };
  const waking = { from: day.from + 7 * HOUR, to: day.to - 2 * HOUR };
  const awake = day.worn.map((span) => overlapOf(span, waking)).filter(({ from, to }) => to - from >= PLAIN_BREAK);
  const part = (day.date === view.currentDate ? awake.at(-1) : longest(awake)) ?? day.worn.at(-1) ?? waking;
  const length = Math.max(MINUTE, wholeMinuteOf(Math.min(PLAIN_BREAK, (part.to - part.from) / 3)));
  const from = wholeMinuteOf((part.from + part.to - length) / 2);
  return { from, to: from + length, zone: day.endZone };
}
