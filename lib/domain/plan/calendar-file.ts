/**
 * The changes as an RFC 5545 file. Ids are stable and the sequence grows, so importing a newer file moves the events
 * that an older one made, and cancels those that the treatment no longer has.
 */
import { t } from '../language';
import { MAX_CALENDAR_FILE_EVENTS, type Profile } from '../records/plan';
import { addDays } from '../time/dates';
import { type Instant, SECOND, toIso } from '../time/units';
import { CALENDAR_NAME, type ChangeEvent } from './change-events';

export type FiledEvents = NonNullable<Profile['calendarFileEvents']>;

/** The sequence counts seconds from here, as calendars keep it in 32 bits. */
const SEQUENCE_EPOCH = Date.UTC(2020, 0);

function compact(iso: string): string {
  return iso.replace(/[-:]|\.\d+/g, '');
}

function escaped(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

const MAX_LINE_BYTES = 75;

/** A long line goes on after a line break and a space. The limit is in bytes, and no character may be cut in two. */
function foldedLine(line: string): string {
  const encoder = new TextEncoder();
  let [text, bytes] = ['', 0];
  for (const character of line) {
    const { length } = encoder.encode(character);
    if (bytes + length > MAX_LINE_BYTES) [text, bytes] = [`${text}\r\n `, 1];
    text += character;
    bytes += length;
  }
  return text;
}

interface CalendarFile {
  content: string;
  /** Every event in it, to be given as `earlier` next time. */
  filed: FiledEvents;
}

export function calendarFile(
  events: readonly ChangeEvent[],
  earlier: FiledEvents,
  planId: string,
  now: Instant,
): CalendarFile {
  const wanted = new Set(events.map(({ key }) => key));
  const gone = earlier.filter(({ key }) => !wanted.has(key));
  const all = [...events, ...gone.map((event) => ({ ...event, title: t('Cancelled aligner change') }))];
  const entries = all.flatMap(({ key, date, title }) => [
    'BEGIN:VEVENT',
    `UID:${planId}-${key}@aligner-tracker`,
    `DTSTAMP:${compact(toIso(now))}`,
    `SEQUENCE:${Math.floor((now - SEQUENCE_EPOCH) / SECOND)}`,
    `DTSTART;VALUE=DATE:${compact(date)}`,
    `DTEND;VALUE=DATE:${compact(addDays(date, 1))}`,
    `SUMMARY:${escaped(title)}`,
    `STATUS:${wanted.has(key) ? 'CONFIRMED' : 'CANCELLED'}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ]);
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:-//${CALENDAR_NAME}//Aligner changes//EN`];
  return {
    content: [...header, ...entries, 'END:VCALENDAR', ''].map(foldedLine).join('\r\n'),
    filed: all.slice(0, MAX_CALENDAR_FILE_EVENTS).map(({ key, date }) => ({ key, date })),
  };
}
