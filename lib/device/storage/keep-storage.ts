/**
 * On an iPhone or iPad, a web app on the Home Screen and the same site in the browser each have storage of their own.
 * The browser's is erased after a week without a visit, and is the one that every link opens. Null anywhere else.
 */
export const iosWebPlace = null as 'browser' | 'home-screen' | null;

/** Answers whether the records are safe from being cleared for space. A phone never clears an app's storage by itself. */
export async function askToKeepStorage(): Promise<boolean> {
  return true;
}
