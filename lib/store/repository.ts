// Reads and writes one wearer's shards. It opens on the recent ones, and reads the archive when asked.
import type { Entry, KeyValueStore } from '@/lib/device/storage/key-value';
import { t } from '@/lib/domain/language';
import { type Records, Refusal } from '@/lib/domain/records/records';
import { NO_PAUSES, type OnStep, partOf, piecesOf } from '@/lib/domain/steps';
import type { Instant } from '@/lib/domain/time/units';

import { firstHeader, type Header, NO_ARCHIVE, noticingDamage, parseHeader, type SyncState } from './header';
import { STORAGE_KEYS } from './keys';
import { latestMomentOf } from './recent';
import { FULL_SHARD, isArchived, type ReadShard, type ShardContents, Shards } from './shards';
import { type Indexes, indexesAfter, NO_INDEXES, revisedSnapshot, snapshotOf } from './snapshot';
import {
  inBatches,
  isPending,
  packShard,
  STORE_FORMAT,
  type StoredRecord,
  storedText,
  unpackShard,
} from './stored-record';

const REMEMBERED_WRITES = 32;
/** Few enough that a tap or a frame gets its turn between two reads. */
const SHARDS_PER_READ = 4;

/** The archived shards alone, as they were at that revision. */
export interface Archive {
  revision: number;
  shards: Shards;
  indexes: Indexes;
}

export class Repository {
  header: Header;
  shards = new Shards();
  /** What the shards hold, as the rules read it. The first `refresh` sets it. */
  records!: Records;
  /** Whether `shards` includes the archive. Once it does, it always will. */
  isWhole = false;
  /** Undefined until loaded, and again after a failed write, when the disk may differ from memory. */
  private headerText: string | null | undefined;
  private readonly keys: { header: string; recent: string; archive: string };

  constructor(
    private readonly storage: KeyValueStore,
    private readonly userId: string,
    deviceId: string,
  ) {
    this.header = firstHeader(deviceId);
    this.keys = {
      header: STORAGE_KEYS.header(userId),
      recent: STORAGE_KEYS.shardPrefix(userId),
      archive: `${STORAGE_KEYS.wearerPrefix(userId)}archive.`,
    };
  }

  /** Reads what is new on disk. After another tab's write, that is only the shards which it wrote. */
  async refresh(): Promise<void> {
    if (this.headerText === undefined) return this.load();
    const text = await this.readHeader();
    if (text === this.headerText) return;
    // Another tab has wiped this wearer, and a write now would leave their data behind.
    if (text === null) throw new Refusal(t('You have been signed out in another tab, so this was not saved.'));
    const header = parseHeader(text);
    const behind = header ? header.revision - this.header.revision : 0;
    if (!header || behind <= 0 || behind > header.written.length) return this.load();

    const numbers = [...new Set(header.written.slice(-behind).flat())].sort((a, b) => a - b);
    const [textNow, ...texts] = await this.storage.read([this.keys.header, ...numbers.map(this.shardKey)]);
    const shards = texts.map(unpackShard);
    if (textNow !== text || shards.includes(null)) return this.load();

    const changed = this.shards.adoptAll(numbers.map((number, index) => [number, shards[index]]));
    [this.header, this.headerText] = [noticingDamage(header, this.shards.unreadable), text];
    this.records = revisedSnapshot(this.records, changed, this.shards);
  }

  /**
   * Changes nothing, so it may run beside writes. `addArchive` takes the result.
   * It sorts each few shards as they arrive, since years of taps at once would hold up the screen.
   */
  async readArchive({ shardCount, revision } = this.header.archive): Promise<Archive> {
    const all = Array.from({ length: shardCount }, (_, index) => -1 - index);
    const shards = new Shards();
    let indexes = NO_INDEXES;
    for (const { content: numbers } of piecesOf(all, SHARDS_PER_READ)) {
      const texts = await this.storage.read(numbers.map(this.shardKey));
      const added = shards.adoptAll(numbers.map((number, index) => [number, unpackShard(texts[index])]));
      indexes = indexesAfter(indexes, added);
    }
    return { revision, shards, indexes };
  }

  /** Reads the archive itself, unless it is given one that has not changed since. */
  async addArchive(read?: Archive): Promise<void> {
    if (this.isWhole) return;
    const archive = read?.revision === this.header.archive.revision ? read : await this.readArchive();
    this.isWhole = true;
    this.hold(archive, this.shards.recent());
  }

  /** False when another tab has written since the last refresh; nothing is saved then. */
  async write(records: StoredRecord[], sync: SyncState, onStep: OnStep): Promise<boolean> {
    const shards = await this.shards.afterWriting(records, partOf(onStep, 0, 1 / 2));
    return this.save(shards, { ...this.header, sync }, { onStep: partOf(onStep, 1 / 2, 1) });
  }

  /** The recent copies go only once the header names the new shards, so an interruption loses nothing. */
  async moveToArchive(records: StoredRecord[], before: Instant): Promise<boolean> {
    const held = this.header.archive;
    const batches = [...inBatches(records, FULL_SHARD)];
    const added = new Map(batches.map(({ content }, index) => [-1 - held.shardCount - index, content]));
    const archive = { ...held, shardCount: held.shardCount + added.size, before: Math.max(held.before, before) };
    if (!(await this.save(added, { ...this.header, archive }))) return false;
    return this.save(await this.shards.afterWriting(this.shards.leftBehind()), this.header, { changesArchive: true });
  }

  private async save(
    shards: ShardContents,
    from: Header,
    { changesArchive = [...shards.keys()].some(isArchived), onStep = NO_PAUSES } = {},
  ): Promise<boolean> {
    const revision = from.revision + 1;
    const written = [...from.written, [...shards.keys()]].slice(-REMEMBERED_WRITES);
    const header = { ...from, format: STORE_FORMAT, revision, written };
    if (changesArchive) {
      const withPending = from.archive.withPending.filter((number) => !shards.has(number));
      for (const [number, kept] of shards) if (isArchived(number) && kept.some(isPending)) withPending.push(number);
      header.archive = { ...from.archive, revision, withPending };
      // Other tabs cannot follow this shard by shard, and so load afresh.
      header.written = [];
    }
    const text = storedText(header);
    const entries: Entry[] = [];
    for (const [number, kept] of shards) {
      entries.push([this.shardKey(number), kept.length > 0 ? packShard(kept) : null]);
      await onStep(entries.length / shards.size);
    }

    const expected = this.headerText ?? null;
    this.headerText = undefined;
    // The header goes last, so its cursor never claims records that are not stored.
    const saved = await this.storage.write([...entries, [this.keys.header, text]], [this.keys.header, expected]);
    this.headerText = saved ? text : expected;
    if (!saved) return false;

    for (const [number, kept] of shards) {
      this.shards.adopt(number, kept);
      // It is saved, so it is too late to stop. A table may show these records a moment before its listeners are told.
      await onStep(1).catch(() => undefined);
    }
    this.header = header;
    return true;
  }

  private async load(): Promise<void> {
    const [text, recent] = await Promise.all([this.readHeader(), this.readNumbered(this.keys.recent)]);
    const header = parseHeader(text) ?? (await this.rebuiltHeader());
    const archive = await this.readArchive(this.isWhole ? header.archive : NO_ARCHIVE);
    // Another tab wrote in between, so these parts may not belong together.
    if ((await this.readHeader()) !== text) return this.load();

    [this.header, this.headerText] = [header, text];
    this.isWhole ||= header.archive.shardCount === 0;
    this.hold(archive, recent);
  }

  /** Lays the recent shards over the archive's. Their records outrank the copies there. */
  private hold({ shards, indexes }: Archive, recent: ReadShard[]): void {
    const { archive } = this.header;
    const { history, events } = indexesAfter(indexes, shards.adoptAll(recent));
    const loadedFrom = this.isWhole ? -Infinity : archive.before;
    this.shards = shards;
    this.records = snapshotOf(shards, this.userId, { history: { ...history, loadedFrom }, events });
    // A write that was cut short before its header may have left a shard on this list.
    const withPending = archive.withPending.filter((number) => !this.isWhole || shards.pendingIn(number).length > 0);
    this.header = noticingDamage({ ...this.header, archive: { ...archive, withPending } }, shards.unreadable);
  }

  /** For a store whose header is missing or damaged: the archive speaks for itself, and the pull starts over. */
  private async rebuiltHeader(): Promise<Header> {
    const found = await this.readNumbered(this.keys.archive);
    const archive = {
      shardCount: found.at(-1)?.[0] ?? 0,
      before: latestMomentOf(found.flatMap(([, records]) => records ?? [])),
      withPending: found.filter(([, records]) => records?.some(isPending)).map(([number]) => -number),
      revision: 0,
    };
    return { ...this.header, archive, sync: { ...this.header.sync, cursor: null } };
  }

  private async readNumbered(prefix: string): Promise<ReadShard[]> {
    return [...(await this.storage.readPrefix(prefix))]
      .map(([key, text]): ReadShard => [Number(key.slice(prefix.length)), unpackShard(text)])
      .sort(([a], [b]) => a - b);
  }

  private async readHeader(): Promise<string | null> {
    return (await this.storage.read([this.keys.header]))[0];
  }

  private shardKey = (number: number): string =>
    isArchived(number) ? `${this.keys.archive}${-number}` : `${this.keys.recent}${number}`;
}
