import { keyValue } from '@/lib/device/key-value';
import { readZone } from '@/lib/device/locale';
import { photoFiles } from '@/lib/device/photo-files';
import { newId } from '@/lib/device/random';
import { secrets } from '@/lib/device/secrets';
import type { SignInReply } from '@/lib/domain/account';
import { type Entity, SINGLETONS } from '@/lib/domain/records/entities';
import { stageId } from '@/lib/domain/records/ids';
import { ALIGNER_COUNT } from '@/lib/domain/records/plan';
import { compareVersions } from '@/lib/domain/records/sync-record';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';
import { RecordStore } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';
import type { StoredRecord } from '@/lib/store/stored-record';
import { wipeWearer } from '@/lib/store/wipe';

import { sendSignedOut } from './signed-in';

// A restore loses every account that is newer than the backup, and the address then gets a new one with another id.
// Its devices still hold the records, under the old id.

/** The accounts at this address whose records a forced sign-out left on the device. */
export async function accountsHeldFor(email: string): Promise<string[]> {
  const stored = await keyValue.readPrefix(STORAGE_KEYS.everyWearer);
  return [...stored].flatMap(([key, value]) => {
    const [, userId] = key.split('.');
    return key === STORAGE_KEYS.address(userId) && value === email ? [userId] : [];
  });
}

/** Some ids follow from the user's. */
function reassigned(records: StoredRecord[], from: string, to: string): StoredRecord[] {
  const stageIds = new Map<string, string>();
  for (let number = 1; number <= ALIGNER_COUNT.max; number += 1)
    stageIds.set(stageId(from, number), stageId(to, number));
  return records.map(({ entity, id, updatedAt, deleted, data }) => {
    const record = { entity, id, updatedAt, deleted, data, pending: { change: 0 } };
    if ((SINGLETONS as readonly Entity[]).includes(entity as Entity)) return { ...record, id: to };
    if (entity !== 'Stage') return record;
    return { ...record, id: stageIds.get(id) ?? id, data: deleted ? data : { ...data, planId: to } };
  });
}

async function movePhotos(from: string, to: string): Promise<void> {
  const [held, own] = await Promise.all([from, to].map((userId) => secrets.read(SECRET_NAMES.photoKeys(userId))));
  if (held)
    await secrets.write(
      SECRET_NAMES.photoKeys(to),
      JSON.stringify({ ...JSON.parse(held), ...JSON.parse(own ?? '{}') }),
    );
  for (const id of await photoFiles.ids(from)) {
    const ciphertext = await photoFiles.read(from, id);
    if (ciphertext) await photoFiles.write(to, id, ciphertext);
    // One at a time, so that a nearly full device has the room.
    await photoFiles.remove(from, id);
  }
}

/** A phone keeps writes apart only within one store, so an account that is open is never opened again. */
async function storeOf(userId: string): Promise<RecordStore> {
  const { account } = useTracker.getState();
  if (account?.user.id === userId) return account.store;
  return RecordStore.open(userId, { storage: keyValue, now: Date.now, zone: readZone, newId });
}

async function copyRecords(from: string, to: string): Promise<void> {
  const [source, target] = [await storeOf(from), await storeOf(to)];
  let records: StoredRecord[] = [];
  await source.transact((draft) => (records = reassigned(draft.everySyncedRecord(), from, to)));
  await target.transact((draft) => {
    draft.put(
      records.filter((record) => {
        const own = draft.stored(record.entity, record.id);
        return !own || compareVersions(record, own) > 0;
      }),
    );
  });
}

/**
 * Queues a lost account's records for the one that is signing in, but only once that has proved the same address,
 * which is all that a code asks of anyone who takes over an account. If this fails, the next sign-in finishes it.
 */
export async function takeOverLostAccounts({ user, accessToken }: SignInReply): Promise<void> {
  await keyValue.write([[STORAGE_KEYS.address(user.id), user.email]]);
  if (!user.emailVerified) return;
  for (const userId of await accountsHeldFor(user.email)) {
    if (userId === user.id) continue;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const { state } = await sendSignedOut<{ state?: string }>({ url: `/account/earlier/${userId}`, headers });
    if (state === 'lost') {
      await movePhotos(userId, user.id);
      await copyRecords(userId, user.id);
    }
    if (state === 'lost' || state === 'deleted') await wipeWearer(userId);
  }
}
