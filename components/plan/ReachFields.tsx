/** The questions of how far back an edit goes. Plan Setup and the series sheet ask them once a figure is changed. */
import type { ReactNode } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Choices';
import { FormChoices, FormDateField, type HintedChoice } from '@/components/ui/FormFields';
import { Row, Stack } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import type { Reach } from '@/lib/domain/treatment/series-edits';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

const daysChoices = (): HintedChoice<Reach['daysReach']>[] => [
  {
    value: 'correction',
    label: t('A correction'),
    hint: t('For every aligner, past ones too, except those whose change you marked or whose days you set.'),
    testID: 'days-correction',
  },
  {
    value: 'from-now',
    label: t('From now on'),
    hint: t('From your next aligner. This one and those before it keep their days.'),
    testID: 'days-from-now',
  },
];

interface ReachProps<Values extends Reach, Output> {
  control: Control<Values, unknown, Output>;
}

export function DaysReachField<Values extends Reach, Output>({ control }: ReachProps<Values, Output>): ReactNode {
  return (
    <FormChoices
      control={control}
      name={'daysReach' as FieldPath<Values>}
      label={t('The new days are')}
      options={daysChoices()}
    />
  );
}

/** Shown once the goal is changed, and for a goal that was changed before and may need to reach further back. */
export function GoalFromField<Values extends Reach, Output>({
  control,
  series: { startDate, goals },
  isChanged,
}: ReachProps<Values, Output> & { series: TreatmentSeries; isChanged: boolean }): ReactNode {
  const today = useToday();
  const name = 'goalFrom' as FieldPath<Values>;
  const { value, onChange } = useController({ control, name }).field;
  if (startDate >= today || !(isChanged || goals.goalHistory?.length)) return null;
  return (
    <Stack gap="sm">
      <FormDateField
        control={control}
        name={name}
        label={t('This goal applies from')}
        hint={t('Earlier days keep the goal that they had.')}
        max={today}
        testID="goal-from"
      />
      <Row wrap>
        <Chip label={t('Today')} selected={value === today} onPress={() => onChange(today)} />
        <Chip
          label={t('The start', { context: 'of the treatment' })}
          selected={value <= startDate}
          onPress={() => onChange(startDate)}
          testID="goal-from-start"
        />
      </Row>
    </Stack>
  );
}
