import type { ImagePickerAsset } from 'expo-image-picker';

import { readExifDates } from '@/lib/domain/photos/exif';
import type { DateClues } from '@/lib/domain/photos/taken';

/** Cameras write their metadata before the picture. */
const METADATA_BYTES = 128 * 1024;

export async function dateCluesOf({ file }: ImagePickerAsset): Promise<DateClues> {
  const start = await file!.slice(0, METADATA_BYTES).arrayBuffer();
  return { exif: readExifDates(new Uint8Array(start)), modifiedAt: file!.lastModified };
}

export async function takeBytes(uri: string): Promise<Uint8Array> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(bytes);
}

/** Each rendering holds a full copy behind an object address, which its own `release` leaves in place. */
export function releaseImage(image: { release(): void; uri?: string }): void {
  if (image.uri) URL.revokeObjectURL(image.uri);
}
