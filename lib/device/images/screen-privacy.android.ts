import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/**
 * Android pictures the screen for its recent apps before the app hears that it is leaving, so the window is marked as
 * secure until the returned function is called. A modal opened meanwhile copies the mark.
 */
export function hideFromRecentApps(): () => void {
  // Each call fails only when there is no window left to mark.
  preventScreenCaptureAsync().catch(() => undefined);
  return () => void allowScreenCaptureAsync().catch(() => undefined);
}
