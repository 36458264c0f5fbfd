import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormChoices, FormDateField, type HintedChoice } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import { useFormSave } from '@/hooks/useFormSave';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/context';
import type { SeriesKind } from '@/lib/domain/records/series';
import {
  goalAsTyped,
  newSeriesFormValues,
  seriesFormSchema,
  seriesFormValues,
  suggestedGoalMin,
} from '@/lib/domain/treatment/forms';
import { addSeries, changeSeries, removeSeries } from '@/lib/domain/treatment/series-edits';
import { SERIES_NAMES, type Treatment, type TreatmentSeries } from '@/lib/domain/treatment/treatment';

import { CountAndDaysFields } from './CountAndDaysFields';
import { EffectsPreview } from './NextChangePreview';
import { DaysReachField, GoalFromField } from './ReachFields';

const kinds = (): HintedChoice<SeriesKind>[] => [
  {
    value: 'aligners',
    label: t('Refinements'),
    hint: t('A new set of aligners, numbered from 1. Your history stays as it is.'),
    testID: 'series-aligners',
  },
  {
    value: 'retainer',
    label: t('Full-time retainers'),
    hint: t('Tracked by the day, with the same alert as aligners.'),
    testID: 'series-retainer',
  },
  {
    value: 'night-retainer',
    label: t('Night retainers'),
    hint: t('Tracked by the night. A bedtime reminder replaces the out-too-long alert.'),
    testID: 'series-night-retainer',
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
  const [opened] = useState(() =>
    typeof subject === 'string'
      ? newSeriesFormValues(treatment, subject, conventions)
      : seriesFormValues(treatment, subject, conventions),
  );
  const { saveUndoable, busy, problem } = useFormSave(onClose);
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty, dirtyFields },
  } = useForm({ resolver: zodResolver(seriesFormSchema), defaultValues: opened });
  const [kind, days, goal] = useWatch({ control, name: ['kind', 'defaultDays', 'dailyGoalMin'] });
  const isRevising = series !== null && kind === opened.kind;

  const suggestGoal = (chosen: SeriesKind): void => {
    if (dirtyFields.dailyGoalMin) return;
    setValue(
      'dailyGoalMin',
      chosen === opened.kind ? opened.dailyGoalMin : goalAsTyped(suggestedGoalMin(treatment, chosen), conventions),
    );
  };
  const editOf = ({ details, reach }: z.output<typeof seriesFormSchema>): Edit =>
    series ? changeSeries(series.id, seriesFormSchema.parse(opened).details, details, reach) : addSeries(details);
  const valid = seriesFormSchema.safeParse(useWatch({ control })).data;
  const submit = handleSubmit((entry) =>
    saveUndoable(
      editOf(entry),
      series ? t('{series} changed', { series: series.name }) : t('{series} added', { series: SERIES_NAMES[kind]() }),
    ),
  );
  const remove = async ({ id, name, kind: removed }: TreatmentSeries): Promise<void> => {
    const message = t('Your wear stays, and those days go back to what came before.');
    const question = { title: REMOVE_QUESTIONS[removed](), message, confirmLabel: t('Remove'), destructive: true };
    if (await confirm(question)) await saveUndoable(removeSeries(id), t('{series} removed', { series: name }));
  };

  const footer = (
    <SaveFooter problem={problem} busy={busy} onSave={submit} testID="save-series">
      {series && (
        <Button grow variant="secondary" label={t('Remove')} onPress={() => remove(series)} testID="remove-series" />
      )}
    </SaveFooter>
  );
  return (
    <Sheet title={series?.name ?? t('What comes next')} dirty={isDirty} onClose={onClose} footer={footer}>
      <FormChoices control={control} name="kind" label={t('Kind')} hideLabel options={kinds()} onChosen={suggestGoal} />
      {kind === 'aligners' && (
        <CountAndDaysFields control={control} testIDs={{ alignerCount: 'series-count', defaultDays: 'series-days' }} />
      )}
      {isRevising && kind === 'aligners' && days !== opened.defaultDays && <DaysReachField control={control} />}
      <Row wrap gap="md" align="flex-start">
        <FormDateField grow control={control} name="startDate" label={t('Start date')} testID="series-start" />
        <FormTextField
          grow
          control={control}
          name="dailyGoalMin"
          label={kind === 'night-retainer' ? t('Nightly goal in hours') : t('Daily goal in hours')}
          hint={t('As you were advised.')}
          keypad="decimal"
          suffix={t('h', { context: 'hours, after a number field' })}
          testID="series-goal"
        />
      </Row>
      {kind === 'night-retainer' && (
        <FormTextField
          control={control}
          name="nightsPerWeek"
          label={t('Nights a week')}
          hint={t('The other nights do not count against you.')}
          keypad="number"
          testID="series-nights"
        />
      )}
      {isRevising && <GoalFromField control={control} series={series} isChanged={goal !== opened.dailyGoalMin} />}
      {valid && <EffectsPreview edit={editOf(valid)} />}
    </Sheet>
  );
}
