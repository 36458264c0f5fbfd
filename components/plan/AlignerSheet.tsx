import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { DateField } from '@/components/ui/DateTimeFields';
import { FormChoices } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/context';
import { inSequence } from '@/lib/domain/records/with-changes';
import { type AlignerAnswer, alignerAnswers, type AnswerKind } from '@/lib/domain/treatment/answers';
import { answerFormSchema } from '@/lib/domain/treatment/forms';
import { offerPhoto } from '@/lib/domain/treatment/invitations';
import type { AlignerProgress } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/stage-patches';

import { NextChangePreview } from './NextChangePreview';

export interface OpensOn {
  kind: AnswerKind;
  number?: number;
}

interface AlignerSheetProps {
  progress: AlignerProgress;
  /** The answer that it opens on. Otherwise the first. */
  opensOn?: OpensOn;
  onClose(): void;
}

/** The one sheet for saying which aligner is in: the next, the same for longer, an earlier one, or any other. */
export function AlignerSheet({ progress, opensOn, onClose }: AlignerSheetProps): ReactNode {
  const today = useToday();
  // Fixed as the sheet opens, so that a sync cannot change which aligner a chosen answer means.
  const [{ seriesId, answers, isDue }] = useState(() => ({
    seriesId: progress.series.id,
    answers: alignerAnswers(progress, today),
    isDue: progress.due !== null,
  }));
  const { saveUndoable, busy, problem, clearProblem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { dirtyFields },
  } = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { kind: opensOn?.kind ?? answers[0].kind, date: null, number: String(opensOn?.number ?? '') },
  });
  const answerOf = (kind: string | undefined): AlignerAnswer => answers.find((answer) => answer.kind === kind)!;
  const editOf = ({ kind, date, number }: z.output<typeof answerFormSchema>): Edit => {
    const edit = saveMove(seriesId, answerOf(kind).move(date, number));
    return kind === 'start' || (kind === 'keep' && isDue) ? inSequence(edit, offerPhoto) : edit;
  };

  const typed = useWatch({ control });
  const valid = answerFormSchema.safeParse(typed).data;
  const { kind, dateLabel, suggestedDate } = answerOf(typed.kind);
  const submit = handleSubmit((values) => saveUndoable(editOf(values), t('Aligner dates updated')));
  return (
    <Sheet
      title={t('Which aligner is in?')}
      dirty={Boolean(typed.date) || dirtyFields.number}
      onClose={onClose}
      footer={<SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-aligner" />}
    >
      <FormChoices
        control={control}
        name="kind"
        label={t('What happened')}
        hideLabel
        options={answers.map((answer) => ({
          value: answer.kind,
          label: answer.label,
          testID: `aligner-${answer.kind}`,
        }))}
        onChosen={() => {
          setValue('date', null);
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
              label={t('Aligner number')}
              keypad="number"
              onChange={clearProblem}
              testID="aligner-number"
            />
          )}
          <DateField
            grow
            label={dateLabel}
            value={typed.date ?? suggestedDate(valid?.number ?? NaN)}
            onChange={(date) => {
              setValue('date', date);
              clearProblem();
            }}
            {...(kind === 'keep' ? { min: today } : { max: today })}
            testID="aligner-date"
          />
        </Row>
      )}
      {valid && <NextChangePreview edit={editOf(valid)} />}
    </Sheet>
  );
}
