import { useRef, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/hooks/useMotion';

/** A finger that rests this long reads bars as it moves, instead of turning the page. */
export const HOLD_MS = 220;
/** A finger that has moved this far is dragging. */
export const DRAG_SLOP = 8;
const SWIPE_DISTANCE = 40;
/** How far the bars follow a finger, and how far they give where there is no page to turn to. */
const FOLLOW = { page: 0.4, end: 0.1 };

interface Options {
  slotWidth: number;
  hasEarlier: boolean;
  hasLater: boolean;
  /** The index can lie beyond either end of the chart. */
  onScrub(index: number): void;
  onTurn(pagesBack: 1 | -1): void;
}

interface ChartGestures {
  /** For the view that holds the bars. */
  responder: ViewProps;
  /** For a long press on a bar. Until the finger lifts, a drag then reads bars instead of turning the page. */
  holdBar(index: number, left: number): void;
  /** How far a swipe has pulled the bars aside. */
  shift: Animated.Value;
}

/** Only a sideways drag is claimed, so a drag up or down always scrolls the screen. */
export function useChartGestures({ slotWidth, hasEarlier, hasLater, onScrub, onTurn }: Options): ChartGestures {
  const reducedMotion = useReducedMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const start = useRef({ x: 0, y: 0 });
  /** The page position of the first bar's left edge, while scrubbing. */
  const scrubOrigin = useRef<number | null>(null);

  const canTurn = (dx: number): boolean => (dx > 0 ? hasEarlier : hasLater);
  const settle = (): void => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(shift, { toValue: 0, duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
  };

  const responder: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      start.current = { x: pageX, y: pageY };
      scrubOrigin.current = null;
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      const across = Math.abs(pageX - start.current.x);
      return across > DRAG_SLOP && across > Math.abs(pageY - start.current.y);
    },
    // True keeps Android's scroll view from taking the touch back.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove({ nativeEvent: { pageX } }) {
      const dx = pageX - start.current.x;
      if (scrubOrigin.current !== null) onScrub(Math.floor((pageX - scrubOrigin.current) / slotWidth));
      else if (!reducedMotion) shift.setValue(dx * (canTurn(dx) ? FOLLOW.page : FOLLOW.end));
    },
    onResponderRelease({ nativeEvent: { pageX } }) {
      const dx = pageX - start.current.x;
      if (scrubOrigin.current === null && Math.abs(dx) >= SWIPE_DISTANCE && canTurn(dx)) {
        onTurn(dx > 0 ? 1 : -1);
        if (!reducedMotion) shift.setValue(-Math.sign(dx) * SWIPE_DISTANCE);
      }
      settle();
    },
    onResponderTerminate: settle,
  };

  const holdBar = (index: number, left: number): void => {
    scrubOrigin.current = left - index * slotWidth;
    onScrub(index);
  };

  return { responder, holdBar, shift };
}
