import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { TimeField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/records';
import { formatMinuteOfDay } from '@/lib/domain/time/format';
import { typedNumber } from '@/lib/domain/typed-numbers';

export interface Setting {
  value: number;
  /** The record's own field, which gives the range and its message. */
  field: z.ZodNumber;
  change(value: number): Edit;
}

interface SettingRowProps extends Setting {
  title: string;
  hint: string;
  /** How a number is typed and shown. A setting without these two is a minute of the day. */
  label?: string;
  inWords?(value: number): string;
  testID: string;
}

function SettingSheet(props: SettingRowProps & { onClose(): void }): ReactNode {
  const { title, hint, label, onClose } = props;
  const form = useEditForm({
    schema: z.object({ value: typedNumber(props.field) }),
    opensWith: () => ({ value: String(props.value) }),
    // A default that is left as it was is not saved, or it would overwrite the choice on another device.
    editOf: ({ value }, opened) => (value === Number(opened.value) ? () => [] : props.change(value)),
    onSaved: onClose,
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose} saveID="save-setting">
      {label ? (
        <FormTextField
          {...form.text('value')}
          label={label}
          hint={hint}
          keypad="number"
          autoFocus
          selectTextOnFocus
          onSubmitEditing={form.submit}
          testID="setting-value"
        />
      ) : (
        <TimeField
          label={t('Time', { context: 'time of day' })}
          hint={hint}
          value={Number(form.typed.value)}
          onChange={(minute) => form.setValue('value', String(minute), { shouldDirty: true })}
          testID="setting-time"
        />
      )}
    </FormSheet>
  );
}

/** Shows a number or a time of day, and opens a sheet to change it. */
export function SettingRow(props: SettingRowProps): ReactNode {
  const { title, value, inWords, testID } = props;
  const [isOpen, setOpen] = useState(false);
  const conventions = useConventions();
  const shown = inWords?.(value) ?? formatMinuteOfDay(value, conventions);
  return (
    <>
      <ListRow title={title} value={shown} onPress={() => setOpen(true)} testID={testID} />
      {isOpen && <SettingSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
