import { getCalendars as regionCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { addDays } from '@/lib/domain/time/dates';
import { DAY, SECOND, toIso } from '@/lib/domain/time/units';
import { dateAt, dayBounds } from '@/lib/domain/time/zones';

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };
export const SourceType = { LOCAL: 'local', CALDAV: 'caldav' };
export const CalendarAccessLevel = { OWNER: 'owner' };
export const Availability = { FREE: 'free' };

const LOCAL_SOURCE = { id: 'source-local', type: 'local', name: 'Default' };
/** The default account on this iPhone, which takes no new calendars. */
const MAIL_SOURCE = { id: 'source-mail', type: 'caldav', name: 'Work' };
const LONGEST_IOS_SEARCH = 4 * 365 * DAY;

const fresh = () => ({
  status: 'undetermined',
  /** What the wearer answers when the system asks. */
  answer: 'granted',
  calendars: [{ id: 'work', title: 'Work', source: MAIL_SOURCE, allowsModifications: true, isVisible: true }],
  events: [],
  writes: 0,
  writesBeforeFailure: Infinity,
  lastId: 0,
});

/** The phone's calendar store, and its permission. */
export const deviceCalendar = fresh();

export function reset() {
  Object.assign(deviceCalendar, fresh());
}

const isAndroid = () => Platform.OS === 'android';
const allDayZone = () => (isAndroid() ? 'UTC' : regionCalendars()[0].timeZone);

function needPermission() {
  if (deviceCalendar.status !== 'granted') throw new Error('CALENDAR permission is required to do this operation.');
}

function write() {
  needPermission();
  if (deviceCalendar.writesBeforeFailure-- <= 0) throw new Error('The calendar store could not be saved.');
  deviceCalendar.writes += 1;
}

const permission = () => ({ status: deviceCalendar.status, granted: deviceCalendar.status === 'granted' });

export async function getCalendarPermissionsAsync() {
  return permission();
}

export async function requestCalendarPermissionsAsync() {
  if (deviceCalendar.status === 'undetermined') deviceCalendar.status = deviceCalendar.answer;
  return permission();
}

export async function getCalendarsAsync(entityType) {
  needPermission();
  if (!isAndroid() && entityType !== 'event') throw new Error('REMINDERS permission is required to do this operation.');
  return deviceCalendar.calendars.map((calendar) => ({ ...calendar }));
}

export async function getSourcesAsync() {
  if (isAndroid()) throw new Error('Calendar.getSourcesAsync is not available on android');
  return [MAIL_SOURCE, LOCAL_SOURCE];
}

export async function createCalendarAsync(details) {
  write();
  const required = isAndroid() ? ['name', 'title', 'source', 'color', 'ownerAccount', 'accessLevel'] : ['entityType'];
  for (const field of required) if (!details[field]) throw new Error(`New calendars require \`${field}\``);
  if (!isAndroid() && details.sourceId !== LOCAL_SOURCE.id)
    throw new Error('That account does not allow calendars to be added or removed.');
  const id = String((deviceCalendar.lastId += 1));
  const isVisible = !isAndroid() || Boolean(details.isVisible);
  deviceCalendar.calendars.push({
    id,
    title: details.title,
    source: LOCAL_SOURCE,
    allowsModifications: true,
    isVisible,
  });
  return id;
}

/** An all-day event is kept as its first and last date, which is what a calendar app shows. */
function datesOf({ allDay, startDate, endDate, timeZone }) {
  if (!allDay) throw new Error('This fake holds all-day events only.');
  const [start, end] = [new Date(startDate).getTime(), new Date(endDate).getTime()];
  if (isAndroid() && (timeZone !== 'UTC' || start % DAY !== 0 || end % DAY !== 0))
    throw new Error('An all-day event needs UTC midnights and the UTC zone.');
  return { first: dateAt(start, allDayZone()), last: dateAt(isAndroid() ? end - 1 : end, allDayZone()) };
}

function serialised({ first, last, ...event }) {
  const end = dayBounds(addDays(last, 1), allDayZone()).from - (isAndroid() ? 0 : SECOND);
  return { ...event, allDay: true, startDate: toIso(dayBounds(first, allDayZone()).from), endDate: toIso(end) };
}

function storedEvent(id) {
  const event = deviceCalendar.events.find((candidate) => candidate.id === id);
  if (event) return event;
  const code = isAndroid() ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND';
  throw Object.assign(new Error(`Event with id ${id} could not be found`), { code });
}

export async function getEventsAsync(calendarIds, from, to) {
  needPermission();
  if (calendarIds.length === 0) throw new Error('getEventsAsync must be called with a non-empty array of calendarIds');
  const searched = deviceCalendar.calendars
    .filter(({ id, isVisible }) => calendarIds.includes(id) && (isVisible || !isAndroid()))
    .map(({ id }) => id);
  const until = toIso(isAndroid() ? to.getTime() : Math.min(to.getTime(), from.getTime() + LONGEST_IOS_SEARCH));
  return deviceCalendar.events
    .filter(({ calendarId }) => searched.includes(calendarId))
    .map(serialised)
    .filter(({ startDate, endDate }) =>
      isAndroid()
        ? startDate >= from.toISOString() && endDate <= until
        : endDate > from.toISOString() && startDate < until,
    );
}

export async function getEventAsync(id) {
  needPermission();
  return serialised(storedEvent(id));
}

export async function createEventAsync(calendarId, details) {
  write();
  if (!deviceCalendar.calendars.some(({ id }) => id === calendarId)) throw new Error('No such calendar');
  const id = String((deviceCalendar.lastId += 1));
  deviceCalendar.events.push({ id, calendarId, title: details.title, notes: details.notes, ...datesOf(details) });
  return id;
}

/** Both systems drop alarms that an update leaves out, and iOS drops the text fields too. */
export async function updateEventAsync(id, details) {
  write();
  const event = storedEvent(id);
  for (const field of ['title', 'notes', 'location'])
    event[field] = details[field] ?? (isAndroid() ? event[field] : '');
  Object.assign(event, { alarms: details.alarms ?? [], ...datesOf(details) });
  return id;
}

export async function deleteEventAsync(id) {
  write();
  deviceCalendar.events = deviceCalendar.events.filter((event) => event.id !== id);
}
