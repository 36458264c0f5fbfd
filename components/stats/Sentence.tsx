import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

const UNBREAKABLE =
  /(\d+ h(?: \d+ m)?\b|\d+ (?:m|estimated|unconfirmed)\b|\b\d\d? [A-Z][a-z]{2}\b|[A-Z][a-z]{2} \d\d?\b(?! [A-Z]))/;
const ONE_LINE = { whiteSpace: 'nowrap' } as TextStyle;

/** A browser keeps ordinary spaces, so that find-in-page and copying still work. */
function unbroken(phrase: string, key: number): ReactNode {
  if (Platform.OS !== 'web') return phrase.replaceAll(' ', '\u00A0');
  return (
    <NativeText key={key} style={ONE_LINE}>
      {phrase}
    </NativeText>
  );
}

/** A caption that never wraps in the middle of a duration, a count or a date. */
export function Sentence({ children, ...rest }: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  return (
    <Text variant="caption" {...rest}>
      {children.split(UNBREAKABLE).map((part, index) => (index % 2 === 1 ? unbroken(part, index) : part))}
    </Text>
  );
}
