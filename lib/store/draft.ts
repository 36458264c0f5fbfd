import { currentBreak, settleOverrun } from '@/lib/domain/alerts/overrun';
import type { Change } from '@/lib/domain/records/entities';
import type { Records } from '@/lib/domain/records/table';
import type { Instant } from '@/lib/domain/time/units';
import { mendWear, timeDisturbedBy } from '@/lib/domain/wear/taps/mend';

import type { SyncState } from './header';
import { type Author, nextVersion } from './next-version';
import type { Repository } from './repository';
import { revisedSnapshot, tableOver } from './snapshot';
import { isShown, type Replacement, type StoredRecord } from './stored-record';

function timeChangedBy({ before, after }: Replacement): Instant {
  if (before?.data === after.data) return Infinity;
  const timeOf = (version?: StoredRecord): Instant =>
    version && isShown(version) ? timeDisturbedBy(version.entity, version.data) : Infinity;
  return Math.min(timeOf(before), timeOf(after));
}

/** One write in the making. Nothing in it is visible outside until the repository has saved it. */
export class Draft {
  private readonly unsaved = new Map<StoredRecord['entity'], Map<string, StoredRecord>>();
  sync: SyncState;

  constructor(
    private readonly repository: Repository,
    public records: Records,
    readonly now: Instant,
  ) {
    this.sync = repository.header.sync;
  }

  get written(): StoredRecord[] {
    return [...this.unsaved.values()].flatMap((table) => [...table.values()]);
  }

  /** Tombstones included. */
  stored(entity: StoredRecord['entity'], id: string): StoredRecord | undefined {
    return this.unsaved.get(entity)?.get(id) ?? this.repository.shards.table(entity).get(id);
  }

  /** As they were before this write. Tombstones, local values and kinds from a later release are included. */
  everyRecord(): StoredRecord[] {
    return this.repository.shards.everyRecord();
  }

  everySyncedRecord(): StoredRecord[] {
    return this.everyRecord().filter(({ entity }) => entity !== 'Local');
  }

  /**
   * Stores versions exactly as they are given, each record at most once in a call.
   * Every write comes through here and is followed by the mend, so no writer can leave sessions and taps at odds.
   */
  put(records: StoredRecord[], mendAuthor: Author = 'mend'): void {
    const disturbedAt = this.hold(records).reduce(
      (earliest, change) => Math.min(earliest, timeChangedBy(change)),
      Infinity,
    );
    if (disturbedAt < Infinity) this.mendFrom(disturbedAt, mendAuthor);
  }

  /**
   * For versions that were made elsewhere, which may also have begun or ended a break.
   *
   * A first pull comes in pages, and a session that was corrected last week comes long after the taps around it. Mended
   * page by page, those taps would seem to lack one, and this device would redo every device's guesses. So the whole
   * history is mended once, with the last page.
   */
  takeIn(records: StoredRecord[], pageOfFirstPull?: 'earlier' | 'last'): void {
    const breakBefore = currentBreak(this.records);
    if (pageOfFirstPull) this.hold(records);
    else this.put(records);
    if (pageOfFirstPull === 'last') this.mendFrom(-Infinity);
    this.apply(settleOverrun(breakBefore, this.records, null), 'mend');
  }

  mendFrom(disturbedAt: Instant, author: Author = 'mend'): void {
    const wasDeleted = (eventId: string): boolean => this.stored('WearEvent', eventId)?.deleted === true;
    this.hold(this.nextVersions(mendWear(this.records, disturbedAt, wasDeleted), author));
  }

  /** Checks, stamps and queues the changes. One that changes nothing is dropped, and the last for a record stands. */
  apply(changes: Change[], author: Author): void {
    this.put(this.nextVersions(changes, author), author);
  }

  private hold(records: StoredRecord[]): Replacement[] {
    const replacements = records.map((after) => ({ before: this.stored(after.entity, after.id), after }));
    for (const record of records) {
      if (!this.unsaved.has(record.entity)) this.unsaved.set(record.entity, new Map());
      this.unsaved.get(record.entity)!.set(record.id, record);
    }
    this.records = revisedSnapshot(this.records, replacements, (entity) =>
      tableOver(this.repository.shards.table(entity), this.unsaved.get(entity)),
    );
    return replacements;
  }

  private nextVersions(changes: Change[], author: Author): StoredRecord[] {
    const writing = { author, at: this.now + this.sync.clockOffset, change: this.repository.header.revision + 1 };
    const latest = new Map(changes.map((change) => [`${change.entity} ${change.id}`, change]));
    return [...latest.values()].flatMap(
      (change) => nextVersion(this.stored(change.entity, change.id), change, writing) ?? [],
    );
  }
}
