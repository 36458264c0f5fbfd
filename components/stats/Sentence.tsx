import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

const DURATION = /(\d+ h(?: \d+ m)?\b|\d+ m\b)/;
const ONE_LINE = { whiteSpace: 'nowrap' } as TextStyle;

/** A browser keeps ordinary spaces, so that find-in-page and copying still work. */
function unbroken(duration: string, key: number): ReactNode {
  if (Platform.OS !== 'web') return duration.replaceAll(' ', '\u00A0');
  return (
    <NativeText key={key} style={ONE_LINE}>
      {duration}
    </NativeText>
  );
}

/** A caption that never wraps in the middle of a duration. */
export function Sentence({ children, ...rest }: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  return (
    <Text variant="caption" {...rest}>
      {children.split(DURATION).map((part, index) => (index % 2 === 1 ? unbroken(part, index) : part))}
    </Text>
  );
}
