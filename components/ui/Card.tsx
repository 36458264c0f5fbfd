import type { ReactNode } from 'react';

import { radius, space, themedStyles } from '@/theme';

import { type LayoutProps, Stack } from './Layout';
import { Tappable } from './Tappable';

interface CardProps extends Omit<LayoutProps, 'align' | 'justify' | 'grow'> {
  /** Colours the edge. */
  tone?: 'sage' | 'clay';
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

  const { children, ...button } = rest;
  return (
    <Tappable onPress={onPress} {...button} style={look}>
      <Stack gap={gap}>{children}</Stack>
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
  sage: { borderColor: colors.sage },
  clay: { borderColor: colors.clay },
}));
