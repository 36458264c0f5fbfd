// A record as the device keeps it, and how a shard of them is written as text.
import { t } from '@/lib/domain/language';
import { isReadable } from '@/lib/domain/records/content';
import type { EditTimes, SyncRecord } from '@/lib/domain/records/sync-record';
import type { Piece } from '@/lib/domain/steps';

/** A number for each field that has a value. It tells whether the value has changed, and keeps no deleted text. */
export type Fingerprints = Record<string, number>;

/** The 32-bit FNV-1a hash of the value's JSON. An empty field has none. */
export function fingerprintOf(value: unknown): number | undefined {
  if (value === null || value === undefined) return undefined;
  const text = JSON.stringify(value);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

export function fingerprintsOf(data: object): Fingerprints {
  const fields = Object.entries(data).map(([name, value]) => [name, fingerprintOf(value)]);
  return Object.fromEntries(fields.filter(([, fingerprint]) => fingerprint !== undefined));
}

/** Marks a version that the server has not acknowledged. It is stored with its record. */
export interface Pending {
  /** Records of one wearer's action share a number, and the badge counts those. The app's own upkeep has 0. */
  change: number;
  /** The stamp of the server's version that this one was made from. */
  base?: string;
  /** That version's fields, which show what a writer that keeps no edit times has changed since. */
  baseFields?: Fingerprints;
  /** Nothing but a mend has changed it, which can be done again on any version that comes instead. */
  onlyMended?: boolean;
  /** Why the server would not take it. */
  refusal?: string;
}

export interface StoredRecord extends Omit<SyncRecord, 'entity'> {
  entity: SyncRecord['entity'] | 'Local';
  pending?: Pending;
  /** A later release wrote it. It is kept for an update to read, and no table shows it. */
  unreadable?: boolean;
}

export interface Replacement {
  before: StoredRecord | undefined;
  after: StoredRecord;
}

export function isShown({ deleted, unreadable }: StoredRecord): boolean {
  return !deleted && !unreadable;
}

export function isPending({ pending }: StoredRecord): boolean {
  return pending !== undefined;
}

/** Cuts the records into batches. One is full at that many records, or once their data has that many characters. */
export function* inBatches(
  records: StoredRecord[],
  full: { records: number; characters: number },
): Generator<Piece<StoredRecord[]>> {
  for (let start = 0, end = 0; start < records.length; start = end) {
    const limit = Math.min(start + full.records, records.length);
    for (let characters = 0; end < limit && characters < full.characters; end += 1)
      characters += JSON.stringify(records[end].data).length;
    yield { content: records.slice(start, end), done: end / records.length };
  }
}

/** Format 2 added edit times and the archive, and format 3 wear notes. One reader reads the shards of all three. */
export const STORE_FORMAT = 3;

type Packed = [
  entity: StoredRecord['entity'],
  id: string,
  updatedAt: string,
  data: object | null,
  pending?: Pending | null,
  editTimes?: EditTimes | null,
  unreadable?: boolean,
];
const REQUIRED_PARTS = 4;

function pack({ entity, id, updatedAt, deleted, data, pending, editTimes, unreadable }: StoredRecord): Packed {
  const packed: Packed = [entity, id, updatedAt, deleted ? null : data, pending, editTimes, unreadable];
  while (packed.length > REQUIRED_PARTS && !packed[packed.length - 1]) packed.pop();
  return packed;
}

/** On iOS, AsyncStorage gives a value of this length or more a file of its own. */
const OWN_FILE_LENGTH = 1025;

/** Padded, because iOS deletes the file before it saves a shorter value, and a kill in between would lose both. */
export function storedText(stored: object): string {
  return JSON.stringify(stored).padEnd(OWN_FILE_LENGTH);
}

export function packShard(records: StoredRecord[]): string {
  return storedText({ format: STORE_FORMAT, records: records.map(pack) });
}

/** Null when the text is not something that this app wrote. */
export function parseStored<Stored extends object>(text: string): (Stored & { format: number }) | null {
  let stored: (Stored & { format: number }) | null;
  try {
    stored = JSON.parse(text);
  } catch {
    return null;
  }
  if (typeof stored?.format !== 'number') return null;
  if (stored.format > STORE_FORMAT)
    throw new Error(t('Your data was saved by a newer version of the app. Update the app to open it.'));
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

/** Null when the shard is damaged. One that is not there has been emptied. */
export function unpackShard(text: string | null): StoredRecord[] | null {
  if (text === null) return [];
  const packed = parseStored<{ records: Packed[] }>(text)?.records;
  if (!Array.isArray(packed) || !packed.every(isWellFormed)) return null;
  return packed.map((parts) => ({
    entity: parts[0],
    id: parts[1],
    updatedAt: parts[2],
    deleted: parts[3] === null,
    data: parts[3] ?? {},
    pending: parts[4] ?? undefined,
    editTimes: parts[5] ?? undefined,
    // The app may have been updated since.
    unreadable: parts[6] && !isReadable(parts[0], parts[3] ?? {}),
  }));
}
