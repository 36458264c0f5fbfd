import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormChoices, FormDateField, FormSwitchRow, type HintedChoice } from '@/components/ui/FormFields';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import { changeRecord } from '@/lib/domain/records/changed-fields';
import type { Edit } from '@/lib/domain/records/context';
import { TIME_OFF_KINDS, type TimeOff } from '@/lib/domain/records/time-off';
import { knownOr } from '@/lib/domain/records/fields';
import { addTimeOff, removeTimeOff } from '@/lib/domain/treatment/counting-edits';
import { timeOffFormSchema } from '@/lib/domain/treatment/forms';
import { keepPause } from '@/lib/domain/plan/pause-question';
import type { TimeOffEntry } from '@/lib/domain/treatment/treatment';
import { inSequence } from '@/lib/domain/records/with-changes';

import { EffectsPreview } from './NextChangePreview';

const kinds = (): HintedChoice<(typeof TIME_OFF_KINDS)[number]>[] => [
  {
    value: 'pause',
    label: t('Pause treatment'),
    hint: t(
      'These days are left out of your averages. Alerts, reminders and mail stop, and later changes move by as many days.',
    ),
    testID: 'time-off-pause',
  },
  {
    value: 'untracked',
    label: t('Only leave days out'),
    hint: t('These days are left out of your averages. Changes, alerts and reminders carry on.'),
    testID: 'time-off-untracked',
  },
];

/** With no entry, it adds one. */
export function TimeOffSheet({ entry, onClose }: { entry?: TimeOffEntry; onClose(): void }): ReactNode {
  const today = useToday();
  const [opened] = useState({
    kind: knownOr(TIME_OFF_KINDS, entry?.kind ?? 'pause', 'untracked'),
    from: entry?.from ?? today,
    hasEnd: Boolean(entry?.to),
    to: entry?.to ?? today,
  });
  const { saveUndoable, busy, problem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(timeOffFormSchema), defaultValues: opened });
  const hasEnd = useWatch({ control, name: 'hasEnd' });

  const editOf = (timeOff: TimeOff): Edit =>
    entry ? changeRecord('TimeOff', entry.id, timeOffFormSchema.parse(opened), timeOff) : addTimeOff(timeOff);
  const valid = timeOffFormSchema.safeParse(useWatch({ control })).data;
  const submit = handleSubmit((timeOff) =>
    saveUndoable(
      inSequence(editOf(timeOff), keepPause),
      timeOff.kind === 'pause' ? t('Pause saved') : t('Days left out'),
    ),
  );
  const footer = (
    <SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-time-off">
      {entry && (
        <Button
          grow
          variant="secondary"
          label={t('Remove')}
          onPress={() => saveUndoable(removeTimeOff(entry.id), t('Time off removed'))}
          testID="remove-time-off"
        />
      )}
    </SaveFooter>
  );
  return (
    <Sheet title={t('Time off')} dirty={isDirty} onClose={onClose} footer={footer}>
      <FormChoices
        control={control}
        name="kind"
        label={t('Kind')}
        hideLabel
        options={kinds()}
        onChosen={(kind) => kind === 'untracked' && setValue('hasEnd', true)}
      />
      <Row wrap gap="md" align="flex-start">
        <FormDateField grow control={control} name="from" label={t('First day')} testID="time-off-from" />
        {hasEnd && <FormDateField grow control={control} name="to" label={t('Last day')} testID="time-off-to" />}
      </Row>
      <FormSwitchRow
        control={control}
        name="hasEnd"
        title={t('I know the last day')}
        subtitle={t('Otherwise it lasts until you end it')}
        testID="time-off-ends"
      />
      {valid && <EffectsPreview edit={editOf(valid)} />}
    </Sheet>
  );
}
