import type { ReactNode } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateTimeFields';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormChoices, FormDateField, FormSwitchRow, type HintedChoice } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { useToday } from '@/hooks/useClock';
import { useTreatment } from '@/hooks/useTreatment';
import { t } from '@/lib/domain/language';
import { BRAND_CHOICES, OTHER_BRAND, planFormSchema, type PlanFormValues } from '@/lib/domain/plan/plan-form';
import { type PlanEntry, planStartOf, savePlan } from '@/lib/domain/plan/setup';
import { currentSeries } from '@/lib/domain/treatment/day';

import { CountAndDaysFields } from './CountAndDaysFields';
import { NextChangePreview } from './NextChangePreview';
import { DaysReachField, GoalFromField } from './ReachFields';
import { ZoneField } from './ZoneField';

const brands = (): HintedChoice<PlanFormValues['brandChoice']>[] =>
  BRAND_CHOICES.map((brand) => ({
    value: brand,
    label: brand === OTHER_BRAND ? t('Other', { context: 'brand' }) : brand,
  }));

const zoneModes = (): HintedChoice<PlanFormValues['tzMode']>[] => [
  {
    value: 'device',
    label: t('Follow this device'),
    hint: t('Days begin at midnight wherever you are.'),
    testID: 'zone-device',
  },
  {
    value: 'fixed',
    label: t('Fixed zone'),
    hint: t('Days begin at midnight in one zone, even when you travel.'),
    testID: 'zone-fixed',
  },
];

const countChoices = (): HintedChoice<PlanFormValues['countFrom']>[] => [
  {
    value: 'first-log',
    label: t('My first log'),
    hint: t('Days before you began logging are left out.'),
    testID: 'count-first-log',
  },
  {
    value: 'plan-start',
    label: t('The start date'),
    hint: t('Days with nothing logged count as 0 hours.'),
    testID: 'count-plan-start',
  },
];

const GOAL_HINTS = {
  aligners: () => t('For refinements.'),
  retainer: () => t('For retainers.'),
  'night-retainer': () => t('For night retainers.'),
};

interface FieldsProps {
  control: Control<PlanFormValues, unknown, PlanEntry>;
  opened: PlanFormValues;
  /** There is already a plan, so the fields ask how far back a change goes. */
  editing: boolean;
}

/** For a wearer who is under way it shows an estimate, until they pick the day themselves. */
function StartDateField({ control, entry }: Pick<FieldsProps, 'control'> & { entry?: PlanEntry }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'startDate' });
  const knowsStart = useController({ control, name: 'knowsStart' }).field;
  const isEstimate = useWatch({ control, name: 'underWay' }) && !knowsStart.value;
  return (
    <DateField
      grow
      label={t('Start date')}
      hint={isEstimate ? t('Estimated for you.', { context: 'a date' }) : undefined}
      value={entry ? planStartOf(entry) : field.value}
      onChange={(date) => {
        knowsStart.onChange(true);
        field.onChange(date);
      }}
      error={fieldState.error?.message}
      testID="start-date"
    />
  );
}

function UnderWayFields({ control }: Pick<FieldsProps, 'control'>): ReactNode {
  const today = useToday();
  const underWay = useWatch({ control, name: 'underWay' });
  return (
    <>
      <FormSwitchRow control={control} name="underWay" title={t('I have already started')} testID="under-way" />
      {underWay && (
        <Row wrap gap="md" align="flex-start">
          <FormTextField
            grow
            control={control}
            name="currentNumber"
            label={t('I am on aligner', { context: 'label of a number' })}
            keypad="number"
            testID="current-number"
          />
          <FormDateField
            grow
            control={control}
            name="currentSince"
            label={t('Since', { context: 'label of a date' })}
            max={today}
            testID="current-since"
          />
        </Row>
      )}
    </>
  );
}

export function AlignerFields({ control, opened, editing }: FieldsProps): ReactNode {
  const typed = useWatch({ control });
  const entry = planFormSchema.safeParse(typed).data;
  return (
    <Card gap="md">
      <CountAndDaysFields control={control} testIDs={{ alignerCount: 'aligner-count', defaultDays: 'default-days' }} />
      {editing ? (
        typed.defaultDays !== opened.defaultDays && <DaysReachField control={control} />
      ) : (
        <UnderWayFields control={control} />
      )}
      <Row wrap gap="md" align="flex-start">
        <Controller
          control={control}
          name="brandChoice"
          render={({ field: { value, onChange } }) => (
            <PickerField
              grow
              label={t('Brand', { context: 'of aligners' })}
              options={brands()}
              value={value}
              onChange={onChange}
              testID="brand"
            />
          )}
        />
        <StartDateField control={control} entry={entry} />
      </Row>
      {typed.brandChoice === OTHER_BRAND && (
        <FormTextField control={control} name="otherBrand" label={t('Brand name (optional)')} testID="other-brand" />
      )}
      {entry && <NextChangePreview edit={savePlan(planFormSchema.parse(opened).details, entry)} />}
    </Card>
  );
}

export function DailyFields({ control, opened, editing }: FieldsProps): ReactNode {
  const goal = useWatch({ control, name: 'dailyGoalMin' });
  const treatment = useTreatment();
  const series = treatment && currentSeries(treatment);
  return (
    <Card gap="md">
      <Row wrap gap="md" align="flex-start">
        <FormTextField
          grow
          control={control}
          name="dailyGoalMin"
          label={series?.kind === 'night-retainer' ? t('Nightly goal') : t('Daily goal')}
          hint={series && !series.isPlan ? GOAL_HINTS[series.kind]() : undefined}
          keypad="decimal"
          suffix={t('hours', { context: 'unit after a number field' })}
          testID="daily-goal"
        />
        <FormTextField
          grow
          control={control}
          name="outLimitMin"
          label={t('Alert me after')}
          keypad="number"
          suffix={t('min out', { context: 'unit after a number field: minutes with aligners out' })}
          testID="out-limit"
        />
      </Row>
      {editing && series && (
        <GoalFromField control={control} series={series} isChanged={goal !== opened.dailyGoalMin} />
      )}
    </Card>
  );
}

/** Their defaults suit nearly everyone. */
export function MoreOptions({ control }: Pick<FieldsProps, 'control'>): ReactNode {
  const tzMode = useWatch({ control, name: 'tzMode' });
  return (
    <ListGroup>
      <Disclosure title={t('More options')} testID="more-options">
        <FormChoices control={control} name="countFrom" label={t('Count my averages from')} options={countChoices()} />
        <FormChoices control={control} name="tzMode" label={t('Time zone')} options={zoneModes()} />
        {tzMode === 'fixed' && (
          <Controller
            control={control}
            name="fixedTz"
            render={({ field: { value, onChange } }) => <ZoneField value={value} onChange={onChange} />}
          />
        )}
      </Disclosure>
    </ListGroup>
  );
}
