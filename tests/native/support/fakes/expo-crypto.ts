import { randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export function getRandomValues(array) {
  return randomFillSync(array);
}

export function getRandomBytes() {
  throw new Error('getRandomBytes can fall back to Math.random in development. Use getRandomValues.');
}
