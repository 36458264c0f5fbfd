/**
 * Moves all that other owners have on this device to an account: records, photo keys and photos. It goes in two steps.
 *
 * `copyIn` comes while the wearer's own records are still open, and needs room for a second copy. If the device is too
 * full, nothing has been taken from them, and they carry on as they were. Only then is the account opened, and
 * `moveIn` removes the originals. The saved account lists those until they are gone, and every step can be repeated,
 * so the next start finishes a move that was cut short.
 */
import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import type { AccountUser } from '@/lib/domain/account/account';

import { adoptRecords, type Belongings, belongingsIn, type PlanToKeep } from './adopt';
import { SECRET_NAMES, STORAGE_KEYS } from './keys';
import { type Arrival, openStore, wipeWearer } from './owners';
import type { RecordStore } from './record-store';

async function copyPhotoKeys(from: string, to: string): Promise<void> {
  const [held, own] = await Promise.all([from, to].map((ownerId) => secrets.read(SECRET_NAMES.photoKeys(ownerId))));
  const [heldKeys, ownKeys] = [JSON.parse(held ?? '{}'), JSON.parse(own ?? '{}')];
  if (Object.keys(heldKeys).every((id) => id in ownKeys)) return;
  await secrets.write(SECRET_NAMES.photoKeys(to), JSON.stringify({ ...heldKeys, ...ownKeys }));
}

export async function copyIn(target: RecordStore, belongings: Belongings, keepPlan: PlanToKeep): Promise<void> {
  const [from, to] = [belongings.ownerId, target.snapshot.records.userId];
  const held = new Set(await photoFiles.ids(to));
  const lacking = (await photoFiles.ids(from)).filter((id) => !held.has(id));
  try {
    for (const id of lacking) {
      const ciphertext = await photoFiles.read(from, id);
      if (ciphertext) await photoFiles.write(to, id, ciphertext);
    }
    await adoptRecords(target, belongings, keepPlan);
  } catch (error) {
    // The copies may have taken the last of the room, which the next tap needs. Those that a record names must stay:
    // another tab may have finished the move, and removed the originals.
    await target.refresh();
    for (const id of lacking) if (!target.snapshot.records.Photo.get(id)) await photoFiles.remove(to, id);
    throw error;
  }
  await copyPhotoKeys(from, to);
}

/**
 * Another tab may have saved something since the first copy, and may do so again during this one. Every save changes
 * the store's header, so the header is removed only if it is still the one that was copied. Saves are refused after that.
 */
async function copyLastSaves(target: RecordStore, { ownerId, keepPlan }: Arrival): Promise<void> {
  const key = STORAGE_KEYS.header(ownerId);
  for (;;) {
    const [header] = await keyValue.read([key]);
    if (header === null) return;
    const source = await openStore(ownerId);
    try {
      await copyIn(target, await belongingsIn(source), keepPlan);
    } catch (error) {
      // A tab that is ahead may have removed the store from under this one.
      if ((await keyValue.read([key]))[0] !== null) throw error;
    } finally {
      await source.close();
    }
    await keyValue.write([[key, null]], [key, header]);
  }
}

/**
 * Every open tab makes this move. One that finds another ahead of it stops, as writing its own older progress would
 * start the others again. Within a tab, none of these owners' stores may be open meanwhile.
 */
export async function moveIn(target: RecordStore, user: AccountUser, arrivals: Arrival[]): Promise<void> {
  const key = STORAGE_KEYS.account;
  const awaiting = (left: Arrival[]): string => JSON.stringify(left.length > 0 ? { ...user, arrivals: left } : user);
  for (const [index, arrival] of arrivals.entries()) {
    const begun = awaiting(arrivals.slice(index));
    if ((await keyValue.read([key]))[0] !== begun) return;
    await copyLastSaves(target, arrival);
    await wipeWearer(arrival.ownerId);
    // If this cannot be saved, the next start finds nothing left to move.
    await keyValue.write([[key, awaiting(arrivals.slice(index + 1))]], [key, begun]).catch(() => undefined);
  }
}
