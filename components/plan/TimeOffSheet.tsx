import type { ReactNode } from 'react';

import { TIME_OFF_ICONS } from '@/components/calendar/care-icons';
import { type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Layout';
import { ListRow, SwitchRow } from '@/components/ui/List';
import { useConventions, useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import { changeRecord, deleteRecord } from '@/lib/domain/records/changed-fields';
import { TIME_OFF_KINDS, type TimeOff, type TimeOffKind } from '@/lib/domain/records/time-off';
import { knownOr } from '@/lib/domain/records/fields';
import { addTimeOff, keepPause, timeOffFormSchema, timeOffOf } from '@/lib/domain/plan/time-off';
import { datesInWords } from '@/lib/domain/treatment/progress-wording';
import type { TimeOffEntry } from '@/lib/domain/treatment/treatment';
import { inSequence } from '@/lib/domain/records/with-changes';

import { EffectsPreview } from './NextChangePreview';

const kinds = (): Choice<TimeOffKind>[] => [
  {
    value: 'pause',
    label: t('Pause treatment'),
    hint: t(
      'These days are left out of your averages. Alerts, reminders and mail stop, and later changes move by as many days.',
    ),
  },
  {
    value: 'untracked',
    label: t('Only leave days out'),
    hint: t('These days are left out of your averages. Changes, alerts and reminders carry on.'),
  },
];

/** With no entry, it adds one. */
export function TimeOffSheet({ entry, onClose }: { entry?: TimeOffEntry; onClose(): void }): ReactNode {
  const today = useToday();
  const form = useEditForm({
    schema: timeOffFormSchema,
    opensWith: () => ({
      kind: knownOr(TIME_OFF_KINDS, entry?.kind ?? 'pause', 'untracked'),
      from: entry?.from ?? today,
      hasEnd: Boolean(entry?.to),
      to: entry?.to ?? today,
    }),
    editOf: (timeOff, opened) =>
      inSequence(
        entry ? changeRecord('TimeOff', entry.id, timeOffOf(opened), timeOff) : addTimeOff(timeOff),
        keepPause,
      ),
    done: ({ kind }) => (kind === 'pause' ? t('Pause saved') : t('Days left out')),
    onSaved: onClose,
  });
  const { field, typed } = form;
  const remove = entry && {
    label: t('Remove'),
    onPress: () => form.saveUndoable(deleteRecord('TimeOff', entry.id), t('Time off removed')),
    testID: 'remove-time-off',
  };
  return (
    <FormSheet title={t('Time off')} form={form} remove={remove} onClose={onClose} saveID="save-time-off">
      <ChoiceGroup
        {...field('kind', (kind) => kind === 'untracked' && form.setValue('hasEnd', true))}
        label={t('Kind')}
        hideLabel
        options={kinds()}
        testID="time-off"
      />
      <Row wrap gap="md">
        <DateField grow {...field('from')} label={t('First day')} testID="time-off-from" />
        {typed.hasEnd && <DateField grow {...field('to')} label={t('Last day')} testID="time-off-to" />}
      </Row>
      <SwitchRow
        {...field('hasEnd')}
        title={t('I know the last day')}
        subtitle={t('Otherwise it lasts until you end it')}
        testID="time-off-ends"
      />
      {form.edit && <EffectsPreview edit={form.edit} />}
    </FormSheet>
  );
}

export function TimeOffRow({ entry, onPress }: { entry: TimeOff; onPress(): void }): ReactNode {
  const isPause = entry.kind === 'pause';
  return (
    <ListRow
      icon={isPause ? TIME_OFF_ICONS.pause : TIME_OFF_ICONS.untracked}
      title={isPause ? t('Pause', { context: 'noun' }) : t('Days left out')}
      subtitle={datesInWords(entry, useToday(), useConventions())}
      onPress={onPress}
      testID="time-off-row"
    />
  );
}
