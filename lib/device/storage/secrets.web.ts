import { keyValue } from './key-value';
import type { Secrets } from './secrets';

// A browser has no keystore, so secrets sit in the site's own storage.
const keyOf = (name: string): string => `secret.${name}`;

export const secrets: Secrets = {
  read: async (name) => (await keyValue.read([keyOf(name)]))[0],
  write: async (name, value) => void (await keyValue.write([[keyOf(name), value]])),
  remove: async (name) => void (await keyValue.write([[keyOf(name), null]])),
};

export const deviceSecrets = secrets;

export const spareStorage: Secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
