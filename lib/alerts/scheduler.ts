/** Decides when the device's notifications are brought up to date, one turn at a time. */
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { readZone } from '@/lib/device/region/locale';
import { notifications } from '@/lib/device/alerts/notifications';
import type { Alert } from '@/lib/domain/alerts/alert';
import type { AlertSituation } from '@/lib/domain/alerts/situation';
import { REMINDERS_WHILE_OPEN, wantedAlerts } from '@/lib/domain/alerts/wanted';
import { t } from '@/lib/domain/language';
import type { Language } from '@/lib/domain/language/languages';
import { coalescing, serialQueue } from '@/lib/domain/serial-queue';
import { HOUR, type Instant, MINUTE, SECOND } from '@/lib/domain/time/units';
import { isStorageRead, type TrackerState, useTracker, whenChanged } from '@/lib/store/state';
import { syncNow } from '@/lib/sync/signed-in';

import { DeviceAlerts } from './device-alerts';
import { useAlertReach } from './reach';

/** A hidden tab does not poll, so just before an alert the server is asked about an In on another device. */
const LAST_CHECK = 5 * SECOND;
/** A laptop that wakes hours later, before its network does, knows too little to alert. */
const UNCHECKED_LATENESS = 30 * MINUTE;
const REMINDER_COUNT = notifications.worksWhenClosed ? undefined : REMINDERS_WHILE_OPEN;

const inTurn = serialQueue();
const device = new DeviceAlerts();
/** Android's channels and iOS's buttons are named in a language. */
let preparedIn: Language | undefined;
let needsReview = true;
let wakeUps: Alert[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;
let lastCheck: { dueAt: Instant; answered: Promise<unknown> } | undefined;

async function applyWanted(): Promise<void> {
  if (!isStorageRead(useTracker.getState())) return;
  const { language } = useTracker.getState();
  if (preparedIn !== language) await notifications.prepare();
  preparedIn = language;

  const situation = situationNow();
  const wanted = situation ? [...wantedAlerts(situation, REMINDER_COUNT), ...wakeUps] : [];
  if (needsReview) await device.review(wanted);
  needsReview = false;
  await device.apply(wanted, situation?.zone ?? readZone(), Date.now());
}

function setTimer(): void {
  clearTimeout(timer);
  const dueAt = device.nextDueAt();
  const wait = dueAt - (lastCheck?.dueAt === dueAt ? 0 : LAST_CHECK) - Date.now();
  // Anything further off gets its timer from a later turn, as the store's clock brings one each minute.
  if (wait >= HOUR) return;
  if (wait > 0) timer = setTimeout(() => void deliverAt(dueAt), wait);
  else void deliverAt(dueAt);
}

/** A failed native call must not fail the tap that led to it. The next turn starts from what the system holds. */
function attempt(work: () => Promise<void>): Promise<void> {
  return work().then(setTimer, (error: unknown) => {
    needsReview = true;
    console.warn('The alerts could not be brought up to date.', error);
  });
}

async function deliverAt(dueAt: Instant): Promise<void> {
  if (lastCheck?.dueAt !== dueAt) {
    const patience = new Promise((resolve) => setTimeout(resolve, LAST_CHECK));
    lastCheck = { dueAt, answered: Promise.race([syncNow(), patience]) };
  }
  const lateness = (await lastCheck.answered) === 'online' ? Infinity : UNCHECKED_LATENESS;
  const deliver = (): Promise<void> => applyWanted().then(() => device.deliverDue(Date.now(), lateness));
  await inTurn(() => attempt(deliver));
}

/** Resolves once the device's notifications match the state as it is now. It never rejects. */
export const settleAlerts = coalescing(() => attempt(applyWanted), inTurn);

/** Has Android start the app at this time even if it is closed, in place of any time asked for before. Null asks for none. */
export function wakeAppAt(fireAt: Instant | null): Promise<void> {
  wakeUps = fireAt === null ? [] : [{ id: `wake-${fireAt}`, kind: 'wake', fireAt, title: t('A new day'), body: '' }];
  return settleAlerts();
}

/** Follows the store for the life of the process: its opening, each write and pull, the zone and the minute. */
export function runScheduler(): void {
  whenSituationChanges(settleAlerts);
  useAlertReach.subscribe(() => void settleAlerts());
  onForeground(() => {
    void inTurn(async () => (needsReview = true));
    void inTurn(() => attempt(applyWanted));
  });
  void settleAlerts();
}

/** Null while no records are open. It reads the clock and zone itself, as the state's stand still while no screen is up. */
export function situationNow(): AlertSituation | null {
  const { account, conventions } = useTracker.getState();
  if (!account) return null;
  return { records: account.records, deviceId: account.sync.deviceId, now: Date.now(), zone: readZone(), conventions };
}

/** Calls `run` after each change to what `situationNow` is made from. The clock counts once in each `clockStep`. */
export function whenSituationChanges(run: () => unknown, clockStep = 1): void {
  function inputsOf({ phase, account, now, deviceZone, conventions, language }: TrackerState): unknown[] {
    return [phase, account?.records, Math.floor(now / clockStep), deviceZone, conventions, language];
  }
  whenChanged(inputsOf, run);
}
