import type { iosWebPlace as place } from './keep-storage';

const { userAgent, maxTouchPoints, standalone } = navigator as Navigator & { standalone?: boolean };
// An iPad calls itself a Mac, but no Mac has a touch screen.
const isIos = /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);

export const iosWebPlace: typeof place = isIos ? (standalone ? 'home-screen' : 'browser') : null;

/** A browser that is short of space may clear a site's storage unless it has agreed not to. Plain HTTP cannot ask. */
export async function askToKeepStorage(): Promise<boolean> {
  return (await navigator.storage?.persist().catch(() => false)) ?? false;
}
