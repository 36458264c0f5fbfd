import { create } from 'zustand';

import { readConventions, readZone } from '@/lib/device/region/locale';
import { SUGGESTED_SERVER } from '@/lib/device/network/server-address';
import type { AccountUser } from '@/lib/domain/account';
import { type Edit, Refusal } from '@/lib/domain/records/context';
import type { Conventions } from '@/lib/domain/time/format';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

import type { RecordStore, StoreSnapshot } from './record-store';

export interface OpenAccount extends StoreSnapshot {
  /** Null for a wearer without an account. */
  user: AccountUser | null;
  store: RecordStore;
}

export interface TrackerState {
  /** `unreadable` means that storage failed at start; `problem` says how. */
  phase: 'starting' | 'signed-out' | 'signed-in' | 'unreadable';
  problem: string | null;
  /** Why the wearer was signed out without asking. */
  signedOutBecause: 'expired' | 'deleted' | null;
  account: OpenAccount | null;
  /** A sign-in is bringing this device's records along. */
  isJoining: boolean;
  /** The open account's server, or else the one that a sign-in would go to. Null until a phone has one. */
  server: string | null;
  /** How the last attempt to sync went. */
  connection: 'unknown' | 'online' | 'offline' | 'storage-failed';
  /** Moves when a minute passes or a record changes. Every screen reads this one, so their figures agree. */
  now: Instant;
  deviceZone: Zone;
  conventions: Conventions;
}

/** Screens, alerts and sync each follow this state, and none calls another. */
export const useTracker = create<TrackerState>(() => ({
  phase: 'starting',
  problem: null,
  signedOutBecause: null,
  account: null,
  isJoining: false,
  server: SUGGESTED_SERVER,
  connection: 'unknown',
  now: Date.now(),
  deviceZone: readZone(),
  conventions: readConventions(),
}));

/** The wearer has no account: their records are on this device alone, and nothing may call the network. */
export function isDeviceOnly({ account }: TrackerState): boolean {
  return account !== null && !account.user;
}

function storeToSaveIn(): RecordStore {
  const { account } = useTracker.getState();
  if (!account) throw new Refusal('You are signed out, so this was not saved.');
  return account.store;
}

/** Saves an edit to the records that are open. Rejects with a `Refusal`, or with the storage error. */
export async function perform(edit: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
  await storeToSaveIn().perform(edit, author);
}

/** As `perform`, for an edit such as a tap, which need not wait until the older history has been read. */
export async function performOnRecent(edit: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
  await storeToSaveIn().performOnRecent(edit, author);
}

export function dismissDamageNotice(): Promise<void> | undefined {
  return useTracker.getState().account?.store.transact((draft) => {
    draft.sync = { ...draft.sync, damaged: false };
  });
}
