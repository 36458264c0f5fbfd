import { create } from 'zustand';

import { type CalendarAccess, readCalendarAccess, requestCalendarAccess } from '@/lib/device/alerts/calendar';
import { keyValue } from '@/lib/device/storage/key-value';
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { inEnglish } from '@/lib/domain/language';
import { type ChangeEvent, changeEvents } from '@/lib/domain/plan/change-events';
import { reminderSettingsOf } from '@/lib/domain/records/settings';
import type { Records } from '@/lib/domain/records/records';
import { serialQueue } from '@/lib/domain/serial-queue';
import { treatmentOf } from '@/lib/domain/treatment/treatment';
import { STORAGE_KEYS } from '@/lib/store/keys';
import { isStorageRead, type TrackerState, useTracker, whenChanged } from '@/lib/store/state';

import { type Claim, showEvents } from './calendar-events';

interface CalendarStatus {
  /** This device's own answer, which is never saved with the settings. Null until it has been read. */
  access: CalendarAccess | null;
  failed: boolean;
}

export const useCalendarStatus = create<CalendarStatus>(() => ({ access: null, failed: false }));

const inTurn = serialQueue();

async function readClaim(): Promise<Claim | null> {
  const [saved] = await keyValue.read([STORAGE_KEYS.calendarEvents]);
  return JSON.parse(saved ?? 'null');
}

async function writeClaim(claim: Claim | null): Promise<void> {
  await keyValue.write([[STORAGE_KEYS.calendarEvents, claim && JSON.stringify(claim)]]);
}

const titlesOf = (events: readonly ChangeEvent[]): string[] => events.map(({ title }) => title);

/** Before the first pull the settings are only defaults, and acting on them would remove events that are wanted. */
function settledRecords({ account }: TrackerState): Records | null {
  return account?.sync.pulledOnce ? account.records : null;
}

/** The claim is saved before the first event and dropped after the last, so that a kill in between strands none. */
async function matchStore(): Promise<void> {
  const access = await readCalendarAccess();
  useCalendarStatus.setState({ access });
  if (access !== 'granted') return;

  let claim = await readClaim();
  const state = useTracker.getState();
  if (!isStorageRead(state)) return;
  if (claim && claim.userId !== state.account?.records.userId) {
    await showEvents([], claim);
    await writeClaim(null);
    claim = null;
  }

  const records = settledRecords(state);
  if (!records) return;
  const treatment = reminderSettingsOf(records).calendarSync ? treatmentOf(records, state) : null;
  const wantedEvents = (): ChangeEvent[] => (treatment ? changeEvents(treatment) : []);
  const events = wantedEvents();
  const fresh: Claim = { userId: records.userId, ids: [], titles: titlesOf(events) };
  if (!claim && events.length > 0) await writeClaim(fresh);
  // Releases before 3.0.0 kept no titles, and wrote English.
  const ids = await showEvents(events, {
    ...(claim ?? fresh),
    titles: claim?.titles ?? titlesOf(inEnglish(wantedEvents)),
  });
  const next = ids.length > 0 ? { ...fresh, ids } : null;
  if (JSON.stringify(next) !== JSON.stringify(claim)) await writeClaim(next);
}

/** Resolves once the calendar matches the store, or the failure has been noted. */
export function syncCalendar(): Promise<void> {
  return inTurn(matchStore).then(
    () => useCalendarStatus.setState({ failed: false }),
    () => useCalendarStatus.setState({ failed: true }),
  );
}

/** Asks the system, and says whether events may be written. */
export async function allowCalendar(): Promise<boolean> {
  const access = await requestCalendarAccess();
  useCalendarStatus.setState({ access });
  void syncCalendar();
  return access === 'granted';
}

function inputsOf(state: TrackerState): unknown[] {
  const records = settledRecords(state);
  return [
    state.phase,
    state.language,
    state.account?.records.userId,
    state.deviceZone,
    records && treatmentOf(records, state),
    records?.ReminderSettings,
  ];
}

/** Keeps the device calendar in step with the store. Permission can change in Settings, so each return checks again. */
export function startCalendarSync(): () => void {
  const stops = [whenChanged(inputsOf, syncCalendar), onForeground(syncCalendar)];
  void syncCalendar();
  return () => stops.forEach((stop) => stop());
}
