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
    isDirty ? saveUndoable(editOf(edited), `Aligner ${number} changed`) : onClose(),
  );

  const nextMark = fixedStarts(series).find(({ startDate }) => startDate === stint?.endDate);
  const canSkip = stint ? stint.startDate > today : opened.skipped && !isBehind(series, number);
  const canMark =
    series.startDate < today &&
    (stint ? stint.startDate > series.startDate && !isJoiningStart(series, stint) : number > 1);
  let effect = 'Later dates move to match.';
  if (nextMark) effect = `You marked the start of aligner ${nextMark.number}, so that date stays.`;
  else if (opened.kept) effect = 'New days replace the date that you are keeping it until.';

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
          label="Wear days"
          hint={`From ${WEAR_DAYS.min} to ${WEAR_DAYS.max}. ${effect}`}
          keypad="number"
          suffix="days"
          selectTextOnFocus
          onSubmitEditing={() => submit()}
          testID="wear-days"
        />
      )}
      {stint && opened.kept && (
        <FormSwitchRow
          control={control}
          name="kept"
          title={`Keep it until ${formatDate(stint.endDate, 'short', conventions)}`}
          testID="stage-kept"
        />
      )}
      {canSkip && <FormSwitchRow control={control} name="skipped" title="Skip it" testID="stage-skipped" />}
      {canMark && (
        <FormSwitchRow control={control} name="startMarked" title="Mark the day I started it" testID="start-marked" />
      )}
      {typed.startMarked && (
        <FormDateField control={control} name="startDate" label="Started on" max={today} testID="started-on" />
      )}
      {valid && isDirty && <NextChangePreview edit={editOf(valid)} />}
    </Sheet>
  );
}
