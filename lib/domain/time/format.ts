import moment from 'moment';

import { currentLanguage, languageHabits, t } from '../language';
import { textWidth } from '../wording';
import { addDays, type LocalDate, type Weekday } from './dates';
import { HOUR, type Instant, MINUTE, SECOND, wholeMinutes } from './units';
import { isKnownZone, wallTimeAt, type Zone } from './zones';

/** What the device says about writing dates and times. Every screen formats through one of these. */
export interface Conventions {
  uses24Hours: boolean;
  monthFirst: boolean;
  firstWeekday: Weekday;
  /** Null where the device does not say. */
  decimalSeparator: string | null;
}

/** For text written away from a device, such as mail. */
export const NEUTRAL_CONVENTIONS: Conventions = {
  uses24Hours: true,
  monthFirst: false,
  firstWeekday: 1,
  decimalSeparator: null,
};

/** English has a pattern with the day first, and one with the month first. Any other language has one order, which `Intl` knows. */
const DATE_STYLES = {
  short: ['D MMM', 'MMM D', { day: 'numeric', month: 'short' }],
  withYear: ['D MMM YYYY', 'MMM D, YYYY', { day: 'numeric', month: 'short', year: 'numeric' }],
  withWeekday: ['ddd D MMM', 'ddd, MMM D', { weekday: 'short', day: 'numeric', month: 'short' }],
  withFullWeekday: ['dddd D MMM', 'dddd, MMM D', { weekday: 'long', day: 'numeric', month: 'short' }],
  long: ['dddd D MMMM', 'dddd, MMMM D', { weekday: 'long', day: 'numeric', month: 'long' }],
  weekday: ['ddd', 'ddd', { weekday: 'short' }],
  fullWeekday: ['dddd', 'dddd', { weekday: 'long' }],
  month: ['MMM', 'MMM', { month: 'short' }],
  monthAndYear: ['MMMM YYYY', 'MMMM YYYY', { month: 'long', year: 'numeric' }],
} satisfies Record<string, [dayFirst: string, monthFirst: string, byIntl: Intl.DateTimeFormatOptions]>;

/** Making one takes far longer than using it. */
const intlFormats = new Map<string, Intl.DateTimeFormat>();

function formatByIntl(utc: number, options: Intl.DateTimeFormatOptions): string {
  const { tag } = languageHabits();
  const key = tag + JSON.stringify(options);
  if (!intlFormats.has(key)) intlFormats.set(key, new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
  return intlFormats.get(key)!.format(utc);
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_STYLES, conventions: Conventions): string {
  const [dayFirst, monthFirst, byIntl] = DATE_STYLES[style];
  if (currentLanguage() !== 'en') return formatByIntl(Date.parse(date), byIntl);
  return moment.utc(Date.parse(date)).format(conventions.monthFirst ? monthFirst : dayFirst);
}

/** `Mon`, or `Monday` in full. */
export function formatWeekday(weekday: Weekday, style: 'weekday' | 'fullWeekday'): string {
  const aSunday = '2023-01-01';
  return formatDate(addDays(aSunday, weekday), style, NEUTRAL_CONVENTIONS);
}

/** `M` for a Monday. Not every language takes the first letter: in Chinese all seven share it. */
export function formatWeekdayInitial(date: LocalDate): string {
  if (currentLanguage() !== 'en') return formatByIntl(Date.parse(date), { weekday: 'narrow' });
  return formatDate(date, 'weekday', NEUTRAL_CONVENTIONS)[0];
}

/** `8 May`, with the year only when it is not this one. */
export function formatNearDate(date: LocalDate, today: LocalDate, conventions: Conventions): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear', conventions);
}

export function formatMinuteOfDay(minuteOfDay: number, conventions: Conventions): string {
  if (!conventions.uses24Hours && currentLanguage() !== 'en')
    return formatByIntl(minuteOfDay * MINUTE, { hour: 'numeric', minute: '2-digit', hour12: true });
  return moment.utc(minuteOfDay * MINUTE).format(conventions.uses24Hours ? 'HH:mm' : 'h:mm A');
}

export function formatTime(instant: Instant, zone: Zone, conventions: Conventions): string {
  return formatMinuteOfDay(wallTimeAt(instant, zone).minuteOfDay, conventions);
}

/** `America/New_York` reads `New York`. A zone that this release does not know is read as UTC, and named so. */
export function formatZone(zone: Zone): string {
  if (!isKnownZone(zone)) return 'UTC';
  return zone.startsWith('Etc/') ? zone : zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** For figures: `20 h 00 m`, `0 h 02 m`. */
export function formatDuration(ms: number): string {
  const minutes = wholeMinutes(ms);
  return t('{hours} h {minutes} m', { hours: Math.floor(minutes / 60), minutes: twoDigits(minutes % 60) });
}

/** The room that a day's total needs in this language: `22 h 00 min` is wider than `22 h 00 m`. */
export function durationWidth(fontSize: number): number {
  return textWidth(formatDuration(22 * HOUR), fontSize);
}

/** For sentences: `36 m`, `22 h`, `1 h 20 m`. */
export function formatBriefDuration(ms: number): string {
  const minutes = wholeMinutes(ms);
  if (minutes < 60) return t('{minutes} m', { minutes });
  return minutes % 60 === 0 ? t('{hours} h', { hours: minutes / 60 }) : formatDuration(ms);
}

/** For a break's timer, where `14:01` would read as a time of day: `14 m 01 s`, `1 h 12 m`. */
export function formatElapsed(ms: number): string {
  if (ms >= HOUR) return formatDuration(ms);
  return t('{minutes} m {seconds} s', { minutes: wholeMinutes(ms), seconds: twoDigits(Math.floor(ms / SECOND) % 60) });
}

/** For running timers: `7:12`, `1:07:12`. */
export function formatStopwatch(ms: number): string {
  const seconds = twoDigits(Math.floor(ms / SECOND) % 60);
  const minutes = wholeMinutes(ms) % 60;
  return ms < HOUR ? `${minutes}:${seconds}` : `${Math.floor(ms / HOUR)}:${twoDigits(minutes)}:${seconds}`;
}

/** Under this, a minute more or less is a large error, so a span keeps its exact length. */
const SHORT_SPAN = 10 * MINUTE;

/** The length to show beside two clock times, which hide their seconds: 12:30 to 19:00 is always 6 h 30 m. */
export function clockLength(from: Instant, to: Instant): number {
  return to - from < SHORT_SPAN ? to - from : (wholeMinutes(to) - wholeMinutes(from)) * MINUTE;
}
