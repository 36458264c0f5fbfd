import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, type KeyboardAvoidingViewProps, Platform } from 'react-native';

/** Always false in a browser, which makes room for its keyboard itself. */
export function useIsKeyboardUp(): boolean {
  const [up, setUp] = useState(false);
  useEffect(() => {
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${tense}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return up;
}

/**
 * Keeps its children above the keyboard. Android reports a hidden keyboard as starting at the height between the
 * system bars, so a bare KeyboardAvoidingView would keep a gap as tall as both bars once the keyboard had gone.
 */
export function AboveKeyboard({ enabled = true, ...rest }: KeyboardAvoidingViewProps): ReactNode {
  const up = useIsKeyboardUp();
  return <KeyboardAvoidingView behavior="padding" enabled={enabled && up} {...rest} />;
}
