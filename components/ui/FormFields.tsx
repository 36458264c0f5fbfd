import type { ReactNode } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';

import { type Choice, ChoiceGroup } from './Choices';
import { DateField, type DateFieldProps } from './DateTimeFields';
import type { Bound } from './FormTextField';
import { SwitchRow, type SwitchRowProps } from './List';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rest
}: Bound<Values, Output> &
  Pick<UseControllerProps<Values>, 'rules'> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  return <DateField {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export type HintedChoice<Value> = Choice<Value> & { hint?: string };

interface FormChoicesProps<Value> {
  label: string;
  hideLabel?: boolean;
  /** The chosen one's hint is shown below them. */
  options: readonly HintedChoice<Value>[];
  /** For a choice that also sets other fields. */
  onChosen?(value: Value): void;
}

export function FormChoices<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  options,
  onChosen,
  ...rest
}: Bound<Values, Output> & FormChoicesProps<Value>): ReactNode {
  const { field } = useController({ control, name });
  const choose = (value: Value): void => {
    if (value === field.value) return;
    field.onChange(value);
    onChosen?.(value);
  };
  return (
    <ChoiceGroup<Value>
      {...rest}
      options={options.map(({ hint, ...choice }) => choice)}
      value={field.value}
      onChange={choose}
      hint={options.find(({ value }) => value === field.value)?.hint}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...rest} value={field.value} onChange={field.onChange} />;
}
