import { Platform } from 'react-native';

import { fileSystem } from './expo-file-system';

/** `shared` is what the receiving app got, read while the share sheet was open. */
export const shareSheet = { shared: [], backsOutOfApp: false };

export async function shareAsync(uri, { mimeType } = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
  const bytes = fileSystem.files.get(uri);
  if (!bytes) throw new Error(`${uri} cannot be read.`);
  // iOS answers only if an app took the file, or if none was picked.
  if (shareSheet.backsOutOfApp) return Platform.OS === 'ios' ? new Promise(() => undefined) : undefined;
  shareSheet.shared.push({ name: uri.split('/').at(-1), mimeType, bytes: Buffer.from(bytes) });
}

export function reset() {
  Object.assign(shareSheet, { shared: [], backsOutOfApp: false });
}
