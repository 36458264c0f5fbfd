/** A browser has no calendar to keep in step. The wearer downloads a file of the changes instead. */
export function startCalendarSync(): () => void {
  return () => undefined;
}
