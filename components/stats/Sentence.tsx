import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { currentLanguage } from '@/lib/domain/language';

const UNBREAKABLE_IN_ENGLISH =
  /(\d+ h(?: \d+ m)?\b|\d+ (?:m|days|estimated|unconfirmed)\b|\b\d\d? [A-Z][a-z]{2}\b|[A-Z][a-z]{2} \d\d?\b(?! [A-Z]))/;
/** Hours with their minutes, a number with the short word after it (a unit or a month), or a Chinese figure. */
const UNBREAKABLE = /((?:\d+\sh\s)?\d+\.?\s[A-Za-zÀ-ÿ]{1,4}(?![A-Za-zÀ-ÿ])|(?:\d+(?:小时|分钟|[时分月日天]))+)/;
const ONE_LINE = { whiteSpace: 'nowrap' } as TextStyle;

/** A browser keeps ordinary spaces, so that find-in-page and copying still work. */
export function unbroken(phrase: string, key?: number): ReactNode {
  if (Platform.OS !== 'web') return phrase.replaceAll(' ', '\u00A0');
  return (
    <NativeText key={key} style={ONE_LINE}>
      {phrase}
    </NativeText>
  );
}

/** A caption that never wraps in the middle of a duration, a count or a date. */
export function Sentence({ children, ...rest }: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  const phrases = currentLanguage() === 'en' ? UNBREAKABLE_IN_ENGLISH : UNBREAKABLE;
  return (
    <Text variant="caption" {...rest}>
      {children.split(phrases).map((part, index) => (index % 2 === 1 ? unbroken(part, index) : part))}
    </Text>
  );
}
