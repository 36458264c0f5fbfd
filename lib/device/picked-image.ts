import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { DateClues } from '@/lib/domain/photos/taken';

export async function dateCluesOf({ exif }: ImagePickerAsset): Promise<DateClues> {
  // Only these two are kept. The rest can say where the photo was taken.
  return { exif: { DateTimeOriginal: exif?.DateTimeOriginal, OffsetTimeOriginal: exif?.OffsetTimeOriginal } };
}

/** Reads what the manipulator saved, and lets go of it. */
export async function takeBytes(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export function releaseImage(image: { release(): void }): void {
  image.release();
}
