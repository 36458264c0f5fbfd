import { useRef, useState } from 'react';

import { haptic } from '@/lib/device/alerts/haptics';
import type { Edit } from '@/lib/domain/records/context';

import { type SaveOptions, trySave } from './save';
import { type Done, saveUndoable } from './useUndo';

export interface FormSave {
  /** Answers whether the form may close. Null stands for a form in which nothing has changed. */
  save(edit: Edit | Edit[] | null): Promise<boolean>;
  saveUndoable(edit: Edit, done: Done): Promise<boolean>;
  busy: boolean;
  /** Why the last save failed. */
  problem: string | undefined;
  clearProblem(): void;
}

/** Saves a form, one save at a time. After a failure the form stays open with what was typed, and shows `problem`. */
export function useFormSave(onSaved?: () => void, options?: SaveOptions): FormSave {
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  // A second submit can arrive before React has drawn `busy`.
  const isSaving = useRef(false);

  const save: FormSave['save'] = async (edit) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    setBusy(true);
    const failure = edit && (await trySave(edit, options));
    isSaving.current = false;
    setBusy(false);
    setProblem(failure ?? undefined);
    haptic(failure ? 'warning' : 'success');
    if (!failure) onSaved?.();
    return !failure;
  };
  return {
    save,
    saveUndoable: (edit, done) => saveUndoable(edit, done, save),
    busy,
    problem,
    clearProblem: () => setProblem(undefined),
  };
}
