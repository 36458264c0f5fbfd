/** iOS warns the app before it pictures the screen, so each photo hides itself. A browser stores no such picture. */
export function hideFromRecentApps(): () => void {
  return () => undefined;
}
