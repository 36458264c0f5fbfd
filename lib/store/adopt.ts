/**
 * The one way that records move from one owner to another: at a sign-in after use without an account, in a restore,
 * and from an account that the server has lost. Some ids follow from the owner's, so those are worked out again.
 */
import { isSameValue } from '@/lib/domain/records/changed-fields';
import { type Fields, isReadable } from '@/lib/domain/records/content';
import type { Change } from '@/lib/domain/records/entities';
import { ALIGNER_COUNT, stageId } from '@/lib/domain/records/plan';
import { planOf } from '@/lib/domain/records/settings';
import { contentKey } from '@/lib/domain/records/sync-record';
import type { Records } from '@/lib/domain/records/records';
import { rememberLast } from '@/lib/domain/remember-last';
import { flatMapInSteps, type OnStep, partOf } from '@/lib/domain/steps';

import type { Draft } from './draft';
import { mergeVersions } from './merge-versions';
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

type PlanPart = { entity: string; id: string; data: object };

/** Whose plan, with its stages, stays when both owners have one. */
export type PlanToKeep = 'own' | 'incoming';

export function belongingsIn(store: RecordStore): Promise<Belongings> {
  return store.transact(async (draft) => {
    // Once an owner has synced, its values for this device include which photos that account's server holds.
    const records = (await draft.everySyncedRecord()).concat(draft.sync.epoch === null ? draft.everyLocalValue() : []);
    return { ownerId: draft.records.userId, records, deviceId: draft.sync.deviceId };
  });
}

/** Working them out takes a phone a good part of a frame, and one move asks for the same ones several times. */
const lastStageIds = rememberLast<string[]>();

function stageIdsOf(planId: string): string[] {
  return lastStageIds([planId], () =>
    Array.from({ length: ALIGNER_COUNT.max }, (_, index) => stageId(planId, index + 1)),
  );
}

/** Replaces ids wherever they stand, so that a kind of record that this release does not know moves too. */
function reassigning(
  { ownerId, deviceId }: Belongings,
  userId: string,
  newDeviceId?: string,
): (record: StoredRecord) => StoredRecord {
  const [oldStageIds, newStageIds] = [stageIdsOf(ownerId), stageIdsOf(userId)];
  const newIds = new Map<unknown, string>(oldStageIds.map((id, index) => [id, newStageIds[index]]));
  newIds.set(ownerId, userId);
  if (deviceId && newDeviceId) newIds.set(deviceId, newDeviceId);
  return ({ pending: _pending, ...record }) => {
    const fields = Object.entries(record.data).map(([name, value]) => [name, newIds.get(value) ?? value]);
    return { ...record, id: newIds.get(record.id) ?? record.id, data: Object.fromEntries(fields) };
  };
}

/** The Plan and its own stages. A later series has stages under its own id, and those merge like any other record. */
function planPartOf(records: StoredRecord[], userId: string): StoredRecord[] {
  const stageIds = new Set(stageIdsOf(userId));
  return records.filter(({ entity, id }) => entity === 'Plan' || (entity === 'Stage' && stageIds.has(id)));
}

function hasPlan(records: readonly StoredRecord[]): boolean {
  return records.some(({ entity, deleted }) => entity === 'Plan' && !deleted);
}

/** Whether `whole` has everything that was entered or marked in `part`. What Setup gives every stage does not count. */
function includes(whole: PlanPart[], part: PlanPart[]): boolean {
  const byId = new Map(whole.map(({ id, data }) => [id, data as Fields]));
  const { defaultDays } = part.find(({ entity }) => entity === 'Plan')!.data as Fields;
  const isGiven = (name: string, value: unknown): boolean =>
    ['planId', 'number', 'startDate'].includes(name) || (name === 'wearDays' && value === defaultDays);
  return part.every(({ entity, id, data }) =>
    Object.entries(data).every(
      ([name, value]) =>
        !value || (entity === 'Stage' && isGiven(name, value)) || isSameValue(byId.get(id)?.[name], value),
    ),
  );
}

/**
 * The plan to keep if that loses nothing of the other, or else null. A wearer who types their plan again on a new phone
 * and then restores has the same plan twice, and wants the one with the marks.
 */
function fullerPlan(own: Records, incomingPlan: StoredRecord[]): PlanToKeep | null {
  // Here a missing value is a choice too: it means from the plan's start.
  const incoming = incomingPlan.find(({ entity }) => entity === 'Plan')!.data as Fields;
  if (!isSameValue(planOf(own)!.countFrom, incoming.countFrom)) return null;
  const ownParts = [
    { entity: 'Plan', id: own.userId, data: planOf(own)! },
    ...stageIdsOf(own.userId).map((id) => ({ entity: 'Stage', id, data: own.Stage.get(id)?.data ?? {} })),
  ];
  if (includes(ownParts, incomingPlan)) return 'own';
  return includes(incomingPlan, ownParts) ? 'incoming' : null;
}

/** Whether the wearer must choose: two owners each have a plan, and keeping either would lose something of the other. */
export function plansClash(own: Records, incoming: Belongings): boolean {
  if (incoming.ownerId === own.userId || !planOf(own) || !hasPlan(incoming.records)) return false;
  return fullerPlan(own, planPartOf(incoming.records.map(reassigning(incoming, own.userId)), own.userId)) === null;
}

/** The incoming plan as an edit of the one that it replaces, whose other stages are deleted. */
function planReplacement(stageIds: string[], incoming: StoredRecord[]): Change[] {
  return [
    ...stageIds.map((id) => ({ entity: 'Stage', id, data: null })),
    ...incoming.map(({ entity, id, deleted, data }) => ({ entity, id, data: deleted ? null : data })),
  ] as Change[];
}

/** Merges by field, as sync would if the record had come from an offline device. Nothing, if it adds nothing. */
function mergedVersion(draft: Draft, record: StoredRecord, change: number): StoredRecord | [] {
  const own = draft.stored(record.entity, record.id);
  if (record.entity === 'Local') return own ? [] : record;
  const addsNothing = ({ deleted, data }: StoredRecord): boolean =>
    own?.deleted === deleted && contentKey(own.data) === contentKey(data);
  if (addsNothing(record)) return [];
  const unreadable = !record.deleted && !isReadable(record.entity, record.data);
  const offered = { ...record, pending: { change }, ...(unreadable && { unreadable }) };
  if (!own) return offered;
  const merged = mergeVersions(offered, own);
  // The next push must name the server's version, which is not this store's own while that is still pending.
  const { base, baseFields } = own.pending ?? merged.pending ?? {};
  return addsNothing(merged) ? [] : { ...merged, pending: { change, base, baseFields } };
}

/** Merges the records into the store in one write, and queues them for the server. Twice is the same as once. */
export function adoptRecords(
  target: RecordStore,
  incoming: Belongings,
  keepPlan: PlanToKeep,
  onStep?: OnStep,
): Promise<void> {
  return target.transact(async (draft, onWorkStep) => {
    const { userId, Plan } = draft.records;
    const reassign = reassigning(incoming, userId, draft.sync.deviceId);
    const records = await flatMapInSteps(incoming.records, reassign, partOf(onWorkStep, 0, 0.2));
    // Two owners' plans describe different treatments, so one stays whole and they are never merged.
    const rivalPlan = incoming.ownerId !== userId && Plan.get(userId) ? planPartOf(records, userId) : [];
    if (hasPlan(rivalPlan) && (fullerPlan(draft.records, rivalPlan) ?? keepPlan) === 'incoming')
      draft.apply(planReplacement(stageIdsOf(userId), rivalPlan), 'wearer');

    const [settled, change] = [new Set(rivalPlan), target.snapshot.revision + 1];
    const merge = (record: StoredRecord) => (settled.has(record) ? [] : mergedVersion(draft, record, change));
    await draft.takeIn(await flatMapInSteps(records, merge, partOf(onWorkStep, 0.2, 0.6)), partOf(onWorkStep, 0.6, 1));
  }, onStep);
}
