// Makes any edit undoable, by remembering what each record that it changes held before.
import type { Change } from './entities';
import type { Edit, Records } from './records';

type Fields = Record<string, unknown>;

interface Step {
  change: Change;
  before: object | null;
}

interface Undoable {
  edit: Edit;
  /** Takes back all that `edit` did, once it has been saved. */
  undo: Edit;
}

/** Puts back only the fields that the step changed, so that whatever has changed the others since then stands. */
function reverted({ change, before }: Step, records: Records): Change {
  if (!before || !change.data) return { ...change, data: before } as Change;
  const current = records[change.entity].get(change.id)?.data;
  const [was, became] = [before, change.data] as Fields[];
  const names = Object.keys({ ...was, ...became }).filter((name) => was[name] !== became[name]);
  const fields = Object.fromEntries(names.map((name) => [name, was[name]]));
  return { ...change, data: current ? { ...current, ...fields } : null } as Change;
}

/** Wraps any edit so that it can be taken back whole. What it replaced is kept in memory only. */
export function undoable(edit: Edit): Undoable {
  let steps: Step[] = [];
  return {
    edit(records, occasion) {
      const changes = edit(records, occasion);
      steps = changes.map((change) => ({ change, before: records[change.entity].get(change.id)?.data ?? null }));
      return changes;
    },
    undo: (records) => steps.map((step) => reverted(step, records)),
  };
}
