// How a form saves only what the wearer changed in it, so that an edit from elsewhere meanwhile still stands.
import { t } from '../language';
import { type Edit, Refusal } from './records';
import type { Change, Entity, EntityData } from './entities';

/** An empty field is the same whether it is null or missing. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

export function namesThatDiffer(a: Record<string, unknown>, b: Record<string, unknown>): string[] {
  return Object.keys({ ...a, ...b }).filter((name) => !isSameValue(a[name], b[name]));
}

/** The fields of `edited` that differ from what the form opened with. Spread them over the record as it is now. */
export function changedFields<Data extends object>(opened: NoInfer<Partial<Data>>, edited: Data): Partial<Data> {
  const changed = Object.entries(edited).filter(([name, value]) => !isSameValue(value, opened[name as keyof Data]));
  return Object.fromEntries(changed) as Partial<Data>;
}

/** Saves a form's changes to a record that exists. */
export function changeRecord<E extends Entity>(
  entity: E,
  id: string,
  opened: Partial<EntityData<E>>,
  edited: Partial<EntityData<E>>,
): Edit {
  return (records) => {
    const current = records[entity].get(id);
    if (!current) throw new Refusal(t('This has been deleted, perhaps on another device, so it cannot be changed.'));
    return [{ entity, id, data: { ...current.data, ...changedFields(opened, edited) } } as Change];
  };
}

export function deleteRecord(entity: Entity, id: string): Edit {
  return () => [{ entity, id, data: null } as Change];
}
