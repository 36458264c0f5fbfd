/** A key and its new value; null removes it. */
export type Entry = readonly [key: string, value: string | null];

export interface KeyValueStore {
  read(keys: string[]): Promise<(string | null)[]>;
  keysUnder(prefix: string): Promise<string[]>;
  readPrefix(prefix: string): Promise<Map<string, string>>;
  /**
   * Writes in order, so an interruption leaves only the first few done. Each entry is all or nothing.
   * With a `guard`, writes nothing and answers false unless that key still has that value.
   */
  write(entries: Entry[], guard?: Entry): Promise<boolean>;
  removePrefix(prefix: string): Promise<void>;
  /** Calls back when another browser tab has written. */
  watch(listener: () => void): () => void;
}
