import { t } from '@/lib/domain/language';
import { counted } from '@/lib/domain/records/counted';
import { ENTITIES } from '@/lib/domain/records/entities';
import { pendingChangeCount } from '@/lib/store/record-store';
import type { StoredRecord } from '@/lib/store/stored-record';

/** A photo is one change, whether its record is waiting too or only its bytes are. */
export function unsyncedChangeCount(pending: readonly StoredRecord[], photosNotUploaded: string[]): number {
  const waiting = new Set(
    pending.flatMap(({ entity, id, pending: mark }) => (entity === 'Photo' && mark?.change ? id : [])),
  );
  return pendingChangeCount(pending) + photosNotUploaded.filter((id) => !waiting.has(id)).length;
}

/** Leaves out the app's own upkeep, and the taps and notes that a session, a tap or an import already stands for. */
function worthNaming(pending: readonly StoredRecord[]): StoredRecord[] {
  const hasSession = pending.some(({ entity }) => entity === 'WearSession');
  return pending.filter(({ entity, data, pending: mark }) => {
    if (entity === 'WearEvent') return !hasSession;
    if (entity === 'WearNote') return !hasSession && !('importId' in data) && !('repeated' in data);
    return (entity !== 'Profile' && entity !== 'Notification') || mark?.change !== 0;
  });
}

/** What exists on this device alone, a line for each kind: `2 expenses`, `the deletion of 1 care event`. */
export function describeUnsynced(pending: readonly StoredRecord[], photosNotUploaded: number): string[] {
  const records = worthNaming(pending);
  return ENTITIES.flatMap((entity) => {
    const ofKind = records.filter((record) => record.entity === entity);
    const deleted = ofKind.filter((record) => record.deleted).length;
    // A photo's record syncs before its bytes do, so the photos with a waiting record are among those not uploaded.
    const written = Math.max(ofKind.length - deleted, entity === 'Photo' ? photosNotUploaded : 0);
    return [
      written > 0 && counted(entity, written),
      deleted > 0 && t('the deletion of {records}', { records: counted(entity, deleted) }),
    ].filter((line) => line !== false);
  });
}

/** A line for each kind of record and reason, so that a thousand alike take one. */
export function describeRefused(pending: readonly StoredRecord[]): string[] {
  const groups = new Map<string, { count: number; entity: string; reason: string }>();
  for (const { entity, pending: mark } of pending) {
    if (!mark?.refusal || entity === 'Local') continue;
    const key = `${entity} ${mark.refusal}`;
    groups.set(key, { count: (groups.get(key)?.count ?? 0) + 1, entity, reason: mark.refusal });
  }
  return [...groups.values()].map(({ count, entity, reason }) =>
    t('{records}: {reason}', { records: counted(entity, count), reason }),
  );
}
