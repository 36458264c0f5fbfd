import { Refusal } from '@/lib/domain/records/context';
import type { Change } from '@/lib/domain/records/entities';
import { ENTITY_SCHEMAS } from '@/lib/domain/records/schemas';
import { contentKey } from '@/lib/domain/records/sync-record';
import type { Records } from '@/lib/domain/records/table';
import { fromIso, type Instant, toIso } from '@/lib/domain/time/units';

import type { Repository, SyncState } from './repository';
import { revisedSnapshot, tableOver } from './snapshot';
import type { StoredRecord } from './stored-record';

/** Who is writing: the wearer, the app on their behalf, or a repair that any device would make alike. */
export type Author = 'wearer' | 'app' | 'mend';

function checkedData(change: Change): object | null {
  if (change.entity === 'Local' || !change.data) return change.data;
  const checked = ENTITY_SCHEMAS[change.entity].safeParse(change.data);
  if (!checked.success) throw new Refusal(checked.error.issues[0].message);
  return checked.data;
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
    this.sync = repository.sync;
  }

  get written(): StoredRecord[] {
    return [...this.unsaved.values()].flatMap((table) => [...table.values()]);
  }

  /** Tombstones included. */
  stored(entity: StoredRecord['entity'], id: string): StoredRecord | undefined {
    return this.unsaved.get(entity)?.get(id) ?? this.repository.table(entity).get(id);
  }

  everyRecord(): StoredRecord[] {
    return this.repository.all();
  }

  everySyncedRecord(): StoredRecord[] {
    return this.repository.all().filter(({ entity }) => entity !== 'Local');
  }

  /** Each record at most once in a call. */
  put(records: StoredRecord[]): void {
    const replacements = records.map((after) => ({ before: this.stored(after.entity, after.id), after }));
    for (const record of records) {
      if (!this.unsaved.has(record.entity)) this.unsaved.set(record.entity, new Map());
      this.unsaved.get(record.entity)!.set(record.id, record);
    }
    this.records = revisedSnapshot(this.records, replacements, (entity) =>
      tableOver(this.repository.table(entity), this.unsaved.get(entity)),
    );
  }

  /** Checks, stamps and queues the changes. One that changes nothing is dropped, and the last for a record stands. */
  apply(changes: Change[], author: Author): void {
    const latest = new Map(changes.map((change) => [`${change.entity} ${change.id}`, change]));
    this.put([...latest.values()].flatMap((change) => this.versionOf(change, author) ?? []));
  }

  private versionOf(change: Change, author: Author): StoredRecord | null {
    const { entity, id } = change;
    const data = checkedData(change);
    const previous = this.stored(entity, id);
    const previousData = previous && !previous.deleted ? previous.data : null;
    if (data && previousData ? contentKey(data) === contentKey(previousData) : data === previousData) return null;

    const justAfterPrevious = previous ? fromIso(previous.updatedAt) + 1 : 0;
    // A mend takes the earliest stamp that works, so that it never outranks an edit made elsewhere in the meantime.
    const stamp =
      author === 'mend' && previous ? justAfterPrevious : Math.max(this.now + this.sync.clockOffset, justAfterPrevious);
    const record = { entity, id, updatedAt: toIso(stamp), deleted: !data, data: data ?? {} };
    if (entity === 'Local') return record;
    const number = author === 'wearer' ? this.repository.revision + 1 : (previous?.pending?.change ?? 0);
    return {
      ...record,
      pending: { change: number, base: previous?.pending ? previous.pending.base : previous?.updatedAt },
    };
  }
}
