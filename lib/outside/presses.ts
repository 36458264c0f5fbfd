/** Saves a press from outside the app, open or closed. It goes through the app's own store, so neither overwrites the other. */
import { onForeground } from '@/lib/device/lifecycle/lifecycle';
import { iosWebPlace } from '@/lib/device/storage/keep-storage';
import { t } from '@/lib/domain/language';
import { type Press, pressEdit, sideOf } from '@/lib/domain/outside/press';
import { type Edit, Refusal } from '@/lib/domain/records/context';
import { planOf } from '@/lib/domain/records/settings';
import type { Side } from '@/lib/domain/records/wear';
import { serialQueue } from '@/lib/domain/serial-queue';
import { wearState } from '@/lib/domain/wear/timeline/state';
import { LEFT_RUNNING } from '@/lib/domain/wear/timeline/facts';
import { undoable } from '@/lib/domain/records/undo';
import { isStorageRead, useTracker } from '@/lib/store/state';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { setWaitingPresses, waitingPresses } from './waiting';

export interface SavedPress {
  side: Side | null;
  /** The aligners were already on that side. */
  isRepeat: boolean;
  /** They had been out for so long that an In has likely been forgotten. */
  followsLongOut: boolean;
  undo: Edit;
}

export interface UnsavedPress {
  /** What the wearer can do about it. */
  advice: string;
  /** It will be saved, with its own time, as soon as it can be. */
  isKept: boolean;
}

const signedOut = (): UnsavedPress => ({
  advice:
    iosWebPlace === 'browser'
      ? t('Links cannot reach the app on your Home Screen. Tap there, or sign in here too.')
      : t('Sign in, or start without an account, then tap again.'),
  isKept: false,
});
const noPlan = (): UnsavedPress => ({ advice: t('It will be added when you have set up your plan.'), isKept: true });
const noStorage = (): UnsavedPress => ({
  advice: t('Free some storage and open Aligner Tracker, and it will be added.'),
  isKept: true,
});

const mustWait = (outcome: SavedPress | UnsavedPress): boolean => 'isKept' in outcome && outcome.isKept;

const queued = serialQueue();

/** A device that has only just signed in must pull before it knows the plan, or which side the aligners are on. */
export async function openRecords(): Promise<void> {
  await resumeSession();
  const { account } = useTracker.getState();
  if (account && !account.sync.pulledOnce && !planOf(account.records)) await syncNow();
}

async function trySaving(press: Press): Promise<SavedPress | UnsavedPress> {
  const { account } = useTracker.getState();
  if (!account) return isStorageRead(useTracker.getState()) ? signedOut() : noStorage();
  if (!planOf(account.records)) return noPlan();
  const { edit, undo } = undoable(pressEdit(press));
  let saved: SavedPress = { side: null, isRepeat: false, followsLongOut: false, undo };
  try {
    await account.store.performOnRecent((records, occasion) => {
      const [side, before] = [sideOf(press, records, occasion.deviceZone), wearState(records.history)];
      const followsLongOut = before.side === 'out' && press.at - before.since > LEFT_RUNNING.out;
      saved = { side, isRepeat: side === before.side, followsLongOut, undo };
      return edit(records, occasion);
    });
    return saved;
  } catch (error) {
    return error instanceof Refusal ? { advice: error.message, isKept: false } : noStorage();
  }
}

export function savePress(press: Press): Promise<SavedPress | UnsavedPress> {
  return queued(async () => {
    await openRecords();
    const outcome = await trySaving(press);
    if (mustWait(outcome)) await setWaitingPresses([...(await waitingPresses()), press]);
    return outcome;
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
