import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { currentLanguage } from '@/lib/domain/language';
import { type ColorName, fonts, type TextVariant, themedStyles, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions, small text and eyebrows are muted unless this says otherwise. */
  color?: ColorName;
  strong?: boolean;
  /** Digits of one width, so that a changing figure holds still. */
  tabular?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

const MUTED: TextVariant[] = ['caption', 'small', 'eyebrow'];
/** Large type is already easy to read, and at double size one word would overrun a narrow screen. */
const LARGE: TextVariant[] = ['display', 'title', 'hero', 'figure'];
export const LARGE_TYPE_SCALE = 1.4;

export function Text({
  variant = 'body',
  color,
  strong,
  tabular,
  align,
  grow,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE.includes(variant) ? LARGE_TYPE_SCALE : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        inks[color ?? (MUTED.includes(variant) ? 'inkMuted' : 'ink')],
        (variant === 'display' || variant === 'title') && currentLanguage() === 'zh' && styles.lining,
        strong && styles.strong,
        tabular && styles.tabular,
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** Speaks a message when it appears. Browsers ignore this and follow the element's `alert` or `status` role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
);

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  strong: { fontFamily: fonts.strong },
  tabular: { fontVariant: ['tabular-nums'] },
  // The titles' own digits are the height of small letters, and look lost between Chinese characters.
  lining: { fontVariant: ['lining-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
