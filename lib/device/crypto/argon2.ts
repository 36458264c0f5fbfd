import { argon2 } from 'react-native-quick-crypto';

import type { PhotoKey } from '@/lib/domain/records/photos';

export interface Derivation extends Pick<PhotoKey, 'memoryKiB' | 'passes' | 'lanes'> {
  secret: Uint8Array;
  salt: Uint8Array;
  length: number;
}

/** Argon2id, version 1.3, on a native thread. */
export function argon2id({ secret, salt, memoryKiB, passes, lanes, length }: Derivation): Promise<Uint8Array> {
  const params = { message: secret, nonce: salt, memory: memoryKiB, passes, parallelism: lanes, tagLength: length };
  return new Promise((resolve, reject) =>
    argon2('argon2id', params, (error, key) => (error ? reject(error) : resolve(new Uint8Array(key)))),
  );
}
