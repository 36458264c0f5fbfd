import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/FieldFrame';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { trySave } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import type { ScheduledStage } from '@/lib/domain/plan/schedule';
import { setWearDays } from '@/lib/domain/plan/stages';
import { WEAR_DAYS, wearDaysField } from '@/lib/domain/records/plan';
import { formatDate } from '@/lib/domain/time/format';
import { typedNumber } from '@/lib/domain/typed-numbers';

import { undoChange } from './mark-change';

const schema = z.object({ wearDays: typedNumber(wearDaysField) });

interface StageSheetProps {
  stage: ScheduledStage;
  next: ScheduledStage | undefined;
  onClose(): void;
}

export function StageSheet({ stage, next, onClose }: StageSheetProps): ReactNode {
  const { number, startDate, startMarked } = stage;
  const conventions = useConventions();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(schema), defaultValues: { wearDays: String(stage.wearDays) } });

  const submit = handleSubmit(async ({ wearDays }) => {
    const message = isDirty ? await trySave(setWearDays(number, wearDays)) : null;
    if (message) setError('root', { message });
    else onClose();
  });

  const effect = next?.startMarked
    ? `You marked the start of aligner ${next.number}, so that date stays.`
    : 'Later dates move to match.';
  return (
    <Sheet
      eyebrow={`${startMarked ? 'Started' : 'From'} ${formatDate(startDate, 'withYear', conventions)}`}
      title={`Aligner ${number}`}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} testID="save-stage" />}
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
      <ErrorText message={errors.root?.message} />
      {startMarked && (
        <Button variant="secondary" icon="undo" label="Undo the marked start" onPress={() => undoChange(number)} />
      )}
    </Sheet>
  );
}
