import type { ReactNode } from 'react';

import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/List';
import { useConventions, useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { sentences, t } from '@/lib/domain/language';
import { WEAR_DAYS } from '@/lib/domain/records/plan';
import { formatDate } from '@/lib/domain/time/format';
import { fixedStarts, isJoiningStart } from '@/lib/domain/treatment/edits/marks';
import { isBehind } from '@/lib/domain/treatment/edits/moves';
import { reviseStage, stageFormSchema, stageFormValues } from '@/lib/domain/treatment/edits/stage-form';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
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
  const form = useEditForm({
    schema: stageFormSchema,
    opensWith: () => stageFormValues(series, number, stint, today),
    editOf: (edited, opened) => saveMove(series.id, reviseStage(number, stint, stageFormSchema.parse(opened), edited)),
    done: (_, isDirty) =>
      isDirty ? t('Aligner {number} changed', { number, context: 'its details were edited' }) : null,
    onSaved: onClose,
  });
  const { field, text, opened, typed, edit } = form;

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
    <FormSheet title={alignerName(series, number)} form={form} onClose={onClose} saveID="save-stage">
      {stint && (
        <FormTextField
          {...text('wearDays')}
          label={t('Wear days')}
          hint={sentences(t('From {min} to {max}.', { min: WEAR_DAYS.min, max: WEAR_DAYS.max }), effect)}
          keypad="number"
          suffix={t('days', { context: 'unit after a number field' })}
          selectTextOnFocus
          onSubmitEditing={form.submit}
          testID="wear-days"
        />
      )}
      {stint && opened.kept && (
        <SwitchRow
          {...field('kept')}
          title={t('Keep it until {date}', {
            date: formatDate(stint.endDate, 'short', conventions),
            context: 'an aligner',
          })}
          testID="stage-kept"
        />
      )}
      {canSkip && (
        <SwitchRow {...field('skipped')} title={t('Skip it', { context: 'an aligner' })} testID="stage-skipped" />
      )}
      {canMark && <SwitchRow {...field('startMarked')} title={t('Mark the day I started it')} testID="start-marked" />}
      {typed.startMarked && (
        <DateField
          {...field('startDate')}
          label={t('Started on', { context: 'label of a date' })}
          max={today}
          testID="started-on"
        />
      )}
      {edit && form.isDirty && <NextChangePreview edit={edit} />}
    </FormSheet>
  );
}
