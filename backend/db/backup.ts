import { chmod, copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';

import { type Settings, SetupError } from '../settings';
import { type Database, openSqlite, sqliteFileIn } from './database';
import { forgetEpoch, SECRET_FILE } from './identity';
import { SPARE } from './rewrite';

/** The server goes on working, so a photo can be deleted between being listed and being copied. */
function unlessMissing(error: NodeJS.ErrnoException): never[] {
  if (error.code === 'ENOENT') return [];
  throw error;
}

/** The database takes its name last, so that a backup which is killed halfway never looks whole. */
async function copyInto(folder: string, sqlite: Sqlite.Database, { DATA_DIR }: Settings): Promise<void> {
  const unfinished = path.join(folder, 'unfinished');
  sqlite.prepare('vacuum into ?').run(unfinished);
  const copy = openSqlite(unfinished);
  // A rewrite that is under way has a second copy of a table, perhaps with an account that has since been deleted.
  copy.sqlite!.exec(`drop table if exists ${SPARE}`);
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
  await rename(unfinished, sqliteFileIn(folder));
}

/** Writes a folder that can stand in for DATA_DIR. It has no epoch, so every start from it gets a new one. */
export async function backUp({ sqlite }: Database, settings: Settings, folder: string): Promise<void> {
  if (!sqlite) throw new SetupError('DATABASE_URL is set: back PostgreSQL up with pg_dump.');
  const isNew = (await mkdir(folder, { recursive: true })) !== undefined;
  if ((await readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder.`);
  await chmod(folder, 0o700);
  try {
    await copyInto(folder, sqlite, settings);
  } catch (error) {
    const written = isNew ? [folder] : (await readdir(folder)).map((name) => path.join(folder, name));
    for (const entry of written) await rm(entry, { recursive: true });
    throw new SetupError(`The backup failed, and none of it was kept: ${(error as Error).message}`);
  }
}
