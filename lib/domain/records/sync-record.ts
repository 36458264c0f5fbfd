// A record as it travels, and the rules for it that the device and the server share.
import { z } from 'zod';

import { MINUTE } from '../time/units';
import { namesThatDiffer } from './changed-fields';
import { checkContent, type Fields } from './content';
import { type Entity, type EntityData, SINGLETONS } from './entities';
import { idField, instantField, isKnown, type UnknownValue } from './fields';
import { stageId } from './plan';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_STAMP_AHEAD = 5 * MINUTE;
export const MAX_UNDONE_DELETIONS = 8;
const MAX_EDITED_FIELDS = 100;

const editTimesSchema = z.object({
  /** When the record was last written as a whole, which dates every field that `fields` does not list. */
  whole: instantField,
  /** When each field was last edited since. */
  fields: z
    .record(z.string().max(64), instantField)
    .refine((times) => Object.keys(times).length <= MAX_EDITED_FIELDS, `List at most ${MAX_EDITED_FIELDS} fields.`),
  /** The stamps of the latest deletions that were seen and undone. */
  undid: z.array(instantField).max(MAX_UNDONE_DELETIONS).optional(),
});

/** What devices need to merge two versions by field. It plays no part in the server's own rule. */
export type EditTimes = z.output<typeof editTimesSchema>;

/** A tombstone's data is empty. */
export interface SyncRecord {
  entity: Entity | UnknownValue;
  id: string;
  updatedAt: string;
  deleted: boolean;
  data: object;
  editTimes?: EditTimes;
}

export interface PushedRecord extends SyncRecord {
  /**
   * The `updatedAt` of the server's version that this one was made from, or null if the device knew of none.
   * Should the server hold another, the answer is `stale`, and the device merges the two. A plain push has no `base`.
   */
  base?: string | null;
}

export type RefusalCode = 'invalid_record' | 'stamp_ahead' | 'too_many_records';

export type PushResult = { entity: string; id: string } & (
  | { status: 'applied' }
  /** `record` is the version that the server holds. */
  | { status: 'stale'; record: SyncRecord }
  | { status: 'rejected'; code: RefusalCode | UnknownValue; message: string }
);

export interface PushReply {
  results: PushResult[];
  serverTime: string;
}

export interface PullReply {
  records: SyncRecord[];
  next: string;
  hasMore: boolean;
  epoch: string;
  serverTime: string;
}

const ENTITY_NAME = 'An entity is a name such as CareEvent.';

/** Everything about a record but its data. */
export const envelopeSchema = z.object({
  // `Local` names the values that a device keeps to itself.
  entity: z.string(ENTITY_NAME).regex(/^(?!Local$)[A-Z][A-Za-z0-9]{0,39}$/, ENTITY_NAME),
  id: idField,
  updatedAt: instantField,
  deleted: z.boolean().default(false),
  data: z.unknown().optional(),
  editTimes: editTimesSchema.optional(),
  base: instantField.nullish(),
});

type CheckedRecord = { ok: true; record: PushedRecord } | { ok: false; message: string };

function refusal(field: string, message: string): CheckedRecord {
  return { ok: false, message: field ? `${field}: ${message}` : message };
}

function hasStageId(id: string, { planId, number }: EntityData<'Stage'>, userId: string): boolean {
  return id === stageId(planId ?? userId, number) || id === stageId(userId, number);
}

/** Checks a record for this wearer and gives it in canonical form. */
export function checkRecord(input: unknown, userId: string): CheckedRecord {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return refusal(envelope.error.issues[0].path.join('.'), envelope.error.issues[0].message);
  const { entity, id, updatedAt, deleted, editTimes, base } = envelope.data;
  if (id !== userId && isKnown(SINGLETONS, entity)) return refusal('id', `A ${entity} takes the user's id.`);

  const record: PushedRecord = { entity: entity as SyncRecord['entity'], id, updatedAt, deleted, data: {} };
  if (base !== undefined) record.base = base;
  if (deleted) return { ok: true, record };

  const content = checkContent(entity, envelope.data.data);
  if (!content.ok) return refusal(content.field, content.message);
  if (entity === 'Stage' && !hasStageId(id, content.data as EntityData<'Stage'>, userId))
    return refusal('id', "A Stage takes the UUIDv5 of its number in its plan's or series' namespace.");
  record.data = content.data;
  if (editTimes) record.editTimes = editTimes;
  return { ok: true, record };
}

/** The record alone, without a push's `base` or a device's own marks. */
export function syncRecordOf({ entity, id, updatedAt, deleted, data, editTimes }: SyncRecord): SyncRecord {
  return editTimes ? { entity, id, updatedAt, deleted, data, editTimes } : { entity, id, updatedAt, deleted, data };
}

/** Equal for equal content, whatever the order of the fields and whether an empty one is null or missing. */
export function contentKey(data: object): string {
  const fields = Object.entries(data).filter(([, value]) => value !== null && value !== undefined);
  return JSON.stringify(fields.sort(([a], [b]) => (a < b ? -1 : 1)));
}

type Version = Pick<SyncRecord, 'updatedAt' | 'deleted' | 'data'>;

/**
 * Last write wins: positive when `a` beats `b`, and 0 for the same version.
 * A tie goes to the tombstone and then by content, so that devices and the server settle it alike.
 */
export function compareVersions(a: Version, b: Version): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? 1 : -1;
  if (a.deleted || b.deleted) return Number(a.deleted) - Number(b.deleted);
  const [left, right] = [contentKey(a.data), contentKey(b.data)];
  return Number(left > right) - Number(left < right);
}

/** The server's rule: the last write wins, unless it says that it was made from another version than the one held. */
export function replaces(pushed: PushedRecord, held: SyncRecord): boolean {
  return (pushed.base === undefined || pushed.base === held.updatedAt) && compareVersions(pushed, held) > 0;
}

/**
 * What the server stores of a push that wins. Any edit times in a plain write were only copied from an earlier version,
 * so the held ones go on instead, with the fields that it changed dated by its stamp.
 */
export function versionToStore(pushed: PushedRecord, held: SyncRecord | null): SyncRecord {
  if (pushed.base !== undefined) return syncRecordOf(pushed);
  if (pushed.deleted || !held?.editTimes) return syncRecordOf({ ...pushed, editTimes: undefined });
  const fields = { ...held.editTimes.fields };
  for (const name of namesThatDiffer(held.data as Fields, pushed.data as Fields)) fields[name] = pushed.updatedAt;
  // Devices would refuse times that are past their limits, and can do without any.
  return syncRecordOf({ ...pushed, editTimes: editTimesSchema.safeParse({ ...held.editTimes, fields }).data });
}
