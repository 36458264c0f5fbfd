import type { Directory, File } from 'expo-file-system';

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Throws on a full disk. The library's `File.write` may then stop short in silence on Android, or crash on iOS. */
export function appendToFile(file: File, content: string | Uint8Array): void {
  const handle = file.open();
  try {
    handle.offset = handle.size;
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}
