import { Platform } from 'react-native';
import { create } from 'zustand';

import { inviteIn } from '@/lib/domain/account/account';
import { type TrackerState, useTracker } from '@/lib/store/state';

/** A step that holds Welcome open once the wearer's records are open. */
type FollowUp = 'new-password' | 'verify-address' | 'restore';
export type EntryStep = 'sign-in' | 'joining' | FollowUp | 'fetching' | 'notice' | 'admitted';

const useEntry = create<{ followUp: FollowUp | null; invite?: string }>(() => ({
  followUp: null,
  invite: Platform.OS === 'web' ? inviteIn(location.search) : undefined,
}));

export function setFollowUp(followUp: FollowUp | null): void {
  useEntry.setState({ followUp });
}

export function setInvite(invite: string | undefined): void {
  useEntry.setState({ invite });
}

// An invite opens Welcome on a new account, which is not what a wearer who signs out later wants.
useTracker.subscribe(({ account }) => {
  if (account?.user && useEntry.getState().invite) setInvite(undefined);
});

export function useInvite(): string | undefined {
  return useEntry(({ invite }) => invite);
}

function stepOf({ account, connection, phase }: TrackerState, followUp: FollowUp | null): EntryStep {
  if (phase === 'joining') return 'joining';
  if (!account) return 'sign-in';
  if (followUp && (account.user || followUp === 'restore')) return followUp;
  if (account.records.Profile.get(account.records.userId)?.data.disclaimerAckAt) return 'admitted';
  // Another device may have acknowledged the notice, which only a pull can tell.
  return account.sync.pulledOnce || connection !== 'unknown' ? 'notice' : 'fetching';
}

/** How far the wearer is on the way into the app. */
export function useEntryStep(): EntryStep {
  const followUp = useEntry((entry) => entry.followUp);
  return useTracker((state) => stepOf(state, followUp));
}
