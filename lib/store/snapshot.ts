import { ENTITIES, type Entity, type Row } from '@/lib/domain/records/entities';
import type { Records } from '@/lib/domain/records/records';
import { revisedIndexes } from '@/lib/domain/records/with-changes';
import { NO_EVENTS } from '@/lib/domain/records/history/events';
import { NO_HISTORY, type Revision } from '@/lib/domain/records/history/history';

import type { RecordMap, Shards } from './shards';
import { isShown, type Replacement, type StoredRecord } from './stored-record';

/** The wear records in order of time. */
export type Indexes = Pick<Records, 'history' | 'events'>;

export const NO_INDEXES: Indexes = { history: NO_HISTORY, events: NO_EVENTS };

const NOTHING: RecordMap = new Map();

/** A view of the store's own map, so that a write copies no table. `unsaved` lies on top of it. */
function tableOver(saved: RecordMap, unsaved: RecordMap = NOTHING): unknown {
  let rows: StoredRecord[] | undefined;
  return {
    get(id: string) {
      const record = unsaved.get(id) ?? saved.get(id);
      return record && isShown(record) ? record : undefined;
    },
    rows() {
      if (!rows) {
        rows = [];
        for (const record of saved.values()) if (isShown(record) && !unsaved.has(record.id)) rows.push(record);
        for (const record of unsaved.values()) if (isShown(record)) rows.push(record);
      }
      return rows;
    },
  };
}

export function snapshotOf(shards: Shards, userId: string, indexes: Indexes): Records {
  const tables = [...ENTITIES, 'Local'].map((entity) => [entity, tableOver(shards.table(entity))]);
  return { ...Object.fromEntries(tables), userId, ...indexes };
}

function revisionOf<E extends Entity>(entity: E, changed: Replacement[]): Revision<Row<E>> {
  const own = changed.filter(({ after }) => after.entity === entity);
  const live = (side: keyof Replacement): Row<E>[] =>
    own.map((each) => each[side]).filter((record) => record && isShown(record)) as unknown as Row<E>[];
  return [live('before'), live('after')];
}

export function indexesAfter(indexes: Indexes, changed: Replacement[]): Indexes {
  return revisedIndexes(indexes, (entity) => revisionOf(entity, changed));
}

/** Gives a new table for each entity whose content changed, and keeps the others, so screens redraw only for their own. */
export function revisedSnapshot(
  records: Records,
  replacements: Replacement[],
  shards: Shards,
  unsaved?: ReadonlyMap<string, RecordMap>,
): Records {
  const changed = replacements.filter(({ before, after }) => before?.data !== after.data);
  if (changed.length === 0) return records;
  const entities = new Set(changed.map(({ after }) => after.entity));
  const tables = [...entities].map((entity) => [entity, tableOver(shards.table(entity), unsaved?.get(entity))]);
  return { ...records, ...Object.fromEntries(tables), ...indexesAfter(records, changed) };
}
