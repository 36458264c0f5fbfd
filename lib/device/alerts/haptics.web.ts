import type { HapticKind } from './haptics';

/** A browser's vibration is a coarse buzz, which suits the end of a timer but not a tap. */
export function haptic(kind: HapticKind): void {
  if (kind === 'success' && navigator.userActivation?.hasBeenActive) navigator.vibrate?.(80);
}
