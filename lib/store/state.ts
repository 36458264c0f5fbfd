import type { ZodType } from 'zod';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { readConventions, readZone } from '@/lib/device/region/locale';
import { SUGGESTED_SERVER } from '@/lib/device/network/network';
import type { AccountUser } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import type { Language } from '@/lib/domain/language/languages';
import { type Edit, Refusal } from '@/lib/domain/records/records';
import type { OnStep } from '@/lib/domain/steps';
import type { Conventions } from '@/lib/domain/time/format';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';

import type { RecordStore, StoreSnapshot } from './record-store';

export type SyncOutcome = 'online' | 'offline' | 'storage-failed';

interface ServerLink {
  send<Reply>(request: { reply: ZodType<Reply> }): Promise<Reply>;
  syncNow(): Promise<SyncOutcome>;
}

export interface OpenAccount extends StoreSnapshot {
  /** Null for a wearer without an account. */
  user: AccountUser | null;
  /** Null without an account too, so that nothing can call the network. */
  link: ServerLink | null;
  store: RecordStore;
  /** Stops the sync, and resolves once the writes under way are done. */
  close(): Promise<void>;
}

/** Whose records are open. Only `lib/sync` changes it. */
export type SignIn =
  | { phase: 'starting'; account: null }
  /** Storage failed as the records were opened. */
  | { phase: 'unreadable'; account: null; problem: string }
  /** It gives a reason when the wearer did not ask for it. */
  | { phase: 'signed-out'; account: null; signedOutBecause: 'expired' | 'deleted' | null }
  /** A sign-in is bringing this device's records along. Those that were open stay so until it is done. */
  | { phase: 'joining'; account: OpenAccount | null }
  /** With an account or without one. */
  | { phase: 'signed-in'; account: OpenAccount };

interface Surroundings {
  /** The open account's server, or else the one that a sign-in would go to. Null until a phone has one. */
  server: string | null;
  /** How the last attempt to sync went. */
  connection: 'unknown' | SyncOutcome;
  /** Moves when a minute passes or a record changes. Every screen reads this one, so their figures agree. */
  now: Instant;
  deviceZone: Zone;
  conventions: Conventions;
  /** The one that `t` words in. */
  language: Language;
  /** Null follows the device. */
  chosenLanguage: Language | null;
}

export type TrackerState = SignIn & Surroundings;

/** Screens, alerts and sync each follow this state, and none calls another. */
export const useTracker = create<TrackerState>(() => ({
  phase: 'starting',
  account: null,
  server: SUGGESTED_SERVER,
  connection: 'unknown',
  now: Date.now(),
  deviceZone: readZone(),
  conventions: readConventions(),
  language: 'en',
  chosenLanguage: null,
}));

/** Until it has been, having no records open does not mean that the wearer has none, or has signed out. */
export function isStorageRead({ phase }: SignIn): boolean {
  return phase !== 'starting' && phase !== 'unreadable';
}

/** The wearer has no account: their records are on this device alone, and nothing may call the network. */
export function isDeviceOnly({ account }: TrackerState): boolean {
  return account !== null && !account.user;
}

function storeToSaveIn(): RecordStore {
  const { account } = useTracker.getState();
  if (!account) throw new Refusal(t('You are signed out, so this was not saved.'));
  return account.store;
}

/** Saves an edit to the records that are open. Rejects with a `Refusal`, or with the storage error. */
export async function perform(
  edit: Edit | Edit[],
  author: 'wearer' | 'app' = 'wearer',
  onStep?: OnStep,
): Promise<void> {
  await storeToSaveIn().perform(edit, author, onStep);
}

/** As `perform`, for an edit such as a tap, which need not wait until the older history has been read. */
export async function performOnRecent(edit: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
  await storeToSaveIn().performOnRecent(edit, author);
}

export function dismissDamageNotice(): Promise<void> | undefined {
  return useTracker.getState().account?.store.changeSync({ damaged: false });
}

/** Calls `run` whenever one of the values that `inputsOf` lists has changed. Returns the function that stops it. */
export function whenChanged(inputsOf: (state: TrackerState) => unknown[], run: () => unknown): () => void {
  return useTracker.subscribe((state, before) => {
    if (!shallow(inputsOf(state), inputsOf(before))) run();
  });
}
