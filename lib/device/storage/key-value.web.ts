import { type IDBPDatabase, openDB } from 'idb';

import type { KeyValueStore } from './key-value-types';

// AsyncStorage on the web is localStorage, whose 5 MB would not hold a long treatment.
const NAME = 'aligner-tracker';
const VALUES = 'values';

let connection: Promise<IDBPDatabase> | null = null;
const otherTabs = new BroadcastChannel(NAME);

function database(): Promise<IDBPDatabase> {
  const forget = (): void => {
    connection = null;
  };
  if (!connection) {
    connection = openDB(NAME, 1, { upgrade: (db) => db.createObjectStore(VALUES), terminated: forget });
    connection.catch(forget);
  }
  return connection;
}

function under(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const keyValue: KeyValueStore = {
  async read(keys) {
    const { store } = (await database()).transaction(VALUES);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },

  async readPrefix(prefix) {
    const { store } = (await database()).transaction(VALUES);
    const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
    return new Map(keys.map((key, index) => [key as string, values[index]]));
  },

  async write(entries, guard) {
    const transaction = (await database()).transaction(VALUES, 'readwrite');
    const { store } = transaction;
    const apply = async (): Promise<boolean> => {
      if (guard && ((await store.get(guard[0])) ?? null) !== guard[1]) return false;
      await Promise.all(entries.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))));
      return true;
    };
    const [written] = await Promise.all([apply(), transaction.done]);
    if (written) otherTabs.postMessage(null);
    return written;
  },

  async removePrefix(prefix) {
    await (await database()).delete(VALUES, under(prefix));
    otherTabs.postMessage(null);
  },

  watch(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
