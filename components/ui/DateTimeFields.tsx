import DateTimePicker, { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate, formatMinuteOfDay } from '@/lib/domain/time/format';
import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { type WallTime, wallTimeAt } from '@/lib/domain/time/zones';
import { useTheme } from '@/theme';

import { Button } from './Button';
import { ChooserField, type FieldProps } from './FieldFrame';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  value: LocalDate;
  /** Always a real date. `min` and `max` guide the picker, but a browser lets one outside them be typed. */
  onChange(value: LocalDate): void;
  min?: LocalDate;
  max?: LocalDate;
}

export interface TimeFieldProps extends FieldProps {
  /** Minutes after 00:00. */
  value: number;
  onChange(minuteOfDay: number): void;
}

/** The pickers deal in instants. In UTC every wall time exists once, and the process's stale zone plays no part. */
const PICKER_ZONE = 'UTC';
const ANY_DAY = Date.UTC(2020, 0, 15);
const NOON = 12 * HOUR;

interface SystemPickerProps extends FieldProps {
  mode: 'date' | 'time';
  text: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick(wall: WallTime): void;
}

function SystemPicker({ mode, text, value, minimumDate, maximumDate, onPick, ...field }: SystemPickerProps): ReactNode {
  const { uses24Hours, firstWeekday } = useConventions();
  const { colors, scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const picker = {
    mode,
    value,
    minimumDate,
    maximumDate,
    timeZoneName: PICKER_ZONE,
    onValueChange: (_event: unknown, picked: Date): void => onPick(wallTimeAt(picked.getTime(), PICKER_ZONE)),
  };
  const show = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        ...picker,
        is24Hour: uses24Hours,
        firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      });
    else setOpen(true);
  };
  return (
    <ChooserField {...field} text={text} icon={mode === 'date' ? 'event' : 'schedule'} onPress={show}>
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.sage}
            style={styles.centred}
            testID="system-picker"
          />
          <Button label={t('Done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </ChooserField>
  );
}

function noonOf(date: string): Date {
  return new Date(Date.parse(date) + NOON);
}

export function DateField({ value, onChange, min: earliest, max, ...field }: DateFieldProps): ReactNode {
  // The library throws when its limits cross.
  const min = earliest && max && earliest > max ? undefined : earliest;
  return (
    <SystemPicker
      {...field}
      mode="date"
      text={formatDate(value, 'withYear', useConventions())}
      value={noonOf(value)}
      minimumDate={min ? noonOf(min) : undefined}
      maximumDate={max ? noonOf(max) : undefined}
      // Android draws the limits in the phone's own zone, so it can offer one day too many.
      onPick={({ date }) => onChange(min && date < min ? min : max && date > max ? max : date)}
    />
  );
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  return (
    <SystemPicker
      {...field}
      mode="time"
      text={formatMinuteOfDay(value, useConventions())}
      value={new Date(ANY_DAY + value * MINUTE)}
      onPick={({ minuteOfDay }) => onChange(minuteOfDay)}
    />
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
