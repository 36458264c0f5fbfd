import { type ReactNode, useState } from 'react';

import { ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import { inSequence } from '@/lib/domain/records/with-changes';
import {
  type AlignerAnswer,
  alignerAnswers,
  answerFormSchema,
  type AnswerKind,
  saveAnswer,
} from '@/lib/domain/treatment/edits/answers';
import { offerPhoto } from '@/lib/domain/treatment/invitations';
import type { AlignerProgress } from '@/lib/domain/treatment/progress';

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
  const answerOf = (kind: AnswerKind): AlignerAnswer => answers.find((answer) => answer.kind === kind)!;
  const form = useEditForm({
    schema: answerFormSchema,
    opensWith: () => ({ kind: opensOn?.kind ?? answers[0].kind, date: null, number: String(opensOn?.number ?? '') }),
    editOf({ kind, date, number }) {
      const edit = saveAnswer(seriesId, answerOf(kind).move(date, number));
      return kind === 'start' || (kind === 'keep' && isDue) ? inSequence(edit, offerPhoto) : edit;
    },
    done: () => t('Aligner dates updated'),
    onSaved: onClose,
  });
  const { field, text, typed, opened } = form;
  const { kind, dateLabel, suggestedDate } = answerOf(typed.kind);
  // Choosing an answer is one tap, so closing asks only about a date or number that was typed.
  const isDirty = typed.date !== null || typed.number !== opened.number;
  return (
    <FormSheet title={t('Which aligner is in?')} form={{ ...form, isDirty }} onClose={onClose} saveID="save-aligner">
      <ChoiceGroup
        {...field('kind', () => form.setValue('date', null))}
        label={t('What happened')}
        hideLabel
        options={answers.map(({ kind: value, label }) => ({ value, label }))}
        testID="aligner"
      />
      {dateLabel && (
        <Row wrap gap="md">
          {kind === 'other' && (
            <FormTextField
              grow
              {...text('number')}
              label={t('Aligner number')}
              keypad="number"
              testID="aligner-number"
            />
          )}
          <DateField
            grow
            {...field('date')}
            label={dateLabel}
            value={typed.date ?? suggestedDate(form.entry?.number ?? NaN)}
            {...(kind === 'keep' ? { min: today } : { max: today })}
            testID="aligner-date"
          />
        </Row>
      )}
      {form.edit && <NextChangePreview edit={form.edit} />}
    </FormSheet>
  );
}
