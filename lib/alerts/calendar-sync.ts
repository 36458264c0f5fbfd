import { create } from 'zustand';

import { type CalendarAccess, readCalendarAccess, requestCalendarAccess } from '@/lib/device/calendar';
import { onForeground } from '@/lib/device/lifecycle';
import { changeEvents } from '@/lib/domain/plan/change-events';
import { stageSchedule, stagesIn } from '@/lib/domain/plan/schedule';
import { localValue } from '@/lib/domain/records/local-value';
import { planOf, reminderSettingsOf } from '@/lib/domain/records/settings';
import type { Records } from '@/lib/domain/records/table';
import { serialQueue } from '@/lib/domain/serial-queue';
import { dateAt } from '@/lib/domain/time/zones';
import { perform, type TrackerState, useTracker } from '@/lib/store/state';

import { applyCalendarWish } from './calendar-events';

export interface CalendarStatus {
  /** This device's own answer, which is never saved with the settings. Null until it has been read. */
  access: CalendarAccess | null;
  failed: boolean;
}

export const useCalendarStatus = create<CalendarStatus>(() => ({ access: null, failed: false }));

const calendarEventIds = localValue<string[]>('calendar-event-ids');
const inTurn = serialQueue();

/** Whose events are in the calendar. It outlasts their records, so that signing out can remove them. */
let shown: { userId: string; ids: string[] } | null = null;

/** Before the first pull the settings are only defaults, and acting on them would remove events that are wanted. */
function settledRecords({ account }: TrackerState): Records | null {
  return account?.sync.pulledOnce ? account.records : null;
}

async function matchStore(): Promise<void> {
  const access = await readCalendarAccess();
  useCalendarStatus.setState({ access });
  if (access !== 'granted') return;

  const state = useTracker.getState();
  const { deviceZone } = state;
  const today = dateAt(state.now, deviceZone);
  if (shown && shown.userId !== state.account?.user.id) {
    await applyCalendarWish({ userId: shown.userId, events: [], today, deviceZone }, shown.ids);
    shown = null;
  }

  const records = settledRecords(state);
  if (!records) return;
  const { userId } = records;
  const plan = reminderSettingsOf(records).calendarSync ? planOf(records) : null;
  const events = plan ? changeEvents(stageSchedule(plan, stagesIn(records.Stage), deviceZone)) : [];
  shown ??= { userId, ids: calendarEventIds.read(records) ?? [] };
  const ids = await applyCalendarWish({ userId, events, today, deviceZone }, shown.ids);
  shown = { userId, ids };
  if (useTracker.getState().account?.user.id !== userId) return;
  await perform(() => [calendarEventIds.set(ids.length > 0 ? ids : null)], 'app');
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
  return [state.account?.user.id, state.deviceZone, records?.Plan, records?.Stage, records?.ReminderSettings];
}

/** Keeps the device calendar in step with the store. Permission can change in Settings, so each return checks again. */
export function startCalendarSync(): () => void {
  const stops = [
    useTracker.subscribe((state, previous) => {
      const before = inputsOf(previous);
      if (inputsOf(state).some((input, index) => input !== before[index])) void syncCalendar();
    }),
    onForeground(syncCalendar),
  ];
  void syncCalendar();
  return () => stops.forEach((stop) => stop());
}
