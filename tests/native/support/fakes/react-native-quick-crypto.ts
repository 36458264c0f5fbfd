import { hashRaw } from '@node-rs/argon2';

const ALGORITHMS = { argon2d: 0, argon2i: 1, argon2id: 2 };

/** They take real time, which a test's clock does not cover. */
export const derivations = [];

export function argon2(algorithm, { message, nonce, memory, passes, parallelism, tagLength }, callback) {
  if (!(algorithm in ALGORITHMS)) throw new TypeError(`Unknown argon2 algorithm: ${algorithm}`);
  if (![memory, passes, parallelism, tagLength].every(Number.isInteger) || nonce.length < 8) {
    return callback(new RangeError('Invalid Argon2 parameters'), Buffer.alloc(0));
  }
  const costs = { memoryCost: memory, timeCost: passes, parallelism, outputLen: tagLength };
  const derived = hashRaw(Buffer.from(message), {
    algorithm: ALGORITHMS[algorithm],
    salt: Buffer.from(nonce),
    ...costs,
  }).then(
    (key) => callback(null, key),
    (error) => callback(error, Buffer.alloc(0)),
  );
  derivations.push(derived);
}
