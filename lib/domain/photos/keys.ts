// A photo key is made with the first photo and lives in the device's keystore. Setting a recovery passphrase adds a
// PhotoKey record: a copy of the key, wrapped under that passphrase, from which other devices can get it.
import type { Row } from '../records/entities';
import type { Records } from '../records/records';

/** The keys that this device holds, in base64, by id. */
export type Keyring = Readonly<Record<string, string>>;

type PhotoRecords = Pick<Records, 'Photo' | 'PhotoKey'>;

export function passphraseSetAt({ data, updatedAt }: Row<'PhotoKey'>): string {
  return data.passphraseSetAt ?? updatedAt;
}

export function newestKeysFirst({ PhotoKey }: Pick<Records, 'PhotoKey'>): Row<'PhotoKey'>[] {
  return [...PhotoKey.rows()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}

/** The key for new photos. It is the newest that has a passphrase, as that of an older one may have been forgotten. */
export function sealingKeyId(records: PhotoRecords, keyring: Keyring): string | undefined {
  return newestKeysFirst(records).find(({ id }) => keyring[id])?.id ?? Object.keys(keyring)[0];
}

/** Photos that open only on the device that took them, whichever that is, until it sets a passphrase. */
export function photosTiedToADevice({ Photo, PhotoKey }: PhotoRecords): Row<'Photo'>[] {
  return Photo.rows().filter(({ data: { keyId } }) => keyId && !PhotoKey.get(keyId));
}

/** Those of them that this device took. */
export function photosWithoutPassphrase(records: PhotoRecords, keyring: Keyring): Row<'Photo'>[] {
  return photosTiedToADevice(records).filter(({ data }) => keyring[data.keyId!]);
}

/** Photos that a passphrase would open here. */
export function lockedPhotos({ Photo, PhotoKey }: PhotoRecords, keyring: Keyring): Row<'Photo'>[] {
  return Photo.rows().filter(({ data: { keyId } }) => keyId && !keyring[keyId] && PhotoKey.get(keyId));
}

/** The key whose passphrase to ask for: the newest that locks a photo, or else the newest that is not held. */
export function keyToAskFor(records: PhotoRecords, keyring: Keyring): Row<'PhotoKey'> | undefined {
  const inUse = new Set(lockedPhotos(records, keyring).map(({ data }) => data.keyId));
  const locked = newestKeysFirst(records).filter(({ id }) => !keyring[id]);
  return locked.find(({ id }) => inUse.has(id)) ?? locked[0];
}
