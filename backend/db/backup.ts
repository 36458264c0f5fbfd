import { chmod, copyFile, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { type Settings, SetupError } from '../settings';
import { type Database, openSqlite, sqliteFileIn } from './database';
import { forgetEpoch, SECRET_FILE } from './identity';

/** The server goes on working, so a photo can be deleted between being listed and being copied. */
function unlessMissing(error: NodeJS.ErrnoException): never[] {
  if (error.code === 'ENOENT') return [];
  throw error;
}

/** Writes a folder that can stand in for DATA_DIR. It has no epoch, so every start from it gets a new one. */
export async function backUp({ sqlite }: Database, { DATA_DIR }: Settings, folder: string): Promise<void> {
  if (!sqlite) throw new SetupError('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
  await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder.`);
  await chmod(folder, 0o700);

  sqlite.prepare('vacuum into ?').run(sqliteFileIn(folder));
  const copy = openSqlite(sqliteFileIn(folder));
  await forgetEpoch(copy).finally(() => copy.db.destroy());

  const media = await readdir(path.join(DATA_DIR, 'media'), { recursive: true, withFileTypes: true }).catch(
    unlessMissing,
  );
  const files = media.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
  for (const file of [path.join(DATA_DIR, SECRET_FILE), ...files]) {
    const target = path.join(folder, path.relative(DATA_DIR, file));
    await mkdir(path.dirname(target), { recursive: true });
    await copyFile(file, target).catch(unlessMissing);
  }
}
