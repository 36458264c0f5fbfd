import { fileSystem } from './expo-file-system';

/** What the receiving app got, read while the share sheet was open. */
export const shareSheet = { shared: [] };

export async function shareAsync(uri, { mimeType } = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
  const bytes = fileSystem.files.get(uri);
  if (!bytes) throw new Error(`${uri} cannot be read.`);
  shareSheet.shared.push({ name: uri.split('/').at(-1), mimeType, bytes: Buffer.from(bytes) });
}

export function reset() {
  shareSheet.shared = [];
}
