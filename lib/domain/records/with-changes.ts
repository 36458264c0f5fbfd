import type { Change, Entity, Row } from './entities';
import type { Edit, Records } from './records';
import { reviseEventLog } from './history/events';
import { reviseHistory, type Revision } from './history/history';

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
  const revisionOf = <E extends Entity>(entity: E): Revision<Row<E>> => {
    const changed = [...(byEntity.get(entity)?.values() ?? [])];
    const removed = changed.flatMap(({ id }) => records[entity].get(id) ?? []);
    return [removed as Row<E>[], changed.filter(({ data }) => data) as Row<E>[]];
  };
  return { ...records, ...Object.fromEntries(tables), ...revisedIndexes(records, revisionOf) };
}

/** The sorted forms of the wear records, after a write. Each is the very same one if the write left it alone. */
export function revisedIndexes(
  { history, events }: Pick<Records, 'history' | 'events'>,
  revisionOf: <E extends Entity>(entity: E) => Revision<Row<E>>,
): Pick<Records, 'history' | 'events'> {
  const [sessions, notes, imports] = [revisionOf('WearSession'), revisionOf('WearNote'), revisionOf('WearImport')];
  return {
    history: reviseHistory(history, { sessions, notes, imports }),
    events: reviseEventLog(events, ...revisionOf('WearEvent')),
  };
}

/** One edit made of several, each of which sees what the ones before it did. */
export function inSequence(...edits: Edit[]): Edit {
  return (records, occasion) =>
    edits.reduce<Change[]>((changes, edit) => changes.concat(edit(withChanges(records, changes), occasion)), []);
}
