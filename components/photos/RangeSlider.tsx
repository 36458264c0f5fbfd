import Slider from '@react-native-community/slider';
import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Range } from '@/lib/domain/records/fields';
import { size, useTheme } from '@/theme';

interface RangeSliderProps {
  label: string;
  range: Range;
  value: number;
  onChange(value: number): void;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Whole numbers. The library's web version has no ARIA values and no keys, so they are added here. */
export function RangeSlider({ label, range: { min, max }, value, onChange }: RangeSliderProps): ReactNode {
  const { colors } = useTheme();
  const onKeyDown = (event: KeyboardEvent): void => {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    onChange(Math.max(min, Math.min(max, value + KEY_STEPS[event.key])));
  };
  const forWeb = {
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    tabIndex: 0 as const,
    onKeyDown,
  };
  return (
    <Slider
      accessibilityLabel={label}
      {...(Platform.OS === 'web' && forWeb)}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.sage}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.target } });
