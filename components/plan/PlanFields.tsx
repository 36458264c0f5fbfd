import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateTimeFields';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormChoices, FormDateField, FormSwitchRow, type HintedChoice } from '@/components/ui/FormFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { useToday } from '@/hooks/useClock';
import type { EditForm } from '@/hooks/useEditForm';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { BRAND_CHOICES, OTHER_BRAND, type PlanFormValues } from '@/lib/domain/plan/plan-form';
import { type PlanEntry, planStartOf } from '@/lib/domain/plan/setup';
import { currentSeries } from '@/lib/domain/treatment/day';

import { NextChangePreview } from './NextChangePreview';
import { CountAndDaysFields, GoalFromField } from './SeriesFields';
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

interface FormProps {
  form: EditForm<PlanFormValues, PlanEntry>;
}

/** `editing` says that there is already a plan, so the fields ask how far back a change goes. */
type FieldsProps = FormProps & { editing: boolean };

/** For a wearer who is under way it shows an estimate, until they pick the day themselves. */
function StartDateField({ form: { control, typed, entry } }: FormProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'startDate' });
  const knowsStart = useController({ control, name: 'knowsStart' }).field;
  const isEstimate = typed.underWay && !typed.knowsStart;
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

function UnderWayFields({ form: { control, typed } }: FormProps): ReactNode {
  const today = useToday();
  return (
    <>
      <FormSwitchRow control={control} name="underWay" title={t('I have already started')} testID="under-way" />
      {typed.underWay && (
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

export function AlignerFields({ form, editing }: FieldsProps): ReactNode {
  const { control, typed, edit } = form;
  const brand = useController({ control, name: 'brandChoice' }).field;
  return (
    <Card gap="md">
      <CountAndDaysFields form={form} isRevising={editing} testIDs={['aligner-count', 'default-days']} />
      {!editing && <UnderWayFields form={form} />}
      <Row wrap gap="md" align="flex-start">
        <PickerField
          grow
          label={t('Brand', { context: 'of aligners' })}
          options={brands()}
          value={brand.value}
          onChange={brand.onChange}
          testID="brand"
        />
        <StartDateField form={form} />
      </Row>
      {typed.brandChoice === OTHER_BRAND && (
        <FormTextField control={control} name="otherBrand" label={t('Brand name (optional)')} testID="other-brand" />
      )}
      {edit && <NextChangePreview edit={edit} />}
    </Card>
  );
}

export function DailyFields({ form, editing }: FieldsProps): ReactNode {
  const { control } = form;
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
      {editing && series && <GoalFromField form={form} series={series} />}
    </Card>
  );
}

/** Their defaults suit nearly everyone. */
export function MoreOptions({ form: { control, typed } }: FormProps): ReactNode {
  const zone = useController({ control, name: 'fixedTz' }).field;
  return (
    <ListGroup>
      <Disclosure title={t('More options')} testID="more-options">
        <FormChoices control={control} name="countFrom" label={t('Count my averages from')} options={countChoices()} />
        <FormChoices control={control} name="tzMode" label={t('Time zone')} options={zoneModes()} />
        {typed.tzMode === 'fixed' && <ZoneField value={zone.value} onChange={zone.onChange} />}
      </Disclosure>
    </ListGroup>
  );
}
