/** Hands the wanted alerts to the system, takes back the rest, and shows any that the system is late with. */
import { notifications } from '@/lib/device/alerts/notifications';
import type { Alert } from '@/lib/domain/alerts/alert';
import type { AlertReach } from '@/lib/domain/alerts/reach';
import { currentLanguage } from '@/lib/domain/language';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

import { refreshReach, useAlertReach } from './reach';

interface Entry {
  alert: Alert;
  /** What it was scheduled with. It is made again when this changes. */
  version: string;
  /** `refused` by the system, so only the open app can show it; `spent` once there is nothing left to do. */
  state: 'scheduled' | 'refused' | 'spent';
}

/**
 * The zone counts because iOS keeps a trigger as a time on the wall clock, which travel would move.
 * The language counts because the buttons' words are not in the alert.
 */
function versionOf(alert: Alert, zone: Zone, reach: AlertReach | null): string {
  return JSON.stringify([alert, zone, currentLanguage(), reach?.permission, reach?.exactAlarms]);
}

/**
 * What this process has handed to the system, so that only differences cost a native call.
 * It starts empty on purpose: a force-stop clears Android's alarms but not Notifee's list of them.
 * Calls must not overlap.
 */
export class DeviceAlerts {
  private readonly entries = new Map<string, Entry>();

  /** Takes in what happened while the app was away: changed settings, and alerts that an earlier process left. */
  async review(wanted: Alert[]): Promise<void> {
    await refreshReach();
    const { pending, shown } = await notifications.list();
    const wantedIds = new Set(wanted.map(({ id }) => id));
    await this.withdraw([...new Set([...pending, ...shown])].filter((id) => !wantedIds.has(id)));
    for (const entry of this.entries.values()) if (entry.state === 'refused') entry.version = '';
  }

  async apply(wanted: Alert[], zone: Zone, now: Instant): Promise<void> {
    const wantedIds = new Set(wanted.map(({ id }) => id));
    await this.withdraw([...this.entries.keys()].filter((id) => !wantedIds.has(id)));

    const outdated = (reach: AlertReach | null): Alert[] =>
      wanted.filter((alert) => this.entries.get(alert.id)?.version !== versionOf(alert, zone, reach));
    if (outdated(useAlertReach.getState()).length === 0) return;
    const reach = await refreshReach();
    for (const alert of outdated(reach)) {
      const state = await this.handOver(alert, reach, now).catch(() => 'refused' as const);
      this.entries.set(alert.id, { alert, version: versionOf(alert, zone, reach), state });
    }
  }

  /** When the open app should next step in, if the system has not delivered by then. */
  nextDueAt(): Instant {
    return Math.min(...this.awaited().map(({ alert }) => alert.fireAt)) + notifications.deliveryGrace;
  }

  /** Shows what is due and has not come, as an inexact alarm can be many minutes late. */
  async deliverDue(now: Instant, overrunLateness: number): Promise<void> {
    const due = this.awaited().filter(({ alert }) => alert.fireAt + notifications.deliveryGrace <= now);
    if (due.length === 0) return;
    const { pending, shown } = await notifications.list();
    for (const entry of due) {
      const { alert } = entry;
      const hasCome = shown.includes(alert.id) || (entry.state === 'scheduled' && !pending.includes(alert.id));
      const isStale = alert.kind === 'overrun' && now - alert.fireAt > overrunLateness;
      entry.state = 'spent';
      if (!hasCome && !isStale) await notifications.show(alert);
    }
  }

  private awaited(): Entry[] {
    return [...this.entries.values()].filter(({ state, alert }) => state !== 'spent' && alert.kind !== 'wake');
  }

  private async handOver(alert: Alert, reach: AlertReach, now: Instant): Promise<Entry['state']> {
    if (alert.kind === 'timer') {
      if (notifications.hasShadeTimer) await notifications.show(alert);
      return 'spent';
    }
    // An alert whose time has passed is not scheduled. If it already was, it stays: an inexact alarm may still come.
    if (alert.fireAt <= now) return this.entries.get(alert.id)?.state ?? 'spent';
    await notifications.schedule(alert, reach);
    return 'scheduled';
  }

  private async withdraw(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await notifications.withdraw(ids);
    for (const id of ids) this.entries.delete(id);
  }
}
