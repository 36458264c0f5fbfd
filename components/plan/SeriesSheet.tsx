import type { ReactNode } from 'react';

import { type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { confirmRemove } from '@/components/ui/confirm';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { useConventions } from '@/hooks/useClock';
import { useEditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import type { SeriesKind } from '@/lib/domain/records/series';
import {
  goalAsTyped,
  seriesFormSchema,
  seriesFormValues,
  suggestedGoalMin,
} from '@/lib/domain/treatment/edits/series-form';
import { addSeries, changeSeries, removeSeries } from '@/lib/domain/treatment/edits/series-edits';
import { SERIES_NAMES, type Treatment, type TreatmentSeries } from '@/lib/domain/treatment/treatment';

import { EffectsPreview } from './NextChangePreview';
import { CountAndDaysFields, GoalFromField } from './SeriesFields';

const kinds = (): Choice<SeriesKind>[] => [
  {
    value: 'aligners',
    label: t('Refinements'),
    hint: t('A new set of aligners, numbered from 1. Your history stays as it is.'),
  },
  {
    value: 'retainer',
    label: t('Full-time retainers'),
    hint: t('Tracked by the day, with the same alert as aligners.'),
  },
  {
    value: 'night-retainer',
    label: t('Night retainers'),
    hint: t('Tracked by the night. A bedtime reminder replaces the out-too-long alert.'),
  },
];

const REMOVE_QUESTIONS = {
  aligners: () => t('Remove refinements?'),
  retainer: () => t('Remove retainers?'),
  'night-retainer': () => t('Remove night retainers?'),
};

interface SeriesSheetProps {
  treatment: Treatment;
  /** The series to edit, or the kind to suggest for a new one. */
  subject: TreatmentSeries | SeriesKind;
  onClose(): void;
}

export function SeriesSheet({ treatment, subject, onClose }: SeriesSheetProps): ReactNode {
  const conventions = useConventions();
  const series = typeof subject === 'string' ? null : subject;
  const form = useEditForm({
    schema: seriesFormSchema,
    opensWith: () => seriesFormValues(treatment, subject, conventions),
    editOf: ({ details, reach }, opened) =>
      series ? changeSeries(series.id, seriesFormSchema.parse(opened).details, details, reach) : addSeries(details),
    done: ({ kind }) =>
      series ? t('{series} changed', { series: series.name }) : t('{series} added', { series: SERIES_NAMES[kind]() }),
    onSaved: onClose,
  });
  const { field, text, opened } = form;
  const { kind } = form.typed;
  const isRevising = series !== null && kind === opened.kind;

  const isGoalTyped = form.formState.dirtyFields.dailyGoalMin;
  const suggestGoal = (chosen: SeriesKind): void => {
    const suggested = goalAsTyped(suggestedGoalMin(treatment, chosen), conventions);
    if (!isGoalTyped) form.setValue('dailyGoalMin', chosen === opened.kind ? opened.dailyGoalMin : suggested);
  };
  const remove = async ({ id, name, kind: removed }: TreatmentSeries): Promise<void> => {
    const message = t('Your wear stays, and those days go back to what came before.');
    if (await confirmRemove(REMOVE_QUESTIONS[removed](), message))
      await form.saveUndoable(removeSeries(id), t('{series} removed', { series: name }));
  };
  return (
    <FormSheet
      title={series?.name ?? t('What comes next')}
      form={form}
      remove={series && { label: t('Remove'), onPress: () => remove(series), testID: 'remove-series' }}
      onClose={onClose}
      saveID="save-series"
    >
      <ChoiceGroup {...field('kind', suggestGoal)} label={t('Kind')} hideLabel options={kinds()} testID="series" />
      {kind === 'aligners' && (
        <CountAndDaysFields form={form} isRevising={isRevising} testIDs={['series-count', 'series-days']} />
      )}
      <Row wrap gap="md">
        <DateField grow {...field('startDate')} label={t('Start date')} testID="series-start" />
        <FormTextField
          grow
          {...text('dailyGoalMin')}
          label={kind === 'night-retainer' ? t('Nightly goal in hours') : t('Daily goal in hours')}
          hint={t('As you were advised.')}
          keypad="decimal"
          suffix={t('h', { context: 'hours, after a number field' })}
          testID="series-goal"
        />
      </Row>
      {kind === 'night-retainer' && (
        <FormTextField
          {...text('nightsPerWeek')}
          label={t('Nights a week')}
          hint={t('The other nights do not count against you.')}
          keypad="number"
          testID="series-nights"
        />
      )}
      {isRevising && <GoalFromField form={form} series={series} />}
      {form.edit && <EffectsPreview edit={form.edit} />}
    </FormSheet>
  );
}
