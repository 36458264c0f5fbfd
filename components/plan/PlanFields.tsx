import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { type Choice, ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { Disclosure } from '@/components/ui/Disclosure';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/List';
import { PickerField } from '@/components/ui/PickerField';
import { useToday } from '@/hooks/useClock';
import type { EditForm } from '@/hooks/useEditForm';
import { useTreatment } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { BRAND_CHOICES, OTHER_BRAND, type PlanFormValues } from '@/lib/domain/plan/plan-form';
import { type PlanEntry, planStartOf } from '@/lib/domain/plan/setup';
import type { LocalDate } from '@/lib/domain/time/dates';
import { currentSeries } from '@/lib/domain/treatment/day';

import { NextChangePreview } from './NextChangePreview';
import { CountAndDaysFields, GoalFromField } from './SeriesFields';
import { ZoneField } from './ZoneField';

const brands = (): Choice<PlanFormValues['brandChoice']>[] =>
  BRAND_CHOICES.map((brand) => ({
    value: brand,
    label: brand === OTHER_BRAND ? t('Other', { context: 'brand' }) : brand,
  }));

const zoneModes = (): Choice<PlanFormValues['tzMode']>[] => [
  { value: 'device', label: t('Follow this device'), hint: t('Days begin at midnight wherever you are.') },
  { value: 'fixed', label: t('Fixed zone'), hint: t('Days begin at midnight in one zone, even when you travel.') },
];

const countChoices = (): Choice<PlanFormValues['countFrom']>[] => [
  { value: 'first-log', label: t('My first log'), hint: t('Days before you began logging are left out.') },
  { value: 'plan-start', label: t('The start date'), hint: t('Days with nothing logged count as 0 hours.') },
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

function UnderWayFields({ form: { field, text, typed } }: FormProps): ReactNode {
  const today = useToday();
  return (
    <>
      <SwitchRow {...field('underWay')} title={t('I have already started')} testID="under-way" />
      {typed.underWay && (
        <Row wrap gap="md">
          <FormTextField
            grow
            {...text('currentNumber')}
            label={t('I am on aligner', { context: 'label of a number' })}
            keypad="number"
            testID="current-number"
          />
          <DateField
            grow
            {...field('currentSince')}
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
  const { field, text, typed, entry, edit } = form;
  // For a wearer who is under way the start date is an estimate, until they pick the day themselves.
  const isEstimate = typed.underWay && !typed.knowsStart;
  const start = field('startDate');
  const pickStart = (date: LocalDate): void => {
    field('knowsStart').onChange(true);
    start.onChange(date);
  };
  return (
    <Card gap="md">
      <CountAndDaysFields form={form} isRevising={editing} testIDs={['aligner-count', 'default-days']} />
      {!editing && <UnderWayFields form={form} />}
      <Row wrap gap="md">
        <PickerField
          grow
          {...field('brandChoice')}
          label={t('Brand', { context: 'of aligners' })}
          options={brands()}
          testID="brand"
        />
        <DateField
          grow
          label={t('Start date')}
          hint={isEstimate ? t('Estimated for you.', { context: 'a date' }) : undefined}
          value={entry ? planStartOf(entry) : start.value}
          onChange={pickStart}
          error={start.error}
          testID="start-date"
        />
      </Row>
      {typed.brandChoice === OTHER_BRAND && (
        <FormTextField {...text('otherBrand')} label={t('Brand name (optional)')} testID="other-brand" />
      )}
      {edit && <NextChangePreview edit={edit} />}
    </Card>
  );
}

export function DailyFields({ form, editing }: FieldsProps): ReactNode {
  const { text } = form;
  const treatment = useTreatment();
  const series = treatment && currentSeries(treatment);
  return (
    <Card gap="md">
      <Row wrap gap="md">
        <FormTextField
          grow
          {...text('dailyGoalMin')}
          label={series?.kind === 'night-retainer' ? t('Nightly goal') : t('Daily goal')}
          hint={series && !series.isPlan ? GOAL_HINTS[series.kind]() : undefined}
          keypad="decimal"
          suffix={t('hours', { context: 'unit after a number field' })}
          testID="daily-goal"
        />
        <FormTextField
          grow
          {...text('outLimitMin')}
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
export function MoreOptions({ form: { field, typed } }: FormProps): ReactNode {
  return (
    <ListGroup>
      <Disclosure title={t('More options')} testID="more-options">
        <ChoiceGroup
          {...field('countFrom')}
          label={t('Count my averages from')}
          options={countChoices()}
          testID="count"
        />
        <ChoiceGroup {...field('tzMode')} label={t('Time zone')} options={zoneModes()} testID="zone" />
        {typed.tzMode === 'fixed' && <ZoneField {...field('fixedTz')} />}
      </Disclosure>
    </ListGroup>
  );
}
