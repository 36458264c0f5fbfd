import type { GestureResponderEvent } from 'react-native';

/** A tap this soon after another, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 400, points: 22 };

/** Where the finger was. A keyboard or TalkBack gives no place. VoiceOver gives one, but taps once a gesture. */
export function placeOfTap(event: GestureResponderEvent | undefined): { x: number; y: number } | null {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}
