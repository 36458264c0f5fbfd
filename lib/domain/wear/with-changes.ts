import type { Edit } from '../records/context';
import type { Change, Row } from '../records/entities';
import type { Records } from '../records/table';
import { reviseHistory } from './history';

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
  const sessions = [...(byEntity.get('WearSession')?.values() ?? [])];
  const removed = sessions.flatMap(({ id }) => records.WearSession.get(id) ?? []);
  const added = sessions.filter(({ data }) => data) as Row<'WearSession'>[];
  const history = sessions.length > 0 ? reviseHistory(records.history, removed, added) : records.history;
  return { ...records, ...Object.fromEntries(tables), history };
}

/** One edit made of several, each of which sees what the ones before it did. */
export function inTurn(...edits: Edit[]): Edit {
  return (records, occasion) =>
    edits.reduce<Change[]>((changes, edit) => changes.concat(edit(withChanges(records, changes), occasion)), []);
}
