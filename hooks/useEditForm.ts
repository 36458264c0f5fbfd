import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { Control, DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { Edit } from '@/lib/domain/records/records';

import { type FormSave, useFormSave } from './useFormSave';

interface BoundField<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

/** `Values` are as the wearer types them. An `Entry` is what the schema reads from them. */
export interface TypedForm<Values extends FieldValues, Entry> extends UseFormReturn<Values, unknown, Entry> {
  opened: Values;
  typed: Values;
  /** Missing while what is typed is not valid. */
  entry: Entry | undefined;
  /** The props that tie a date field, choice, picker or switch to one value. `onChanged` is for one that sets others. */
  field<Name extends keyof Values>(name: Name, onChanged?: (value: Values[Name]) => void): BoundField<Values[Name]>;
  /** The same for a `FormTextField`, which the form knows by name so that a refused submit can move the focus to it. */
  text(name: keyof Values & string): { control: Control<Values, unknown, Entry>; name: Path<Values> };
}

/** `opensWith` is asked once, so that a sync cannot change the form while it is open. */
export function useTypedForm<Values extends FieldValues, Entry>(
  schema: z.ZodType<Entry, Values>,
  opensWith: () => Values,
): TypedForm<Values, Entry> {
  const [opened] = useState(opensWith);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: opened as DefaultValues<Values> });
  const { control, formState, setValue, trigger } = form;
  const { errors, isSubmitted } = formState;
  const typed = useWatch({ control }) as Values;
  const field: TypedForm<Values, Entry>['field'] = (name, onChanged) => ({
    value: typed[name],
    error: errors[name]?.message as string | undefined,
    onChange(value) {
      if (value === typed[name]) return;
      setValue(name as string as Path<Values>, value, { shouldDirty: true });
      onChanged?.(value);
      // One field can mend another: an amount that one currency refuses may suit the next.
      if (isSubmitted) void trigger();
    },
  });
  const text: TypedForm<Values, Entry>['text'] = (name) => ({ control, name: name as Path<Values> });
  // `form` is always the same object, so React Compiler sees a new `formState` only because it is named here.
  return { ...form, formState, opened, typed, entry: schema.safeParse(typed).data, field, text };
}

interface EditFormOptions<Values, Entry> {
  schema: z.ZodType<Entry, Values>;
  opensWith(): Values;
  editOf(entry: Entry, opened: Values): Edit;
  /** What the undo bar then says. Without it, no undo is offered. */
  done?(entry: Entry, isDirty: boolean): string | null;
  onSaved(): void;
}

export interface EditForm<Values extends FieldValues, Entry> extends TypedForm<Values, Entry>, FormSave {
  /** For a preview of what Save would do. */
  edit: Edit | undefined;
  isDirty: boolean;
  submit(): void;
}

/** A form that is saved as one edit. */
export function useEditForm<Values extends FieldValues, Entry>(
  options: EditFormOptions<Values, Entry>,
): EditForm<Values, Entry> {
  const { schema, opensWith, editOf, done, onSaved } = options;
  const form = useTypedForm(schema, opensWith);
  const saving = useFormSave(onSaved, { typed: form.typed });
  const { opened, entry, formState, handleSubmit } = form;
  const { isDirty } = formState;
  const save = handleSubmit((valid) => saving.saveUndoable(editOf(valid, opened), done?.(valid, isDirty) ?? null));
  return { ...form, ...saving, edit: entry && editOf(entry, opened), isDirty, submit: () => save() };
}
