import { z } from 'zod';

import { t } from '@/lib/domain/language';
import { type SyncRecord, syncRecordOf } from '@/lib/domain/records/sync-record';
import { MINUTE } from '@/lib/domain/time/units';
import { useTracker } from '@/lib/store/state';

import { sendSignedIn, syncNow } from './signed-in';

/** Years of wear are several megabytes. */
const EXPORT_TIMEOUT = 2 * MINUTE;

const exportSchema = z.looseObject({
  exportedAt: z.string(),
  user: z.looseObject({ id: z.string() }),
  records: z.array(z.looseObject({ entity: z.string(), id: z.string(), updatedAt: z.string() })),
});

/** The server's copy as JSON text, once this device's changes have reached it. */
export async function exportAccount(): Promise<string> {
  if ((await syncNow()) !== 'online')
    throw new Error(
      t('Your latest changes could not be synced, so the export would miss them. Check your connection and try again.'),
    );
  const reply = await sendSignedIn({ url: '/account/export', reply: exportSchema, timeout: EXPORT_TIMEOUT });
  // Kind by kind and oldest first, for a person to read.
  reply.records.sort((a, b) => ((a.entity === b.entity ? a.updatedAt < b.updatedAt : a.entity < b.entity) ? -1 : 1));
  // Records that the server refused are the wearer's data too.
  const unsyncedRecords = ((useTracker.getState().account?.pending ?? []) as SyncRecord[]).map(syncRecordOf);
  return JSON.stringify({ ...reply, ...(unsyncedRecords.length > 0 && { unsyncedRecords }) }, null, 2);
}
