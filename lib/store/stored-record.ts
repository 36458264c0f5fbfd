import type { Entity } from '@/lib/domain/records/entities';
import type { SyncRecord } from '@/lib/domain/records/sync-record';

/** Marks a version that the server has not acknowledged. It is stored with its record. */
export interface Pending {
  /** Records of one wearer's action share a number, and the badge counts those. The app's own upkeep has 0. */
  change: number;
  /** The stamp of the server's version that this one replaces. */
  base?: string;
  /** Why the server would not take it. */
  refusal?: string;
}

export interface StoredRecord extends Omit<SyncRecord, 'entity'> {
  entity: Entity | 'Local';
  pending?: Pending;
}

export const STORE_FORMAT = 1;

export class NewerFormatError extends Error {
  constructor() {
    super('Your data was saved by a newer version of the app. Update the app to open it.');
  }
}

type Packed = [entity: StoredRecord['entity'], id: string, updatedAt: string, data: object | null, pending?: Pending];

export function packShard(records: Iterable<StoredRecord>): string {
  const packed: Packed[] = [];
  for (const { entity, id, updatedAt, deleted, data, pending } of records) {
    const content = deleted ? null : data;
    packed.push(pending ? [entity, id, updatedAt, content, pending] : [entity, id, updatedAt, content]);
  }
  return JSON.stringify({ format: STORE_FORMAT, records: packed });
}

/** Null when the text is not something that this app wrote. */
export function parseStored<Stored extends object>(text: string): Stored | null {
  let stored: (Stored & { format?: unknown }) | null;
  try {
    stored = JSON.parse(text);
  } catch {
    return null;
  }
  if (typeof stored?.format !== 'number') return null;
  if (stored.format > STORE_FORMAT) throw new NewerFormatError();
  return stored;
}

function isWellFormed(packed: Packed): boolean {
  return (
    Array.isArray(packed) &&
    typeof packed[1] === 'string' &&
    typeof packed[2] === 'string' &&
    typeof packed[3] === 'object'
  );
}

/** Null when the shard is damaged. */
export function unpackShard(text: string): StoredRecord[] | null {
  const packed = parseStored<{ records: Packed[] }>(text)?.records;
  if (!Array.isArray(packed) || !packed.every(isWellFormed)) return null;
  return packed.map((fields) => ({
    entity: fields[0],
    id: fields[1],
    updatedAt: fields[2],
    deleted: fields[3] === null,
    data: fields[3] ?? {},
    pending: fields[4],
  }));
}
