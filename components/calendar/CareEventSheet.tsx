import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormChoices, FormDateField } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { addCareEvent, CARE_LABELS, careTypeOf, changeCareEvent, deleteCareEvent } from '@/lib/domain/plan/care-events';
import { CARE_TYPES, type CareEvent, careEventSchema } from '@/lib/domain/records/care';

import { CARE_ICONS } from './care-icons';

const TYPES = CARE_TYPES.map((type) => ({
  value: type,
  label: CARE_LABELS[type],
  icon: CARE_ICONS[type],
  testID: `care-${type}`,
}));

interface CareEventSheetProps {
  /** Missing for a new event. */
  id?: string;
  event: CareEvent;
  onClose(): void;
}

export function CareEventSheet({ id, event, onClose }: CareEventSheetProps): ReactNode {
  const [opened] = useState({ type: careTypeOf(event), date: event.date, note: event.note ?? '' });
  const { save, busy, problem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(careEventSchema), defaultValues: opened });
  const isAhead = useWatch({ control, name: 'date' }) > useToday();

  const submit = handleSubmit((edited) => save(id ? changeCareEvent(id, opened, edited) : addCareEvent(edited)));
  const remove = async (savedId: string): Promise<void> => {
    const question = { title: 'Delete this care event?', confirmLabel: 'Delete', destructive: true };
    if (await confirm(question)) await save(deleteCareEvent(savedId));
  };

  const footer = (
    <SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-care">
      {id && <Button grow variant="secondary" label="Delete" onPress={() => remove(id)} testID="delete-care" />}
    </SaveFooter>
  );
  return (
    <Sheet title={id ? 'Edit care event' : 'Add care event'} dirty={isDirty} onClose={onClose} footer={footer}>
      <FormChoices control={control} name="type" label="Type" options={TYPES} />
      <FormDateField
        control={control}
        name="date"
        label="Date"
        hint={isAhead ? 'This is still to come, so Today shows it from the day before.' : undefined}
        testID="care-date"
      />
      <FormTextField control={control} name="note" label="Note (optional)" multiline testID="care-note" />
    </Sheet>
  );
}
