import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { appendToFile } from './append-to-file';
import { untilPickerHasLeft } from './picker-exit';
import { newId } from '../crypto/random';

export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface SharedFile extends FileLabel {
  content: string | Uint8Array;
}

/** A file that is written piece by piece, and then either handed over or discarded. */
export interface GrowingFile {
  append(piece: string | Uint8Array): void;
  /** Answers whether the file is known to have been saved, which a share sheet or a download never says. */
  handOver(): Promise<boolean>;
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

/** Each has a folder to itself, so that two can have the same name. */
function startInCache(name: string): Omit<GrowingFile, 'handOver'> & { file: File } {
  const folder = new Directory(sharedFolder(), newId());
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return { file, append: (piece) => appendToFile(file, piece), discard: () => remove(folder) };
}

/** A file for the share sheet. On iOS the sheet may still be open when `handOver` ends. */
export function startSharedFile({ name, mimeType }: FileLabel): GrowingFile {
  const { file, append, discard } = startInCache(name);

  async function share(): Promise<void> {
    let received = false;
    try {
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
      received = true;
    } finally {
      if (received && Platform.OS === 'android') setTimeout(discard, RECEIVER_GRACE);
      else discard();
    }
  }

  async function handOver(): Promise<boolean> {
    if (Platform.OS !== 'ios') await share();
    else await Promise.race([share(), new Promise<void>((resolve) => setTimeout(resolve, IOS_OPENING))]);
    return false;
  }
  return { append, discard, handOver };
}

/** Android's code for backing out of the folder picker, and iOS's. */
const BACKED_OUT = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/**
 * The file is made in the cache and moved when it is whole, so a cancelled one never shows in the folder. Besides, the
 * library's handle on a file in an Android folder can be closed by the garbage collector in the middle of a write.
 */
async function startInChosenFolder({ name }: FileLabel): Promise<GrowingFile | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) =>
    BACKED_OUT.includes(error.code) ? null : Promise.reject(error),
  );
  if (!folder) return null;
  await untilPickerHasLeft();
  const { file, append, discard } = startInCache(name);

  const handOver = async (): Promise<boolean> => {
    const { size } = file;
    try {
      await file.move(folder);
    } catch (error) {
      // A folder that runs out of room is left with the start of the file, which would pass for all of it.
      for (const entry of folder.list()) if (entry.uri.endsWith(name)) entry.delete();
      throw error;
    } finally {
      discard();
    }
    // A cloud drive may not know the size until it has uploaded the file.
    return file.size === size;
  };
  return { append, discard, handOver };
}

/** Asks for a folder, and answers null if the wearer backs out. The name must be new there. A browser has no such thing. */
export const startFileInFolder: typeof startInChosenFolder | null = startInChosenFolder;

export async function shareFile({ content, ...label }: SharedFile): Promise<void> {
  const file = startSharedFile(label);
  try {
    file.append(content);
  } catch (error) {
    file.discard();
    throw error;
  }
  await file.handOver();
}
