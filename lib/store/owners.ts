/** What the device keeps about the owners of its records: whose are open, and where each account lives. */
import { forgetSharedFiles } from '@/lib/device/files/share-file';
import { keyValue } from '@/lib/device/storage/key-value';
import { readZone } from '@/lib/device/region/locale';
import { newId } from '@/lib/device/crypto/random';
import { SUGGESTED_SERVER } from '@/lib/device/network/network';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { deviceSecrets, secrets } from '@/lib/device/storage/secrets';
import { type AccountUser, MAX_DEVICE_PROOFS } from '@/lib/domain/account/account';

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

interface AccountHome {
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

/**
 * A proof shows its server that this device has been signed in to an unconfirmed account, so that a first code keeps
 * that account. It names nobody and opens nothing without the code, so it may outlast a sign-out.
 */
async function keptProofs(): Promise<AccountHome[]> {
  return JSON.parse((await secrets.read(SECRET_NAMES.deviceProofs)) ?? '[]');
}

export async function keepDeviceProof({ server, deviceProof }: AccountHome): Promise<void> {
  if (!deviceProof) return;
  try {
    const proofs = [
      { server, deviceProof },
      ...(await keptProofs()).filter((kept) => kept.deviceProof !== deviceProof),
    ];
    await secrets.write(SECRET_NAMES.deviceProofs, JSON.stringify(proofs.slice(0, MAX_DEVICE_PROOFS)));
  } catch {
    // A first code then needs the password too, which is no reason to leave the records on the device.
  }
}

export async function deviceProofsFor(server: string): Promise<string[]> {
  const homes = [...(await heldAccounts()), ...(await keptProofs())].filter((home) => home.server === server);
  return homes.flatMap(({ deviceProof }) => deviceProof ?? []).slice(0, MAX_DEVICE_PROOFS);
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

/** Removes all that this device holds for one wearer. A part that fails does not spare the others. */
export async function wipeWearer(userId: string): Promise<void> {
  const outcomes = await Promise.allSettled([
    secrets.remove(SECRET_NAMES.photoKeys(userId)),
    deviceSecrets.remove(SECRET_NAMES.deviceId(userId)),
    photoFiles.removeAll(userId),
    // The header goes first, so that a wipe cut short leaves no cursor that outlives its records.
    keyValue
      .removePrefix(STORAGE_KEYS.header(userId))
      .then(() => keyValue.removePrefix(STORAGE_KEYS.wearerPrefix(userId))),
    Promise.resolve().then(forgetSharedFiles),
  ]);
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
