/** The fields that Plan Setup and the series sheet share. Once a saved figure is changed, they ask how far back that goes. */
import type { ReactNode } from 'react';

import { Chip, type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row, Stack } from '@/components/ui/Layout';
import { useToday } from '@/hooks/useClock';
import type { EditForm } from '@/hooks/useEditForm';
import { t } from '@/lib/domain/language';
import type { Reach } from '@/lib/domain/treatment/edits/series-edits';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

const daysChoices = (): Choice<Reach['daysReach']>[] => [
  {
    value: 'correction',
    label: t('A correction'),
    hint: t('For every aligner, past ones too, except those whose change you marked or whose days you set.'),
  },
  {
    value: 'from-now',
    label: t('From now on'),
    hint: t('From your next aligner. This one and those before it keep their days.'),
  },
];

type SharedValues = Reach & Record<'alignerCount' | 'defaultDays' | 'dailyGoalMin', string>;

interface SharedProps<Values extends SharedValues, Entry> {
  form: EditForm<Values, Entry>;
}

export function CountAndDaysFields<Values extends SharedValues, Entry>({
  form: { field, text, opened, typed },
  isRevising,
  testIDs,
}: SharedProps<Values, Entry> & { isRevising: boolean; testIDs: [count: string, days: string] }): ReactNode {
  return (
    <>
      <Row wrap gap="md">
        <FormTextField
          grow
          {...text('alignerCount')}
          label={t('Number of aligners')}
          keypad="number"
          testID={testIDs[0]}
        />
        <FormTextField
          grow
          {...text('defaultDays')}
          label={t('Days per aligner')}
          keypad="number"
          testID={testIDs[1]}
        />
      </Row>
      {isRevising && typed.defaultDays !== opened.defaultDays && (
        <ChoiceGroup {...field('daysReach')} label={t('The new days are')} options={daysChoices()} testID="days" />
      )}
    </>
  );
}

/** Shown once the goal is changed, and for a goal that was changed before and may need to reach further back. */
export function GoalFromField<Values extends SharedValues, Entry>({
  form: { field, opened, typed },
  series: { startDate, goals },
}: SharedProps<Values, Entry> & { series: TreatmentSeries }): ReactNode {
  const today = useToday();
  const from = field('goalFrom');
  const isChanged = typed.dailyGoalMin !== opened.dailyGoalMin;
  if (startDate >= today || !(isChanged || goals.goalHistory?.length)) return null;
  return (
    <Stack gap="sm">
      <DateField
        {...from}
        label={t('This goal applies from')}
        hint={t('Earlier days keep the goal that they had.')}
        max={today}
        testID="goal-from"
      />
      <Row wrap>
        <Chip label={t('Today')} selected={from.value === today} onPress={() => from.onChange(today)} />
        <Chip
          label={t('The start', { context: 'of the treatment' })}
          selected={from.value <= startDate}
          onPress={() => from.onChange(startDate)}
          testID="goal-from-start"
        />
      </Row>
    </Stack>
  );
}
