import { Platform } from 'react-native';

export const AFTER_FIRST_UNLOCK = 0;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

const LARGEST_VALUE_BYTES = 2048;

/** The phone's side of the keystore. */
export const keystore = {
  entries: new Map(),
  /** The screen is locked, though it has been unlocked since the phone started. */
  locked: false,
  /** Every read and write fails. */
  broken: false,
};

function check(key, accessible) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keystore.broken) throw new Error('Could not decrypt the value.');
  if (Platform.OS === 'ios' && keystore.locked && accessible >= WHEN_UNLOCKED)
    throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(key) {
  const entry = keystore.entries.get(key);
  check(key, entry?.accessible);
  return entry?.value ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
  // An update changes the value alone, so the first write settles when it can be read.
  const accessible = keystore.entries.get(key)?.accessible ?? keychainAccessible;
  check(key, accessible);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore. Values must be strings.');
  if (Buffer.byteLength(value) > LARGEST_VALUE_BYTES) throw new Error('The value is too large for the keystore.');
  keystore.entries.set(key, { value, accessible });
}

export async function deleteItemAsync(key) {
  check(key);
  keystore.entries.delete(key);
}

export function reset() {
  keystore.entries.clear();
  Object.assign(keystore, { locked: false, broken: false });
}
