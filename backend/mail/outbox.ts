// The folder that stands in for a mail server.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY, type Instant, toIso } from '@/lib/domain/time/units';
import { sha256 } from '../db/users';
import type { Settings } from '../settings';

export const OUTBOX_LIMITS = { age: 7 * DAY, files: 1000 } as const;

export const outboxOf = ({ DATA_DIR }: Settings): string => path.join(DATA_DIR, 'outbox');
const tagOf = (email: string): string => sha256(email).slice(0, 16);
/** Names start with this, so they sort by age. */
const timeInName = (at: Instant): string => toIso(at).replace(/[:.]/g, '-');

async function removeWhere(folder: string, isUnwanted: (name: string, newerFiles: number) => boolean): Promise<void> {
  if (!existsSync(folder)) return;
  const names = (await readdir(folder)).sort().reverse().filter(isUnwanted);
  await Promise.all(names.map((name) => rm(path.join(folder, name), { force: true })));
}

export function forgetMailTo(settings: Settings, email: string): Promise<void> {
  return removeWhere(outboxOf(settings), (name) => name.includes(tagOf(email)));
}

/** Deletes mail that is too old, and the oldest when there is too much. */
export function pruneOutbox(settings: Settings): Promise<void> {
  const oldest = timeInName(Date.now() - OUTBOX_LIMITS.age);
  const isUnwanted = (name: string, newerFiles: number): boolean =>
    name.replace(/^\./, '') < oldest || (name.endsWith('.eml') && newerFiles >= OUTBOX_LIMITS.files);
  return removeWhere(outboxOf(settings), isUnwanted);
}

/** Resolves with the file's path. */
export async function saveToOutbox(settings: Settings, email: string, text: Buffer): Promise<string> {
  const folder = outboxOf(settings);
  const name = `${timeInName(Date.now())}-${tagOf(email)}-${randomUUID().slice(0, 4)}`;
  const [unfinished, file] = [path.join(folder, `.${name}`), path.join(folder, `${name}.eml`)];
  await pruneOutbox(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(unfinished, text);
  await rename(unfinished, file);
  return file;
}
