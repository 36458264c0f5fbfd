// Keeps photo keys in the keystore, and wraps and unwraps them with the recovery passphrase.
import { argon2id } from '@/lib/device/crypto/argon2';
import { randomBytes, seal, unseal } from '@/lib/device/crypto/cipher';
import { newId } from '@/lib/device/crypto/random';
import { secrets } from '@/lib/device/storage/secrets';
import { sentences, t } from '@/lib/domain/language';
import { fromBase64, toBase64 } from '@/lib/domain/photos/bytes';
import {
  type Keyring,
  newestKeysFirst,
  passphraseSetAt,
  photosTiedToADevice,
  photosWithoutPassphrase,
  sealingKeyId,
} from '@/lib/domain/photos/keys';
import { canonicalPassphrase, KEY_DERIVATION } from '@/lib/domain/photos/passphrase';
import { Refusal } from '@/lib/domain/records/records';
import type { Change, Row } from '@/lib/domain/records/entities';
import type { PhotoKey } from '@/lib/domain/records/photos';
import { serialQueue } from '@/lib/domain/serial-queue';
import { toIso } from '@/lib/domain/time/units';
import { SECRET_NAMES } from '@/lib/store/keys';
import type { RecordStore } from '@/lib/store/record-store';

const KEY_BYTES = 32;
const SALT_BYTES = 16;

type Costs = Pick<PhotoKey, 'saltB64' | 'memoryKiB' | 'passes' | 'lanes'>;

const inTurn = serialQueue();
const listeners = new Set<() => void>();

export function onKeyringChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A keystore that cannot be read throws, so it is never taken for an empty one. */
export async function readKeyring(userId: string): Promise<Keyring> {
  return JSON.parse((await secrets.read(SECRET_NAMES.photoKeys(userId))) ?? '{}');
}

/** Photos that no other device could open. While the keystore cannot be read, any key without a record may be in it. */
export async function photosOpenOnlyHere(store: RecordStore): Promise<Row<'Photo'>[]> {
  const keyring = await readKeyring(store.snapshot.records.userId).catch(() => null);
  const { records } = store.snapshot;
  return keyring ? photosWithoutPassphrase(records, keyring) : photosTiedToADevice(records);
}

export async function needsPassphrase(store: RecordStore): Promise<boolean> {
  return (await photosOpenOnlyHere(store)).length > 0;
}

/** Adds the keys that `choose` gives, and answers all that are then held. */
function addKeys(store: RecordStore, choose: (held: Keyring) => Keyring): Promise<Keyring> {
  const { userId } = store.snapshot.records;
  return inTurn(async () => {
    const held = await readKeyring(userId);
    // Throws if the wearer has signed out meanwhile, so that no key is written after the wipe.
    await store.transact(() => undefined);
    const added = choose(held);
    if (Object.keys(added).length === 0) return held;
    const keyring = { ...held, ...added };
    await secrets.write(SECRET_NAMES.photoKeys(userId), JSON.stringify(keyring));
    for (const listener of listeners) listener();
    return keyring;
  });
}

function keyIfNone(held: Keyring): Keyring {
  return Object.keys(held).length > 0 ? {} : { [newId()]: toBase64(randomBytes(KEY_BYTES)) };
}

/** A device that holds no key makes one, so a photo never waits for a passphrase to be encrypted. */
export async function keyForNewPhoto(store: RecordStore): Promise<{ keyId: string; key: Uint8Array }> {
  const keyring = await addKeys(store, keyIfNone);
  const keyId = sealingKeyId(store.snapshot.records, keyring)!;
  return { keyId, key: fromBase64(keyring[keyId]) };
}

export function newCosts(): Costs {
  return { ...KEY_DERIVATION, saltB64: toBase64(randomBytes(SALT_BYTES)) };
}

export function wrappingKey(passphrase: string, { saltB64, memoryKiB, passes, lanes }: Costs): Promise<Uint8Array> {
  const secret = new TextEncoder().encode(canonicalPassphrase(passphrase));
  return argon2id({ secret, salt: fromBase64(saltB64), memoryKiB, passes, lanes, length: KEY_BYTES });
}

async function wrap(
  store: RecordStore,
  keys: [id: string, key: string][],
  passphrase: string,
  setAt: string,
): Promise<void> {
  const changes: Change[] = [];
  for (const [id, key] of keys) {
    const costs = newCosts();
    const { iv, ciphertext } = await seal(fromBase64(key), await wrappingKey(passphrase, costs), id);
    const data = { ...costs, ivB64: toBase64(iv), wrappedB64: toBase64(ciphertext), passphraseSetAt: setAt };
    changes.push({ entity: 'PhotoKey', id, data });
  }
  await store.perform(() => changes);
}

/**
 * Wraps every key that this device holds, in place of any earlier passphrase, which it need not know.
 * The keys stay the same, so no photo is encrypted again and other devices go on showing theirs.
 */
export async function setPassphrase(store: RecordStore, passphrase: string): Promise<void> {
  await wrap(store, Object.entries(await addKeys(store, keyIfNone)), passphrase, toIso(Date.now()));
}

export async function unwrapAll(photoKeys: Row<'PhotoKey'>[], passphrase: string): Promise<Keyring> {
  const opened: Record<string, string> = {};
  for (const { id, data } of photoKeys) {
    const wrapped = { iv: fromBase64(data.ivB64), ciphertext: fromBase64(data.wrappedB64) };
    const key = await unseal(wrapped, await wrappingKey(passphrase, data), id);
    if (key) opened[id] = toBase64(key);
  }
  return opened;
}

/** Takes up every locked key that this passphrase opens, and covers this device's own key with it too. */
export async function unlockKeys(store: RecordStore, passphrase: string): Promise<void> {
  const held = await readKeyring(store.snapshot.records.userId);
  const photoKeys = newestKeysFirst(store.snapshot.records);
  const [locked, unlocked] = [photoKeys.filter(({ id }) => !held[id]), photoKeys.filter(({ id }) => held[id])];
  if (locked.length === 0) return;
  const opened = await unwrapAll(locked, passphrase);
  const newest = locked.find(({ id }) => opened[id]);
  if (newest) {
    const keys = Object.entries(await addKeys(store, () => opened));
    const unwrapped = keys.filter(([id]) => !store.snapshot.records.PhotoKey.get(id));
    return wrap(store, unwrapped, passphrase, passphraseSetAt(newest));
  }

  const isAnotherOfTheirs = Object.keys(await unwrapAll(unlocked, passphrase)).length > 0;
  const advice = isAnotherOfTheirs
    ? t('It is the one for the photos that you can already see. These need the other one.')
    : t('Check the spelling and capitals, and try again.');
  throw new Refusal(sentences(t('That passphrase does not unlock these photos.'), advice));
}
