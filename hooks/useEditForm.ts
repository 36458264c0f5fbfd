import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Edit } from '@/lib/domain/records/context';

import { type FormSave, useFormSave } from './useFormSave';

/** `Values` are as the wearer types them. An `Entry` is what the schema reads from them. */
interface EditFormOptions<Values, Entry> {
  schema: z.ZodType<Entry, Values>;
  /** Asked once, so that a sync cannot change the form while it is open. */
  opensWith(): Values;
  editOf(entry: Entry, opened: Values): Edit;
  /** What the undo bar then says. Without it, no undo is offered. */
  done?(entry: Entry, isDirty: boolean): string | null;
  onSaved(): void;
}

export interface EditForm<Values extends FieldValues, Entry>
  extends Pick<UseFormReturn<Values, unknown, Entry>, 'control' | 'setValue' | 'formState'>, FormSave {
  opened: Values;
  typed: Values;
  /** These two are missing while what is typed is not valid. The edit is for a preview of what Save would do. */
  entry: Entry | undefined;
  edit: Edit | undefined;
  isDirty: boolean;
  submit(): void;
}

/** A form that is saved as one edit. */
export function useEditForm<Values extends FieldValues, Entry>(
  options: EditFormOptions<Values, Entry>,
): EditForm<Values, Entry> {
  const { schema, editOf, done } = options;
  const [opened] = useState(options.opensWith);
  const saving = useFormSave(options.onSaved);
  const { control, setValue, formState, handleSubmit } = useForm<Values, unknown, Entry>({
    resolver: zodResolver(schema),
    defaultValues: opened as DefaultValues<Values>,
  });
  const { isDirty } = formState;
  const typed = useWatch({ control }) as Values;
  const entry = schema.safeParse(typed).data;
  const edit = entry && editOf(entry, opened);
  const save = handleSubmit((valid) => saving.saveUndoable(editOf(valid, opened), done?.(valid, isDirty) ?? null));
  return { ...saving, control, setValue, formState, opened, typed, entry, edit, isDirty, submit: () => save() };
}
