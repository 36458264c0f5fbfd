import type { ReactNode } from 'react';

import { DateField } from '@/components/ui/DateTimeFields';
import { useDeviceZone } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { retimed, retyped, type TypedMoment } from '@/lib/domain/time/typed-moment';
import type { Instant } from '@/lib/domain/time/units';
import { dateAt } from '@/lib/domain/time/zones';

import { MomentField } from './MomentField';

export interface PastTime extends TypedMoment {
  isDateChosen?: boolean;
}

interface PastTimeFieldProps {
  label: string;
  value: PastTime;
  onChange(value: PastTime): void;
  latest: Instant;
  showsDate: boolean;
  testID: string;
}

/** A time up to `latest`, whose date follows from it until the wearer chooses one. */
export function PastTimeField({ label, value, onChange, latest, showsDate, testID }: PastTimeFieldProps): ReactNode {
  const zone = useDeviceZone();
  const { isDateChosen } = value;
  const changeTime = (changed: TypedMoment): void => {
    const dateFollows = !isDateChosen && changed.minuteOfDay !== value.minuteOfDay;
    onChange({ ...(dateFollows ? retimed(value, changed.minuteOfDay, zone, latest) : changed), isDateChosen });
  };
  return (
    <>
      <MomentField timeLabel={label} value={value} onChange={changeTime} zone={zone} testID={testID} />
      {showsDate && (
        <DateField
          label={t('Date')}
          value={value.date}
          max={dateAt(latest, zone)}
          onChange={(date) => onChange({ ...retyped(value, { date }, zone), isDateChosen: true })}
          testID={`${testID}-date`}
        />
      )}
    </>
  );
}
