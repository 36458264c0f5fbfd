import { type GestureResponderEvent, Platform } from 'react-native';

/** A tap this soon after another, and this near to it, is the second half of a double tap. */
const DOUBLE_TAP = { ms: 400, points: 22 };

let lastTap = { x: 0, y: 0, at: -Infinity };
let lastCover: HTMLElement | undefined;

/** In a browser, a see-through cover over the place takes the second tap, which also spares the browser's own fields. */
function coverBriefly(x: number, y: number): void {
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

/**
 * Makes a press handler that drops the second half of a double tap. It goes by the finger's place and not by the
 * control, as the first tap often moves another control under the finger. A `repeatable` control may be tapped again at once.
 */
export function oncePerTap(action: () => unknown, repeatable = false): (event?: GestureResponderEvent) => void {
  return (event) => {
    // The time is the touch's own, as the work of the first tap can hold up the second.
    const { pageX: x = 0, pageY: y = 0, timestamp: at = 0 } = event?.nativeEvent ?? {};
    // A keyboard or TalkBack gives no place. VoiceOver gives one, but taps once a gesture.
    if (x || y) {
      const isNear = Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.points;
      if (isNear && Math.abs(at - lastTap.at) < DOUBLE_TAP.ms) return;
      if (!repeatable && Platform.OS === 'web') coverBriefly(x, y);
      else if (!repeatable) lastTap = { x, y, at };
    }
    action();
  };
}
