import { currentBreak, settleOverrun } from '@/lib/domain/alerts/overrun';
import type { Change } from '@/lib/domain/records/entities';
import type { Records } from '@/lib/domain/records/records';
import { type OnStep, piecesOf } from '@/lib/domain/steps';
import type { Span } from '@/lib/domain/time/spans';
import type { Instant } from '@/lib/domain/time/units';
import { mendWear, spansToMend, timeDisturbedBy } from '@/lib/domain/wear/taps/mend';

import type { SyncState } from './header';
import { type Author, nextVersion } from './next-version';
import type { Repository } from './repository';
import { recordsIn } from './shards';
import { revisedSnapshot } from './snapshot';
import { isShown, type Replacement, type StoredRecord } from './stored-record';

const RECORDS_IN_A_STEP = 100;

export const ARCHIVE_NEEDED = new Error('This work needs the archive.');

function timeChangedBy({ before, after }: Replacement): Instant {
  if (before?.data === after.data) return Infinity;
  const timeOf = (version?: StoredRecord): Instant =>
    version && isShown(version) ? timeDisturbedBy(version.entity, version.data) : Infinity;
  return Math.min(timeOf(before), timeOf(after));
}

/** One write in the making. Nothing in it is visible outside until the repository has saved it. */
export class Draft {
  private readonly unsaved = new Map<StoredRecord['entity'], Map<string, StoredRecord>>();
  records: Records;
  sync: SyncState;

  constructor(
    private readonly repository: Repository,
    readonly now: Instant,
  ) {
    this.records = repository.records;
    this.sync = repository.header.sync;
  }

  get changesNothing(): boolean {
    return this.unsaved.size === 0 && this.sync === this.repository.header.sync;
  }

  /** False when another tab has written since this draft was begun. Nothing is saved then. */
  async save(onStep: OnStep): Promise<boolean> {
    if (!(await this.repository.write(await recordsIn(this.unsaved.values(), onStep), this.sync, onStep))) return false;
    // This draft's tables live on, and must not hide the versions that later writes save beneath them.
    for (const table of this.unsaved.values()) table.clear();
    this.repository.records = this.records;
    return true;
  }

  /** For work that learns only on the way that it needs older records. It is stopped, and run again once they are read. */
  needArchive(): void {
    if (!this.repository.isWhole) throw ARCHIVE_NEEDED;
  }

  /** Tombstones included. */
  stored(entity: StoredRecord['entity'], id: string): StoredRecord | undefined {
    return this.unsaved.get(entity)?.get(id) ?? this.repository.shards.table(entity).get(id);
  }

  /** As they were before this write. Tombstones and kinds from a later release are included. */
  everySyncedRecord(onStep?: OnStep): Promise<StoredRecord[]> {
    return recordsIn(this.repository.shards.syncedTables(), onStep);
  }

  everyLocalValue(): StoredRecord[] {
    return [...this.repository.shards.table('Local').values()];
  }

  /**
   * Stores versions exactly as they are given, each record at most once in a call.
   * Every write is followed by the mend, so no writer can leave sessions and taps at odds.
   */
  put(records: StoredRecord[], mendAuthor: Author = 'mend'): void {
    const disturbedAt = this.hold(records);
    if (disturbedAt < Infinity) this.mend({ from: disturbedAt, to: Infinity }, mendAuthor);
  }

  /**
   * For versions that were made elsewhere, which may be years' worth, and may have begun or ended a break.
   * All are held before any is mended, or the mend would act on taps whose neighbours had yet to arrive.
   *
   * That holds for the pages of a long pull too. A session that was corrected last week comes long after the taps
   * around it. Mended page by page, those taps would seem to lack one, and this device would redo every device's
   * guesses. So the whole history is mended with the last page.
   */
  async takeIn(records: StoredRecord[], onStep: OnStep, pageOfLongPull?: 'earlier' | 'last'): Promise<void> {
    const breakBefore = currentBreak(this.records);
    let disturbedAt = Infinity;
    for (const { content, done } of piecesOf(records, RECORDS_IN_A_STEP)) {
      disturbedAt = Math.min(disturbedAt, this.hold(content));
      await onStep(done / 2);
    }
    if (pageOfLongPull) disturbedAt = pageOfLongPull === 'last' ? -Infinity : Infinity;
    for (const { content, done } of spansToMend(this.records.history, disturbedAt)) {
      this.mend(content);
      await onStep((1 + done) / 2);
    }
    this.apply(settleOverrun(breakBefore, this.records, null), 'mend');
  }

  /** Checks, stamps and queues the changes. One that changes nothing is dropped, and the last for a record stands. */
  apply(changes: Change[], author: Author): void {
    this.put(this.nextVersions(changes, author), author);
  }

  mend({ from, to }: Span, author: Author = 'mend'): void {
    const wasDeleted = (eventId: string): boolean => this.stored('WearEvent', eventId)?.deleted === true;
    this.hold(this.nextVersions(mendWear(this.records, from, wasDeleted, to), author));
  }

  /** Answers the earliest moment of wear that the records change. */
  private hold(records: StoredRecord[]): Instant {
    const replacements = records.map((after) => ({ before: this.stored(after.entity, after.id), after }));
    for (const record of records) {
      if (!this.unsaved.has(record.entity)) this.unsaved.set(record.entity, new Map());
      this.unsaved.get(record.entity)!.set(record.id, record);
    }
    this.records = revisedSnapshot(this.records, replacements, this.repository.shards, this.unsaved);
    return replacements.reduce((earliest, change) => Math.min(earliest, timeChangedBy(change)), Infinity);
  }

  private nextVersions(changes: Change[], author: Author): StoredRecord[] {
    const writing = { author, at: this.now + this.sync.clockOffset, change: this.repository.header.revision + 1 };
    const latest = new Map(changes.map((change) => [`${change.entity} ${change.id}`, change]));
    return [...latest.values()].flatMap(
      (change) => nextVersion(this.stored(change.entity, change.id), change, writing) ?? [],
    );
  }
}
