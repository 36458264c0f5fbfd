import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE } from '@/lib/domain/time/units';

import { newId } from './random';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Android's chooser returns as soon as an app is picked, and that app reads the file afterwards. */
const RECEIVER_GRACE = 5 * MINUTE;

function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Removes copies that outlived their timer because the app was closed. */
export function forgetSharedFiles(): void {
  remove(sharedFolder());
}

/** Opens the share sheet on a short-lived copy in the cache. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const folder = new Directory(sharedFolder(), newId());
  let received = false;
  try {
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
    received = true;
  } finally {
    if (received && Platform.OS === 'android') setTimeout(() => remove(folder), RECEIVER_GRACE);
    else remove(folder);
  }
}
