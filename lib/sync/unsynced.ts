import { t } from '@/lib/domain/language';
import { ENTITIES, type Entity } from '@/lib/domain/records/entities';
import { isKnown } from '@/lib/domain/records/fields';
import { pendingChangeCount } from '@/lib/store/record-store';
import type { StoredRecord } from '@/lib/store/stored-record';

type Counted = (count: number) => string;

/** What the wearer would call some records of each kind, and the deletion of some. */
const LINES: Record<Entity, { written: Counted; deleted: Counted }> = {
  Plan: {
    written: (count) => t('{count, plural, one {# treatment plan} other {# treatment plans}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# treatment plan} other {# treatment plans}}', { count }),
  },
  Series: {
    written: (count) =>
      t('{count, plural, one {# refinement or retainer plan} other {# refinement or retainer plans}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# refinement or retainer plan} other {# refinement or retainer plans}}', {
        count,
      }),
  },
  TimeOff: {
    written: (count) => t('{count, plural, one {# time-off period} other {# time-off periods}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# time-off period} other {# time-off periods}}', { count }),
  },
  Stage: {
    written: (count) => t('{count, plural, one {# aligner} other {# aligners}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# aligner} other {# aligners}}', { count }),
  },
  Profile: {
    written: (count) => t('{count, plural, one {# profile setting} other {# profile settings}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# profile setting} other {# profile settings}}', { count }),
  },
  WearSession: {
    written: (count) => t('{count, plural, one {# wear session} other {# wear sessions}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# wear session} other {# wear sessions}}', { count }),
  },
  WearEvent: {
    written: (count) => t('{count, plural, one {# In or Out tap} other {# In or Out taps}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# In or Out tap} other {# In or Out taps}}', { count }),
  },
  WearNote: {
    written: (count) =>
      t('{count, plural, one {# wear estimate or correction} other {# wear estimate or corrections}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# wear estimate or correction} other {# wear estimate or corrections}}', {
        count,
      }),
  },
  WearImport: {
    written: (count) => t('{count, plural, one {# import} other {# imports}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# import} other {# imports}}', { count }),
  },
  CareEvent: {
    written: (count) => t('{count, plural, one {# care event} other {# care events}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# care event} other {# care events}}', { count }),
  },
  ChewiePlan: {
    written: (count) => t('{count, plural, one {# chewie plan} other {# chewie plans}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# chewie plan} other {# chewie plans}}', { count }),
  },
  ChewieSession: {
    written: (count) => t('{count, plural, one {# chewie session} other {# chewie sessions}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# chewie session} other {# chewie sessions}}', { count }),
  },
  Expense: {
    written: (count) => t('{count, plural, one {# expense} other {# expenses}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# expense} other {# expenses}}', { count }),
  },
  Photo: {
    written: (count) => t('{count, plural, one {# photo} other {# photos}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# photo} other {# photos}}', { count }),
  },
  PhotoKey: {
    written: (count) => t('{count, plural, one {# photo key} other {# photo keys}}', { count }),
    deleted: (count) => t('the deletion of {count, plural, one {# photo key} other {# photo keys}}', { count }),
  },
  ReminderSettings: {
    written: (count) => t('{count, plural, one {# reminder setting} other {# reminder settings}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# reminder setting} other {# reminder settings}}', { count }),
  },
  Notification: {
    written: (count) => t('{count, plural, one {# overrun alert setting} other {# overrun alert settings}}', { count }),
    deleted: (count) =>
      t('the deletion of {count, plural, one {# overrun alert setting} other {# overrun alert settings}}', { count }),
  },
};

const otherRecords: Counted = (count) => t('{count, plural, one {# other record} other {# other records}}', { count });

/** A photo is one change, whether its record is waiting too or only its bytes are. */
export function unsyncedChangeCount(pending: readonly StoredRecord[], photosNotUploaded: string[]): number {
  const counted = new Set(
    pending.flatMap(({ entity, id, pending: mark }) => (entity === 'Photo' && mark?.change ? id : [])),
  );
  return pendingChangeCount(pending) + photosNotUploaded.filter((id) => !counted.has(id)).length;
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
  return Object.entries(LINES).flatMap(([entity, lines]) => {
    const ofKind = records.filter((record) => record.entity === entity);
    const deleted = ofKind.filter((record) => record.deleted).length;
    // A photo's record syncs before its bytes do, so the photos with a waiting record are among those not uploaded.
    const written = Math.max(ofKind.length - deleted, entity === 'Photo' ? photosNotUploaded : 0);
    return [...(written > 0 ? [lines.written(written)] : []), ...(deleted > 0 ? [lines.deleted(deleted)] : [])];
  });
}

/** A line for each kind of record and reason, so that a thousand alike take one. */
export function describeRefused(pending: readonly StoredRecord[]): string[] {
  const groups = new Map<string, { count: number; counted: Counted; reason: string }>();
  for (const { entity, pending: mark } of pending) {
    if (!mark?.refusal || entity === 'Local') continue;
    const key = `${entity} ${mark.refusal}`;
    const counted = isKnown(ENTITIES, entity) ? LINES[entity].written : otherRecords;
    groups.set(key, { count: (groups.get(key)?.count ?? 0) + 1, counted, reason: mark.refusal });
  }
  return [...groups.values()].map(({ count, counted, reason }) =>
    t('{records}: {reason}', { records: counted(count), reason }),
  );
}
