import type { Change } from './entities';
import type { Records } from './table';

export interface LocalValue<Value> {
  read(records: Pick<Records, 'Local'>): Value | null;
  /** Null forgets it. */
  set(value: Value | null): Change;
}

/** A JSON value that is saved and wiped with a wearer's records, in the same writes, but never leaves the device. */
export function localValue<Value>(name: string): LocalValue<Value> {
  return {
    read: ({ Local }) => (Local.get(name)?.data.value as Value | undefined) ?? null,
    set: (value) => ({ entity: 'Local', id: name, data: value === null ? null : { value } }),
  };
}
