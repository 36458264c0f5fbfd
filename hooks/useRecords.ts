import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Entity } from '@/lib/domain/records/entities';
import type { Plan } from '@/lib/domain/records/plan';
import type { ReminderSettings } from '@/lib/domain/records/reminders';
import { DEFAULT_REMINDER_SETTINGS, planOf, reminderSettingsOf } from '@/lib/domain/records/settings';
import type { LocalValue, Records, Table } from '@/lib/domain/records/records';
import { type Treatment, treatmentOf } from '@/lib/domain/treatment/treatment';
import { type WearView, wearViewOf } from '@/lib/domain/wear/view';

import { useTrackerInView } from './useIsInView';

/** A screen can draw once more between a sign-out and the gate's closing. */
const NO_ROWS: never[] = [];
const EMPTY_TABLE = { get: () => undefined, rows: () => NO_ROWS };

export function useAllRecords(): Records | undefined {
  return useTrackerInView(({ account }) => account?.records);
}

export function useTable<E extends Entity>(entity: E): Table<E> {
  return useTrackerInView(({ account }) => (account?.records[entity] ?? EMPTY_TABLE) as Table<E>);
}

export function useUserId(): string {
  return useTrackerInView(({ account }) => account?.records.userId ?? '');
}

export function usePlan(): Plan | null {
  return useTrackerInView(({ account }) => account && planOf(account.records));
}

/** Null until there is a plan. A tap leaves it as it is, and so redraws nothing that reads only this. */
export function useTreatment(): Treatment | null {
  return useTrackerInView(
    ({ account, now, deviceZone }) => account && treatmentOf(account.records, { now, deviceZone }),
  );
}

/** Null until there is a plan. */
export function useWearView(): WearView | null {
  return useTrackerInView(
    useShallow(({ account, now, deviceZone }) => account && wearViewOf(account.records, now, deviceZone)),
  );
}

export function useReminderSettings(): ReminderSettings {
  return useTrackerInView(({ account }) => (account ? reminderSettingsOf(account.records) : DEFAULT_REMINDER_SETTINGS));
}

export function useLocalValue<Value>(local: LocalValue<Value>): Value | null {
  return useTrackerInView(({ account }) => account && local.read(account.records));
}

/**
 * The app opens on its recent weeks alone. This asks for the rest, and answers whether it is there.
 * Whatever looks back further than `RECENT_DAYS` must wait for it.
 */
export function useWholeHistory(isWanted = true): boolean {
  const store = useTrackerInView(({ account }) => account?.store);
  useEffect(() => {
    if (!isWanted) return;
    // A failed read leaves the answer false, and the next screen that needs the history says so.
    const read = (): void => void store?.whenWhole().catch(() => undefined);
    // Once the screen is painted, or reading years of history would hold that up.
    const frame = requestAnimationFrame(() => setTimeout(read, 0));
    return () => cancelAnimationFrame(frame);
  }, [store, isWanted]);
  return useTrackerInView(({ account }) => account?.isWhole ?? false);
}
