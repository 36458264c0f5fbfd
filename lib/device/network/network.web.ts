// Where the browser has navigator.connection, netinfo listens to that alone and misses the `online` event.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
