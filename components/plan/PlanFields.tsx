import type { ReactNode } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateTimeFields';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormChoices, FormDateField, FormSwitchRow } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { useToday } from '@/hooks/useClock';
import { useTreatment } from '@/hooks/useTreatment';
import { BRAND_CHOICES, OTHER_BRAND, planFormSchema, type PlanFormValues } from '@/lib/domain/plan/plan-form';
import { type PlanEntry, planStartOf, savePlan } from '@/lib/domain/plan/setup';
import { currentSeries } from '@/lib/domain/treatment/day';

import { CountAndDaysFields } from './CountAndDaysFields';
import { NextChangePreview } from './NextChangePreview';
import { DaysReachField, GoalFromField } from './ReachFields';
import { ZoneField } from './ZoneField';

const BRANDS = BRAND_CHOICES.map((brand) => ({ value: brand, label: brand }));

const ZONE_MODES = [
  {
    value: 'device',
    label: 'Follow this device',
    hint: 'Days begin at midnight wherever you are.',
    testID: 'zone-device',
  },
  {
    value: 'fixed',
    label: 'Fixed zone',
    hint: 'Days begin at midnight in one zone, even when you travel.',
    testID: 'zone-fixed',
  },
] as const;

const COUNT_CHOICES = [
  {
    value: 'first-log',
    label: 'My first log',
    hint: 'Days before you began logging are left out.',
    testID: 'count-first-log',
  },
  {
    value: 'plan-start',
    label: 'The start date',
    hint: 'Days with nothing logged count as 0 hours.',
    testID: 'count-plan-start',
  },
] as const;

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
      label="Start date"
      hint={isEstimate ? 'Estimated for you.' : undefined}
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
      <FormSwitchRow control={control} name="underWay" title="I have already started" testID="under-way" />
      {underWay && (
        <Row wrap gap="md" align="flex-start">
          <FormTextField
            grow
            control={control}
            name="currentNumber"
            label="I am on aligner"
            keypad="number"
            testID="current-number"
          />
          <FormDateField grow control={control} name="currentSince" label="Since" max={today} testID="current-since" />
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
            <PickerField grow label="Brand" options={BRANDS} value={value} onChange={onChange} testID="brand" />
          )}
        />
        <StartDateField control={control} entry={entry} />
      </Row>
      {typed.brandChoice === OTHER_BRAND && (
        <FormTextField control={control} name="otherBrand" label="Brand name (optional)" testID="other-brand" />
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
          label={series?.kind === 'night-retainer' ? 'Nightly goal' : 'Daily goal'}
          hint={series && !series.isPlan ? `For ${series.name.toLowerCase()}.` : undefined}
          keypad="decimal"
          suffix="hours"
          testID="daily-goal"
        />
        <FormTextField
          grow
          control={control}
          name="outLimitMin"
          label="Alert me after"
          keypad="number"
          suffix="min out"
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
      <Disclosure title="More options" testID="more-options">
        <FormChoices control={control} name="countFrom" label="Count my averages from" options={COUNT_CHOICES} />
        <FormChoices control={control} name="tzMode" label="Time zone" options={ZONE_MODES} />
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
