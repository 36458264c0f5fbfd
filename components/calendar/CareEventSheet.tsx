import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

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

export interface CareDraft {
  /** Null for a new event. */
  id: string | null;
  data: CareEvent;
}

export function CareEventSheet({ draft: { id, data }, onClose }: { draft: CareDraft; onClose(): void }): ReactNode {
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(careEventSchema), defaultValues: { ...data, note: data.note ?? '' } });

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
