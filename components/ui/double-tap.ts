import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP, placeOfTap } from './double-tap-limits';

let lastTap = { x: 0, y: 0, at: -Infinity };

/**
 * Makes a press handler that drops the second half of a double tap. It goes by the finger's place and not by the
 * control, as the first tap often moves another control under the finger. A `repeatable` control may be tapped again at once.
 */
export function oncePerTap(action: () => unknown, repeatable = false): (event?: GestureResponderEvent) => void {
  return (event) => {
    const place = placeOfTap(event);
    if (event && place) {
      // The touch's own time, as the work of the first tap can hold up the second.
      const at = event.nativeEvent.timestamp;
      const isNear = Math.hypot(place.x - lastTap.x, place.y - lastTap.y) < DOUBLE_TAP.points;
      if (isNear && Math.abs(at - lastTap.at) < DOUBLE_TAP.ms) return;
      if (!repeatable) lastTap = { ...place, at };
    }
    action();
  };
}
