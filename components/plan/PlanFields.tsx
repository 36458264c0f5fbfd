import type { ReactNode } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import { BRAND_CHOICES, OTHER_BRAND, type PlanFormValues } from '@/lib/domain/plan/plan-form';
import type { PlanDetails } from '@/lib/domain/plan/setup';

import { ZoneField } from './ZoneField';

const BRANDS = BRAND_CHOICES.map((brand) => ({ value: brand, label: brand }));

const ZONE_MODES = [
  { value: 'device', label: 'Follow this device', testID: 'zone-device' },
  { value: 'fixed', label: 'Fixed zone', testID: 'zone-fixed' },
] as const;

const ZONE_HINTS = {
  device: 'Days begin at midnight wherever you are.',
  fixed: 'Days begin at midnight in one zone, even when you travel.',
};

interface FieldsProps {
  control: Control<PlanFormValues, unknown, PlanDetails>;
  /** There is already a plan, so the fields say what a change affects. */
  editing: boolean;
}

export function AlignerFields({ control, editing }: FieldsProps): ReactNode {
  const brandChoice = useWatch({ control, name: 'brandChoice' });
  return (
    <Card gap="md">
      <Text variant="eyebrow" level={2}>
        Your aligners
      </Text>
      <Row wrap gap="md">
        <Controller
          control={control}
          name="brandChoice"
          render={({ field: { value, onChange } }) => (
            <PickerField grow label="Brand" options={BRANDS} value={value} onChange={onChange} testID="brand" />
          )}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              grow
              label="Start date"
              value={value}
              onChange={onChange}
              error={error?.message}
              testID="start-date"
            />
          )}
        />
      </Row>
      {brandChoice === OTHER_BRAND && (
        <FormTextField control={control} name="otherBrand" label="Brand name (optional)" testID="other-brand" />
      )}
      <Row wrap gap="md">
        <FormTextField
          grow
          control={control}
          name="alignerCount"
          label="Number of aligners"
          keypad="number"
          testID="aligner-count"
        />
        <FormTextField
          grow
          control={control}
          name="defaultDays"
          label="Days per aligner"
          keypad="number"
          testID="default-days"
        />
      </Row>
      <Text variant="caption">
        {editing
          ? 'New days apply to aligners that you have not begun or set yourself.'
          : 'Already under way? Use the day you began aligner 1. Each aligner can have its own days later.'}
      </Text>
    </Card>
  );
}

export function DailyFields({ control, editing }: FieldsProps): ReactNode {
  const tzMode = useWatch({ control, name: 'tzMode' });
  return (
    <Card gap="md">
      <Text variant="eyebrow" level={2}>
        Each day
      </Text>
      <Row wrap gap="md">
        <FormTextField
          grow
          control={control}
          name="dailyGoalMin"
          label="Daily goal in hours"
          hint={editing ? 'Applies from today.' : 'As you were advised.'}
          keypad="decimal"
          suffix="h"
          testID="daily-goal"
        />
        <FormTextField
          grow
          control={control}
          name="outLimitMin"
          label="Out limit in minutes"
          hint="For one break."
          keypad="number"
          suffix="min"
          testID="out-limit"
        />
      </Row>
      <Controller
        control={control}
        name="tzMode"
        render={({ field: { value, onChange } }) => (
          <ChoiceGroup
            label="Time zone"
            options={ZONE_MODES}
            value={value}
            onChange={onChange}
            hint={ZONE_HINTS[value]}
          />
        )}
      />
      {tzMode === 'fixed' && (
        <Controller
          control={control}
          name="fixedTz"
          render={({ field: { value, onChange } }) => <ZoneField value={value} onChange={onChange} />}
        />
      )}
    </Card>
  );
}
