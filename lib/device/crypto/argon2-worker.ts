import { argon2id } from 'hash-wasm';

import type { Derivation } from './argon2';

self.onmessage = async ({ data: { secret, salt, memoryKiB, passes, lanes, length } }: MessageEvent<Derivation>) => {
  const costs = { memorySize: memoryKiB, iterations: passes, parallelism: lanes };
  const key = argon2id({ password: secret, salt, ...costs, hashLength: length, outputType: 'binary' });
  self.postMessage(await key.catch(() => null));
};
