import { addDays, type LocalDate } from '../time/dates';
import { type Instant, toIso, wholeMinutes } from '../time/units';
import type { Schedule } from './schedule';

export const CALENDAR_NAME = 'Aligner Tracker';

/** An all-day entry for another calendar. */
export interface ChangeEvent {
  /** The aligner that starts. */
  number: number;
  date: LocalDate;
  title: string;
}

export function changeEvents(schedule: Schedule): ChangeEvent[] {
  return schedule
    .slice(1)
    .map(({ number, startDate }) => ({ number, date: startDate, title: `Change to aligner ${number}` }));
}

function compact(iso: string): string {
  return iso.replace(/[-:]|\.\d+/g, '');
}

/** An RFC 5545 file. Ids are stable and the sequence grows, so importing a newer file moves the events it made before. */
export function changeEventsFile(events: readonly ChangeEvent[], planId: string, now: Instant): string {
  const entries = events.flatMap(({ number, date, title }) => [
    'BEGIN:VEVENT',
    `UID:${planId}-${number}@aligner-tracker`,
    `DTSTAMP:${compact(toIso(now))}`,
    `SEQUENCE:${wholeMinutes(now)}`,
    `DTSTART;VALUE=DATE:${compact(date)}`,
    `DTEND;VALUE=DATE:${compact(addDays(date, 1))}`,
    `SUMMARY:${title}`,
    'TRANSP:TRANSPARENT',
    'END:VEVENT',
  ]);
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:-//${CALENDAR_NAME}//Aligner changes//EN`];
  return [...header, ...entries, 'END:VCALENDAR', ''].join('\r\n');
}
