import AsyncStorage from '@react-native-async-storage/async-storage';

/** A key and its new value; null removes it. */
export type Entry = readonly [key: string, value: string | null];

export interface KeyValueStore {
  read(keys: string[]): Promise<(string | null)[]>;
  keysUnder(prefix: string): Promise<string[]>;
  readPrefix(prefix: string): Promise<Map<string, string>>;
  /**
   * Writes in order, so an interruption leaves only the first few done. Each entry is all or nothing.
   * With a `guard`, writes nothing and answers false unless that key still has that value.
   */
  write(entries: Entry[], guard?: Entry): Promise<boolean>;
  removePrefix(prefix: string): Promise<void>;
  /** Calls back when another browser tab has written. */
  watch(listener: () => void): () => void;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function put(key: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value);
}

/**
 * On iOS, AsyncStorage remembers a value even when it could not be written, and reads give it back as though it were
 * saved. Putting the old value back corrects that memory, and does so even if this write fails too.
 */
async function putOrRestore(key: string, value: string | null): Promise<void> {
  const previous = await AsyncStorage.getItem(key);
  try {
    await put(key, value);
  } catch (error) {
    await put(key, previous).catch(() => undefined);
    throw error;
  }
}

export const keyValue: KeyValueStore = {
  read: (keys) => Promise.all(keys.map((key) => AsyncStorage.getItem(key))),

  keysUnder,

  async readPrefix(prefix) {
    const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
    return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value] as const])));
  },

  // The app and its notification handler share one JavaScript runtime and one queue, so the guard needs no lock.
  async write(entries, guard) {
    if (guard && (await AsyncStorage.getItem(guard[0])) !== guard[1]) return false;
    // multiSet is atomic only on Android, and keeps no order on iOS.
    for (const [key, value] of entries) await putOrRestore(key, value);
    return true;
  },

  async removePrefix(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  watch: () => () => undefined,
};
