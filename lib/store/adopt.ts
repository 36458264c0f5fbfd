/**
 * The one way that records move from one owner to another: at a sign-in after use without an account, in a restore,
 * and from an account that the server has lost. Some ids follow from the owner's, so those are worked out again.
 */
import { changedFields } from '@/lib/domain/records/changed-fields';
import { stageId } from '@/lib/domain/records/ids';
import { ALIGNER_COUNT } from '@/lib/domain/records/plan';
import { DEFAULT_REMINDER_SETTINGS } from '@/lib/domain/records/settings';
import { compareVersions, contentKey } from '@/lib/domain/records/sync-record';
import type { Records } from '@/lib/domain/records/table';
import { fromIso, toIso } from '@/lib/domain/time/units';

import type { Draft } from './draft';
import { putAndMend } from './put-and-mend';
import type { RecordStore } from './record-store';
import type { StoredRecord } from './stored-record';

/** What one owner hands to another. */
export interface Belongings {
  ownerId: string;
  /** Of any kind, tombstones included, each at most once. */
  records: readonly StoredRecord[];
  /** The id that this device had under that owner, which a running break's alert is addressed to. */
  deviceId?: string;
}

/** Whose plan, with its stages, stays when both owners have one. */
export type PlanToKeep = 'own' | 'incoming';

export async function belongingsIn(store: RecordStore): Promise<Belongings> {
  let records: Belongings['records'] = [];
  await store.transact((draft) => {
    // Once an owner has synced, its values for this device include which photos that account's server holds.
    records = draft.sync.epoch === null ? draft.everyRecord() : draft.everySyncedRecord();
  });
  return { ownerId: store.snapshot.records.userId, records, deviceId: store.snapshot.sync.deviceId };
}

function stageIdsOf(planId: string): string[] {
  return Array.from({ length: ALIGNER_COUNT.max }, (_, index) => stageId(planId, index + 1));
}

/** Replaces ids wherever they stand, so that a kind of record that this release does not know moves too. */
function reassigned({ ownerId, records, deviceId }: Belongings, userId: string, newDeviceId?: string): StoredRecord[] {
  const newStageIds = stageIdsOf(userId);
  const newIds = new Map<unknown, string>(stageIdsOf(ownerId).map((id, index) => [id, newStageIds[index]]));
  newIds.set(ownerId, userId);
  if (deviceId && newDeviceId) newIds.set(deviceId, newDeviceId);
  return records.map(({ pending: _pending, ...record }) => {
    const fields = Object.entries(record.data).map(([name, value]) => [name, newIds.get(value) ?? value]);
    return { ...record, id: newIds.get(record.id) ?? record.id, data: Object.fromEntries(fields) };
  });
}

/** The Plan and its own stages. A later series has stages under its own id, and those merge like any other record. */
function planPartOf(records: StoredRecord[], userId: string): StoredRecord[] {
  const stageIds = new Set(stageIdsOf(userId));
  return records.filter(({ entity, id }) => entity === 'Plan' || (entity === 'Stage' && stageIds.has(id)));
}

function hasPlan(records: readonly StoredRecord[]): boolean {
  return records.some(({ entity, deleted }) => entity === 'Plan' && !deleted);
}

/** Whether the wearer must choose: two owners each have a plan, and keeping one would lose something of the other. */
export function plansClash(own: Records, incoming: Belongings): boolean {
  if (incoming.ownerId === own.userId || !own.Plan.get(own.userId) || !hasPlan(incoming.records)) return false;
  return planPartOf(reassigned(incoming, own.userId), own.userId).some(({ entity, id, deleted, data }) => {
    const counterpart = (entity === 'Plan' ? own.Plan : own.Stage).get(id);
    return !deleted && contentKey(data) !== contentKey(counterpart?.data ?? {});
  });
}

/** Stamped to outrank the version that it replaces. Nothing, if it would change nothing. */
function asReplacement(draft: Draft, record: StoredRecord): StoredRecord[] {
  const { entity, id, deleted, data } = record;
  const own = draft.stored(entity, id);
  if (!own) return [record];
  if (contentKey(own.data) === contentKey(data)) return [];
  const updatedAt = toIso(Math.max(draft.now + draft.sync.clockOffset, fromIso(own.updatedAt) + 1));
  return [{ entity, id, updatedAt, deleted, data }];
}

/** The incoming plan, and the deletion of the stages that only the replaced one had. */
function replacingPlan(draft: Draft, plan: StoredRecord[]): StoredRecord[] {
  const incomingIds = new Set(plan.map(({ id }) => id));
  const tombstones = planPartOf(draft.everySyncedRecord(), draft.records.userId)
    .filter(({ id }) => !incomingIds.has(id))
    .map((stage) => ({ ...stage, deleted: true, data: {} }));
  return [...tombstones, ...plan].flatMap((record) => asReplacement(draft, record));
}

/** A setting that one owner left at its default must not undo what the other chose. */
function withBothSettings(draft: Draft, record: StoredRecord): StoredRecord[] {
  const own = draft.stored(record.entity, record.id);
  if (record.entity !== 'ReminderSettings' || !own) return [record];
  const [older, newer] = [own, record].sort(compareVersions);
  const data = { ...older.data, ...changedFields<object>(DEFAULT_REMINDER_SETTINGS, newer.data) };
  return asReplacement(draft, { ...record, data });
}

function offeredRecords(draft: Draft, incoming: Belongings, keepPlan: PlanToKeep): StoredRecord[] {
  const { userId, Plan } = draft.records;
  const records = reassigned(incoming, userId, draft.sync.deviceId);
  if (incoming.ownerId === userId) return records;
  const plan = new Set(planPartOf(records, userId));
  const takesPlan = hasPlan(records) && (keepPlan === 'incoming' || !Plan.get(userId));
  const rest = records.filter((record) => !plan.has(record)).flatMap((record) => withBothSettings(draft, record));
  return takesPlan ? [...rest, ...replacingPlan(draft, [...plan])] : rest;
}

/** Merges the records into the store and queues them for the server. Doing it twice is the same as doing it once. */
export function adoptRecords(target: RecordStore, incoming: Belongings, keepPlan: PlanToKeep): Promise<void> {
  return target.transact((draft) => {
    const winners = offeredRecords(draft, incoming, keepPlan).filter((record) => {
      const own = draft.stored(record.entity, record.id);
      return !own || compareVersions(record, own) > 0;
    });
    const pending = { change: target.snapshot.revision + 1 };
    putAndMend(
      draft,
      winners.map((record) => (record.entity === 'Local' ? record : { ...record, pending })),
    );
  });
}
