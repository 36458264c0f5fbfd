import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Ties a control to one value of a form. */
interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text box bound to a form. A refused submit moves the focus to the first one with an error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref' | 'onBlur'>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField {...rest} ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error?.message} />
  );
}
