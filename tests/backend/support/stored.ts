import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TestServer } from './server';

/** Every row of every table, as text. */
export async function everyRow({ context: { db } }: TestServer): Promise<string> {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ name }) =>
    db
      .selectFrom(name as any)
      .selectAll()
      .execute(),
  );
  return JSON.stringify(await Promise.all(rows));
}

/** The names and bytes of every file in a folder, as text. */
export function everyFile(folder: string): string {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .map(({ parentPath, name }, index, entries) => {
      const file = path.join(parentPath, name);
      return file + (entries[index].isFile() ? readFileSync(file, 'latin1') : '');
    })
    .join('\n');
}
