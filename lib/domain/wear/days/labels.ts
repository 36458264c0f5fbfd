import { type Phrase, sentences, t } from '../../language';
import { daysBetween, type LocalDate } from '../../time/dates';
import { type Conventions, formatBriefDuration, formatDate, formatTime, formatZone } from '../../time/format';
import type { Span } from '../../time/spans';
import { DAY, type Instant, MINUTE } from '../../time/units';
import { dateAt, offsetAt, wallTimeAt, type Zone } from '../../time/zones';
import { type Break, isListed } from './breaks';
import type { WearDay } from './day';
import type { Grounds } from '../timeline/facts';
import type { Spell } from '../timeline/spells';
import { wasEditedInFirstRelease } from '../../records/history/old-formats';

export type Meal = 'breakfast' | 'lunch' | 'snack' | 'dinner';

export const MEAL_NAMES: Record<Meal, Phrase> = {
  breakfast: () => t('Breakfast'),
  lunch: () => t('Lunch'),
  snack: () => t('Between meals'),
  dinner: () => t('Dinner'),
};

/** Each meal's hours run from the one before it up to this minute of the day. */
const MEALS_UNTIL: [Meal, number][] = [
  ['snack', 5 * 60],
  ['breakfast', 10.5 * 60],
  ['lunch', 14.5 * 60],
  ['snack', 17 * 60],
  ['dinner', 21.5 * 60],
];

/** What a break at this time of day is most likely for. */
export function mealOf(at: Instant, zone: Zone): Meal {
  const { minuteOfDay } = wallTimeAt(at, zone);
  return MEALS_UNTIL.find(([, until]) => minuteOfDay < until)?.[0] ?? 'snack';
}

/** The time alone on `date`; with its weekday within a week of it, and with its date beyond that. */
export function timeSeenFrom(date: LocalDate, instant: Instant, zone: Zone, conventions: Conventions): string {
  const own = dateAt(instant, zone);
  const time = formatTime(instant, zone, conventions);
  if (own === date) return time;
  return `${formatDate(own, Math.abs(daysBetween(date, own)) < 7 ? 'weekday' : 'short', conventions)} ${time}`;
}

/** `Sun 21:40 – 07:30`, in the zone that the session was recorded in. */
export function sessionTimes(session: Span & { zone: Zone }, date: LocalDate, conventions: Conventions): string {
  const time = (at: Instant): string => timeSeenFrom(date, at, session.zone, conventions);
  const from = time(session.from);
  return session.to === Infinity ? t('{from} – still in', { from }) : `${from} – ${time(session.to)}`;
}

/** `Berlin time`, or null where the device is in the same zone. */
export function foreignZoneName(zone: Zone, deviceZone: Zone): string | null {
  return zone === deviceZone ? null : t('{zone} time', { zone: formatZone(zone), context: 'time zone' });
}

const ORIGINS: Partial<Record<Grounds, Phrase>> = {
  typed: () => t('Added by hand'),
  imported: () => t('Imported'),
  answered: () => t('Estimated'),
  assumed: () => t('Estimated'),
};

/** Null for wear that was simply tapped. */
export function sessionOrigin({ grounds, session }: Spell): string | null {
  const isEdited = session && (session.data.edited || wasEditedInFirstRelease(session.data));
  if (session?.data.source === 'manual' && grounds !== 'answered') return t('Added by hand');
  return ORIGINS[grounds]?.() ?? (isEdited ? t('Edited') : null);
}

/** Which of a break's times nobody tapped or typed, or null if both are known. */
export function breakDoubt({ kind, startIsKnown, endIsKnown }: Break): string | null {
  if (kind !== 'estimated') return null;
  if (startIsKnown === endIsKnown) return t('estimated');
  return startIsKnown ? t('end estimated') : t('start estimated');
}

/** Why a day is not 24 hours long, or null when it is. */
export function oddLengthNote(day: WearDay): string | null {
  const { oddLength, startZone, endZone, elsewhereMs } = day;
  if (!oddLength) return null;
  const length = formatBriefDuration(day.to - day.from);
  if (oddLength === 'travel') {
    const [from, to] = [formatZone(startZone), formatZone(endZone)];
    return sentences(
      t('This day is {duration} long, with travel from {from} to {to} time.', { duration: length, from, to }),
      elsewhereMs >= MINUTE &&
        t('{duration} of it counts on another date.', { duration: formatBriefDuration(elsewhereMs) }),
    );
  }
  const wentBack = offsetAt(day.from - DAY, startZone) > offsetAt(day.to, startZone);
  return wentBack
    ? t('This day is {duration} long, as the clocks go back.', { duration: length })
    : t('This day is {duration} long, as the clocks go forward.', { duration: length });
}

/** An axis label: `18`, or `6 PM`. */
export function hourLabel(hour: number, conventions: Conventions): string {
  if (conventions.uses24Hours) return String(hour);
  const onDial = hour % 12 || 12;
  return hour % 24 < 12 ? t('{hour} AM', { hour: onDial }) : t('{hour} PM', { hour: onDial });
}

/** `12:30 to 13:05`, for each break of a day. */
export function spokenBreaks({ breaks }: WearDay, conventions: Conventions): string[] {
  return breaks.filter(isListed).map(({ onDay, zone }) => {
    const [from, to] = [onDay.from, onDay.to].map((at) => formatTime(at, zone, conventions));
    return t('{from} to {to}', { from, to });
  });
}

/** What a screen reader says for a day's timeline. */
export function spokenTimeline(day: WearDay, conventions: Conventions): string {
  const spoken = spokenBreaks(day, conventions);
  const out =
    spoken.length === 0
      ? t('No breaks.')
      : t('{breaks, plural, one {# break} other {# breaks}}: {times}.', {
          breaks: spoken.length,
          times: spoken.join(', '),
        });
  return sentences(t('Timeline. Worn {duration}.', { duration: formatBriefDuration(day.wornMs) }), out);
}
