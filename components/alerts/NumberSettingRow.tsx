import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/List';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useFormSave } from '@/hooks/useFormSave';
import type { Edit } from '@/lib/domain/records/context';
import { typedNumber } from '@/lib/domain/typed-numbers';

export interface NumberSetting {
  title: string;
  /** The text box's label, which names the unit. */
  label: string;
  hint: string;
  /** The record's own field, which gives the range and its message. */
  field: z.ZodNumber;
  describe(value: number): string;
  change(value: number): Edit;
  testID: string;
}

interface RowProps {
  setting: NumberSetting;
  value: number;
}

function NumberSheet({ setting, value, onClose }: RowProps & { onClose(): void }): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ typed: typedNumber(setting.field) })),
    defaultValues: { typed: String(value) },
  });
  const [opened] = useState(value);
  const { save, busy, problem } = useFormSave(onClose);
  const submit = handleSubmit(({ typed }) => save(typed === opened ? null : setting.change(typed)));
  return (
    <Sheet
      title={setting.title}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<SaveFooter problem={problem} busy={busy} onSave={() => submit()} testID="save-setting" />}
    >
      <FormTextField
        control={control}
        name="typed"
        label={setting.label}
        hint={setting.hint}
        keypad="number"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
        testID="setting-value"
      />
    </Sheet>
  );
}

/** Shows a setting's value, and opens a sheet to type another. */
export function NumberSettingRow({ setting, value }: RowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={setting.title}
        value={setting.describe(value)}
        onPress={() => setOpen(true)}
        testID={setting.testID}
      />
      {isOpen && <NumberSheet setting={setting} value={value} onClose={() => setOpen(false)} />}
    </>
  );
}
