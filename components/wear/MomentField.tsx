import type { ReactNode } from 'react';

import { ChoiceGroup } from '@/components/ui/Choices';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatMinuteOfDay } from '@/lib/domain/time/format';
import { happensTwice, readMoment, retyped, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Zone } from '@/lib/domain/time/zones';

interface MomentFieldProps {
  timeLabel: string;
  /** Without it, only the time is asked for. */
  dateLabel?: string;
  value: TypedMoment;
  onChange(value: TypedMoment): void;
  zone: Zone;
  /** `start` gives the ids `start-date` and `start-time`. */
  testID?: string;
}

/** A date and time in a zone. It explains a time that the clocks skipped, and asks which is meant when they repeated it. */
export function MomentField({ timeLabel, dateLabel, value, onChange, zone, testID }: MomentFieldProps): ReactNode {
  const conventions = useConventions();
  const time = formatMinuteOfDay(value.minuteOfDay, conventions);
  return (
    <Stack gap="sm">
      <Row wrap align="flex-start">
        {dateLabel && (
          <DateField
            grow
            label={dateLabel}
            value={value.date}
            onChange={(date) => onChange(retyped(value, { date }, zone))}
            testID={testID && `${testID}-date`}
          />
        )}
        <TimeField
          grow
          label={timeLabel}
          value={value.minuteOfDay}
          onChange={(minuteOfDay) => onChange(retyped(value, { minuteOfDay }, zone))}
          testID={testID && `${testID}-time`}
        />
      </Row>
      {happensTwice(value, zone) && (
        <ChoiceGroup
          label={t('Which {time}?', { time, context: 'a clock time that happened twice' })}
          options={[
            { value: 0, label: t('Before the clocks went back') },
            { value: 1, label: t('After they went back') },
          ]}
          value={value.occurrence}
          onChange={(occurrence) => onChange({ ...value, occurrence })}
        />
      )}
      <ErrorText message={readMoment(value, zone, conventions).problem} />
    </Stack>
  );
}
