import type { Entry, KeyValueStore } from '@/lib/device/storage/key-value';

/** An iPhone keeps a longer value in a file, which it deletes before it saves a short value in its place. */
const INLINE = 1024;

/** Storage that, like an iPhone's, saves one entry at a time, and can stop after any of them. */
export class MemoryStorage implements KeyValueStore {
  values = new Map<string, string>();
  entriesBeforeFailure = Infinity;
  readsFail = false;
  bytesWritten = 0;
  bytesRead = 0;

  async read(keys: string[]) {
    if (this.readsFail) throw new Error('disk I/O error');
    for (const key of keys) this.bytesRead += this.values.get(key)?.length ?? 0;
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async keysUnder(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }

  async readPrefix(prefix: string) {
    const keys = await this.keysUnder(prefix);
    return new Map((await this.read(keys)).map((value, index) => [keys[index], value!]));
  }

  async write(entries: Entry[], guard?: Entry) {
    if (guard && (this.values.get(guard[0]) ?? null) !== guard[1]) return false;
    for (const [key, value] of entries) {
      const leavesItsFile = value !== null && value.length <= INLINE && (this.values.get(key)?.length ?? 0) > INLINE;
      if (leavesItsFile && this.entriesBeforeFailure === 0) this.values.delete(key);
      if (this.entriesBeforeFailure-- <= 0) throw new Error('database or disk is full');
      this.bytesWritten += value?.length ?? 0;
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
    return true;
  }

  async removePrefix(prefix: string) {
    for (const key of this.values.keys()) if (key.startsWith(prefix)) this.values.delete(key);
  }

  watch() {
    return () => undefined;
  }
}
