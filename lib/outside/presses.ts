/** Saves a press from outside the app, open or closed. It goes through the app's own store, so neither overwrites the other. */
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { spareStorage } from '@/lib/device/storage/secrets';
import { t } from '@/lib/domain/language';
import { type Press, pressEdit } from '@/lib/domain/outside/press';
import { Refusal } from '@/lib/domain/records/records';
import { planOf } from '@/lib/domain/records/settings';
import { undoable } from '@/lib/domain/records/undo';
import { serialQueue } from '@/lib/domain/serial-queue';
import { SECRET_NAMES } from '@/lib/store/keys';
import { isStorageRead, useTracker } from '@/lib/store/state';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { type PressReport, savedReport, unsavedReport } from './reports';

/** A phone's keystore takes 2 KB, which is about twenty presses. */
const MAX_STORED_LENGTH = 2000;

const queued = serialQueue();
/** Those that could not be saved yet, as there is no plan or storage has failed. They outlast the process. */
let waiting: Press[] | undefined;

async function waitingPresses(): Promise<Press[]> {
  return (waiting ??= await spareStorage
    .read(SECRET_NAMES.waitingPresses)
    .then((text): Press[] => JSON.parse(text ?? '[]'))
    .catch(() => []));
}

async function setWaitingPresses(presses: Press[]): Promise<void> {
  waiting = presses;
  const stored = [...presses];
  while (JSON.stringify(stored).length > MAX_STORED_LENGTH) stored.shift();
  const name = SECRET_NAMES.waitingPresses;
  const saving = stored.length > 0 ? spareStorage.write(name, JSON.stringify(stored)) : spareStorage.remove(name);
  // Should this fail too, they are still in memory, and the wearer has been told each one's time.
  await saving.catch(() => undefined);
}

const mustWait = (report: PressReport | null): boolean => report?.kind === 'unsaved' && report.isKept;

function noStorage(press: Press): PressReport {
  return unsavedReport(press, 'kept', t('Free some storage and open Aligner Tracker, and it will be added.'));
}

function signedOut(press: Press): PressReport {
  const advice =
    iosWebPlace === 'browser'
      ? t('Links cannot reach the app on your Home Screen. Tap there, or sign in here too.')
      : t('Sign in, or start without an account, then tap again.');
  return unsavedReport(press, 'dropped', advice);
}

/** A device that has only just signed in must pull before it knows the plan, or which side the aligners are on. */
export async function openRecords(): Promise<void> {
  await resumeSession();
  const { account } = useTracker.getState();
  if (account && !account.sync.pulledOnce && !planOf(account.records)) await syncNow();
}

async function trySaving(press: Press): Promise<PressReport | null> {
  const { account } = useTracker.getState();
  if (!account) return isStorageRead(useTracker.getState()) ? signedOut(press) : noStorage(press);
  if (!planOf(account.records))
    return unsavedReport(press, 'kept', t('It will be added when you have set up your plan.'));
  const { edit, undo } = undoable(pressEdit(press));
  let report: PressReport | null = null;
  try {
    await account.store.performOnRecent((records, occasion) => {
      report = savedReport(press, records, occasion.deviceZone, undo);
      return edit(records, occasion);
    });
    return report;
  } catch (error) {
    return error instanceof Refusal ? unsavedReport(press, 'dropped', error.message) : noStorage(press);
  }
}

export function savePress(press: Press): Promise<PressReport | null> {
  return queued(async () => {
    await openRecords();
    const report = await trySaving(press);
    if (mustWait(report)) await setWaitingPresses([...(await waitingPresses()), press]);
    return report;
  });
}

/** Signing out drops them, so that they never reach the next account. */
export function saveWaitingPresses(): Promise<void> {
  return queued(async () => {
    const presses = await waitingPresses();
    const left: Press[] = [];
    for (const press of presses) if (mustWait(await trySaving(press))) left.push(press);
    if (left.length < presses.length) await setWaitingPresses(left);
  });
}

/** Tries them when the records open or gain a plan. Not at each change: a failed write reloads them, which would never end. */
export function retryWaitingPresses(): void {
  let tried = 'starting';
  useTracker.subscribe(({ phase, account }) => {
    const readiness = account && planOf(account.records) ? 'planned' : phase;
    if (readiness !== tried) void saveWaitingPresses();
    tried = readiness;
  });
  onForeground(saveWaitingPresses);
}
