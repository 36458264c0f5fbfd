import type { ReactNode } from 'react';
import { View } from 'react-native';

import { haptic } from '@/lib/device/alerts/haptics';
import { radius, size, space, themedStyles } from '@/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown below the chips while this one is chosen. */
  hint?: string;
  testID?: string;
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Left out, the chip is a plain button. Given, it is a checkbox unless `role` says otherwise. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'ink';
  return (
    <Tappable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...rest}
      style={[styles.chip, selected && styles.chosen, style]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="caption" strong color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

function choose<Value>(value: Value, onChange: (value: Value) => void): void {
  haptic('select');
  onChange(value);
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value>, Pick<FieldProps, 'hint' | 'error'> {
  hideLabel?: boolean;
  fills?: boolean;
  /** `zone` gives the chip for `fixed` the id `zone-fixed`. */
  testID?: string;
}

/** One of several, as chips that wrap. */
export function ChoiceGroup<Value extends string | number>(props: ChoiceGroupProps<Value>): ReactNode {
  const { label, options, value, onChange, hideLabel, fills, hint, error, testID } = props;
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={chosen?.hint ?? hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            role="radio"
            selected={option === chosen}
            onPress={() => choose(option.value, onChange)}
            style={fills && { flexGrow: 1 }}
            testID={option.testID ?? (testID && `${testID}-${option.value}`)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** Two to four views of one thing. The label is for screen readers. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            testID={option.testID}
            onPress={() => choose(option.value, onChange)}
            style={styles.segment}
          >
            <View style={[styles.thumb, selected && styles.chosen]}>
              <Text variant="label" color={selected ? 'onPrimary' : 'ink'} align="center" maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  track: { flexDirection: 'row', borderRadius: radius.sheet, backgroundColor: colors.track },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: size.target, padding: 3, borderRadius: radius.sheet },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.sheet },
}));
