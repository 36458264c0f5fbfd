import type { ReactNode } from 'react';

import { ChoiceGroup } from '@/components/ui/Choices';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { useConventions } from '@/hooks/useClock';
import { formatMinuteOfDay } from '@/lib/domain/time/format';
import { happensTwice, readMoment, retyped, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Zone } from '@/lib/domain/time/zones';

interface MomentFieldProps {
  /** `Start` labels the two boxes `Start date` and `Start time`. */
  label: string;
  value: TypedMoment;
  onChange(value: TypedMoment): void;
  zone: Zone;
  /** Leaves out the date, where the form has settled it. */
  timeOnly?: boolean;
  /** `start` gives the ids `start-date` and `start-time`. */
  testID?: string;
}

/** A date and time in a zone. It explains a time that the clocks skipped, and asks which is meant when they repeated it. */
export function MomentField({ label, value, onChange, zone, timeOnly, testID }: MomentFieldProps): ReactNode {
  const conventions = useConventions();
  const time = formatMinuteOfDay(value.minuteOfDay, conventions);
  return (
    <Stack gap="sm">
      <Row wrap align="flex-start">
        {!timeOnly && (
          <DateField
            grow
            label={`${label} date`}
            value={value.date}
            onChange={(date) => onChange(retyped(value, { date }, zone))}
            testID={testID && `${testID}-date`}
          />
        )}
        <TimeField
          grow
          label={`${label} time`}
          value={value.minuteOfDay}
          onChange={(minuteOfDay) => onChange(retyped(value, { minuteOfDay }, zone))}
          testID={testID && `${testID}-time`}
        />
      </Row>
      {happensTwice(value, zone) && (
        <ChoiceGroup
          label={`Which ${time}?`}
          options={[
            { value: 0, label: 'Before the clocks went back' },
            { value: 1, label: 'After they went back' },
          ]}
          value={value.occurrence}
          onChange={(occurrence) => onChange({ ...value, occurrence })}
        />
      )}
      <ErrorText message={readMoment(value, zone, conventions).problem} />
    </Stack>
  );
}
