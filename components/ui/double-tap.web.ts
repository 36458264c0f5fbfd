import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP, placeOfTap } from './double-tap-limits';

let lastCover: HTMLElement | undefined;

function coverBriefly({ x, y }: { x: number; y: number }): void {
  const { ms, points } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10000; left: ${x - points}px; top: ${y - points}px;
    padding: ${points}px; border-radius: 50%; cursor: pointer; touch-action: manipulation`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  lastCover?.remove();
  lastCover = document.body.appendChild(cover);
  // An animation ends after the taps that are waiting have been handled. On a busy page a timer can end before them.
  cover.animate(null, ms).onfinish = () => cover.remove();
}

/** A see-through cover over the place of a tap takes the second tap, which also spares the browser's own fields. */
export function oncePerTap(action: () => unknown, repeatable = false): (event?: GestureResponderEvent) => void {
  return (event) => {
    const place = placeOfTap(event);
    if (place && !repeatable) coverBriefly(place);
    action();
  };
}
