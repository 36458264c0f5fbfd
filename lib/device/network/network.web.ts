export const SUGGESTED_SERVER: string | null = window.location.origin;

/** The web app talks to the server that it came from, and to no other. */
export const CAN_CHOOSE_SERVER: boolean = false;

/** The page itself came this way, and the browser says so if that is not secure. */
export function refuseExposed(): void {}

// Where the browser has navigator.connection, netinfo listens to that alone and misses the `online` event.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
