import {
  calendarsNamed,
  createCalendar,
  createEvent,
  deleteEvent,
  eventById,
  eventsBetween,
  type SavedEvent,
  updateEvent,
} from '@/lib/device/alerts/calendar';
import { t } from '@/lib/domain/language';
import { CALENDAR_NAME, type ChangeEvent } from '@/lib/domain/plan/change-events';
import { addDays } from '@/lib/domain/time/dates';
import { dateAt } from '@/lib/domain/time/zones';

/** Whose events may be in the calendar. It is stored apart from their records, so that it outlasts a sign-out. */
export interface Claim {
  userId: string;
  ids: string[];
  /** The titles that the app last wrote, perhaps in another language. Any other is the wearer's own, and stays. */
  titles?: string[];
}

/** How far either side of today and of the wanted dates to look for events whose ids were lost, as in a reinstall. */
const SEARCH_MARGIN_DAYS = 730;
const MARK = /\[aligner-tracker (\w{8}) ([\w.]+)\]/;

/** An id can come to name another event, so only this mark in its notes says that one is ours, and whose. */
function notesFor(userId: string, key: string): string {
  return `${t('Kept up to date by Aligner Tracker.')} [aligner-tracker ${userId.slice(0, 8)} ${key}]`;
}

function markedKey({ notes }: SavedEvent, userId: string): string | null {
  const mark = MARK.exec(notes);
  return mark && userId.startsWith(mark[1]) ? mark[2] : null;
}

/** The known ids come first, and reach events in a hidden calendar or moved to another one. */
async function candidates(events: ChangeEvent[], calendarIds: string[], knownIds: string[]): Promise<SavedEvent[]> {
  const dates = [dateAt(Date.now(), 'UTC'), ...events.map(({ date }) => date)].sort();
  const [first, last] = [addDays(dates[0], -SEARCH_MARGIN_DAYS), addDays(dates[dates.length - 1], SEARCH_MARGIN_DAYS)];
  const listed = new Map((await eventsBetween(calendarIds, first, last)).map((it) => [it.id, it]));
  const known = await Promise.all(knownIds.map((id) => listed.get(id) ?? eventById(id)));
  return [...new Set([...known, ...listed.values()])].filter((event) => event !== null);
}

/** Leaves exactly one event for each change, and gives their ids. It writes nothing where all is as wanted. */
export async function showEvents(events: ChangeEvent[], claim: Claim): Promise<string[]> {
  const { userId } = claim;
  const calendarIds = await calendarsNamed(CALENDAR_NAME);
  const missing = new Map(events.map((event) => [event.key, event]));
  const ids: string[] = [];

  for (const saved of await candidates(events, calendarIds, claim.ids)) {
    const key = markedKey(saved, userId);
    if (key === null) continue;
    const wanted = missing.get(key);
    missing.delete(key);
    if (!wanted) {
      await deleteEvent(saved.id);
      continue;
    }
    const title = claim.titles?.includes(saved.title) ? wanted.title : saved.title;
    const isAsWanted = saved.allDay && saved.date === wanted.date && saved.title === title;
    ids.push(isAsWanted ? saved.id : await updateEvent({ ...saved, date: wanted.date, title }));
  }

  for (const { key, date, title } of missing.values()) {
    calendarIds[0] ??= await createCalendar(CALENDAR_NAME);
    ids.push(await createEvent(calendarIds[0], { date, title, notes: notesFor(userId, key) }));
  }
  return ids;
}
