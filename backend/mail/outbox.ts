import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY, type Instant, toIso } from '@/lib/domain/time/units';
import { sha256 } from '../db/users';

export const OUTBOX_LIMITS = { age: 7 * DAY, files: 1000 } as const;

/** The folder that stands in for a mail server. */
export interface Outbox {
  /** Resolves with the file's path. */
  save(email: string, text: Buffer): Promise<string>;
  /** Deletes the address's mail. */
  forget(email: string): Promise<void>;
  /** Deletes mail that is too old, and the oldest when there is too much. */
  prune(): Promise<void>;
}

const tagOf = (email: string): string => sha256(email).slice(0, 16);
/** Names start with this, so they sort by age. */
const timeInName = (at: Instant): string => toIso(at).replace(/[:.]/g, '-');

export function outboxIn(dataDir: string): Outbox {
  const folder = path.join(dataDir, 'outbox');

  async function removeWhere(isUnwanted: (name: string, newerFiles: number) => boolean): Promise<void> {
    if (!existsSync(folder)) return;
    const names = (await readdir(folder)).sort().reverse().filter(isUnwanted);
    await Promise.all(names.map((name) => rm(path.join(folder, name), { force: true })));
  }

  function prune(): Promise<void> {
    const oldest = timeInName(Date.now() - OUTBOX_LIMITS.age);
    return removeWhere(
      (name, newerFiles) =>
        name.replace(/^\./, '') < oldest || (name.endsWith('.eml') && newerFiles >= OUTBOX_LIMITS.files),
    );
  }

  return {
    async save(email, text) {
      const stem = path.join(folder, `${timeInName(Date.now())}-${tagOf(email)}-${randomUUID().slice(0, 4)}`);
      const unfinished = path.join(folder, `.${path.basename(stem)}`);
      await prune();
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(unfinished, text);
      await rename(unfinished, `${stem}.eml`);
      return `${stem}.eml`;
    },
    forget: (email) => removeWhere((name) => name.includes(tagOf(email))),
    prune,
  };
}
