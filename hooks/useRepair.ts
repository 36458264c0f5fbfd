// Every repair of the wear log is saved through here, so that each shows its days before and after and can be undone.
import type { Change } from '@/lib/domain/records/entities';
import { type Edit, type Occasion, type Records, Refusal } from '@/lib/domain/records/records';
import { type DayChange, dayChanges } from '@/lib/domain/wear/days/changes';

import { useDeviceZone, useNow } from './useClock';
import { type FormSave, useFormSave } from './useFormSave';
import { useAllRecords } from './useRecords';
import { type Done, saveUndoable } from './useUndo';

function withDaysChanged(message: string): Done {
  return (records, changes, occasion) =>
    changes.length > 0 ? { message, days: dayChanges(records, changes, occasion) } : null;
}

/** For a button. `message` says what was done. */
export function saveRepair(repair: Edit, message: string): Promise<boolean> {
  return saveUndoable(repair, withDaysChanged(message));
}

export interface RepairForm extends Omit<FormSave, 'save' | 'saveUndoable'> {
  /** A null repair saves nothing: one of the fields has a problem, and is showing it. */
  submit(repair: Edit | null, message: string): Promise<void>;
}

export function useRepairForm(onSaved: () => void, typed?: unknown): RepairForm {
  const form = useFormSave(onSaved, { typed });
  return {
    ...form,
    submit: async (repair, message) => void (repair && (await form.saveUndoable(repair, withDaysChanged(message)))),
  };
}

type Outcome<Result> = (records: Records, changes: Change[], occasion: Occasion) => Result;

function tryOut<Result>(
  edit: Edit,
  records: Records,
  moment: Pick<Occasion, 'now' | 'deviceZone'>,
  read: Outcome<Result>,
): Result | null {
  let ids = 0;
  // Any id will do for a record that is never saved, but stages take theirs from it, so it has to be a UUID.
  const newId = (): string => `ffffffff-ffff-4fff-8fff-${String(ids++).padStart(12, '0')}`;
  const occasion = { ...moment, deviceId: '', newId };
  try {
    return read(records, edit(records, occasion), occasion);
  } catch (error) {
    // A form that is half filled in is often refused. Save says why.
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** What any edit would do if it were saved now, as `read` tells it from the changes. Null if it would be refused. */
export function useTrial<Result>(edit: Edit | null | undefined, read: Outcome<Result>): Result | null {
  const records = useAllRecords();
  const moment = { now: useNow(), deviceZone: useDeviceZone() };
  return edit && records ? tryOut(edit, records, moment, read) : null;
}

export function usePreview(repair: Edit | null): DayChange[] {
  return useTrial(repair, dayChanges) ?? [];
}
