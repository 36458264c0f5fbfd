import type { KeyValueStore } from '@/lib/device/storage/key-value';
import { t } from '@/lib/domain/language';
import { type Edit, type Occasion, type Records, Refusal } from '@/lib/domain/records/records';
import { serialQueue } from '@/lib/domain/serial-queue';
import { NO_PAUSES, type OnStep, partOf } from '@/lib/domain/steps';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import { currentBreak, settleOverrun } from '@/lib/domain/alerts/overrun';

import { ARCHIVE_NEEDED, Draft } from './draft';
import type { SyncState } from './header';
import { RightOfWay } from './long-work';
import { archiveTest, recentFrom } from './recent';
import { type Archive, Repository } from './repository';
import { SHARD_CAPACITY } from './shards';
import { STORE_FORMAT, type StoredRecord } from './stored-record';
import { upgradeFrom } from './upgrade';

/** After a first pull or an import, years of records move in turns this small, so that a tap never waits long. */
const ARCHIVED_PER_TURN = 8 * SHARD_CAPACITY;

/** What a store needs of the device. Tests run several stores side by side, each with its own. */
export interface StoreDevice {
  storage: KeyValueStore;
  now(): Instant;
  zone(): Zone;
  newId(): string;
}

export interface StoreSnapshot {
  records: Records;
  sync: SyncState;
  /** Versions that the server has not acknowledged, refused ones included. */
  pending: readonly StoredRecord[];
  /** Counts the writes that have been saved. */
  revision: number;
  /** False while the archive is unread, when `records` is right only for the last five weeks. */
  isWhole: boolean;
  /** The unread archive holds more that belongs in `pending`. */
  hasUnreadPending: boolean;
}

type Work<Result = void> = (draft: Draft, onStep: OnStep) => Result | Promise<Result>;

/** One wearer's records on this device. Every write is saved before anything is told of it. */
export class RecordStore {
  private readonly queue = serialQueue();
  private readonly rightOfWay = new RightOfWay();
  private readonly listeners = new Set<(snapshot: StoreSnapshot) => void>();
  private closed = false;
  private current!: StoreSnapshot;
  private readingArchive: Promise<void> | null = null;
  private archiving: Promise<void> | null = null;

  private constructor(
    private readonly repository: Repository,
    private readonly device: StoreDevice,
  ) {}

  /** Reads the recent records. Throws if storage cannot be read, which is not the same as its being empty. */
  static async open(userId: string, device: StoreDevice): Promise<RecordStore> {
    const repository = new Repository(device.storage, userId, device.newId());
    const store = new RecordStore(repository, device);
    await store.readStorage();
    // On a full disk the records still open, and the upgrade goes with the first write that succeeds.
    if (repository.header.format < STORE_FORMAT) await store.transact(() => undefined).catch(() => undefined);
    return store;
  }

  get snapshot(): StoreSnapshot {
    return this.current;
  }

  /** What an edit that was asked for now would be told. */
  get occasion(): Occasion {
    const { deviceId, clockOffset } = this.current.sync;
    return { now: this.device.now(), deviceZone: this.device.zone(), deviceId, clockOffset, newId: this.device.newId };
  }

  subscribe(listener: (snapshot: StoreSnapshot) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reads the archive, and resolves once the snapshot holds every record. Taps are saved meanwhile. */
  whenWhole(): Promise<void> {
    if (this.current.isWhole) return Promise.resolve();
    return (this.readingArchive ??= this.repository
      .readArchive()
      .then((archive) => this.queue(() => this.readStorage(archive)))
      .finally(() => (this.readingArchive = null)));
  }

  /**
   * Saves an edit, or several in turn, all or none.
   * The badge counts that as one change unless the app, and not the wearer, is its author.
   */
  perform(edits: Edit | Edit[], author: 'wearer' | 'app' = 'wearer', onStep?: OnStep): Promise<void> {
    return this.transact(this.workOf(edits, author), onStep);
  }

  /**
   * As `perform`, for an edit that looks only at the recent days and so need not wait for the archive.
   * One of the wearer's own, such as a tap, does not wait for a long write either.
   */
  performOnRecent(edits: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
    if (author === 'wearer') this.rightOfWay.tap();
    return this.transactOnRecent(this.workOf(edits, author));
  }

  /**
   * Runs `work` on all that storage holds now, and again if another tab writes before the result is saved.
   * A long write pauses at `onStep`, during the work and while it is saved. A tap makes it start again.
   */
  transact<Result>(work: Work<Result>, onStep?: OnStep): Promise<Result> {
    if (this.current.isWhole) return this.transactOnRecent(work, onStep);
    return this.whenWhole().then(() => this.transactOnRecent(work, onStep));
  }

  /** As `transact`, for work that needs no archived record, or else calls `draft.needArchive`. */
  transactOnRecent<Result>(work: Work<Result>, onStep?: OnStep): Promise<Result> {
    const queueWrite = (step: OnStep): Promise<Result> => this.queue(() => this.write(work, step));
    const written = onStep ? this.rightOfWay.afterTaps(onStep, queueWrite) : queueWrite(NO_PAUSES);
    return written.catch((error: unknown) =>
      error === ARCHIVE_NEEDED ? this.transact(work, onStep) : Promise.reject(error),
    );
  }

  changeSync(change: Partial<SyncState>): Promise<void> {
    return this.transactOnRecent((draft) => void (draft.sync = { ...draft.sync, ...change }));
  }

  /** Follows every write, and never rejects: if it fails, the records stay where they are until the next one. */
  archiveOldRecords(): Promise<void> {
    const takeTurns = async (): Promise<void> => {
      while (await this.queue(() => this.archiveSome().catch(() => false)));
      this.archiving = null;
    };
    return (this.archiving ??= takeTurns());
  }

  /** Picks up what another tab has written. */
  refresh(): Promise<void> {
    return this.queue(async () => (this.closed ? undefined : this.readStorage()));
  }

  /** Resolves once the writes under way are done. None is accepted afterwards. */
  async close(): Promise<void> {
    this.listeners.clear();
    if (this.readingArchive) await this.readingArchive.catch(() => undefined);
    await this.queue(async () => (this.closed = true));
  }

  private async write<Result>(work: Work<Result>, onStep: OnStep): Promise<Result> {
    if (this.closed) throw new Refusal(t('You are signed out, so this was not saved.'));
    for (;;) {
      await this.readStorage();
      const { format } = this.repository.header;
      const draft = new Draft(this.repository, this.device.now());
      upgradeFrom(format, draft);
      const result = await work(draft, partOf(onStep, 0, 2 / 3));
      if (draft.changesNothing && format === STORE_FORMAT) return result;
      if (!(await draft.save(partOf(onStep, 2 / 3, 1)))) continue;
      this.publish();
      void this.archiveOldRecords();
      return result;
    }
  }

  private workOf(edits: Edit | Edit[], author: 'wearer' | 'app'): Work {
    const asked = this.occasion;
    return async (draft, onStep) => {
      // A write that was ahead of this one in the queue may have changed these two.
      const occasion = { ...asked, deviceId: draft.sync.deviceId, clockOffset: draft.sync.clockOffset };
      const all = [edits].flat();
      for (const [index, edit] of all.entries()) {
        const breakBefore = currentBreak(draft.records);
        draft.apply(edit(draft.records, occasion), author);
        draft.apply(settleOverrun(breakBefore, draft.records, occasion), 'app');
        await onStep((index + 1) / all.length);
      }
    };
  }

  /** Answers whether any moved. */
  private async archiveSome(): Promise<boolean> {
    // After most writes none are due, which memory can tell without a read of storage.
    if (this.closed || !this.dueForArchive()) return false;
    await this.readStorage();
    const due = this.dueForArchive();
    return due !== null && this.repository.moveToArchive(due.records, due.before);
  }

  /** Old records wait until they fill a shard. */
  private dueForArchive(): { records: StoredRecord[]; before: Instant } | null {
    const now = this.device.now();
    const before = recentFrom(this.current.records, now);
    const records = this.repository.shards.findRecent(archiveTest(before, now), ARCHIVED_PER_TURN);
    return records.length >= SHARD_CAPACITY ? { records, before } : null;
  }

  /** Catches up with what storage holds, which another tab may have changed. `archive` is added if it is given. */
  private async readStorage(archive?: Archive): Promise<void> {
    const { repository } = this;
    await repository.refresh();
    const { isWhole, header, records } = repository;
    // The archive holds some of the recent days after the clock has been put back, or the wear before them deleted.
    const lacksRecentDays = !isWhole && header.archive.before > recentFrom(records, this.device.now());
    if (archive || lacksRecentDays) await repository.addArchive(archive);
    if (repository.records !== this.current?.records || repository.header.sync !== this.current.sync) this.publish();
  }

  private publish(): void {
    const { records, header, shards, isWhole } = this.repository;
    const { sync, revision, archive } = header;
    const hasUnreadPending = !isWhole && archive.withPending.length > 0;
    this.current = { records, sync, pending: shards.pending(), revision, isWhole, hasUnreadPending };
    for (const listener of this.listeners) listener(this.current);
  }
}

/** One care event, or one tap, is one change, however many records it wrote. */
export function pendingChangeCount(pending: readonly StoredRecord[]): number {
  const changes = new Set(pending.map((record) => record.pending?.change));
  return changes.size - Number(changes.has(0));
}
