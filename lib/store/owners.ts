/** What the device keeps about the owners of its records: whose are open, and where each account lives. */
import { keyValue } from '@/lib/device/storage/key-value';
import { readZone } from '@/lib/device/region/locale';
import { newId } from '@/lib/device/crypto/random';
import { SUGGESTED_SERVER } from '@/lib/device/network/network';
import { deviceSecrets } from '@/lib/device/storage/secrets';
import type { AccountUser } from '@/lib/domain/account/account';

import type { PlanToKeep } from './adopt';
import { SECRET_NAMES, STORAGE_KEYS } from './keys';
import { RecordStore } from './record-store';
import { useTracker } from './state';

/** Another owner on this device, whose records are to become the account's. */
export interface Arrival {
  ownerId: string;
  keepPlan: PlanToKeep;
}

/** Whose records are open. `arrivals` is there only while they are being moved in. */
export type SavedOwner = (AccountUser & { arrivals?: Arrival[] }) | { id: string; deviceOnly: true };

export interface AccountHome {
  /** The only server that is ever sent this account's tokens or id. */
  server: string;
  deviceProof?: string;
  /** The wearer chose another server while signed in, so the records go to this address's account there. */
  isLeaving?: true;
}

export interface HeldAccount extends AccountHome {
  id: string;
  email: string;
}

/** Release 1.0.0 kept no server with an account, and used this one. */
export const BUILT_IN_SERVER = SUGGESTED_SERVER ?? 'http://localhost:3333';

function homeFrom(saved: string | null | undefined): AccountHome {
  return saved ? JSON.parse(saved) : { server: BUILT_IN_SERVER };
}

export async function savedOwner(): Promise<SavedOwner | null> {
  const [saved] = await keyValue.read([STORAGE_KEYS.account]);
  return JSON.parse(saved ?? 'null');
}

export async function saveOwner(owner: SavedOwner | null): Promise<void> {
  await keyValue.write([[STORAGE_KEYS.account, owner && JSON.stringify(owner)]]);
}

export async function saveHome({ id, email }: AccountUser, home: AccountHome): Promise<void> {
  await keyValue.write([
    [STORAGE_KEYS.home(id), JSON.stringify(home)],
    [STORAGE_KEYS.address(id), email],
  ]);
}

/** An account from 1.0.0 is given its home here, so that a later build's suggestion cannot change it. */
export async function homeOf(user: AccountUser): Promise<AccountHome> {
  const [saved] = await keyValue.read([STORAGE_KEYS.home(user.id)]);
  const home = homeFrom(saved);
  // A full device must still open. The next start tries again.
  if (!saved) await saveHome(user, home).catch(() => undefined);
  return home;
}

/** Every account that has records on this device, as one has after a forced sign-out. */
export async function heldAccounts(): Promise<HeldAccount[]> {
  const held: HeldAccount[] = [];
  for (const key of await keyValue.keysUnder(STORAGE_KEYS.everyWearer)) {
    const [, id] = key.split('.');
    if (key !== STORAGE_KEYS.address(id)) continue;
    const [email, home] = await keyValue.read([key, STORAGE_KEYS.home(id)]);
    if (email) held.push({ id, email, ...homeFrom(home) });
  }
  return held;
}

export function openStore(ownerId: string): Promise<RecordStore> {
  return RecordStore.open(ownerId, { storage: keyValue, now: () => Date.now(), zone: readZone, newId });
}

/** A phone keeps writes apart only within one store, so the records that are open are never opened a second time. */
export async function withStore<Result>(
  ownerId: string,
  work: (store: RecordStore) => Promise<Result>,
): Promise<Result> {
  const { account } = useTracker.getState();
  if (account?.records.userId === ownerId) return work(account.store);
  const store = await openStore(ownerId);
  return work(store).finally(() => store.close());
}

/**
 * A break alerts on the device whose id it carries. Records that came in a copy of another phone have that phone's id,
 * so both would alert, and the one in a drawer would never hear of the In. The keystore's id is left out of every copy,
 * and a sign-in makes it the store's: the same one again on this phone, and a new one on its successor.
 */
export async function takeOwnDeviceId(userId: string): Promise<void> {
  const deviceId = (await deviceSecrets.read(SECRET_NAMES.deviceId(userId))) ?? newId();
  await deviceSecrets.write(SECRET_NAMES.deviceId(userId), deviceId);
  await withStore(userId, (store) => store.changeSync({ deviceId }));
}
