import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, radius, size, space, themedStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const INKS = { primary: 'onPrimary', secondary: 'ink', danger: 'onDanger', link: 'ink' } satisfies Record<
  string,
  ColorName
>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Shares the width of a row. In a wrapping row it moves down before its label would break. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  grow,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  const isLink = variant === 'link';
  return (
    <Tappable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={isLink ? 'caption' : 'label'}
        strong
        color={ink}
        align="center"
        style={isLink && styles.underlined}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: 'plain' | 'tile';
  color?: ColorName;
}

export function IconButton({ icon, label, variant = 'plain', color, style, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...rest} style={[styles.square, variant === 'tile' && styles.tile, style]}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.control - 2,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg + 2,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  link: { minHeight: size.target, paddingHorizontal: 0, gap: space.xs, borderRadius: radius.sm },
  underlined: { textDecorationLine: 'underline' },
  grow: { flexGrow: 1, flexShrink: 1 },
  square: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  tile: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
