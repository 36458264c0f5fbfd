// A deletion stands through a restore, as it does through a sync, unless the wearer asks to have it undone.
import type { Edit } from '../records/context';
import type { Change, Entity } from '../records/entities';
import type { SyncRecord } from '../records/sync-record';
import type { Records } from '../records/table';
import { isKnown } from '../records/unknown-values';

/** What a wearer deletes by hand, and so can delete by mistake. An undone tap or a spent alert must stay gone. */
const KINDS = ['Photo', 'Expense', 'CareEvent', 'ChewieSession'] as const satisfies Entity[];

/** A backup's records that the wearer has deleted since, and is still without. */
export interface Missing {
  canComeBack: SyncRecord[];
  /** A photo whose picture is not in the file. */
  cannotComeBack: SyncRecord[];
}

export function missingFrom(records: Records, deletedSince: SyncRecord[], photoIds: string[]): Missing {
  const missing: Missing = { canComeBack: [], cannotComeBack: [] };
  for (const record of deletedSince) {
    const { entity, id } = record;
    if (!isKnown(KINDS, entity) || records[entity].get(id)) continue;
    missing[entity === 'Photo' && !photoIds.includes(id) ? 'cannotComeBack' : 'canComeBack'].push(record);
  }
  return missing;
}

/** Writing a record over its tombstone undoes the deletion, on the server and the other devices too. */
export function bringBack(deletedSince: SyncRecord[], photoIds: string[]): Edit {
  return (records) =>
    missingFrom(records, deletedSince, photoIds).canComeBack.map(
      ({ entity, id, data }) => ({ entity, id, data }) as Change,
    );
}
