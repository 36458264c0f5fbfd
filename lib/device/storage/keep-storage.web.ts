/** A browser that is short of space may clear a site's storage, with any taps that have yet to sync. */
export function askToKeepStorage(): void {
  // Plain HTTP has no such call, and a refusal leaves things as they were.
  navigator.storage?.persist().catch(() => undefined);
}
