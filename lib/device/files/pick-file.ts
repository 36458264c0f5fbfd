import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { MB } from '@/lib/domain/sizes';

import { removeIfThere } from './disk';
import { untilPickerHasLeft } from './picker-exit';

export interface PickedFile {
  name: string;
  size: number;
  /** Its first `length` bytes. */
  read(length: number): Promise<Uint8Array>;
  /** Deletes the picker's copy, where there is one. */
  discard(): void;
}

/** Android passes what is read through a Java heap of some 200 MB, so a large file is read in pieces. */
const PIECE_BYTES = 4 * MB;

async function readStart(file: File, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(length);
  const handle = file.open();
  try {
    for (let at = 0; at < length; at += PIECE_BYTES)
      bytes.set(handle.readBytes(Math.min(PIECE_BYTES, length - at)), at);
  } finally {
    handle.close();
  }
  return bytes;
}

/** Also those of earlier picks, which the app's closing may have left. */
const removeCopies = (): void => removeIfThere(new Directory(Paths.cache, 'DocumentPicker'));

/** Null when the wearer backs out. Any type can be chosen, since Android's apps disagree on what a CSV's is. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  await untilPickerHasLeft();
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, read: (length) => readStart(file, length), discard: removeCopies };
}
