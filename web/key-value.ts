import type { KeyValueStore } from '@/lib/device/key-value-types';

declare global {
  var headStartStorage: KeyValueStore;
}

/** Stands in for lib/device/key-value.web.ts in a release, where web/head-start.ts has already opened it. */
export const keyValue: KeyValueStore = globalThis.headStartStorage;
