// Every repair of the wear log is saved through here, so that each shows its days before and after and can be undone.
import { type Edit, type Occasion, Refusal } from '@/lib/domain/records/context';
import type { Records } from '@/lib/domain/records/table';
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

export function useRepairForm(onSaved: () => void): RepairForm {
  const form = useFormSave(onSaved);
  return {
    ...form,
    submit: async (repair, message) => void (repair && (await form.saveUndoable(repair, withDaysChanged(message)))),
  };
}

function tryOut(repair: Edit, records: Records, moment: Pick<Occasion, 'now' | 'deviceZone'>): DayChange[] {
  let ids = 0;
  const occasion = { ...moment, deviceId: '', newId: () => `unsaved-${ids++}` };
  try {
    return dayChanges(records, repair(records, occasion), occasion);
  } catch (error) {
    // A form that is half filled in is often refused. Save says why.
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** What a repair would do if it were saved now. */
export function usePreview(repair: Edit | null): DayChange[] {
  const records = useAllRecords();
  const moment = { now: useNow(), deviceZone: useDeviceZone() };
  return repair && records ? tryOut(repair, records, moment) : [];
}
