import { randomBytes } from 'node:crypto';
import { statfs } from 'node:fs/promises';

import { KB, MB } from '@/lib/domain/sizes';
import { SECOND } from '@/lib/domain/time/units';
import type { Context, Routes } from './context';
import { putRow } from './db/database';
import { HttpError } from './http/errors';

/** More than fits in a page's spare room, so the database has to find space for it. */
const PROBE_BYTES = 32 * KB;
const MIN_FREE_BYTES = MB;
/** Anyone may ask, so one probe answers for this long. */
const PROBE_LIFE = SECOND;

async function probeWrites({ db, settings }: Context): Promise<void> {
  // SQLite reuses its journal, so on a full disk a small write can still succeed.
  const { bavail, bsize } = await statfs(settings.DATA_DIR);
  if (bavail * bsize < MIN_FREE_BYTES) throw new Error('The disk that holds DATA_DIR is full.');
  const row = { name: 'health_probe', value: randomBytes(PROBE_BYTES).toString('base64') } as const;
  await putRow({ db }, 'server_values', ['name'], row);
  await db.deleteFrom('server_values').where('name', '=', row.name).execute();
}

export const healthRoutes: Routes = async (app, { context }) => {
  let latest = { at: -Infinity, outcome: Promise.resolve() };

  function report(err: unknown): never {
    context.log.error({ err }, 'The server cannot save anything');
    throw new HttpError(503, 'server_error', 'The server cannot save anything just now.');
  }

  const description =
    'Replies `{status: "ok"}` while the server can save, and 503 when its disk is full or its database is away.';
  app.get('/health', { schema: { summary: 'Check the server', description } }, async () => {
    const at = context.now();
    if (Math.abs(at - latest.at) >= PROBE_LIFE) latest = { at, outcome: probeWrites(context).catch(report) };
    await latest.outcome;
    return { status: 'ok' };
  });
};
