import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormChoices, FormDateField } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import type { Edit } from '@/lib/domain/records/context';
import { type AlignerAnswer, alignerAnswers } from '@/lib/domain/treatment/answers';
import { answerFormSchema } from '@/lib/domain/treatment/forms';
import type { AlignerProgress } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/stage-patches';

import { NextChangePreview } from './NextChangePreview';
import { useUndoableSave } from './useUndoableSave';

/** The one sheet for saying which aligner is in: started the next, keeping one, going back, skipping, or any other. */
export function AlignerSheet({ progress, onClose }: { progress: AlignerProgress; onClose(): void }): ReactNode {
  const today = useToday();
  // Fixed as the sheet opens, so that a sync cannot change which aligner a chosen answer means.
  const [{ seriesId, answers }] = useState(() => ({
    seriesId: progress.series.id,
    answers: alignerAnswers(progress, today),
  }));
  const { save, busy, problem, clearProblem } = useUndoableSave(onClose);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { dirtyFields },
  } = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { kind: answers[0].kind, date: answers[0].suggestedDate, number: '' },
  });
  const answerOf = (kind: string | undefined): AlignerAnswer => answers.find((answer) => answer.kind === kind)!;
  const editOf = ({ kind, date, number }: z.output<typeof answerFormSchema>): Edit =>
    saveMove(seriesId, answerOf(kind).move(date, number));

  const typed = useWatch({ control });
  const valid = answerFormSchema.safeParse(typed).data;
  const { kind, dateLabel } = answerOf(typed.kind);
  const submit = handleSubmit((values) => save(editOf(values), 'Aligner dates updated'));
  return (
    <Sheet
      title="Which aligner is in?"
      dirty={dirtyFields.date || dirtyFields.number}
      onClose={onClose}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-aligner" />}
    >
      <FormChoices
        control={control}
        name="kind"
        label="What happened"
        hideLabel
        options={answers.map((answer) => ({
          value: answer.kind,
          label: answer.label,
          testID: `aligner-${answer.kind}`,
        }))}
        onChosen={(chosen) => {
          setValue('date', answerOf(chosen).suggestedDate);
          clearProblem();
        }}
      />
      {dateLabel && (
        <Row wrap gap="md" align="flex-start">
          {kind === 'other' && (
            <FormTextField
              grow
              control={control}
              name="number"
              label="Aligner number"
              keypad="number"
              onChange={clearProblem}
              testID="aligner-number"
            />
          )}
          <FormDateField
            grow
            control={control}
            name="date"
            label={dateLabel}
            {...(kind === 'keep' ? { min: today } : { max: today })}
            testID="aligner-date"
          />
        </Row>
      )}
      {valid && <NextChangePreview edit={editOf(valid)} />}
    </Sheet>
  );
}
