/** The questions of how far back an edit goes. Plan Setup and the series sheet ask them once a figure is changed. */
import type { ReactNode } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Choices';
import { FormChoices, FormDateField } from '@/components/ui/FormFields';
import { Row, Stack } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import type { Reach } from '@/lib/domain/treatment/series-edits';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

const DAYS_CHOICES = [
  {
    value: 'correction',
    label: 'A correction',
    hint: 'For every aligner, past ones too, except those whose change you marked or whose days you set.',
    testID: 'days-correction',
  },
  {
    value: 'from-now',
    label: 'From now on',
    hint: 'From your next aligner. This one and those before it keep their days.',
    testID: 'days-from-now',
  },
] as const;

interface ReachProps<Values extends Reach, Output> {
  control: Control<Values, unknown, Output>;
}

export function DaysReachField<Values extends Reach, Output>({ control }: ReachProps<Values, Output>): ReactNode {
  return (
    <FormChoices
      control={control}
      name={'daysReach' as FieldPath<Values>}
      label="The new days are"
      options={DAYS_CHOICES}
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
        label="This goal applies from"
        hint="Earlier days keep the goal that they had."
        max={today}
        testID="goal-from"
      />
      <Row wrap>
        <Chip label="Today" selected={value === today} onPress={() => onChange(today)} />
        <Chip
          label="The start"
          selected={value <= startDate}
          onPress={() => onChange(startDate)}
          testID="goal-from-start"
        />
      </Row>
    </Stack>
  );
}
