import { z } from 'zod';

import { MINUTE } from '../time/units';
import { ENTITIES, type Entity, type EntityData, SINGLETONS } from './entities';
import { idField, instantField } from './fields';
import { stageId } from './ids';
import { ENTITY_SCHEMAS } from './schemas';

export const MAX_PUSH_RECORDS = 1000;
export const MAX_STAMP_AHEAD = 5 * MINUTE;

/** A record as it travels. A tombstone's data is empty. */
export interface SyncRecord {
  entity: Entity;
  id: string;
  updatedAt: string;
  deleted: boolean;
  data: object;
}

export type RefusalCode = 'invalid_record' | 'stamp_ahead' | 'too_many_records';

export type PushResult = { entity: string; id: string } & (
  | { status: 'applied' }
  /** `record` is the version that won. */
  | { status: 'stale'; record: SyncRecord }
  | { status: 'rejected'; code: RefusalCode; message: string }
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

const envelopeSchema = z.object({
  entity: z.enum(ENTITIES, 'That kind of record is not known.'),
  id: idField,
  updatedAt: instantField,
  deleted: z.boolean().default(false),
  data: z.unknown().optional(),
});

export type CheckedRecord = { ok: true; record: SyncRecord } | { ok: false; message: string };

function refusal({ issues: [issue] }: z.ZodError): CheckedRecord {
  return { ok: false, message: issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message };
}

/** Checks a record for this wearer and gives it in canonical form. */
export function checkRecord(input: unknown, userId: string): CheckedRecord {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) return refusal(envelope.error);
  const { entity, id, updatedAt, deleted } = envelope.data;
  if (id !== userId && (SINGLETONS as readonly Entity[]).includes(entity)) {
    return { ok: false, message: `id: A ${entity} takes the user's id.` };
  }
  if (deleted) return { ok: true, record: { entity, id, updatedAt, deleted, data: {} } };

  const content = ENTITY_SCHEMAS[entity].safeParse(envelope.data.data);
  if (!content.success) return refusal(content.error);
  if (entity === 'Stage' && id !== stageId(userId, (content.data as EntityData<'Stage'>).number)) {
    return { ok: false, message: "id: A Stage takes the UUIDv5 of its number in the plan id's namespace." };
  }
  return { ok: true, record: { entity, id, updatedAt, deleted, data: content.data } };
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
