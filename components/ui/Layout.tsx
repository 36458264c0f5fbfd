import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { type Space, space, themedStyles } from '@/theme';

export interface LayoutProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's spare room. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: LayoutProps): ReactNode {
  const arrangement = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[arrangement, grow && styles.grow, style]} />;
}

/** Children side by side. With `wrap`, those that do not fit move to the next line. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return <Stack gap={gap} align={align} {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** For a child of a wrapping row. It shares its line until it would be narrower than this, which grows with the text. */
export function useShareOfRow(leastWidth: number): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis'> {
  return { flexGrow: 1, flexShrink: 1, flexBasis: leastWidth * useWindowDimensions().fontScale };
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const useStyles = themedStyles((colors) => ({ divider: { height: 1, backgroundColor: colors.border } }));
