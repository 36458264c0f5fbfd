import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/lib/domain/time/units';

import { newId } from '../crypto/random';
import { appendToFile, removeIfThere } from './disk';
import { untilPickerHasLeft } from './picker-exit';

type Content = string | Uint8Array;

export interface SharedFile {
  name: string;
  mimeType: string;
  /** For a file that is too large to hold in memory, a function that writes it piece by piece. */
  content: Content | ((append: (piece: Content) => void) => Promise<void>);
}

/** A share sheet or a download never says whether the file was saved. */
export type HandOver = (file: SharedFile) => Promise<'saved' | 'unconfirmed' | 'backed-out'>;

/** Android's chooser returns as soon as an app is picked, and that app reads the file afterwards. */
const RECEIVER_GRACE = 5 * MINUTE;

/** iOS never answers if the wearer picks an app and backs out of it. A sheet that cannot open says so at once. */
const IOS_OPENING = SECOND;

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** Removes copies that outlived their timer because the app was closed. */
export function forgetSharedFiles(): void {
  removeIfThere(sharedFolder());
}

/** Each has a folder to itself, so that two can have the same name. Nothing is left of one that could not be finished. */
async function writeInCache({ name, content }: SharedFile): Promise<{ file: File; discard(): void }> {
  const folder = new Directory(sharedFolder(), newId());
  const file = new File(folder, name);
  try {
    file.create({ intermediates: true });
    if (typeof content === 'function') await content((piece) => appendToFile(file, piece));
    else appendToFile(file, content);
  } catch (error) {
    removeIfThere(folder);
    throw error;
  }
  return { file, discard: () => removeIfThere(folder) };
}

/** Opens the share sheet. On iOS that may still be open when this ends. */
export const shareFile: HandOver = async (shared) => {
  const { file, discard } = await writeInCache(shared);
  const sharing = shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name }).then(
    () => (Platform.OS === 'android' ? setTimeout(discard, RECEIVER_GRACE) : discard()),
    (error: unknown) => {
      discard();
      throw error;
    },
  );
  if (Platform.OS !== 'ios') await sharing;
  else await Promise.race([sharing, new Promise<void>((resolve) => setTimeout(resolve, IOS_OPENING))]);
  return 'unconfirmed';
};

/** Android's code for backing out of the folder picker, and iOS's. */
const BACKED_OUT = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/**
 * Asks for a folder, in which the name must be new. A browser has no such thing.
 *
 * The file is made in the cache and moved when it is whole, so a cancelled one never shows in the folder. Besides, the
 * library's handle on a file in an Android folder can be closed by the garbage collector in the middle of a write.
 */
export const saveInFolder: HandOver | null = async (shared) => {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) =>
    BACKED_OUT.includes(error.code) ? null : Promise.reject(error),
  );
  if (!folder) return 'backed-out';
  await untilPickerHasLeft();
  const { file, discard } = await writeInCache(shared);
  const { size } = file;
  try {
    await file.move(folder);
  } catch (error) {
    // A folder that runs out of room is left with the start of the file, which would pass for all of it.
    for (const entry of folder.list()) if (entry.uri.endsWith(shared.name)) entry.delete();
    throw error;
  } finally {
    discard();
  }
  // A cloud drive may not know the size until it has uploaded the file.
  return file.size === size ? 'saved' : 'unconfirmed';
};
