import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormDateField, FormSwitchRow } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions, useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { sentences, t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/context';
import { WEAR_DAYS } from '@/lib/domain/records/plan';
import { formatDate } from '@/lib/domain/time/format';
import { fixedStarts, isJoiningStart } from '@/lib/domain/treatment/marks';
import { isBehind } from '@/lib/domain/treatment/moves';
import { reviseStage, stageFormSchema, stageFormValues } from '@/lib/domain/treatment/stage-form';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Stint } from '@/lib/domain/treatment/stints';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';
import { alignerName } from '@/lib/domain/treatment/wording';

import { NextChangePreview } from './NextChangePreview';

interface StageSheetProps {
  series: TreatmentSeries;
  number: number;
  /** Null for an aligner that has no days. */
  stint: Stint | null;
  onClose(): void;
}

/** One aligner's days, the day on which it was started, and whether it is skipped or kept. */
export function StageSheet({ series, number, stint, onClose }: StageSheetProps): ReactNode {
  const today = useToday();
  const conventions = useConventions();
  const [opened] = useState(() => stageFormValues(series, number, stint, today));
  const { saveUndoable, busy, problem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(stageFormSchema), defaultValues: opened });
  const typed = useWatch({ control });
  const valid = stageFormSchema.safeParse(typed).data;
  const editOf = (edited: z.output<typeof stageFormSchema>): Edit =>
    saveMove(series.id, reviseStage(number, stint, stageFormSchema.parse(opened), edited));
  const submit = handleSubmit((edited) =>
    isDirty
      ? saveUndoable(editOf(edited), t('Aligner {number} changed', { number, context: 'its details were edited' }))
      : onClose(),
  );

  const nextMark = fixedStarts(series).find(({ startDate }) => startDate === stint?.endDate);
  const canSkip = stint ? stint.startDate > today : opened.skipped && !isBehind(series, number);
  const canMark =
    series.startDate < today &&
    (stint ? stint.startDate > series.startDate && !isJoiningStart(series, stint) : number > 1);
  let effect = t('Later dates move to match.');
  if (nextMark)
    effect = t('You marked the start of aligner {number}, so that date stays.', { number: nextMark.number });
  else if (opened.kept) effect = t('New days replace the date that you are keeping it until.');

  return (
    <Sheet
      title={alignerName(series, number)}
      dirty={isDirty}
      onClose={onClose}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-stage" />}
    >
      {stint && (
        <FormTextField
          control={control}
          name="wearDays"
          label={t('Wear days')}
          hint={sentences(t('From {min} to {max}.', { min: WEAR_DAYS.min, max: WEAR_DAYS.max }), effect)}
          keypad="number"
          suffix={t('days', { context: 'unit after a number field' })}
          selectTextOnFocus
          onSubmitEditing={() => submit()}
          testID="wear-days"
        />
      )}
      {stint && opened.kept && (
        <FormSwitchRow
          control={control}
          name="kept"
          title={t('Keep it until {date}', {
            date: formatDate(stint.endDate, 'short', conventions),
            context: 'an aligner',
          })}
          testID="stage-kept"
        />
      )}
      {canSkip && (
        <FormSwitchRow
          control={control}
          name="skipped"
          title={t('Skip it', { context: 'an aligner' })}
          testID="stage-skipped"
        />
      )}
      {canMark && (
        <FormSwitchRow
          control={control}
          name="startMarked"
          title={t('Mark the day I started it')}
          testID="start-marked"
        />
      )}
      {typed.startMarked && (
        <FormDateField
          control={control}
          name="startDate"
          label={t('Started on', { context: 'label of a date' })}
          max={today}
          testID="started-on"
        />
      )}
      {valid && isDirty && <NextChangePreview edit={editOf(valid)} />}
    </Sheet>
  );
}
