import type { ReactNode } from 'react';

import { radius, space, themedStyles } from '@/theme';

import { type LayoutProps, Stack } from './Layout';
import { Tappable } from './Tappable';

interface CardProps extends LayoutProps {
  /** Colours the edge. */
  tone?: 'danger' | 'sage' | 'clay';
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  /** Makes the whole card one button, so it should hold no other. */
  onPress?(): void;
}

/** Frosted by translucency alone: the backdrop is already soft, and a blur would be redrawn on every scroll. */
export function Card({ tone, flush, onPress, gap = 'sm', style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, tone && styles[tone], style];
  if (!onPress) return <Stack gap={gap} {...rest} style={look} />;

  const { children, align, justify, grow, ...buttonProps } = rest;
  return (
    <Tappable onPress={onPress} {...buttonProps} style={[grow && styles.grow, look]}>
      <Stack gap={gap} align={align} justify={justify}>
        {children}
      </Stack>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  padded: { paddingHorizontal: space.lg - 1, paddingVertical: space.lg - 2 },
  grow: { flex: 1 },
  danger: { borderColor: colors.danger },
  sage: { borderColor: colors.sage },
  clay: { borderColor: colors.clay },
}));
