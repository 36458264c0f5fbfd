import type { StyleProp, ViewStyle } from 'react-native';

/** A finger that rests this long reads bars as it moves, instead of turning the page. */
export const HOLD_MS = 220;
/** A finger that has moved this far is dragging. */
export const DRAG_SLOP = 8;

export interface BarButtonsProps {
  /** One for each bar. A day that is still to come has none. */
  buttons: ({ testID: string; label: string } | null)[];
  selectedIndex: number;
  style: StyleProp<ViewStyle>;
  onPress(index: number): void;
  /** `left` is where that bar's button starts on the page. */
  onHold(index: number, left: number): void;
  /** An arrow key has moved to this bar. */
  onStep(index: number): void;
}
