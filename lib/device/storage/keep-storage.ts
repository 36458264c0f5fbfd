/** A phone never clears an app's storage by itself. */
export function askToKeepStorage(): void {}
