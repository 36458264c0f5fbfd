/**
 * Moves all that other owners have on this device to an account: records, photo keys and photos. The saved account
 * lists them until they are gone, and every step can be repeated, so the next start finishes a move that was cut short.
 */
import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import type { AccountUser } from '@/lib/domain/account';

import { adoptRecords, belongingsIn } from './adopt';
import { SECRET_NAMES, STORAGE_KEYS } from './keys';
import { type Arrival, openStore } from './owners';
import type { RecordStore } from './record-store';
import { wipeWearer } from './wipe';

async function copyPhotoKeys(from: string, to: string): Promise<void> {
  const [held, own] = await Promise.all([from, to].map((ownerId) => secrets.read(SECRET_NAMES.photoKeys(ownerId))));
  if (!held) return;
  await secrets.write(SECRET_NAMES.photoKeys(to), JSON.stringify({ ...JSON.parse(held), ...JSON.parse(own ?? '{}') }));
}

/** One at a time, so that a nearly full device has the room. */
async function movePhotos(from: string, to: string): Promise<void> {
  for (const id of await photoFiles.ids(from)) {
    const ciphertext = await photoFiles.read(from, id);
    if (ciphertext) await photoFiles.write(to, id, ciphertext);
    await photoFiles.remove(from, id);
  }
}

/**
 * Every open tab makes this move. One that finds another ahead of it stops, as writing its own older progress would
 * start the others again. Within a tab, none of these owners' stores may be open meanwhile.
 */
export async function moveIn(target: RecordStore, user: AccountUser, arrivals: Arrival[]): Promise<void> {
  const key = STORAGE_KEYS.account;
  const awaiting = (left: Arrival[]): string => JSON.stringify(left.length > 0 ? { ...user, arrivals: left } : user);
  for (const [index, { ownerId, keepPlan }] of arrivals.entries()) {
    const later = arrivals.slice(index + 1);
    const begun = awaiting(arrivals.slice(index));
    // A wipe that is cut short leaves part of a plan, which must not replace the whole one at the next start.
    const copied = awaiting([{ ownerId, keepPlan: 'own' }, ...later]);

    const source = await openStore(ownerId);
    const belongings = await belongingsIn(source).finally(() => source.close());
    if ((await keyValue.read([key]))[0] !== begun) return;
    await adoptRecords(target, belongings, keepPlan);
    await copyPhotoKeys(ownerId, user.id);
    await movePhotos(ownerId, user.id);

    if (!(await keyValue.write([[key, copied]], [key, begun]))) return;
    await wipeWearer(ownerId);
    await keyValue.write([[key, awaiting(later)]], [key, copied]);
  }
}
