import { type IDBPDatabase, openDB } from 'idb';

import type { KeyValueStore } from './key-value';

// AsyncStorage on the web is localStorage, whose 5 MB would not hold a long treatment.
const NAME = 'aligner-tracker';
const VALUES = 'values';

let connection: Promise<IDBPDatabase> | null = null;
const otherTabs = new BroadcastChannel(NAME);

/** What a call fails with once its connection has closed, or has lost the browser's database process. */
const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

/** iOS drops the connection of an app in the background, and says nothing until it is next used. */
async function withDatabase<Result>(
  work: (database: IDBPDatabase) => Promise<Result>,
  mayRetry = true,
): Promise<Result> {
  const used = (connection ??= openDB(NAME, 1, { upgrade: (db) => db.createObjectStore(VALUES) }));
  try {
    return await work(await used);
  } catch (error) {
    // Closing waits for the transactions under way, so it does no harm where the connection was sound.
    if (connection === used) connection = null;
    used.then((database) => database.close()).catch(() => undefined);
    if (!mayRetry || !CONNECTION_LOST.includes((error as Error).name)) throw error;
    return withDatabase(work, false);
  }
}

function under(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const keyValue: KeyValueStore = {
  read: (keys) =>
    withDatabase((database) => {
      const { store } = database.transaction(VALUES);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    }),

  keysUnder: (prefix) => withDatabase((database) => database.getAllKeys(VALUES, under(prefix)) as Promise<string[]>),

  readPrefix: (prefix) =>
    withDatabase(async (database) => {
      const { store } = database.transaction(VALUES);
      const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
      return new Map(keys.map((key, index) => [key as string, values[index]]));
    }),

  write: (entries, guard) =>
    withDatabase(async (database) => {
      const transaction = database.transaction(VALUES, 'readwrite');
      const { store } = transaction;
      const apply = async (): Promise<boolean> => {
        if (guard && ((await store.get(guard[0])) ?? null) !== guard[1]) return false;
        const writes = entries.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key)));
        // Left to itself, it would commit only after each of those had answered.
        transaction.commit();
        await Promise.all(writes);
        return true;
      };
      const [written] = await Promise.all([apply(), transaction.done]);
      if (written) otherTabs.postMessage(null);
      return written;
    }),

  async removePrefix(prefix) {
    await withDatabase((database) => database.delete(VALUES, under(prefix)));
    otherTabs.postMessage(null);
  },

  watch(listener) {
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
