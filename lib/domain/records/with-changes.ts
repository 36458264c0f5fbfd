import type { Edit } from './context';
import type { Change, Row } from './entities';
import type { Records } from './table';
import { reviseEventLog } from './history/events';
import { reviseHistory } from './history/history';

interface AnyRow {
  id: string;
  data: object | null;
}

interface AnyTable {
  get(id: string): AnyRow | undefined;
  rows(): readonly AnyRow[];
}

function tableWith(table: AnyTable, changed: Map<string, AnyRow>): AnyTable {
  const live = (row: AnyRow | undefined): AnyRow | undefined => (row?.data ? row : undefined);
  return {
    get: (id) => live(changed.get(id) ?? table.get(id)),
    rows: () => [...table.rows().filter(({ id }) => !changed.has(id)), ...[...changed.values()].filter(live)],
  };
}

/** The records as they would be after some changes. Nothing is saved. */
export function withChanges(records: Records, changes: Change[]): Records {
  const byEntity = new Map<Change['entity'], Map<string, AnyRow>>();
  for (const change of changes) {
    byEntity.set(change.entity, (byEntity.get(change.entity) ?? new Map()).set(change.id, change));
  }
  const tables = [...byEntity].map(([entity, changed]) => [entity, tableWith(records[entity] as AnyTable, changed)]);
  const rowsOf = <E extends 'WearSession' | 'WearEvent'>(entity: E): [removed: Row<E>[], added: Row<E>[]] => {
    const changed = [...(byEntity.get(entity)?.values() ?? [])];
    const removed = changed.flatMap(({ id }) => records[entity].get(id) ?? []);
    return [removed as Row<E>[], changed.filter(({ data }) => data) as Row<E>[]];
  };
  const history = byEntity.has('WearSession')
    ? reviseHistory(records.history, ...rowsOf('WearSession'))
    : records.history;
  const events = reviseEventLog(records.events, ...rowsOf('WearEvent'));
  return { ...records, ...Object.fromEntries(tables), history, events };
}

/** One edit made of several, each of which sees what the ones before it did. */
export function inSequence(...edits: Edit[]): Edit {
  return (records, occasion) =>
    edits.reduce<Change[]>((changes, edit) => changes.concat(edit(withChanges(records, changes), occasion)), []);
}
