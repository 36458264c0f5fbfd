import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Layout';
import { t } from '@/lib/domain/language';

const LABELS = { alignerCount: () => t('Number of aligners'), defaultDays: () => t('Days per aligner') };
type Name = keyof typeof LABELS;

interface CountAndDaysProps<Values extends Record<Name, string>, Output> {
  control: Control<Values, unknown, Output>;
  testIDs: Record<Name, string>;
}

export function CountAndDaysFields<Values extends Record<Name, string>, Output>({
  control,
  testIDs,
}: CountAndDaysProps<Values, Output>): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {(Object.keys(LABELS) as Name[]).map((name) => (
        <FormTextField
          key={name}
          grow
          control={control}
          name={name as FieldPath<Values>}
          label={LABELS[name]()}
          keypad="number"
          testID={testIDs[name]}
        />
      ))}
    </Row>
  );
}
