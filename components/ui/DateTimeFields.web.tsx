import { type ReactNode, useId, useState } from 'react';
import { View } from 'react-native';

import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { formatDate, formatMinuteOfDay, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { fonts, size, space, useTheme } from '@/theme';

import type { DateFieldProps, TimeFieldProps } from './DateTimeFields';
import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';

/** A year is typed through 0002, 0020 and 0202 on its way to 2027. */
const WHOLE_DATE = /^[1-9]\d{3}-\d\d-\d\d$/;
const WHOLE_TIME = /^\d\d:\d\d/;
/** Without a maximum, the year takes six digits. */
const LAST_DATE = '9999-12-31';

const INPUT_STYLE = {
  flex: 1,
  width: '100%',
  minWidth: 0,
  height: size.control - 2,
  padding: `0 ${space.sm}px 0 ${space.md + 2}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: 16,
};

interface BrowserInputProps extends FieldProps {
  type: 'date' | 'time';
  whole: RegExp;
  value: string;
  min?: string;
  max?: string;
  onWhole(text: string): void;
}

/** A half-typed value stays in the box, and gives way to the last whole one when the focus leaves. */
function BrowserInput({ type, whole, value, min, max, onWhole, ...field }: BrowserInputProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const [partial, setPartial] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...field} noteId={noteId}>
      <View
        style={[
          styles.box,
          !!field.error && styles.invalid,
          focused && (field.error ? styles.focusedInvalid : styles.focused),
        ]}
      >
        <input
          type={type}
          required
          value={partial ?? value}
          min={min}
          max={max}
          aria-label={field.label}
          aria-invalid={!!field.error}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          data-testid={field.testID}
          onChange={({ target }) => {
            const isWhole = whole.test(target.value);
            setPartial(isWhole ? null : target.value);
            if (isWhole) onWhole(target.value);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setPartial(null);
          }}
          style={{ ...INPUT_STYLE, color: colors.ink, colorScheme: scheme }}
        />
      </View>
    </FieldFrame>
  );
}

/** A browser lets a date past the limits be typed. The field says so at once, where a refused save could not. */
export function DateField({ onChange, max = LAST_DATE, ...rest }: DateFieldProps): ReactNode {
  const conventions = useConventions();
  const { value, min } = rest;
  let { error } = rest;
  if (value > max) error ??= t('Choose {date} or an earlier day.', { date: formatDate(max, 'withYear', conventions) });
  if (min && value < min)
    error ??= t('Choose {date} or a later day.', { date: formatDate(min, 'withYear', conventions) });
  return <BrowserInput {...rest} error={error} type="date" whole={WHOLE_DATE} max={max} onWhole={onChange} />;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactNode {
  return (
    <BrowserInput
      {...field}
      type="time"
      whole={WHOLE_TIME}
      value={formatMinuteOfDay(value, NEUTRAL_CONVENTIONS)}
      onWhole={(text) => onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))}
    />
  );
}
