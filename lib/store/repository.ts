// Reads and writes one wearer's shards. It opens on the recent ones, and reads the archive when asked.
import type { Entry, KeyValueStore } from '@/lib/device/storage/key-value';
import { t } from '@/lib/domain/language';
import { Refusal } from '@/lib/domain/records/context';
import { NO_PAUSES, type OnStep, partOf } from '@/lib/domain/steps';
import type { Instant } from '@/lib/domain/time/units';

import { firstHeader, type Header, noticingDamage, parseHeader, type SyncState } from './header';
import { STORAGE_KEYS } from './keys';
import { latestMomentOf } from './recent';
import { inShards, isArchived, type ShardContents, Shards } from './shards';
import { packShard, type Replacement, STORE_FORMAT, type StoredRecord, storedText, unpackShard } from './stored-record';

const REMEMBERED_WRITES = 32;
/** Few enough that a tap or a frame gets its turn between two reads. */
const SHARDS_PER_READ = 4;

/** The archived shards alone, as they were at that revision. */
export interface Archive {
  revision: number;
  shards: Shards;
}

export class Repository {
  header: Header;
  shards = new Shards();
  /** Whether `shards` includes the archive. Once it does, it always will. */
  isWhole = false;
  /** Undefined until loaded, and again after a failed write, when the disk may differ from memory. */
  private headerText: string | null | undefined;
  private readonly keys: { header: string; recent: string; archive: string };

  constructor(
    private readonly storage: KeyValueStore,
    userId: string,
    deviceId: string,
  ) {
    this.header = firstHeader(deviceId);
    this.keys = {
      header: STORAGE_KEYS.header(userId),
      recent: STORAGE_KEYS.shardPrefix(userId),
      archive: `${STORAGE_KEYS.wearerPrefix(userId)}archive.`,
    };
  }

  /** Reads what is new on disk. Answers `all` after loading afresh, or else the records that another tab changed. */
  async refresh(): Promise<'all' | Replacement[]> {
    if (this.headerText === undefined) return this.load();
    const text = await this.readHeader();
    if (text === this.headerText) return [];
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
    return changed;
  }

  /** Changes nothing, so it may run beside writes. `onRead` is told what each read adds. `addArchive` takes the result. */
  async readArchive(
    { shardCount, revision } = this.header.archive,
    onRead?: (added: Replacement[]) => void,
  ): Promise<Archive> {
    const unread = Array.from({ length: shardCount }, (_, index) => -1 - index);
    const shards = new Shards();
    while (unread.length > 0) {
      const numbers = unread.splice(0, SHARDS_PER_READ);
      const texts = await this.storage.read(numbers.map(this.shardKey));
      const added = shards.adoptAll(numbers.map((number, index) => [number, unpackShard(texts[index])]));
      onRead?.(added);
    }
    return { revision, shards };
  }

  /** Answers with what the recent records add to it. The archive must not have changed since it was read. */
  addArchive({ shards }: Archive): Replacement[] {
    const recent = shards.adoptRecentOf(this.shards);
    this.hold(shards, true);
    return recent;
  }

  /** False when another tab has written since the last refresh; nothing is saved then. */
  async write(records: StoredRecord[], sync: SyncState, onStep: OnStep): Promise<boolean> {
    const shards = await this.shards.afterWriting(records, partOf(onStep, 0, 1 / 2));
    return this.save(shards, { ...this.header, sync }, { onStep: partOf(onStep, 1 / 2, 1) });
  }

  /** The recent copies go only once the header names the new shards, so an interruption loses nothing. */
  async moveToArchive(records: StoredRecord[], before: Instant): Promise<boolean> {
    const held = this.header.archive;
    const added = new Map([...inShards(records)].map(({ content }, index) => [-1 - held.shardCount - index, content]));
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
      for (const [number, kept] of shards)
        if (isArchived(number) && kept.some(({ pending }) => pending)) withPending.push(number);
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

  private async load(): Promise<'all'> {
    const text = await this.readHeader();
    const recent = await this.readNumbered(this.keys.recent);
    const header = parseHeader(text) ?? (await this.rebuiltHeader());
    const archive = this.isWhole || header.archive.shardCount === 0 ? await this.readArchive(header.archive) : null;
    // Another tab wrote in between, so these parts may not belong together.
    if ((await this.readHeader()) !== text) return this.load();

    const shards = archive?.shards ?? new Shards();
    for (const { number, records } of recent) shards.adopt(number, records);
    [this.header, this.headerText] = [header, text];
    this.hold(shards, archive !== null);
    return 'all';
  }

  private hold(shards: Shards, isWhole: boolean): void {
    const { archive } = this.header;
    // A write that was cut short before its header may have left a shard on this list.
    const withPending = archive.withPending.filter((number) => !isWhole || shards.holdsPending(number));
    this.header = noticingDamage({ ...this.header, archive: { ...archive, withPending } }, shards.unreadable);
    [this.shards, this.isWhole] = [shards, isWhole];
  }

  /** For a store whose header is missing or damaged: the archive speaks for itself, and the pull starts over. */
  private async rebuiltHeader(): Promise<Header> {
    const found = await this.readNumbered(this.keys.archive);
    const archive = {
      shardCount: found.at(-1)?.number ?? 0,
      before: latestMomentOf(found.flatMap(({ records }) => records ?? [])),
      withPending: found.filter(({ records }) => records?.some(({ pending }) => pending)).map(({ number }) => -number),
      revision: 0,
    };
    return { ...this.header, archive, sync: { ...this.header.sync, cursor: null } };
  }

  private async readNumbered(prefix: string): Promise<{ number: number; records: StoredRecord[] | null }[]> {
    return [...(await this.storage.readPrefix(prefix))]
      .map(([key, text]) => ({ number: Number(key.slice(prefix.length)), records: unpackShard(text) }))
      .sort((a, b) => a.number - b.number);
  }

  private async readHeader(): Promise<string | null> {
    return (await this.storage.read([this.keys.header]))[0];
  }

  private shardKey = (number: number): string =>
    isArchived(number) ? `${this.keys.archive}${-number}` : `${this.keys.recent}${number}`;
}
