import type { KeyValueStore } from '@/lib/device/key-value-types';
import { type Edit, Refusal } from '@/lib/domain/records/context';
import type { Records } from '@/lib/domain/records/table';
import { serialQueue } from '@/lib/domain/serial-queue';
import type { Instant } from '@/lib/domain/time/units';
import type { Zone } from '@/lib/domain/time/zones';
import { currentBreak, settleOverrun } from '@/lib/domain/wear/overrun';

import { Draft } from './draft';
import { Repository, type SyncState } from './repository';
import { revisedSnapshot, snapshotOf, tableOver } from './snapshot';
import type { StoredRecord } from './stored-record';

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
  /** False while only the recent weeks have been read. */
  isWhole: boolean;
}

/** One wearer's records on this device. Every write is saved before anything is told of it. */
export class RecordStore {
  private readonly queue = serialQueue();
  private readonly listeners = new Set<(snapshot: StoreSnapshot) => void>();
  private closed = false;
  private current: StoreSnapshot;

  private constructor(
    private readonly repository: Repository,
    private readonly device: StoreDevice,
    records: Records,
  ) {
    this.current = this.snapshotWith(records);
  }

  /** Throws if storage cannot be read, which is not the same as its being empty. */
  static async open(userId: string, device: StoreDevice): Promise<RecordStore> {
    const repository = new Repository(device.storage, userId, device.newId());
    await repository.refresh();
    return new RecordStore(repository, device, snapshotOf(repository, userId));
  }

  get snapshot(): StoreSnapshot {
    return this.current;
  }

  subscribe(listener: (snapshot: StoreSnapshot) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Saves an edit, or several in turn, all or none.
   * The badge counts that as one change unless the app, and not the wearer, is its author.
   */
  perform(edits: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
    const [now, deviceZone] = [this.device.now(), this.device.zone()];
    return this.transact((draft) => {
      const occasion = { now, deviceZone, deviceId: draft.sync.deviceId, newId: this.device.newId };
      for (const edit of [edits].flat()) {
        const removal = currentBreak(draft.records);
        draft.apply(edit(draft.records, occasion), author);
        draft.apply(settleOverrun(removal, draft.records, occasion), 'app');
      }
    });
  }

  /** As `perform`, for an edit that looks only at the recent weeks and so need not wait for the rest. */
  performOnRecent(edits: Edit | Edit[], author: 'wearer' | 'app' = 'wearer'): Promise<void> {
    return this.perform(edits, author);
  }

  /** Resolves once the snapshot holds every record. */
  whenWhole(): Promise<void> {
    return this.refresh();
  }

  /** Runs `work` on what storage holds now, and again if another tab writes before the result is saved. */
  transact(work: (draft: Draft) => void): Promise<void> {
    return this.queue(async () => {
      if (this.closed) throw new Refusal('You are signed out, so this was not saved.');
      for (;;) {
        await this.readOthersWrites();
        const draft = new Draft(this.repository, this.current.records, this.device.now());
        work(draft);
        const { written, sync, records } = draft;
        if (written.length === 0 && sync === this.repository.sync) return;
        if (await this.repository.write(written, sync)) return this.publish(this.withoutDraftLayer(records));
      }
    });
  }

  /** Picks up what another tab has written. */
  refresh(): Promise<void> {
    return this.queue(async () => (this.closed ? undefined : this.readOthersWrites()));
  }

  /** Resolves once the writes under way are done. None is accepted afterwards. */
  close(): Promise<void> {
    this.listeners.clear();
    return this.queue(async () => {
      this.closed = true;
    });
  }

  private async readOthersWrites(): Promise<void> {
    const changed = await this.repository.refresh();
    const { records, sync } = this.current;
    if (changed === 'all') this.publish(snapshotOf(this.repository, records.userId));
    else if (changed.length > 0 || sync !== this.repository.sync)
      this.publish(revisedSnapshot(records, changed, this.savedTable));
  }

  private savedTable = (entity: StoredRecord['entity']): unknown => tableOver(this.repository.table(entity));

  private withoutDraftLayer(drafted: Records): Records {
    if (drafted === this.current.records) return drafted;
    const tables = Object.entries(drafted).map(([name, value]) => {
      const isNewTable = name !== 'history' && value !== this.current.records[name as keyof Records];
      return [name, isNewTable ? this.savedTable(name as StoredRecord['entity']) : value];
    });
    return Object.fromEntries(tables);
  }

  private snapshotWith(records: Records): StoreSnapshot {
    const { sync, pending, revision } = this.repository;
    return { records, sync, pending: [...pending], revision, isWhole: true };
  }

  private publish(records: Records): void {
    this.current = this.snapshotWith(records);
    for (const listener of this.listeners) listener(this.current);
  }
}

/** One care event, or one tap, is one change, however many records it wrote. */
export function pendingChangeCount(pending: readonly StoredRecord[]): number {
  const changes = new Set(pending.map((record) => record.pending?.change));
  return changes.size - Number(changes.has(0));
}
