import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { appendToFile } from './append-to-file';
import { newId } from '../crypto/random';

export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface SharedFile extends FileLabel {
  content: string | Uint8Array;
}

/** A file that is written piece by piece, and then either shared or discarded. */
export interface GrowingFile {
  append(piece: string | Uint8Array): void;
  /** On iOS the share sheet may still be open when this ends. */
  share(): Promise<void>;
  discard(): void;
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

/** The file is a short-lived one in the cache. */
export function startSharedFile({ name, mimeType }: FileLabel): GrowingFile {
  const folder = new Directory(sharedFolder(), newId());
  const file = new File(folder, name);
  file.create({ intermediates: true });
  const discard = (): void => remove(folder);

  async function handOver(): Promise<void> {
    let received = false;
    try {
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
      received = true;
    } finally {
      if (received && Platform.OS === 'android') setTimeout(discard, RECEIVER_GRACE);
      else discard();
    }
  }

  return {
    append: (piece) => appendToFile(file, piece),
    discard,
    share() {
      if (Platform.OS !== 'ios') return handOver();
      return Promise.race([handOver(), new Promise<void>((resolve) => setTimeout(resolve, IOS_OPENING))]);
    },
  };
}

export async function shareFile({ content, ...label }: SharedFile): Promise<void> {
  const file = startSharedFile(label);
  try {
    file.append(content);
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.share();
}
