import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type TextStyle } from 'react-native';

import { cutAtFigures, NO_BREAK_SPACE } from '@/lib/domain/wording';

import { Text, type TextProps } from './Text';

const ONE_LINE = { whiteSpace: 'nowrap' } as TextStyle;

/** A browser keeps ordinary spaces, so that find-in-page and copying still work. */
export function unbroken(phrase: string, key?: number): ReactNode {
  if (Platform.OS !== 'web') return phrase.replaceAll(' ', NO_BREAK_SPACE);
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
      {cutAtFigures(children).map((part, index) => (index % 2 === 1 ? unbroken(part, index) : part))}
    </Text>
  );
}

/** Holds a figure's place in a message, wherever the language puts it. */
export const FIGURE = '\uFFFC';

interface WithFigureProps {
  variant: 'label' | 'caption';
  words: string;
  figure: number | string;
  testID: string;
}

/** A line in which one figure has an id of its own. */
export function WithFigure({ variant, words, figure, testID }: WithFigureProps): ReactNode {
  const [before, after] = words.split(FIGURE);
  return (
    <Text variant={variant}>
      {before}
      <Text variant={variant} testID={testID}>
        {figure}
      </Text>
      {after}
    </Text>
  );
}
