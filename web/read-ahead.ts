import type { KeyValueStore } from '@/lib/device/key-value-types';

/**
 * Starts to read all of `storage` at once, and answers from that copy until the wearer's records have been taken
 * from it or any tab writes.
 */
export function readingAhead(storage: KeyValueStore): KeyValueStore {
  let copy: Promise<Map<string, string>> | null = storage.readPrefix('');
  const drop = (): void => {
    copy = null;
  };
  // The app meets the same failure on its own read, and reports it.
  copy.catch(drop);
  storage.watch(drop);

  return {
    read: (keys) => copy?.then((all) => keys.map((key) => all.get(key) ?? null)) ?? storage.read(keys),
    readPrefix(prefix) {
      const taken = copy;
      drop();
      return (
        taken?.then((all) => new Map([...all].filter(([key]) => key.startsWith(prefix)))) ?? storage.readPrefix(prefix)
      );
    },
    write(entries, guard) {
      drop();
      return storage.write(entries, guard);
    },
    removePrefix(prefix) {
      drop();
      return storage.removePrefix(prefix);
    },
    watch: storage.watch,
  };
}
