import type { ReactNode } from 'react';

import { type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { confirmDelete } from '@/components/ui/confirm';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/List';
import { useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import { addCareEvent, CARE_LABELS, careTypeOf, changeCareEvent } from '@/lib/domain/plan/care-events';
import { CARE_TYPES, type CareEvent, careEventSchema, type CareType } from '@/lib/domain/records/care';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import { NOON_MINUTE } from '@/lib/domain/time/units';

import { CARE_ICONS } from './care-icons';

const typeChoices = (): Choice<CareType>[] =>
  CARE_TYPES.map((type) => ({ value: type, label: CARE_LABELS[type](), icon: CARE_ICONS[type] }));

interface CareEventSheetProps {
  /** Missing for a new event. */
  id?: string;
  event: CareEvent;
  onClose(): void;
}

export function CareEventSheet({ id, event, onClose }: CareEventSheetProps): ReactNode {
  const { date, minuteOfDay = null, done, note } = event;
  const today = useToday();
  const form = useEditForm({
    schema: careEventSchema,
    opensWith: () => ({ type: careTypeOf(event), date, minuteOfDay, done, note: note ?? '' }),
    editOf: (edited, opened) => (id ? changeCareEvent(id, opened, edited) : addCareEvent(edited)),
    onSaved: onClose,
  });
  const { field, text, opened, typed } = form;
  const time = field('minuteOfDay');

  const remove = async (savedId: string): Promise<void> => {
    if (await confirmDelete(t('Delete this care event?'))) await form.save(deleteRecord('CareEvent', savedId));
  };
  return (
    <FormSheet
      title={id ? t('Edit care event') : t('Add care event')}
      form={form}
      remove={id ? { label: t('Delete'), onPress: () => remove(id), testID: 'delete-care' } : null}
      onClose={onClose}
      saveID="save-care"
    >
      <ChoiceGroup
        {...field('type')}
        label={t('Type', { context: 'noun: kind of care event' })}
        options={typeChoices()}
        testID="care"
      />
      <DateField
        {...field('date')}
        label={t('Date')}
        hint={typed.date > today ? t('This is still to come, so Today shows it from the day before.') : undefined}
        testID="care-date"
      />
      <SwitchRow
        title={t('Set a time')}
        subtitle={typed.date >= today ? t('For a reminder an hour before') : undefined}
        value={time.value != null}
        onChange={(hasTime) => time.onChange(hasTime ? (opened.minuteOfDay ?? NOON_MINUTE) : null)}
        testID="care-has-time"
      />
      {time.value != null && (
        <TimeField
          label={t('Time', { context: 'time of day' })}
          value={time.value}
          onChange={time.onChange}
          testID="care-time"
        />
      )}
      <FormTextField {...text('note')} label={t('Note (optional)')} multiline testID="care-note" />
    </FormSheet>
  );
}
