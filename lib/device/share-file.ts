import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { newId } from './random';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Android's chooser returns as soon as an app is picked, and that app reads the file afterwards. */
const RECEIVER_GRACE = 5 * MINUTE;

/** iOS never answers if the wearer picks an app and backs out of it. A sheet that cannot open says so at once. */
const IOS_OPENING = SECOND;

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

async function shareCopy({ name, mimeType, content }: SharedFile): Promise<void> {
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

/** Opens the share sheet on a short-lived copy in the cache. On iOS the sheet may still be open when this ends. */
export function shareFile(file: SharedFile): Promise<void> {
  const shared = shareCopy(file);
  if (Platform.OS !== 'ios') return shared;
  return Promise.race([shared, new Promise<void>((resolve) => setTimeout(resolve, IOS_OPENING))]);
}
