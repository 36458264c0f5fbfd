import * as SecureStore from 'expo-secure-store';

export interface Secrets {
  /** Null only when there is none. A keystore that cannot be read throws. */
  read(name: string): Promise<string | null>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// An action on the lock screen must be able to read the tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** An iPhone's encrypted backup takes these to the next iPhone. Android's keystore never leaves its phone. */
export const secrets: Secrets = {
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};

const HERE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// A keychain entry keeps the accessibility of its first write, so these cannot reuse the names that 2.0.0 wrote.
const here = (name: string): string => `${name}.here`;

/** What must never reach another phone, even in a copy of this one. A value from `secrets` moves here when next written. */
export const deviceSecrets: Secrets = {
  async read(name) {
    // In this order, a write in between cannot hide the value.
    const earlier = await secrets.read(name);
    return (await SecureStore.getItemAsync(here(name), HERE_ONLY)) ?? earlier;
  },
  write: (name, value) => SecureStore.setItemAsync(here(name), value, HERE_ONLY).then(() => secrets.remove(name)),
  remove: (name) => secrets.remove(name).then(() => SecureStore.deleteItemAsync(here(name), HERE_ONLY)),
};

/** Room for a short text that must not depend on the storage which holds the records. */
export const spareStorage: Secrets = secrets;
