import type { SpareSlot } from './spare-slot';

const KEY = 'spare-slot';

export const spareSlot: SpareSlot = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => (text === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, text)),
};
