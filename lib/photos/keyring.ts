import { argon2id } from '@/lib/device/argon2';
import { randomBytes, seal, unseal } from '@/lib/device/cipher';
import { newId } from '@/lib/device/random';
import { secrets } from '@/lib/device/secrets';
import { canonicalPassphrase, KEY_DERIVATION } from '@/lib/domain/photos/passphrase';
import { Refusal } from '@/lib/domain/records/context';
import type { PhotoKey } from '@/lib/domain/records/photos';
import type { Records } from '@/lib/domain/records/table';
import { serialQueue } from '@/lib/domain/serial-queue';
import { SECRET_NAMES } from '@/lib/store/keys';
import type { RecordStore } from '@/lib/store/record-store';

import { fromBase64, toBase64 } from './base64';

const KEY_BYTES = 32;
const SALT_BYTES = 16;

/** The keys that this device holds, in base64, by the id of their PhotoKey record. */
export type Keyring = Readonly<Record<string, string>>;

const inTurn = serialQueue();

/** A keystore that cannot be read throws, so it is never taken for an empty one. */
export async function readKeyring(userId: string): Promise<Keyring> {
  return JSON.parse((await secrets.read(SECRET_NAMES.photoKeys(userId))) ?? '{}');
}

function hold(store: RecordStore, keys: Keyring): Promise<void> {
  const { userId } = store.snapshot.records;
  return inTurn(async () => {
    const held = await readKeyring(userId);
    // Throws if the wearer signed out while the key was being derived, so that none outlives the wipe.
    await store.transact(() => undefined);
    await secrets.write(SECRET_NAMES.photoKeys(userId), JSON.stringify({ ...held, ...keys }));
  });
}

function wrappingKey(passphrase: string, costs: Omit<PhotoKey, 'wrappedB64' | 'ivB64'>): Promise<Uint8Array> {
  const { saltB64, memoryKiB, passes, lanes } = costs;
  const secret = new TextEncoder().encode(canonicalPassphrase(passphrase));
  return argon2id({ secret, salt: fromBase64(saltB64), memoryKiB, passes, lanes, length: KEY_BYTES });
}

/**
 * The key for new photos, which must have a record or they could not be recovered.
 * Of several it is the newest, as the passphrase of an older one may have been forgotten.
 */
export function sealingKeyId(photoKeys: Records['PhotoKey'], keyring: Keyring): string | null {
  const usable = photoKeys.rows().filter(({ id }) => keyring[id]);
  return usable.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))[0]?.id ?? null;
}

/** Adds a key with a record of its own. Earlier keys, and their photos, stay as they are. */
export async function createKey(store: RecordStore, passphrase: string): Promise<void> {
  const [id, key] = [newId(), randomBytes(KEY_BYTES)];
  const costs = { ...KEY_DERIVATION, saltB64: toBase64(randomBytes(SALT_BYTES)) };
  const { iv, ciphertext } = await seal(key, await wrappingKey(passphrase, costs), id);
  await hold(store, { [id]: toBase64(key) });
  const data = { ...costs, ivB64: toBase64(iv), wrappedB64: toBase64(ciphertext) };
  await store.perform(() => [{ entity: 'PhotoKey', id, data }], 'app');
}

/** Takes up every locked key that this passphrase opens, and refuses if it opens none. */
export async function unlockKeys(store: RecordStore, passphrase: string): Promise<void> {
  const { PhotoKey: photoKeys, userId } = store.snapshot.records;
  const held = await readKeyring(userId);
  const locked = photoKeys.rows().filter(({ id }) => !held[id]);
  const opened: Record<string, string> = {};
  for (const { id, data } of locked) {
    const wrapped = { iv: fromBase64(data.ivB64), ciphertext: fromBase64(data.wrappedB64) };
    const key = await unseal(wrapped, await wrappingKey(passphrase, data), id);
    if (key) opened[id] = toBase64(key);
  }
  if (locked.length > 0 && Object.keys(opened).length === 0) {
    throw new Refusal('That passphrase does not unlock these photos. Check the spelling and capitals, and try again.');
  }
  await hold(store, opened);
}
