import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormDateField, FormSwitchRow } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Button } from '@/components/ui/Button';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions, useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { WEAR_DAYS } from '@/lib/domain/records/plan';
import { formatDate } from '@/lib/domain/time/format';
import { fixedStarts } from '@/lib/domain/treatment/marks';
import { keepUntil, setSkipped } from '@/lib/domain/treatment/moves';
import { startInWords } from '@/lib/domain/treatment/progress-wording';
import { reviseStint, stageFormSchema, stageFormValues } from '@/lib/domain/treatment/stage-form';
import { type Move, saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Stint } from '@/lib/domain/treatment/stints';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';
import { alignerName } from '@/lib/domain/treatment/wording';

interface StageSheetProps {
  series: TreatmentSeries;
  stint: Stint;
  onClose(): void;
}

export function StageSheet({ series, stint, onClose }: StageSheetProps): ReactNode {
  const { number, startDate, endDate, held } = stint;
  const today = useToday();
  const conventions = useConventions();
  const [opened] = useState(() => stageFormValues(stint, today));
  const { save, busy, problem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(stageFormSchema), defaultValues: opened });
  const startMarked = useWatch({ control, name: 'startMarked' });

  const make = (move: Move): Promise<boolean> => save(saveMove(series.id, move));
  const submit = handleSubmit((edited) => make(reviseStint(stint, edited)));

  const nextMark = fixedStarts(series).find((start) => start.startDate > startDate);
  const isKept = held && endDate >= today && !nextMark;
  let effect = 'Later dates move to match.';
  if (nextMark?.startDate === endDate)
    effect = `You marked the start of aligner ${nextMark.number}, so that date stays.`;
  else if (isKept)
    effect = `You are keeping it until ${formatDate(endDate, 'short', conventions)}. New days replace that.`;

  const footer = (
    <SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-stage">
      {startDate > today && (
        <Button grow variant="secondary" label="Skip it" onPress={() => make(setSkipped(number, true))} />
      )}
      {isKept && (
        <Button grow variant="secondary" label="Stop keeping it" onPress={() => make(keepUntil(stint, null))} />
      )}
    </SaveFooter>
  );
  return (
    <Sheet
      eyebrow={startInWords(stint, conventions)}
      title={alignerName(series, number)}
      dirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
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
      {startDate > series.startDate && series.startDate < today && (
        <FormSwitchRow control={control} name="startMarked" title="Mark the day I started it" testID="start-marked" />
      )}
      {startMarked && (
        <FormDateField control={control} name="startDate" label="Started on" max={today} testID="started-on" />
      )}
    </Sheet>
  );
}
