import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

let marks = 0;

/**
 * Android pictures the screen for its recent apps before the app hears that it is leaving, so the window is marked as
 * secure until the returned function is called. A modal opened meanwhile copies the mark.
 */
export function hideFromRecentApps(): () => void {
  // The next screen can ask before the last has let go. Under one key, the library would then clear both marks.
  const key = `photos-${(marks += 1)}`;
  // Each call fails only when there is no window left to mark.
  preventScreenCaptureAsync(key).catch(() => undefined);
  return () => void allowScreenCaptureAsync(key).catch(() => undefined);
}
