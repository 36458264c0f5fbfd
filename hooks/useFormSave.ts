import { useRef, useState } from 'react';

import { haptic } from '@/lib/device/alerts/haptics';
import { isSameValue } from '@/lib/domain/records/changed-fields';
import type { Edit } from '@/lib/domain/records/records';

import { type SaveOptions, trySave } from './save';
import { type Done, saveUndoable } from './useUndo';

export interface FormSave {
  /** Answers whether the form may close. Null stands for a form in which nothing has changed. */
  save(edit: Edit | Edit[] | null): Promise<boolean>;
  saveUndoable(edit: Edit, done: Done): Promise<boolean>;
  busy: boolean;
  /** Why the last save failed. */
  problem: string | undefined;
}

interface FormSaveOptions extends SaveOptions {
  /** What the form holds. A problem goes as soon as that changes. */
  typed?: unknown;
}

/** Saves a form, one save at a time. After a failure the form stays open with what was typed, and shows `problem`. */
export function useFormSave(onSaved?: () => void, { typed, ...options }: FormSaveOptions = {}): FormSave {
  const [failed, setFailed] = useState<{ problem: string; typed: unknown }>();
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
    setFailed(failure ? { problem: failure, typed } : undefined);
    haptic(failure ? 'warning' : 'success');
    if (!failure) onSaved?.();
    return !failure;
  };
  const problem = isSameValue(failed?.typed, typed) ? failed?.problem : undefined;
  return { save, saveUndoable: (edit, done) => saveUndoable(edit, done, save), busy, problem };
}
