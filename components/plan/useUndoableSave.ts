import { type FormSave, useFormSave } from '@/hooks/useFormSave';
import { offerUndo } from '@/hooks/useUndo';
import type { Edit } from '@/lib/domain/records/context';
import { undoable } from '@/lib/domain/records/undo';

interface UndoableSave extends Omit<FormSave, 'save'> {
  save(change: Edit, message: string | null): Promise<void>;
}

/** Saves a form, then offers to undo it. The message says what was done, and with none there is no offer. */
export function useUndoableSave(onSaved: () => void): UndoableSave {
  const form = useFormSave(onSaved);
  const save: UndoableSave['save'] = async (change, message) => {
    const { edit, undo } = undoable(change);
    if ((await form.save(edit)) && message) offerUndo({ message, undo });
  };
  return { ...form, save };
}
