import { create } from 'zustand';

import { type TrackerState, useTracker } from '@/lib/store/state';

export type EntryStep = 'sign-in' | 'new-password' | 'fetching' | 'notice' | 'admitted';

const useReset = create(() => ({ wanted: false }));

/** Holds Welcome open after a code sign-in, for a wearer who has forgotten their password. */
export function wantNewPassword(wanted: boolean): void {
  useReset.setState({ wanted });
}

function stepOf({ account, connection }: TrackerState): EntryStep {
  if (!account) return 'sign-in';
  if (account.records.Profile.get(account.records.userId)?.data.disclaimerAckAt) return 'admitted';
  // Another device may have acknowledged the notice, which only a pull can tell.
  return account.sync.pulledOnce || connection !== 'unknown' ? 'notice' : 'fetching';
}

/** How far the wearer is on the way into the app. */
export function useEntryStep(): EntryStep {
  const step = useTracker(stepOf);
  const resetting = useReset(({ wanted }) => wanted);
  return resetting && step !== 'sign-in' ? 'new-password' : step;
}
