// Which record lies in which shard, in memory. Recent shards are numbered from 0 up, and the archive's from -1 down.
// A record may be found twice after an interrupted write. A recent copy then outranks an archived one, and otherwise
// the shard that was made later wins.
import { NO_PAUSES } from '@/lib/domain/steps';

import { inBatches, isPending, type Replacement, type StoredRecord } from './stored-record';

export const SHARD_CAPACITY = 128;
/** At three bytes a character, and with each record's own marks, this stays under the 2 MB that Android can read. */
export const FULL_SHARD = { records: SHARD_CAPACITY, characters: 350_000 };
const LISTED_IN_A_STEP = 2000;

export type RecordMap = ReadonlyMap<string, StoredRecord>;
/** The new content of each shard that a write touches, in the order in which they must be saved. */
export type ShardContents = Map<number, StoredRecord[]>;

/** A shard as storage holds it. A damaged one has null for its records. */
export type ReadShard = readonly [number: number, records: StoredRecord[] | null];

type Placed = StoredRecord & { shard?: number };

export function isArchived(shard: number): boolean {
  return shard < 0;
}

export async function recordsIn(tables: Iterable<RecordMap>, onStep = NO_PAUSES): Promise<StoredRecord[]> {
  const records: StoredRecord[] = [];
  for (const table of tables) {
    for (const record of table.values()) if (records.push(record) % LISTED_IN_A_STEP === 0) await onStep(0);
  }
  return records;
}

export class Shards {
  private readonly tables = new Map<string, Map<string, Placed>>();
  private readonly contents = new Map<number, Placed[]>();
  /** Without an account every record stays pending. Listing them by shard spares each tap a walk through all of them. */
  private readonly pendingAsAdopted = new Map<number, Placed[]>();
  /** Shards that still hold an outranked copy. The next write drops it. */
  private readonly untidy = new Set<number>();
  private newest = 0;
  readonly unreadable: number[] = [];

  table(entity: string): Map<string, Placed> {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = new Map()));
    return table;
  }

  syncedTables(): RecordMap[] {
    return [...this.tables].flatMap(([entity, table]) => (entity === 'Local' ? [] : table));
  }

  /** Records in the recent shards that pass the test. It stops at the end of the shard that gives it enough. */
  findRecent(passes: (record: StoredRecord) => boolean, enough: number): StoredRecord[] {
    const found: StoredRecord[] = [];
    for (const number of this.contents.keys()) {
      if (!isArchived(number)) found.push(...this.currentIn(number).filter(passes));
      if (found.length >= enough) break;
    }
    return found;
  }

  pending(): StoredRecord[] {
    return ([] as StoredRecord[]).concat(...[...this.contents.keys()].map((number) => this.pendingIn(number)));
  }

  pendingIn(number: number): StoredRecord[] {
    return this.untidy.has(number)
      ? this.currentIn(number).filter(isPending)
      : (this.pendingAsAdopted.get(number) ?? []);
  }

  /** Takes in a shard, whose records outrank the copies held so far. */
  adopt(number: number, records: Placed[] | null): void {
    this.newest = Math.max(this.newest, number);
    if (!records) return void this.unreadable.push(number);
    this.untidy.delete(number);
    for (const record of records) {
      const table = this.table(record.entity);
      const previous = table.get(record.id);
      if (previous && previous.shard !== number) this.untidy.add(previous.shard!);
      record.shard = number;
      table.set(record.id, record);
    }
    this.pendingAsAdopted.set(number, records.filter(isPending));
    if (records.length > 0) this.contents.set(number, records);
    else this.contents.delete(number);
  }

  /** Adopts each shard in turn, and answers with what that changed, each record once. */
  adoptAll(shards: ReadShard[]): Replacement[] {
    const found: Replacement[] = [];
    for (const [, records] of shards)
      records?.forEach((after) => found.push({ before: this.table(after.entity).get(after.id), after }));
    for (const [number, records] of shards) this.adopt(number, records);
    return found.filter(({ after }) => this.table(after.entity).get(after.id) === after);
  }

  /** The recent shards, oldest first, for another `Shards` to adopt. */
  recent(): ReadShard[] {
    const numbers = [...this.contents.keys(), ...this.unreadable].filter((number) => !isArchived(number));
    return numbers.sort((a, b) => a - b).map((number) => [number, this.contents.get(number) ?? null]);
  }

  /** A write puts its records in the newest shard, or in new ones, and only then drops their old copies. */
  async afterWriting(records: StoredRecord[], onStep = NO_PAUSES): Promise<ShardContents> {
    const shards: ShardContents = new Map();
    const replaced = new Set<Placed>();
    for (const { content, done } of inBatches(records, FULL_SHARD)) {
      shards.set(this.newest + shards.size + 1, content);
      for (const old of content.map(({ entity, id }) => this.table(entity).get(id))) if (old) replaced.add(old);
      await onStep(done);
    }
    const survivors = (number: number): Placed[] => this.currentIn(number).filter((record) => !replaced.has(record));

    if (shards.size === 1 && !this.unreadable.includes(this.newest)) {
      const joined = [...survivors(this.newest), ...records];
      if (joined.length <= SHARD_CAPACITY && [...inBatches(joined, FULL_SHARD)].length === 1) {
        shards.clear();
        shards.set(this.newest, joined);
      }
    }
    for (const number of [...this.untidy, ...[...replaced].map(({ shard }) => shard!)]) {
      if (!shards.has(number)) shards.set(number, survivors(number));
    }
    return shards;
  }

  /** What is still current in the recent shards that have lost records. Writing it anew leaves none of them half empty. */
  leftBehind(): StoredRecord[] {
    return [...this.untidy].flatMap((number) => (isArchived(number) ? [] : this.currentIn(number)));
  }

  private currentIn(number: number): Placed[] {
    const records = this.contents.get(number) ?? [];
    return this.untidy.has(number)
      ? records.filter((record) => record.shard === number && this.table(record.entity).get(record.id) === record)
      : records;
  }
}
