import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addDays, type LocalDate } from '@/lib/domain/time/dates';
import { SECOND } from '@/lib/domain/time/units';
import { dateAt, dayBounds, type Zone } from '@/lib/domain/time/zones';

import { readZone } from '../region/locale';

export type CalendarAccess = 'granted' | 'denied' | 'unasked';

interface DayEvent {
  date: LocalDate;
  title: string;
  notes: string;
}

export interface SavedEvent extends DayEvent {
  id: string;
  allDay: boolean;
  /** What the wearer may have added, which an update would otherwise erase. */
  additions: Pick<Calendar.Event, 'alarms' | 'location'>;
}

const COLOUR = '#5B7A3E';
/** EventKit cuts a search off after four years. */
const SEARCH_DAYS = 1400;

function accessOf({ granted, status }: Calendar.PermissionResponse): CalendarAccess {
  return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';
}

export async function readCalendarAccess(): Promise<CalendarAccess> {
  return accessOf(await Calendar.getCalendarPermissionsAsync());
}

export async function requestCalendarAccess(): Promise<CalendarAccess> {
  return accessOf(await Calendar.requestCalendarPermissionsAsync());
}

export async function calendarsNamed(title: string): Promise<string[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.title === title && calendar.allowsModifications).map(({ id }) => id);
}

/** The default account may be one that takes no new calendars, and a local calendar is hidden while iCloud is on. */
async function iosSourceId(): Promise<string | undefined> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const iCloud = calendars.find(({ source }) => source.type === Calendar.SourceType.CALDAV && source.name === 'iCloud');
  if (iCloud) return iCloud.source.id;
  return (await Calendar.getSourcesAsync()).find(({ type }) => type === Calendar.SourceType.LOCAL)?.id;
}

export async function createCalendar(title: string): Promise<string> {
  const details: Partial<Calendar.Calendar> =
    Platform.OS === 'ios'
      ? { entityType: Calendar.EntityTypes.EVENT, sourceId: await iosSourceId() }
      : {
          name: title,
          source: { isLocalAccount: true, name: title, type: Calendar.SourceType.LOCAL },
          ownerAccount: title,
          accessLevel: Calendar.CalendarAccessLevel.OWNER,
          isVisible: true,
          isSynced: true,
        };
  return Calendar.createCalendarAsync({ title, color: COLOUR, ...details });
}

/** Android keeps an all-day event between UTC midnights. iOS keeps it between those of the zone that the phone is in. */
function allDayZone(): Zone {
  return Platform.OS === 'android' ? 'UTC' : readZone();
}

function savedEvent(event: Calendar.Event): SavedEvent {
  const { id, title, notes, allDay, alarms, location } = event;
  const date = dateAt(new Date(event.startDate).getTime(), allDayZone());
  return { id, date, title, notes: notes ?? '', allDay, additions: { alarms: alarms ?? [], location: location ?? '' } };
}

/** Android leaves out the events of a calendar that the wearer has hidden. */
export async function eventsBetween(calendarIds: string[], first: LocalDate, last: LocalDate): Promise<SavedEvent[]> {
  const found = new Map<string, SavedEvent>();
  // Searches overlap, as Android finds only the events that lie wholly inside one.
  for (let from = first; calendarIds.length > 0 && from <= last; from = addDays(from, SEARCH_DAYS - 2)) {
    const events = await Calendar.getEventsAsync(calendarIds, new Date(from), new Date(addDays(from, SEARCH_DAYS)));
    for (const event of events) found.set(event.id, savedEvent(event));
  }
  return [...found.values()];
}

/** Null if it has been deleted. */
export async function eventById(id: string): Promise<SavedEvent | null> {
  try {
    return savedEvent(await Calendar.getEventAsync(id));
  } catch (error) {
    if ((error as { code?: string }).code?.endsWith('EVENT_NOT_FOUND')) return null;
    throw error;
  }
}

function nativeEvent({ date, title, notes }: DayEvent): Partial<Calendar.Event> {
  const { from, to } = dayBounds(date, allDayZone());
  // On iOS an end at midnight takes in the next day as well.
  const times =
    Platform.OS === 'android'
      ? { endDate: new Date(to), timeZone: 'UTC', endTimeZone: 'UTC' }
      : { endDate: new Date(to - SECOND) };
  return { title, notes, allDay: true, availability: Calendar.Availability.FREE, startDate: new Date(from), ...times };
}

export function createEvent(calendarId: string, event: DayEvent): Promise<string> {
  return Calendar.createEventAsync(calendarId, nativeEvent(event));
}

export function updateEvent(event: SavedEvent): Promise<string> {
  return Calendar.updateEventAsync(event.id, { ...event.additions, ...nativeEvent(event) });
}

export function deleteEvent(id: string): Promise<void> {
  return Calendar.deleteEventAsync(id);
}
