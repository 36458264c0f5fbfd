import { type IDBPDatabase, openDB } from 'idb';

import type { PhotoFiles } from './photo-files';

const FILES = 'files';

async function withDatabase<Result>(work: (database: IDBPDatabase) => Promise<Result>): Promise<Result> {
  const database = await openDB('aligner-tracker-photos', 1, { upgrade: (db) => db.createObjectStore(FILES) });
  return work(database).finally(() => database.close());
}

/** Keys are `[userId, id]`, and an array sorts after every string. */
const allOf = (userId: string): IDBKeyRange => IDBKeyRange.bound([userId], [userId, []]);

export const photoFiles: PhotoFiles = {
  async ids(userId) {
    const keys = await withDatabase((database) => database.getAllKeys(FILES, allOf(userId)));
    return (keys as string[][]).map(([, id]) => id);
  },

  read: async (userId, id) => (await withDatabase((database) => database.get(FILES, [userId, id]))) ?? null,

  async write(userId, id, bytes) {
    // A view of part of a buffer would be stored with all of that buffer.
    const exact = bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();
    await withDatabase((database) => database.put(FILES, exact, [userId, id]));
  },

  remove: (userId, id) => withDatabase((database) => database.delete(FILES, [userId, id])),
  removeAll: (userId) => withDatabase((database) => database.delete(FILES, allOf(userId))),

  // In a browser the picker's and the manipulator's copies are in memory only.
  removePlainCopies: async () => undefined,
};
