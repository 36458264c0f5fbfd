import type { Entry, KeyValueStore } from '@/lib/device/key-value-types';
import { Refusal } from '@/lib/domain/records/context';

import { STORAGE_KEYS } from './keys';
import { packShard, parseStored, STORE_FORMAT, type StoredRecord, unpackShard } from './stored-record';

/** Even with the longest notes this keeps a shard under the 2 MB that Android can read. */
const SHARD_CAPACITY = 128;
const REMEMBERED_WRITES = 32;

/** What the device knows of its place in the sync. */
export interface SyncState {
  deviceId: string;
  cursor: string | null;
  epoch: string | null;
  pulledOnce: boolean;
  /** How far the server's clock is ahead of this one. It corrects stamps and nothing else. */
  clockOffset: number;
  lastSyncAt: number | null;
  /** Part of the store could not be read, and the wearer has yet to dismiss the notice. */
  damaged: boolean;
}

interface Header {
  revision: number;
  /** The shards that each of the latest revisions wrote, newest last, so that another tab rereads only those. */
  written: number[][];
  /** Unreadable shards that have already been fetched again. They are left as they are. */
  abandoned: number[];
  sync: SyncState;
}

type Placed = StoredRecord & { shard?: number };
export type RecordMap = ReadonlyMap<string, StoredRecord>;

/**
 * One wearer's records, in memory and in numbered shards. A write puts its records in the newest shard and then
 * drops their old copies, so one action is one atomic entry, and a later shard always outranks an earlier one.
 */
export class Repository {
  private tables = new Map<string, Map<string, Placed>>();
  private shards = new Map<number, Placed[]>();
  /** Shards that still hold an outranked copy, after an interrupted write. */
  private untidy = new Set<number>();
  private head = 0;
  private header: Header;
  /** Undefined until loaded, and again after a failed write, when the disk may differ from memory. */
  private headerText: string | null | undefined;
  readonly pending = new Set<StoredRecord>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly userId: string,
    deviceId: string,
  ) {
    const sync = {
      deviceId,
      cursor: null,
      epoch: null,
      pulledOnce: false,
      clockOffset: 0,
      lastSyncAt: null,
      damaged: false,
    };
    this.header = { revision: 0, written: [], abandoned: [], sync };
  }

  get sync(): SyncState {
    return this.header.sync;
  }

  get revision(): number {
    return this.header.revision;
  }

  table(entity: StoredRecord['entity']): RecordMap {
    return this.mutableTable(entity);
  }

  all(): StoredRecord[] {
    return [...this.tables.values()].flatMap((table) => [...table.values()]);
  }

  /** Reads what is new on disk. Answers `all` after a full load, or else the records that another tab changed. */
  async refresh(): Promise<'all' | { before: StoredRecord | undefined; after: StoredRecord }[]> {
    if (this.headerText === undefined) return this.loadAll();
    const [text] = await this.storage.read([STORAGE_KEYS.header(this.userId)]);
    if (text === this.headerText) return [];
    // Another tab has wiped this wearer, and a write now would leave their data behind.
    if (text === null) throw new Refusal('You have been signed out in another tab, so this was not saved.');
    const header = parseStored<Header>(text);
    const behind = header ? header.revision - this.header.revision : 0;
    if (!header || behind <= 0 || behind > header.written.length) return this.loadAll();

    const numbers = [...new Set(header.written.slice(-behind).flat())].sort((a, b) => a - b);
    const [textNow, ...texts] = await this.storage.read([
      STORAGE_KEYS.header(this.userId),
      ...numbers.map(this.shardKey),
    ]);
    const shards = texts.map((shard) => (shard === null ? [] : unpackShard(shard)));
    if (textNow !== text || shards.includes(null)) return this.loadAll();

    const changed = shards.flatMap((records) =>
      records!.map((after) => ({ before: this.table(after.entity).get(after.id), after })),
    );
    numbers.forEach((number, index) => this.adopt(number, shards[index]!));
    [this.header, this.headerText] = [header, text];
    return changed;
  }

  /** False when another tab has written since the last refresh; nothing is saved then. */
  async write(records: StoredRecord[], sync: SyncState): Promise<boolean> {
    const shards = this.shardsAfter(records);
    const written = [...this.header.written, [...shards.keys()]].slice(-REMEMBERED_WRITES);
    const header = { ...this.header, revision: this.header.revision + 1, written, sync };
    const text = JSON.stringify({ ...header, format: STORE_FORMAT });
    const headerKey = STORAGE_KEYS.header(this.userId);
    const entries = [...shards].map(([number, kept]): Entry => [
      this.shardKey(number),
      kept.length > 0 ? packShard(kept) : null,
    ]);

    const expected = this.headerText ?? null;
    this.headerText = undefined;
    // The header goes last, so its cursor never claims records that are not stored.
    const saved = await this.storage.write([...entries, [headerKey, text]], [headerKey, expected]);
    this.headerText = saved ? text : expected;
    if (!saved) return false;

    for (const [number, kept] of shards) this.adopt(number, kept);
    this.untidy.clear();
    this.header = header;
    return true;
  }

  /** The new content of each shard that a write touches, those that gain records first. */
  private shardsAfter(records: StoredRecord[]): Map<number, Placed[]> {
    const replaced = new Set(records.flatMap(({ entity, id }) => this.mutableTable(entity).get(id) ?? []));
    const survivors = (number: number): Placed[] =>
      (this.shards.get(number) ?? []).filter(
        (record) => !replaced.has(record) && this.table(record.entity).get(record.id) === record,
      );

    const shards = new Map<number, Placed[]>();
    const inHead = survivors(this.head);
    if (
      records.length > 0 &&
      inHead.length + records.length <= SHARD_CAPACITY &&
      !this.header.abandoned.includes(this.head)
    ) {
      shards.set(this.head, [...inHead, ...records]);
    } else {
      for (let from = 0; from < records.length; from += SHARD_CAPACITY) {
        shards.set(this.head + shards.size + 1, records.slice(from, from + SHARD_CAPACITY));
      }
    }
    for (const number of [...this.untidy, ...[...replaced].map(({ shard }) => shard!)]) {
      if (!shards.has(number)) shards.set(number, survivors(number));
    }
    return shards;
  }

  private async loadAll(): Promise<'all'> {
    const stored = await this.storage.readPrefix(STORAGE_KEYS.wearerPrefix(this.userId));
    const prefix = STORAGE_KEYS.shardPrefix(this.userId);
    const text = stored.get(STORAGE_KEYS.header(this.userId)) ?? null;
    const saved = text === null ? null : parseStored<Header>(text);
    const shards = [...stored]
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, shard]) => ({ number: Number(key.slice(prefix.length)), records: unpackShard(shard) }))
      .sort((a, b) => a.number - b.number);

    [this.tables, this.shards, this.untidy] = [new Map(), new Map(), new Set()];
    this.pending.clear();
    this.head = shards.at(-1)?.number ?? 0;
    for (const { number, records } of shards) if (records) this.adopt(number, records);

    const header = saved?.sync ? saved : { ...this.header, sync: { ...this.header.sync, cursor: null } };
    const abandoned = shards.filter(({ records }) => !records).map(({ number }) => number);
    const newDamage = abandoned.some((number) => !header.abandoned.includes(number));
    // Pulling from the beginning brings back whatever the server had of a damaged shard.
    const sync = newDamage ? { ...header.sync, cursor: null, pulledOnce: false, damaged: true } : header.sync;
    [this.header, this.headerText] = [{ ...header, abandoned, sync }, text];
    return 'all';
  }

  private adopt(number: number, records: Placed[]): void {
    for (const record of records) {
      const table = this.mutableTable(record.entity);
      const previous = table.get(record.id);
      if (previous && previous.shard !== number) this.untidy.add(previous.shard!);
      if (previous) this.pending.delete(previous);
      if (record.pending) this.pending.add(record);
      record.shard = number;
      table.set(record.id, record);
    }
    this.shards.set(number, records);
    this.head = Math.max(this.head, number);
  }

  private mutableTable(entity: string): Map<string, Placed> {
    let table = this.tables.get(entity);
    if (!table) this.tables.set(entity, (table = new Map()));
    return table;
  }

  private shardKey = (number: number): string => `${STORAGE_KEYS.shardPrefix(this.userId)}${number}`;
}
