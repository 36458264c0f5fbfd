import type { Derivation } from './argon2';

/** Runs in a worker, since hash-wasm would hold up the page until it finished. */
export function argon2id(derivation: Derivation): Promise<Uint8Array> {
  // Metro finds this exact form and bundles the file on its own.
  const worker = new Worker(new URL('./argon2-worker', window.location.href));
  return new Promise<Uint8Array>((resolve, reject) => {
    const fail = (): void => reject(new Error('The key could not be derived.'));
    worker.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => (data ? resolve(data) : fail());
    worker.onerror = fail;
    worker.postMessage(derivation);
  }).finally(() => worker.terminate());
}
