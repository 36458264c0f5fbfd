import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { type MediaStore, objectName } from './store';

/** A new name survives a power cut only once its folder is flushed too. Windows cannot open a folder to do that. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function diskStore(root: string): MediaStore {
  const incoming = join(root, 'incoming');
  // Whatever is here was cut short by a crash, and was never acknowledged.
  rmSync(incoming, { recursive: true, force: true });
  mkdirSync(incoming, { recursive: true, mode: 0o700 });

  // Folders are shared between users, so that none is left behind to name a deleted account.
  const pathOf = (userId: string, key: string): string => join(root, key.slice(0, 2), objectName(userId, key));

  return {
    async put(userId, key, bytes) {
      const [draft, path] = [join(incoming, randomUUID()), pathOf(userId, key)];
      try {
        await writeFile(draft, bytes, { mode: 0o600, flush: true });
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
      await Promise.all([flushFolder(dirname(path)), flushFolder(root)]);
    },

    get: (userId, key) =>
      readFile(pathOf(userId, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),

    remove: (userId, key) => rm(pathOf(userId, key), { force: true }),
  };
}
