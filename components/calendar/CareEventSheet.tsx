import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/Choices';
import { confirm } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { trySave } from '@/hooks/save';
import { CARE_LABELS, deleteCareEvent, saveCareEvent } from '@/lib/domain/plan/care-events';
import { CARE_TYPES, type CareEvent, careEventSchema } from '@/lib/domain/records/care';
import type { Edit } from '@/lib/domain/records/context';

import { CARE_ICONS } from './care-icons';

const TYPES = CARE_TYPES.map((type) => ({
  value: type,
  label: CARE_LABELS[type],
  icon: CARE_ICONS[type],
  testID: `care-${type}`,
}));

interface CareDraft {
  /** Null for a new event. */
  id: string | null;
  data: CareEvent;
}

interface CareEventSheetProps {
  id: CareDraft['id'];
  form: UseFormReturn<z.input<typeof careEventSchema>, unknown, CareEvent>;
  onClose(): void;
}

function CareEventSheet({ id, form, onClose }: CareEventSheetProps): ReactNode {
  const { control, handleSubmit, setError } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });

  const finishWith = async (edit: Edit): Promise<void> => {
    const message = await trySave(edit);
    if (message) setError('root', { message });
    else onClose();
  };
  const submit = handleSubmit((event) => finishWith(saveCareEvent(id, event)));
  const remove = async (savedId: string): Promise<void> => {
    const question = { title: 'Delete this care event?', confirmLabel: 'Delete', destructive: true };
    if (await confirm(question)) await finishWith(deleteCareEvent(savedId));
  };

  const footer = (
    <Row wrap>
      {id && <Button grow variant="secondary" label="Delete" onPress={() => remove(id)} testID="delete-care" />}
      <Button grow label="Save" busy={isSubmitting} onPress={submit} testID="save-care" />
    </Row>
  );
  return (
    <Sheet title={id ? 'Edit care event' : 'Add care event'} dirty={isDirty} onClose={onClose} footer={footer}>
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ChoiceGroup label="Type" options={TYPES} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField label="Date" value={value} onChange={onChange} error={error?.message} testID="care-date" />
        )}
      />
      <FormTextField control={control} name="note" label="Note (optional)" multiline testID="care-note" />
      <ErrorText message={errors.root?.message} />
    </Sheet>
  );
}

/** The form stays with the caller, so that it outlasts the sheet that `sheet` is drawn in. */
export function useCareEventSheet(): { sheet: ReactNode; open(draft: CareDraft): void } {
  const form = useForm({ resolver: zodResolver(careEventSchema) });
  const [editing, setEditing] = useState<Pick<CareDraft, 'id'> | null>(null);
  return {
    sheet: editing && <CareEventSheet id={editing.id} form={form} onClose={() => setEditing(null)} />,
    open({ id, data }) {
      form.reset({ ...data, note: data.note ?? '' });
      setEditing({ id });
    },
  };
}
